// An ability in one line, the same on every screen.
import { type Ability, type Condition, type SwitchOwner, isCounted } from "../models/ability";
import { activeRules, titleOf, titleOn } from "../models/activeRules";
import { isNegated, keywordsIn } from "../models/keywordTest";
import type { Kind } from "../models/profile";

export const NOT_COUNTED = "Not counted";

export const CONDITION_NAMES: Record<Condition, string> = {
  charged: "after a charge",
  stationary: "while stationary",
  halfRange: "at half range",
  leading: "while leading",
  led: "while led",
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

/** When an ability is on: by itself, or by whose switch. */
export type Holding = SwitchOwner | "always";

export const HOLDINGS: Record<Holding, { choice: string; summary: string; help: string }> = {
  always: { choice: "Always", summary: "Always on", help: "It needs no chip." },
  unit: {
    choice: "For one unit",
    summary: "Switched on per unit",
    help: "As for a stratagem or an aura. Next turn switches it off.",
  },
  target: {
    choice: "Against one enemy",
    summary: "Switched on per enemy unit",
    help: "As for a marked target: it serves all your units that have the rule, until Next turn.",
  },
  pair: {
    choice: "For one pair",
    summary: "Switched on per pair",
    help: "As for the closest target: one unit against one enemy, until Next turn.",
  },
  army: {
    choice: "For the whole army",
    summary: "One switch for the army",
    help: "As for a war cry or a doctrine. It stays on until you switch it off.",
  },
};

export function holdingOf(ability: Pick<Ability, "enabled" | "switch">): Holding {
  return ability.enabled ? "always" : ability.switch;
}

export function describeSwitch(ability: Pick<Ability, "enabled" | "switch">): string {
  return HOLDINGS[holdingOf(ability)].summary;
}

/** An option of a "pick one" says so, with its label unless that only repeats its effects. */
export function describeInList(ability: Ability, holder?: Kind): string {
  const described = describeAbility(ability, holder);
  const { pick, fact } = ability;
  if (pick === null || fact === null) return described;
  const label = fact.replace(/^.*: /, "");
  return `${described.includes(label) ? "One option" : label} · ${described}`;
}
