import { type Rules, RULES } from "../../models/rules";
import { atLeast, meanOf, thin, zeros } from "../maths/chances";
import type { Scene } from "../setup/scene";
import type { Line } from "../target/lines";
import type { Chances, WeaponInput } from "../types";
import { amountOf, remember } from "./dice";

/** What one die does to the model that takes it. The chances can add up to less than 1. */
export interface Damage {
  chances: Chances;
  atLeast: Chances;
  /** The least that it does when it does any harm. */
  lowest: number;
  highest: number;
  mean: number;
  /** The chance that the die counts as an unsaved wound. */
  unsaved: number;
}

/** The damage of one unsaved wound, after reductions and Feel No Pain. */
export interface DamageOdds extends Damage {
  /** The chance of a roll that a command point would re-roll, and the part of the harm without. */
  lowRoll: number;
  kept: Damage;
}

export function damageOf(chances: Chances, unsaved: number): Damage {
  let lowest = 1;
  while (lowest < chances.length && chances[lowest] === 0) lowest++;
  return {
    chances,
    atLeast: atLeast(chances),
    lowest,
    highest: chances.length - 1,
    mean: meanOf(chances),
    unsaved,
  };
}

/** The chance that a wound gets past Feel No Pain. */
export function chancePastFnp(rules: Rules, line: Line, mortal: boolean): number {
  if (line.fnp === null && rules.fnp === null && rules.mortalFnp === null) return 1;
  const ordinary = RULES.fnp.combine(line.fnp, rules.fnp);
  const fnp = mortal ? RULES.fnp.combine(ordinary, rules.mortalFnp) : ordinary;
  return fnp === null ? 1 : (fnp - 1) / 6;
}

function reduce(rolled: number, extra: number, rules: Rules, { ruleset }: Scene): number {
  let damage = rolled + extra;
  if (rules.halfDamage)
    damage = ruleset.halvesMelta ? Math.ceil(damage / 2) : Math.ceil(rolled / 2) + extra;
  return rules.minusOneDamage && damage > 1 ? damage - 1 : damage;
}

function workOut(
  weapon: WeaponInput,
  extra: number,
  past: number,
  rules: Rules,
  scene: Scene,
): DamageOdds {
  const { least, chances: rolls } = amountOf(weapon.damage);
  const damageFrom = (weights: Chances, unsaved: number): Damage => {
    const chances = zeros(reduce(least + rolls.length - 1, extra, rules, scene) + 1);
    weights.forEach(
      (weight, roll) => (chances[reduce(least + roll, extra, rules, scene)] += weight),
    );
    return damageOf(past < 1 ? thin(chances, past) : chances, unsaved);
  };
  // Dice totals are symmetrical, so the mean is the middle one.
  const high = rolls.map((chance, roll) => (2 * roll < rolls.length - 1 ? 0 : chance));
  const lowRoll = rolls.reduce((sum, chance, roll) => sum + chance - high[roll], 0);
  if (!rules.rerollDamage)
    return { ...damageFrom(rolls, 1), lowRoll, kept: damageFrom(high, 1 - lowRoll) };
  const rerolled = damageFrom(
    rolls.map((chance, roll) => high[roll] + lowRoll * chance),
    1,
  );
  return { ...rerolled, lowRoll: 0, kept: rerolled };
}

const KNOWN = new Map<string, DamageOdds>();

/** Equal odds are the same object. `past` is the chance that a wound gets past Feel No Pain. */
export function damageOdds(
  weapon: WeaponInput,
  rules: Rules,
  past: number,
  scene: Scene,
): DamageOdds {
  const extra = rules.damageMod + (scene.situation.halfRange ? rules.melta : 0);
  const halving = rules.halfDamage ? (scene.ruleset.halvesMelta ? 1 : 2) : 0;
  // Every rule that `workOut` reads must be in this.
  const changes =
    extra * 128 +
    (past < 1 ? Math.round(6 * past) * 16 : 0) +
    halving * 4 +
    +rules.minusOneDamage * 2 +
    +rules.rerollDamage;
  const key = changes === 0 ? weapon.damage : `${weapon.damage} ${changes}`;
  return KNOWN.get(key) ?? remember(KNOWN, key, workOut(weapon, extra, past, rules, scene));
}
