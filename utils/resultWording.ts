import type { Figures, RerollAdvice, RerollPlan } from "../engine";
import { quantile } from "./distribution";
import { counted, formatMean, formatWipe } from "./format";

/** A result of either entry point, as chances. `iterations` is null when it is exact. */
export interface Outcome extends Figures {
  damageChances: number[];
  slainChances: number[];
  iterations: number | null;
}

/** The middle half of outcomes. */
export function usualRange(chances: number[]): string {
  const [low, high] = [quantile(chances, 0.25), quantile(chances, 0.75)];
  return low === high ? `${low}` : `${low} to ${high}`;
}

export function summarize(outcome: Outcome, left: { models: number; wounds: number }): string {
  const usually =
    left.models > 1 && quantile(outcome.slainChances, 0.75) > 0
      ? `slays ${usualRange(outcome.slainChances)} of ${counted(left.models, "model")}`
      : `deals ${usualRange(outcome.damageChances)} of ${counted(left.wounds, "wound")}`;
  return `Usually ${usually}; ${outcome.canWipe ? `${formatWipe(outcome)} to wipe` : "can’t wipe"}`;
}

export function planName({ weapon }: RerollPlan): string {
  return weapon ? `Hold for ${weapon.name}` : "First failed save";
}

export function describeAdvice({ without, best, negligible }: RerollAdvice): string {
  if (!best) return "The re-roll can’t help: no save is possible";
  if (negligible) return "The re-roll changes next to nothing";
  const subject = best.weapon ? `Held for ${best.weapon.name}, the re-roll` : "The re-roll";
  const { outcome } = best;
  const [before, after] = [formatWipe(without), formatWipe(outcome)];
  if (without.wipeChance - outcome.wipeChance >= 0.01 && before !== after) {
    return `${subject} cuts the wipe chance from ${before} to ${after}`;
  }
  const digits = without.meanDamage - outcome.meanDamage < 0.2 ? 2 : 1;
  const [from, to] = [without, outcome].map(({ meanDamage }) => formatMean(meanDamage, digits));
  return `${subject} cuts wounds dealt from ${from} to ${to}`;
}
