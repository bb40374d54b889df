// Gathers what reaches each weapon, and fills in every default. Past this point no rule is absent.
import type { Condition } from "../../models/ability";
import { situationFor } from "../../models/attack";
import { passesTest } from "../../models/keywordTest";
import { nameKey } from "../../models/names";
import { type RuleKey, type Rules, NO_RULES, keysOn, rowOf } from "../../models/rules";
import { type Differences, RULESETS } from "../../models/rulesets";
import type { Situation } from "../../models/simulation";
import { WORK_LIMIT } from "../exact/work";
import { type Target, keywordKeys } from "../target/target";
import type { AbilityInput, AttackerInput, WeaponInput } from "../types";

export type Origin = "weapon" | "modifier" | "ability" | "target";

/** One effect from outside the weapon. */
export interface Grant {
  key: RuleKey;
  value: unknown;
  origin: Origin;
  ability: AbilityInput | null;
  /** The `nameKey`s of the weapons that its ability names, if it names any. */
  weaponKeys: string[] | null;
  /** The condition of its ability that does not hold. */
  unmet: Condition | "against" | null;
}

/** What every rule may consult besides the weapon. */
export interface Scene {
  situation: Situation;
  ruleset: Differences;
  attacker: AttackerInput;
  target: Target;
  grants: Grant[];
  /** The solver's work that is left for comparing weapons and phases. Below 0, some were guessed. */
  trialWork: number;
}

const DEFENCES = keysOn("defender");

function unmetBy({ when, against }: AbilityInput, { situation, target }: Scene): Grant["unmet"] {
  // The resolver clears "leading" where it holds.
  if (when && (when === "leading" || !situation[when])) return when;
  return against && !passesTest(against, keywordKeys(target)) ? "against" : null;
}

function grant(
  scene: Scene,
  effects: Partial<Rules>,
  origin: Origin,
  ability: AbilityInput | null,
): void {
  const unmet = ability && unmetBy(ability, scene);
  const weaponKeys = ability?.weapons?.length ? ability.weapons.map(nameKey) : null;
  for (const key of Object.keys(effects) as RuleKey[]) {
    const value = effects[key];
    if (value && value !== NO_RULES[key])
      scene.grants.push({ key, value, origin, ability, weaponKeys, unmet });
  }
}

function grantAbilities(scene: Scene, abilities: AbilityInput[]): void {
  for (let at = 0; at < abilities.length; at++) {
    const ability = abilities[at];
    if (ability.enabled !== false && ability.effects)
      grant(scene, ability.effects, "ability", ability);
  }
}

export function rulesetOf({ ruleset = "classic" }: Situation): Differences {
  return RULESETS[ruleset];
}

export function setScene(shared: Situation, attacker: AttackerInput, target: Target): Scene {
  const situation = situationFor(shared, attacker);
  const { defender } = target;
  const grants: Grant[] = [];
  const scene: Scene = {
    situation,
    ruleset: rulesetOf(situation),
    attacker,
    target,
    grants,
    trialWork: WORK_LIMIT,
  };
  if (situation.boosts) grant(scene, situation.boosts, "modifier", null);
  if (attacker.abilities?.length) grantAbilities(scene, attacker.abilities);
  if (defender.abilities?.length) grantAbilities(scene, defender.abilities);
  for (let at = 0; at < DEFENCES.length; at++) {
    if (defender[DEFENCES[at]]) grant(scene, { [DEFENCES[at]]: true }, "target", null);
  }
  if (situation.inCover) grant(scene, { cover: true }, "target", null);
  return scene;
}

/** Whether the grant is meant for this weapon, or with null for mortal wounds from no weapon. */
export function isMeantFor({ ability, weaponKeys }: Grant, weapon: WeaponInput | null): boolean {
  if (!ability) return true;
  if (!weapon) return !ability.kind && !weaponKeys;
  if (ability.kind && ability.kind !== (weapon.kind ?? "ranged")) return false;
  return !weaponKeys || weaponKeys.includes(nameKey(weapon.name));
}

function isHitPenalty(key: string, value: unknown): boolean {
  return key === "minusOneToHit" || ((key === "hitMod" || key === "skillMod") && Number(value) < 0);
}

export function rulesFor(weapon: WeaponInput | null, { grants, ruleset }: Scene): Rules {
  const rules: Record<string, unknown> = { ...NO_RULES };
  const own: Record<string, unknown> | undefined = weapon?.rules;
  const shrugs = own?.psychic === true && ruleset.psychicIgnoresPenalties;
  for (const key in own) {
    const value = own[key];
    if (value && !(shrugs && isHitPenalty(key, value))) rules[key] = value;
  }
  for (let at = 0, meant = true; at < grants.length; at++) {
    const { key, value, ability, unmet } = grants[at];
    if (at === 0 || ability !== grants[at - 1].ability) meant = isMeantFor(grants[at], weapon);
    if (unmet || !meant || (shrugs && isHitPenalty(key, value))) continue;
    rules[key] = rowOf(key).combine(rules[key], value);
  }
  return rules as Rules;
}

/** Whether any weapon could have Precision; it may say yes needlessly. */
export function mayHavePrecision(
  shared: Situation,
  attacker: AttackerInput,
  others: AbilityInput[] = [],
): boolean {
  const { sparePrecision, boosts } = situationFor(shared, attacker);
  const grants = ({ effects }: AbilityInput): boolean => effects?.precision === true;
  if (sparePrecision) return false;
  return (
    boosts?.precision === true ||
    attacker.weapons.some(({ rules }) => rules.precision) ||
    others.concat(attacker.abilities ?? []).some(grants)
  );
}
