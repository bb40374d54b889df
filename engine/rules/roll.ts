// What hit and wound rolls share. Every outcome is a threshold on the natural die.
import type { Reroll } from "../../models/ruleValues";

export interface RollOdds {
  /** The lowest natural roll that succeeds, and the lowest that is critical. */
  needs: number;
  criticalOn: number;
  /** The chances, with any re-roll, of a success that is not critical and of one that is. */
  plain: number;
  critical: number;
  /** The chance of a failure that no rule re-rolls, so that a command point could. */
  spare: number;
}

export function capModifier(total: number): number {
  return total > 1 ? 1 : total < -1 ? -1 : total;
}

/** A 1 never succeeds and a critical always does. */
export function lowestSuccess(target: number, criticalOn: number): number {
  return target < 2 ? 2 : target > criticalOn ? criticalOn : target;
}

/** The lowest natural roll that is not re-rolled. */
export function lowestKept(reroll: Reroll, failsBelow: number, criticalOn: number): number {
  if (reroll === "none") return 1;
  return reroll === "ones" ? 2 : reroll === "failed" ? failsBelow : criticalOn;
}

function chanceOfAtLeast(face: number, kept: number): number {
  return (6 * (7 - (face > kept ? face : kept)) + (kept - 1) * (7 - face)) / 36;
}

function workOut(needs: number, criticalOn: number, kept: number): RollOdds {
  const critical = chanceOfAtLeast(criticalOn, kept);
  const plain = chanceOfAtLeast(needs, kept) - critical;
  return { needs, criticalOn, plain, critical, spare: needs > kept ? (needs - kept) / 6 : 0 };
}

// Each of the three is a face of the die, so there are few.
const KNOWN = new Array<RollOdds | undefined>(7 ** 3);

export function rollOdds(needs: number, criticalOn: number, kept: number): RollOdds {
  return (KNOWN[(needs * 7 + criticalOn) * 7 + kept] ??= workOut(needs, criticalOn, kept));
}

/** The die that a command point rolls, which can't be rolled a third time. */
export function secondRoll({ needs, criticalOn }: RollOdds): RollOdds {
  return rollOdds(needs, criticalOn, 1);
}
