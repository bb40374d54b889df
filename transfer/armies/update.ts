// Lays a roster over the stored army of its name, which for a new army is nothing.
import type { Ability } from "../../models/ability";
import { LIMITS } from "../../models/limits";
import { nameKey } from "../../models/names";
import type { Draft, Drafts, Library, Profile } from "../../models/profile";
import type { Roster } from "../roster/types";
import { armyWide, mergeAbilities, withCopies } from "./abilities";
import { mergeAttachments } from "./attachments";
import { differences } from "./differences";
import { byUnit, leadsOf, profilesIn } from "./units";

/** The drafts are the whole army as it will be. */
export interface ArmyUpdate extends Drafts {
  deleteIds: string[];
  /** The names of units. */
  added: string[];
  gone: string[];
  changed: { name: string; what: string[] }[];
  /** Where the player's choices and the list disagree. */
  remarks: Roster["remarks"];
}

function carryOver<D extends Draft>(
  draft: D,
  stored: Profile | undefined,
  copies: Ability[],
  note: (text: string) => void,
): D {
  if (!stored) return { ...draft, abilities: withCopies(draft.abilities, copies) };
  const { abilities, leads, createdAt, updatedAt } = stored;
  const refitted = differences(stored, { ...draft, abilities, leads }).length > 0;
  const tags = new Map([...draft.tags, ...stored.tags].map((tag) => [nameKey(tag), tag]));
  return {
    ...draft,
    ...("notes" in stored && stored.notes !== "" && { notes: stored.notes }),
    tags: [...tags.values()].slice(-LIMITS.labels),
    abilities: mergeAbilities(draft.abilities, stored, { copies, refitted, note }),
    createdAt,
    updatedAt,
  };
}

export function updateOf(roster: Roster, library: Library): ArmyUpdate {
  const army = profilesIn(library, roster.name);
  const [listed, stored] = [byUnit(roster), byUnit(army)];
  // The player may have typed in a unit that the file gets wrong, or a role that it lacks.
  const faulty = new Set(roster.invalid.map(({ name }) => nameKey(name)));
  const stays = (key: string): boolean => listed.has(key) || faulty.has(key);
  const after = new Map([...[...stored].filter(([key]) => stays(key)), ...listed]);
  const hosts = mergeAttachments({ edition: roster.edition, listed, stored, after });
  const remarks: Roster["remarks"] = [];

  function merged<D extends Draft>(drafts: D[], profiles: readonly (D & Profile)[]): D[] {
    const copies = armyWide(profiles, drafts);
    const unlisted = new Map(profiles.map((profile) => [nameKey(profile.name), profile]));
    const carried = drafts.map((draft) => {
      const match = unlisted.get(nameKey(draft.name));
      unlisted.delete(nameKey(draft.name));
      return carryOver(draft, match, copies, (text) => remarks.push({ unit: draft.name, text }));
    });
    const kept = [...unlisted].flatMap(([key, profile]) => (stays(key) ? [profile] : []));
    return [...carried, ...kept].map((each) => ({
      ...each,
      leads: hosts.get(nameKey(each.name)) ?? null,
    }));
  }
  const attackers = merged(roster.attackers, army.attackers);
  const defenders = merged(roster.defenders, army.defenders);

  for (const [key, unit] of listed) {
    const offered = leadsOf(unit);
    if (offered !== null && stored.has(key) && nameKey(offered) !== nameKey(hosts.get(key) ?? "")) {
      remarks.push({
        unit: unit.name,
        text: `Stays as you have it. In the list it leads ${offered}.`,
      });
    }
  }
  const changed = [...byUnit({ attackers, defenders })].flatMap(([key, unit]) => {
    const before = stored.get(key);
    const what = (["attacker", "defender"] as const).flatMap((kind) => {
      const [old, next] = [before?.[kind], unit[kind]];
      if (!before || !next) return [];
      return old ? differences(old, next) : [kind === "attacker" ? "weapons" : "stats"];
    });
    return what.length > 0 ? [{ name: unit.name, what: [...new Set(what)] }] : [];
  });
  const gone = [...stored].flatMap(([key, unit]) => (stays(key) ? [] : [unit]));
  return {
    attackers,
    defenders,
    deleteIds: gone.flatMap(({ roles }) => roles.map(({ id }) => id)),
    added: [...listed].flatMap(([key, { name }]) => (stored.has(key) ? [] : [name])),
    gone: gone.map(({ name }) => name),
    changed,
    remarks,
  };
}

export function describeUpdate({ added, changed, gone }: ArmyUpdate): string {
  const counts = Object.entries({ new: added, changed, gone })
    .filter(([, units]) => units.length > 0)
    .map(([word, units]) => `${units.length} ${word}`);
  return counts.join(", ") || "nothing changed";
}
