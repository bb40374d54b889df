// One attacker's turn in every iteration at once. Iterations in the same state are alike, so the
// unit is held as a crowd: the number of iterations in each state.
import { zeros } from "./chances";
import { MOST_STATES, boardAt } from "./exact/board";
import { startKey, stepExactly } from "./exact/step";
import { WORK_LIMIT, workLeft } from "./exact/work";
import { type Dice, type Losses, addLoss, addLosses, diceOf, noLosses, sumOfDice } from "./figures";
import { type Matchup, mostLost } from "./matchup";
import { drawCounts } from "./random";
import { sampleAttack } from "./sampler";
import { meanWoundsLost, woundsLostAt } from "./states";
import { type Tally, addTally, noTally } from "./tally";
import { finish } from "./task";
import type { Chances, Rng, Task } from "./types";

// Past this much solving in one round, playing its other iterations out is quicker.
const ROUND_WORK_LIMIT = 8 * WORK_LIMIT;

export interface Crowd {
  iterations: number;
  /** The states that hold any, lowest first, and their counts by state. */
  states: number[];
  counts: number[];
  /** No iteration could have lost more wounds than this. */
  mostLost: number;
}

export interface Round {
  after: Crowd;
  losses: Losses;
  dice: Dice;
  /** The mean wounds removed, exact for the iterations that were solved. */
  removed: number;
}

interface Solved {
  /** By state, counted from the starting one. */
  chances: Chances;
  tally: Tally;
}

export function freshCrowd(iterations: number): Crowd {
  return { iterations, states: [0], counts: [iterations], mostLost: 0 };
}

function join({ states, counts }: Crowd, state: number, count: number): void {
  const already = counts[state] ?? 0;
  if (already === 0) states.push(state);
  counts[state] = already + count;
}

function solveFrom(matchup: Matchup, state: number): Solved | null {
  const step = finish(stepExactly(matchup, boardAt(state, matchup.scene.target)));
  if (!step) return null;
  const { chances } = step.board;
  let { high } = step.board;
  while (chances[high] === 0) high--;
  return { chances: chances.slice(state, high + 1), tally: step.tally };
}

/** `share` is this round's part of the whole task, for progress. With `samples`, it never solves. */
export function* playRound(
  matchup: Matchup,
  before: Crowd,
  rng: Rng,
  share: number,
  samples = false,
): Task<Round> {
  const { target } = matchup.scene;
  const { iterations } = before;
  const after: Crowd = {
    iterations,
    states: [],
    counts: zeros(Math.min(target.size, MOST_STATES)),
    mostLost: mostLost(matchup, before.mostLost),
  };
  const losses = noLosses(target, before.mostLost === 0 ? after.mostLost : 0);
  const tally = noTally(matchup);
  const solved: Solved[] = [];
  let work = samples ? 0 : ROUND_WORK_LIMIT;
  let removed = 0;

  // Upwards, so that chances solved for one state have room enough for later ones with its key.
  for (let at = 0; at < before.states.length; at++) {
    const state = before.states[at];
    const count = before.counts[state];
    const key = startKey(matchup, state);
    let known: Solved | null = solved[key] ?? null;
    if (!known && work > 0) {
      known = solveFrom(matchup, state);
      work = known ? work - WORK_LIMIT + workLeft() : 0;
      if (known) solved[key] = known;
    }
    if (known) {
      const counts = drawCounts(known.chances, count, target.size - 1 - state, rng);
      addLosses(losses, state, counts, counts.length);
      for (let step = 0; step < counts.length; step++)
        if (counts[step] > 0) join(after, state + step, counts[step]);
      addTally(tally, known.tally, count / iterations);
      removed += count * meanWoundsLost(target, known.chances, state);
      yield (share * count) / iterations;
      continue;
    }
    const sampled = noTally(matchup);
    for (let left = count; left > 0; left--) {
      const end = sampleAttack(matchup, state, sampled, rng);
      addLoss(losses, state, end, 1);
      join(after, end, 1);
      removed += woundsLostAt(target, end) - woundsLostAt(target, state);
      yield share / iterations;
    }
    addTally(tally, sampled, 1 / iterations);
  }
  if (before.states.length > 1 || work <= 0) after.states.sort((a, b) => a - b);
  return { after, losses, dice: diceOf(matchup, tally), removed: removed / iterations };
}

/** Rounds that were played one after another, as one. */
export function joinRounds(rounds: Round[]): Round {
  const {
    after,
    losses: { target },
  } = rounds[rounds.length - 1];
  const losses = noLosses(target, after.mostLost);
  for (const state of after.states) addLoss(losses, 0, state, after.counts[state]);
  const removed = rounds.reduce((sum, round) => sum + round.removed, 0);
  return { after, losses, dice: sumOfDice(rounds.map(({ dice }) => dice)), removed };
}
