// A weapon's rules, an ability's effects or a defender's defences as a list, as players name them.
import type { Favoured } from "./ruleRows";
import { RULES, RULE_KEYS, type RuleKey, type Rules, rowOf } from "./rules";

/** One rule with its value. Each Anti rule is one of its own, and Blast 2 stands for Blast too. */
export interface ActiveRule {
  key: RuleKey;
  value: unknown;
}

export function isOn(key: RuleKey, value: unknown): boolean {
  return !!value && value !== RULES[key].off;
}

export function activeRules(rules: Partial<Rules>): ActiveRule[] {
  const strongBlast = rules.blast === true && isOn("blastAttacks", rules.blastAttacks);
  return RULE_KEYS.flatMap((key): ActiveRule[] => {
    if (key === "anti") return rules.anti?.map((rule) => ({ key, value: [rule] })) ?? [];
    if (key === (strongBlast ? "blast" : "blastAttacks")) return [];
    return isOn(key, rules[key]) ? [{ key, value: rules[key] }] : [];
  });
}

/** The reverse of `activeRules`. A rule that is given twice is combined as the table says. */
export function rulesFrom(active: readonly ActiveRule[]): Partial<Rules> {
  const rules: Record<string, unknown> = {};
  for (const { key, value } of active) {
    rules[key] = key in rules ? rowOf(key).combine(rules[key], value) : value;
    if (key === "blastAttacks") rules.blast = true;
  }
  return rules;
}

export function titleOf({ key, value }: ActiveRule): string {
  return rowOf(key).title(value);
}

/** The role in which an effect acts for the unit that has it. */
export function roleFor({ key, value }: ActiveRule): Favoured {
  return rowOf(key).favours(value);
}

/** An effect as its holder reads it: "+1 to hit", but "-1 to enemy hit rolls". */
export function titleOn(rule: ActiveRule, holder: Favoured = roleFor(rule)): string {
  const row = rowOf(rule.key);
  return row.changes === holder ? row.title(rule.value) : row.enemyTitle(rule.value);
}
