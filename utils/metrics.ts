// The four figures of a grid cell, and how cells rank by them.
import type { SimResult } from "../engine";
import { formatMean, formatRoi, formatWipe } from "./format";

export interface Metric {
  name: string;
  unit: string;
  value: (result: SimResult) => number;
  text: (result: SimResult) => string;
}

export const METRICS: Metric[] = [
  {
    name: "Wounds",
    unit: "wounds",
    value: (r) => r.meanDamage,
    text: (r) => formatMean(r.meanDamage),
  },
  { name: "Slain", unit: "slain", value: (r) => r.meanSlain, text: (r) => formatMean(r.meanSlain) },
  { name: "Wipe", unit: "wipe", value: (r) => r.wipeChance, text: formatWipe },
  { name: "ROI", unit: "ROI", value: (r) => r.roi ?? 0, text: (r) => formatRoi(r.roi) },
];

export interface Standing {
  /** The cell's figure as a share of the highest in the grid. */
  strength: number;
  /** Whether no other attacker does better against this defender. */
  best: boolean;
}

/** Combined cells take no part: they would outshine all others. */
export function rankBy(results: SimResult[], metric: Metric): (result: SimResult) => Standing {
  const bestAgainst = new Map<string, number>();
  let highest = 0;
  let contested = false;
  for (const result of results) {
    if (result.attackerId === null) {
      contested = true;
      continue;
    }
    const value = metric.value(result);
    highest = Math.max(highest, value);
    bestAgainst.set(result.defenderId, Math.max(bestAgainst.get(result.defenderId) ?? 0, value));
  }
  return (result) => {
    const value = result.attackerId === null ? 0 : metric.value(result);
    return {
      strength: value && value / highest,
      best: contested && value > 0 && value === bestAgainst.get(result.defenderId),
    };
  };
}
