import { LIMITS } from "./limits";

const NOT_ASCII = /[\u0080-\uffff]/;
const NUMBERED = /^(.+) \(([1-9]\d{0,5})\)$/;

/** Names and keywords with equal keys count as the same. */
export function nameKey(name: string): string {
  const trimmed = name.trim();
  // On Android, Hermes calls into Java to normalize, which changes nothing in ASCII.
  return (NOT_ASCII.test(trimmed) ? trimmed.normalize("NFKC") : trimmed).toLowerCase();
}

interface Named {
  name: string;
  army?: string | null;
}

/** Within a kind, profiles with equal keys count as the same: each army has its own names. */
export function profileKey({ name, army }: Named): string {
  return army ? `${nameKey(name)}\0${nameKey(army)}` : nameKey(name);
}

export function byProfileKey<T extends Named>(profiles: readonly T[]): Map<string, T> {
  return new Map(profiles.map((profile) => [profileKey(profile), profile]));
}

/** "Squad (3)" is number 3 of the stem "Squad", and "Squad" is its number 1. */
export function splitNumber(name: string): { stem: string; number: number } {
  const [, stem = name, number = 1] = NUMBERED.exec(name) ?? [];
  return { stem, number: Number(number) };
}

/** "Name (2)", shortened where the number would take it past the length limit. */
export function numberedName(stem: string, number: number): string {
  const suffix = ` (${number})`;
  const kept = stem.slice(0, LIMITS.nameLength - suffix.length).replace(/[\uD800-\uDBFF]$/, "");
  return kept.trimEnd() + suffix;
}

/** The first of "Name", "Name (2)", "Name (3)"… from `name` on whose key is not taken. */
export function freeName(name: string, takenKeys: ReadonlySet<string>): string {
  const { stem, number } = splitNumber(name);
  let candidate = name;
  for (let next = number + 1; takenKeys.has(nameKey(candidate)); next++) {
    candidate = numberedName(stem, next);
  }
  return candidate;
}
