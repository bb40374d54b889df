import { nameKey, numberedName } from "../models/names";
import type { Draft } from "../models/profile";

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

/** Settles equal names within one import. The same file always gives the same names. */
export function settleRepeats<T extends Draft>(drafts: T[]): Distinct<T> {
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
    let name: string;
    do name = numberedName(draft.name, ++group.number);
    while (taken.has(nameKey(name)));
    taken.add(nameKey(name));
    result.drafts.push({ ...draft, name });
    result.renamed.push(name);
  }
  return result;
}
