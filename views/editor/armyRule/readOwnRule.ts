// What a player types or pastes as a rule of their own.
import { rulesFrom } from "../../../models/activeRules";
import type { RulePart } from "../../../models/army/ruleParts";
import { LIMITS } from "../../../models/limits";
import { readRule } from "../../../transfer/roster/abilities/read";
import type { Clause } from "../../../transfer/roster/abilities/reading";
import { abilityOf, suitsAnyUnit } from "../rules/readSentence";
import { readTyped } from "../rules/readTyped";
import { NEW_PART } from "./ruleValues";

export interface OwnRule {
  parts: RulePart[];
  units: string[];
  /** What the player should know about the reading; empty if all of the text is counted. */
  note: string;
}

const NOT_READ = "No effect was understood. Add effects by hand, or save it as not counted.";
const PARTLY_READ = "Part of this text is not counted. Check the effects below.";

/** It starts off, on a chip of its own: a fact shared with other rules would use it unasked. */
function partsFrom(clauses: readonly Clause[], name: string): RulePart[] {
  const differ = clauses.some(({ fact, pick }) => pick !== null || fact !== clauses[0].fact);
  const owner = clauses.find(({ enabled, fact }) => !enabled && (!differ || !fact))?.switch;
  return clauses.map((clause) => {
    const part = abilityOf(clause);
    const fact = differ ? part.fact : null;
    const isNamed = !fact || fact.startsWith(name);
    return {
      ...part,
      enabled: false,
      switch: fact ? part.switch : (owner ?? "unit"),
      fact: isNamed ? fact : `${name}: ${fact}`.slice(0, LIMITS.abilityNameLength),
      given: { role: clause.role, effects: part.effects },
    };
  });
}

export function readOwnRule(name: string, text: string): OwnRule {
  if (text.trim() === "") return { parts: [], units: [], note: "" };
  const { clauses, uncounted } = readRule({ name, text });
  const listed = readTyped(text, "effect", true);
  const typed = { ...NEW_PART, ...listed.terms, effects: rulesFrom(listed.rules) };
  const isList = listed.isList && listed.unknown.length === 0;
  if (clauses.length === 0 || isList) {
    return listed.rules.length > 0
      ? { parts: [{ ...typed, enabled: false, fact: null }], units: [], note: listed.report }
      : { parts: [], units: [], note: NOT_READ };
  }
  // A rule has one test of who gets it, and can't single out models.
  const [{ units }] = clauses;
  const fitting = clauses.filter(
    (each) => each.units.join() === units.join() && suitsAnyUnit(each),
  );
  const isWhole = uncounted.length === 0 && fitting.length === clauses.length;
  return { parts: partsFrom(fitting, name.trim()), units, note: isWhole ? "" : PARTLY_READ };
}
