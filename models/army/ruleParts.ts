// An army rule as it is edited: sets of effects that hold together, whichever role they act in.
import { type Ability, isCounted } from "../ability";
import { activeRules, roleFor } from "../activeRules";
import type { Kind } from "../profile";
import type { Effects } from "../rules";
import type { ArmyRule } from "./armyRule";
import { sortByRole } from "./effectRoles";

export interface RulePart extends Omit<Ability, "name" | "text"> {
  /** As it was stored or read. These effects keep their role, since a rule can be a drawback. */
  given?: { role: Kind; effects: Effects };
}

const ROLES = ["attacker", "defender"] as const;

export function partsOfRule(rule: ArmyRule): RulePart[] {
  return ROLES.flatMap((role) =>
    rule[role].map(({ name, text, ...part }) => ({
      ...part,
      given: { role, effects: part.effects },
    })),
  );
}

/** Each effect in the role in which it acts. Parts without effects are left out. */
export function byRole(parts: readonly RulePart[], name: string): Record<Kind, Ability[]> {
  const sorted: Record<Kind, Ability[]> = { attacker: [], defender: [] };
  for (const { given, ...part } of parts) {
    const ability = { ...part, name, text: "" };
    if (!isCounted(ability)) continue;
    const attacks = activeRules(part.effects).some((rule) => roleFor(rule) === "attacker");
    const role = given?.role ?? (attacks ? "attacker" : "defender");
    const { own, other } = sortByRole([ability], role, given && [{ ...given, name }]);
    sorted[role].push(...own);
    sorted[role === "attacker" ? "defender" : "attacker"].push(...other);
  }
  return sorted;
}
