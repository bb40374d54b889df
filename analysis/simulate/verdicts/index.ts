// What a run means for building a list, against fresh units, whichever way the grid is shown.
import { memoized } from "../../../models/memo";
import type { Run } from "../run";
import { buys } from "./buys";
import type { Finding } from "./finding";
import { hardTargets } from "./hardTargets";
import { loadouts } from "./loadouts";
import { toughness } from "./toughness";

export type { Finding, Topic } from "./finding";

/** A topic is left out where the run has nothing to say on it, as when points are missing. */
export const findingsOf = memoized((run: Run): Finding[] =>
  [loadouts, buys, hardTargets, toughness].flatMap((find) => find(run)),
);

export function describeOdds({ exact }: Run): string {
  return exact
    ? "By exact odds, against a fresh unit."
    : "Against a fresh unit. Some odds are estimated, being too large to solve.";
}
