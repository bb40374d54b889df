// Moves that share a unit's weapons out, and record that they have attacked.
import type { Move } from ".";
import { type Pair, type UnitRef, ledgerOf } from "../../../models/game";
import { type Battery, byWeapon, freeIn } from "../firing";
import type { Fight, Fighter } from "../table";
import { pairIn } from "./modifiers";
import { focusFire } from "./picks";

/** `firing` is by weapon id. Null gives this target all that is free. */
export function splitFire(attacker: UnitRef, targetId: string, firing: Pair["firing"]): Move {
  return (game) => {
    const { firstAt } = ledgerOf(game, attacker.side).turn;
    pairIn(game, attacker, targetId).firing = firing;
    if (firing) firstAt[attacker.id] ??= targetId;
    else if (firstAt[attacker.id] === targetId) delete firstAt[attacker.id];
  };
}

/** Sets how many of one battery attack the target. The others keep what they have. */
export function fire(fighter: Fighter, targetId: string, battery: Battery, count: number): Move {
  const amount = (each: Battery): number => (each === battery ? count : each.firing);
  const isAll = fighter.batteries.every((each) => amount(each) === freeIn(each));
  return splitFire(fighter, targetId, isAll ? null : byWeapon(fighter.batteries, amount));
}

/** What the fighter has on the card has attacked, and it leaves any focus fire to the next. */
export function markAttacked({ fighters, target }: Fight, fighter: Fighter): Move {
  const next = fighters.filter((each) => each.id !== fighter.id).map(({ id }) => id);
  return (game) => {
    const { used } = ledgerOf(game, fighter.side).turn;
    for (const battery of fighter.batteries) {
      for (const { id } of battery.weapons) used[id] = battery.used + battery.firing;
    }
    splitFire(fighter, target.id, null)(game);
    if (next.length > 0) focusFire(next, next[0])(game);
  };
}

/** Frees its weapons of this phase again. */
export function clearAttacked({ side, batteries }: Fighter): Move {
  return (game) => {
    const { used } = ledgerOf(game, side).turn;
    for (const { id } of batteries.flatMap(({ weapons }) => weapons)) delete used[id];
  };
}
