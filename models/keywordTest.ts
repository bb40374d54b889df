// A test of the target's keywords as datasheets print it: VEHICLE, MONSTER/VEHICLE, non-FLY.
// It can also be written as the app words it: "MONSTER or VEHICLE", "not against FLY".
import { requiredText } from "./fields";
import { LIMITS } from "./limits";
import { nameKey } from "./names";

export const keywordTest = requiredText(LIMITS.labelLength, "Enter a keyword");

const NEGATION = /^\s*(?:non[-‐‑–\s]|not\s)/i;
const LEAD_IN = /^\s*(?:non[-‐‑–\s]|not\s)?\s*(?:against\s)?/i;
const SEPARATOR = /[/,]|\sn?or\s/i;

export function isNegated(test: string): boolean {
  return NEGATION.test(test);
}

export function keywordsIn(test: string): string[] {
  const negated = isNegated(test);
  return test
    .replace(LEAD_IN, "")
    .split(SEPARATOR)
    .map((keyword) => (negated ? keyword.replace(NEGATION, "") : keyword).trim())
    .filter(Boolean);
}

/** `keys` are the `nameKey`s of the target's keywords. */
export function passesTest(test: string, keys: readonly string[]): boolean {
  const has = (keyword: string): boolean => keys.includes(nameKey(keyword));
  // A keyword can itself hold a comma or an "or".
  return (keywordsIn(test).some(has) || has(test.replace(NEGATION, ""))) !== isNegated(test);
}
