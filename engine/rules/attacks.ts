import type { Rules } from "../../models/rules";
import { convolve } from "../maths/chances";
import type { Scene } from "../setup/scene";
import type { WeaponInput } from "../types";
import { type Amount, amount, amountOf } from "./dice";

export interface AttackOdds {
  copies: number;
  /** The attacks of one copy. */
  each: Amount;
  /** What all copies together add for each Blast group. */
  perBlastGroup: number;
}

/** Blast adds attacks for each full group of five models. */
export function blastGroups(models: number): number {
  return Math.floor(models / 5);
}

function changed({ least, chances, parts }: Amount, change: number): Amount {
  const belowOne = Math.min(1 - least - change, chances.length - 1);
  if (belowOne < 0) return amount(least + change, chances, parts);
  const one = chances.slice(0, belowOne + 1).reduce((sum, chance) => sum + chance);
  return amount(1, [one, ...chances.slice(belowOne + 1)]);
}

export function attackOdds(weapon: WeaponInput, rules: Rules, scene: Scene): AttackOdds {
  const copies = weapon.count ?? scene.attacker.models;
  let each = amountOf(weapon.attacks);
  if (rules.attacksMod !== 0) each = changed(each, rules.attacksMod);
  if (rules.rapidFire && scene.situation.halfRange) {
    const extra = amountOf(rules.rapidFire);
    each = amount(each.least + extra.least, convolve(each.chances, extra.chances), [
      ...each.parts,
      ...extra.parts,
    ]);
  }
  return { copies, each, perBlastGroup: rules.blast ? copies * rules.blastAttacks : 0 };
}

/** The attacks that are made whatever the dice show. */
export function fixedAttacks({ copies, each, perBlastGroup }: AttackOdds, groups: number): number {
  return copies * each.least + perBlastGroup * groups;
}
