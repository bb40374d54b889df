// The weapons and abilities that Simulate can switch: on one unit, or on all that have them.
import { type Ability, isCounted } from "../../models/ability";
import { type Unit, type UnitAbility, abilitiesOf, weaponsLeft } from "../../models/army";
import { nameKey } from "../../models/names";
import type { Kind } from "../../models/profile";
import type { ForAll, Tuning } from "../../models/setup";
import type { Weapon } from "../../models/weapon";

interface Role {
  unit: Unit;
  kind: Kind;
}

function sharedKey(kind: Kind, { name }: Ability): string {
  return `${kind} ${nameKey(name)}`;
}

function switchable({ unit, kind }: Role): UnitAbility[] {
  return abilitiesOf(unit, kind).filter(
    ({ ability, reason }) => isCounted(ability) && reason !== "notLeading",
  );
}

/** `usually` is its state without the unit's own switch. */
export type Switch = { key: string; name: string; on: boolean; usually: boolean } & (
  { weapon: Weapon } | { ability: Ability }
);

export function switchesOf(role: Role, { abilities }: ForAll, { switches }: Tuning): Switch[] {
  const state = (key: string, name: string, usually: boolean) => ({
    key,
    name,
    usually,
    on: switches[key] ?? usually,
  });
  const weapons = role.kind === "attacker" ? weaponsLeft(role.unit) : [];
  return [
    ...weapons.map(({ weapon }) => ({ ...state(weapon.id, weapon.name, weapon.enabled), weapon })),
    ...switchable(role).map(({ key, ability, on }) => ({
      ...state(key, ability.name, abilities[sharedKey(role.kind, ability)] ?? on),
      ability,
    })),
  ];
}

/** For `Overlay.switches`. */
export function switchesFor(role: Role, forAll: ForAll, tuning: Tuning): Tuning["switches"] {
  if (Object.keys(forAll.abilities).length === 0) return tuning.switches;
  return Object.fromEntries(switchesOf(role, forAll, tuning).map(({ key, on }) => [key, on]));
}

export interface SharedAbility {
  key: string;
  name: string;
  kind: Kind;
  /** How many of the units have it, and on how many their profile has it on. */
  holders: number;
  usuallyOn: number;
  /** Undefined while each unit follows its profile. */
  forAll?: boolean;
}

/** Those that several of the units have, such as an army's rule, and any that are set for all. */
export function sharedAbilities(
  roles: readonly Role[],
  abilities: ForAll["abilities"],
): SharedAbility[] {
  const found = new Map<string, SharedAbility>();
  for (const role of roles) {
    const { kind } = role;
    const own = new Map(switchable(role).map((each) => [sharedKey(kind, each.ability), each]));
    own.forEach(({ ability: { name }, on }, key) => {
      const { holders = 0, usuallyOn = 0 } = found.get(key) ?? {};
      const counts = { holders: holders + 1, usuallyOn: usuallyOn + Number(on) };
      found.set(key, { key, name, kind, ...counts, forAll: abilities[key] });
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
