import type { ArmyRule } from "../../models/army/armyRule";
import type { Drafts } from "../../models/profile";

export type Edition = 10 | 11;

/** One army, as read from a list builder's file. Every profile has `army` set to `name`. */
export interface Roster extends Drafts {
  name: string;
  edition: Edition;
  points: number | null;
  /** Every unit, also the invalid. `name` is `datasheet`, numbered where there are several. */
  units: { name: string; datasheet: string; fileId: string }[];
  /** The army's and the detachment's rules, and what units give to others. A `bearer` is a unit's `name`. */
  rules: ArmyRule[];
  /** For each unit that can join others and is not attached, the units that its text names. */
  mayLead: Record<string, string[]>;
  /** What was guessed or left out. */
  remarks: { unit: string; text: string }[];
  /** Units that did not arrive. */
  invalid: { name: string; reason: string }[];
}
