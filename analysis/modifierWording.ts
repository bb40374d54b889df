// The modifiers as chips, for Simulate and Tournament Mode alike: their groups, names and search.
import type { Modifier } from "../models/modifiers";
import { type Ruleset, RULESETS } from "../models/rulesets";
import type { Phase } from "../models/simulation";
import { fold } from "../utils/search";

/** A stratagem goes by its rule set's name. */
export function labelOf({ flag, label }: Modifier, ruleset: Ruleset = "classic"): string {
  return flag === "grenade" || flag === "tankShock" ? RULESETS[ruleset].names[flag] : label;
}

/** By the name shown, or by the classic one. */
export function matchesQuery(modifier: Modifier, query: string, ruleset: Ruleset): boolean {
  const text = fold(`${labelOf(modifier, ruleset)} ${modifier.label}`);
  return fold(query)
    .split(/\s+/)
    .every((word) => text.includes(word));
}

const GROUP_TITLES: Record<Modifier["group"], string> = {
  stratagem: "Stratagems",
  position: "Position",
  attacks: "Attacks",
  hit: "Hit roll",
  critical: "Critical hits",
  wound: "Wound roll",
  save: "Saves",
  damage: "Damage",
};

/** In the order of an attack. A group with none of them is left out. */
export function inGroups<T extends Modifier>(
  modifiers: readonly T[],
): { title: string; toggles: T[] }[] {
  return Object.entries(GROUP_TITLES)
    .map(([key, title]) => ({ title, toggles: modifiers.filter(({ group }) => group === key) }))
    .filter(({ toggles }) => toggles.length > 0);
}

export const PHASE_NAMES: Record<Phase, string> = {
  shooting: "Shooting",
  melee: "Melee",
  all: "All weapons",
  stronger: "Best phase",
};

const plus = (value: string): string => `+${value}`;
const roll = (value: string): string => `${value}+`;
const WORDS: Partial<Record<string, string>> = {
  ones: "1s",
  failed: "Failed",
  nonCritical: "Non-crit",
  "1:2:D3": "D3 on 2+",
  "6:4:1": "6D6, 4+",
};
const worded = (value: string): string => WORDS[value] ?? value;

/** By effect: the name that its modifiers share, and what each of them adds to it. */
const RUNS: Partial<Record<string, [string, (value: string) => string]>> = {
  attacksMod: ["Attacks", plus],
  rerollHits: ["Re-roll hits", worded],
  criticalHitOn: ["Critical hits", roll],
  sustainedHits: ["Sustained Hits", worded],
  strengthMod: ["Strength", plus],
  rerollWounds: ["Re-roll wounds", worded],
  criticalWoundOn: ["Critical wounds", roll],
  apMod: ["Better AP", (value) => `by ${value}`],
  invuln: ["Invulnerable save", (value) => `${value}++`],
  damageMod: ["Damage", plus],
  fnp: ["Feel No Pain", roll],
  mortalFnp: ["Feel No Pain against mortals", roll],
  mortalWounds: ["Mortal wounds", worded],
};

/** A modifier as one step of a stepper, such as "Feel No Pain" and "5+". */
export function asStep({ id, label }: Modifier): { name: string; value: string } {
  const [key, ...value] = id.split(":");
  const [name, format] = RUNS[key] ?? [label, worded];
  return { name, value: format(value.join(":")) };
}
