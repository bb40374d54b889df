// What each saved preference must look like. Keys that a schema doesn't name are kept unchecked.
import { z } from "zod";
import { gameSchema } from "../models/game";
import { RANGES, type Range } from "../models/limits";
import { effectsSchema } from "../models/ruleShapes";
import type { Preferences } from "./events";

const within = ({ min, max }: Range) => z.int().min(min).max(max);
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

type Table = { [Key in keyof Preferences]: { name: string; schema: z.ZodType<Preferences[Key]> } };

export const PREFERENCES: Table = {
  settings: { name: "settings", schema: settings },
  simulation: { name: "simulation set-up", schema: simulation },
  game: { name: "game", schema: gameSchema },
};
