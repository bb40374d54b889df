// The solver counts its work, to pause now and then and to give up on what is too large.
import { zeros } from "../maths/chances";
import type { Chances, Task } from "../types";

/** Work is in multiplications, roughly. An interpreter does some 15,000 in a millisecond. */
export const WORK_LIMIT = 8_000_000;
// Some loops have no place to pause in.
const UNBROKEN_LIMIT = 1_500_000;
export const PAUSE_AFTER = 30_000;

const TOO_LARGE = new Error("Too large to solve");
let limit = 0;
let done = 0;
let pausedAt = 0;
// The lower of the two limits.
let most = 0;

function resume(wholeLimit: number, doneBefore: number): void {
  limit = wholeLimit;
  done = pausedAt = doneBefore;
  most = limit < done + UNBROKEN_LIMIT ? limit : done + UNBROKEN_LIMIT;
}

export function beginWork(wholeLimit: number): void {
  resume(wholeLimit, 0);
}

export function giveUp(): never {
  throw TOO_LARGE;
}

export function nullIfTooLarge(error: unknown): null {
  if (error === TOO_LARGE) return null;
  throw error;
}

export function spend(work: number): void {
  if ((done += work) > most) giveUp();
}

/** Room for chances. Its cost also limits the memory that the solver takes. */
export function roomFor(length: number): Chances {
  spend(length);
  return zeros(length);
}

/** Since the work began. */
export function workDone(): number {
  return done;
}

export function isPauseDue(): boolean {
  return done - pausedAt > PAUSE_AFTER;
}

/** Other tasks can use the count meanwhile. */
export function* pause(): Task<void> {
  const saved = [limit, done] as const;
  yield 0;
  resume(...saved);
}
