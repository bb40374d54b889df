// Pairs each attacker with the defender of the same name and army.
import { memoized } from "../memo";
import { nameKey, profileKey } from "../names";
import { type Attacker, type Defender, type Library, type Profile, isAttacker } from "../profile";

/** One datasheet: a squad or a leader, in one role or both. */
export interface Part {
  /** Its defender's id, or else its attacker's. */
  id: string;
  name: string;
  army: string | null;
  attacker?: Attacker;
  defender?: Defender;
}

export interface Parts {
  /** By `profileKey`. */
  byKey: ReadonlyMap<string, Part>;
  /** By the profile id of either role. */
  byId: ReadonlyMap<string, Part>;
}

export function armyKey(army: string | null): string {
  return army === null ? "" : nameKey(army);
}

export function partOf(profile: Profile): Part {
  const { id, name, army } = profile;
  return isAttacker(profile)
    ? { id, name, army, attacker: profile }
    : { id, name, army, defender: profile };
}

export function rolesOf({ attacker, defender }: Part): Profile[] {
  return [attacker, defender].filter((role) => role !== undefined);
}

/** A part, or a unit that is not stored yet. */
export interface Keyworded {
  defender?: Pick<Defender, "keywords">;
}

export function isCharacter({ defender }: Keyworded): boolean {
  return defender?.keywords.some((keyword) => nameKey(keyword) === "character") ?? false;
}

export function pointsOf({ attacker, defender }: Part): number | null {
  return attacker?.points ?? defender?.points ?? null;
}

export const partsOf = memoized(({ attackers, defenders }: Library): Parts => {
  const byKey = new Map<string, Part>();
  const byId = new Map<string, Part>();
  const add = (profile: Profile): void => {
    const key = profileKey(profile);
    let part = byKey.get(key);
    if (part && !part.defender && !isAttacker(profile)) {
      part.defender = profile;
      part.id = profile.id;
    } else {
      // A namesake in the same role stays a part of its own.
      const freeKey = part ? profile.id : key;
      part = partOf(profile);
      byKey.set(freeKey, part);
    }
    byId.set(profile.id, part);
  };
  attackers.forEach(add);
  defenders.forEach(add);
  return { byKey, byId };
});
