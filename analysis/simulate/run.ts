// What a run of Simulate starts from, and what it gives.
import type { SimResult, Solution } from "../../engine";
import type { Attacking } from "../../models/attack";
import type { Entrant, UnitPick } from "./picks";
import type { Defender } from "../../models/profile";
import type { ForAll, Setup } from "../../models/setup";
import type { Settings, SimConfig } from "../../models/simulation";

export interface Inputs extends ForAll, Pick<Setup, "tunings"> {
  config: Omit<SimConfig, "attackerIds" | "defenderIds"> &
    Pick<Setup, "sharedPool"> &
    Pick<Settings, "ruleset">;
  attackers: readonly UnitPick[];
  defenders: readonly UnitPick[];
}

/** A pair's figures, without the distributions behind them. */
export type Score = Pick<
  Solution,
  "meanDamage" | "meanSlain" | "wipeChance" | "canWipe" | "roi" | "woundRoi"
>;

export interface Row extends Entrant<Attacking> {
  /** How it differs from the others, in words. */
  notes: string[];
}

export interface Column extends Entrant<Defender>, Pick<Row, "notes"> {
  /** The rows' profiles, with only the re-rolls that they can use against it. */
  attackers: Attacking[];
  /** One for each attacker, then the combined one if there are several. */
  results: SimResult[];
  /** Each attacker against a fresh unit, without sampling noise. Rankings rest on these. */
  alone: Score[];
  /** The few attackers that deal it most wounds, and what they do together. */
  hardest: { rows: Row[]; score: Score };
}

export interface Run {
  inputs: Inputs;
  rows: Row[];
  columns: Column[];
  /** The rule set, the phase and the modifiers for all, in words. */
  assumed: string[];
  /** False if a pair was too large to solve, so that rankings rest on an estimate. */
  exact: boolean;
}
