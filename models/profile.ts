import { z } from "zod";
import { type Ability, abilitySchema } from "./ability";
import type { ArmyRecord } from "./army/record";
import {
  field,
  flag,
  freeText,
  labels,
  listOf,
  optionalText,
  orDash,
  orDefault,
  readName,
  rollTarget,
  timestamp,
  whole,
} from "./fields";
import type { Lessons } from "./lessons/lesson";
import { LIMITS, NO_SAVE, RANGES } from "./limits";
import { nameKey } from "./names";
import { shapeOf } from "./ruleShapes";
import { type Weapon, weaponSchema } from "./weapon";

const NOT_A_PROFILE = "Must be a profile with a name and stats";

const bodyFields = {
  name: field(readName),
  models: field(whole(RANGES.models)),
  toughness: field(whole(RANGES.toughness)),
  points: field(orDefault(whole(RANGES.points), null)),
};

const commonFields = {
  id: z.unknown().optional(),
  ...bodyFields,
  tags: field(labels),
  army: field(optionalText(LIMITS.nameLength)),
  leads: field(optionalText(LIMITS.nameLength)),
  abilities: listOf(abilitySchema, LIMITS.abilities),
  createdAt: field(timestamp),
  updatedAt: field(timestamp),
};

const saveFields = {
  save: field(orDash(rollTarget(RANGES.save, "; 7+ is no save"), NO_SAVE)),
  invuln: field(orDefault(rollTarget(RANGES.roll, ", or leave it empty"), null)),
  woundsPerModel: field(whole(RANGES.wounds)),
  fnp: field(orDefault(rollTarget(RANGES.roll, ", or leave it empty"), null)),
};

/** A further stat line. Its `points` are its part of the unit's. */
export const groupSchema = z.strictObject(
  { ...bodyFields, ...saveFields, character: field(flag(false)) },
  "Must be a stat line with a name and stats",
);

export const attackerSchema = z.strictObject(
  {
    ...commonFields,
    notes: field(freeText(LIMITS.notesLength)),
    damagedAt: field(orDefault(whole(RANGES.wounds), null)),
    weapons: z
      .array(z.unknown(), "Add a list of weapons")
      .min(1, "Add at least 1 weapon")
      .max(LIMITS.weapons, `Use ${LIMITS.weapons} weapons at most`)
      .pipe(z.array(weaponSchema)),
  },
  NOT_A_PROFILE,
);

export const defenderSchema = z
  .strictObject(
    {
      ...commonFields,
      ...saveFields,
      keywords: field(labels),
      ...shapeOf("defender"),
      groups: listOf(groupSchema, LIMITS.groups),
    },
    NOT_A_PROFILE,
  )
  .refine(
    ({ points, groups }) =>
      points === null || groups.reduce((sum, group) => sum + (group.points ?? 0), 0) <= points,
    { path: ["points"], error: "Must be at least the points of its further stat lines" },
  );

export type Group = z.output<typeof groupSchema>;

/** A checked profile that is not stored yet. */
export type AttackerDraft = z.output<typeof attackerSchema>;
export type DefenderDraft = z.output<typeof defenderSchema>;
export type Draft = AttackerDraft | DefenderDraft;

interface Stored {
  id: string;
  createdAt: string;
  updatedAt: string;
  abilities: Ability[];
}

export type Attacker = Omit<AttackerDraft, keyof Stored | "weapons"> &
  Stored & { weapons: Weapon[] };
export type Defender = Omit<DefenderDraft, keyof Stored> & Stored;

/** A defender as the resolver gives it. Its stat lines are numbered in list order, its own being 0. */
export interface Defending extends Defender {
  /** A `leader`'s lines, its retinue's too, set the unit's Toughness only once the squad is dead. */
  groups: (Group & { leader?: boolean })[];
  /** The name of its own stat line, where the whole unit goes by another. */
  ownName?: string;
  /** The keywords that last only while one of these lines lives. */
  keywordLines?: Record<string, number[]>;
  /** It comes first among the unhurt non-characters. */
  hitFirst?: number;
  /** It comes first among the characters. */
  precisionAt?: number;
}

export type Profile = Attacker | Defender;
export type Kind = "attacker" | "defender";

export interface Library {
  attackers: readonly Attacker[];
  defenders: readonly Defender[];
  armyRecords?: readonly ArmyRecord[];
  lessons?: Lessons;
}

export interface Drafts {
  attackers: AttackerDraft[];
  defenders: DefenderDraft[];
}

export function isAttacker(profile: Profile): profile is Attacker {
  return "weapons" in profile;
}

export function hasMeleeWeapon(profile: Profile): boolean {
  return isAttacker(profile) && profile.weapons.some(({ kind }) => kind === "melee");
}

export function kindOf(profile: Profile | Draft): Kind {
  return "weapons" in profile ? "attacker" : "defender";
}

/** Over all its stat lines. */
export function modelCount(profile: Draft): number {
  const groups = "groups" in profile ? profile.groups : [];
  return groups.reduce((sum, { models }) => sum + models, profile.models);
}

/** As the kind's schema, but refusing the names whose keys are taken. */
export function schemaWithFreeName(kind: Kind, takenKeys: ReadonlySet<string>): z.ZodType<Draft> {
  const name = commonFields.name.refine(
    (typed) => !takenKeys.has(nameKey(typed)),
    `Another ${kind} has this name`,
  );
  return kind === "attacker"
    ? attackerSchema.extend({ name })
    : defenderSchema.safeExtend({ name });
}

export function profilesOf(library: Library, kind: Kind): readonly Profile[] {
  return kind === "attacker" ? library.attackers : library.defenders;
}
