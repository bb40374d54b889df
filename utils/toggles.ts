// The modifiers as chips, for Simulate and Tournament Mode alike: their groups, names and search.
import { MODIFIERS, type Modifier } from "../models/modifiers";
import type { Phase, Ruleset, Situation } from "../models/simulation";
import { fold } from "./search";

/** A rule set's `names`. */
export type StratagemNames = Readonly<Record<"grenade" | "tankShock", string>>;

/** A stratagem goes by its rule set's name. */
export function labelOf({ flag, label }: Modifier, names: StratagemNames): string {
  return flag === "grenade" || flag === "tankShock" ? names[flag] : label;
}

/** By the name shown, or by the classic one. */
export function matchesQuery(modifier: Modifier, query: string, names: StratagemNames): boolean {
  const text = fold(`${labelOf(modifier, names)} ${modifier.label}`);
  return fold(query)
    .split(/\s+/)
    .every((word) => text.includes(word));
}

export const GROUP_TITLES: Record<Modifier["group"], string> = {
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

/** A chip over a plain situation, where effects are `boosts` and have no owner. */
export interface Toggle {
  label: string;
  isOn: (situation: Situation) => boolean;
  /** The situation after one tap. */
  tap: <T extends Situation>(situation: T) => T;
}

function toggleOf(modifier: Modifier): Modifier & Toggle {
  const { flag, effects = {} } = modifier;
  if (flag) {
    return {
      ...modifier,
      isOn: (situation) => situation[flag] === true,
      tap: (situation) => ({ ...situation, [flag]: !situation[flag] }),
    };
  }
  const [[key, value]] = Object.entries(effects);
  const isOn = ({ boosts = {} }: Situation): boolean => Reflect.get(boosts, key) === value;
  return {
    ...modifier,
    isOn,
    tap: (situation) => ({
      ...situation,
      boosts: { ...situation.boosts, [key]: isOn(situation) ? undefined : value },
    }),
  };
}

// Mortal wounds can come from an ability, but not from a boost.
const TOGGLES = MODIFIERS.filter(({ effects }) => !effects?.mortalWounds).map(toggleOf);

function toggle(id: string): Modifier & Toggle {
  return TOGGLES.filter((each) => each.id === id)[0];
}

export const PHASE_NAMES: Record<Phase, string> = {
  shooting: "Shooting",
  melee: "Melee",
  all: "All weapons",
  stronger: "Stronger phase",
};

export const RULESET_NAMES: Record<Ruleset, string> = {
  classic: "Classic",
  eleventh: "11th edition",
};

function phase(value: Phase): Toggle {
  return {
    label: PHASE_NAMES[value],
    isOn: (situation) => (situation.phase ?? "all") === value,
    tap: (situation) => ({ ...situation, phase: value }),
  };
}

export const COVER = toggle("inCover");
export const SAVE_REROLL = toggle("cpSaveReroll");
export const GRENADE = toggle("grenade");
export const TANK_SHOCK = toggle("tankShock");
export const HALF_RANGE = toggle("halfRange");
export const PLUS_TO_HIT = toggle("hitMod:1");
export const PLUS_TO_WOUND = toggle("woundMod:1");
export const LETHAL_HITS = toggle("lethalHits:true");

export const PHASES = [phase("shooting"), phase("melee"), phase("all")];
export const GLOBAL_TOGGLES = [COVER, SAVE_REROLL, GRENADE, TANK_SHOCK];
export const FURTHER_TOGGLES = TOGGLES.filter((each) => !GLOBAL_TOGGLES.includes(each));
export const FURTHER_GROUPS = inGroups(FURTHER_TOGGLES);

export function poolName(shared: boolean): string {
  return shared ? "Together, in order" : "Each alone";
}

/** The rule set, and the phase unless it is all. */
export function describeRules({ ruleset = "classic", phase = "all" }: Situation): string {
  return `${RULESET_NAMES[ruleset]} rules${phase === "all" ? "" : ` · ${PHASE_NAMES[phase]}`}`;
}

/** As `describeRules`, with every modifier that is on. */
export function describeSituation(situation: Situation): string {
  const on = [...GLOBAL_TOGGLES, ...FURTHER_TOGGLES].filter((toggle) => toggle.isOn(situation));
  return [describeRules(situation), ...on.map((toggle) => toggle.label)].join(" · ");
}

/** Null unless the re-roll is held for one of these weapons. */
export function describeHold(
  situation: Situation,
  weapons: { id: string; name: string }[],
): string | null {
  const weapon = weapons.find(({ id }) => id === situation.rerollWeaponId);
  return weapon ? `Re-roll held for ${weapon.name}` : null;
}
