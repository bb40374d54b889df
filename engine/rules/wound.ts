import { nameKey } from "../../models/names";
import type { Notes } from "../notes";
import type { WeaponInput } from "../types";
import type { Context } from "./context";
import { WOUND_MODIFIERS, rollModifier } from "./modifiers";
import { chanceOfAtLeast, lowestKept, lowestSuccess, strongerReroll } from "./roll";

export interface WoundOdds {
  /** The natural roll needed. */
  needs: number;
  /** The chance of a wound that may be saved. */
  saveable: number;
  devastating: number;
}

function woundTarget(strength: number, toughness: number): number {
  if (strength > toughness) return strength >= 2 * toughness ? 2 : 3;
  if (strength < toughness) return 2 * strength <= toughness ? 6 : 5;
  return 4;
}

function criticalWoundOn(weapon: WeaponInput, context: Context, notes: Notes): number {
  const { anti } = weapon.rules;
  if (!anti?.length) return 6;
  const keywords = context.defender.keywords.map(nameKey);
  const matching = anti.filter((rule) => keywords.includes(nameKey(rule.keyword)));
  const lowest = Math.min(6, ...matching.map((rule) => rule.threshold));
  notes?.push(
    ...anti.map((rule) => ({
      rule: "anti" as const,
      keyword: rule.keyword,
      value: rule.threshold,
      skipped: !matching.includes(rule)
        ? ("lacksKeyword" as const)
        : rule.threshold > lowest
          ? ("betterAnti" as const)
          : null,
    })),
  );
  return lowest;
}

export function woundOdds(weapon: WeaponInput, context: Context, notes: Notes): WoundOdds {
  const { rules } = weapon;
  const { boosts } = context;
  const target = woundTarget(weapon.strength, context.defender.toughness);
  const modifier = rollModifier(WOUND_MODIFIERS, weapon, context, notes);
  const criticalOn = criticalWoundOn(weapon, context, notes);
  const granted = strongerReroll(rules.rerollWounds, boosts.rerollWounds);
  const reroll = rules.twinLinked ? strongerReroll("failed", granted) : granted;
  const isDevastating = rules.devastatingWounds || boosts.devastatingWounds;

  if (notes) {
    if (rules.twinLinked) {
      notes.push({ rule: "twinLinked", skipped: reroll === "failed" ? null : "strongerReroll" });
    }
    if (granted !== "none") {
      const skipped = reroll === granted ? null : "strongerReroll";
      notes.push({ rule: "rerollWounds", value: granted, skipped });
    }
    if (isDevastating) {
      const { devastatingCarriesOver } = context.ruleset;
      const rule = devastatingCarriesOver ? "devastatingMortal" : "devastatingSingle";
      notes.push({ rule, skipped: null });
    }
  }

  const needs = lowestSuccess(target - modifier, criticalOn);
  const kept = lowestKept(reroll, needs, criticalOn);
  const devastating = isDevastating ? chanceOfAtLeast(criticalOn, kept) : 0;
  return { needs, saveable: chanceOfAtLeast(needs, kept) - devastating, devastating };
}
