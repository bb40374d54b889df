// The solver counts its work, to pause between weapons and to give up on what is too large.
import type { Task } from "../types";

/** Work is in multiplications, roughly. A phone's interpreter does some 15,000 in a millisecond. */
export const WORK_LIMIT = 8_000_000;
// Nothing can pause within one weapon.
const WEAPON_LIMIT = 1_500_000;
const PAUSE_AFTER = 30_000;

export const TOO_LARGE = new Error("Too large to solve");
let left = 0;
let unbroken = 0;

export function beginWork(limit: number): void {
  left = limit;
  unbroken = 0;
}

export function giveUp(): never {
  left = -1;
  throw TOO_LARGE;
}

export function spend(work: number): void {
  unbroken += work;
  if (unbroken > left || unbroken > WEAPON_LIMIT) giveUp();
}

/** Of the last limit; below 0 if the solver gave up. */
export function workLeft(): number {
  return left - unbroken;
}

export function isPauseDue(): boolean {
  return unbroken > PAUSE_AFTER;
}

/** Other tasks can use the count meanwhile. */
export function* pause(): Task<void> {
  const limit = workLeft();
  yield 0;
  beginWork(limit);
}
