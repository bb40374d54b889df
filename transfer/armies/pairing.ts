// Tells which thing in one list is which in another.
import { isRecord } from "../../models/fields";

/** Adds to `pairs`, best score first and then in order. A score of 0 is no pair. */
export function pairUp<A, B>(
  pairs: Map<A, B>,
  lefts: readonly A[],
  rights: readonly B[],
  score: (left: A, right: B) => number | false,
): void {
  const taken = new Set(pairs.values());
  const free = rights.filter((right) => !taken.has(right));
  const offers = lefts
    .filter((left) => !pairs.has(left))
    .flatMap((left) => free.map((right) => ({ left, right, worth: score(left, right) || 0 })))
    .filter(({ worth }) => worth > 0)
    .sort((a, b) => b.worth - a.worth);
  for (const { left, right } of offers) {
    if (pairs.has(left) || taken.has(right)) continue;
    pairs.set(left, right);
    taken.add(right);
  }
}

/** Each plain value with its path. Empty ones are left out, since nearly all things share them. */
export function factsOf(value: unknown, path = "", facts = new Set<string>()): Set<string> {
  if (Array.isArray(value)) {
    for (const item of value)
      factsOf(item, `${path}/${isRecord(item) ? String(item.name) : ""}`, facts);
  } else if (isRecord(value)) {
    for (const key in value) factsOf(value[key], `${path}.${key}`, facts);
  } else if (value) facts.add(`${path}=${JSON.stringify(value)}`);
  return facts;
}

/** From 0 for nothing in common to 1. */
export function likeness(a: ReadonlySet<string>, b: ReadonlySet<string>): number {
  let shared = 0;
  for (const fact of a) if (b.has(fact)) shared++;
  return shared / (a.size + b.size - shared || 1);
}
