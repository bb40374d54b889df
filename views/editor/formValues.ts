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
import type { Weapon } from "../../models/weapon";

/** A weapon that an ability reaches. By its `id` it is followed through a rename. */
export interface WeaponLink {
  id?: string;
  name: string;
}

export function linkedName(link: WeaponLink, weapons: WeaponLink[]): string {
  return (weapons.find(({ id }) => id === link.id) ?? link).name;
}

/** Whether its weapon was removed in this form, and no other has the name. */
export function isRemoved(link: WeaponLink, weapons: WeaponLink[]): boolean {
  return (
    link.id !== undefined &&
    !weapons.some(({ id, name }) => id === link.id || nameKey(name) === nameKey(link.name))
  );
}

/** Without the weapons that were removed. If it had no others it goes off, or it would reach them all. */
export function withLinksRead<T extends { enabled: boolean }>(
  ability: T & { weapons: WeaponLink[] },
  weapons: WeaponLink[],
): Omit<T, "weapons"> & { weapons: string[] } {
  const left = ability.weapons.filter((link) => !isRemoved(link, weapons));
  const enabled = ability.enabled && (left.length > 0 || ability.weapons.length === 0);
  return { ...ability, enabled, weapons: left.map((link) => linkedName(link, weapons)) };
}

/** A weapon's either/or label, unless no other weapon shares it. */
export function sharedChoice(
  choice: string | null,
  all: readonly (string | null)[],
): string | null {
  const sharing = all.filter((each) => each && nameKey(each) === nameKey(choice ?? ""));
  return sharing.length > 1 ? choice : null;
}

/** As `FormLabels` holds a list. */
export const typable = (labels: readonly string[]): string[] => [...labels, ""];

export function newWeapon(number: number): FieldValues {
  const stats = { attacks: "1", skill: 3, strength: 4, ap: 0, damage: "1" };
  const use = {
    kind: "ranged",
    count: null,
    line: null,
    enabled: true,
    choice: null,
    against: null,
  };
  return { id: randomUUID(), name: `Weapon ${number}`, ...use, ...stats, rules: {} };
}

export function newAbility(kind: Kind, number: number): FieldValues {
  const limits = { kind: null, against: null, when: null, switch: "unit", fact: null, pick: null };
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

/** Adds abilities that name no weapons. */
export function withAbilities(
  values: FieldValues,
  kind: Kind,
  added: readonly Ability[],
): FieldValues {
  const weapons = kind === "attacker" ? [] : typable([]);
  const abilities = [
    ...(values.abilities as object[]),
    ...added.map((each) => ({ ...each, weapons })),
  ];
  return { ...values, abilities };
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
  const typed = values.weapons as Weapon[];
  const choices = typed.map(({ choice }) => choice);
  const weapons = typed.map((each) => ({ ...each, choice: sharedChoice(each.choice, choices) }));
  const linked = values.abilities as { enabled: boolean; weapons: WeaponLink[] }[];
  return { ...values, weapons, abilities: linked.map((each) => withLinksRead(each, typed)) };
}

/** Equal for two forms that would save the same profile, however their values were typed. */
export function fingerprint(kind: Kind, values: FieldValues): string {
  const schema = kind === "attacker" ? attackerSchema : defenderSchema;
  // A new form has no name yet.
  const { data } = schema.safeParse({ ...toSchemaInput(values), name: "Unit" });
  return JSON.stringify([(values.name as string).trim(), data ?? values]);
}
