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

/** What differs between two versions of a profile, such as "90 → 100 pts" and "weapons". */
export function differences(before: Draft, after: Draft): string[] {
  const [old, next]: Record<string, unknown>[] = [withoutIds(before), withoutIds(after)];
  const words = Object.keys(next)
    .filter((key) => !NOT_COMPARED.has(key) && canonical(old[key]) !== canonical(next[key]))
    .map((key) =>
      key === "points"
        ? `${before.points ?? MISSING} → ${after.points ?? MISSING} pts`
        : (WORDS[key] ?? (key === "models" ? key : "stats")),
    );
  return [...new Set(words)];
}
