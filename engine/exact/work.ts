// The solver can't pause, so it counts its work and gives up at a limit.

/** In multiplications, roughly. It keeps one step to a few frames on a phone's interpreter. */
export const WORK_LIMIT = 3_000_000;

const TOO_LARGE = new Error("Too large to solve");
let left = 0;

export function giveUp(): never {
  left = -1;
  throw TOO_LARGE;
}

export function spend(work: number): void {
  left -= work;
  if (left < 0) giveUp();
}

/** Of the last limit; below 0 if the work passed it. */
export function workLeft(): number {
  return left;
}

/** Null if the work passes the limit. */
export function withinLimit<A, B, T>(
  limit: number,
  work: (first: A, second: B) => T,
  first: A,
  second: B,
): T | null {
  left = limit;
  try {
    return work(first, second);
  } catch (error) {
    if (error === TOO_LARGE) return null;
    throw error;
  }
}
