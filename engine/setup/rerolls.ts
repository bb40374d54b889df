// Which of a weapon's rolls a command point could change.
import { NO_SAVE } from "../../models/limits";
import type { AttackReroll } from "../../models/simulation";
import { saveableChance } from "../rules/wound";
import type { Volley } from "./volley";

export function canRerollSave({ rules, defences }: Volley): boolean {
  const saveable =
    rules.lethalHits || defences.some(({ wound }) => saveableChance(wound, rules) > 0);
  return saveable && defences.some(({ saveOn }) => saveOn < NO_SAVE);
}

export function rerollableRolls(volley: Volley): AttackReroll["roll"][] {
  const spare = {
    hit: volley.hit.spare > 0,
    wound: volley.defences.some(({ wound }) => wound.spare > 0),
    damage: volley.defences[0].damage.lowRoll > 0,
  };
  return (["hit", "wound", "damage"] as const).filter((roll) => spare[roll]);
}
