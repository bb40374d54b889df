import type { Copies, Figures, GroupLosses, MortalDamage } from "../../engine";
import type { Standing } from "../../models/attack";
import { quantile, usualRange } from "../../utils/distribution";
import { counted, formatChance, formatCount, formatMean, formatWipe } from "../../utils/format";
import { formatPoints } from "../../utils/statLines";

/** A result of either entry point, as chances. `iterations` is null when it is exact. */
export interface Outcome extends Figures {
  damageChances: number[];
  slainChances: number[];
  iterations: number | null;
}

/** Whether the models slain say as much as the wounds. "0 to 1 slain" hides most of what is dealt. */
export function countsModels(
  { slainChances, damageChances }: Pick<Outcome, "slainChances" | "damageChances">,
  left: { models: number },
): boolean {
  const [fewest, most] = [quantile(slainChances, 0.25), quantile(slainChances, 0.75)];
  if (left.models === 1 || most === 0) return false;
  return fewest > 0 || most > 1 || quantile(damageChances, 0.75) === 1;
}

export function rollsNoDice({ stageMeans, mortalDamage }: Figures): boolean {
  return stageMeans.attacks === 0 && mortalDamage.length === 0;
}

function describeWipe(figures: Figures): string {
  return figures.canWipe ? `${formatWipe(figures)} to wipe` : "can’t wipe";
}

export function summarize(outcome: Outcome, left: { models: number; wounds: number }): string {
  if (left.models === 0) return "The target is already destroyed";
  if (rollsNoDice(outcome)) {
    const { phase } = outcome;
    return `No weapon attacks${phase === "melee" ? " in melee" : phase === "shooting" ? " in shooting" : ""}`;
  }
  const usually = countsModels(outcome, left)
    ? `slays ${usualRange(outcome.slainChances)} of ${counted(left.models, "model")}`
    : `deals ${usualRange(outcome.damageChances)} of ${counted(left.wounds, "wound")}`;
  return `Usually ${usually}; ${describeWipe(outcome)}`;
}

export function describeSource({ iterations }: Outcome): string {
  return iterations === null
    ? "Exact odds"
    : `Estimated from ${formatCount(iterations)} iterations`;
}

/** `canWipe` is false only where no roll could slay the whole group. */
export function describeGroupLosses(
  { models }: Standing,
  losses: GroupLosses,
  canWipe: boolean,
): string {
  const chance = formatChance(losses.wipeChance, canWipe);
  return models === 1
    ? `${chance} to be slain`
    : `${formatMean(losses.meanSlain)} of ${models} slain · ${chance} to wipe`;
}

export function describeMortals({ mean }: MortalDamage): string {
  return `${formatMean(mean, 2)} mortal wounds`;
}

function estimated(exact: boolean): string {
  return exact ? "" : " (estimated)";
}

export function describeCopies({ confidence, enough, results }: Copies): string {
  const count = results.length;
  const often = `${formatChance(confidence)} of the time`;
  const sentence = !enough
    ? `Even ${count} of these don’t wipe it ${often}`
    : count === 1
      ? `One of these is enough to wipe it ${often}`
      : `It takes ${count} of these to wipe it ${often}`;
  return sentence + estimated(results[count - 1].exact);
}

/** The last two steps, such as "41% with 2 · 86% with 3 (450 pts)". */
export function describeCopyChances(copies: Copies, points: number | null): string {
  const { confidence, enough, results } = copies;
  const count = results.length;
  const steps = results.map(({ wipeChance, canWipe }, at) => {
    // A chance that falls short must not round up to the mark.
    const short = !enough || at < count - 1;
    const chance = short ? Math.min(wipeChance, confidence - 0.01) : wipeChance;
    return `${formatChance(chance, canWipe)} with ${at + 1}`;
  });
  const cost = points ? ` (${formatPoints(points * count)})` : "";
  return steps.slice(enough ? -2 : -1).join(" · ") + cost;
}

/** `victim` is named where there are several attackers. */
export function describeFightBack(reply: Figures & { exact: boolean }, victim?: string): string {
  if (reply.stageMeans.damage === 0) return "No survivor can fight back";
  return `Survivors fight back${victim ? ` against ${victim}` : ""}: ${formatMean(reply.meanDamage)} wounds, ${formatMean(reply.meanSlain)} slain, ${formatWipe(reply)} to wipe ${victim ? "it" : "the attacker"}${estimated(reply.exact)}`;
}

/** The points that each side removes, counting wounds. Null unless both have points. */
export function describeTrade(attack: Figures, reply: Figures): string | null {
  if (attack.woundPoints === null || reply.woundPoints === null) return null;
  const [won, lost] = [attack.woundPoints, reply.woundPoints].map((points) =>
    formatMean(points, 0),
  );
  return `${won} pts removed for ${lost} lost`;
}

/** Just above 0 where a model could be slain but no iteration slew one, so that it reads "<1%". */
export function roiByModels({
  roi,
  woundRoi,
  canWipe,
}: Pick<Figures, "roi" | "woundRoi" | "canWipe">): number | null {
  return roi === 0 && canWipe && woundRoi ? Number.EPSILON : roi;
}
