// Army rules as a file holds them: one list, in which each names its army.
import type { z } from "zod";
import { armyRuleSchema } from "../models/army/armyRule";
import { armyKey } from "../models/army/parts";
import { type ArmyRecord, recordOf } from "../models/army/record";
import { field, requiredText } from "../models/fields";
import { LIMITS } from "../models/limits";
import { nameKey, profileKey } from "../models/names";
import type { Draft, Drafts, Library } from "../models/profile";
import type { Stamp } from "../models/stamp";
import { canonical } from "./records";

export const filedRuleSchema = armyRuleSchema.extend({
  army: field(requiredText(LIMITS.nameLength, "Enter the name of its army")),
});

export type FiledRule = z.output<typeof filedRuleSchema>;

/** What profile files hold. */
export type Filed = Drafts & { armyRules?: FiledRule[] };

function ruleKey({ army, name, bearer }: FiledRule): string {
  return [army, name, bearer ?? ""].map(nameKey).join("\0");
}

export function filedRules({ armyRecords = [] }: Library): FiledRule[] {
  return armyRecords.flatMap(({ army, rules }) => rules.map((rule) => ({ army, ...rule })));
}

/** Gives why a rule would reach none of these profiles, or null. */
export function placeCheck(profiles: readonly Draft[]): (rule: FiledRule) => string | null {
  const armies = new Set(profiles.map(({ army }) => armyKey(army)));
  const units = new Set(profiles.map(profileKey));
  return ({ army, bearer }) => {
    if (!armies.has(armyKey(army))) return `army: No profile is in the army "${army}"`;
    const isMissing = bearer !== null && !units.has(profileKey({ name: bearer, army }));
    return isMissing ? `bearer: ${army} has no unit "${bearer}"` : null;
  };
}

export function withoutRepeats(rules: FiledRule[]): FiledRule[] {
  return [...new Map(rules.map((rule) => [canonical(rule), rule])).values()];
}

/** Those that have the army, name and bearer of a stored rule. */
export function duplicateRules(rules: readonly FiledRule[], library: Library): FiledRule[] {
  const stored = new Set(filedRules(library).map(ruleKey));
  return rules.filter((rule) => stored.has(ruleKey(rule)));
}

/** The records of the armies that get `rules`, each in the place of any duplicate. */
export function recordsWith(
  rules: readonly FiledRule[],
  library: Library,
  stamp: Stamp,
): ArmyRecord[] {
  const byArmy = new Map<string, FiledRule[]>();
  for (const rule of rules) {
    const fellows = byArmy.get(armyKey(rule.army)) ?? [];
    fellows.push(rule);
    byArmy.set(armyKey(rule.army), fellows);
  }
  return [...byArmy.values()].map((arrivals) => {
    const [{ army }] = arrivals;
    const record = recordOf(library, army) ?? { id: stamp.newId(), army, rules: [], units: [] };
    const replaced = new Set(arrivals.map(ruleKey));
    const all = [
      ...record.rules.filter((rule) => !replaced.has(ruleKey({ ...rule, army }))),
      ...arrivals.map(({ army, ...rule }) => rule),
    ];
    if (all.length > LIMITS.armyRules) {
      throw new Error(`${army} would have more than ${LIMITS.armyRules} rules`);
    }
    return { ...record, rules: all };
  });
}
