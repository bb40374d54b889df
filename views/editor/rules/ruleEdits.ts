// Changes to a list of active rules, whoever holds them.
import { type ActiveRule, activeRules, rulesFrom, titleOf } from "../../../models/activeRules";
import { nameKey } from "../../../models/names";
import { readPrinted } from "../../../models/printedRules";
import type { Anti } from "../../../models/ruleValues";
import { type RuleSite, type RuleKey, keysOn, rowOf } from "../../../models/rules";

/** A site has one rule in each slot: Blast 2 takes the place of Blast. */
export function slotOf({ key, value }: ActiveRule): string {
  const { name, input } = rowOf(key);
  return input === "anti" ? `${name} ${nameKey((value as Anti[])[0].keyword)}` : name;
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

interface Typed {
  rules: ActiveRule[];
  /** What was not added, and why; empty if all was. */
  report: string;
  unknown: string[];
}

/** Reads printed keywords, and the titles of the site's other rules. */
export function readTyped(text: string, site: RuleSite): Typed {
  const keys: RuleKey[] = keysOn(site);
  const titled = new Map(keys.flatMap(offeredValues).map((rule) => [nameKey(titleOf(rule)), rule]));
  const printed = readPrinted(text);
  // "-1 to hit" is a modifier on a weapon, and a rule of its own on a defender.
  const read = printed.rules.map((rule) => ({ ...rule, ...titled.get(nameKey(titleOf(rule))) }));
  const held = read.filter(({ key }) => keys.includes(key));
  const unknown = printed.unknown.filter((word) => !titled.has(nameKey(word)));
  const leftOut = {
    "Not understood": unknown,
    "Changes no roll": printed.usage.map((word) => word.replace(/\b\w/g, (c) => c.toUpperCase())),
    "Can’t be added here": read.filter((rule) => !held.includes(rule)).map(titleOf),
    "Needs an ability with “Only against”": held.filter(({ against }) => against).map(titleOf),
  };
  return {
    rules: [
      ...held.filter(({ against }) => !against),
      ...printed.unknown.flatMap((word) => titled.get(nameKey(word)) ?? []),
    ],
    report: Object.entries(leftOut)
      .flatMap(([why, words]) => (words.length > 0 ? `${why}: ${words.join(", ")}.` : []))
      .join(" "),
    unknown,
  };
}
