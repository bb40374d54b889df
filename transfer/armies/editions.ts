// The rule set that an import offers.
import type { Ruleset } from "../../models/rulesets";
import type { Edition } from "../roster/types";

export const RULESET_OF: Record<Edition, Ruleset> = { 10: "tenth", 11: "eleventh" };

/** The one that starts ticked. Of two editions it is the newer, unless either is in use. */
export function suggestRuleset(
  rosters: readonly { edition: Edition }[],
  { ruleset, rulesetChosen }: { ruleset: Ruleset; rulesetChosen: boolean },
): Ruleset | null {
  const offered = rosters.map(({ edition }) => RULESET_OF[edition]);
  if (rulesetChosen || offered.length === 0 || offered.includes(ruleset)) return null;
  return offered.includes("eleventh") ? "eleventh" : "tenth";
}
