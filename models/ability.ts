import { z } from "zod";
import { field, flag, freeText, oneOf, orDefault, requiredText, textList } from "./fields";
import { keywordTest } from "./keywordTest";
import { LIMITS } from "./limits";
import { effectsSchema } from "./ruleShapes";
import { WEAPON_KINDS } from "./weapon";

export const CONDITIONS = ["charged", "stationary", "halfRange", "leading"] as const;
export type Condition = (typeof CONDITIONS)[number];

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
