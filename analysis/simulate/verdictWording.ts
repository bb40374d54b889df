// A run's verdicts in plain sentences.
import { counted, formatCount, formatMean, formatRoi, formatWipe } from "../../utils/format";
import { formatPoints } from "../../utils/statLines";
import type { Verdict } from "../result/followUps";
import { METRICS, ties } from "./metrics";
import type { Column, Row, Run } from "./run";
import {
  type Buy,
  type Comparison,
  MOST_HITTERS,
  bestBuys,
  comparisonsOf,
  isContested,
  isStruggle,
  isTank,
  toughnessOf,
  usuallySurvives,
} from "./verdicts";

export type Topic = "Loadouts" | "Best buys" | "Hard targets" | "Toughness";

export interface Finding {
  topic: Topic;
  headline: string;
  /** How it is worked out. */
  method: string;
  /** Worded only when asked for, since there can be thousands. */
  verdicts: () => Verdict[];
}

const MOST_NAMED = 3;
const LEAST_LEAD = 1.01;

/** "A, B and C", or "A, B and 5 more". */
function named(units: readonly { name: string }[], most = MOST_NAMED): string {
  const names = units.slice(0, most).map(({ name }) => name);
  const last = names.pop();
  const rest = units.length > most ? `${formatCount(units.length - names.length)} more` : last;
  return names.length > 0 ? `${names.join(", ")} and ${rest}` : `${last}`;
}

function describeLoadouts({ metric, loadouts }: Comparison, targets: number): Verdict {
  const [best, next] = loadouts;
  const rows = loadouts.map(({ row }) => row);
  const byPoints = metric === METRICS.woundRoi;
  const figure = (average: number): string =>
    byPoints ? `${formatMean(average)}%` : formatMean(average, 2);
  const lines = loadouts.map(({ row: { name, notes, profile }, average, wins }) => {
    const who = [name, formatPoints(profile.points), ...notes].filter(Boolean).join(" · ");
    const ahead = targets > 1 ? `, ahead against ${wins} of ${targets}` : "";
    return `${who}: ${figure(average)} ${metric.unit}${ahead}`;
  });
  const level = loadouts.flatMap(({ row, average }) =>
    figure(average) === figure(best.average) || average * LEAST_LEAD > best.average ? row : [],
  );
  const margin = formatRoi(100 * (best.average / next.average - 1));
  const lead =
    next.average < metric.least ? "" : `, by ${margin}${rows.length > 2 ? " or more" : ""}`;
  const sentence =
    best.average < metric.least
      ? `${named(rows)} do next to nothing here`
      : level.includes(next.row)
        ? `${named(level)} come out level`
        : `${best.row.name} ${byPoints ? "is a better buy" : "hits harder"} than ${named(rows.slice(1))}${lead}`;
  return { sentence, small: lines.join("\n") };
}

function loadouts(run: Run): Finding[] {
  const comparisons = comparisonsOf(run);
  if (comparisons.length === 0) return [];
  const describe = (each: Comparison): Verdict => describeLoadouts(each, run.columns.length);
  const more =
    comparisons.length > 1 ? `. ${counted(comparisons.length - 1, "more comparison")}` : "";
  return [
    {
      topic: "Loadouts",
      headline: describe(comparisons[0]).sentence + more,
      method:
        "Copies and units of one name, by their average over these targets: ROI by wounds, or wounds where points are missing.",
      verdicts: () => comparisons.map(describe),
    },
  ];
}

function theBest(rows: readonly Row[]): string {
  return rows.length > 1 ? `best buys are ${named(rows, 2)}` : `best buy is ${named(rows)}`;
}

function describeBuys({ name }: Column, [best, next]: Buy[]): Verdict {
  if (!best) {
    return {
      sentence: `Against ${name}, nothing is worth its points`,
      small: `Every ROI by wounds is under ${METRICS.woundRoi.least}%`,
    };
  }
  const after = next ? ` · next ${named(next.rows, 2)}, ${formatRoi(next.roi)}` : "";
  return {
    sentence: `Against ${name}, the ${theBest(best.rows)}`,
    small: `${formatRoi(best.roi)} ROI by wounds${after}`,
  };
}

function buys(run: Run): Finding[] {
  const contests = run.columns
    .filter(isContested)
    .map((column): [Column, Buy[]] => [column, bestBuys(run, column)]);
  if (contests.length === 0) return [];
  const wins = new Map<Row, number>();
  for (const row of contests.flatMap(([, [best]]) => best?.rows ?? [])) {
    wins.set(row, (wins.get(row) ?? 0) + 1);
  }
  const most = [...wins.values()].reduce((highest, count) => Math.max(highest, count), 0);
  const winners = run.rows.filter((row) => wins.get(row) === most);
  const each = winners.length > 1 ? "each " : "";
  const overall =
    most === 0
      ? "Against these targets, nothing is worth its points"
      : `The ${theBest(winners)}, ${each}against ${formatCount(most)} of ${counted(contests.length, "target")}`;
  return [
    {
      topic: "Best buys",
      headline: contests.length === 1 ? describeBuys(...contests[0]).sentence : overall,
      method:
        "The highest ROI by wounds: each wound removed counts as its share of its model’s points.",
      verdicts: () => contests.map((contest) => describeBuys(...contest)),
    },
  ];
}

function antiTank(columns: readonly Column[]): string {
  const tanks = columns.filter(isTank);
  const hard = tanks.filter(usuallySurvives).length;
  if (tanks.length === 0) return "";
  if (tanks.length === 1)
    return `. ${hard ? "Too little" : "Enough"} anti-tank for ${tanks[0].name}`;
  const all = tanks.length === 2 ? "both" : `all ${formatCount(tanks.length)}`;
  const which =
    hard % tanks.length > 0 ? `${formatCount(hard)} of ${formatCount(tanks.length)}` : all;
  return `. ${hard ? "Too little" : "Enough"} anti-tank for ${which} vehicles and monsters`;
}

/** `names` are those of the targets that fare as this one does. */
function describeFaring(several: boolean, target: Column, names = target.name): string {
  const [they, s] = several ? ["They", ""] : ["It", "s"];
  if (!usuallySurvives(target)) return `${they} can deal with ${names}`;
  if (isStruggle(target)) return `${they} struggle${s} with ${names}`;
  const fares = target.hardest.score.woundRoi === null ? `badly hurt${s}` : `trade${s} well with`;
  return `${they} ${fares} ${names}, but a wipe is unlikely`;
}

function struggles({ rows, columns }: Run): Finding[] {
  const several = rows.length > 1;
  const hardestFirst = [...columns].sort(
    (a, b) =>
      Number(isStruggle(b)) - Number(isStruggle(a)) ||
      a.hardest.score.wipeChance - b.hardest.score.wipeChance,
  );
  const hard = hardestFirst.filter(isStruggle(hardestFirst[0]) ? isStruggle : usuallySurvives);
  const overall =
    hard.length > 0
      ? describeFaring(several, hard[0], named(hard, 2))
      : describeFaring(several, columns[0], columns.length > 1 ? "every target" : undefined);
  const describe = (column: Column): Verdict => {
    const { score, rows: hitters } = column.hardest;
    const roi = score.woundRoi === null ? "" : ` · ${formatRoi(score.woundRoi)} ROI by wounds`;
    return {
      sentence: describeFaring(several, column),
      small: `${formatWipe(score)} to wipe${several ? ` with ${named(hitters)}` : ""}${roi}`,
    };
  };
  const test = several
    ? `the ${Math.min(MOST_HITTERS, rows.length)} hardest hitters together wipe it less than half the time, and remove less than half their own points`
    : "the attacker wipes it less than half the time, and removes less than half its own points";
  return [
    {
      topic: "Hard targets",
      headline: overall + (several && columns.length > 1 ? antiTank(columns) : ""),
      method: `A target is a struggle when ${test}. Without points, it is less than three quarters of the target’s wounds.`,
      verdicts: () => hardestFirst.map(describe),
    },
  ];
}

function toughness(run: Run): Finding[] {
  const rated = toughnessOf(run);
  if (rated.length === 0) return [];
  const [top] = rated;
  const toughest = rated.filter(({ perPoint }) => ties(perPoint, top.perPoint));
  const names = named(
    toughest.map(({ column }) => column),
    2,
  );
  const rate = (perPoint: number): string => `${formatMean(perPoint)}× its cost`;
  return [
    {
      topic: "Toughness",
      headline:
        rated.length === 1
          ? `Removing ${names} takes ${rate(top.perPoint)}`
          : toughest.length > 1
            ? `The toughest for their points are ${names}: removing one takes ${rate(top.perPoint)}`
            : `The toughest for its points is ${names}: removing it takes ${rate(top.perPoint)}`,
      method:
        "The points of these attackers that it takes to remove all of a defender’s wounds, at their combined rate, for each point that it costs. Overkill is wasted, which favours cheap units.",
      verdicts: () =>
        rated.map(({ column, points, perPoint }) => ({
          sentence: `Removing ${column.name} takes ${rate(perPoint)}`,
          small: `${formatPoints(Math.round(points))} of these attackers, for its ${formatPoints(column.profile.points)}`,
        })),
    },
  ];
}

/** A topic is left out where the run has nothing to say on it, as when points are missing. */
export function findingsOf(run: Run): Finding[] {
  return [loadouts, buys, struggles, toughness].flatMap((find) => find(run));
}

export function describeOdds({ exact }: Run): string {
  return exact
    ? "By exact odds, against a fresh unit."
    : "Against a fresh unit. Some odds are estimated, being too large to solve.";
}
