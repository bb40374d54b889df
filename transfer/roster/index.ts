// Reads a list builder's roster as one army. It throws `ImportRefused`.
import { isRecord } from "../../models/fields";
import type { Steps } from "../steps";
import { readArmy } from "./army";
import { editionOf } from "./edition";
import { refused } from "./refusals";
import { readTree, textOf } from "./tree";
import type { Roster } from "./types";

export type { Roster };

/** `json` is the parsed file, whose top key is `roster`. */
export function* readRoster(json: unknown): Steps<Roster> {
  const roster = isRecord(json) ? json.roster : undefined;
  if (!isRecord(roster)) throw refused("This file holds no roster that a list builder wrote.");
  const edition = editionOf(textOf(roster.gameSystemId), textOf(roster.gameSystemName));
  const tree = yield* readTree(roster);
  yield 0;
  return yield* readArmy(tree, edition);
}
