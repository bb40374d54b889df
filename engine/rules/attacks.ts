import type { Rules } from "../../models/rules";
import { convolve } from "../maths/chances";
import type { Scene } from "../setup/scene";
import type { WeaponInput } from "../types";
import { type Amount, amount, amountOf } from "./dice";

export interface AttackOdds {
  /** The fewest attacks and their mean, before Blast. */
  least: number;
  mean: number;
  /** The weapons that roll for more, with the attacks of one copy. */
  rolled: { copies: number; each: Amount }[];
  /** What all copies together add for each Blast group. */
  perBlastGroup: number;
}

const NOT_ROLLED: never[] = [];

export function copiesOf(weapon: WeaponInput, { attacker }: Scene): number {
  return weapon.count ?? attacker.models;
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
  const copies = copiesOf(weapon, scene);
  let each = amountOf(weapon.attacks);
  if (rules.attacksMod !== 0) each = changed(each, rules.attacksMod);
  if (rules.rapidFire && scene.situation.halfRange) {
    const extra = amountOf(rules.rapidFire);
    each = amount(each.least + extra.least, convolve(each.chances, extra.chances), [
      ...each.parts,
      ...extra.parts,
    ]);
  }
  return {
    least: copies * each.least,
    mean: copies * each.mean,
    rolled: each.chances.length > 1 ? [{ copies, each }] : NOT_ROLLED,
    perBlastGroup: rules.blast ? copies * rules.blastAttacks : 0,
  };
}

export function attacksTogether(first: AttackOdds, second: AttackOdds): AttackOdds {
  return {
    least: first.least + second.least,
    mean: first.mean + second.mean,
    rolled: [...first.rolled, ...second.rolled],
    perBlastGroup: first.perBlastGroup + second.perBlastGroup,
  };
}

/** The attacks that are made whatever the dice show. */
export function fixedAttacks({ least, perBlastGroup }: AttackOdds, groups: number): number {
  return least + perBlastGroup * groups;
}
