import { z } from "zod";
import {
  type Reader,
  Refusal,
  armourPenetration,
  choice,
  dice,
  field,
  flag,
  isRecord,
  orDash,
  orDefault,
  requiredText,
  rollTarget,
  whole,
} from "./fields";
import { LIMITS, RANGES } from "./limits";

export const REROLLS = ["none", "ones", "failed", "nonCritical"] as const;
export type Reroll = (typeof REROLLS)[number];
export type SustainedHits = number | "D3";

const sustainedCount = orDefault(whole(RANGES.sustainedHits), 0);
const sustainedHits: Reader<SustainedHits> = (value) => {
  if (dice(value) === "D3") return "D3";
  const count = sustainedCount(value);
  return count instanceof Refusal ? new Refusal(`${count.message}, or D3`) : count;
};

const antiSchema = z.strictObject(
  {
    keyword: field(requiredText(LIMITS.labelLength, "Enter a keyword")),
    threshold: field(rollTarget(RANGES.roll)),
  },
  'Must look like {"keyword": "VEHICLE", "threshold": 4}',
);

export const rulesSchema = z.strictObject(
  {
    lethalHits: field(flag(false)),
    sustainedHits: field(sustainedHits),
    devastatingWounds: field(flag(false)),
    hitMod: field(orDefault(whole(RANGES.modifier), 0)),
    woundMod: field(orDefault(whole(RANGES.modifier), 0)),
    rerollHits: field(choice(REROLLS)),
    rerollWounds: field(choice(REROLLS)),
    autoHits: field(flag(false)),
    blast: field(flag(false)),
    twinLinked: field(flag(false)),
    ignoresCover: field(flag(false)),
    anti: z.preprocess(
      (value) => value ?? [],
      z.array(antiSchema, "Must be a list").max(LIMITS.labels, `Use ${LIMITS.labels} at most`),
    ),
    rapidFire: field(orDefault(dice, null)),
    melta: field(orDefault(whole(RANGES.melta), 0)),
    heavy: field(flag(false)),
    lance: field(flag(false)),
    criticalHitOn: field(orDefault(rollTarget(RANGES.roll), 6)),
    blastAttacks: field(orDefault(whole(RANGES.blastAttacks), 1)),
  },
  'Must look like {"lethalHits": true}',
);

// Stands in for the skill of a weapon with Auto Hits, so that a missing skill is reported along
// with the other fields' errors and not only once they pass.
const SKILL_UNUSED = Symbol("skill unused");
const skill = rollTarget(RANGES.roll, ", or turn on Auto Hits");

export const weaponSchema = z.preprocess(
  (value) =>
    isRecord(value) && isRecord(value.rules) && value.rules.autoHits === true
      ? { ...value, skill: SKILL_UNUSED }
      : value,
  z.strictObject(
    {
      id: z.unknown().optional(),
      attackerId: z.unknown().optional(),
      order: field(orDefault(whole({ min: 0, max: 9_999 }), null)),
      name: field(requiredText(LIMITS.weaponNameLength, "Enter a name")),
      kind: field(choice(["ranged", "melee"])),
      count: field(orDefault(whole(RANGES.weaponCount), null)),
      enabled: field(flag(true)),
      attacks: field(dice),
      skill: field((value) => (value === SKILL_UNUSED ? null : skill(value))),
      strength: field(whole(RANGES.strength)),
      ap: field(orDash(armourPenetration(RANGES.ap), 0)),
      damage: field(dice),
      rules: z.preprocess((value) => value ?? {}, rulesSchema),
    },
    "Must be a weapon with a name and stats",
  ),
);

export type WeaponRules = z.output<typeof rulesSchema>;
export type WeaponDraft = z.output<typeof weaponSchema>;

export interface Weapon extends WeaponDraft {
  id: string;
  attackerId: string;
  order: number;
}
