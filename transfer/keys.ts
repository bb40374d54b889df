// Reads keys in any letter case, by the spelling that a schema gives them.
import { isRecord } from "../models/fields";

/** By folded key: its spelling, and the keys of the object or list of objects that it holds. */
export type Spellings = Map<string, { key: string; inner: Spellings }>;

/** `woundsPerModel`, `WOUNDSPERMODEL` and `wounds_per_model` fold to the same. */
function fold(key: string): string {
  return key.toLowerCase().replace(/[\s_-]/g, "");
}

// By definitions, since on Hermes `instanceof` does not know one zod class for a kind of another.
function fieldsOf(schema: unknown): [string, unknown][] {
  if (!isRecord(schema) || !isRecord(schema.def)) return [];
  const { def } = schema;
  if (isRecord(def.shape)) return Object.entries(def.shape);
  // A list, a pipe's two ends, or a wrapper such as optional.
  return [def.element, def.in, def.out, def.innerType].flatMap(fieldsOf);
}

export function spellingsOf(schema: unknown): Spellings {
  return new Map(
    fieldsOf(schema).map(([key, inner]) => [fold(key), { key, inner: spellingsOf(inner) }]),
  );
}

function respellRecord(value: unknown, spellings: Spellings): unknown {
  if (!isRecord(value)) return value;
  const respelt = new Map<string, unknown>();
  for (const [typed, inner] of Object.entries(value)) {
    const known = spellings.get(fold(typed));
    // A key that is given twice keeps its other spelling, and is then reported as unknown.
    const isTwin =
      known && known.key !== typed && (respelt.has(known.key) || Object.hasOwn(value, known.key));
    if (!known || isTwin) respelt.set(typed, inner);
    else respelt.set(known.key, respell(inner, known.inner));
  }
  return Object.fromEntries(respelt);
}

export function respell(value: unknown, spellings: Spellings): unknown {
  if (spellings.size === 0) return value;
  return Array.isArray(value)
    ? value.map((item) => respellRecord(item, spellings))
    : respellRecord(value, spellings);
}
