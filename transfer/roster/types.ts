import type { Drafts } from "../../models/profile";

export type Edition = 10 | 11;

/** One army, as read from a list builder's file. Every profile has `army` set to `name`. */
export interface Roster extends Drafts {
  name: string;
  edition: Edition;
  points: number | null;
  /** Every unit, also the invalid. `name` is `datasheet`, numbered where there are several. */
  units: { name: string; datasheet: string; fileId: string }[];
  /** What was guessed or left out. */
  remarks: { unit: string; text: string }[];
  /** Units that did not arrive. */
  invalid: { name: string; reason: string }[];
}
