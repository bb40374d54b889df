// Which defender soaks up most of the list's points for each of its own.
import { sum } from "../../../models/army/unit";
import { formatMean } from "../../../utils/format";
import { formatPoints } from "../../../utils/statLines";
import { ties } from "../metrics";
import type { Column, Run } from "../run";
import { type Finding, listName, listedOr, named, targetsOf } from "./finding";
import { type Share, roughly, sharesAgainst } from "./shares";

interface Toughness {
  column: Column;
  points: number;
  perPoint: number;
}

/** At the rate of the better-suited half of the points, since nobody spends tank guns on chaff. */
function pointsToRemove(shares: readonly Share[]): number {
  const half = sum(shares.map(({ points }) => points)) / 2;
  let [left, removed] = [half, 0];
  for (const { points, pace } of shares) {
    removed += pace * Math.min(1, Math.max(0, left) / points);
    left -= points;
  }
  return half / removed;
}

/** The toughest first. */
export function toughnessOf(run: Run): Toughness[] {
  const rated = targetsOf(run).flatMap((column) => {
    const shares = sharesAgainst(run, column);
    if (!column.profile.points || shares.length === 0) return [];
    const points = pointsToRemove(shares);
    return { column, points, perPoint: points / column.profile.points };
  });
  return rated.sort((a, b) => b.perPoint - a.perPoint);
}

export function toughness(run: Run): Finding[] {
  const rated = toughnessOf(run);
  if (rated.length === 0) return [];
  const listed = listedOr(rated);
  const toughest = listed.filter(({ perPoint }) => ties(perPoint, listed[0].perPoint));
  const names = named(toughest.map(({ column }) => column));
  const rate = ({ perPoint }: Toughness): string => `${formatMean(perPoint)}× its cost`;
  const headline =
    listed.length === 1
      ? `${names} soaks up ${rate(listed[0])}`
      : toughest.length > 1
        ? `The toughest for their points are ${names}: each soaks up ${rate(listed[0])}`
        : `The toughest for its points is ${names}: it soaks up ${rate(listed[0])}`;
  return [
    {
      topic: "Toughness",
      headline,
      method: `The points of ${listName(run)} that it takes to remove a defender, using the half that suits it best, for each point that the defender costs. A unit’s size makes no difference, Blast aside.`,
      verdicts: () =>
        rated.map((each) => ({
          sentence: `${each.column.name} soaks up ${rate(each)}`,
          small: `${formatPoints(roughly(each.points))} of well-suited attacks, for its ${formatPoints(each.column.profile.points)}`,
        })),
    },
  ];
}
