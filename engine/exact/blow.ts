// One die as a change to a board, with the attacker's damage re-roll where that is held.
import type { DamageOdds, Harm } from "../rules/damage";
import { type Board, addBoard, branchOf } from "./board";
import { chancy } from "./strike";

export type Blow = (board: Board) => void;

/** What the die does against one line. The two chances can add up to less than 1. */
export type Outcome = [damage: DamageOdds, lands: number, misses: number];

export function blowOf(outcomes: Outcome[], land: (board: Board, harms: Harm[]) => void): Blow {
  const harms = outcomes.map(([damage, lands, misses]) => chancy(damage, lands, misses));
  let kept: Harm[] | undefined;
  let rerolled: Harm[] | undefined;
  return (board) => {
    land(board, harms);
    if (!board.holding) return;
    kept ??= outcomes.map(([damage, lands, misses]) => chancy(damage.kept, lands, misses));
    rerolled ??= outcomes.map(([damage, lands]) => chancy(damage, lands * damage.lowRoll, 0));
    const spending = branchOf(board.holding);
    land(spending, rerolled);
    addBoard(board, spending, 1);
    land(board.holding, kept);
  };
}
