import type { Ability } from "../models/ability";
import type { Attacker, Defending } from "../models/profile";
import type { AttackReroll, Phase, Situation } from "../models/simulation";
import type { Weapon, WeaponRules } from "../models/weapon";

type Needing<T, K extends keyof T> = Pick<T, K> & Partial<T>;

// The engine takes stored profiles as they are, and plainer objects without the optional fields.
export type WeaponInput = Needing<
  Omit<Weapon, "rules">,
  "id" | "name" | "attacks" | "skill" | "strength" | "ap" | "damage"
> & { rules: Partial<WeaponRules> };

/** Judged as each attacker starts. */
export type TargetCondition = "targetBelowStarting" | "targetBelowHalf";

export type AbilityInput = Needing<Ability, "name">;

type Body = "name" | "models" | "toughness";
export type GroupInput = Needing<Defending["groups"][number], Body | "save" | "woundsPerModel">;

export type AttackerInput = Needing<Omit<Attacker, "weapons" | "abilities">, "id" | Body> & {
  weapons: WeaponInput[];
  abilities?: AbilityInput[];
  /** This attacker's own circumstances, laid key by key over those that all attackers share. */
  situation?: Situation;
};

export type DefenderInput = Needing<
  Omit<Defending, "groups" | "abilities">,
  "id" | Body | "save" | "woundsPerModel"
> & { groups?: GroupInput[]; abilities?: AbilityInput[] };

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

/** Mortal wounds that come from no weapon: their mean after Feel No Pain, before overkill. */
export interface MortalDamage {
  source: "grenade" | "tankShock" | "ability";
  /** The ability's name, or the stratagem's in this rule set. */
  name: string;
  mean: number;
}

export interface GroupLosses {
  meanSlain: number;
  wipeChance: number;
}

/** What one attacker did, once its phase, its either/or weapons and the stratagems were settled. */
export interface Played {
  attackerId: string;
  phase: Phase;
  /** The weapons that attacked, in the order of `weaponStages`. */
  weaponIds: string[];
  /** Laid over the attacker's situation, this has it spend the same by itself. */
  spent: {
    grenade: boolean;
    tankShock: boolean;
    cpSaveReroll: boolean;
    rerollWeaponId: string | null;
    cpAttackReroll: AttackReroll | null;
  };
}

export interface Figures {
  meanDamage: number;
  meanSlain: number;
  wipeChance: number;
  /** False only when no roll of the dice could wipe the unit. */
  canWipe: boolean;
  roi: number | null;
  /** As `roi`, counting each wound as its share of its model's points. */
  woundRoi: number | null;
  /** The points removed, counting wounds; null when the defender has no points. */
  woundPoints: number | null;
  /** For a mixed unit: each stat line's losses, the defender's own first. */
  groups?: GroupLosses[];
  /** The phase that was played, which settles "stronger". Null for several attackers. */
  phase: Phase | null;
  /** One for each attacker in the result, in order. */
  played: Played[];
  stageMeans: StageMeans;
  /** The stages of each attacking weapon, in order. Empty for several attackers. */
  weaponStages: StageMeans[];
  mortalDamage: MortalDamage[];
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
