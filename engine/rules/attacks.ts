import type { Notes } from "../notes";
import type { WeaponInput } from "../types";
import { type Context, diceOf } from "./context";

/** The attacks of all copies of a weapon together. */
export interface AttackOdds {
  copies: number;
  fixed: number;
  d3s: number;
  d6s: number;
  perBlastGroup: number;
}

/** Blast adds attacks for each full group of five models. */
export function blastGroups(defender: Context["defender"], woundsLost: number): number {
  return Math.floor((defender.models - Math.floor(woundsLost / defender.woundsPerModel)) / 5);
}

function addDice(odds: AttackOdds, text: string): void {
  const dice = diceOf(text);
  odds.fixed += odds.copies * dice.flat;
  if (dice.sides === 3) odds.d3s += odds.copies * dice.count;
  else odds.d6s += odds.copies * dice.count;
}

export function attackOdds(
  weapon: WeaponInput,
  models: number,
  groups: number,
  context: Context,
  notes: Notes,
): AttackOdds {
  const { blast, blastAttacks = 1, rapidFire } = weapon.rules;
  const copies = weapon.count ?? models;
  const odds = { copies, fixed: 0, d3s: 0, d6s: 0, perBlastGroup: 0 };
  addDice(odds, weapon.attacks);
  if (blast) {
    odds.perBlastGroup = copies * blastAttacks;
    notes?.push({ rule: "blast", value: blastAttacks, skipped: groups ? null : "smallUnit" });
  }
  if (rapidFire) {
    const { halfRange } = context.situation;
    if (halfRange) addDice(odds, rapidFire);
    notes?.push({
      rule: "rapidFire",
      value: rapidFire,
      skipped: halfRange ? null : "notHalfRange",
    });
  }
  return odds;
}

/** The attacks that are made whatever the dice show. */
export function fixedAttacks(odds: AttackOdds, groups: number): number {
  return odds.fixed + odds.perBlastGroup * groups;
}
