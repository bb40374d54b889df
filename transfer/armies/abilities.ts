// Carries the player's ability choices over to an updated list.
import { type Ability, isCounted } from "../../models/ability";
import { LIMITS } from "../../models/limits";
import { nameKey } from "../../models/names";
import type { Draft } from "../../models/profile";
import { isEdited } from "./units";

function namesake(abilities: readonly Ability[], { name }: Ability): Ability | undefined {
  return abilities.find((other) => nameKey(other.name) === nameKey(name));
}

/** What the player copied to every one of an army's profiles of one kind. */
export function armyWide(stored: readonly Draft[], listed: readonly Draft[]): Ability[] {
  if (stored.length < 2) return [];
  const byName = new Map(listed.map((draft) => [nameKey(draft.name), draft]));
  const wasGiven = (profile: Draft, ability: Ability): boolean => {
    const draft = byName.get(nameKey(profile.name));
    return !!draft && isEdited(profile) && !namesake(draft.abilities, ability);
  };
  return stored[0].abilities.filter(
    (ability) =>
      stored.every(({ abilities }) => namesake(abilities, ability)) &&
      stored.some((profile) => wasGiven(profile, ability)),
  );
}

/** A unit that is new to the army gets its army-wide abilities too. */
export function withCopies(abilities: Ability[], copies: Ability[]): Ability[] {
  const missing = copies.filter((copy) => !namesake(abilities, copy));
  return [...abilities, ...missing].slice(0, LIMITS.abilities);
}

interface Update {
  copies: Ability[];
  /** Whether the list changes the unit's points, stats or weapons. */
  refitted: boolean;
  note: (text: string) => void;
}

export function mergeAbilities(listed: Ability[], stored: Draft, update: Update): Ability[] {
  const unclaimed = new Set(stored.abilities);
  const merged = listed.map((ability) => {
    // One printed ability can be several here, each with its own condition.
    const old = namesake([...unclaimed], ability);
    if (!old) return ability;
    unclaimed.delete(old);
    if (!isCounted(old) && !isEdited(stored)) return ability;
    if (old.text === ability.text) {
      // Which weapons a printed ability reaches goes with the loadout.
      return ability.weapons.length > 0 ? { ...old, weapons: ability.weapons } : old;
    }
    if (!isCounted(old) || !isEdited(stored)) return ability;
    update.note(`${ability.name} has new wording and keeps its effects. Check them.`);
    return { ...old, text: ability.text };
  });

  // On an edited profile, the player's own ability looks like an enhancement that the list has
  // dropped. Neither is lost, but one with text stops counting when the unit has changed.
  const hasChanged = update.refitted || listed.some((each) => !namesake(stored.abilities, each));
  const others = [...unclaimed].flatMap((old) => {
    const isPrinted = old.text !== "" && !namesake(update.copies, old);
    if (isPrinted && !isEdited(stored)) return [];
    if (!isPrinted || !hasChanged || !old.enabled || !isCounted(old)) return old;
    update.note(`${old.name} is not in this list, so it is switched off.`);
    return { ...old, enabled: false };
  });
  const all = [...merged, ...others];
  while (all.length > LIMITS.abilities) {
    const uncounted = all.map(isCounted).lastIndexOf(false);
    const [{ name }] = all.splice(uncounted, 1);
    update.note(`${name} is left out: a profile has ${LIMITS.abilities} abilities at most.`);
  }
  return all;
}
