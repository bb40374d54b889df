// Which of a weapon's rolls a command point could change.
import { NO_SAVE } from "../models/limits";
import type { AttackReroll } from "../models/simulation";
import { saveableChance, woundOdds } from "./rules/wound";
import type { Volley } from "./volley";

function woundRolls({ weapon, rules, scene }: Volley) {
  return scene.target.lines.map(({ toughness }) => woundOdds(weapon, rules, toughness, scene));
}

export function canRerollSave(volley: Volley): boolean {
  const { rules, defences } = volley;
  const saveable =
    rules.lethalHits || woundRolls(volley).some((wound) => saveableChance(wound, rules) > 0);
  return saveable && defences.some(({ saveOn }) => saveOn < NO_SAVE);
}

export function rerollableRolls(volley: Volley): AttackReroll["roll"][] {
  const spare = {
    hit: volley.hit.spare > 0,
    wound: woundRolls(volley).some((wound) => wound.spare > 0),
    damage: volley.defences[0].damage.lowRoll > 0,
  };
  return (["hit", "wound", "damage"] as const).filter((roll) => spare[roll]);
}
