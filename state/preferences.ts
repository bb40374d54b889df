// What each saved preference must look like. Keys that a schema doesn't name are kept unchecked.
import { z } from "zod";
import { allocationSchema } from "../models/army/unit";
import { gameSchema } from "../models/game";
import { type Range, RANGES } from "../models/limits";
import { RULESET_KEYS } from "../models/rulesets";
import { FIGURES, PHASES } from "../models/setup";
import { attackReroll } from "../models/simulation";
import type { Preferences } from "./events";

const within = ({ min, max }: Range) => z.int().min(min).max(max);
const texts = z.array(z.string());

const settings = z.looseObject({
  defaultIterations: within(RANGES.iterations),
  ruleset: z.enum(RULESET_KEYS),
  rulesetChosen: z.boolean(),
  tournamentMode: z.boolean(),
  foldedArmies: texts.default([]),
});

const tuning = z.looseObject({
  on: texts,
  off: texts,
  switches: z.record(z.string(), z.boolean()),
  allocation: allocationSchema.optional(),
  phase: z.enum(PHASES).nullable(),
  rerollWeaponId: z.string().nullable(),
  cpAttackReroll: attackReroll.nullable(),
  models: within(RANGES.models).optional(),
  points: within(RANGES.points).optional(),
  leaderId: z.string().nullable().optional(),
});

const mode = { sharedPool: z.boolean(), figure: z.enum(FIGURES), roiByWounds: z.boolean() };

const simulation = z.looseObject({
  attackerIds: texts,
  defenderIds: texts,
  tunings: z.record(z.string(), tuning),
  modifiers: texts,
  abilities: z.record(z.string(), z.boolean()),
  phase: z.enum(PHASES),
  iterations: within(RANGES.iterations),
  seed: within(RANGES.seed),
  ...mode,
  army: z.object({ ids: texts, modeBefore: z.object(mode) }).optional(),
});

type Table = { [Key in keyof Preferences]: { name: string; schema: z.ZodType<Preferences[Key]> } };

export const PREFERENCES: Table = {
  settings: { name: "settings", schema: settings },
  simulation: { name: "simulation set-up", schema: simulation },
  game: { name: "game", schema: gameSchema },
};
