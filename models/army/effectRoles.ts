// An effect means the same whoever holds it, so one that a player gives a unit has to stand on
// the role in which it acts for that unit.
import { type Ability, isCounted } from "../ability";
import { type ActiveRule, activeRules, roleFor, rulesFrom } from "../activeRules";
import { LIMITS } from "../limits";
import { nameKey } from "../names";
import type { Kind, Profile } from "../profile";
import type { Effects } from "../rules";

type Held = Pick<Ability, "name" | "effects">;

/**
 * For each ability, its effects that belong on the other role. Those that it had when `stored`
 * stay, since a file can give a unit a drawback.
 */
export function strayEffects(
  abilities: readonly Held[],
  kind: Kind,
  stored: readonly Held[],
): ActiveRule[][] {
  const names = abilities.map(({ name }) => nameKey(name));
  const renamed = stored.filter(({ name }) => !names.includes(nameKey(name)));
  return abilities.map(({ effects }, at) => {
    const namesakes = stored.filter(({ name }) => nameKey(name) === names[at]);
    const had = (namesakes.length > 0 ? namesakes : renamed).flatMap((each) =>
      activeRules(each.effects),
    );
    const kept = new Set(had.map((rule) => JSON.stringify(rule)));
    return activeRules(effects).filter(
      (rule) => roleFor(rule) !== kind && !kept.has(JSON.stringify(rule)),
    );
  });
}

/** What stays on this role, and what goes to the other. */
export function sortByRole(
  abilities: readonly Ability[],
  kind: Kind,
  stored: readonly Held[] = [],
): { own: Ability[]; other: Ability[] } {
  const own: Ability[] = [];
  const other: Ability[] = [];
  strayEffects(abilities, kind, stored).forEach((strays, at) => {
    const ability = abilities[at];
    if (strays.length === 0) return void own.push(ability);
    const rest = activeRules(ability.effects).filter(
      ({ key }) => !strays.some((stray) => stray.key === key),
    );
    if (rest.length > 0) own.push({ ...ability, effects: rulesFrom(rest) });
    // Weapons and keywords are the enemy's in one role and the unit's own in the other.
    const against = rest.length > 0 ? null : ability.against;
    other.push({ ...ability, effects: rulesFrom(strays), weapons: [], against });
  });
  return { own, other };
}

function limitsOf(ability: Ability): string {
  const { enabled, kind, when, against, weapons, fact, pick } = ability;
  return JSON.stringify([enabled, kind, when, against, weapons, ability.switch, fact, pick]);
}

/** Its abilities with `gifts` among them. A gift joins a namesake that holds when it does. */
export function abilitiesWith(profile: Profile, gifts: readonly Ability[]): Ability[] {
  const abilities = [...profile.abilities];
  for (const gift of gifts) {
    const at = abilities.findIndex(
      (each) =>
        nameKey(each.name) === nameKey(gift.name) &&
        (!isCounted(each) || limitsOf(each) === limitsOf(gift)),
    );
    if (at < 0) abilities.push(gift);
    else {
      const effects: Effects = { ...abilities[at].effects, ...gift.effects };
      abilities[at] = { ...gift, effects, text: abilities[at].text || gift.text };
    }
  }
  if (abilities.length > LIMITS.abilities) {
    throw new Error(`its other role already has ${LIMITS.abilities} abilities`);
  }
  return abilities;
}
