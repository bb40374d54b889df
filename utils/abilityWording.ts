// An ability in one line, the same on every screen.
import { type Ability, type Condition, isCounted } from "../models/ability";
import { activeRules, titleOf, titleOn } from "../models/activeRules";
import { isNegated, keywordsIn } from "../models/keywordTest";
import type { Kind } from "../models/profile";

const NOT_COUNTED = "Not counted";

export const CONDITION_NAMES: Record<Condition, string> = {
  charged: "after a charge",
  stationary: "while stationary",
  halfRange: "at half range",
  leading: "while leading",
  belowStarting: "below starting strength",
  belowHalf: "below half strength",
  targetBelowStarting: "against a target below starting strength",
  targetBelowHalf: "against a target below half strength",
};

/** "against MONSTER or VEHICLE", "not against FLY". */
export function describeAgainst(test: string): string {
  const keywords = keywordsIn(test).map((keyword) => keyword.toUpperCase());
  return `${isNegated(test) ? "not " : ""}against ${keywords.join(" or ")}`;
}

/**
 * Its effects and conditions: "+1 to wound · melee · after a charge". With the role that
 * holds it, an effect on the other side's rolls says "enemy".
 */
export function describeAbility(ability: Ability, holder?: Kind): string {
  if (!isCounted(ability)) return NOT_COUNTED;
  const { effects, kind, weapons, against, when } = ability;
  return [
    activeRules(effects)
      .map((rule) => (holder ? titleOn(rule, holder) : titleOf(rule)))
      .join(", "),
    kind,
    weapons.join(", "),
    against && describeAgainst(against),
    when && CONDITION_NAMES[when],
    ability.pick === null && ability.fact,
  ]
    .filter(Boolean)
    .join(" · ");
}
