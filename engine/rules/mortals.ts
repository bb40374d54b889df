// Mortal wounds that come from no weapon.
import type { MortalWounds } from "../../models/ruleValues";
import type { Phase, Situation } from "../../models/simulation";
import { type Scene, rulesetOf } from "../setup/scene";
import { rulesFor } from "../setup/weaponRules";
import type { MortalDamage } from "../types";
import { chancePastFnp } from "./damage";

export interface Mortals extends MortalWounds, Omit<MortalDamage, "mean"> {
  /** Whether they come before melee weapons, where a rule set orders by phase. */
  melee: boolean;
  most: number;
}

export type Stratagem = "grenade" | "tankShock";

const TANK_SHOCK_MAX_WOUNDS = 6;

/** Whether the rule set lets the stratagem be used in this phase. */
export function allowsStratagem(
  stratagem: Stratagem,
  situation: Situation,
  phase = situation.phase,
): boolean {
  return (
    !rulesetOf(situation).ordersByPhase ||
    phase !== (stratagem === "grenade" ? "melee" : "shooting")
  );
}

/** Of the stratagems, only those that are `used`. */
export function mortalsIn(scene: Scene, phase: Phase, used: Pick<Situation, Stratagem>): Mortals[] {
  const { situation, ruleset, attacker, grants } = scene;
  const mortals: Mortals[] = [];
  if (used.grenade && allowsStratagem("grenade", situation, phase)) {
    const name = ruleset.names.grenade;
    mortals.push({
      source: "grenade",
      name,
      dice: 6,
      on: 4,
      each: "1",
      melee: false,
      most: Infinity,
    });
  }
  if (used.tankShock && allowsStratagem("tankShock", situation, phase)) {
    const name = ruleset.names.tankShock;
    const dice = Math.min(attacker.toughness, ruleset.tankShockMaxDice);
    mortals.push({
      source: "tankShock",
      name,
      dice,
      on: 5,
      each: "1",
      melee: true,
      most: TANK_SHOCK_MAX_WOUNDS,
    });
  }
  for (let at = 0; at < grants.length; at++) {
    const { key, value, ability, unmet } = grants[at];
    if (key !== "mortalWounds" || !ability || unmet) continue;
    const melee = ability.kind === "melee";
    if (ability.kind && phase === (melee ? "shooting" : "melee")) continue;
    mortals.push({
      ...(value as MortalWounds),
      source: "ability",
      name: ability.name,
      melee,
      most: Infinity,
    });
  }
  return mortals;
}

/** By line: the chance that one of these wounds gets past Feel No Pain. */
export function mortalsPast(scene: Scene): number[] {
  const rules = rulesFor(null, scene);
  return scene.target.lines.map((line) => chancePastFnp(rules, line, true));
}
