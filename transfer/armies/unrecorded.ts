// Guesses what the list said last time, for an army that has no record of it.
import { type Ability, isCounted } from "../../models/ability";
import { nameKey } from "../../models/names";
import type { Draft, Profile } from "../../models/profile";
import { bodyOf, isEdited } from "./units";

const sameName = (a: Ability) => (b: Ability) => nameKey(a.name) === nameKey(b.name);

/** One that was typed in has a time of its own, where an import gives many the same. */
export function isAsImported(profile: Profile, army: readonly Profile[]): boolean {
  const isPeer = (other: Profile): boolean =>
    other !== profile && other.createdAt === profile.createdAt;
  return !isEdited(profile) && army.some(isPeer);
}

/** Takes all for the list's but tags, notes, switches, added effects and textless abilities. */
export function asIfListed(stored: Draft, listed: Draft): Draft {
  const abilities = stored.abilities.flatMap((ability) => {
    const namesakes = listed.abilities.filter(sameName(ability));
    if (namesakes.length === 0) return ability.text === "" ? [] : ability;
    const place = stored.abilities.filter(sameName(ability)).indexOf(ability);
    const next = namesakes[place] ?? ability;
    if (!isEdited(stored) || next.text !== ability.text || !isCounted(ability)) return ability;
    return isCounted(next) ? { ...ability, enabled: next.enabled } : next;
  });
  return { ...bodyOf(stored), abilities, tags: [], ...("notes" in stored && { notes: "" }) };
}

/** Takes each difference for the player's, but for abilities that came to or left the whole army. */
export function asIfEdited(stored: Draft, listed: Draft, army: readonly Profile[]): Draft {
  const has = (ability: Ability) => (profile: Draft) => profile.abilities.some(sameName(ability));
  const untouched = army.filter((profile) => isAsImported(profile, army));
  const dropped = stored.abilities.filter(
    (ability) => ability.text !== "" && !has(ability)(listed) && untouched.some(has(ability)),
  );
  const isKnown = (ability: Ability): boolean =>
    army.some(has(ability)) || stored.abilities.some(({ text }) => text === ability.text);
  return { ...bodyOf(listed), abilities: [...listed.abilities.filter(isKnown), ...dropped] };
}
