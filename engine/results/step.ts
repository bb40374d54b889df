// One attacker of several, solved from the states that those before it leave.
import { type Activation, activate } from "../exact/activation";
import { type Board, addChance, boardAt, chanceOn, scaleBoard } from "../exact/board";
import { workDone } from "../exact/work";
import type { Matchup } from "../setup/matchup";
import { variantsOf } from "../setup/variants";
import type { Task } from "../types";
import type { Aftermath } from "./aftermath";
import { furthestFrom } from "./furthest";
import { type Rolled, rolledIn, rolledOver } from "./rolled";

/** What one attacker did. */
export type Step = Pick<Aftermath, "rolled" | "furthest"> & { board: Board };

export function stepOf(matchup: Matchup, solved: Activation | null, furthest = 0): Step | null {
  if (!solved) return null;
  const rolled = rolledIn(matchup, solved.tally);
  return { board: solved.board, rolled, furthest: furthestFrom(matchup, furthest) };
}

/** The states in which the attacker meets other rules are solved apart. */
export function* stepByVariant(
  matchup: Matchup,
  before: Pick<Aftermath, "target" | "states" | "chances" | "furthest">,
  limit?: number,
): Task<(Step & { work: number }) | null> {
  const { target, states, chances } = before;
  const variantAt = variantsOf(matchup);
  const starts = new Map<Matchup, Board>();
  states.forEach((state, at) => {
    const variant = variantAt(state);
    const start = starts.get(variant);
    if (start) addChance(start, state, chances[at]);
    else starts.set(variant, boardAt(state, target, chances[at]));
  });
  const board = boardAt(states[0], target, 0);
  const parts: { rolled: Rolled; chance: number }[] = [];
  let furthest = furthestFrom(variantAt(before.furthest), before.furthest);
  let work = 0;
  for (const [variant, start] of starts) {
    const chance = chanceOn(start);
    furthest = Math.max(furthest, furthestFrom(variant, start.high));
    scaleBoard(start, 1 / chance);
    const solved = yield* activate(variant, start, limit);
    if (!solved) return null;
    work += workDone();
    const { low, high, chances: after } = solved.board;
    for (let state = low; state <= high; state++) addChance(board, state, after[state] * chance);
    parts.push({ rolled: rolledIn(variant, solved.tally), chance });
    yield 0;
  }
  return { board, rolled: rolledOver(matchup, parts), furthest, work };
}
