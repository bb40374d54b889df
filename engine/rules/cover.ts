import type { Rules } from "../../models/rules";
import type { Scene } from "../setup/scene";
import type { WeaponInput } from "../types";

export function isInCover(
  weapon: WeaponInput,
  rules: Rules,
  { situation, ruleset }: Scene,
): boolean {
  if (weapon.kind === "melee" || rules.ignoresCover) return false;
  return rules.cover || situation.indirect === true || (rules.stealth && ruleset.stealthIsCover);
}
