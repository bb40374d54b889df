// The rule table as zod fields.
import { z } from "zod";
import { isOn } from "./activeRules";
import { type Effects, type Holder, type KeyOn, RULES, type Rules, keysOn } from "./rules";

type Shape<H extends Holder> = { [K in KeyOn<H>]: z.ZodType<Rules[K]> };

export function shapeOf<H extends Holder>(holder: H): Shape<H> {
  return Object.fromEntries(keysOn(holder).map((key) => [key, RULES[key].schema])) as Shape<H>;
}

export const effectsSchema = z
  .strictObject(shapeOf("effect"), 'Must look like {"hitMod": 1}')
  .partial()
  .transform((effects): Effects => {
    const active = keysOn("effect").filter((key) => isOn(key, effects[key]));
    return Object.fromEntries(active.map((key) => [key, effects[key]]));
  });
