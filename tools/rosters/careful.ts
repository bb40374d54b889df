// Compares each unit's default figures with those that a careful player would count.
import { type AttackerInput, type DefenderInput, solve } from "../../engine";
import type { Library } from "../../models/profile";
import { fieldedIn } from "./fielded";

export interface CarefulUnit {
  unit: string;
  /** Mean wounds dealt to infantry and to a vehicle, and taken from a gun and from a blade. */
  attack: number[];
  defence: number[];
  why?: string;
}

const TOLERANCE = 0.05;
const BODY = { id: "target", name: "Target", save: 3 };
const TARGETS: DefenderInput[] = [
  { ...BODY, models: 10, toughness: 5, woundsPerModel: 2, keywords: ["INFANTRY"] },
  { ...BODY, models: 1, toughness: 10, woundsPerModel: 24, keywords: ["VEHICLE"] },
];
const WEAPON = {
  id: "weapon",
  name: "Weapon",
  attacks: "4",
  skill: 3,
  strength: 12,
  ap: 3,
  damage: "2",
};
const THREATS = (["ranged", "melee"] as const).map((kind): AttackerInput => ({
  id: "threat",
  name: "Threat",
  models: 1,
  toughness: 4,
  weapons: [{ ...WEAPON, kind, rules: {} }],
}));

function meanWounds(attacker?: AttackerInput, defender?: DefenderInput): number {
  if (!attacker || !defender) return 0;
  return solve({ ruleset: "eleventh", phase: "stronger" }, attacker, defender).meanDamage;
}

/** A line for each unit that is more than 5% off on some figure. */
export function figureFaults(library: Library, labelled: CarefulUnit[]): string[] {
  const { attackers, defenders } = fieldedIn(library);
  const shown = (figures: number[]): string => figures.map((each) => each.toFixed(2)).join(", ");
  return labelled.flatMap(({ unit, attack, defence, why = "" }) => {
    const attacker = attackers.find(({ name }) => name === unit);
    const defender = defenders.find(({ name }) => name === unit);
    const want = [...attack, ...defence];
    const got = [
      ...TARGETS.map((target) => meanWounds(attacker, target)),
      ...THREATS.map((threat) => meanWounds(threat, defender)),
    ];
    const isClose = want.every((figure, at) => Math.abs(got[at] - figure) <= TOLERANCE * figure);
    return isClose ? [] : `${unit}: want ${shown(want)}; got ${shown(got)}. ${why}`;
  });
}
