import { profileKey } from "../models/names";
import type { Draft, Profile } from "../models/profile";
import { createPacer } from "../utils/pacing";
import { createNumbering } from "./numbering";

interface Distinct<T> {
  drafts: T[];
  /** Identical repeats that were dropped. */
  repeats: number;
  /** The new names of different profiles that shared a name. */
  renamed: string[];
}

/** Equal for namesakes that differ only in their dates and the spelling of their names. */
function fingerprint({ name, createdAt, updatedAt, ...rest }: Draft): string {
  return JSON.stringify({ ...rest, army: undefined });
}

/** Settles equal names within one import: repeats are dropped, and the others are numbered. */
export async function settleRepeats<T extends Draft>(
  drafts: T[],
  stored: readonly Profile[] = [],
): Promise<Distinct<T>> {
  const pace = createPacer();
  const keys = drafts.map(profileKey);
  let numbered: ((draft: Draft) => string) | undefined;
  const namesakes = new Map<string, { first: T; seen?: Set<string> }>();
  const result: Distinct<T> = { drafts: [], repeats: 0, renamed: [] };

  for (const [index, draft] of drafts.entries()) {
    const group = namesakes.get(keys[index]);
    if (!group) {
      namesakes.set(keys[index], { first: draft });
      result.drafts.push(draft);
      continue;
    }
    const print = fingerprint(draft);
    group.seen ??= new Set([fingerprint(group.first)]);
    if (group.seen.has(print)) result.repeats++;
    else {
      group.seen.add(print);
      numbered ??= createNumbering(keys, stored);
      const name = numbered(draft);
      result.drafts.push({ ...draft, name });
      result.renamed.push(name);
    }
    const pause = pace();
    if (pause) await pause;
  }
  return result;
}
