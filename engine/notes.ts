export type RuleName =
  | "blast"
  | "rapidFire"
  | "autoHits"
  | "hitMod"
  | "hitBoost"
  | "heavy"
  | "minusOneToHit"
  | "hitCap"
  | "criticalHitOn"
  | "rerollHits"
  | "lethalHits"
  | "sustainedHits"
  | "woundMod"
  | "woundBoost"
  | "lance"
  | "minusOneToWound"
  | "woundCap"
  | "anti"
  | "twinLinked"
  | "rerollWounds"
  | "devastatingMortal"
  | "devastatingSingle"
  | "apBoost"
  | "coverSkill"
  | "coverSave"
  | "ignoresCover"
  | "invuln"
  | "saveReroll"
  | "melta"
  | "halfDamage"
  | "minusOneDamage"
  | "fnp";

export type SkipReason =
  | "smallUnit"
  | "notHalfRange"
  | "notStationary"
  | "notCharged"
  | "noHitRoll"
  | "lacksKeyword"
  | "betterAnti"
  | "strongerReroll"
  | "notInCover"
  | "meleeWeapon"
  | "coverIgnored"
  | "goodArmour"
  | "worstSkill"
  | "invulnAsGood"
  | "armourAsGood"
  | "noSave"
  | "heldBack"
  | "damageIsOne"
  | "apIsZero";

/** What a rule did to one weapon's attack. `skipped` says why it did nothing. */
export interface Note {
  rule: RuleName;
  skipped: SkipReason | null;
  value?: number | string;
  keyword?: string;
}

/** Absent unless an explanation is wanted, so that solving pays nothing for notes. */
export type Notes = Note[] | undefined;
