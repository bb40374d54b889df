import { z } from "zod";
import type { Effects } from "./rules";
import type { Ruleset } from "./rulesets";

/** "stronger" plays whichever of shooting and melee removes more wounds from the target. */
export type Phase = "all" | "shooting" | "melee" | "stronger";

/** Effects on every weapon, as an aura or a stratagem would give. */
export type Boosts = Omit<Effects, "mortalWounds">;

/** The attacker's command point: one roll of one weapon. */
export const attackReroll = z.object({
  roll: z.enum(["hit", "wound", "damage"]),
  weaponId: z.string(),
});
export type AttackReroll = z.output<typeof attackReroll>;

/** The circumstances of an attack. Whatever is absent is off, `classic` or `all`. */
export interface Situation {
  inCover?: boolean;
  grenade?: boolean;
  tankShock?: boolean;
  cpSaveReroll?: boolean;
  rerollWeaponId?: string | null;
  /** Where there is one save re-roll in all, it passes over attackers that allow no save. */
  saveRerollWaits?: boolean;
  cpAttackReroll?: AttackReroll | null;
  halfRange?: boolean;
  stationary?: boolean;
  charged?: boolean;
  overwatch?: boolean;
  indirect?: boolean;
  sparePrecision?: boolean;
  phase?: Phase;
  ruleset?: Ruleset;
  boosts?: Boosts;
  /** By defender id: a total, or one number for each stat line with the defender's own first. */
  woundsLost?: Record<string, number | number[]>;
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
  /** Whether the player picked it, and not an import. */
  rulesetChosen: boolean;
  tournamentMode: boolean;
  /** The keys of the armies that lists and pickers show folded. */
  foldedArmies: string[];
}

export const DEFAULT_SETTINGS: Settings = {
  defaultIterations: 10_000,
  ruleset: "classic",
  rulesetChosen: false,
  tournamentMode: false,
  foldedArmies: [],
};
