// The chance of every state that the target can be in, part-way through one attacker.
import { zeros } from "../maths/chances";
import type { Target } from "../target/target";
import type { Chances } from "../types";
import { NEGLIGIBLE } from "./counts";
import { type DealtByState, addDealt } from "./dealt";
import { roomFor, spend } from "./work";

/** The mean unsaved wounds and damage so far, weighted as the chances are. */
export interface Totals {
  unsaved: number;
  damage: number;
}

export interface Board extends Totals {
  /** By state. An empty board may have no room for them yet. */
  chances: Chances;
  size: number;
  /** Nothing lies outside these states. The board is empty when `low` is above `high`. */
  low: number;
  high: number;
  /** Chances below this are dropped. It can be higher on a board that will count for little. */
  floor: number;
  /** While a command point is held for a damage roll: the part that has not spent it. */
  holding: Board | null;
  /** While Devastating damage waits: how each state's chance divides by the wounds dealt. */
  dealt: DealtByState | null;
}

/** Above every index, and a small integer as they are. */
export const NOWHERE = 2 ** 29;

// Larger targets are sampled, before a board for them is made.
export const MOST_STATES = 30_000;

// Shared by all boards that have held nothing yet.
const NO_ROOM: Chances = [];
Object.freeze(NO_ROOM);

export function emptyBoard(size: number): Board {
  return {
    chances: NO_ROOM,
    size,
    low: NOWHERE,
    high: -1,
    unsaved: 0,
    damage: 0,
    floor: NEGLIGIBLE,
    holding: null,
    dealt: null,
  };
}

export function boardAt(state: number, { size }: Target, chance = 1): Board {
  const board = emptyBoard(size);
  if (size > MOST_STATES) return board;
  board.chances = zeros(size);
  board.chances[(board.low = board.high = state)] = chance;
  return board;
}

export function isEmpty(board: Board): boolean {
  return board.low > board.high;
}

/** Whether it has neither chances nor totals. */
export function isBlank(board: Board | null): boolean {
  return !board || (board.low > board.high && board.unsaved === 0 && isBlank(board.holding));
}

export function addChance(board: Board, state: number, chance: number): void {
  if (board.chances.length === 0) board.chances = roomFor(board.size);
  board.chances[state] += chance;
  if (state < board.low) board.low = state;
  if (state > board.high) board.high = state;
}

/** Adds one state of `part`, with what waits in it. */
export function addState(total: Board, part: Board, state: number): void {
  addChance(total, state, part.chances[state]);
  const dealt = part.dealt?.[state];
  if (dealt) addDealt((total.dealt ??= []), state, dealt, 1, 0);
}

export function takeTotals(board: Board, into: Totals): void {
  into.unsaved += board.unsaved;
  into.damage += board.damage;
  board.unsaved = board.damage = 0;
}

export function chanceOn({ chances, low, high }: Board): number {
  let sum = 0;
  for (let at = low; at <= high; at++) sum += chances[at];
  return sum;
}

/** A copy of its plain chances alone. The totals so far stay with the original, to count once. */
export function branchOf(board: Board): Board {
  const branch = emptyBoard(board.size);
  spend(board.chances.length);
  branch.chances = board.chances.slice();
  branch.low = board.low;
  branch.high = board.high;
  branch.floor = board.floor;
  return branch;
}

/** Only for a board on which nothing waits. */
export function copyBoard(board: Board): Board {
  const copy = branchOf(board);
  copy.unsaved = board.unsaved;
  copy.damage = board.damage;
  copy.holding = board.holding && copyBoard(board.holding);
  return copy;
}

export function addBoard(total: Board, part: Board, weight: number): void {
  if (part.holding) addBoard((total.holding ??= emptyBoard(total.size)), part.holding, weight);
  total.unsaved += part.unsaved * weight;
  total.damage += part.damage * weight;
  const { low, high, chances: from, dealt } = part;
  if (low > high) return;
  if (total.chances.length === 0) total.chances = roomFor(total.size);
  spend(high - low + 8);
  const into = total.chances;
  for (let at = low; at <= high; at++) {
    const chance = from[at];
    if (chance === 0) continue;
    into[at] += chance * weight;
    const waiting = dealt && dealt[at];
    if (waiting) addDealt((total.dealt ??= []), at, waiting, weight, 0);
  }
  if (low < total.low) total.low = low;
  if (high > total.high) total.high = high;
}

/** Only for a board on which nothing waits. */
export function scaleBoard(board: Board, factor: number): void {
  if (board.holding) scaleBoard(board.holding, factor);
  board.unsaved *= factor;
  board.damage *= factor;
  const { chances, low, high } = board;
  for (let at = low; at <= high; at++) chances[at] *= factor;
}
