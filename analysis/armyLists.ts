// A list of profiles as the Attackers and Defenders tabs show it.
import { type Army, armyKey, rolesOf, unitsOf } from "../models/army";
import { type Kind, type Library, type Profile, profilesOf } from "../models/profile";
import { attachVerb } from "./attaching";

/** A null army heads the profiles that have none. */
interface ArmyHeading {
  heads: Army | null;
}

export type ListEntry = Profile | ArmyHeading;

export function isHeading(entry: ListEntry): entry is ArmyHeading {
  return "heads" in entry;
}

/** The profiles under their armies' headings, in one pass. Without armies, just the profiles. */
export function groupByArmy(
  profiles: readonly Profile[],
  armies: readonly Army[],
): readonly ListEntry[] {
  if (armies.length === 0) return profiles;
  const groups = new Map<string, ListEntry[]>();
  for (const army of [...armies, null]) groups.set(armyKey(army?.name ?? null), [{ heads: army }]);
  const bySpelling = new Map<string | null, ListEntry[] | undefined>();
  for (const profile of profiles) {
    const { army } = profile;
    if (!bySpelling.has(army)) bySpelling.set(army, groups.get(armyKey(army)));
    bySpelling.get(army)?.push(profile);
  }
  return [...groups.values()].filter((group) => group.length > 1).flat();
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
