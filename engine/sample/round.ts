// One attacker's turn in every iteration at once. Iterations in the same state are alike, so the
// unit is held as the number of iterations in each state.
import { type Activation, startKey } from "../exact/activation";
import { MOST_STATES } from "../exact/board";
import { solveFrom } from "../exact/solves";
import { PAUSE_AFTER, WORK_LIMIT } from "../exact/work";
import { zeros } from "../maths/chances";
import { drawCounts } from "../maths/random";
import { type Losses, addLoss, addLosses, noLosses } from "../results/figures";
import { furthestFrom } from "../results/furthest";
import { type Rolled, rolledIn } from "../results/rolled";
import { type Tally, addTally, noTally } from "../results/tally";
import type { Matchup } from "../setup/matchup";
import { meanWoundsLost, woundsLostAt } from "../target/states";
import type { Target } from "../target/target";
import type { Chances, Rng, Task } from "../types";
import { sampleAttack } from "./attack";

// Past this much solving in one round, playing its other iterations out is quicker.
const ROUND_WORK_LIMIT = 3 * WORK_LIMIT;
// In the solver's measure of work: one draw, and setting up one weapon.
const DRAW_WORK = 25;
const VOLLEY_WORK = 150;

export interface Iterations {
  iterations: number;
  /** The states that hold any, lowest first, and their counts by state. */
  states: number[];
  counts: number[];
  /** The state after the luckiest dice. */
  furthest: number;
}

export interface Round {
  after: Iterations;
  losses: Losses;
  rolled: Rolled;
  /** The mean wounds removed, exact for the iterations that were solved. */
  removed: number;
  /** The part of its share of the task that it has not yielded. */
  unreported: number;
}

interface Solved {
  /** By state, counted from the starting one. */
  chances: Chances;
  tally: Tally;
  /** The mean wounds removed, counting no more than `most`, and the chance of more than that. */
  removed: number;
  most: number;
  beyond: number;
  /** The iterations that it served. */
  count: number;
}

export function freshIterations(iterations: number): Iterations {
  return { iterations, states: [0], counts: [iterations], furthest: 0 };
}

/** `arrivals` are by state, counted from `first`. */
export function joinAll({ states, counts }: Iterations, first: number, arrivals: number[]): void {
  for (let step = 0, steps = arrivals.length; step < steps; step++) {
    const count = arrivals[step];
    if (count === 0) continue;
    const state = first + step;
    const already = counts[state] ?? 0;
    if (already === 0) states.push(state);
    counts[state] = already + count;
  }
}

function tallyOf(matchup: Matchup, solved: Solved[], sampled: Tally | null, whole: number): Tally {
  if (solved.length === 1 && !sampled) return solved[0].tally;
  const tally = noTally(matchup);
  for (let at = 0; at < solved.length; at++)
    addTally(tally, solved[at].tally, solved[at].count / whole);
  if (sampled) addTally(tally, sampled, 1 / whole);
  return tally;
}

function solvedFrom(target: Target, state: number, { board, tally }: Activation): Solved {
  let { high } = board;
  while (board.chances[high] === 0) high--;
  const chances = board.chances.slice(state, high + 1);
  return {
    chances,
    tally,
    removed: meanWoundsLost(target, chances, state),
    most: high - state,
    beyond: 0,
    count: 0,
  };
}

/** What a round has done so far. `removed` is a total over the iterations. */
type Progress = Pick<Round, "after" | "losses" | "removed">;

/** The mean wounds removed where only `room` are left. `room` must not rise from call to call. */
function removedWithin(solved: Solved, room: number): number {
  for (; solved.most > room; solved.most--) {
    solved.beyond += solved.chances[solved.most];
    solved.removed -= solved.beyond;
  }
  return solved.removed;
}

/** Shares the iterations of one state among the outcomes. Gives the work that it took. */
function shareOut(round: Progress, state: number, count: number, solved: Solved, rng: Rng): number {
  const { chances } = solved;
  const room = round.losses.target.size - 1 - state;
  solved.count += count;
  if (room === 0) {
    addIterations(round, state, state, count);
    return 0;
  }
  const counts = drawCounts(chances, count, room, rng);
  addLosses(round.losses, state, counts, counts.length);
  joinAll(round.after, state, counts);
  round.removed += count * removedWithin(solved, room);
  return DRAW_WORK * counts.length;
}

function addIterations(round: Progress, from: number, to: number, count: number): void {
  const { target } = round.losses;
  addLoss(round.losses, from, to, count);
  joinAll(round.after, to, [count]);
  if (to > from) round.removed += count * (woundsLostAt(target, to) - woundsLostAt(target, from));
}

/** As `playRound`, from states in which the attacker meets the same rules. */
export function* playAlike(
  matchup: Matchup,
  before: Iterations,
  rng: Rng,
  share: number,
  samples: boolean,
): Task<Round> {
  const { target } = matchup.scene;
  const { iterations } = before;
  const after: Iterations = {
    iterations,
    states: [],
    counts: zeros(target.size <= MOST_STATES ? target.size : 0),
    furthest: furthestFrom(matchup, before.furthest),
  };
  const losses = noLosses(target, before.furthest === 0 ? woundsLostAt(target, after.furthest) : 0);
  const round: Progress = { after, losses, removed: 0 };
  const byKey: Solved[] = [];
  const solved: Solved[] = [];
  let sampled: Tally | null = null;
  let work = samples ? 0 : ROUND_WORK_LIMIT;
  let unpaused = 0;
  let unreported = 0;

  // Upwards, so that chances solved for one state have room enough for later ones with its key.
  for (let at = 0; at < before.states.length; at++) {
    const state = before.states[at];
    const count = before.counts[state];
    const key = startKey(matchup, state);
    let known = byKey[key];
    if (!known && work > 0) {
      const exact = yield* solveFrom(matchup, state);
      work = exact ? work - exact.work : 0;
      unpaused += VOLLEY_WORK * matchup.volleys.length + (exact?.work ?? PAUSE_AFTER);
      if (exact) solved.push((known = byKey[key] = solvedFrom(target, state, exact)));
    }
    if (known) {
      unpaused += shareOut(round, state, count, known, rng);
      unreported += count;
      if (unpaused > PAUSE_AFTER) {
        yield (share * unreported) / iterations;
        unreported = unpaused = 0;
      }
      continue;
    }
    sampled ??= noTally(matchup);
    for (let left = count; left > 0; left--, unreported = 0) {
      addIterations(round, state, sampleAttack(matchup, state, sampled, rng), 1);
      yield (share * (unreported + 1)) / iterations;
    }
  }
  if (before.states.length > 1 || sampled) after.states.sort((a, b) => a - b);
  const rolled = rolledIn(matchup, tallyOf(matchup, solved, sampled, iterations));
  const removed = round.removed / iterations;
  return { after, losses, rolled, removed, unreported: (share * unreported) / iterations };
}
