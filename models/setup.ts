// What the player has set on Simulate: for all units, and for single ones.
import type { Allocation } from "./army";
import { type Modifier, SAVE_REROLL, afterTap, modifiersFor } from "./modifiers";
import type { Kind } from "./profile";
import type { AttackReroll, Phase, Situation } from "./simulation";

/** What only a copy can change. What is left out follows its original. */
export interface WhatIf {
  /** Of the squad, without its leader. */
  models?: number;
  /** Of the whole unit. */
  points?: number;
  /** A part's id, or null for no leader. */
  leaderId?: string | null;
}

/** How one chosen unit differs from its profiles and from what is set for all. */
export interface Tuning extends WhatIf {
  /** Modifier ids. */
  on: string[];
  off: string[];
  /** For `Overlay.switches`. */
  switches: Record<string, boolean>;
  /** For a defender. */
  allocation?: Allocation;
  phase: Phase | null;
  rerollWeaponId: string | null;
  cpAttackReroll: AttackReroll | null;
}

export const PHASES = ["stronger", "shooting", "melee", "all"] as const satisfies Phase[];
export const FIGURES = ["all", "wounds", "slain", "wipe", "roi"] as const;

/** How the results are shown. It changes none of them. */
export interface GridView {
  figure: (typeof FIGURES)[number];
  roiByWounds: boolean;
}

/** What is set for all units. */
export interface ForAll {
  /** The ids of those that are on. */
  modifiers: string[];
  /** By `sharedKey`: on or off for every unit that has it, whatever its profile says. */
  abilities: Record<string, boolean>;
  phase: Phase;
}

/** How several attackers are played and shown. */
export interface Mode extends GridView {
  sharedPool: boolean;
}

export interface Setup extends ForAll, Mode {
  /** Pick ids: a profile's id, or `copyId` of it. */
  attackerIds: string[];
  defenderIds: string[];
  /** By pick id, for the units that differ. */
  tunings: Record<string, Tuning>;
  /** While attackers that came as a whole army remain: their ids, and the mode to go back to. */
  army?: { ids: string[]; modeBefore: Mode };
  iterations: number;
  seed: number;
}

export const IDS_KEY = { attacker: "attackerIds", defender: "defenderIds" } as const;

export const UNTUNED: Tuning = {
  on: [],
  off: [],
  switches: {},
  phase: null,
  rerollWeaponId: null,
  cpAttackReroll: null,
};

const COPY_MARK = "#";

export function copyId(profileId: string, copy: number): string {
  return profileId + COPY_MARK + copy;
}

/** The first pick of a unit is copy 0. */
export function splitPickId(id: string): { profileId: string; copy: number } {
  const [profileId, copy = 0] = id.split(COPY_MARK);
  return { profileId, copy: Number(copy) };
}

export function sameTuning(first: Tuning, second: Tuning): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

/** What concerns a pair is set on its attacker. */
export function sideOf({ owner }: Modifier): Kind {
  return owner === "target" ? "defender" : "attacker";
}

/** Drops what no longer means anything, so that no hidden choice comes back later. */
export function tidied(forAll: readonly string[], tuning: Tuning): Tuning {
  const rerolls = modifiersFor(forAll, tuning).includes(SAVE_REROLL.id);
  const { allocation = {}, ...rest } = tuning;
  return {
    ...rest,
    ...(Object.keys(allocation).length > 0 && { allocation }),
    off: tuning.off.filter((id) => forAll.includes(id)),
    rerollWeaponId: rerolls ? tuning.rerollWeaponId : null,
  };
}

export function withTap(forAll: readonly string[], tuning: Tuning, modifier: Modifier): Tuning {
  const wanted = afterTap(modifiersFor(forAll, tuning), modifier);
  return tidied(forAll, {
    ...tuning,
    on: wanted.filter((id) => tuning.on.includes(id) || !forAll.includes(id)),
    off: forAll.filter((id) => !wanted.includes(id)),
  });
}

/** `change` is that of a command-point plan, of either side. */
export function withRerolls(forAll: readonly string[], tuning: Tuning, change: Situation): Tuning {
  const isOn = modifiersFor(forAll, tuning).includes(SAVE_REROLL.id);
  const { cpSaveReroll = isOn, ...aimed } = change;
  return { ...(cpSaveReroll === isOn ? tuning : withTap(forAll, tuning, SAVE_REROLL)), ...aimed };
}

/** `usually` is what holds without a switch. */
export function withSwitch(tuning: Tuning, key: string, on: boolean, usually: boolean): Tuning {
  const { [key]: _, ...others } = tuning.switches;
  return { ...tuning, switches: on === usually ? others : { ...others, [key]: on } };
}
