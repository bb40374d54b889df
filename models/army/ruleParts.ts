// An army rule as it is edited: sets of effects that hold together, whichever role they act in.
import { type Ability, isCounted } from "../ability";
import { activeRules, roleFor } from "../activeRules";
import { LIMITS } from "../limits";
import type { Kind } from "../profile";
import type { Effects } from "../rules";
import type { ArmyRule } from "./armyRule";
import { sortByRole } from "./effectRoles";

export interface RulePart extends Omit<Ability, "name" | "text"> {
  /** As it was stored or read. These effects keep their role, since a rule can be a drawback. */
  given?: { role: Kind; effects: Effects };
  /** It was stored without effects, to name what is not counted. This follows the rule's name. */
  uncounted?: string;
}

const ROLES = ["attacker", "defender"] as const;

export function partsOfRule(rule: ArmyRule): RulePart[] {
  return ROLES.flatMap((role) =>
    rule[role].map(({ name, text, ...part }) => ({
      ...part,
      given: { role, effects: part.effects },
      ...(!isCounted({ ...part, name, text }) && { uncounted: name.slice(rule.name.length) }),
    })),
  );
}

/** Each effect in the role in which it acts. A part that was left without effects is dropped. */
export function byRole(parts: readonly RulePart[], name: string): Record<Kind, Ability[]> {
  const sorted: Record<Kind, Ability[]> = { attacker: [], defender: [] };
  for (const { given, uncounted, ...part } of parts) {
    const ability = { ...part, name, text: "" };
    if (!isCounted(ability)) {
      const label = `${name}${uncounted}`.slice(0, LIMITS.abilityNameLength);
      if (given && uncounted !== undefined) sorted[given.role].push({ ...ability, name: label });
      continue;
    }
    const attacks = activeRules(part.effects).some((rule) => roleFor(rule) === "attacker");
    const role = given?.role ?? (attacks ? "attacker" : "defender");
    const { own, other } = sortByRole([ability], role, given && [{ ...given, name }]);
    sorted[role].push(...own);
    sorted[role === "attacker" ? "defender" : "attacker"].push(...other);
  }
  return sorted;
}
