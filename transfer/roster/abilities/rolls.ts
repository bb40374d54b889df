// Phrases that change or repeat a roll.
import type { Effects } from "../../../models/rules";
import { type Meaning, gives, listOf, phrase } from "./phrase";
import { HOLDER } from "./subjects";

function rolls(words: string, hit: Effects, wound: Effects, damage: Effects = {}): Meaning {
  return gives({
    ...(words.includes("hit") && hit),
    ...(words.includes("wound") && wound),
    ...(words.includes("damage") && damage),
  });
}

const THE_ROLL = "(?:the |that attack's )?(?:hit|wound)(?: rolls?|(?= and (?:the )?wound roll))";
const REROLL = "(?:(?:you )?can (?:also )?)?re-roll";
const ANY_ROLL = "(?:(?:the|that attack's) (?:hit|wound|damage) roll|(?:hit|wound|damage) rolls)";
const NATURAL = "an? (?:successful )?unmodifi?ed(?: successful)?";
const criticalHits = (on: string): Meaning => gives({ criticalHitOn: Number(on) });
const criticalWounds = (on: string): Meaning => gives({ criticalWoundOn: Number(on) });

export const ROLLS = [
  phrase(`${REROLL} (${listOf("(?:an? )?(?:hit|wound) rolls? of 1")})`, (words) =>
    rolls(words, { rerollHits: "ones" }, { rerollWounds: "ones" }),
  ),
  phrase(`${REROLL} (${listOf(ANY_ROLL)})(?! of)`, (words) =>
    rolls(words, { rerollHits: "failed" }, { rerollWounds: "failed" }, { rerollDamage: true }),
  ),
  phrase(
    "if the strength characteristic of that attack is greater than " +
      `(?:the toughness characteristic of ${HOLDER}|${HOLDER}'s toughness characteristic), ` +
      "subtract 1 from the wound roll",
    gives({ minusOneToWoundIfStronger: true }),
  ),
  phrase(
    "with an? s greater than this (?:unit|model)'s t have -1 to wound rolls",
    gives({ minusOneToWoundIfStronger: true }),
  ),
  phrase(
    `(add 1 to|subtract 1 f(?:ro|or)m|(?:have )?[+-]1 to) (${listOf(THE_ROLL)})`,
    (verb, words) => {
      const by = /add|\+/.test(verb) ? 1 : -1;
      return rolls(words, { hitMod: by }, { woundMod: by });
    },
  ),
  phrase(`${NATURAL} (?:hit|attack) roll of ([2-5])\\+ scores a critical hit`, criticalHits),
  phrase(`a critical hit is scored on ${NATURAL} hit roll of ([2-5])\\+`, criticalHits),
  phrase(`${NATURAL} wound roll of ([2-5])\\+ scores a critical wound`, criticalWounds),
  phrase(`a critical wound is scored on ${NATURAL} wound roll of ([2-5])\\+`, criticalWounds),
];
