import { refused } from "./refusals";
import type { Edition } from "./types";
import { clipped } from "./wording";

const BY_SYSTEM_ID = new Map<string, Edition>([
  ["sys-352e-adc2-7639-d6a9", 10],
  ["sys-352e-adc2-7639-d610", 11],
]);
/** Anchored at the number, since other games' names start the same way. */
const SYSTEM_NAME = /^Warhammer 40(?:[,. ]?000|k)\W{0,3}(\d+)(?:st|nd|rd|th|e)\b/i;

/** Refuses every other game and edition. */
export function editionOf(systemId: string, systemName: string): Edition {
  const edition = BY_SYSTEM_ID.get(systemId) ?? Number(SYSTEM_NAME.exec(systemName)?.[1]);
  if (edition === 10 || edition === 11) return edition;
  if (!systemName) throw refused("This roster does not say which game it is for.");
  const what = edition ? `${edition < 10 ? "an older" : "a newer"} edition` : "another game";
  throw refused(`This roster is for ${what}: ${clipped(systemName, 80)}.`);
}
