import { type Attacker, type Defender, attackerSchema, defenderSchema } from "../models/profile";
import type { SimConfig } from "../models/simulation";
import { toAttacker, toDefender } from "../models/stamp";

type Fields = Record<string, unknown>;

let lastId = 0;
export const stamp = { newId: () => `id-${++lastId}`, now: "2027-01-01T00:00:00.000Z" };

const RIFLE = { name: "Rifle", attacks: "1", skill: 3, strength: 4, ap: 0, damage: "1" };

/** Ten riflemen, with `weapons` each changing the rifle and `fields` changing the unit. */
export function makeAttacker(weapons: Fields[] = [{}], fields: Fields = {}): Attacker {
  const record = { name: "Riflemen", models: 10, toughness: 4, ...fields };
  const armed = { ...record, weapons: weapons.map((weapon) => ({ ...RIFLE, ...weapon })) };
  return toAttacker(attackerSchema.parse(armed), stamp);
}

/** A hundred unarmoured models of one wound, changed by `fields`. */
export function makeDefender(fields: Fields = {}): Defender {
  const record = { name: "Horde", models: 100, toughness: 4, save: 7, woundsPerModel: 1 };
  return toDefender(defenderSchema.parse({ ...record, ...fields }), stamp);
}

export interface Scenario {
  config: SimConfig;
  attackers: Attacker[];
  defenders: Defender[];
}

export function makeScenario(
  attackers: Attacker[],
  defenders: Defender[],
  config: Partial<SimConfig> = {},
): Scenario {
  const attackerIds = attackers.map((attacker) => attacker.id);
  const defenderIds = defenders.map((defender) => defender.id);
  const defaults = { attackerIds, defenderIds, iterations: 10_000, seed: 1 };
  return { config: { ...defaults, ...config }, attackers, defenders };
}
