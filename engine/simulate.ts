import { RANGES } from "../models/limits";
import type { SimConfig } from "../models/simulation";
import { meanOf } from "./chances";
import { returnOn, slainFrom } from "./figures";
import { compileMatchup } from "./matchup";
import { type Crowd, freshCrowd, playRound } from "./round";
import { addStages, noStages } from "./stages";
import { finish } from "./task";
import type { AttackerInput, DefenderInput, Rng, SimResult, Task } from "./types";

function pick<T extends { id: string }>(ids: string[], profiles: readonly T[]): T[] {
  return ids.map((id) => {
    const profile = profiles.find((candidate) => candidate.id === id);
    if (!profile) throw new Error(`No profile has the id "${id}"`);
    return profile;
  });
}

function combine(
  attackers: AttackerInput[],
  defender: DefenderInput,
  parts: SimResult[],
  start: Crowd,
  end: Crowd,
): SimResult {
  const perModel = defender.woundsPerModel;
  const damageHistogram = end.counts.slice(start.reach, end.reach + 1);
  const slainHistogram = slainFrom(damageHistogram, start.reach, perModel);
  const meanDamage = meanOf(damageHistogram) / end.iterations;
  const meanSlain = meanOf(slainHistogram) / end.iterations;
  const points = attackers.every((attacker) => typeof attacker.points === "number")
    ? attackers.reduce((sum, attacker) => sum + (attacker.points ?? 0), 0)
    : null;
  const pool = end.counts.length - 1;
  const stageMeans = noStages();
  for (const part of parts) addStages(stageMeans, part.stageMeans, 1);
  return {
    attackerId: null,
    defenderId: defender.id,
    meanDamage,
    meanSlain,
    wipeChance: (end.counts[pool] - start.counts[pool]) / end.iterations,
    canWipe: parts.some((part) => part.canWipe),
    roi: returnOn(points, meanSlain, defender),
    woundRoi: returnOn(points, meanDamage / perModel, defender),
    damageHistogram,
    slainHistogram,
    stageMeans,
    weaponStages: [],
    wastedDamage: parts.reduce((sum, part) => sum + part.wastedDamage, 0),
    shares: parts.map((part) => part.meanDamage),
  };
}

/** `simulate` as a task. Pausing draws no numbers, so it can't change the results. */
export function* simulateInSteps(
  config: SimConfig,
  attackers: readonly AttackerInput[],
  defenders: readonly DefenderInput[],
  rng: Rng,
): Task<SimResult[]> {
  const { iterations, sharedPool = true } = config;
  const { min, max } = RANGES.iterations;
  if (!Number.isInteger(iterations) || iterations < min || iterations > max) {
    throw new RangeError(`Iterations must be a whole number from ${min} to ${max}`);
  }
  const team = pick(config.attackerIds, attackers);
  const targets = pick(config.defenderIds, defenders);
  const results: SimResult[] = [];
  if (team.length === 0) return results;
  const share = 1 / (targets.length * (sharedPool ? team.length : 2 * team.length - 1));

  for (const defender of targets) {
    const parts: SimResult[] = [];
    let start: Crowd | undefined;
    let crowd: Crowd | undefined;
    for (const attacker of team) {
      const matchup = compileMatchup(config, attacker, defender);
      start ??= freshCrowd(matchup, iterations);
      const shared = yield* playRound(matchup, attacker, crowd ?? start, rng, share);
      const shown =
        sharedPool || !crowd ? shared : yield* playRound(matchup, attacker, start, rng, share);
      crowd = shared.after;
      parts.push(shared.result);
      results.push(shown.result);
    }
    if (start && crowd && team.length > 1) {
      results.push(combine(team, defender, parts, start, crowd));
    }
  }
  return results;
}

/** For each defender in turn: one result per attacker, then the combined one if there are several. */
export function simulate(
  config: SimConfig,
  attackers: readonly AttackerInput[],
  defenders: readonly DefenderInput[],
  rng: Rng,
): SimResult[] {
  return finish(simulateInSteps(config, attackers, defenders, rng));
}
