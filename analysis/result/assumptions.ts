// What a result takes for granted, in words.
import { isCounted } from "../../models/ability";
import { MODIFIERS } from "../../models/modifiers";
import { type Profile, kindOf } from "../../models/profile";
import { RULESETS } from "../../models/rulesets";
import type { Situation } from "../../models/simulation";
import type { Weapon } from "../../models/weapon";
import { describeAbility } from "../../utils/abilityWording";
import { ruleTitles } from "../../utils/statLines";
import { PHASE_NAMES, labelOf } from "../modifierWording";

type Named = Pick<Weapon, "id" | "name">;

/**
 * The circumstances, stratagems and boosts that are on. A hold and the attacker's re-roll are named
 * only if their weapon is among `weapons`.
 */
export function modifiersOn(situation: Situation, weapons: readonly Named[] = []): string[] {
  const { rerollWeaponId, cpAttackReroll, boosts = {} } = situation;
  const held = weapons.find(({ id }) => id === rerollWeaponId);
  const rerolled = weapons.find(({ id }) => id === cpAttackReroll?.weaponId);
  return [
    ...MODIFIERS.filter(({ flag }) => flag && situation[flag]).map((each) =>
      each.flag === "cpSaveReroll" && held
        ? `${each.label} held for ${held.name}`
        : labelOf(each, situation.ruleset),
    ),
    ...(rerolled ? [`Command re-roll on a ${cpAttackReroll?.roll} roll of ${rerolled.name}`] : []),
    ...ruleTitles(boosts),
  ];
}

/** The rule set, the phase, then `modifiersOn`. */
export function assumptionsOf(situation: Situation, weapons: readonly Named[] = []): string[] {
  const { ruleset = "classic", phase = "all" } = situation;
  const rules = `${RULESETS[ruleset].name} rules`;
  return [rules, PHASE_NAMES[phase], ...modifiersOn(situation, weapons)];
}

/** A resolved unit's abilities and modifiers that are on: "Fury (+1 to wound · melee)". */
export function abilitiesOn(profile: Profile): string[] {
  return profile.abilities
    .filter((ability) => ability.enabled && isCounted(ability) && !ability.onceDead)
    .map((ability) => {
      const effects = describeAbility(ability, kindOf(profile));
      return describeAbility(ability) === ability.name ? effects : `${ability.name} (${effects})`;
    });
}
