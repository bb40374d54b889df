// Moves that switch modifiers and spend command points.
import type { Move } from ".";
import {
  type Fielded,
  type Game,
  type Held,
  type Holder,
  type Pair,
  type UnitRef,
  abilityKeys,
  ledgerOf,
  newPair,
} from "../../models/game";
import { type Modifier, modifiersIn, withoutSlot } from "../../models/modifiers";
import { nameKey } from "../../models/names";
import { SAVE_REROLL } from "../../models/setup";
import type { Situation } from "../../models/simulation";

function pairIn(game: Game, { side, id }: UnitRef, targetId: string): Pair {
  const { pairs } = ledgerOf(game, side).turn;
  pairs[id] ??= {};
  pairs[id][targetId] ??= newPair();
  return pairs[id][targetId];
}

function heldIn(game: Game, holder: Holder): Held {
  if (holder.owner === "pair") return pairIn(game, holder, holder.targetId).modifiers;
  const byUnit = ledgerOf(game, holder.side).turn[holder.owner];
  byUnit[holder.id] ??= {};
  return byUnit[holder.id];
}

/** For this holder alone, whatever its side has. */
export function setModifier(holder: Holder, modifier: Modifier, on: boolean): Move {
  return (game) => {
    const held = heldIn(game, holder);
    for (const { id, slot } of modifiersIn(Object.keys(held))) {
      if (id === modifier.id || (on && held[id] && slot === modifier.slot)) delete held[id];
    }
    const sideWide = game.players[holder.side].sideWide[holder.owner];
    if (on !== sideWide.includes(modifier.id)) held[modifier.id] = on;
    // No hidden hold lingers once the re-roll is switched.
    if (holder.owner === "pair" && modifier.flag === "cpSaveReroll") {
      pairIn(game, holder, holder.targetId).rerollWeaponId = null;
    }
  };
}

/** For every unit of the holder's side in that role, the holder included. */
export function setSideWide(holder: Holder, modifier: Modifier, on: boolean): Move {
  return (game) => {
    const { sideWide } = game.players[holder.side];
    const others = withoutSlot(sideWide[holder.owner], modifier);
    sideWide[holder.owner] = on ? [...others, modifier.id] : others;
    setModifier(holder, modifier, on)(game);
  };
}

/** For every unit of its side with an ability of that name, as with an army's own rule. */
export function setSideAbility({ side, unit }: Fielded, name: string, on: boolean): Move {
  return (game) => {
    const player = game.players[side];
    const others = player.sideAbilities.filter((each) => each !== nameKey(name));
    player.sideAbilities = on ? [...others, nameKey(name)] : others;
    const { switches } = ledgerOf(game, side).turn;
    for (const key of abilityKeys(unit, [nameKey(name)])) delete switches[key];
  };
}

/** `plan` is the change of one of the engine's command-point plans. */
export function followPlan(attacker: UnitRef, targetId: string, plan: Situation): Move {
  return (game) => {
    const { cpSaveReroll, rerollWeaponId = null, cpAttackReroll } = plan;
    const pair = pairIn(game, attacker, targetId);
    if (cpAttackReroll !== undefined) pair.cpAttackReroll = cpAttackReroll;
    if (cpSaveReroll === undefined) return;
    const { side, id } = attacker;
    setModifier({ side, id, owner: "pair", targetId }, SAVE_REROLL, cpSaveReroll)(game);
    pair.rerollWeaponId = rerollWeaponId;
  };
}
