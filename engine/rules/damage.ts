import { atLeast, diceChances, meanOf, thin, zeros } from "../chances";
import type { Notes } from "../notes";
import type { Chances, WeaponInput } from "../types";
import { type Context, chancePastFnp, diceOf } from "./context";

/** The damage of one unsaved wound, after reductions and Feel No Pain. */
export interface DamageOdds {
  chances: Chances;
  atLeast: Chances;
  lowest: number;
  highest: number;
  mean: number;
}

function reduce(rolled: number, melta: number, { defender, ruleset }: Context): number {
  let damage = rolled + melta;
  if (defender.halfDamage) {
    damage = ruleset.halvesMelta ? Math.ceil(damage / 2) : Math.ceil(rolled / 2) + melta;
  }
  return defender.minusOneDamage && damage > 1 ? damage - 1 : damage;
}

export function damageOdds(weapon: WeaponInput, context: Context, notes: Notes): DamageOdds {
  const { fnp, halfDamage, minusOneDamage } = context.defender;
  const { halfRange } = context.situation;
  const melta = halfRange ? (weapon.rules.melta ?? 0) : 0;
  const { count, sides, flat } = diceOf(weapon.damage);
  const rolls = diceChances(count, sides);
  const bestRoll = rolls.length - 1 + flat;
  const highest = reduce(bestRoll, melta, context);

  let chances = zeros(highest + 1);
  for (let roll = count; roll < rolls.length; roll++) {
    chances[reduce(roll + flat, melta, context)] += rolls[roll];
  }
  if (fnp) chances = thin(chances, chancePastFnp(fnp));

  if (notes) {
    const skipped = bestRoll + melta === 1 ? "damageIsOne" : null;
    const value = weapon.rules.melta;
    if (value) notes.push({ rule: "melta", value, skipped: halfRange ? null : "notHalfRange" });
    if (halfDamage) notes.push({ rule: "halfDamage", skipped });
    if (minusOneDamage) notes.push({ rule: "minusOneDamage", skipped });
    if (fnp) notes.push({ rule: "fnp", value: fnp, skipped: null });
  }
  return {
    chances,
    atLeast: atLeast(chances),
    lowest: fnp ? 0 : reduce(count + flat, melta, context),
    highest,
    mean: meanOf(chances),
  };
}
