// The states that attackers leave a target in: exact where that can be, and sampled otherwise.
import type { Situation } from "../models/simulation";
import { armTeam } from "./arm";
import { type Board, addChance, boardAt } from "./exact/board";
import { type Step, stepAtOnce, stepExactly } from "./exact/step";
import { type Dice, diceOf, sumOfDice } from "./figures";
import { furthestFrom } from "./furthest";
import type { Matchup } from "./matchup";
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
  /** The state after the luckiest dice. */
  furthest: number;
}

/** With `samples`, nothing is solved. */
export function* sampleEndings(matchups: Matchup[], samples: boolean): Task<Ending[]> {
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
      furthest: after.furthest,
    });
  }
  return endings;
}

function endingAfter(before: Ending | undefined, matchup: Matchup, { board, tally }: Step): Ending {
  const dice = diceOf(matchup, tally);
  const ending: Ending = {
    target: matchup.scene.target,
    exact: true,
    states: [],
    chances: [],
    dice: before ? sumOfDice([before.dice, dice]) : dice,
    furthest: furthestFrom(matchup, before ? before.furthest : 0),
  };
  for (let state = board.low, count = 0; state <= board.high; state++) {
    if (board.chances[state] === 0) continue;
    ending.states[count] = state;
    ending.chances[count++] = board.chances[state];
  }
  return ending;
}

function boardOf({ target, states, chances }: Ending): Board {
  const board = boardAt(states[0], target, chances[0]);
  for (let at = 1; at < states.length; at++) addChance(board, states[at], chances[at]);
  return board;
}

/** One ending after each attacker in turn. `known` are exact ones of the first attackers. */
export function* endingsAfter(matchups: Matchup[], known: Ending[] = []): Task<Ending[]> {
  const endings = known.slice();
  let board =
    known.length > 0 ? boardOf(known[known.length - 1]) : boardAt(0, matchups[0].scene.target);
  for (let place = known.length; place < matchups.length; place++) {
    const matchup = matchups[place];
    const step = (place === 0 && stepAtOnce(matchup, 0)) || (yield* stepExactly(matchup, board));
    if (!step) {
      // A lone attacker has just proved too large, so it is not tried again.
      const sampled = yield* sampleEndings(matchups, matchups.length === 1);
      return endings.concat(sampled.slice(place));
    }
    board = step.board;
    endings.push(endingAfter(endings.at(-1), matchup, step));
    yield 0;
  }
  return endings;
}

export function* endingsOf(
  situation: Situation,
  attackers: readonly AttackerInput[],
  defender: DefenderInput,
): Task<Ending[]> {
  return yield* endingsAfter(sharePool(yield* armTeam(situation, attackers, defender)));
}
