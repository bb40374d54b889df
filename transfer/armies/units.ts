// A roster's units, and a stored army's, by name.
import { armyKey } from "../../models/army";
import type { ArmyRule } from "../../models/army/armyRule";
import { nameKey } from "../../models/names";
import type { AttackerDraft, DefenderDraft, Draft, Library } from "../../models/profile";
import { canonical, withoutIds } from "../records";

export interface Roles<A extends Draft = AttackerDraft, D extends Draft = DefenderDraft> {
  name: string;
  attacker?: A;
  defender?: D;
  /** Those of the two that it has. */
  roles: (A | D)[];
}

export function byUnit<A extends Draft, D extends Draft>(list: {
  attackers: readonly A[];
  defenders: readonly D[];
}): Map<string, Roles<A, D>> {
  const units = new Map<string, Roles<A, D>>();
  const add = (role: A | D): Roles<A, D> => {
    const unit = units.get(nameKey(role.name)) ?? { name: role.name, roles: [] };
    unit.roles.push(role);
    units.set(nameKey(role.name), unit);
    return unit;
  };
  for (const attacker of list.attackers) add(attacker).attacker = attacker;
  for (const defender of list.defenders) add(defender).defender = defender;
  return units;
}

export function leadsOf({ attacker, defender }: Roles): string | null {
  return attacker?.leads ?? defender?.leads ?? null;
}

export function profilesIn({ attackers, defenders }: Library, army: string): Library {
  const key = armyKey(army);
  const belongs = (profile: Draft): boolean =>
    profile.army !== null && armyKey(profile.army) === key;
  return { attackers: attackers.filter(belongs), defenders: defenders.filter(belongs) };
}

export const KINDS = ["attacker", "defender"] as const;

/** A profile without its ids, dates and place among others, which are not merged. */
export function bodyOf<D extends Draft>(profile: D): D {
  const { createdAt, updatedAt, ...body }: Draft = withoutIds(profile);
  if ("weapons" in body) body.weapons = body.weapons.map((weapon) => ({ ...weapon, order: null }));
  return { ...body, name: "", army: null, leads: null } as D;
}

/** An import leaves `updatedAt` alone, so it tells whether the player has touched a profile. */
export function isEdited({ createdAt, updatedAt }: Draft): boolean {
  return createdAt !== updatedAt;
}

/** The rules that one unit gives, or with null the army itself, each without its bearer. */
export function givenBy(rules: readonly ArmyRule[], unit: string | null): ArmyRule[] {
  return rules
    .filter(({ bearer }) => nameKey(bearer ?? "") === nameKey(unit ?? ""))
    .map((rule) => ({ ...rule, bearer: null }));
}

/** Whether it is one of `listed`, but for its switches. */
export function isAsListed(rule: ArmyRule, listed: readonly ArmyRule[] = []): boolean {
  const bare = ({ attacker, defender, ...rest }: ArmyRule): string =>
    canonical([
      rest,
      ...[attacker, defender].map((parts) => parts.map(({ enabled, name, text, ...part }) => part)),
    ]);
  return listed.map(bare).includes(bare(rule));
}
