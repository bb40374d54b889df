// Moves that record what has happened to one unit.
import type { Move } from ".";
import {
  type Allocation,
  type Correction,
  type Part,
  loneUnit,
  whatIsLeft,
  withCasualties,
} from "../../../models/army";
import {
  type Fielded,
  type QuickUnit,
  type Side,
  type UnitRef,
  kindOfQuick,
  ledgerOf,
  quickProfile,
} from "../../../models/game";
import { carryOver, replaceId } from "./followLibrary";
import { focusFire, pick } from "./picks";

/** `woundsLost` has one number for each of the unit's stat lines. The destroyed leave focus fire. */
export function takeCasualties({ side, id, unit, overlay }: Fielded, woundsLost: number[]): Move {
  const { casualties, corrections } = withCasualties(unit, overlay, woundsLost);
  return (game) => {
    const ledger = ledgerOf(game, side);
    Object.assign(ledger, { casualties: { ...ledger.casualties, ...casualties }, corrections });
    if (side !== game.attacking || !whatIsLeft(unit, { casualties }).destroyed) return;
    const others = game.players[side].picks.attackers.filter((other) => other !== id);
    if (others.length > 0) focusFire(others)(game);
  };
}

/** Brings back every model, and every weapon as its profile has it. */
export function restore({ side, unit }: Fielded): Move {
  return (game) => {
    const { casualties, corrections, turn } = ledgerOf(game, side);
    for (const part of unit.parts) {
      delete casualties[part.id];
      for (const { id } of part.attacker?.weapons ?? []) {
        delete corrections[id];
        delete turn.switches[id];
      }
    }
  };
}

export function correctCount(side: Side, weaponId: string, correction: Correction): Move {
  return (game) => (ledgerOf(game, side).corrections[weaponId] = correction);
}

export function switchWeapon(side: Side, id: string, on: boolean): Move {
  return (game) => (ledgerOf(game, side).turn.switches[id] = on);
}

export function setKeywords({ side, id, unit }: Fielded, keywords: string[]): Move {
  return (game) => {
    const byPart = ledgerOf(game, side).keywords;
    for (const part of unit.parts) delete byPart[part.id];
    byPart[id] = keywords;
  };
}

/** For this game only. A null host detaches. */
export function attachLeader(side: Side, leader: Part, host: Part | null): Move {
  return (game) => (ledgerOf(game, side).attachments[leader.id] = host?.id ?? null);
}

/** Adds it and picks it, or changes the one with its id. */
export function fieldQuickUnit(side: Side, unit: QuickUnit): Move {
  return (game) => {
    const { quick } = ledgerOf(game, side);
    const known = quick.find(({ id }) => id === unit.id);
    if (!known) {
      quick.push(unit);
      return pick(kindOfQuick(unit), unit.id)(game);
    }
    const [before, after] = [known, unit].map(
      ({ id, record }) => loneUnit(quickProfile({ id, record })).parts[0],
    );
    carryOver(game, before, after);
    known.record = unit.record;
  };
}

/** The saved part takes the quick unit's place, with all that has happened to it. */
export function replaceQuickUnit(side: Side, unit: QuickUnit, saved: Part): Move {
  const [old] = loneUnit(quickProfile(unit)).parts;
  const weaponIds = (part: Part): string[] => part.attacker?.weapons.map(({ id }) => id) ?? [];
  return (game) => {
    const ledger = ledgerOf(game, side);
    fieldQuickUnit(side, unit)(game);
    ledger.quick = ledger.quick.filter(({ id }) => id !== unit.id);
    carryOver(game, old, saved);
    weaponIds(old).forEach((id, at) => replaceId(game, id, weaponIds(saved)[at]));
  };
}

export function allocate({ side, id }: UnitRef, allocation: Allocation): Move {
  return (game) => (ledgerOf(game, side).allocations[id] = allocation);
}
