// The values of rules that are more than a switch or a number.
import { z } from "zod";
import { type Reader, Refusal, dice, field, rollTarget, whole } from "./fields";
import { isNegated, keywordTest, keywordsIn } from "./keywordTest";
import { RANGES } from "./limits";

/** From the weakest to the strongest. */
export const REROLLS = ["none", "ones", "failed", "nonCritical"] as const;
export type Reroll = (typeof REROLLS)[number];

export function rerollTitle(reroll: Reroll, roll: "hit" | "wound"): string {
  if (reroll === "ones") return `Re-roll 1s to ${roll}`;
  return `Re-roll ${reroll === "failed" ? "failed" : "non-critical"} ${roll}s`;
}

export type SustainedHits = number | "D3";

const sustainedCount = whole(RANGES.sustainedHits);
export const sustainedHits: Reader<SustainedHits> = (value) => {
  if (typeof value === "string" && dice(value) === "D3") return "D3";
  const count = sustainedCount(value);
  return count instanceof Refusal ? new Refusal(`${count.message}, or D3`) : count;
};

export const antiSchema = z.strictObject(
  { keyword: field(keywordTest), threshold: field(rollTarget(RANGES.roll)) },
  'Must look like {"keyword": "VEHICLE", "threshold": 4}',
);
export type Anti = z.output<typeof antiSchema>;

export function antiTitle({ keyword, threshold }: Anti): string {
  const keywords = keywordsIn(keyword)
    .join("/")
    .toLowerCase()
    .replace(/(^|[\s/-])\S/g, (letter) => letter.toUpperCase());
  return `Anti-${isNegated(keyword) ? "non-" : ""}${keywords} ${threshold}+`;
}

export const mortalWoundsSchema = z.strictObject(
  {
    dice: field(whole(RANGES.mortalDice)),
    on: field(rollTarget(RANGES.mortalRoll)),
    each: field(dice),
  },
  'Must look like {"dice": 6, "on": 4, "each": "1"}',
);
export type MortalWounds = z.output<typeof mortalWoundsSchema>;

export function mortalWoundsTitle({ dice: count, on, each }: MortalWounds): string {
  const wounds = `${each} mortal wound${each === "1" ? "" : "s"}`;
  if (count > 1) return `${count}D6: ${wounds} for each ${on}+`;
  return on > 1 ? `${wounds} on ${on}+` : wounds;
}
