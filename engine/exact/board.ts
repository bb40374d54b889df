// The chance of every state that the target can be in, part-way through one attacker.
//
// Most boards have one row; deferred.ts adds more. Damage only ever raises a state, so a downward pass can work in place.
import { zeros } from "../chances";
import type { Target } from "../target";
import type { Chances } from "../types";
import { NEGLIGIBLE } from "./counts";
import { spend } from "./work";

export interface Board {
  chances: Chances;
  /** The length of a row. */
  size: number;
  /** Nothing lies outside these indexes. The board is empty when `low` is above `high`. */
  low: number;
  high: number;
  /** The mean unsaved wounds and damage so far, weighted as the chances are. */
  unsaved: number;
  damage: number;
  /** Chances below this are dropped. It can be higher on a board that will count for little. */
  floor: number;
  /** While a command point is held for a damage roll: the part that has not spent it. */
  holding: Board | null;
}

/** Above every index, and a small integer as they are. */
export const NOWHERE = 2 ** 29;

// Larger targets are sampled, before a board for them is made.
export const MOST_STATES = 30_000;

export function emptyBoard(size: number): Board {
  return {
    chances: [],
    size,
    low: NOWHERE,
    high: -1,
    unsaved: 0,
    damage: 0,
    floor: NEGLIGIBLE,
    holding: null,
  };
}

export function boardAt(state: number, { size }: Target): Board {
  const chances = size <= MOST_STATES ? zeros(size) : [];
  chances[state] = 1;
  return {
    chances,
    size,
    low: state,
    high: state,
    unsaved: 0,
    damage: 0,
    floor: NEGLIGIBLE,
    holding: null,
  };
}

export function isEmpty(board: Board): boolean {
  return board.low > board.high;
}

/** Makes room for whole rows up to the one that holds `index`. */
export function reach(board: Board, index: number): void {
  const { chances, size } = board;
  if (index < chances.length) return;
  const added = zeros(index - (index % size) + size - chances.length);
  board.chances = chances.length === 0 ? added : chances.concat(added);
}

export function addChance(board: Board, index: number, chance: number): void {
  reach(board, index);
  board.chances[index] += chance;
  if (index < board.low) board.low = index;
  if (index > board.high) board.high = index;
}

export function copyBoard({
  chances,
  size,
  low,
  high,
  unsaved,
  damage,
  floor,
  holding,
}: Board): Board {
  spend(chances.length >> 4);
  return {
    chances: chances.slice(),
    size,
    low,
    high,
    unsaved,
    damage,
    floor,
    holding: holding && copyBoard(holding),
  };
}

export function chanceOn({ chances, low, high }: Board): number {
  let sum = 0;
  for (let at = low; at <= high; at++) sum += chances[at];
  return sum;
}

/** A copy for a branch of the board. The totals so far stay with the original, to count once. */
export function branchOf(board: Board): Board {
  const branch = copyBoard(board);
  for (let part: Board | null = branch; part; part = part.holding) part.unsaved = part.damage = 0;
  return branch;
}

export function addBoard(total: Board, part: Board, weight: number): void {
  if (part.holding) addBoard((total.holding ??= emptyBoard(total.size)), part.holding, weight);
  total.unsaved += part.unsaved * weight;
  total.damage += part.damage * weight;
  const { low, high, chances: from } = part;
  if (low > high) return;
  if (high >= total.chances.length) reach(total, high);
  spend(high - low + 4);
  const into = total.chances;
  for (let at = low; at <= high; at++) {
    const chance = from[at];
    if (chance !== 0) into[at] += chance * weight;
  }
  if (low < total.low) total.low = low;
  if (high > total.high) total.high = high;
}

export function scaleBoard(board: Board, factor: number): void {
  if (board.holding) scaleBoard(board.holding, factor);
  board.unsaved *= factor;
  board.damage *= factor;
  const { chances, low, high } = board;
  for (let at = low; at <= high; at++) chances[at] *= factor;
}

export function scaledBoard(board: Board, factor: number): Board {
  const copy = copyBoard(board);
  scaleBoard(copy, factor);
  return copy;
}
