import type { Situation } from "../models/simulation";
import { meanOf } from "./chances";
import { compileMatchup } from "./matchup";
import type { Note } from "./notes";
import type { AttackerInput, DefenderInput, WeaponInput } from "./types";

/** The `…On` fields are the natural rolls needed; null where no die is rolled. */
export interface WeaponExplanation {
  weapon: WeaponInput;
  copies: number;
  hitsOn: number | null;
  woundsOn: number;
  savesOn: number | null;
  invulnerable: boolean;
  notes: Note[];
}

export interface Explanation {
  /** In the order of a result's `weaponStages`. */
  weapons: WeaponExplanation[];
  /** Mean mortal wounds from Grenade and Tank Shock; null when neither is used. */
  stratagemDamage: number | null;
}

export function explain(
  situation: Situation,
  attacker: AttackerInput,
  defender: DefenderInput,
): Explanation {
  const { volleys, stratagems } = compileMatchup(situation, attacker, defender, true);
  return {
    weapons: volleys.map(({ weapon, attacks, hit, wound, save, notes = [] }) => ({
      weapon,
      copies: attacks.copies,
      hitsOn: hit.needs,
      woundsOn: wound.needs,
      savesOn: save.needs,
      invulnerable: save.invulnerable,
      notes,
    })),
    stratagemDamage: stratagems && meanOf(stratagems),
  };
}
