// The states that attackers leave a target in: exact where that can be, and sampled otherwise.
import type { Situation } from "../models/simulation";
import { arm, targetFor } from "./arm";
import { boardAt } from "./exact/board";
import { stepExactly } from "./exact/step";
import { type Dice, diceOf, sumOfDice } from "./figures";
import { type Matchup, mostLost } from "./matchup";
import { sharePool } from "./pool";
import { mulberry32 } from "./random";
import { freshCrowd, playRound } from "./round";
import type { Target } from "./target";
import type { AttackerInput, DefenderInput, Task } from "./types";

export const ESTIMATE_ITERATIONS = 2_000;
// Fixed, so that the same question always gets the same estimate.
const ESTIMATE_SEED = 1;

export interface Ending {
  target: Target;
  exact: boolean;
  states: number[];
  /** In the order of `states`. */
  chances: number[];
  dice: Dice;
  mostLost: number;
}

function* sampleEndings(matchups: Matchup[], samples: boolean): Task<Ending[]> {
  const rng = mulberry32(ESTIMATE_SEED);
  const endings: Ending[] = [];
  let crowd = freshCrowd(ESTIMATE_ITERATIONS);
  for (const matchup of matchups) {
    const { after, dice } = yield* playRound(matchup, crowd, rng, 0, samples);
    const before = endings.at(-1);
    crowd = after;
    endings.push({
      target: matchup.scene.target,
      exact: false,
      states: after.states,
      chances: after.states.map((state) => after.counts[state] / ESTIMATE_ITERATIONS),
      dice: before ? sumOfDice([before.dice, dice]) : dice,
      mostLost: after.mostLost,
    });
  }
  return endings;
}

/** One ending after each attacker in turn. With `samples`, nothing is solved. */
export function* endingsOf(
  situation: Situation,
  attackers: readonly AttackerInput[],
  defender: DefenderInput,
  samples = false,
): Task<Ending[]> {
  if (attackers.length === 0) throw new RangeError("There must be at least one attacker");
  const target = targetFor(situation, attackers, defender);
  const inPool = sharePool(situation, attackers, target);
  const matchups: Matchup[] = [];
  const endings: Ending[] = [];
  let board = samples ? null : boardAt(0, target);

  for (let place = 0; place < attackers.length; place++) {
    yield 0;
    const matchup = inPool(arm(situation, attackers[place], target));
    matchups.push(matchup);
    const step = board && stepExactly(matchup, board);
    board = step && step.board;
    if (!step) continue;
    const before = place > 0 ? endings[place - 1] : null;
    const dice = diceOf(matchup, step.tally);
    const ending: Ending = {
      target,
      exact: true,
      states: [],
      chances: [],
      dice: before ? sumOfDice([before.dice, dice]) : dice,
      mostLost: mostLost(matchup, before ? before.mostLost : 0),
    };
    const { chances, low, high } = step.board;
    for (let state = low, count = 0; state <= high; state++) {
      if (chances[state] === 0) continue;
      ending.states[count] = state;
      ending.chances[count++] = chances[state];
    }
    endings.push(ending);
  }
  if (board) return endings;
  // A lone attacker has just proved too large, so it is not tried again.
  const sampled = yield* sampleEndings(matchups, samples || matchups.length === 1);
  return endings.concat(sampled.slice(endings.length));
}
