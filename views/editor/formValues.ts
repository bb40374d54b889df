// Profiles as the forms hold them, and the way back to what the schemas read.
import { randomUUID } from "expo-crypto";
import type { FieldValues } from "react-hook-form";
import type { Ability } from "../../models/ability";
import { NO_SAVE } from "../../models/limits";
import { nameKey } from "../../models/names";
import {
  type Attacker,
  type Defender,
  type Kind,
  type Profile,
  attackerSchema,
  defenderSchema,
  modelCount,
} from "../../models/profile";
import { keysOn } from "../../models/rules";

/** A weapon that an ability reaches. By its `id` it is followed through a rename. */
export interface WeaponLink {
  id?: string;
  name: string;
}

export function linkedName(link: WeaponLink, weapons: WeaponLink[]): string {
  return (weapons.find(({ id }) => id === link.id) ?? link).name;
}

/** As `FormLabels` holds a list. */
const typable = (labels: readonly string[]): string[] => [...labels, ""];

export function newWeapon(number: number): FieldValues {
  const stats = { attacks: "1", skill: 3, strength: 4, ap: 0, damage: "1" };
  const use = { kind: "ranged", count: null, enabled: true, choice: null, against: null };
  return { id: randomUUID(), name: `Weapon ${number}`, ...use, ...stats, rules: {} };
}

export function newAbility(kind: Kind, number: number): FieldValues {
  const limits = { kind: null, against: null, when: null };
  const weapons = kind === "attacker" ? [] : typable([]);
  return { name: `Ability ${number}`, effects: {}, enabled: true, ...limits, weapons, text: "" };
}

function sharedValues(other?: Profile): FieldValues {
  const { name = "", army = null, toughness = 4, points = null, tags = [] } = other ?? {};
  const models = other ? modelCount(other) : 1;
  return { name, army, models, toughness, points, tags: typable(tags), abilities: [] };
}

export function attackerValues(stored?: Attacker, other?: Profile): FieldValues {
  if (!stored) {
    return { ...sharedValues(other), notes: "", damagedAt: null, weapons: [newWeapon(1)] };
  }
  const linksOf = ({ weapons }: Ability): WeaponLink[] =>
    weapons.flatMap((name): WeaponLink[] => {
      const named = stored.weapons.filter((weapon) => nameKey(weapon.name) === nameKey(name));
      return named.length > 0 ? named.map(({ id }) => ({ id, name })) : [{ name }];
    });
  const abilities = stored.abilities.map((each) => ({ ...each, weapons: linksOf(each) }));
  return { ...stored, tags: typable(stored.tags), abilities };
}

export function defenderValues(stored?: Defender, other?: Profile): FieldValues {
  if (!stored) {
    const saves = { save: 3, invuln: null, woundsPerModel: 1, fnp: null };
    return { ...sharedValues(other), ...saves, keywords: typable([]), groups: [], defences: {} };
  }
  const defences: string[] = keysOn("defender");
  const entries = Object.entries(stored);
  return {
    ...Object.fromEntries(entries.filter(([key]) => !defences.includes(key))),
    defences: Object.fromEntries(entries.filter(([key]) => defences.includes(key))),
    tags: typable(stored.tags),
    keywords: typable(stored.keywords),
    abilities: stored.abilities.map((each) => ({ ...each, weapons: typable(each.weapons) })),
  };
}

/** A file must state a save, but in a form an empty one is none, as its neighbours are. */
function withSave(line: FieldValues): FieldValues {
  return line.save === "" ? { ...line, save: NO_SAVE } : line;
}

export function toSchemaInput({ defences, ...values }: FieldValues): FieldValues {
  if (!values.weapons) {
    const groups = (values.groups as FieldValues[]).map(withSave);
    return { ...withSave(values), ...(defences as object), groups };
  }
  const abilities = (values.abilities as { weapons: WeaponLink[] }[]).map((ability) => ({
    ...ability,
    weapons: ability.weapons.map((link) => linkedName(link, values.weapons as WeaponLink[])),
  }));
  return { ...values, abilities };
}

/** Equal for two forms that would save the same profile, however their values were typed. */
export function fingerprint(kind: Kind, values: FieldValues): string {
  const schema = kind === "attacker" ? attackerSchema : defenderSchema;
  // A new form has no name yet.
  const { data } = schema.safeParse({ ...toSchemaInput(values), name: "Unit" });
  return JSON.stringify([(values.name as string).trim(), data ?? values]);
}
