// What hit and wound rolls share. Every outcome is a threshold on the natural die.
import type { Reroll } from "../../models/ruleValues";

const REROLL_RANK: Record<Reroll, number> = { none: 0, ones: 1, failed: 2, nonCritical: 3 };

export function strongerReroll(own: Reroll = "none", other: Reroll = "none"): Reroll {
  return own !== other && REROLL_RANK[other] > REROLL_RANK[own] ? other : own;
}

/** The lowest natural roll that succeeds: a 1 never does and a critical always does. */
export function lowestSuccess(target: number, criticalOn: number): number {
  return target < 2 ? 2 : target > criticalOn ? criticalOn : target;
}

/** The lowest natural roll that is not re-rolled. */
export function lowestKept(reroll: Reroll, failsBelow: number, criticalOn: number): number {
  if (reroll === "none") return 1;
  return reroll === "ones" ? 2 : reroll === "failed" ? failsBelow : criticalOn;
}

/** The chance that the die shows `face` or more once any re-roll is made. */
export function chanceOfAtLeast(face: number, kept: number): number {
  return (6 * (7 - (face > kept ? face : kept)) + (kept - 1) * (7 - face)) / 36;
}
