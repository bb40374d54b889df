import type { Reroll, SustainedHits } from "./weapon";

export type Ruleset = "classic" | "eleventh";
export type Phase = "all" | "shooting" | "melee";

/** Rules granted to every weapon, as an aura or a stratagem would. */
export interface Boosts {
  hitMod?: number;
  woundMod?: number;
  apMod?: number;
  rerollHits?: Reroll;
  rerollWounds?: Reroll;
  lethalHits?: boolean;
  sustainedHits?: SustainedHits;
  devastatingWounds?: boolean;
  ignoresCover?: boolean;
  criticalHitOn?: number;
}

/** The circumstances of an attack. Whatever is absent is off, `classic` or `all`. */
export interface Situation {
  inCover?: boolean;
  grenade?: boolean;
  tankShock?: boolean;
  cpSaveReroll?: boolean;
  rerollWeaponId?: string | null;
  halfRange?: boolean;
  stationary?: boolean;
  charged?: boolean;
  phase?: Phase;
  ruleset?: Ruleset;
  boosts?: Boosts;
  /** By defender id. */
  woundsLost?: Record<string, number>;
}

/** A weapon is held for only while the re-roll is on, so that no hidden choice lingers. */
export function withChanges<T extends Situation>(situation: T, changes: Partial<T>): T {
  const next = { ...situation, ...changes };
  return next.cpSaveReroll ? next : { ...next, rerollWeaponId: null };
}

export interface SimConfig extends Situation {
  attackerIds: string[];
  defenderIds: string[];
  iterations: number;
  seed: number;
  /** False: each attacker meets a fresh unit. The combined result always shares one. */
  sharedPool?: boolean;
}

export interface Settings {
  defaultIterations: number;
  ruleset: Ruleset;
  tournamentMode: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  defaultIterations: 10_000,
  ruleset: "classic",
  tournamentMode: false,
};
