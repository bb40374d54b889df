// For one state of a board: the chances of the wounds dealt, counting damage that still waits.
import { zeros } from "../maths/chances";
import type { Chances } from "../types";
import { roomFor, spend } from "./work";

interface Dealt {
  chances: Chances;
  /** Nothing lies outside these amounts. */
  low: number;
  high: number;
}

/** By state. */
export type DealtByState = (Dealt | undefined)[];

/** The amounts that `addSpread` takes in one pass. Every list has this many zeros past its end. */
const PASS = 4;

export const NOTHING_DEALT: Dealt = { chances: [1, ...zeros(PASS)], low: 0, high: 0 };

/** The state's chances, widened to hold these amounts. */
function widened(all: DealtByState, state: number, low: number, high: number): Chances {
  spend(high - low + 8);
  const dealt = (all[state] ??= { chances: roomFor(high + 3 * PASS), low, high });
  if (low < dealt.low) dealt.low = low;
  if (high <= dealt.high) return dealt.chances;
  dealt.high = high;
  const missing = high + PASS + 1 - dealt.chances.length;
  if (missing > 0) dealt.chances = dealt.chances.concat(roomFor(missing + dealt.chances.length));
  return dealt.chances;
}

/** Adds `part` to a state, with `more` wounds dealt. */
export function addDealt(
  all: DealtByState,
  state: number,
  { chances: from, low, high }: Dealt,
  weight: number,
  more: number,
): void {
  const top = high + more;
  const into = widened(all, state, low + more, top);
  for (let at = low - 1, to = low + more; to <= top; ++to) into[to] += weight * from[++at];
}

/**
 * As `addDealt` for each further amount, with `weights` by amount. An interpreter takes four
 * amounts in one pass in a third of the time of four passes.
 */
export function addSpread(
  all: DealtByState,
  state: number,
  { chances: from, low, high }: Dealt,
  weights: Chances,
): void {
  const most = weights.length - 1;
  for (let more = 0; more <= most; more += PASS) {
    while (more < most && weights[more] === 0) more++;
    const first = weights[more];
    const second = more + 1 <= most ? weights[more + 1] : 0;
    const third = more + 2 <= most ? weights[more + 2] : 0;
    const fourth = more + 3 <= most ? weights[more + 3] : 0;
    const top = high + (more + 3 < most ? more + 3 : most);
    const into = widened(all, state, low + more, top);
    let back1 = 0;
    let back2 = 0;
    let back3 = 0;
    for (let at = low - 1, to = low + more; to <= top; ++to) {
      const chance = from[++at];
      into[to] += first * chance + second * back1 + third * back2 + fourth * back3;
      back3 = back2;
      back2 = back1;
      back1 = chance;
    }
  }
}

/** Folds in the amounts above `cap`, and from both ends the chances below `floor`. */
export function trimDealt(dealt: Dealt, cap: number, floor: number): void {
  const { chances } = dealt;
  let { low, high } = dealt;
  for (; high > cap || (low < high && chances[high] < floor); chances[high--] = 0)
    chances[high - 1] += chances[high];
  for (; low < high && chances[low] < floor; chances[low++] = 0) chances[low + 1] += chances[low];
  dealt.low = low < high ? low : high;
  dealt.high = high;
}

/** `dealt` after one more amount with these chances. */
export function afterMore(dealt: Dealt, chances: Chances, cap: number): Dealt {
  const after: Dealt = { chances: [], low: dealt.high + chances.length, high: -1 };
  addSpread([after], 0, dealt, chances);
  trimDealt(after, cap, 0);
  return after;
}
