// Moves that switch modifiers and spend command points.
import type { Move } from "../../../state/game";
import { isKeyOf } from "../../../models/army";
import {
  type Fielded,
  type Game,
  type Held,
  type Holder,
  type Pair,
  type Turn,
  type UnitRef,
  abilityKeys,
  ledgerOf,
  newPair,
} from "../../../models/game";
import { type Modifier, type Owner, modifiersIn, withoutSlot } from "../../../models/modifiers";
import { nameKey } from "../../../models/names";
import { SAVE_REROLL } from "../../../models/setup";
import type { Situation } from "../../../models/simulation";
import { rerollsOnce } from "../../../state/rerolls";
import type { LiveTable } from "../table";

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

function everyHeld(turn: Turn, owner: Owner): Held[] {
  if (owner !== "pair") return Object.values(turn[owner]);
  const pairs = Object.values(turn.pairs).flatMap((byTarget) => Object.values(byTarget));
  return pairs.map(({ modifiers }) => modifiers);
}

/** For every unit of the holder's side in that role, with no exception left over. */
export function setSideWide(holder: Holder, modifier: Modifier, on: boolean): Move {
  return (game) => {
    const { sideWide } = game.players[holder.side];
    const others = withoutSlot(sideWide[holder.owner], modifier);
    sideWide[holder.owner] = on ? [...others, modifier.id] : others;
    setModifier(holder, modifier, on)(game);
    for (const held of everyHeld(ledgerOf(game, holder.side).turn, holder.owner)) {
      if (held[modifier.id] === false) delete held[modifier.id];
    }
  };
}

/** For every unit of its side with an ability of that name, as with an army's own rule. */
export function setSideAbility({ side, unit }: Fielded, name: string, on: boolean): Move {
  return (game) => {
    const player = game.players[side];
    const others = player.sideAbilities.filter((each) => each !== nameKey(name));
    player.sideAbilities = on ? [...others, nameKey(name)] : others;
    const { switches } = ledgerOf(game, side).turn;
    const exceptions = Object.keys(switches).filter((key) => !switches[key] && isKeyOf(name, key));
    for (const key of [...exceptions, ...abilityKeys(unit, [nameKey(name)])]) delete switches[key];
  };
}

function setPlan(game: Game, { side, id }: UnitRef, targetId: string, plan: Situation): void {
  const { cpSaveReroll, rerollWeaponId = null, cpAttackReroll = null } = plan;
  const pair = pairIn(game, { side, id }, targetId);
  if (cpSaveReroll === undefined) {
    pair.cpAttackReroll = cpAttackReroll;
  } else {
    setModifier({ side, id, owner: "pair", targetId }, SAVE_REROLL, cpSaveReroll)(game);
    pair.rerollWeaponId = rerollWeaponId;
  }
}

/** `plan` is one of the engine's. Where there is one such re-roll in all, the others give it up. */
export function followPlan(
  { fight, ruleset }: LiveTable,
  attacker: UnitRef,
  plan: Situation,
): Move {
  const isSave = plan.cpSaveReroll !== undefined;
  const rivals = rerollsOnce({ ruleset }) ? fight.fighters : [];
  return (game) => {
    for (const each of rivals)
      setPlan(game, each, fight.target.id, isSave ? { cpSaveReroll: false } : {});
    setPlan(game, attacker, fight.target.id, plan);
  };
}
