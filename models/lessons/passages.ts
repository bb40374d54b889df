// A unit's abilities seen as its passages of text, each with its effects in both roles.
import type { Ability } from "../ability";
import { LIMITS } from "../limits";
import { nameKey } from "../names";
import type { Kind } from "../profile";
import type { Passage } from "./lesson";

export type Holder = Partial<Record<Kind, { abilities: Ability[] }>>;

const isPartOf = (passage: Passage) => (ability: Ability) =>
  ability.text === passage.text && nameKey(ability.name) === nameKey(passage.name);

export function passagesOf({ attacker, defender }: Holder): Passage[] {
  const all = [...(attacker?.abilities ?? []), ...(defender?.abilities ?? [])];
  return all
    .filter((ability) => ability.text !== "" && all.find(isPartOf(ability)) === ability)
    .map(({ name, text }) => {
      const isPart = isPartOf({ name, text });
      return {
        name,
        text,
        attacker: attacker?.abilities.filter(isPart),
        defender: defender?.abilities.filter(isPart),
      };
    });
}

/** The same object if `revise` gives each passage back. A role with no room stays as it is. */
export function revised<H extends Holder>(holder: H, revise: (passage: Passage) => Passage): H {
  let result = holder;
  for (const passage of passagesOf(holder)) {
    const next = revise(passage);
    if (next === passage) continue;
    for (const kind of ["attacker", "defender"] as const) {
      const [role, parts = []] = [result[kind], next[kind]];
      if (!role || (parts.length === 0 && !passage[kind]?.length)) continue;
      const at = role.abilities.findIndex(isPartOf(passage));
      const abilities = role.abilities.filter((each) => !isPartOf(passage)(each));
      abilities.splice(at < 0 ? abilities.length : at, 0, ...parts);
      if (abilities.length > LIMITS.abilities) continue;
      result = { ...result, [kind]: { ...role, abilities } };
    }
  }
  return result;
}
