import { z } from "zod";
import {
  field,
  flag,
  freeText,
  labels,
  orDash,
  orDefault,
  requiredText,
  rollTarget,
  timestamp,
  whole,
} from "./fields";
import { LIMITS, NO_SAVE, RANGES } from "./limits";
import { nameKey } from "./names";
import { type Weapon, weaponSchema } from "./weapon";

const NOT_A_PROFILE = "Must be a profile with a name and stats";

const commonFields = {
  id: z.unknown().optional(),
  name: field(requiredText(LIMITS.nameLength, "Enter a name")),
  models: field(whole(RANGES.models)),
  toughness: field(whole(RANGES.toughness)),
  points: field(orDefault(whole(RANGES.points), null)),
  tags: field(labels),
  createdAt: field(timestamp),
  updatedAt: field(timestamp),
};

export const attackerSchema = z.strictObject(
  {
    ...commonFields,
    notes: field(freeText(LIMITS.notesLength)),
    weapons: z
      .array(z.unknown(), "Add a list of weapons")
      .min(1, "Add at least 1 weapon")
      .max(LIMITS.weapons, `Use ${LIMITS.weapons} weapons at most`)
      .pipe(z.array(weaponSchema)),
  },
  NOT_A_PROFILE,
);

export const defenderSchema = z.strictObject(
  {
    ...commonFields,
    save: field(orDash(rollTarget(RANGES.save, "; 7+ is no save"), NO_SAVE)),
    invuln: field(orDefault(rollTarget(RANGES.roll, ", or leave it empty"), null)),
    woundsPerModel: field(whole(RANGES.wounds)),
    fnp: field(orDefault(rollTarget(RANGES.roll, ", or leave it empty"), null)),
    keywords: field(labels),
    minusOneDamage: field(flag(false)),
    halfDamage: field(flag(false)),
    minusOneToHit: field(flag(false)),
    minusOneToWound: field(flag(false)),
  },
  NOT_A_PROFILE,
);

/** A checked profile that is not stored yet. */
export type AttackerDraft = z.output<typeof attackerSchema>;
export type DefenderDraft = z.output<typeof defenderSchema>;
export type Draft = AttackerDraft | DefenderDraft;

interface Stored {
  id: string;
  createdAt: string;
  updatedAt: string;
}

export type Attacker = Omit<AttackerDraft, keyof Stored | "weapons"> &
  Stored & { weapons: Weapon[] };
export type Defender = Omit<DefenderDraft, keyof Stored> & Stored;
export type Profile = Attacker | Defender;
export type Kind = "attacker" | "defender";

export interface Library {
  attackers: readonly Attacker[];
  defenders: readonly Defender[];
}

export interface Drafts {
  attackers: AttackerDraft[];
  defenders: DefenderDraft[];
}

export function isAttacker(profile: Profile): profile is Attacker {
  return "weapons" in profile;
}

export function kindOf(profile: Profile | Draft): Kind {
  return "weapons" in profile ? "attacker" : "defender";
}

/** As the kind's schema, but refusing the names whose keys are taken. */
export function schemaWithFreeName(kind: Kind, takenKeys: ReadonlySet<string>): z.ZodType<Draft> {
  const name = commonFields.name.refine(
    (typed) => !takenKeys.has(nameKey(typed)),
    `Another ${kind} has this name`,
  );
  return kind === "attacker" ? attackerSchema.extend({ name }) : defenderSchema.extend({ name });
}
