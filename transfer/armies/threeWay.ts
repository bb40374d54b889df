// Gives the player's version of anything the changes that the list made to it, and no others.
import { isRecord } from "../../models/fields";
import { nameKey } from "../../models/names";
import { canonical } from "../records";
import { factsOf, likeness, pairUp } from "./pairing";

export type Named = Record<string, unknown> & { name: string };

/** A path holds the keys and names that lead to a value. */
export interface Conflicts {
  /** The list changed or dropped what the player had changed, and has its way. */
  overruled: (path: string[]) => void;
  /** The list dropped a thing that holds the player's work. Gives whether to delete it. */
  dropped: (path: string[]) => boolean;
}

/** Choices about a thing, which mean nothing once it is gone. */
const MARKS = { enabled: undefined, choice: undefined, line: undefined, weapons: undefined };

export function isSame(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (Array.isArray(a) && Array.isArray(b)) {
    return a.length === b.length && a.every((item, at) => isSame(item, b[at]));
  }
  return (
    isRecord(a) && isRecord(b) && Object.keys({ ...a, ...b }).every((key) => isSame(a[key], b[key]))
  );
}

const isNamed = (item: unknown): item is Named => isRecord(item) && typeof item.name === "string";

const byName = (a: Named, b: Named): number | false =>
  nameKey(a.name) === nameKey(b.name) && 1 + likeness(factsOf(a), factsOf(b));

function isRenamed(old: Named, next: Named): boolean {
  if (old.text) return old.text === next.text;
  return isSame({ ...old, ...MARKS, name: "" }, { ...next, ...MARKS, name: "" });
}

/** What each of `olds` has become. */
export function successors<A extends Named, B extends Named>(
  olds: readonly A[],
  nexts: readonly B[],
): Map<A, B> {
  const pairs = new Map<A, B>();
  pairUp(pairs, olds, nexts, byName);
  pairUp(pairs, olds, nexts, (old, next) => +isRenamed(old, next));
  return pairs;
}

function mergeNamed(lists: Named[][], path: string[], conflicts: Conflicts): Named[] {
  const [base, mine, theirs] = lists;
  const [toMine, toTheirs] = [successors(base, mine), successors(base, theirs)];
  const baseOf = new Map([...toMine].map(([old, item]) => [item, old]));
  const kept = mine.flatMap((item): Named | [] => {
    const old = baseOf.get(item);
    if (!old) return item;
    const [next, at] = [toTheirs.get(old), [...path, item.name]];
    if (next) return threeWay(old, item, next, conflicts, at);
    if (isSame({ ...old, ...MARKS }, { ...item, ...MARKS })) return [];
    if (conflicts.dropped(at)) return [];
    return "enabled" in item ? { ...item, enabled: false } : item;
  });
  // Where the player has already added what the list now brings, theirs stands for it.
  const known = new Set(toTheirs.values());
  const fresh = theirs.filter((item) => !known.has(item));
  const forestalled = new Map<Named, Named>();
  pairUp(
    forestalled,
    fresh,
    mine.filter((item) => !baseOf.has(item)),
    byName,
  );
  return [...kept, ...fresh.filter((item) => !forestalled.has(item))];
}

function mergeLabels([base, mine, theirs]: string[][]): string[] {
  const has = (labels: string[], label: string): boolean =>
    labels.some((each) => nameKey(each) === nameKey(label));
  return [
    ...mine.filter((label) => has(theirs, label) || !has(base, label)),
    ...theirs.filter((label) => !has(base, label) && !has(mine, label)),
  ];
}

/** `base` is what the list said last time, `mine` what is stored, and `theirs` what it says now. */
export function threeWay<T>(
  base: T,
  mine: T,
  theirs: T,
  conflicts: Conflicts,
  path: string[] = [],
): T {
  if (isSame(base, theirs) || isSame(mine, theirs)) return mine;
  if (isSame(base, mine)) return theirs;
  const all: unknown[] = [base, mine, theirs];
  // A test of keywords has one meaning as a whole.
  if (all.every(isRecord) && path.at(-1) !== "against") {
    const keys = [...new Set(all.flatMap((each) => Object.keys(each)))];
    const fields = keys.map((key): [string, unknown] => [
      key,
      threeWay(all[0][key], all[1][key], all[2][key], conflicts, [...path, key]),
    ]);
    return Object.fromEntries(fields.filter(([, value]) => value !== undefined)) as T;
  }
  if (all.every((each) => each === undefined || Array.isArray(each))) {
    const lists = all.map((each): unknown[] => each ?? []);
    if (lists.every((list) => list.every(isNamed))) return mergeNamed(lists, path, conflicts) as T;
    // Further in, a list is one value: an ability that names no weapon reaches them all.
    if (path.length === 1) return mergeLabels(lists as string[][]) as T;
  }
  conflicts.overruled(path);
  return theirs;
}

/** Whether the player has done more to `base` than switch, mark and remove its parts. */
export function holdsWork(base: Named, mine: Named): boolean {
  return Object.keys(mine).some((key) => {
    const [old, next] = [base[key], mine[key]];
    if (!Array.isArray(old) || !Array.isArray(next)) return !isSame(old, next);
    const bare = (item: unknown): string => canonical(isNamed(item) ? { ...item, ...MARKS } : item);
    const listed = new Set(old.map(bare));
    return next.some((item) => !listed.has(bare(item)));
  });
}
