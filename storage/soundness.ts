// Tells whether stored JSON is still what its schema gave. Parsing a whole library again would
// take seconds on a phone, so each field's schema is asked once for each distinct value.
import { z } from "zod";
import { isRecord } from "../models/fields";

type Check = (value: unknown) => boolean;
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
function comesThrough(schema: Schema, value: unknown): boolean {
  const result = z.safeParse(schema, value);
  return result.success && typeOf(result.data) === typeOf(value);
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
    if (!isRecord(record)) return false;
    for (let index = 0; index < fields.length; index++) {
      const field = fields[index];
      const value = record[field.key];
      if (field.known.has(value)) continue;
      if (!field.check(value) && !fitsItsRecord(record, field.key)) return false;
      if (typeof value !== "object" || value === null) field.known.add(value);
    }
    return true;
  };
}

/** The check remembers the values that it has passed, so make a new one for each load. */
export function soundnessCheck(schema: Schema): Check {
  const known = new Set<string>();
  const whole: Check = (value) => {
    if (typeof value !== "object") return comesThrough(schema, value);
    const text = JSON.stringify(value);
    if (!known.has(text) && !comesThrough(schema, value)) return false;
    known.add(text);
    return true;
  };
  const inner = innermost(schema);
  if (inner instanceof z.ZodObject) {
    const check = objectCheck(schema, inner.shape);
    return (value) => (value ? check(value) : whole(value));
  }
  if (inner instanceof z.ZodArray) {
    const check = soundnessCheck(inner.element);
    return (value) =>
      Array.isArray(value) && value.length > 0 ? value.every(check) : whole(value);
  }
  return whole;
}
