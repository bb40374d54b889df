import type { Condition } from "../../models/ability";
import type { RuleKey } from "../../models/rules";
import type { Origin } from "../setup/scene";

/** What a note can be about besides the rules of the table. */
export type Circumstance = "overwatch" | "indirect" | "saveReroll" | "attackReroll";
export type RuleName = RuleKey | Circumstance;

/** A condition stands for its not being met. */
export type SkipReason =
  | Condition
  | "failsTest"
  | "smallUnit"
  | "noHitRoll"
  | "alreadyGiven"
  | "notInCover"
  | "meleeWeapon"
  | "coverIgnored"
  | "goodArmour"
  | "invulnAsGood"
  | "armourAsGood"
  | "noSave"
  | "heldBack"
  | "damageIsOne"
  | "bestRoll"
  | "declined"
  | "noCharacter"
  | "nothingToReroll"
  | "unchanged";

/** What a rule did to one weapon's attack. It applied only if it changed a roll. */
export interface Note {
  rule: RuleName;
  value: unknown;
  origin: Origin;
  /** The ability that gave it, or the stat lines that have it where others don't. */
  source: string | null;
  skipped: SkipReason | null;
  /** The keyword test that failed, the save that cover left alone, or what cover affects. */
  detail?: string | number;
}
