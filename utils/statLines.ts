// Profiles as players write them.
import { activeRules, titleOf } from "../models/activeRules";
import { NO_SAVE } from "../models/limits";
import { type Defender, type Profile, isAttacker } from "../models/profile";
import { type Rules, keysOn } from "../models/rules";
import type { Weapon } from "../models/weapon";
import { counted, formatCount } from "./format";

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

export function ruleTitles(rules: Partial<Rules>): string[] {
  return activeRules(rules).map(titleOf);
}

export const DEFENCES = keysOn("defender");

export function defenderLine(defender: Defender): string {
  const { toughness, save, invuln, woundsPerModel, fnp } = defender;
  const saves = [save < NO_SAVE && `${save}+`, invuln && `${invuln}++`].filter(Boolean).join("/");
  return [`T${toughness}`, saves, `W${woundsPerModel}`, fnp && `FNP ${fnp}+`]
    .filter(Boolean)
    .join(" · ");
}

export function profileLine(profile: Profile): string {
  if (isAttacker(profile)) {
    return `${counted(profile.models, "model")} · ${counted(profile.weapons.length, "weapon")}`;
  }
  const { groups } = profile;
  const models = groups.reduce((sum, group) => sum + group.models, profile.models);
  const mixed = groups.length > 0 ? ` · ${groups.length + 1} stat lines` : "";
  return `${counted(models, "model")} · ${defenderLine(profile)}${mixed}`;
}

export function formatPoints(points: number | null): string {
  return points === null ? "" : `${formatCount(points)} pts`;
}
