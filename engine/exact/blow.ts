// One die as a change to a board, with the attacker's damage re-roll where that is held.
import type { DamageOdds, Harm } from "../rules/damage";
import type { Track } from "../target";
import { type Board, addBoard, branchOf, emptyBoard } from "./board";
import { chancy, strike } from "./strike";
import { isWaiting, strikeWaiting } from "./strikeWaiting";

/** With `into`, the result is added to that, and `board` stays as it is. */
export type Blow = (board: Board, into?: Board) => void;

/** What the die does against one line. The two chances can add up to less than 1. */
export type Outcome = [damage: DamageOdds, lands: number, misses: number];

type Landing = (board: Board, harms: Harm[], into?: Board) => void;

/** `deferred` is the part of the die whose damage must wait. */
export function landingOn(track: Track, deferred: Harm | null): Landing {
  if (isWaiting(track))
    return (board, harms, into) => strikeWaiting(board, track, harms, deferred, into);
  return (board, harms, into) => {
    const struck = into ? branchOf(board) : board;
    strike(struck, track, harms);
    if (into) addBoard(into, struck, 1);
  };
}

export function blowOf(outcomes: Outcome[], land: Landing): Blow {
  const harms = outcomes.map(([damage, lands, misses]) => chancy(damage, lands, misses));
  let kept: Harm[] | undefined;
  let rerolled: Harm[] | undefined;
  return (board, into) => {
    land(board, harms, into);
    if (!board.holding) return;
    kept ??= outcomes.map(([damage, lands, misses]) => chancy(damage.kept, lands, misses));
    rerolled ??= outcomes.map(([damage, lands]) => chancy(damage, lands * damage.lowRoll, 0));
    land(board.holding, rerolled, into ?? board);
    land(board.holding, kept, into && (into.holding ??= emptyBoard(into.size)));
  };
}
