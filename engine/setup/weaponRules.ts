// The rules that reach one weapon, with every default filled in. Past this point no rule is absent.
import { situationFor } from "../../models/attack";
import { nameKey } from "../../models/names";
import { type Rules, NO_RULES, rowOf } from "../../models/rules";
import type { Situation } from "../../models/simulation";
import type { AbilityInput, AttackerInput, WeaponInput } from "../types";
import type { Grant, Scene } from "./scene";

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

/** `shrugs` leaves out the penalties to hit. */
export function rulesFor(
  weapon: WeaponInput | null,
  scene: Scene,
  shrugs = weapon?.rules.psychic === true && scene.ruleset.psychicIgnoresPenalties,
): Rules {
  const { grants } = scene;
  const rules: Record<string, unknown> = { ...NO_RULES };
  const own: Record<string, unknown> | undefined = weapon?.rules;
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
  if (shrugs) rules.ignoresHitPenalties = true;
  else if (rules.ignoresHitPenalties) return rulesFor(weapon, scene, true);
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
