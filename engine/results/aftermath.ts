// The states that attackers leave a target in: exact where that can be, and sampled otherwise.
import type { Situation } from "../../models/simulation";
import { activate, activateAtOnce } from "../exact/activation";
import { type Board, addChance, boardAt } from "../exact/board";
import { mulberry32 } from "../maths/random";
import { freshIterations } from "../sample/round";
import { playRound } from "../sample/rounds";
import { armTeam } from "../setup/arm";
import type { Matchup } from "../setup/matchup";
import { sharePool } from "../setup/stratagems";
import type { Target } from "../target/target";
import type { AttackerInput, DefenderInput, Task } from "../types";
import { type Rolled, addUp } from "./rolled";
import { type Step, stepByVariant, stepOf } from "./step";

export const ESTIMATE_ITERATIONS = 2_000;
// Fixed, so that the same question always gets the same estimate.
const ESTIMATE_SEED = 1;

export interface Aftermath {
  target: Target;
  exact: boolean;
  states: number[];
  /** In the order of `states`. */
  chances: number[];
  rolled: Rolled;
  /** The state after the luckiest dice. */
  furthest: number;
}

/** With `samples`, nothing is solved. */
export function* sampleAftermaths(matchups: Matchup[], samples: boolean): Task<Aftermath[]> {
  const rng = mulberry32(ESTIMATE_SEED);
  const aftermaths: Aftermath[] = [];
  let byState = freshIterations(ESTIMATE_ITERATIONS);
  for (const matchup of matchups) {
    const { after, rolled } = yield* playRound(matchup, byState, rng, 0, samples);
    const before = aftermaths.at(-1);
    byState = after;
    aftermaths.push({
      target: matchup.scene.target,
      exact: false,
      states: after.states,
      chances: after.states.map((state) => after.counts[state] / ESTIMATE_ITERATIONS),
      rolled: before ? addUp([before.rolled, rolled]) : rolled,
      furthest: after.furthest,
    });
  }
  return aftermaths;
}

function nextAftermath(
  before: Aftermath | undefined,
  matchup: Matchup,
  { board, rolled, furthest }: Step,
): Aftermath {
  const aftermath: Aftermath = {
    target: matchup.scene.target,
    exact: true,
    states: [],
    chances: [],
    rolled: before ? addUp([before.rolled, rolled]) : rolled,
    furthest,
  };
  for (let state = board.low, count = 0; state <= board.high; state++) {
    if (board.chances[state] === 0) continue;
    aftermath.states[count] = state;
    aftermath.chances[count++] = board.chances[state];
  }
  return aftermath;
}

function boardOf({ target, states, chances }: Aftermath): Board {
  const board = boardAt(states[0], target, chances[0]);
  for (let at = 1; at < states.length; at++) addChance(board, states[at], chances[at]);
  return board;
}

/** One aftermath after each attacker in turn. `known` are exact ones of the first attackers. */
export function* aftermathsFrom(matchups: Matchup[], known: Aftermath[] = []): Task<Aftermath[]> {
  const aftermaths = known.slice();
  let board =
    known.length > 0 ? boardOf(known[known.length - 1]) : boardAt(0, matchups[0].scene.target);
  for (let place = known.length; place < matchups.length; place++) {
    const matchup = matchups[place];
    const before = aftermaths.at(-1);
    const solved =
      before && matchup.scene.varies
        ? yield* stepByVariant(matchup, before)
        : stepOf(
            matchup,
            (!before && activateAtOnce(matchup, 0)) || (yield* activate(matchup, board)),
            before?.furthest,
          );
    if (!solved) {
      // A lone attacker has just proved too large, so it is not tried again.
      const sampled = yield* sampleAftermaths(matchups, matchups.length === 1);
      return aftermaths.concat(sampled.slice(place));
    }
    board = solved.board;
    aftermaths.push(nextAftermath(before, matchup, solved));
    yield 0;
  }
  return aftermaths;
}

export function* aftermathsOf(
  situation: Situation,
  attackers: readonly AttackerInput[],
  defender: DefenderInput,
): Task<Aftermath[]> {
  return yield* aftermathsFrom(sharePool(yield* armTeam(situation, attackers, defender)));
}
