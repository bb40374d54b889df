// A unit's weapons as they stand.
import { nameKey } from "../names";
import type { Weapon } from "../weapon";
import { countsLeft } from "./carried";
import { carriersOf } from "./casualties";
import type { Part } from "./parts";
import type { Overlay, Unit } from "./unit";

interface WeaponLeft {
  part: Part;
  /** Its name in the part's profile. */
  ownName: string;
  /** Its carriers left, which a correction records. */
  models: number;
  /** The count can be 0. */
  weapon: Weapon & { count: number };
}

/** A name or an either/or label that an earlier part has gets its own part's name added. */
function toldApart(label: string, part: Part, owners: Map<string, Part>): string {
  const owner = owners.get(nameKey(label)) ?? part;
  owners.set(nameKey(label), owner);
  return owner === part ? label : toldApart(`${label} (${part.name})`, part, owners);
}

export function weaponsLeft({ parts }: Unit, overlay: Overlay = {}): WeaponLeft[] {
  const names = new Map<string, Part>();
  const choices = new Map<string, Part>();
  return parts.flatMap((part) => {
    const { attacker } = part;
    if (!attacker) return [];
    const byLine = new Map<number | null, { models: number; counts: number[] }>();
    const leftOf = (weapon: Weapon): [models: number, count: number] => {
      let known = byLine.get(weapon.line);
      if (!known) {
        const alike = attacker.weapons.filter(({ line }) => line === weapon.line);
        const carriers = carriersOf(part, weapon, overlay);
        known = { models: carriers[1], counts: countsLeft(alike, carriers, overlay) };
        byLine.set(weapon.line, known);
      }
      return [known.models, known.counts.shift() ?? 0];
    };
    return attacker.weapons.map((weapon) => {
      const [models, count] = leftOf(weapon);
      return {
        part,
        ownName: weapon.name,
        models,
        weapon: {
          ...weapon,
          name: toldApart(weapon.name, part, names),
          choice: weapon.choice && toldApart(weapon.choice, part, choices),
          count,
          enabled: overlay.switches?.[weapon.id] ?? weapon.enabled,
        },
      };
    });
  });
}

/** The unit's names for the weapons so named: the bearers' own, or anyone's if they have none. */
export function namesInUnit(
  names: readonly string[],
  bearers: readonly Part[],
  weapons: readonly WeaponLeft[],
): string[] {
  return names.flatMap((name) => {
    const named = weapons.filter(({ ownName }) => nameKey(ownName) === nameKey(name));
    if (named.length === 0) return name;
    const own = named.filter(({ part }) => bearers.includes(part));
    return (own.length > 0 ? own : named).map(({ weapon }) => weapon.name);
  });
}
