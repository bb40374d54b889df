import { z } from "zod";
import {
  armourPenetration,
  dice,
  field,
  flag,
  isRecord,
  oneOf,
  optionalText,
  orDash,
  orDefault,
  requiredText,
  rollTarget,
  whole,
} from "./fields";
import { keywordTest } from "./keywordTest";
import { LIMITS, RANGES } from "./limits";
import { shapeOf } from "./ruleShapes";

export const WEAPON_KINDS = ["ranged", "melee"] as const;
export type WeaponKind = (typeof WEAPON_KINDS)[number];

export const rulesSchema = z.strictObject(shapeOf("weapon"), 'Must look like {"lethalHits": true}');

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
      kind: field(orDefault(oneOf(WEAPON_KINDS), "ranged" as const)),
      count: field(orDefault(whole(RANGES.weaponCount), null)),
      /** The stat line of its unit that carries it, the defender's own being 0. Null: any model. */
      line: field(orDefault(whole({ min: 0, max: LIMITS.groups }), null)),
      enabled: field(flag(true)),
      choice: field(optionalText(LIMITS.weaponNameLength)),
      against: field(orDefault(keywordTest, null)),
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
