import { LIMITS } from "./limits";

/** Names and keywords with equal keys count as the same. */
export function nameKey(name: string): string {
  return name.trim().normalize("NFKC").toLowerCase();
}

export function byNameKey<T extends { name: string }>(profiles: readonly T[]): Map<string, T> {
  return new Map(profiles.map((profile) => [nameKey(profile.name), profile]));
}

/** "Name (2)", shortened where the number would take it past the length limit. */
export function numberedName(name: string, number: number): string {
  const suffix = ` (${number})`;
  const stem = name.slice(0, LIMITS.nameLength - suffix.length).replace(/[\uD800-\uDBFF]$/, "");
  return stem.trimEnd() + suffix;
}

/** The first of "Name", "Name (2)", "Name (3)"… whose key is not taken. */
export function freeName(name: string, takenKeys: ReadonlySet<string>): string {
  let candidate = name;
  for (let number = 2; takenKeys.has(nameKey(candidate)); number++) {
    candidate = numberedName(name, number);
  }
  return candidate;
}
