// What each saved preference must look like. Keys that a schema doesn't name are kept unchecked.
import { z } from "zod";
import { RANGES, type Range } from "../models/limits";
import { effectsSchema } from "../models/ruleShapes";
import type { Preferences } from "./events";

const within = ({ min, max }: Range) => z.int().min(min).max(max);
const byKind = <T extends z.ZodType>(each: T) => z.looseObject({ attacker: each, defender: each });
const byId = <T extends z.ZodRawShape>(shape: T) =>
  z.record(z.string(), z.looseObject(shape).partial());

const count = z.int().min(0);
const texts = z.array(z.string());
const phase = z.enum(["all", "shooting", "melee"]);

const situation = z.looseObject({ phase, boosts: effectsSchema }).partial();

const settings = z.looseObject({
  defaultIterations: within(RANGES.iterations),
  ruleset: z.enum(["classic", "eleventh"]),
  tournamentMode: z.boolean(),
});

const simulation = situation.extend({
  attackerIds: texts,
  defenderIds: texts,
  iterations: within(RANGES.iterations),
  seed: within(RANGES.seed),
});

const game = z.looseObject({
  picked: byKind(z.string().nullable()),
  recent: byKind(texts),
  armyTag: byKind(z.string().nullable()),
  situation,
  units: byId({
    models: count,
    phase,
    weapons: byId({ enabled: z.boolean(), carried: z.looseObject({ count, models: count }) }),
  }),
  targets: byId({ woundsLost: count, keywords: texts }),
  quickStats: z.looseObject({
    toughness: within(RANGES.toughness),
    save: within(RANGES.save),
    invuln: within(RANGES.roll).nullable(),
    woundsPerModel: within(RANGES.wounds),
    models: within(RANGES.models),
    fnp: within(RANGES.roll).nullable(),
  }),
});

type Table = { [Key in keyof Preferences]: { name: string; schema: z.ZodType<Preferences[Key]> } };

export const PREFERENCES: Table = {
  settings: { name: "settings", schema: settings },
  simulation: { name: "simulation set-up", schema: simulation },
  game: { name: "game", schema: game },
};
