import { addCapped, successChances, thin } from "../chances";
import type { Chances } from "../types";
import { type Context, chancePastFnp } from "./context";

const NOTHING: Chances = [1];
const GRENADE = successChances(6, 3 / 6);
const TANK_SHOCK_MAX_WOUNDS = 6;

/** The mortal wounds of Grenade and Tank Shock after Feel No Pain; null when neither is used. */
export function stratagemOdds(toughness: number, context: Context): Chances | null {
  const { grenade, tankShock } = context.situation;
  if (!grenade && !tankShock) return null;
  let chances = grenade ? GRENADE : NOTHING;
  if (tankShock) {
    const dice = Math.min(toughness, context.ruleset.tankShockMaxDice);
    const shock = addCapped(successChances(dice, 2 / 6), NOTHING, TANK_SHOCK_MAX_WOUNDS);
    chances = addCapped(chances, shock, Infinity);
  }
  const { fnp } = context.defender;
  return fnp ? thin(chances, chancePastFnp(fnp)) : chances;
}
