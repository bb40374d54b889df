import type { Game } from "../../../models/game";
import { quickProfile } from "../../../models/game/quick";
import { hasMeleeWeapon } from "../../../models/profile";

/** Whether a quick unit of either side has a melee weapon. */
export function hasQuickMelee({ ledgers }: Game): boolean {
  return Object.values(ledgers).some(({ quick }) => quick.map(quickProfile).some(hasMeleeWeapon));
}
