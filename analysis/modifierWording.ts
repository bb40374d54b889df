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
  stronger: "Stronger phase",
};
