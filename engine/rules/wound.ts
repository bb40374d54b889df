import { type Rules, RULES } from "../../models/rules";
import { ROUNDING } from "../maths/chances";
import { type Scene, targetPasses } from "../setup/scene";
import type { WeaponInput } from "../types";
import { type RollOdds, capModifier, lowestKept, lowestSuccess, rollOdds } from "./roll";

function woundTarget(strength: number, toughness: number): number {
  if (strength > toughness) return strength >= 2 * toughness ? 2 : 3;
  if (strength < toughness) return 2 * strength <= toughness ? 6 : 5;
  return 4;
}

function criticalWoundOn({ anti, criticalWoundOn: granted }: Rules, scene: Scene): number {
  let lowest = granted;
  for (let at = 0; at < anti.length; at++) {
    const { keyword, threshold } = anti[at];
    if (threshold < lowest && targetPasses(keyword, scene)) lowest = threshold;
  }
  return lowest;
}

export function woundOdds(
  weapon: WeaponInput,
  rules: Rules,
  unitToughness: number,
  scene: Scene,
): RollOdds {
  const strength = Math.max(1, weapon.strength + rules.strengthMod);
  const toughness = Math.max(1, unitToughness + rules.toughnessMod);
  let modifier = rules.woundMod;
  if (rules.lance && scene.situation.charged) modifier++;
  if (rules.minusOneToWound) modifier--;
  if (rules.minusOneToWoundIfStronger && strength > toughness) modifier--;

  const criticalOn = criticalWoundOn(rules, scene);
  const needs = lowestSuccess(woundTarget(strength, toughness) - capModifier(modifier), criticalOn);
  const reroll = rules.twinLinked
    ? RULES.rerollWounds.combine(rules.rerollWounds, "failed")
    : rules.rerollWounds;
  return rollOdds(needs, criticalOn, lowestKept(reroll, needs, criticalOn));
}

/** The chance that a wound roll gives a wound that skips the save. */
export function devastatingChance(wound: RollOdds, rules: Rules): number {
  return rules.devastatingWounds ? wound.critical : 0;
}

/** The chance that a wound roll gives a wound that may be saved. */
export function saveableChance(wound: RollOdds, rules: Rules): number {
  return rules.devastatingWounds ? wound.plain : wound.plain + wound.critical;
}

/** The chance that a wound roll gets past a save that fails with chance `fails`. */
export function unsavedChance(wound: RollOdds, rules: Rules, fails: number): number {
  return wound.plain * fails + wound.critical * (rules.devastatingWounds ? 1 : fails);
}

/** Whether critical hits wound without a roll, against a save that fails with chance `fails`. */
export function takesLethal(
  rules: Rules,
  wound: RollOdds,
  fails: number,
  { ruleset }: Scene,
): boolean {
  if (!rules.lethalHits || rules.autoHits) return false;
  return !ruleset.lethalIsOptional || unsavedChance(wound, rules, fails) <= fails + ROUNDING;
}
