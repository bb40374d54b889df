// What each squad and leader of the list does for its own points, however they are joined.
import { pointsOf } from "../../../models/army/parts";
import type { Column, Run } from "../run";
import { isListed } from "./finding";

export interface Share {
  name: string;
  points: number;
  pace: number;
}

/** Of the list's parts that have points and can harm the target, the best for its points first. */
export function sharesAgainst({ rows }: Run, { paces }: Column): Share[] {
  return rows
    .flatMap((row, place) =>
      (isListed(row) ? row.unit.parts : []).map((part, at) => ({
        name: part.name,
        points: pointsOf(part) ?? 0,
        pace: paces[place][at],
      })),
    )
    .filter(({ points, pace }) => points > 0 && pace > 0)
    .sort((a, b) => b.pace / b.points - a.pace / a.points);
}

/** To the nearest 5, as a mean deserves. */
export function roughly(points: number): number {
  return Math.max(5, 5 * Math.round(points / 5));
}
