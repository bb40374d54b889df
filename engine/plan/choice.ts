// One attacker's options, weighed against a plan that it has been taken out of.
import type { Task } from "../types";
import { type Attack, type Front, attackOn } from "./front";
import { type Teams, byPlace } from "./regroup";
import { worthOfAttacks } from "./sketch";
import { NO_GAIN } from "./worth";

/** What each further attack must add to be worth the trouble. */
export const SPLIT_COST = 5;

/** Some of an attacker's weapons, or null for all, and the front that they fire at. */
export interface Share {
  at: number;
  weaponIds: string[] | null;
}

export interface Choice {
  fronts: Front[];
  teams: Teams;
  place: number;
  /** The best option so far. Its first share has the stratagems and mortal wounds. */
  shares: Share[];
  gain: number;
}

export function* teamWith(
  { fronts, teams, place }: Choice,
  { at, weaponIds }: Share,
  isFirst: boolean,
): Task<Attack[]> {
  return [...teams[at], yield* attackOn(fronts[at], place, weaponIds, isFirst)].sort(byPlace);
}

export function* gainOf(choice: Choice, share: Share, isFirst: boolean): Task<number> {
  const front = choice.fronts[share.at];
  const without = yield* worthOfAttacks(front, choice.teams[share.at]);
  return (yield* worthOfAttacks(front, yield* teamWith(choice, share, isFirst))) - without;
}

/** Gives what the option adds, less the cost of splitting, and keeps it if it is the best yet. */
export function* consider(choice: Choice, shares: Share[]): Task<number> {
  let gain = -SPLIT_COST * (shares.length - 1);
  for (const share of shares) gain += yield* gainOf(choice, share, share === shares[0]);
  if (gain > choice.gain + NO_GAIN) Object.assign(choice, { shares, gain });
  return gain;
}
