import { refused } from "./refusals";
import type { Roster } from "./types";

export type { Roster };

export function readRosterJson(_json: unknown): Roster {
  throw refused("This roster has no units.");
}

export function readRosterXml(_text: string): Roster {
  throw refused("This roster has no units.");
}
