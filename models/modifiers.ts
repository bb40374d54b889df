// Every modifier that a player can switch: the circumstances, and each effect in the rule table.
import type { Step } from "./ruleRows";
import { type Effects, keysOn, rowOf } from "./rules";
import type { Situation } from "./simulation";

/** Whom a modifier stays with when the player moves on to another pair. */
export type Owner = "attacker" | "target" | "pair";

export type Flag = {
  [K in keyof Situation]-?: Required<Situation>[K] extends boolean ? K : never;
}[keyof Situation];

export interface Modifier {
  /** What is stored: a circumstance's flag, or an effect with its value, such as "hitMod:1". */
  id: string;
  /** Modifiers of one slot exclude each other. */
  slot: string;
  label: string;
  owner: Owner;
  group: "stratagem" | "position" | Step;
  /** It has one or the other. */
  flag?: Flag;
  effects?: Effects;
}

function circumstance(flag: Flag, label: string, owner: Owner, group: Modifier["group"]): Modifier {
  return { id: flag, slot: flag, label, owner, group, flag };
}

const CIRCUMSTANCES = [
  circumstance("inCover", "Cover", "target", "position"),
  circumstance("cpSaveReroll", "Save re-roll", "pair", "stratagem"),
  circumstance("grenade", "Grenade", "attacker", "stratagem"),
  circumstance("tankShock", "Tank Shock", "attacker", "stratagem"),
  circumstance("overwatch", "Overwatch", "pair", "stratagem"),
  circumstance("halfRange", "Half range", "pair", "position"),
  circumstance("stationary", "Stationary", "attacker", "position"),
  circumstance("charged", "Charged", "attacker", "position"),
  circumstance("indirect", "Indirect fire", "pair", "position"),
  circumstance("sparePrecision", "Skip Precision", "pair", "save"),
];

const EFFECTS = keysOn("effect").flatMap((key) => {
  const rule = rowOf(key);
  return rule.values.map((value): Modifier => {
    const owner = rule.favours(value) === "attacker" ? "attacker" : "target";
    const parts: unknown[] = typeof value === "object" && value ? Object.values(value) : [value];
    const id = [key, ...parts].join(":");
    const effects = { [key]: value };
    return {
      id,
      slot: `${key} ${owner}`,
      label: rule.title(value),
      owner,
      group: rule.step,
      effects,
    };
  });
});

/** An effect that a circumstance gives under the same name, as with Cover, is listed once. */
export const MODIFIERS: readonly Modifier[] = [
  ...CIRCUMSTANCES,
  ...EFFECTS.filter(({ label }) => !CIRCUMSTANCES.some((each) => each.label === label)),
];

const BY_ID = new Map(MODIFIERS.map((modifier) => [modifier.id, modifier]));

/** In the order given. An id that names nothing is left out. */
export function modifiersIn(ids: readonly string[]): Modifier[] {
  return ids.flatMap((id) => BY_ID.get(id) ?? []);
}

/** Always within a tap. */
export const MAIN_MODIFIERS = modifiersIn(["inCover", "cpSaveReroll", "grenade", "tankShock"]);
export const [, SAVE_REROLL] = MAIN_MODIFIERS;
export const FURTHER_MODIFIERS = MODIFIERS.filter((each) => !MAIN_MODIFIERS.includes(each));

/** Without it, and without any other of its slot. */
export function withoutSlot(ids: readonly string[], { slot }: Modifier): string[] {
  return ids.filter((id) => BY_ID.get(id)?.slot !== slot);
}

/** The ids that are on after one tap. */
export function afterTap(ids: readonly string[], modifier: Modifier): string[] {
  const others = withoutSlot(ids, modifier);
  return ids.includes(modifier.id) ? others : [...others, modifier.id];
}

/** What holds for one unit: its own modifiers take the place of the wider ones of their slots. */
export function modifiersFor(
  wider: readonly string[],
  { on, off }: { on: readonly string[]; off: readonly string[] },
): string[] {
  const kept = wider.filter((id) => !off.includes(id));
  return [...modifiersIn(on).reduce(withoutSlot, kept), ...on];
}

/** The circumstances among them, as the engine takes them. */
export function situationFrom(modifiers: readonly Modifier[]): Situation {
  return Object.fromEntries(modifiers.flatMap(({ flag }) => (flag ? [[flag, true]] : [])));
}
