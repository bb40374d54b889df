import { zeros } from "./chances";
import type { Chances, DefenderInput } from "./types";

/** Differences smaller than this are rounding error. */
export const ROUNDING = 1e-9;

/** Adds `byDamage` into `bySlain`, for a unit that had lost `woundsLost`. */
export function addSlain(
  bySlain: Chances,
  byDamage: Chances,
  woundsLost: number,
  perModel: number,
): void {
  const hurt = woundsLost % perModel;
  for (let dealt = 0; dealt < byDamage.length; dealt++) {
    bySlain[((hurt + dealt) / perModel) | 0] += byDamage[dealt];
  }
}

export function slainFrom(byDamage: Chances, woundsLost: number, perModel: number): Chances {
  const bySlain = zeros(Math.floor(((woundsLost % perModel) + byDamage.length - 1) / perModel) + 1);
  addSlain(bySlain, byDamage, woundsLost, perModel);
  return bySlain;
}

/** The points' worth of `models` as a percentage of the attacker's points. */
export function returnOn(
  points: number | null,
  models: number,
  defender: DefenderInput,
): number | null {
  if (!points || typeof defender.points !== "number") return null;
  return (100 * models * defender.points) / defender.models / points;
}

export function wasted(damage: number, removed: number): number {
  return damage - removed > ROUNDING ? damage - removed : 0;
}
