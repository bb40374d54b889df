// A test of the target's keywords as datasheets print it: VEHICLE, MONSTER/VEHICLE, non-FLY.
import { requiredText } from "./fields";
import { LIMITS } from "./limits";
import { nameKey } from "./names";

export const keywordTest = requiredText(LIMITS.labelLength, "Enter a keyword");

const NEGATION = /^\s*non[-‐‑–]/i;

export function isNegated(test: string): boolean {
  return NEGATION.test(test);
}

export function keywordsIn(test: string): string[] {
  return test
    .replace(NEGATION, "")
    .split("/")
    .map((keyword) => keyword.trim());
}

/** `keys` are the `nameKey`s of the target's keywords. */
export function passesTest(test: string, keys: readonly string[]): boolean {
  return keywordsIn(test).some((keyword) => keys.includes(nameKey(keyword))) !== isNegated(test);
}
