// Who returns most for its points against each target. The grid's ★ marks the same.
import { counted, formatCount, formatRoi } from "../../../utils/format";
import type { Verdict } from "../../result/followUps";
import { alikeAmong } from "../alike";
import { METRICS, type Metric, bestPlaces } from "../metrics";
import type { Column, Row, Run, Score } from "../run";
import { type Finding, isListed, listedOr, named, targetsOf } from "./finding";

/** ROI by wounds, unless points are missing on either side. */
export function measureOf({ rows, columns }: Run): Metric {
  const isPriced = ({ alone }: Column): boolean =>
    alone.filter(({ woundRoi }) => woundRoi !== null).length > 1;
  return rows.length > 1 && columns.some(isPriced) ? METRICS.woundRoi : METRICS.wounds;
}

const NOTHING: Score = {
  meanDamage: 0,
  meanSlain: 0,
  wipeChance: 0,
  canWipe: false,
  roi: null,
  woundRoi: null,
};

/** The places of the list's best against the target, leaving out `passedOver`. */
export function bestAgainst(
  run: Run,
  { alone }: Column,
  measure: Metric,
  passedOver: readonly number[] = [],
): number[] {
  const scores = alone.map((score, at) =>
    isListed(run.rows[at]) && !passedOver.includes(at) ? score : NOTHING,
  );
  return bestPlaces(measure, scores);
}

/** Different attackers that share one ROI by wounds. */
interface Buy {
  rows: Row[];
  roi: number;
}

interface Contest {
  column: Column;
  /** The best and the next best, as far as they return more than next to nothing. */
  buys: Buy[];
}

function contestOf(run: Run, column: Column): Contest {
  const first = bestAgainst(run, column, METRICS.woundRoi);
  const buys = [first, bestAgainst(run, column, METRICS.woundRoi, first)]
    .filter((places) => places.length > 0)
    .map((places) => ({
      rows: alikeAmong(places.map((at) => run.rows[at])).map((each) => each.first),
      roi: column.alone[places[0]].woundRoi ?? 0,
    }));
  return { column, buys };
}

function theBest(rows: readonly Row[]): string {
  return `${rows.length > 1 ? "best buys are" : "best buy is"} ${named(rows)}`;
}

function describe({ column: { name }, buys: [best, next] }: Contest): Verdict {
  if (!best) {
    return {
      sentence: `Against ${name}, nothing is worth its points`,
      small: `Every ROI by wounds is under ${METRICS.woundRoi.least}%`,
    };
  }
  const after = next ? ` · next ${named(next.rows)}, ${formatRoi(next.roi)}` : "";
  return {
    sentence: `Against ${name}, the ${theBest(best.rows)}`,
    small: `${formatRoi(best.roi)} ROI by wounds${after}`,
  };
}

export function buys(run: Run): Finding[] {
  const rivals = alikeAmong(run.rows).filter(({ first }) => isListed(first));
  const contests = targetsOf(run)
    .filter(
      ({ alone }) => rivals.filter(({ places }) => alone[places[0]].woundRoi !== null).length > 1,
    )
    .map((column) => contestOf(run, column));
  if (contests.length === 0) return [];
  const judged = listedOr(contests);
  const wins = new Map<Row, number>();
  for (const row of judged.flatMap(({ buys: [best] }) => best?.rows ?? [])) {
    wins.set(row, (wins.get(row) ?? 0) + 1);
  }
  const most = [...wins.values()].reduce((highest, count) => Math.max(highest, count), 0);
  const winners = run.rows.filter((row) => wins.get(row) === most);
  const each = winners.length > 1 ? "each " : "";
  const overall =
    most === 0
      ? "Against these targets, nothing is worth its points"
      : `The ${theBest(winners)}, ${each}against ${formatCount(most)} of ${counted(judged.length, "target")}`;
  return [
    {
      topic: "Best buys",
      headline: judged.length === 1 ? describe(judged[0]).sentence : overall,
      method:
        "The highest ROI by wounds, which ★ marks: the points removed for each point spent, counting each wound as its share of its model.",
      verdicts: () => contests.map(describe),
    },
  ];
}
