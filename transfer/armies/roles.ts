// One profile, once the list's changes are made to it.
import { type Draft, attackerSchema, defenderSchema } from "../../models/profile";
import { type Conflicts, successors, threeWay } from "./threeWay";
import { bodyOf } from "./units";

/** An ability goes on reaching a weapon that the player or the list has renamed. */
function followWeapons(merged: Draft, versions: Draft[]): Draft {
  if (!("weapons" in merged)) return merged;
  const names = new Set(merged.weapons.map(({ name }) => name));
  const renamed = new Map<string, string>();
  for (const version of versions) {
    if (!("weapons" in version)) continue;
    for (const [old, next] of successors(version.weapons, merged.weapons)) {
      if (!names.has(old.name)) renamed.set(old.name, next.name);
    }
  }
  const abilities = merged.abilities.map((ability) => ({
    ...ability,
    weapons: ability.weapons.map((name) => renamed.get(name) ?? name),
  }));
  return { ...merged, abilities };
}

/** Null where both sides' changes make no valid profile together. */
export function mergeRole(
  said: Draft,
  stored: Draft,
  listed: Draft,
  conflicts: Conflicts,
): Draft | null {
  const [base, mine, theirs] = [said, stored, listed].map(bodyOf);
  const merged = threeWay(base, mine, theirs, conflicts);
  if (merged === mine || merged === theirs) return merged;
  const schema = "weapons" in merged ? attackerSchema : defenderSchema;
  const { data } = schema.safeParse({
    ...followWeapons(merged, [mine, theirs]),
    name: stored.name,
  });
  return data ? bodyOf(data) : null;
}
