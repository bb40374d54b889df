import type { Figures } from "../engine";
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

export function describeFightBack(reply: Figures): string {
  if (reply.stageMeans.damage === 0) return "No survivor can fight back";
  return `Survivors fight back: ${formatMean(reply.meanDamage)} wounds, ${formatMean(reply.meanSlain)} slain, ${formatWipe(reply)} to wipe`;
}
