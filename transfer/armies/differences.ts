import type { Draft } from "../../models/profile";
import { MISSING } from "../../utils/format";
import { canonical, withoutIds } from "../records";

const NOT_COMPARED = new Set(["name", "army", "tags", "notes", "createdAt", "updatedAt"]);
const WORDS: Record<string, string> = {
  weapons: "weapons",
  abilities: "abilities",
  keywords: "keywords",
  leads: "attachment",
};

/** The things that a list has gained and lost, as " (adds Maul; drops Knife)". */
function comings(old: unknown, next: unknown): string {
  const [before, after] = [old, next].map((list) =>
    Array.isArray(list)
      ? list.map((item: string | { name: string }) => (typeof item === "string" ? item : item.name))
      : [],
  );
  const only = (word: string, names: string[], others: string[]): string | [] => {
    const found = new Set(names.filter((name) => !others.includes(name)));
    return found.size > 0 ? `${word} ${[...found].join(", ")}` : [];
  };
  const text = [only("adds", after, before), only("drops", before, after)].flat().join("; ");
  return text && ` (${text})`;
}

const FIELDS: Record<string, string> = {
  ap: "AP",
  fnp: "Feel No Pain",
  invuln: "invulnerable save",
  enabled: "switch",
  choice: "either/or",
  line: "carrier",
};

/** A value's place in words, such as "Knife, attacks". */
export function describePath(path: string[]): string {
  const inWords = (key: string): string =>
    FIELDS[key] ?? key.replace(/[A-Z]/g, " $&").toLowerCase();
  return [...path.slice(1, -1).slice(0, 1), inWords(path[path.length - 1])].join(", ");
}

/** What differs between two versions of a profile, such as "90 → 100 pts" and "weapons". */
export function differences(before: Draft, after: Draft): string[] {
  const [old, next]: Record<string, unknown>[] = [withoutIds(before), withoutIds(after)];
  const words = Object.keys({ ...old, ...next })
    .filter((key) => !NOT_COMPARED.has(key) && canonical(old[key]) !== canonical(next[key]))
    .map((key) =>
      key === "points"
        ? `${before.points ?? MISSING} → ${after.points ?? MISSING} pts`
        : (WORDS[key] ?? (key === "models" ? key : "stats")) + comings(old[key], next[key]),
    );
  return [...new Set(words)];
}
