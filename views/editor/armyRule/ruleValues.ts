// An army rule as its form holds it, and the way back.
import { zodResolver } from "@hookform/resolvers/zod";
import type { FieldErrors, FieldValues, Resolver } from "react-hook-form";
import type { z } from "zod";
import { abilitySchema } from "../../../models/ability";
import { type ArmyRule, armyRuleSchema } from "../../../models/army/armyRule";
import { type RulePart, byRole, partsOfRule } from "../../../models/army/ruleParts";
import { listOf } from "../../../models/fields";
import { LIMITS } from "../../../models/limits";
import { nameKey } from "../../../models/names";
import { typable } from "../formValues";

export interface RuleValues extends Omit<ArmyRule, "attacker" | "defender"> {
  parts: RulePart[];
}

export const NEW_PART: RulePart = {
  effects: {},
  enabled: false,
  kind: null,
  weapons: typable([]),
  against: null,
  when: null,
  switch: "unit",
  fact: null,
  pick: null,
};

export function typableParts(parts: readonly RulePart[]): RulePart[] {
  return parts.map((part) => ({ ...part, weapons: typable(part.weapons) }));
}

export function ruleValues(rule?: ArmyRule): RuleValues {
  const { name = "", text = "", units = [], bearer = null } = rule ?? {};
  const parts = rule ? typableParts(partsOfRule(rule)) : [];
  return { name, text, units: typable(units), bearer, parts };
}

// Parts are checked where they stand in the form, so that each error finds its field.
const formSchema = armyRuleSchema
  .omit({ attacker: true, defender: true })
  .extend({
    parts: listOf(abilitySchema.omit({ name: true, text: true }).loose(), LIMITS.abilities),
  })
  .transform(({ parts, ...rule }): ArmyRule => ({ ...rule, ...byRole(parts, rule.name) }));

/** Rules with one name share a switch, so a rule can't newly take the name of another. */
export function ruleResolver(
  rules: readonly ArmyRule[],
  stored?: ArmyRule,
): Resolver<FieldValues, unknown, ArmyRule> {
  const resolve = zodResolver(formSchema as z.ZodType<ArmyRule, FieldValues>);
  return async (values, context, options) => {
    const result = await resolve(values, context, options);
    const { name, bearer } = values as RuleValues;
    const isNamesake = (rule?: ArmyRule): boolean =>
      !!rule && nameKey(rule.name) === nameKey(name) && rule.bearer === bearer;
    if (isNamesake(stored) || !rules.some(isNamesake)) return result;
    const taken = { type: "taken", message: "Another rule has this name" };
    return { values: {}, errors: { ...result.errors, name: taken } as FieldErrors };
  };
}

export function ruleFingerprint(values: FieldValues): string {
  return JSON.stringify(formSchema.safeParse(values).data ?? values);
}

export function savesAlike(some: RulePart[], others: RulePart[]): boolean {
  const [a, b] = [some, others].map((parts) => ruleFingerprint({ name: "Rule", parts }));
  return a === b;
}
