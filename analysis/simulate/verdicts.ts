// What a run means for building a list. All of it rests on each attacker's exact figures against a
// fresh unit, whichever way the grid is shown.
import { sum } from "../../models/army/unit";
import { targetLeft } from "../../models/attack";
import { passesTest } from "../../models/keywordTest";
import { nameKey, splitNumber } from "../../models/names";
import { METRICS, type Metric, averageOf, bestPlaces, ties } from "./metrics";
import type { Column, Row, Run, Score } from "./run";

/** About as many units as an army can spare for one target in a turn. */
export const MOST_HITTERS = 3;
const RELIABLE_WIPE = 0.5;
/** ROI by wounds at which attackers are only too few for a target, not the wrong ones. */
const GOOD_TRADE = 50;
/** Without points, the share of its wounds that says the same. */
const BADLY_HURT = 0.75;
const TANKS = "MONSTER/VEHICLE";

/** The places of those that deal most wounds, the hardest first. There is always one. */
export function hardestHitters(alone: readonly Score[]): number[] {
  return alone
    .map((_, place) => place)
    .sort((a, b) => alone[b].meanDamage - alone[a].meanDamage || a - b)
    .filter((place, at) => at === 0 || (at < MOST_HITTERS && alone[place].meanDamage > 0));
}

export function usuallySurvives({ hardest }: Column): boolean {
  const { wipeChance } = hardest.score;
  return wipeChance < RELIABLE_WIPE && !ties(wipeChance, RELIABLE_WIPE);
}

export function isStruggle(column: Column): boolean {
  const { woundRoi, meanDamage } = column.hardest.score;
  const { wounds } = targetLeft(column.attack);
  const doesLittle = woundRoi === null ? meanDamage < BADLY_HURT * wounds : woundRoi < GOOD_TRADE;
  return usuallySurvives(column) && doesLittle;
}

export function isTank({ profile }: Column): boolean {
  return passesTest(TANKS, profile.keywords.map(nameKey));
}

/** Attackers that share one ROI by wounds. */
export interface Buy {
  rows: Row[];
  roi: number;
}

/** The best and the next best, as far as they return more than next to nothing. */
export function bestBuys({ rows }: Run, { alone }: Column): Buy[] {
  const first = bestPlaces(METRICS.woundRoi, alone);
  const taken = new Set(first);
  const others = alone.map((score, at) => (taken.has(at) ? { ...score, woundRoi: null } : score));
  return [first, bestPlaces(METRICS.woundRoi, others)]
    .filter((places) => places.length > 0)
    .map((places) => ({ rows: places.map((at) => rows[at]), roi: alone[places[0]].woundRoi ?? 0 }));
}

/** Whether there are at least two returns to compare. */
export function isContested({ alone }: Column): boolean {
  return alone.filter(({ woundRoi }) => woundRoi !== null).length > 1;
}

interface Toughness {
  column: Column;
  /** Of these attackers, at the rate at which they remove its wounds. */
  points: number;
  perPoint: number;
}

/** The toughest first. It counts the attackers that have points and can harm the defender. */
export function toughnessOf({ rows, columns }: Run): Toughness[] {
  const rated = columns.flatMap((column) => {
    const { profile: defender, alone } = column;
    const counted = rows
      .map(({ profile }, at) => ({ cost: profile.points ?? 0, dealt: alone[at].meanDamage }))
      .filter(({ cost, dealt }) => cost > 0 && dealt > 0);
    if (!defender.points || counted.length === 0) return [];
    const perWound = sum(counted.map(({ cost }) => cost)) / sum(counted.map(({ dealt }) => dealt));
    const points = perWound * targetLeft(column.attack).wounds;
    return { column, points, perPoint: points / defender.points };
  });
  return rated.sort((a, b) => b.perPoint - a.perPoint);
}

export interface Loadout {
  row: Row;
  average: number;
  /** The targets against which it beats every other. */
  wins: number;
}

export interface Comparison {
  /** ROI by wounds, or wounds where points are missing. */
  metric: Metric;
  /** The best first. */
  loadouts: Loadout[];
}

function compare({ rows, columns }: Run, places: number[]): Comparison {
  const scoresOf = (place: number): Score[] => columns.map(({ alone }) => alone[place]);
  const priced = places.every((place) => averageOf(METRICS.woundRoi, scoresOf(place)) !== null);
  const metric = priced ? METRICS.woundRoi : METRICS.wounds;
  // A list's identical squads are one loadout, unless the player has set them apart.
  const distinct = new Map<string, number>();
  for (const place of places) {
    const { notes, profile } = rows[place];
    const key = JSON.stringify([notes, profile.points, scoresOf(place).map(metric.value)]);
    if (!distinct.has(key)) distinct.set(key, place);
  }
  const rivals = [...distinct.values()];
  const winners = columns.map(({ alone }) =>
    bestPlaces(
      metric,
      rivals.map((place) => alone[place]),
    ),
  );
  const loadouts = rivals.map((place, at) => ({
    row: rows[place],
    average: averageOf(metric, scoresOf(place)) ?? 0,
    wins: winners.filter((best) => best.length === 1 && best[0] === at).length,
  }));
  return { metric, loadouts: loadouts.sort((a, b) => b.average - a.average) };
}

/** Compares an attacker with its copies, and "Squad" with "Squad (2)", however each is led. */
export function comparisonsOf(run: Run): Comparison[] {
  const byDatasheet = new Map<string, number[]>();
  run.rows.forEach(({ unit }, place) => {
    const key = nameKey(splitNumber(unit.parts[0].name).stem);
    if (!byDatasheet.get(key)?.push(place)) byDatasheet.set(key, [place]);
  });
  const isAsked = ({ loadouts }: Comparison): boolean =>
    loadouts.some(({ row }) => row.notes.length > 0);
  return [...byDatasheet.values()]
    .filter((places) => places.length > 1)
    .map((places) => compare(run, places))
    .filter(({ loadouts }) => loadouts.length > 1)
    .sort((a, b) => Number(isAsked(b)) - Number(isAsked(a)));
}
