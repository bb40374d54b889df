// A pair is met in its trials, its sample and its exact figures, and is solved once for all.
import type { Matchup } from "../setup/matchup";
import type { Task } from "../types";
import { type Activation, activate, activateAtOnce } from "./activation";
import { boardAt } from "./board";
import { workDone } from "./work";

// A larger target's solves from every state would take too much memory.
const MOST_KEPT = 100;

/** It may be shared, so it is only read. */
export interface Solve extends Activation {
  matchup: Matchup;
  work: number;
}

/** For matchups of one scene. */
function playAlike(first: Matchup, second: Matchup): boolean {
  return (
    first.phase === second.phase &&
    first.volleys.length === second.volleys.length &&
    first.volleys.every((volley, at) => volley === second.volleys[at]) &&
    first.mortals.length === second.mortals.length &&
    first.mortals.every(({ source }, at) => source === second.mortals[at].source) &&
    first.saveReroll === second.saveReroll &&
    first.heldFor === second.heldFor &&
    first.attackReroll?.volley === second.attackReroll?.volley &&
    first.attackReroll?.roll === second.attackReroll?.roll
  );
}

/** None once a weapon has been chosen by a guess. */
export function solvedBefore(matchup: Matchup, state = 0): Solve | undefined {
  const { solves, trialWork } = matchup.scene;
  if (!solves || trialWork < 0) return undefined;
  return solves[state]?.find((each) => playAlike(each.matchup, matchup));
}

/** Null when it is too large to solve. */
export function* solveFrom(matchup: Matchup, state: number, limit?: number): Task<Solve | null> {
  const known = solvedBefore(matchup, state);
  if (known) return known;
  const { scene } = matchup;
  const solved =
    activateAtOnce(matchup, state) ??
    (yield* activate(matchup, boardAt(state, scene.target), limit));
  if (!solved) return null;
  const { board, tally } = solved;
  const solve = { board, tally, matchup, work: workDone() };
  if (state === 0 || (scene.isShared && board.size <= MOST_KEPT)) {
    // Thousands of attackers may each keep one.
    board.chances = board.chances.slice(0, board.high + 1);
    ((scene.solves ??= [])[state] ??= []).push(solve);
  }
  return solve;
}
