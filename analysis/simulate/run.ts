// What a run of Simulate starts from, and what it gives.
import type { SimResult, Solution } from "../../engine";
import type { Combatant } from "../../models/army";
import type { Attacking, Attack } from "../../models/attack";
import type { Defender } from "../../models/profile";
import type { ForAll, Setup } from "../../models/setup";
import type { Settings } from "../../models/simulation";
import type { Orders } from "../attack";
import type { UnitPick } from "./picks";
import type { Rivalry } from "./verdicts/rivals";

export interface Inputs extends ForAll, Pick<Setup, "tunings"> {
  config: Pick<Setup, "phase" | "sharedPool" | "iterations" | "seed"> & Pick<Settings, "ruleset">;
  attackers: readonly UnitPick[];
  defenders: readonly UnitPick[];
}

/** A pair's figures, without the distributions behind them. */
export type Score = Pick<
  Solution,
  "meanDamage" | "meanSlain" | "wipeChance" | "canWipe" | "roi" | "woundRoi"
>;

export interface Row extends UnitPick, Combatant {
  profile: Attacking;
  orders: Orders;
  /** How it differs from the others, in words. */
  notes: string[];
}

export interface Column extends UnitPick, Combatant, Pick<Row, "notes"> {
  profile: Defender;
  /** Of all the rows. */
  attack: Attack;
  /** One for each attacker, then the list's combined one if there are several. Copies are not in it. */
  results: SimResult[];
  /** Each attacker against a fresh unit, without sampling noise. Rankings rest on these. */
  alone: Score[];
  /** The same for the squads that are compared without their leaders. */
  squads: Map<Row, Score>;
  /** By row, then by its unit's parts: the share of the target that one attack removes. */
  paces: number[][];
}

export interface Run {
  inputs: Inputs;
  rows: Row[];
  columns: Column[];
  rivalries: Rivalry[];
  /** The rule set, the phase and the modifiers for all, in words. */
  assumed: string[];
  /** False if a pair was too large to solve, so that rankings rest on an estimate. */
  exact: boolean;
}

/** A cell of the results grid. A null attacker is the combined cell. */
export interface Cell {
  attackerId: string | null;
  defenderId: string;
}
