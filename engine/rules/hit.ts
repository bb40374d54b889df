import type { SustainedHits } from "../../models/ruleValues";
import type { Notes } from "../notes";
import type { Chances, WeaponInput } from "../types";
import { type Context, coverBypass } from "./context";
import { HIT_MODIFIERS, rollModifier } from "./modifiers";
import { chanceOfAtLeast, lowestKept, lowestSuccess, strongerReroll } from "./roll";

export interface HitOdds {
  /** The natural roll needed; null with Auto Hits. */
  needs: number | null;
  plain: number;
  critical: number;
  lethal: boolean;
  /** The chances of each number of extra hits from one critical; null without Sustained Hits. */
  extraHits: Chances | null;
}

const AUTOMATIC: HitOdds = { needs: null, plain: 1, critical: 0, lethal: false, extraHits: null };

const EXTRA_HITS: Record<SustainedHits, Chances> = {
  1: [0, 1],
  2: [0, 0, 1],
  3: [0, 0, 0, 1],
  D3: [0, 1 / 3, 1 / 3, 1 / 3],
};

function strongerSustained(own: SustainedHits = 0, boost: SustainedHits = 0): SustainedHits {
  return (boost === "D3" ? 2 : boost) > (own === "D3" ? 2 : own) ? boost : own;
}

function skillAfterCover(weapon: WeaponInput, context: Context, notes: Notes): number {
  const skill = weapon.skill ?? 6;
  if (!context.situation.inCover || context.ruleset.coverAffects !== "skill") return skill;
  const skipped = coverBypass(weapon, context) ?? (skill === 6 ? "worstSkill" : null);
  notes?.push({ rule: "coverSkill", skipped });
  return skipped ? skill : skill + 1;
}

export function hitOdds(weapon: WeaponInput, context: Context, notes: Notes): HitOdds {
  const { rules } = weapon;
  const { boosts } = context;
  const firstNote = notes?.length;
  const skill = skillAfterCover(weapon, context, notes);
  const modifier = rollModifier(HIT_MODIFIERS, weapon, context, notes);
  const criticalOn = Math.min(rules.criticalHitOn ?? 6, boosts.criticalHitOn ?? 6);
  const reroll = strongerReroll(rules.rerollHits, boosts.rerollHits);
  const lethal = rules.lethalHits === true || boosts.lethalHits === true;
  const sustained = strongerSustained(rules.sustainedHits, boosts.sustainedHits);

  if (notes) {
    if (criticalOn < 6) notes.push({ rule: "criticalHitOn", value: criticalOn, skipped: null });
    if (reroll !== "none") notes.push({ rule: "rerollHits", value: reroll, skipped: null });
    if (lethal) notes.push({ rule: "lethalHits", skipped: null });
    if (sustained) notes.push({ rule: "sustainedHits", value: sustained, skipped: null });
  }
  if (rules.autoHits) {
    notes?.slice(firstNote).forEach((note) => (note.skipped = "noHitRoll"));
    notes?.push({ rule: "autoHits", skipped: null });
    return AUTOMATIC;
  }
  if (weapon.skill === null) throw new Error(`${weapon.name} needs a skill or Auto Hits`);

  const needs = lowestSuccess(skill - modifier, criticalOn);
  const failsBelow = context.ruleset.rerollsHitsAfterModifiers || needs < skill ? needs : skill;
  const kept = lowestKept(reroll, failsBelow, criticalOn);
  const critical = chanceOfAtLeast(criticalOn, kept);
  return {
    needs,
    plain: chanceOfAtLeast(needs, kept) - critical,
    critical,
    lethal,
    extraHits: sustained ? EXTRA_HITS[sustained] : null,
  };
}
