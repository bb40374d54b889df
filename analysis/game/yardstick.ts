// The one figure by which a picker's rows are compared.
import { type Solution, measureFor } from "../../engine";
import type { Ranking } from "../../models/game";
import type { Profile } from "../../models/profile";
import { formatMean } from "../../utils/format";
import type { Purpose } from "./candidates";
import { figureText } from "./cardWording";
import type { Table } from "./table";

/** What the bold figure means, in every row of a list. */
export type Yardstick = Ranking | "wounds";

/** Whether any target in question has points. */
export function isPriced(table: Table, purpose: Purpose, offered: readonly Profile[]): boolean {
  return (purpose === "defender" ? offered : [table.target?.unit]).some((each) => each?.points);
}

/** The ranking's figure, or else wounds, which tell rows apart even when no wipe is in reach. */
export function yardstickOf(ranking: Ranking | null, priced: boolean): Yardstick {
  return ranking === null || (ranking === "points" && !priced) ? "wounds" : ranking;
}

const YARDSTICKS: Record<Yardstick, string> = {
  wounds: "Average wounds",
  points: "Average points",
  wipe: "Chance to wipe",
};

/** Heads the column of bold figures. */
export function describeYardstick(yardstick: Yardstick, purpose: Purpose): string {
  return `${YARDSTICKS[yardstick]}${purpose === "focus fire" ? ", together" : ""}`;
}

/** The list's figure, and a second one to go under it. */
export function figuresOf(solution: Solution, yardstick: Yardstick): [string, string] {
  const [wounds, wipe] = [figureText("wounds", solution), figureText("wipe", solution)];
  if (yardstick !== "points") return yardstick === "wipe" ? [wipe, wounds] : [wounds, wipe];
  const { woundPoints, exact } = solution;
  const points =
    woundPoints === null ? "No pts" : `${exact ? "" : "~"}${formatMean(woundPoints, 0)} pts`;
  return [points, measureFor(solution) === "wipe" ? wipe : wounds];
}
