import type { ArmyRule } from "../models/army/armyRule";
import { keywordsIn } from "../models/keywordTest";
import { type Library, type Profile, isAttacker } from "../models/profile";
import { distinctLabels, fold } from "./search";

export const COMMON_KEYWORDS = [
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

/** The keywords that these profiles' Anti rules, weapons and abilities, and these army rules, test for. */
export function keywordsReadBy(
  profiles: readonly Profile[],
  rules: readonly ArmyRule[] = [],
): string[] {
  const given = rules.flatMap(({ attacker, defender }) => [...attacker, ...defender]);
  const tests = new Set(given.map(({ against }) => against));
  for (const profile of profiles) {
    for (const { against } of profile.abilities) tests.add(against);
    for (const { against, rules } of isAttacker(profile) ? profile.weapons : []) {
      tests.add(against);
      for (const { keyword } of rules.anti) tests.add(keyword);
    }
  }
  const keywords = [...tests].flatMap((test) => (test ? keywordsIn(test) : []));
  const asBuiltIn = (keyword: string): string =>
    COMMON_KEYWORDS.find((each) => each === keyword.toUpperCase()) ?? keyword;
  return distinctLabels(keywords.filter(Boolean).map(asBuiltIn));
}

/** In tiers: those that a rule reads, the common ones, and all that any defender has. */
export function knownKeywords({ attackers, defenders, armyRecords = [] }: Library): string[][] {
  return [
    keywordsReadBy(
      [...attackers, ...defenders],
      armyRecords.flatMap(({ rules }) => rules),
    ),
    COMMON_KEYWORDS,
    distinctLabels(defenders.flatMap(({ keywords }) => keywords)),
  ];
}

/** Keywords that start with the query come before those that only hold it, each tier by tier. */
export function suggestKeywords(tiers: readonly string[][], query: string): string[] {
  const typed = fold(query.trim());
  if (!typed) return [];
  const matches = tiers.flat().filter((keyword) => fold(keyword).includes(typed));
  const suggested = new Map<string, string>();
  for (const keyword of [...matches.filter((each) => fold(each).startsWith(typed)), ...matches]) {
    if (!suggested.has(fold(keyword))) suggested.set(fold(keyword), keyword);
  }
  return [...suggested.values()].slice(0, MAX_SUGGESTIONS);
}
