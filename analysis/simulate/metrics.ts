// The figures of a grid cell, and how attackers rank by them.
import { sum } from "../../models/army/unit";
import type { GridView } from "../../models/setup";
import { MISSING, formatChance, formatMean, formatRoi } from "../../utils/format";
import { roiByModels } from "../result/resultWording";
import type { Score } from "./run";

export interface Metric {
  title: string;
  /** As it follows a figure. */
  unit: string;
  value: (score: Score) => number | null;
  format: (value: number, canWipe: boolean) => string;
  /** Anything less is next to nothing, and makes no attacker the best. */
  least: number;
}

const MEAN = { format: (mean: number) => formatMean(mean), least: 0.05 };
const RETURN = { format: formatRoi, least: 5 };

export const METRICS = {
  wounds: { ...MEAN, title: "Wounds dealt", unit: "wounds", value: (score) => score.meanDamage },
  slain: { ...MEAN, title: "Models slain", unit: "slain", value: (score) => score.meanSlain },
  wipe: {
    format: formatChance,
    least: 0.01,
    title: "Wipe chance",
    unit: "wipe",
    value: (score) => score.wipeChance,
  },
  roi: { ...RETURN, title: "ROI by models", unit: "ROI", value: roiByModels },
  woundRoi: {
    ...RETURN,
    title: "ROI by wounds",
    unit: "ROI by wounds",
    value: (score) => score.woundRoi,
  },
} satisfies Record<string, Metric>;

export function fourFigures({ roiByWounds }: GridView): Metric[] {
  const { wounds, slain, wipe, roi, woundRoi } = METRICS;
  return [wounds, slain, wipe, roiByWounds ? woundRoi : roi];
}

/** The one that shades, averages and sorts. */
export function leadingFigure({ figure, roiByWounds }: GridView): Metric {
  if (figure === "roi" && roiByWounds) return METRICS.woundRoi;
  return METRICS[figure === "all" ? "wounds" : figure];
}

export function figureText({ value, format }: Metric, score: Score): string {
  const figure = value(score);
  return figure === null ? MISSING : format(figure, score.canWipe);
}

/** Over the scores that have the figure; null if none has. */
export function averageOf({ value }: Metric, scores: readonly Score[]): number | null {
  const figures = scores.map(value).filter((figure) => figure !== null);
  return figures.length > 0 ? sum(figures) / figures.length : null;
}

/** Equal in the three digits that a player is shown. */
export function ties(first: number, second: number): boolean {
  return Math.abs(first - second) <= 5e-4 * Math.max(first, second);
}

/** The places of those that share the highest figure. None if it is next to nothing. */
export function bestPlaces({ value, least }: Metric, scores: readonly Score[]): number[] {
  const figures = scores.map((score) => value(score) ?? 0);
  const highest = figures.reduce((most, figure) => Math.max(most, figure), 0);
  if (highest < least) return [];
  return figures.flatMap((figure, place) => (ties(figure, highest) ? place : []));
}
