// Names for an import's namesakes. Importing the same file again gives each the same name.
import { byProfileKey, numberedName, profileKey, splitNumber } from "../models/names";
import type { Draft, Profile } from "../models/profile";
import { canonical, withoutIds } from "./records";

const NOT_STATS = new Set(["name", "army", "tags", "notes", "createdAt", "updatedAt"]);
const LONGEST_NUMBER = 999_999;

function numberedKey(profile: Draft, number: number): string {
  return profileKey({ ...profile, name: numberedName(splitNumber(profile.name).stem, number) });
}

/** Equal for "Name" and "Name (2)" when their stats are equal. */
function signature(draft: Draft): string {
  const stats = Object.fromEntries(Object.entries(draft).filter(([key]) => !NOT_STATS.has(key)));
  return numberedKey(draft, LONGEST_NUMBER) + canonical(stats);
}

/** Gives a test for whether a stored, numbered profile was made by an earlier import of a draft. */
function createOriginTest(
  stored: Map<string, Profile>,
): (profile: Profile, draft: Draft) => boolean {
  const numbered = [...stored.values()].filter(({ name }) => splitNumber(name).number > 1);
  const signatures = new Map(numbered.map((profile) => [profile, signature(withoutIds(profile))]));
  const unedited = new Set(signatures.values());
  return (profile, draft) => {
    const wanted = signature(draft);
    if (unedited.has(wanted)) return signatures.get(profile) === wanted;
    // An edit leaves the date: the record's own, or else that of the import of its namesake.
    const namesake = stored.get(profileKey(draft));
    return !!namesake && profile.createdAt === (draft.createdAt ?? namesake.createdAt);
  };
}

/**
 * Gives each draft the next numbered name that is free. A stored profile's name is free only for
 * the record that it came from, so that a draft neither hides nor replaces an unrelated profile.
 */
export function createNumbering(
  importedKeys: string[],
  profiles: readonly Profile[],
): (draft: Draft) => string {
  const stored = byProfileKey(profiles);
  const cameFrom = createOriginTest(stored);
  const taken = new Set(importedKeys);
  // Long names are cut to fit their number, so many can share one run of numbers. A run goes by
  // its first name, such as "Name (10)" for two digits, and never tries a number twice.
  const nextInRun = new Map<string, number>();
  return (draft) => {
    const { stem, number } = splitNumber(draft.name);
    for (let first = 1; ; first *= 10) {
      const run = numberedKey(draft, first);
      const start = Math.max(first, number + 1, nextInRun.get(run) ?? 0);
      for (let next = start; next < first * 10; next++) {
        nextInRun.set(run, next + 1);
        const key = numberedKey(draft, next);
        const holder = stored.get(key);
        if (taken.has(key) || (holder && !cameFrom(holder, draft))) continue;
        taken.add(key);
        return numberedName(stem, next);
      }
    }
  };
}
