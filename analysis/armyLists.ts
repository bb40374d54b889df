// A list of profiles as the tabs and the pickers show it.
import { type Army, armyKey, rolesOf, unitsOf } from "../models/army";
import { type Kind, type Library, type Profile, profilesOf } from "../models/profile";
import { attachVerb } from "./attaching";

export interface ArmyHeading {
  /** Null heads the profiles that have no army. */
  heads: Army | null;
  count: number;
  /** Undefined where it can't be folded. */
  folded?: boolean;
}

export type ListEntry = Profile | ArmyHeading;

export function isHeading(entry: ListEntry): entry is ArmyHeading {
  return "heads" in entry;
}

/**
 * The profiles under their armies' headings, in one pass. Without armies, just the profiles. Those
 * of no army come last, unless `armies` has a null. `folds` are army keys; without them none folds.
 */
export function groupByArmy(
  profiles: readonly Profile[],
  armies: readonly (Army | null)[],
  folds?: readonly string[],
): readonly ListEntry[] {
  if (!armies.some(Boolean)) return profiles;
  const groups = new Map<string, { heads: Army | null; members: Profile[] }>();
  for (const heads of [...armies, null])
    groups.set(armyKey(heads?.name ?? null), { heads, members: [] });
  const bySpelling = new Map<string | null, Profile[] | undefined>();
  for (const profile of profiles) {
    const { army } = profile;
    if (!bySpelling.has(army)) bySpelling.set(army, groups.get(armyKey(army))?.members);
    bySpelling.get(army)?.push(profile);
  }
  return [...groups].flatMap(([key, { heads, members }]): ListEntry[] => {
    if (members.length === 0) return [];
    const heading = { heads, count: members.length, folded: folds?.includes(key) };
    return heading.folded ? [heading] : [heading, ...members];
  });
}

/** The keys of the profiles' armies, that of "no army" included. */
export function armyKeysOf(profiles: readonly Profile[]): Set<string> {
  return new Set([...new Set(profiles.map(({ army }) => army))].map(armyKey));
}

/**
 * A game's picker: the `pinned` rows stay on top, and the rest are grouped if they are of several
 * armies, with those of the `enemies` last.
 */
export function groupCandidates(
  rows: readonly Profile[],
  { pinned, enemies }: { pinned: ReadonlySet<string>; enemies: readonly Profile[] },
  armies: readonly Army[],
  folds?: readonly string[],
): readonly ListEntry[] {
  const rest = rows.filter(({ id }) => !pinned.has(id));
  if (armyKeysOf(rest).size < 2) return rows;
  const theirs = armyKeysOf(enemies);
  const isTheirs = (army: Army | null): number => Number(theirs.has(armyKey(army?.name ?? null)));
  const inOrder = [...armies, null].sort((a, b) => isTheirs(a) - isTheirs(b));
  return [...rows.filter(({ id }) => pinned.has(id)), ...groupByArmy(rest, inOrder, folds)];
}

/** "Leads Squad" or "Led by Captain", by the profile id of either role. */
export function attachmentNotes(library: Library): Map<string, string> {
  const units = unitsOf(library);
  const leaders = [...library.attackers, ...library.defenders].filter(({ leads }) => leads);
  const joined = new Set(leaders.flatMap(({ id }) => units.unitOf(id) ?? []));
  const notes = new Map<string, string>();
  for (const { parts } of joined) {
    for (const part of parts) {
      const host = units.hostOf(part.id);
      const attached = parts.filter(({ id }) => units.hostOf(id) === part);
      const by = (verb: string, words: string): string | false => {
        const names = attached.filter((each) => attachVerb(each) === verb).map(({ name }) => name);
        return names.length > 0 && `${words} ${names.join(", ")}`;
      };
      const note = [
        host && `${attachVerb(part)} ${host.name}`,
        by("Leads", "Led by"),
        by("Joins", "Joined by"),
      ];
      for (const { id } of rolesOf(part)) notes.set(id, note.filter(Boolean).join(" · "));
    }
  }
  return notes;
}

export function armiesWith(library: Library, kind: Kind): { name: string; units: Profile[] }[] {
  const all = unitsOf(library);
  const armies = new Map(
    all.armies.map(({ name }) => [armyKey(name), { name, units: [] as Profile[] }]),
  );
  for (const unit of profilesOf(all, kind)) armies.get(armyKey(unit.army))?.units.push(unit);
  return [...armies.values()].filter(({ units }) => units.length > 0);
}
