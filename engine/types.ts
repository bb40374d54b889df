import type { Attacker, Defender } from "../models/profile";
import type { Weapon, WeaponRules } from "../models/weapon";

type WithOptional<T, K extends keyof T> = Omit<T, K> & Partial<Pick<T, K>>;

// The engine takes stored profiles as they are, and plainer objects without the optional fields.
export type WeaponInput = WithOptional<Omit<Weapon, "rules">, "kind" | "count" | "enabled"> & {
  rules: Partial<WeaponRules>;
};
export type AttackerInput = Omit<Attacker, "weapons"> & { weapons: WeaponInput[] };
export type DefenderInput = WithOptional<Defender, "minusOneToHit" | "minusOneToWound">;

/** Chances, or counts of iterations, indexed by amount. */
export type Chances = number[];

export type Rng = () => number;

/** Work that can pause. Each yield is the share of the whole done since the last, or 0. */
export type Task<T> = Generator<number, T, void>;

export interface StageMeans {
  attacks: number;
  hits: number;
  wounds: number;
  unsaved: number;
  damage: number;
}

export interface Figures {
  meanDamage: number;
  meanSlain: number;
  wipeChance: number;
  /** False only when no roll of the dice could wipe the unit. */
  canWipe: boolean;
  roi: number | null;
  /** As `roi`, counting each wound as its share of the unit's points. */
  woundRoi: number | null;
  stageMeans: StageMeans;
  /** The stages of each attacking weapon, in order. Empty in a combined result. */
  weaponStages: StageMeans[];
  /** Mean damage lost to overkill. */
  wastedDamage: number;
}

export interface SimResult extends Figures {
  /** Null in the combined result of all attackers. */
  attackerId: string | null;
  defenderId: string;
  damageHistogram: number[];
  slainHistogram: number[];
  /** In a combined result, the mean wounds that each attacker removed. */
  shares?: number[];
}

export interface Solution extends Figures {
  exact: boolean;
  damageChances: Chances;
  slainChances: Chances;
}
