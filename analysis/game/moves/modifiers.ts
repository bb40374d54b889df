// Moves that switch modifiers and spend command points.
import type { Move } from ".";
import {
  type Game,
  type Held,
  type Pair,
  type Recipient,
  type Turn,
  type UnitRef,
  ledgerOf,
  newPair,
} from "../../../models/game";
import {
  type Modifier,
  type Owner,
  SAVE_REROLL,
  modifiersIn,
  withoutSlot,
} from "../../../models/modifiers";
import type { Situation } from "../../../models/simulation";
import { changesFor } from "../../result/rerolls";
import type { LiveTable } from "../table";

export function pairIn(game: Game, { side, id }: UnitRef, targetId: string): Pair {
  const { pairs } = ledgerOf(game, side).turn;
  pairs[id] ??= {};
  pairs[id][targetId] ??= newPair();
  return pairs[id][targetId];
}

function heldIn(game: Game, recipient: Recipient): Held {
  if (recipient.owner === "pair") return pairIn(game, recipient, recipient.targetId).modifiers;
  const byUnit = ledgerOf(game, recipient.side).turn[recipient.owner];
  byUnit[recipient.id] ??= {};
  return byUnit[recipient.id];
}

/** For this recipient alone, whatever its side has. */
export function setModifier(recipient: Recipient, modifier: Modifier, on: boolean): Move {
  return (game) => {
    const held = heldIn(game, recipient);
    for (const { id, slot } of modifiersIn(Object.keys(held))) {
      if (id === modifier.id || (on && held[id] && slot === modifier.slot)) delete held[id];
    }
    const sideWide = game.players[recipient.side].sideWide[recipient.owner];
    if (on !== sideWide.includes(modifier.id)) held[modifier.id] = on;
    // No hidden hold lingers once the re-roll is switched.
    if (recipient.owner === "pair" && modifier.flag === "cpSaveReroll") {
      pairIn(game, recipient, recipient.targetId).rerollWeaponId = null;
    }
  };
}

function everyHeld(turn: Turn, owner: Owner): Held[] {
  if (owner !== "pair") return Object.values(turn[owner]);
  const pairs = Object.values(turn.pairs).flatMap((byTarget) => Object.values(byTarget));
  return pairs.map(({ modifiers }) => modifiers);
}

/** For every unit of the recipient's side in that role, with no exception left over. */
export function setSideWide(recipient: Recipient, modifier: Modifier, on: boolean): Move {
  return (game) => {
    const { sideWide } = game.players[recipient.side];
    const others = withoutSlot(sideWide[recipient.owner], modifier);
    sideWide[recipient.owner] = on ? [...others, modifier.id] : others;
    setModifier(recipient, modifier, on)(game);
    for (const held of everyHeld(ledgerOf(game, recipient.side).turn, recipient.owner)) {
      if (held[modifier.id] === false) delete held[modifier.id];
    }
  };
}

/** `change` is that of one of the engine's plans. */
export function followPlan(table: LiveTable, attackerId: string, change: Situation): Move {
  const { attack, fighters, target } = table.fight;
  const place = attack.attackers.findIndex(({ id }) => id === attackerId);
  const changes = place < 0 ? [] : changesFor(attack.situation, fighters, fighters[place], change);
  return (game) => {
    for (const [{ side, id }, { cpSaveReroll, ...aimed }] of changes) {
      const pair = { side, id, owner: "pair", targetId: target.id } as const;
      if (cpSaveReroll !== undefined) setModifier(pair, SAVE_REROLL, cpSaveReroll)(game);
      Object.assign(pairIn(game, pair, target.id), aimed);
    }
  };
}
