import { byNameKey, nameKey, numberedName } from "../models/names";
import type { Draft, Profile } from "../models/profile";
import { withoutIds } from "./records";

export interface Distinct<T> {
  drafts: T[];
  /** Identical repeats that were dropped. */
  repeats: number;
  /** The new names of different profiles that shared a name. */
  renamed: string[];
}

function fingerprint({ name, createdAt, updatedAt, ...stats }: Draft): string {
  return JSON.stringify(stats);
}

/**
 * Settles equal names within one import. A numbered name is a stored profile's only when their
 * stats are the same too, so that it neither hides nor replaces an unrelated profile.
 */
export function settleRepeats<T extends Draft>(
  drafts: T[],
  stored: readonly Profile[] = [],
): Distinct<T> {
  const storedByName = byNameKey(stored);
  const taken = new Set(drafts.map((draft) => nameKey(draft.name)));
  const byName = new Map<string, { first: T; seen?: Set<string>; number: number }>();
  const result: Distinct<T> = { drafts: [], repeats: 0, renamed: [] };

  for (const draft of drafts) {
    const key = nameKey(draft.name);
    const group = byName.get(key);
    if (!group) {
      byName.set(key, { first: draft, number: 1 });
      result.drafts.push(draft);
      continue;
    }
    const print = fingerprint(draft);
    group.seen ??= new Set([fingerprint(group.first)]);
    if (group.seen.has(print)) {
      result.repeats++;
      continue;
    }
    group.seen.add(print);
    const isFree = (key: string): boolean => {
      const holder = storedByName.get(key);
      return !taken.has(key) && (!holder || fingerprint(withoutIds(holder)) === print);
    };
    let name: string;
    do name = numberedName(draft.name, ++group.number);
    while (!isFree(nameKey(name)));
    taken.add(nameKey(name));
    result.drafts.push({ ...draft, name });
    result.renamed.push(name);
  }
  return result;
}
