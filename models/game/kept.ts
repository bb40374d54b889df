// A game asks the same again and again: a chip's figure is the next card, and a plan's line too.
import { memoized } from "../memo";

let issued = 0;

/** Stands for an object in a key. */
export const serialOf = memoized<object, number>(() => ++issued);

/** Gives the same answer for equal keys, which are plain data, for the `most` last asked. */
export function keeper<T>(most: number): (key: unknown, make: () => T) => T {
  const known = new Map<string, T>();
  return (key, make) => {
    const text = JSON.stringify(key);
    const answer = known.has(text) ? (known.get(text) as T) : make();
    known.delete(text);
    known.set(text, answer);
    if (known.size > most) known.delete(known.keys().next().value as string);
    return answer;
  };
}
