// How many points of the list's best answers it takes to wipe each target.
import { sum } from "../../../models/army/unit";
import { passesTest } from "../../../models/keywordTest";
import { nameKey, splitNumber } from "../../../models/names";
import { formatPoints } from "../../../utils/statLines";
import type { Verdict } from "../../result/followUps";
import type { Column, Run } from "../run";
import { type Finding, isListed, listName, listedOr, named, targetsOf } from "./finding";
import { type Share, roughly, sharesAgainst } from "./shares";

/** A hard target takes more than this, a quarter of a usual army, and more than twice its own cost. */
const MANY_POINTS = 500;
const BAD_TRADE = 2;

interface Cost {
  column: Column;
  points: number;
  /** The best answers first. */
  answers: Share[];
  /** False where all of them together fall short, so that the points are more than the list has. */
  inOneTurn: boolean;
  isHard: boolean;
}

/** The last answer counts only as far as it is needed. */
export function costOf(run: Run, column: Column): Cost {
  const best = sharesAgainst(run, column);
  const all = sum(best.map(({ pace }) => pace));
  const answers: Share[] = [];
  let [points, left] = [0, 1];
  for (const share of best) {
    if (left <= 0) break;
    answers.push(share);
    points += share.points * Math.min(1, left / share.pace);
    left -= share.pace;
  }
  if (all < 1) points = all > 0 ? points / all : Infinity;
  const isHard = points > Math.max(MANY_POINTS, BAD_TRADE * (column.profile.points ?? 0));
  return { column, points, answers, inOneTurn: all >= 1, isHard };
}

function takes({ points, inOneTurn }: Cost): string {
  if (points === Infinity) return "nothing can harm it";
  return `a wipe takes about ${formatPoints(roughly(points))}${inOneTurn ? "" : ", over more than one turn"}`;
}

/** Said only of the kinds that are there, and only where it adds to the target that is named. */
function antiTank(costs: readonly Cost[]): string {
  const has = ({ column }: Cost, test: string): boolean =>
    passesTest(test, column.profile.keywords.map(nameKey));
  const tanks = costs.filter((cost) => has(cost, "MONSTER/VEHICLE"));
  if (tanks.length < 2) return "";
  const hard = tanks.filter(({ isHard }) => isHard);
  const kinds = ["vehicle", "monster"].filter((kind) => tanks.some((cost) => has(cost, kind)));
  const verdict = `. ${hard.length > 0 ? "Too little" : "Enough"} anti-tank for`;
  const what = kinds.map((kind) => `${kind}s`).join(" and ");
  if (hard.length % tanks.length > 0) return `${verdict} ${hard.length} of ${tanks.length} ${what}`;
  if (tanks.length > 2) return `${verdict} all ${tanks.length} ${what}`;
  return `${verdict} ${kinds.length > 1 ? "the vehicle and the monster" : `both ${what}`}`;
}

function describe(cost: Cost): Verdict {
  const { column, answers, isHard } = cost;
  const stems = new Set(answers.map(({ name }) => splitNumber(name).stem));
  const best =
    answers.length > 0 &&
    `Best answers: ${named(
      [...stems].map((name) => ({ name })),
      3,
    )}`;
  const own = column.profile.points !== null && `it costs ${formatPoints(column.profile.points)}`;
  return {
    sentence: `${column.name}${isHard ? " is hard" : ""}: ${takes(cost)}`,
    small: [best, own].filter(Boolean).join(" · "),
  };
}

export function hardTargets(run: Run): Finding[] {
  const listed = run.rows.filter(isListed);
  if (listed.length < 2 || listed.some(({ unit }) => unit.points === null)) return [];
  const list = listName(run);
  const costs = targetsOf(run)
    .map((column) => costOf(run, column))
    .sort((a, b) => Number(b.isHard) - Number(a.isHard) || b.points - a.points || 0);
  const judged = listedOr(costs);
  const [top] = judged;
  const { name } = top.column;
  const several = judged.length > 1;
  const headline = top.isHard
    ? `${name} is ${several ? "the hardest target" : "hard"} for ${list}: ${takes(top)}`
    : several
      ? `No target is hard for ${list}. ${name} needs most: ${takes(top)}`
      : `${name} is not hard for ${list}: ${takes(top)}`;
  return [
    {
      topic: "Hard targets",
      headline: headline + antiTank(judged),
      method: `The points of ${list} that it takes on average to wipe a target, sending the best answers first. A target is hard when that is over ${MANY_POINTS} points and over twice its own cost. Command points are left out.`,
      verdicts: () => costs.map(describe),
    },
  ];
}
