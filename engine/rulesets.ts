import type { Ruleset } from "../models/simulation";

export interface Differences {
  coverAffects: "save" | "skill";
  devastatingCarriesOver: boolean;
  tankShockMaxDice: number;
  rerollsHitsAfterModifiers: boolean;
  halvesMelta: boolean;
}

export const RULESETS: Record<Ruleset, Differences> = {
  classic: {
    coverAffects: "save",
    devastatingCarriesOver: true,
    tankShockMaxDice: 6,
    rerollsHitsAfterModifiers: false,
    halvesMelta: false,
  },
  eleventh: {
    coverAffects: "skill",
    devastatingCarriesOver: false,
    tankShockMaxDice: Infinity,
    rerollsHitsAfterModifiers: true,
    halvesMelta: true,
  },
};
