// The weapons and abilities that Simulate can switch: on one unit, or on all that have them.
import { type Unit, weaponsLeft } from "../../models/army";
import { memoized } from "../../models/memo";
import type { Kind } from "../../models/profile";
import { type ForAll, type Tuning, withSwitch } from "../../models/setup";
import type { Weapon } from "../../models/weapon";
import { type RuleSwitch, ruleSwitchesOf } from "../ruleSwitches";

interface Role {
  unit: Unit;
  kind: Kind;
}

const rulesOf = memoized((unit: Unit) => ruleSwitchesOf({ unit, overlay: {} }));

function sharedKey(kind: Kind, fact: string): string {
  return `${kind} ${fact}`;
}

/** `usually` is its state without the unit's own switch. */
export type Switch = { key: string; name: string; on: boolean; usually: boolean } & (
  { weapon: Weapon } | { rule: RuleSwitch }
);

/** A rule's switch serves the fight back too. In Simulate every kind of it is the unit's. */
export function switchesOf(
  { unit, kind }: Role,
  { abilities }: ForAll,
  { switches }: Tuning,
): Switch[] {
  const state = (key: string, name: string, usually: boolean) => ({
    key,
    name,
    usually,
    on: switches[key] ?? usually,
  });
  const weapons = kind === "attacker" ? weaponsLeft(unit) : [];
  return [
    ...weapons.map(({ weapon }) => ({ ...state(weapon.id, weapon.name, weapon.enabled), weapon })),
    ...rulesOf(unit).map((rule) => ({
      ...state(rule.key, rule.label, abilities[sharedKey(kind, rule.fact)] ?? rule.on),
      rule,
    })),
  ];
}

/** After a tap on one of `all`. An option takes the place of its rivals. */
export function withSwitchTapped(tuning: Tuning, tapped: Switch, all: readonly Switch[]): Tuning {
  const rivals = "rule" in tapped && !tapped.on ? tapped.rule.rivals : [];
  return all
    .filter((each) => each === tapped || ("rule" in each && rivals.includes(each.rule.fact)))
    .reduce(
      (own, each) => withSwitch(own, each.key, each === tapped && !each.on, each.usually),
      tuning,
    );
}

/** For `Overlay.switches`. */
export function switchesFor(
  { unit, kind }: Role,
  { abilities }: ForAll,
  tuning: Tuning,
): Tuning["switches"] {
  if (Object.keys(abilities).length === 0) return tuning.switches;
  const forAll = rulesOf(unit).flatMap(({ key, fact }) => {
    const on = abilities[sharedKey(kind, fact)];
    return on === undefined ? [] : [[key, on] as const];
  });
  return { ...Object.fromEntries(forAll), ...tuning.switches };
}

export interface SharedAbility {
  key: string;
  name: string;
  kind: Kind;
  /** How many of the units have it, and on how many their profile has it on. */
  holders: number;
  usuallyOn: number;
  /** The keys of the options that it excludes. */
  rivals: string[];
  /** Undefined while each unit follows its profile. */
  forAll?: boolean;
}

/** Those that several of the units have, such as an army's rule, and any that are set for all. */
export function sharedAbilities(
  roles: readonly Role[],
  abilities: ForAll["abilities"],
): SharedAbility[] {
  const found = new Map<string, SharedAbility>();
  for (const { unit, kind } of roles) {
    const inRole = rulesOf(unit).filter((rule) =>
      rule.abilities.some((each) => each.kind === kind),
    );
    const own = new Map(inRole.map((rule) => [sharedKey(kind, rule.fact), rule]));
    own.forEach(({ label: name, on, rivals }, key) => {
      const { holders = 0, usuallyOn = 0 } = found.get(key) ?? {};
      const counts = { holders: holders + 1, usuallyOn: usuallyOn + Number(on) };
      found.set(key, {
        key,
        name,
        kind,
        ...counts,
        rivals: rivals.map((fact) => sharedKey(kind, fact)),
        forAll: abilities[key],
      });
    });
  }
  return [...found.values()]
    .filter(({ holders, forAll }) => holders > 1 || forAll !== undefined)
    .sort((a, b) => b.holders - a.holders);
}

/** Those that are set for all, and that one of the units has. */
export function abilitiesForAll(
  roles: readonly Role[],
  abilities: ForAll["abilities"],
): SharedAbility[] {
  if (Object.keys(abilities).length === 0) return [];
  return sharedAbilities(roles, abilities).filter(({ forAll }) => forAll !== undefined);
}
