// From single models' loadouts to a unit's weapon rows, with defaults that the rules allow.
import { LIMITS } from "../../models/limits";
import { nameKey } from "../../models/names";
import type { WeaponDraft } from "../../models/weapon";
import { type Arm, type Loadout, type Loadouts, isPistol } from "./loadouts";
import { type Model, hasKeyword } from "./models";
import type { LineOf } from "./statLines";
import type { WeaponProfile } from "./weaponProfile";
import { type Remark, clipped } from "./wording";

export interface Row {
  profile: WeaponProfile;
  weapon: WeaponDraft & { count: number };
  carriers: Set<Model>;
}

/** Profiles of which a model uses one. */
interface Alternatives {
  arms: Arm[];
  /** `copies` of each, for one model. */
  options: { profile: WeaponProfile; copies: number; enabled: boolean }[];
}

const FIRES_EVERYTHING = /^(monster|vehicle)$/i;

const isOneShot = ({ usage }: WeaponProfile): boolean => usage.includes("one shot");
const isMainMelee = ({ isMelee, modes }: Arm): boolean =>
  isMelee && !modes.every(({ usage }) => usage.includes("extra attacks"));

function alternativesOf({ model, arms }: Loadout): Alternatives[] {
  const held = [...arms.keys()];
  const guns = hasKeyword(model, FIRES_EVERYTHING)
    ? []
    : held.filter(
        ({ isMelee, modes }) =>
          !isMelee && modes.some((mode) => !isPistol(mode) && !isOneShot(mode)),
      );
  const optionsOf = (arm: Arm, copies: number, isSpare = false): Alternatives["options"] =>
    arm.modes.map((profile) => {
      const isHolstered = !arm.isMelee && isPistol(profile) && guns.some((gun) => gun !== arm);
      return {
        profile,
        copies,
        enabled: profile.weapon.enabled && !isSpare && !isOneShot(profile) && !isHolstered,
      };
    });

  const sets: Alternatives[] = [];
  const melee: Alternatives = { arms: [], options: [] };
  arms.forEach((copies, arm) => {
    if (!isMainMelee(arm)) return sets.push({ arms: [arm], options: optionsOf(arm, copies) });
    // A model fights with one melee weapon, even if it has two of the same.
    const isSecond = melee.options.some(({ profile }) => profile.key === arm.modes[0].key);
    const spares = isSecond ? copies : copies - 1;
    if (melee.arms.length === 0) sets.push(melee);
    if (!isSecond) {
      melee.arms.push(arm);
      melee.options.push(...optionsOf(arm, 1));
    }
    if (spares > 0) sets.push({ arms: [arm], options: optionsOf(arm, spares, true) });
  });
  return sets;
}

function freeLabel({ arms }: Alternatives, model: Model, taken: Set<string>): string {
  const stem = clipped(arms.length === 1 ? arms[0].name : `${model.name} melee`, LIMITS.nameLength);
  let label = stem;
  for (let number = 2; taken.has(nameKey(label)); number++) label = `${stem} (${number})`;
  taken.add(nameKey(label));
  return label;
}

function withinLimit(rows: Row[], remark: Remark): Row[] {
  const byNeed = [...rows].sort((a, b) => +b.weapon.enabled - +a.weapon.enabled);
  const dropped = byNeed.slice(LIMITS.weapons);
  if (dropped.length > 0) {
    const names = dropped.map(({ weapon }) => weapon.name).join(", ");
    remark(`A unit can have ${LIMITS.weapons} weapons, so these are left out: ${names}.`);
  }
  return rows.filter((row) => !dropped.includes(row));
}

/**
 * Models share a row only if they have the same stat line and alternatives to it. Otherwise one
 * model's better weapon would silence the same weapon in the hands of a model that has no other.
 */
export function weaponRows(
  { loadouts, uncarried }: Loadouts,
  lineOf: LineOf,
  /** Models with a rule that the others lack. */
  singledOut: Model[],
  remark: Remark,
): Row[] {
  const rowsBySet = new Map<string, Map<string, Row>>();
  const labels = new Set<string>();

  function add(set: Alternatives, model: Model): void {
    const keys = set.options.map(({ profile, enabled }) => `${+enabled}${profile.key}`);
    const line = lineOf(model);
    const setKey = [line, singledOut.includes(model) && model.name, ...[...keys].sort()].join();
    const known = rowsBySet.get(setKey);
    const rows = known ?? new Map<string, Row>();
    const choice = !known && keys.length > 1 ? freeLabel(set, model, labels) : null;
    rowsBySet.set(setKey, rows);
    set.options.forEach(({ profile, copies, enabled }, at) => {
      const row = rows.get(keys[at]) ?? {
        profile,
        weapon: { ...profile.weapon, count: 0, line, enabled, choice },
        carriers: new Set(),
      };
      row.weapon.count += copies;
      row.carriers.add(model);
      rows.set(keys[at], row);
    });
  }

  for (const loadout of loadouts)
    for (const set of alternativesOf(loadout)) add(set, loadout.model);
  for (const arm of uncarried) {
    const options = arm.modes.map((profile) => ({ profile, copies: 1, enabled: false }));
    add({ arms: [arm], options }, loadouts[0].model);
  }
  const rows = [...rowsBySet.values()].flatMap((set) => [...set.values()]);
  rows.sort((a, b) => +(a.weapon.kind === "melee") - +(b.weapon.kind === "melee"));
  return withinLimit(rows, remark);
}

/** An ability finds its weapons by name, so those that it reaches must differ from their namesakes. */
export function nameApart(reached: Row[], rows: Row[]): void {
  const keyOf = ({ kind, name }: WeaponDraft): string => `${kind} ${nameKey(name)}`;
  const others = new Set(rows.flatMap((row) => (reached.includes(row) ? [] : keyOf(row.weapon))));
  for (const { weapon, carriers } of reached) {
    if (others.has(keyOf(weapon)))
      weapon.name = clipped(`${weapon.name} (${[...carriers][0].name})`, LIMITS.weaponNameLength);
  }
}
