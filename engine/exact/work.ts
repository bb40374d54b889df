// The solver can't pause, so it counts its work and gives up at a limit.

/** In multiplications, roughly. It keeps one step to a few frames on a phone's interpreter. */
export const WORK_LIMIT = 3_000_000;

const TOO_LARGE = new Error("Too large to solve");
let left = 0;

export function giveUp(): never {
  throw TOO_LARGE;
}

export function spend(work: number): void {
  left -= work;
  if (left < 0) giveUp();
}

export function workDone(): number {
  return WORK_LIMIT - left;
}

/** Null if the work passes the limit. */
export function withinLimit<A, B, T>(
  work: (first: A, second: B) => T,
  first: A,
  second: B,
): T | null {
  left = WORK_LIMIT;
  try {
    return work(first, second);
  } catch (error) {
    if (error === TOO_LARGE) return null;
    throw error;
  }
}
