import type { Situation } from "../models/simulation";
import { armAtOnce, armInSteps, armTeam } from "./arm";
import { type Ending, endingsOf, sampleEndings } from "./ending";
import { boardAt } from "./exact/board";
import { type Step, stepAtOnce, stepExactly } from "./exact/step";
import {
  type Basis,
  type Losses,
  addLoss,
  diceOf,
  figuresOf,
  lossesFromFresh,
  noLosses,
  pointsOf,
} from "./figures";
import { furthestFrom } from "./furthest";
import { type Matchup, aloneWith } from "./matchup";
import { sharePool } from "./pool";
import { isDead, woundsLostAt } from "./states";
import { finish } from "./task";
import type { AttackerInput, DefenderInput, Solution, Task } from "./types";

export function solutionFrom(losses: Losses, basis: Basis, exact: boolean): Solution {
  const solution = figuresOf(losses, basis) as Solution;
  solution.exact = exact;
  solution.damageChances = losses.damage;
  solution.slainChances = losses.slain;
  return solution;
}

function solutionOf(
  { target, exact, states, chances, dice, furthest }: Ending,
  points: number | null,
): Solution {
  const losses = noLosses(target, woundsLostAt(target, furthest));
  for (let at = 0; at < states.length; at++) addLoss(losses, 0, states[at], chances[at]);
  return solutionFrom(
    losses,
    { whole: 1, dice, points, reachesEnd: isDead(target, furthest) },
    exact,
  );
}

/** One pair, which most questions are, needs no list of endings. */
function solutionAfter(matchup: Matchup, step: Step): Solution {
  const { target, attacker } = matchup.scene;
  const points = attacker.points ?? null;
  const { chances, high } = step.board;
  const losses = lossesFromFresh(target, chances, high);
  const reachesEnd = losses.wipes > 0 || isDead(target, furthestFrom(matchup, 0));
  return solutionFrom(
    losses,
    { whole: 1, dice: diceOf(matchup, step.tally), points, reachesEnd },
    true,
  );
}

function* solveInFull(matchup: Matchup): Task<Solution> {
  const { target, attacker } = matchup.scene;
  const step = yield* stepExactly(matchup, boardAt(0, target));
  return step
    ? solutionAfter(matchup, step)
    : lastOf(yield* sampleEndings([matchup], true), [attacker]);
}

export function lastOf(endings: Ending[], attackers: readonly AttackerInput[]): Solution {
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
  const matchup = aloneWith(armAtOnce(situation, attacker, defender));
  const step = stepAtOnce(matchup, 0);
  return step ? solutionAfter(matchup, step) : finish(solveInFull(matchup));
}

/** `solve` as a task. */
export function* solveInSteps(
  situation: Situation,
  attacker: AttackerInput,
  defender: DefenderInput,
): Task<Solution> {
  yield 0;
  const matchup = aloneWith(yield* armInSteps(situation, attacker, defender));
  const step = stepAtOnce(matchup, 0);
  return step ? solutionAfter(matchup, step) : yield* solveInFull(matchup);
}

/** `solveTogether` as a task. */
export function* solveTogetherInSteps(
  situation: Situation,
  attackers: readonly AttackerInput[],
  defender: DefenderInput,
): Task<Solution> {
  return lastOf(yield* endingsOf(situation, attackers, defender), attackers);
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
  const team = yield* armTeam(situation, attackers, defender);
  return lastOf(yield* sampleEndings(sharePool(team), true), attackers);
}
