// An army's rule, a stratagem, or what one unit gives to others. It is stored once, with the army.
import { z } from "zod";
import { abilitySchema } from "../ability";
import { field, freeText, labels, listOf, optionalText, requiredText } from "../fields";
import { passesTest } from "../keywordTest";
import { LIMITS } from "../limits";
import { nameKey } from "../names";
import type { Part } from "./parts";

export const armyRuleSchema = z.strictObject(
  {
    name: field(requiredText(LIMITS.abilityNameLength, "Enter a name")),
    text: field(freeText(LIMITS.abilityTextLength)),
    /** Keyword tests, all of which a unit must pass to get it. */
    units: field(labels),
    /** The name of the unit that gives it, with whose death it ends. */
    bearer: field(optionalText(LIMITS.nameLength)),
    /** What it does in each role. Without any, it is kept for its text. */
    attacker: listOf(abilitySchema, LIMITS.abilities),
    defender: listOf(abilitySchema, LIMITS.abilities),
  },
  "Must be a rule with a name and effects",
);

export type ArmyRule = z.output<typeof armyRuleSchema>;

/** Whether a unit of these parts passes a rule's keyword tests. */
export function qualifies(parts: readonly Part[], tests: readonly string[]): boolean {
  const keywords = parts.flatMap(({ defender }) => defender?.keywords ?? []).map(nameKey);
  return tests.every((test) => passesTest(test, keywords));
}
