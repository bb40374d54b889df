// Says when a keyword test asks for something that no profile has, which is mostly a slip.
import { keywordsIn } from "../models/keywordTest";
import { memoized } from "../models/memo";
import { nameKey } from "../models/names";
import type { Library } from "../models/profile";

const keysIn = memoized(
  ({ defenders }: Library) => new Set(defenders.flatMap(({ keywords }) => keywords.map(nameKey))),
);

/** Empty if every keyword is known. `unsaved` are the keywords of a profile that is being edited. */
export function missingKeywordsNote(
  tests: readonly string[],
  library: Library,
  unsaved: readonly string[] = [],
): string {
  const isKnown = (key: string): boolean =>
    keysIn(library).has(key) || unsaved.some((each) => nameKey(each) === key);
  const missing = [...new Set(tests.flatMap(keywordsIn).map(nameKey))].filter(
    (key) => !isKnown(key),
  );
  if (missing.length === 0) return "";
  const meant = missing.flatMap((key) => [key.replace(/s$/, ""), `${key}s`].filter(isKnown));
  const listed = (keys: string[]): string => keys.map((key) => key.toUpperCase()).join(" or ");
  const guess = meant.length > 0 ? ` Did you mean ${listed(meant)}?` : "";
  return `No profile has the keyword ${listed(missing)}.${guess}`;
}
