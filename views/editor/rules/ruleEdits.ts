// Changes to a list of active rules, whoever holds them.
import { type ActiveRule, activeRules, rulesFrom } from "../../../models/activeRules";
import { nameKey } from "../../../models/names";
import { type Anti, antiTitle } from "../../../models/ruleValues";
import { type RuleKey, rowOf } from "../../../models/rules";

/** A site has one rule in each slot: Blast 2 takes the place of Blast. */
export function slotOf({ key, value }: ActiveRule): string {
  const { name, input } = rowOf(key);
  return input === "anti"
    ? `${name} ${nameKey(antiTitle({ ...(value as Anti[])[0], threshold: 0 }))}`
    : name;
}

export function without(rules: readonly ActiveRule[], gone: readonly ActiveRule[]): ActiveRule[] {
  const slots = gone.map(slotOf);
  return rules.filter((rule) => !slots.includes(slotOf(rule)));
}

/** In the table's order. Of two rules in one slot, the later holds. */
export function withRules(
  rules: readonly ActiveRule[],
  added: readonly ActiveRule[],
): ActiveRule[] {
  const bySlot = new Map([...rules, ...added].map((rule) => [slotOf(rule), rule]));
  return activeRules(rulesFrom([...bySlot.values()]));
}

export function offeredValues(key: RuleKey): ActiveRule[] {
  return rowOf(key).values.map((value) => ({ key, value }));
}
