import type { Situation } from "../../models/simulation";
import { type Activation, activate, activateAtOnce } from "../exact/activation";
import { boardAt } from "../exact/board";
import { solvedBefore } from "../exact/solves";
import { type Aftermath, aftermathsOf, sampleAftermaths } from "../results/aftermath";
import {
  type Context,
  type Losses,
  addLoss,
  figuresOf,
  lossesFromFresh,
  noLosses,
  pointsOf,
} from "../results/figures";
import { furthestFrom } from "../results/furthest";
import { rolledIn } from "../results/rolled";
import { armAtOnce, armInSteps, armTeam } from "../setup/arm";
import { type Matchup, aloneWith } from "../setup/matchup";
import { sharePool } from "../setup/stratagems";
import { isDead, woundsLostAt } from "../target/states";
import { finish } from "../task";
import type { AttackerInput, DefenderInput, Solution, Task } from "../types";

export function solutionFrom(losses: Losses, context: Context, exact: boolean): Solution {
  const solution = figuresOf(losses, context) as Solution;
  solution.exact = exact;
  solution.damageChances = losses.damage;
  solution.slainChances = losses.slain;
  return solution;
}

function solutionOf(
  { target, exact, states, chances, rolled, furthest }: Aftermath,
  points: number | null,
): Solution {
  const losses = noLosses(target, woundsLostAt(target, furthest));
  for (let at = 0; at < states.length; at++) addLoss(losses, 0, states[at], chances[at]);
  const reachesEnd = isDead(target, furthest);
  return solutionFrom(losses, { whole: 1, rolled, points, reachesEnd }, exact);
}

/** One pair, which most questions are, needs no list of aftermaths. */
function solutionAfter(matchup: Matchup, solved: Activation): Solution {
  const { target, attacker } = matchup.scene;
  const points = attacker.points ?? null;
  const { chances, high } = solved.board;
  const losses = lossesFromFresh(target, chances, high);
  const reachesEnd = losses.wipes > 0 || isDead(target, furthestFrom(matchup, 0));
  const rolled = rolledIn(matchup, solved.tally);
  return solutionFrom(losses, { whole: 1, rolled, points, reachesEnd }, true);
}

function* solveInFull(matchup: Matchup): Task<Solution> {
  const { target, attacker } = matchup.scene;
  const solved = yield* activate(matchup, boardAt(0, target));
  return solved
    ? solutionAfter(matchup, solved)
    : lastOf(yield* sampleAftermaths([matchup], true), [attacker]);
}

export function lastOf(aftermaths: Aftermath[], attackers: readonly AttackerInput[]): Solution {
  return solutionOf(aftermaths[aftermaths.length - 1], pointsOf(attackers));
}

/** The attackers' combined result, in the order given. Too large to solve: sampled, `exact` false. */
export function solveTogether(
  situation: Situation,
  attackers: readonly AttackerInput[],
  defender: DefenderInput,
): Solution {
  return lastOf(finish(aftermathsOf(situation, attackers, defender)), attackers);
}

export function solve(
  situation: Situation,
  attacker: AttackerInput,
  defender: DefenderInput,
): Solution {
  const matchup = aloneWith(armAtOnce(situation, attacker, defender));
  const solved = solvedBefore(matchup) ?? activateAtOnce(matchup, 0);
  return solved ? solutionAfter(matchup, solved) : finish(solveInFull(matchup));
}

export function* solveArmed(matchup: Matchup): Task<Solution> {
  const solved = solvedBefore(matchup) ?? activateAtOnce(matchup, 0);
  return solved ? solutionAfter(matchup, solved) : yield* solveInFull(matchup);
}

/** `solve` as a task. */
export function* solveInSteps(
  situation: Situation,
  attacker: AttackerInput,
  defender: DefenderInput,
): Task<Solution> {
  yield 0;
  return yield* solveArmed(aloneWith(yield* armInSteps(situation, attacker, defender)));
}

/** `solveTogether` as a task. */
export function* solveTogetherInSteps(
  situation: Situation,
  attackers: readonly AttackerInput[],
  defender: DefenderInput,
): Task<Solution> {
  return lastOf(yield* aftermathsOf(situation, attackers, defender), attackers);
}

/** The combined result so far after each attacker, for the cost of the last alone. */
export function* solveRunning(
  situation: Situation,
  attackers: readonly AttackerInput[],
  defender: DefenderInput,
): Task<Solution[]> {
  const aftermaths = yield* aftermathsOf(situation, attackers, defender);
  return aftermaths.map((aftermath, place) =>
    solutionOf(aftermath, pointsOf(attackers.slice(0, place + 1))),
  );
}

/** As `solveTogether` gives it when it is too large to solve. */
export function* estimate(
  situation: Situation,
  attackers: readonly AttackerInput[],
  defender: DefenderInput,
): Task<Solution> {
  const team = yield* armTeam(situation, attackers, defender);
  return lastOf(yield* sampleAftermaths(sharePool(team), true), attackers);
}
