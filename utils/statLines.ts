// Profiles as players write them.
import type { Note, RuleName } from "../engine";
import { NO_SAVE } from "../models/limits";
import { type Defender, type Profile, isAttacker } from "../models/profile";
import type { Weapon, WeaponRules } from "../models/weapon";
import { counted, formatCount } from "./format";
import { ruleTitle } from "./ruleWording";

export function formatRoll(roll: number | null, suffix = "+"): string {
  return roll === null || roll >= NO_SAVE ? "None" : `${roll}${suffix}`;
}

export function weaponLine({
  attacks,
  skill,
  strength,
  ap,
  damage,
}: Pick<Weapon, "attacks" | "skill" | "strength" | "ap" | "damage">): string {
  const hits = skill === null ? "Auto" : `${skill}+`;
  return `A ${attacks} · ${hits} · S ${strength} · AP ${-ap || 0} · D ${damage}`;
}

export function ruleTitles(rules: WeaponRules): string[] {
  const values: Partial<Record<RuleName, Note["value"] | boolean | null>> = {
    autoHits: rules.autoHits,
    blast: rules.blast && rules.blastAttacks,
    rapidFire: rules.rapidFire,
    heavy: rules.heavy,
    hitMod: rules.hitMod,
    rerollHits: rules.rerollHits,
    criticalHitOn: rules.criticalHitOn < 6 && rules.criticalHitOn,
    lethalHits: rules.lethalHits,
    sustainedHits: rules.sustainedHits,
    lance: rules.lance,
    woundMod: rules.woundMod,
    rerollWounds: rules.rerollWounds,
    twinLinked: rules.twinLinked,
    devastatingMortal: rules.devastatingWounds,
    ignoresCover: rules.ignoresCover,
    melta: rules.melta,
  };
  return [
    ...Object.entries(values).flatMap(([rule, value]) =>
      value && value !== "none"
        ? ruleTitle({ rule: rule as RuleName, value: value === true ? undefined : value })
        : [],
    ),
    ...rules.anti.map(({ keyword, threshold }) =>
      ruleTitle({ rule: "anti", keyword, value: threshold }),
    ),
  ];
}

export const DEFENCES = [
  "minusOneDamage",
  "halfDamage",
  "minusOneToHit",
  "minusOneToWound",
] as const;

export function defenderLine(defender: Defender): string {
  const { toughness, save, invuln, woundsPerModel, fnp } = defender;
  const saves = [save < NO_SAVE && `${save}+`, invuln && `${invuln}++`].filter(Boolean).join("/");
  return [`T${toughness}`, saves, `W${woundsPerModel}`, fnp && `FNP ${fnp}+`]
    .filter(Boolean)
    .join(" · ");
}

export function profileLine(profile: Profile): string {
  const rest = isAttacker(profile)
    ? counted(profile.weapons.length, "weapon")
    : defenderLine(profile);
  return `${counted(profile.models, "model")} · ${rest}`;
}

export function formatPoints(points: number | null): string {
  return points === null ? "" : `${formatCount(points)} pts`;
}
