// What harm to a target is worth: half for the wounds removed, and half for finishing it.
import type { Board } from "../exact/board";
import { characterPosition, squadPosition } from "../target/states";
import type { Target } from "../target/target";
import type { DefenderInput, Figures } from "../types";

/** What each wound of a target without points is worth. */
export const POINTS_PER_WOUND = 10;

/** A gain in worth up to this is rounding. */
export const NO_GAIN = 1e-9;

function fullPoints(defender: DefenderInput): number {
  const lines = [defender, ...(defender.groups ?? [])];
  const wounds = lines.reduce((sum, line) => sum + line.models * line.woundsPerModel, 0);
  return defender.points ?? POINTS_PER_WOUND * wounds;
}

export function worthOf(figures: Figures, defender: DefenderInput, weight: number): number {
  const { woundPoints, meanDamage, wipeChance } = figures;
  const removed = woundPoints ?? POINTS_PER_WOUND * meanDamage;
  return (weight * (removed + wipeChance * fullPoints(defender))) / 2;
}

/** `worthOf` in the two parts that a state is worth. */
export interface Prices {
  /** By position: for losing that many wounds in allocation order. */
  wounds: number[];
  wipe: number;
}

export function pricesOf({ defender, lines, order, pool }: Target, weight: number): Prices {
  const wounds = [0];
  for (let at = 0; at < pool; at++) {
    const { pointsEach, perModel } = lines[order.lineAt[at]];
    const wound = pointsEach === null ? POINTS_PER_WOUND : pointsEach / perModel;
    wounds[at + 1] = wounds[at] + (weight * wound) / 2;
  }
  return { wounds, wipe: pool > 0 ? (weight * fullPoints(defender)) / 2 : 0 };
}

export function worthOn(board: Board, target: Target, { wounds, wipe }: Prices): number {
  const { chances, low, high } = board;
  const { split, squadEnd, size } = target;
  let sum = high === size - 1 ? chances[high] * wipe : 0;
  for (let state = low; state <= high; state++) {
    if (!split) sum += chances[state] * wounds[state];
    else if (chances[state] !== 0) {
      const characters = wounds[characterPosition(target, state)] - wounds[squadEnd];
      sum += chances[state] * (wounds[squadPosition(target, state)] + characters);
    }
  }
  return sum;
}
