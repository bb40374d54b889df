import type { Situation } from "../models/simulation";
import { type Ending, endingsOf } from "./ending";
import { type Basis, type Losses, addLoss, figuresOf, noLosses, pointsOf } from "./figures";
import { finish } from "./task";
import type { AttackerInput, DefenderInput, Solution, Task } from "./types";

export function solutionFrom(losses: Losses, basis: Basis, exact: boolean): Solution {
  return Object.assign(figuresOf(losses, basis), {
    exact,
    damageChances: losses.damage,
    slainChances: losses.slain,
  });
}

function solutionOf(
  { target, exact, states, chances, dice, mostLost }: Ending,
  points: number | null,
): Solution {
  const losses = noLosses(target, mostLost);
  for (let at = 0; at < states.length; at++) addLoss(losses, 0, states[at], chances[at]);
  return solutionFrom(
    losses,
    { whole: 1, dice, points, reachesEnd: mostLost >= target.pool },
    exact,
  );
}

function lastOf(endings: Ending[], attackers: readonly AttackerInput[]): Solution {
  return solutionOf(endings[endings.length - 1], pointsOf(attackers));
}

/** The attackers' combined result, in the order given. Too large to solve: sampled, `exact` false. */
export function solveTogether(
  situation: Situation,
  attackers: readonly AttackerInput[],
  defender: DefenderInput,
): Solution {
  return lastOf(finish(endingsOf(situation, attackers, defender)), attackers);
}

export function solve(
  situation: Situation,
  attacker: AttackerInput,
  defender: DefenderInput,
): Solution {
  return solveTogether(situation, [attacker], defender);
}

/** `solveTogether` as a task. */
export function* solveTogetherInSteps(
  situation: Situation,
  attackers: readonly AttackerInput[],
  defender: DefenderInput,
): Task<Solution> {
  return lastOf(yield* endingsOf(situation, attackers, defender), attackers);
}

/** `solve` as a task. */
export function solveInSteps(
  situation: Situation,
  attacker: AttackerInput,
  defender: DefenderInput,
): Task<Solution> {
  return solveTogetherInSteps(situation, [attacker], defender);
}

/** The combined result so far after each attacker, for the cost of the last alone. */
export function* solveRunning(
  situation: Situation,
  attackers: readonly AttackerInput[],
  defender: DefenderInput,
): Task<Solution[]> {
  const endings = yield* endingsOf(situation, attackers, defender);
  return endings.map((ending, place) =>
    solutionOf(ending, pointsOf(attackers.slice(0, place + 1))),
  );
}

/** As `solveTogether` gives it when it is too large to solve. */
export function* estimate(
  situation: Situation,
  attackers: readonly AttackerInput[],
  defender: DefenderInput,
): Task<Solution> {
  return lastOf(yield* endingsOf(situation, attackers, defender, true), attackers);
}
