import type { Library } from "../models/profile";
import { distinctLabels, fold } from "./search";

const BUILT_IN = [
  "AIRCRAFT",
  "BEAST",
  "CHARACTER",
  "FLY",
  "INFANTRY",
  "MONSTER",
  "MOUNTED",
  "PSYKER",
  "SWARM",
  "TITANIC",
  "VEHICLE",
  "WALKER",
];
const MAX_SUGGESTIONS = 8;

export function knownKeywords({ attackers, defenders }: Library): string[] {
  const keywords = new Set(BUILT_IN);
  for (const defender of defenders) for (const keyword of defender.keywords) keywords.add(keyword);
  for (const { weapons } of attackers) {
    for (const { rules } of weapons) for (const { keyword } of rules.anti) keywords.add(keyword);
  }
  return distinctLabels(keywords);
}

/** Keywords that start with the query come before those that only hold it. */
export function suggestKeywords(known: string[], query: string): string[] {
  const typed = fold(query.trim());
  if (!typed) return [];
  const matches = known.filter((keyword) => fold(keyword).includes(typed));
  const starting = matches.filter((keyword) => fold(keyword).startsWith(typed));
  return [...new Set([...starting, ...matches])].slice(0, MAX_SUGGESTIONS);
}
