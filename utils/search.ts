import { memoized } from "../models/memo";
import type { Profile } from "../models/profile";

const APOSTROPHES = /['‘’‛ʼ′`´]/g;
const NOT_ASCII = /[\u0080-\uffff]/;
const ACCENTS = /[\u0300-\u036f]/g;

/** Text without its letter case, accents and apostrophes. */
export function fold(text: string): string {
  const plain = text.toLowerCase().replace(APOSTROPHES, "");
  // On phones normalize calls into the operating system, so plain names skip it.
  return NOT_ASCII.test(plain) ? plain.normalize("NFD").replace(ACCENTS, "") : plain;
}

export function sortedBy<T>(items: readonly T[], label: (item: T) => string): T[] {
  return items
    .map((item) => ({ item, key: fold(label(item)) }))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({ item }) => item);
}

const searchTexts = memoized((profiles: readonly Profile[]) =>
  profiles.map((profile) =>
    fold(`${profile.name}\n${profile.tags.join("\n")}\n${profile.army ?? ""}`),
  ),
);

/** The labels in alphabetical order, each once in any letter case. */
export function distinctLabels(labels: Iterable<string>): string[] {
  const byKey = new Map([...new Set(labels)].reverse().map((label) => [fold(label), label]));
  return sortedBy([...byKey.values()], (label) => label);
}

export const tagsOf = memoized((profiles: readonly Profile[]) =>
  distinctLabels(profiles.flatMap((profile) => profile.tags)),
);

/**
 * The profiles that have `tag` and hold every word of `query` in their name, tags or army. Names
 * that start with the query come first.
 */
export function findProfiles<T extends Profile>(
  profiles: readonly T[],
  query: string,
  tag: string | null,
): readonly T[] {
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (words.length === 0 && tag === null) return profiles;
  const phrase = words.join(" ");
  const needles = tag === null ? words : [`\n${fold(tag)}\n`, ...words];
  const starting: T[] = [];
  const others: T[] = [];
  searchTexts(profiles).forEach((text, index) => {
    if (!needles.every((needle) => text.includes(needle))) return;
    (text.startsWith(phrase) ? starting : others).push(profiles[index]);
  });
  return starting.concat(others);
}
