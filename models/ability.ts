import { z } from "zod";
import {
  field,
  flag,
  freeText,
  oneOf,
  optionalText,
  orDefault,
  requiredText,
  textList,
} from "./fields";
import { keywordTest } from "./keywordTest";
import { LIMITS } from "./limits";
import { effectsSchema } from "./ruleShapes";
import type { Effects } from "./rules";
import { WEAPON_KINDS } from "./weapon";

export const CONDITIONS = [
  "charged",
  "stationary",
  "halfRange",
  "leading",
  "led",
  "belowStarting",
  "belowHalf",
  "targetBelowStarting",
  "targetBelowHalf",
] as const;
export type Condition = (typeof CONDITIONS)[number];

/** Whose switch it is: its unit's, the enemy unit's, that of the two together, or its army's. */
export const SWITCH_OWNERS = ["unit", "target", "pair", "army"] as const;
export type SwitchOwner = (typeof SWITCH_OWNERS)[number];

export const abilitySchema = z.strictObject(
  {
    name: field(requiredText(LIMITS.abilityNameLength, "Enter a name")),
    effects: z.preprocess((value) => value ?? {}, effectsSchema),
    enabled: field(flag(true)),
    kind: field(orDefault(oneOf(WEAPON_KINDS), null)),
    /** The names of the weapons that it reaches; empty for all. */
    weapons: field(textList(LIMITS.weapons, LIMITS.weaponNameLength)),
    against: field(orDefault(keywordTest, null)),
    when: field(orDefault(oneOf(CONDITIONS), null)),
    switch: field(orDefault(oneOf(SWITCH_OWNERS), "unit" as const)),
    /** What it waits for, as its chip says it. Abilities share a switch by this, or else by name. */
    fact: field(optionalText(LIMITS.abilityNameLength)),
    /** Of the switches with one such label, only one is on. */
    pick: field(optionalText(LIMITS.abilityNameLength)),
    text: field(freeText(LIMITS.abilityTextLength)),
  },
  "Must be an ability with a name and effects",
);

export type Ability = z.output<typeof abilitySchema> & {
  /** These are the resolver's, and never stored. One with an origin stands on no profile. */
  origin?: "modifier" | "damaged";
  /** It holds while each list of the target's stat lines has a living model, and once these are dead. */
  whileAlive?: number[][];
  onceDead?: number[];
};

/** An ability without effects is kept for its text alone. */
export function isCounted({ effects }: Ability): boolean {
  return Object.keys(effects).length > 0;
}

/** An ability that is always on. */
export function plainAbility(name: string, effects: Effects, origin?: Ability["origin"]): Ability {
  const always = { enabled: true, kind: null, weapons: [], against: null, when: null };
  return { name, effects, ...always, switch: "unit", fact: null, pick: null, text: "", origin };
}
