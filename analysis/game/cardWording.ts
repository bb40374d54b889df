// Tournament Mode's figures in words.
import type { GroupLosses, Measure, Solution } from "../../engine";
import type { UnitAbility, UnitLeft } from "../../models/army";
import { conditionOf } from "../../models/army/abilities";
import { quantile, usualRange } from "../../utils/distribution";
import { counted, formatChance, formatChange, formatMean, formatWipe } from "../../utils/format";
import { countsModels } from "../result/resultWording";

export interface Left {
  models: number;
  wounds: number;
}

/** What the card's big figure counts. Chips and focus fire speak in it too. */
export type Scale = "wipe" | "slain" | "wounds";

export function scaleOf(measure: Measure, solution: Solution, left: Left): Scale {
  if (measure === "wipe") return "wipe";
  return countsModels(solution, left) ? "slain" : "wounds";
}

/** The big figure, between the words before and after it. */
export function headline(scale: Scale, solution: Solution, left: Left): [string, string, string] {
  const end = solution.exact ? "" : ", estimated";
  if (scale === "wipe") return ["", formatWipe(solution), ` to wipe${end}`];
  if (scale === "slain")
    return ["Usually ", usualRange(solution.slainChances, "–"), ` slain${end}`];
  const { damageChances, meanDamage } = solution;
  // "Usually 0" would hide how often something does get through.
  if (quantile(damageChances, 0.75) === 0) {
    return ["", formatChance(1 - damageChances[0], meanDamage > 0), ` to deal any wound${end}`];
  }
  return ["Usually ", usualRange(damageChances, "–"), ` of ${counted(left.wounds, "wound")}${end}`];
}

/** The means, and the wipe chance unless it is the big figure. */
export function otherFigures(scale: Scale, solution: Solution, left: Left): string {
  return [
    left.models > 1 && `${formatMean(solution.meanSlain)} of ${left.models} slain`,
    `${formatMean(solution.meanDamage)} of ${counted(left.wounds, "wound")}`,
    scale !== "wipe" && `${formatWipe(solution)} to wipe`,
  ]
    .filter(Boolean)
    .join(" · ");
}

function meanIn(scale: Exclude<Scale, "wipe">, solution: Solution): number {
  return scale === "slain" ? solution.meanSlain : solution.meanDamage;
}

/** "52%" or "2.1"; a tilde marks an estimate. */
export function bareFigure(scale: Scale, solution: Solution): string {
  const figure = scale === "wipe" ? formatWipe(solution) : formatMean(meanIn(scale, solution));
  return solution.exact ? figure : `~${figure}`;
}

export function figureText(scale: Scale, solution: Solution): string {
  return `${bareFigure(scale, solution)} ${scale}`;
}

const MOST_STEPS = 3;

/** "15% → 20% → 60% to wipe", or the wounds while a wipe is out of reach. */
export function describeRunning(running: readonly Solution[]): string {
  const scale = running.some(({ wipeChance }) => wipeChance >= 0.01) ? "wipe" : "wounds";
  const steps = running.slice(-MOST_STEPS).map((solution) => bareFigure(scale, solution));
  const earlier = running.length > MOST_STEPS ? "→ " : "";
  return `${earlier}${steps.join(" → ")} ${scale === "wipe" ? "to wipe" : "wounds"}`;
}

export function changesAnything(now: Solution, next: Solution): boolean {
  const figures = ({ meanDamage, meanSlain, wipeChance, groups = [] }: Solution): number[] => [
    meanDamage,
    meanSlain,
    wipeChance,
    ...groups.map((group) => group.meanSlain),
  ];
  const before = figures(now);
  return figures(next).some((figure, at) => formatChange(figure - before[at]) !== null);
}

function describeChange(scale: Scale, now: Solution, next: Solution): string {
  if (scale !== "wipe") return formatChange(meanIn(scale, next) - meanIn(scale, now)) ?? "≈0";
  // Between the percentages as shown, so that the promise adds up.
  const points = Math.round(next.wipeChance * 100) - Math.round(now.wipeChance * 100);
  return points === 0 ? "≈0%" : `${points > 0 ? "+" : "−"}${Math.abs(points)}%`;
}

/** What one tap on a chip would do: "+12% wipe", "−0.6 if off". */
export function describeWorth(scale: Scale, now: Solution, next: Solution, on: boolean): string {
  if (!changesAnything(now, next)) return on ? "no effect" : "no change";
  const change = describeChange(scale, now, next);
  return `${now.exact && next.exact ? "" : "~"}${change} ${on ? "if off" : scale}`;
}

export interface Fate extends GroupLosses {
  name: string;
  models: number;
  canWipe: boolean;
}

export function describeFate(fate: Fate): string {
  const { name, models, meanSlain } = fate;
  return models === 1
    ? `${name}: ${formatWipe(fate)} to be slain`
    : `${name}: ${formatMean(meanSlain)} of ${models} slain`;
}

/** Null when every ability is on and counted. One that waits for a leader is neither. */
export function describeIdle(abilities: readonly UnitAbility[]): string | null {
  const off = abilities.filter(
    ({ on, counted: counts, ability }) => counts && !on && !conditionOf(ability),
  ).length;
  const uncounted = abilities.filter(
    (each) => !each.counted && each.reason !== "notLeading" && each.reason !== "tooStrong",
  ).length;
  const noun = (off || uncounted) === 1 ? "ability" : "abilities";
  if (off === 0) return uncounted === 0 ? null : `${uncounted} ${noun} not counted`;
  return `${off} ${noun} off${uncounted > 0 ? `, ${uncounted} not counted` : ""}`;
}

/** What is left of a unit, such as "7/10" and "models", or "9/16" and "wounds". */
export function strengthOf({ lines, modelsLeft, woundsLeft }: UnitLeft): [string, string] {
  const models = lines.reduce((total, line) => total + line.models, 0);
  const [{ woundsPerModel }] = lines;
  if (models === 1 && woundsPerModel > 1) return [`${woundsLeft}/${woundsPerModel}`, "wounds"];
  const hurt = lines.filter((line) => line.woundsLost % line.woundsPerModel > 0).length;
  return [`${modelsLeft}/${models}`, hurt > 0 ? `${hurt} hurt` : models === 1 ? "model" : "models"];
}

/** Null at full strength. */
export function describeCasualties(left: UnitLeft): string | null {
  if (left.destroyed) return "Destroyed";
  if (left.lines.every(({ woundsLost }) => woundsLost === 0)) return null;
  const [figure, what] = strengthOf(left);
  return what.endsWith("hurt") ? `${figure} models left, ${what}` : `${figure} ${what} left`;
}
