import type { Ruleset } from "../../models/simulation";

export interface Differences {
  /** Ranged weapons attack before melee ones, each after its own mortal wounds and Blast count. */
  ordersByPhase: boolean;
  /** In a shared pool each stratagem is used once in all. */
  stratagemsOnce: boolean;
  names: { grenade: string; tankShock: string };
  tankShockMaxDice: number;
  coverAffects: "save" | "skill";
  stealthIsCover: boolean;
  psychicIgnoresPenalties: boolean;
  /** Under Overwatch and indirect fire. */
  blindShotsReroll: boolean;
  indirect: { hitMod: number; lowestHit: number; lowestStationaryHit: number };
  rerollsHitsAfterModifiers: boolean;
  lethalIsOptional: boolean;
  devastatingCarriesOver: boolean;
  halvesMelta: boolean;
  toughnessPerWeapon: boolean;
  sortsSaves: boolean;
}

export const RULESETS: Record<Ruleset, Differences> = {
  classic: {
    ordersByPhase: false,
    stratagemsOnce: false,
    names: { grenade: "Grenade", tankShock: "Tank Shock" },
    tankShockMaxDice: 6,
    coverAffects: "save",
    stealthIsCover: false,
    psychicIgnoresPenalties: false,
    blindShotsReroll: true,
    indirect: { hitMod: -1, lowestHit: 4, lowestStationaryHit: 4 },
    rerollsHitsAfterModifiers: false,
    lethalIsOptional: false,
    devastatingCarriesOver: true,
    halvesMelta: false,
    toughnessPerWeapon: false,
    sortsSaves: false,
  },
  eleventh: {
    ordersByPhase: true,
    stratagemsOnce: true,
    names: { grenade: "Explosives", tankShock: "Crushing Impact" },
    tankShockMaxDice: Infinity,
    coverAffects: "skill",
    stealthIsCover: true,
    psychicIgnoresPenalties: true,
    blindShotsReroll: false,
    indirect: { hitMod: 0, lowestHit: 6, lowestStationaryHit: 4 },
    rerollsHitsAfterModifiers: true,
    lethalIsOptional: true,
    devastatingCarriesOver: false,
    halvesMelta: true,
    toughnessPerWeapon: true,
    sortsSaves: true,
  },
};
