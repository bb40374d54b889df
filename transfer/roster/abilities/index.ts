import type { Ability } from "../../../models/ability";
import type { AbilitySource } from "./source";

export type { AbilitySource };

export function readAbility(_source: AbilitySource): { attacker: Ability[]; defender: Ability[] } {
  return { attacker: [], defender: [] };
}
