// What a player typed or pasted into the chooser.
import type { Ability } from "../../../models/ability";
import { type ActiveRule, activeRules, titleOf, titleOn } from "../../../models/activeRules";
import { nameKey } from "../../../models/names";
import { effectsOf, readPrinted } from "../../../models/printedRules";
import { type RuleKey, type RuleSite, keysOn } from "../../../models/rules";
import { describeAbility } from "../../../utils/abilityWording";
import { ALWAYS, type Terms, readPhrase, readSentence, termsOf } from "./readSentence";
import { offeredValues } from "./ruleEdits";

interface Typed {
  rules: ActiveRule[];
  /** When the text says that they hold. */
  terms: Terms;
  /** What was not added, and why; empty if all was. */
  report: string;
  unknown: string[];
}

function reportOf(leftOut: Record<string, string[]>): string {
  return Object.entries(leftOut)
    .flatMap(([why, words]) => (words.length > 0 ? `${why}: ${words.join(", ")}.` : []))
    .join(" ");
}

/** The site's rules by every title that the app gives them. */
function byTitle(keys: RuleKey[]): Map<string, ActiveRule> {
  const rules = keys.flatMap(offeredValues);
  return new Map(
    rules.flatMap((rule) =>
      [titleOf(rule), titleOn(rule)].map((title) => [nameKey(title), rule] as const),
    ),
  );
}

/** Whether it lists rules by their names. Other phrases may follow, but not as a sentence. */
export function isList(text: string, site: RuleSite): boolean {
  const titled = byTitle(keysOn(site));
  const isNamed = (words: string): boolean =>
    readPrinted(words).unknown.every((word) => titled.has(nameKey(word)));
  return isNamed(text) || (isNamed(text.split(",")[0]) && !/\.(\s|$)/.test(text));
}

/**
 * Reads printed keywords, the titles of the site's other rules, and a datasheet's sentences. With
 * `setsTerms` the rules are an ability's first, so a sentence's conditions can become its own.
 */
export function readTyped(text: string, site: RuleSite, setsTerms = false): Typed {
  const keys: RuleKey[] = keysOn(site);
  const titled = byTitle(keys);
  const listed = readPrinted(text);
  const untitled = listed.unknown.filter((word) => !titled.has(nameKey(word)));
  // The commas of a sentence part no list.
  const whole = isList(text, site) ? [] : readSentence(text);
  const printed = whole.length > 0 ? readPrinted("") : listed;
  const phrases = whole.length > 0 ? [] : untitled.map(readPhrase);
  const unknown = untitled.filter((_, at) => phrases[at]?.length === 0);

  const worded = [...whole, ...phrases.flat()];
  const named = printed.unknown.flatMap((word) => titled.get(nameKey(word)) ?? []);
  const isAllWorded = worded.length > 0 && printed.rules.length + named.length === 0;
  const terms = setsTerms && isAllWorded ? termsOf(worded[0]) : ALWAYS;
  const fits = (ability: Ability): boolean =>
    JSON.stringify(termsOf(ability)) === JSON.stringify(terms);
  const read = [
    ...printed.rules.map((rule) => ({
      ...rule,
      ...(site === "effect" && activeRules(effectsOf(rule) ?? {})[0]),
    })),
    ...worded
      .filter(fits)
      .flatMap(({ effects }) => activeRules(effects).map((rule) => ({ ...rule, against: null }))),
    // "-1 to hit" is a modifier on a weapon, and a rule of its own on a defender.
  ].map((rule) => ({ ...rule, ...titled.get(nameKey(titleOf(rule))) }));
  const held = read.filter(({ key }) => keys.includes(key));
  return {
    rules: [...held.filter(({ against }) => !against), ...named],
    terms,
    report: reportOf({
      "Not understood": unknown,
      "Changes no roll": printed.usage.map((word) => word.replace(/\b\w/g, (c) => c.toUpperCase())),
      "Can’t be added here": read.filter((rule) => !held.includes(rule)).map(titleOf),
      "Needs an ability with “Only against”": held.filter(({ against }) => against).map(titleOf),
      "Needs an ability of its own": worded
        .filter((each) => !fits(each))
        .map((each) => describeAbility(each)),
      "Starts off, since the text has a condition that you must judge": terms.enabled
        ? []
        : held.map(titleOf),
    }),
    unknown,
  };
}
