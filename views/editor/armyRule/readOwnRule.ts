// What a player types or pastes as a rule of their own.
import { rulesFrom } from "../../../models/activeRules";
import type { RulePart } from "../../../models/army/ruleParts";
import { LIMITS } from "../../../models/limits";
import { readRule } from "../../../transfer/roster/abilities/read";
import type { Clause } from "../../../transfer/roster/abilities/reading";
import { abilityOf, readSentence, suitsAnyUnit, termsOf } from "../rules/readSentence";
import { isList, readTyped } from "../rules/readTyped";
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
  const base = differ ? clauses.filter(({ fact, pick }) => !fact || pick) : clauses;
  const owner = base.find(({ enabled }) => !enabled)?.switch ?? "unit";
  return clauses.map((clause) => {
    const part = abilityOf(clause);
    const fact = differ ? part.fact : null;
    const isNamed = !fact || fact.startsWith(name);
    // A target's switch would give one unit's stratagem to all that attack it.
    const own = owner === "unit" && part.switch === "target" ? "pair" : part.switch;
    return {
      ...part,
      enabled: false,
      switch: fact ? own : owner,
      fact: isNamed ? fact : `${name}: ${fact}`.slice(0, LIMITS.abilityNameLength),
      given: { role: clause.role, effects: part.effects },
    };
  });
}

/** One item of a list. Keywords with a condition, such as Lance, are read as a sentence. */
function readItem(item: string): RulePart[] {
  const { rules, terms } = readTyped(item, "effect", true);
  const read =
    rules.length > 0
      ? [{ ...terms, effects: rulesFrom(rules) }]
      : readSentence(`Weapons equipped by models in this unit have the [${item}] ability.`);
  return read.map((each) => ({
    ...NEW_PART,
    ...termsOf(each),
    effects: each.effects,
    enabled: false,
    fact: null,
  }));
}

/** "Lethal Hits, +1 to wound in melee". Effects that hold together share a part. */
function readList(text: string): OwnRule {
  const items = text
    .split(/[,;\n]/)
    .map((item) => item.trim())
    .filter(Boolean);
  const read = items.map(readItem);
  const parts = new Map<string, RulePart>();
  for (const part of read.flat()) {
    const terms = JSON.stringify(termsOf(part));
    const effects = { ...parts.get(terms)?.effects, ...part.effects };
    const clashes = Object.keys(part.effects).some(
      (key) => key in (parts.get(terms)?.effects ?? {}),
    );
    if (clashes) parts.set(`${parts.size}`, part);
    else parts.set(terms, { ...part, effects });
  }
  const unread = items.filter((_, at) => read[at].length === 0);
  const note = unread.length > 0 ? `Not counted: ${unread.join(", ")}.` : "";
  return { parts: [...parts.values()], units: [], note: parts.size > 0 ? note : NOT_READ };
}

export function readOwnRule(name: string, text: string): OwnRule {
  if (text.trim() === "") return { parts: [], units: [], note: "" };
  if (isList(text, "effect")) return readList(text);
  const { clauses, uncounted } = readRule({ name, text });
  // The parts of a sentence that is not understood are not read apart, which would lose its limits.
  if (clauses.length === 0)
    return text.includes(",") ? { parts: [], units: [], note: NOT_READ } : readList(text);
  // A rule has one test of who gets it, and can't single out models.
  const [{ units }] = clauses;
  const fitting = clauses.filter(
    (each) => each.units.join() === units.join() && suitsAnyUnit(each),
  );
  const isWhole = uncounted.length === 0 && fitting.length === clauses.length;
  return { parts: partsFrom(fitting, name.trim()), units, note: isWhole ? "" : PARTLY_READ };
}
