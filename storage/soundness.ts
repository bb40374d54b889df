// Tells whether stored JSON is still what its schema gave. Parsing a whole library again would
// take seconds on a phone, so each field's schema is asked once for each distinct value.
import { z } from "zod";
import { isRecord } from "../models/fields";

export const DAMAGED = Symbol("damaged");

/** Gives the value as its schema spells it, so that "d6" is "D6", or else `DAMAGED`. */
type Check = (value: unknown) => unknown;
type Schema = z.core.$ZodType;

function typeOf(value: unknown): string {
  return value === null ? "null" : Array.isArray(value) ? "array" : typeof value;
}

/** The schema that gives the output its shape. */
function innermost(schema: Schema): Schema {
  if (schema instanceof z.ZodPipe) return innermost(schema.out);
  const { def } = schema._zod;
  return "innerType" in def ? innermost(def.innerType as Schema) : schema;
}

/** Schemas fill in what is missing and read "3" as 3, so the output must have the value's type. */
function outputOf(schema: Schema, value: unknown): unknown {
  const result = z.safeParse(schema, value);
  return result.success && typeOf(result.data) === typeOf(value) ? result.data : DAMAGED;
}

function objectCheck(schema: Schema, shape: Record<string, Schema>): Check {
  const fields = Object.entries(shape)
    .filter(([, field]) => !(innermost(field) instanceof z.ZodUnknown))
    .map(([key, field]) => ({ key, check: soundnessCheck(field), known: new Set<unknown>() }));
  // Some values are right only beside another, as no skill is with Auto Hits.
  const fitsItsRecord = (record: Record<string, unknown>, key: string): boolean => {
    const { data } = z.safeParse(schema, record);
    return isRecord(data) && data[key] === record[key];
  };
  return (record) => {
    if (!isRecord(record)) return DAMAGED;
    for (let index = 0; index < fields.length; index++) {
      const { key, check, known } = fields[index];
      const value = record[key];
      if (known.has(value)) continue;
      const sound = check(value);
      if (sound === DAMAGED && !fitsItsRecord(record, key)) return DAMAGED;
      if (sound !== DAMAGED && sound !== value) record[key] = sound;
      else if (typeof value !== "object" || value === null) known.add(value);
    }
    return record;
  };
}

/** The check mends spelling in place. It remembers what it has passed, so make one for each load. */
export function soundnessCheck(schema: Schema): Check {
  const known = new Set<string>();
  const whole: Check = (value) => {
    if (typeof value !== "object") return outputOf(schema, value);
    const text = JSON.stringify(value);
    if (known.has(text)) return value;
    const output = outputOf(schema, value);
    if (JSON.stringify(output) !== text) return output;
    known.add(text);
    return value;
  };
  const inner = innermost(schema);
  if (inner instanceof z.ZodObject) {
    const check = objectCheck(schema, inner.shape);
    return (value) => (value ? check(value) : whole(value));
  }
  if (inner instanceof z.ZodArray) {
    const check = soundnessCheck(inner.element);
    return (value) => {
      if (!Array.isArray(value) || value.length === 0) return whole(value);
      // Such lists hold records, which are mended in place.
      return value.some((item) => check(item) === DAMAGED) ? DAMAGED : value;
    };
  }
  return whole;
}
