import { type Dice, parseDice } from "../../models/dice";
import type { Boosts, Situation } from "../../models/simulation";
import type { SkipReason } from "../notes";
import type { Differences } from "../rulesets";
import type { DefenderInput, WeaponInput } from "../types";

/** What every rule may consult besides the weapon. */
export interface Context {
  situation: Situation;
  boosts: Boosts;
  ruleset: Differences;
  defender: DefenderInput;
}

export function diceOf(text: string): Dice {
  const dice = parseDice(text);
  if (!dice) throw new Error(`"${text}" is not a dice expression`);
  return dice;
}

/** Why cover does not protect against this weapon; null when it does. */
export function coverBypass(weapon: WeaponInput, context: Context): SkipReason | null {
  if (!context.situation.inCover) return "notInCover";
  if (weapon.kind === "melee") return "meleeWeapon";
  return weapon.rules.ignoresCover || context.boosts.ignoresCover ? "coverIgnored" : null;
}

/** The chance that a wound gets past Feel No Pain. */
export function chancePastFnp(fnp: number): number {
  return (fnp - 1) / 6;
}
