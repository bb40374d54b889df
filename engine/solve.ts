import type { Situation } from "../models/simulation";
import { meanOf } from "./chances";
import { returnOn, slainFrom, wasted } from "./figures";
import { type Matchup, compileMatchup } from "./matchup";
import { mulberry32 } from "./random";
import { freshCrowd, playRound } from "./round";
import { blastGroups } from "./rules/attacks";
import { isSolvable, solveDamage } from "./solver";
import { totalStages, weaponStages } from "./stages";
import { finish } from "./task";
import type { AttackerInput, DefenderInput, Solution, Task } from "./types";

export const ESTIMATE_ITERATIONS = 2_000;
// Fixed, so that the same question always gets the same estimate.
const ESTIMATE_SEED = 1;

function solveExactly(matchup: Matchup, { points }: AttackerInput): Solution {
  const { defender, woundsLost } = matchup;
  const perModel = defender.woundsPerModel;
  const left = matchup.pool - woundsLost;
  const damageChances = solveDamage(matchup, woundsLost);
  const slainChances = slainFrom(damageChances, woundsLost, perModel);
  const meanDamage = meanOf(damageChances);
  const meanSlain = meanOf(slainChances);
  const wipeChance = left > 0 && left < damageChances.length ? Math.min(1, damageChances[left]) : 0;
  const perWeapon = weaponStages(matchup, blastGroups(defender, woundsLost));
  const stageMeans = totalStages(matchup, perWeapon);
  return {
    exact: true,
    meanDamage,
    meanSlain,
    wipeChance,
    canWipe: wipeChance > 0,
    roi: returnOn(points, meanSlain, defender),
    woundRoi: returnOn(points, meanDamage / perModel, defender),
    stageMeans,
    weaponStages: perWeapon,
    wastedDamage: wasted(stageMeans.damage, meanDamage),
    damageChances,
    slainChances,
  };
}

function* estimate(matchup: Matchup, attacker: AttackerInput): Task<Solution> {
  const crowd = freshCrowd(matchup, ESTIMATE_ITERATIONS);
  const { result } = yield* playRound(matchup, attacker, crowd, mulberry32(ESTIMATE_SEED), 0);
  const { attackerId, defenderId, damageHistogram, slainHistogram, ...figures } = result;
  return {
    ...figures,
    exact: false,
    damageChances: damageHistogram.map((count) => count / ESTIMATE_ITERATIONS),
    slainChances: slainHistogram.map((count) => count / ESTIMATE_ITERATIONS),
  };
}

/** One pair without sampling noise, unless it is too large to solve: then `exact` is false. */
export function solve(
  situation: Situation,
  attacker: AttackerInput,
  defender: DefenderInput,
): Solution {
  const matchup = compileMatchup(situation, attacker, defender);
  return isSolvable(matchup)
    ? solveExactly(matchup, attacker)
    : finish(estimate(matchup, attacker));
}

/** `solve` as a task. */
export function* solveInSteps(
  situation: Situation,
  attacker: AttackerInput,
  defender: DefenderInput,
): Task<Solution> {
  yield 0;
  const matchup = compileMatchup(situation, attacker, defender);
  return isSolvable(matchup) ? solveExactly(matchup, attacker) : yield* estimate(matchup, attacker);
}
