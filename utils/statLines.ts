// Profiles as players write them.
import { activeRules, titleOf } from "../models/activeRules";
import { NO_SAVE } from "../models/limits";
import { type Defender, type Group, type Profile, isAttacker, modelCount } from "../models/profile";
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

export function defenderLine(defender: Defender | Group): string {
  const { toughness, save, invuln, woundsPerModel, fnp } = defender;
  const saves = [save < NO_SAVE && `${save}+`, invuln && `${invuln}++`].filter(Boolean).join("/");
  return [`T${toughness}`, saves, `W${woundsPerModel}`, fnp && `FNP ${fnp}+`]
    .filter(Boolean)
    .join(" · ");
}

export function profileLine(profile: Profile): string {
  const models = counted(modelCount(profile), "model");
  if (isAttacker(profile)) return `${models} · ${counted(profile.weapons.length, "weapon")}`;
  const lines = profile.groups.length + 1;
  return `${models} · ${defenderLine(profile)}${lines > 1 ? ` · ${lines} stat lines` : ""}`;
}

export function formatPoints(points: number | null): string {
  return points === null ? "" : `${formatCount(points)} pts`;
}
