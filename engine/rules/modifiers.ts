import type { Notes } from "../notes";
import type { WeaponInput } from "../types";
import type { Context } from "./context";

// Where each roll's modifiers come from, and what their notes are called.
export const HIT_MODIFIERS = {
  own: "hitMod",
  boost: "hitBoost",
  bonus: "heavy",
  bonusWhen: "stationary",
  noBonus: "notStationary",
  penalty: "minusOneToHit",
  cap: "hitCap",
} as const;

export const WOUND_MODIFIERS = {
  own: "woundMod",
  boost: "woundBoost",
  bonus: "lance",
  bonusWhen: "charged",
  noBonus: "notCharged",
  penalty: "minusOneToWound",
  cap: "woundCap",
} as const;

/** All of a roll's modifiers, summed and then capped at ±1. */
export function rollModifier(
  sources: typeof HIT_MODIFIERS | typeof WOUND_MODIFIERS,
  { rules }: WeaponInput,
  { boosts, situation, defender }: Context,
  notes: Notes,
): number {
  const own = rules[sources.own] ?? 0;
  const boost = boosts[sources.own] ?? 0;
  let total = own + boost;
  if (own) notes?.push({ rule: sources.own, value: own, skipped: null });
  if (boost) notes?.push({ rule: sources.boost, value: boost, skipped: null });
  if (rules[sources.bonus]) {
    const earned = situation[sources.bonusWhen];
    if (earned) total++;
    notes?.push({ rule: sources.bonus, skipped: earned ? null : sources.noBonus });
  }
  if (defender[sources.penalty]) {
    total--;
    notes?.push({ rule: sources.penalty, skipped: null });
  }
  if (total >= -1 && total <= 1) return total;
  notes?.push({ rule: sources.cap, value: total, skipped: null });
  return Math.sign(total);
}
