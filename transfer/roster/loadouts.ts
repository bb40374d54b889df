// Who carries what: a roster's totals, dealt out to single models.
import { RANGES } from "../../models/limits";
import { nameKey } from "../../models/names";
import { type Model, type Squad, isWeapon } from "./models";
import type { Selection, StatBlock } from "./tree";
import { MODE_MARK, type WeaponProfile, readWeaponProfile } from "./weaponProfile";
import { type Remark } from "./wording";

/** A weapon of one kind, with each of its modes. */
export interface Arm {
  name: string;
  isMelee: boolean;
  modes: WeaponProfile[];
}

/** One model, with how many it has of each weapon. */
export interface Loadout {
  model: Model;
  arms: Map<Arm, number>;
}

export interface Loadouts {
  loadouts: Loadout[];
  /** Listed for the unit, though no model carries them. */
  uncarried: Arm[];
}

const SUFFIX = /\s+[-–—]\s*\S.*$|\s*[-–—]\s+\S.*$|\s*\([^()]*\)$|\s+\[?hunter ?:.*$/i;
const QUANTITY = /^(\d{1,2}|two|three|four)x? /i;
const NUMBER_WORDS = ["two", "three", "four"];

export function isPistol({ usage }: WeaponProfile): boolean {
  return usage.includes("pistol") || usage.includes("close quarters");
}

function armsOf(profiles: StatBlock[], holder: string, remark: Remark): Arm[] {
  const arms: (Arm & { isMarked: boolean })[] = [];
  for (const profile of profiles) {
    const mode = readWeaponProfile(profile, remark);
    if (!mode) continue;
    const isMarked = MODE_MARK.test(profile.name);
    const isMelee = mode.weapon.kind === "melee";
    const name = mode.weapon.name.replace(SUFFIX, "") || mode.weapon.name;
    const alike = arms.filter((arm) => arm.isMelee === isMelee);
    // A marked mode is never alone, even where the names have nothing in common.
    const isAlone = !profiles.some((other) => other !== profile && other.name.includes(name));
    const arm =
      alike.find((each) => nameKey(each.name) === nameKey(name)) ??
      alike.find((each) => isMarked && isAlone && each.isMarked);
    if (!arm) arms.push({ name, isMelee, isMarked, modes: [mode] });
    else if (!arm.modes.some(({ key }) => key === mode.key)) {
      if (nameKey(arm.name) !== nameKey(name)) arm.name = holder;
      arm.modes.push(mode);
    }
  }
  return arms;
}

/** The 2 of "2 Heavy guns", where the file counts the pair as one. */
function quantityInName({ name, number, type }: Selection, arms: Arm[], carriers: number): number {
  const [, amount] = QUANTITY.exec(name) ?? [];
  if (!amount || type === "model" || arms.length !== 1 || number > carriers) return 1;
  if (QUANTITY.test(arms[0].name)) return 1;
  return Number(amount) || NUMBER_WORDS.indexOf(amount.toLowerCase()) + 2;
}

/** Evenly, and what is left over to the models that have the fewest of its sort. */
function deal(arm: Arm, total: number, loadouts: Loadout[]): void {
  const each = Math.floor(total / loadouts.length);
  const spare = total % loadouts.length;
  const isAlike = (other: Arm): boolean =>
    other.isMelee === arm.isMelee && other.modes.every(isPistol) === arm.modes.every(isPistol);
  const load = ({ arms }: Loadout): number => [...arms.keys()].filter(isAlike).length;
  const inTurn = spare === 0 ? loadouts : [...loadouts].sort((a, b) => load(a) - load(b));
  inTurn.forEach(({ arms }, at) => {
    const count = each + (at < spare ? 1 : 0);
    if (count > 0) arms.set(arm, count);
  });
}

export function readLoadouts({ unit, models, shared }: Squad, remark: Remark): Loadouts {
  // The rank and file come first, to take what the file gives to nobody in particular.
  const loadouts = [...models]
    .sort((a, b) => b.count - a.count)
    .flatMap((model) =>
      Array.from({ length: model.count }, (): Loadout => ({ model, arms: new Map() })),
    );
  const armsOn = ({ name, profiles }: Selection): Arm[] =>
    armsOf(profiles.filter(isWeapon), name, remark);

  function hand(selection: Selection, carriers: Loadout[]): void {
    const arms = armsOn(selection);
    const isCountedBelow = selection.children.some(({ profiles }) =>
      profiles.some(
        (below) => selection.profiles.some(({ name }) => name === below.name) && isWeapon(below),
      ),
    );
    if (isCountedBelow) return;
    const quantity = quantityInName(selection, arms, carriers.length);
    const total = selection.number * quantity;
    if (quantity > 1)
      remark(`“${selection.name}” is counted as ${total} weapons, going by its name.`);
    for (const arm of arms) {
      if (total <= RANGES.weaponCount.max) deal(arm, total, carriers);
      else
        remark(
          `${arm.name} is left out: there are ${total}, and ${RANGES.weaponCount.max} is the most.`,
        );
    }
  }

  for (const model of models) {
    const carriers = loadouts.filter((loadout) => loadout.model === model);
    for (const selection of [model.selection, ...model.gear]) hand(selection, carriers);
  }
  for (const selection of shared.filter((each) => each !== unit)) {
    const tied = loadouts.filter(({ model }) =>
      selection.links.some(({ to }) => to === model.selection.id),
    );
    hand(selection, tied.length >= selection.number ? tied : loadouts);
  }

  const held = loadouts.flatMap(({ arms }) => [...arms.keys()]);
  const uncarried: Arm[] = [];
  for (const arm of shared.includes(unit) ? armsOn(unit) : []) {
    const alike = held.filter(({ isMelee }) => isMelee === arm.isMelee);
    if (alike.some(({ name }) => nameKey(name) === nameKey(arm.name))) continue;
    if (alike.length > 0) uncarried.push(arm);
    else {
      deal(arm, loadouts.length, loadouts);
      if (loadouts.length > 1)
        remark(`${arm.name} is given to every model: the file does not say who carries it.`);
    }
  }
  if (uncarried.length > 0)
    remark(`Carried by no model, so off: ${uncarried.map(({ name }) => name).join(", ")}.`);
  return { loadouts, uncarried };
}
