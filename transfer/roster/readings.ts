// What each of a roster's rules says, read once, with its keyword tests in the roster's own keywords.
import { plainAbility } from "../../models/ability";
import type { Steps } from "../steps";
import { readRule } from "./abilities/read";
import type { Clause, RuleReading } from "./abilities/reading";
import { isDamagedRule } from "./damaged";
import { inKeywords } from "./keywordTests";
import type { Entry } from "./tree";

export type Reader = (entry: Entry) => RuleReading;

export const STEALTH = /^stealth$/i;
/** Rules of the game itself, which the stat lines hold or which change no attack. */
const CORE_RULE =
  /^(?:deadly demise|firing deck|scouts \d|(?:leader|support|lone operative|deep strike|infiltrators|fights first|hover)$)/i;
/** A list builder's note on the stats that it has changed. */
const NOTE = /^(?:already applied|fixed at export)\b/i;

const NOTHING: RuleReading = { clauses: [], uncounted: [] };
const STEALTHY: Clause = {
  ...plainAbility("", { stealth: true }),
  role: "defender",
  who: "model",
  units: [],
  models: [],
};

export function isCoreRule({ name }: Entry): boolean {
  return CORE_RULE.test(name) || STEALTH.test(name) || /^feel no pain/i.test(name);
}

export function keyOf({ name, text }: Entry): string {
  return `${name}\0${text}`;
}

export function createReader(keywords: readonly string[]): Reader {
  const known = new Map<string, RuleReading>();
  const testsFor = inKeywords(keywords);
  function read({ name, text }: Entry): RuleReading {
    if (STEALTH.test(name)) return { ...NOTHING, clauses: [STEALTHY] };
    if (CORE_RULE.test(name) || isDamagedRule(name) || NOTE.test(text)) return NOTHING;
    const reading = readRule({ name, text });
    const clauses = reading.clauses.map((each) => ({ ...each, units: testsFor(each.units) }));
    return { ...reading, clauses };
  }
  return (entry) => {
    const reading = known.get(keyOf(entry)) ?? read(entry);
    known.set(keyOf(entry), reading);
    return reading;
  };
}

/** Reads texts one at a time, so that later questions about them take no time. */
export function* readAhead(entries: Entry[], read: Reader): Steps<void> {
  for (const entry of entries) {
    yield 0;
    read(entry);
  }
  yield 0;
}
