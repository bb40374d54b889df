// The rule table as zod fields.
import { z } from "zod";
import { isOn } from "./activeRules";
import { type Effects, type RuleSite, type KeyOn, RULES, type Rules, keysOn } from "./rules";

type Shape<H extends RuleSite> = { [K in KeyOn<H>]: z.ZodType<Rules[K]> };

export function shapeOf<H extends RuleSite>(site: H): Shape<H> {
  return Object.fromEntries(keysOn(site).map((key) => [key, RULES[key].schema])) as Shape<H>;
}

export const effectsSchema = z
  .strictObject(shapeOf("effect"), 'Must look like {"hitMod": 1}')
  .partial()
  .transform((effects): Effects => {
    const active = keysOn("effect").filter((key) => isOn(key, effects[key]));
    return Object.fromEntries(active.map((key) => [key, effects[key]]));
  });
