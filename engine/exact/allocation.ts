// One die as a change to a board, with the attacker's damage re-roll where that is held.
import type { Damage, DamageOdds } from "../rules/damage";
import type { Track } from "../target/target";
import { type Board, addBoard, branchOf, emptyBoard } from "./board";
import { chancy, strike } from "./strike";
import { isWaiting, strikeWaiting } from "./strikeWaiting";

/** With `into`, the result is added to that, and `board` stays as it is. */
export type Allocation = (board: Board, into?: Board) => void;

/** What the die does against one line. The two chances can add up to less than 1. */
export type LineOdds = [damage: DamageOdds, lands: number, misses: number];

type Landing = (board: Board, damages: Damage[], into?: Board) => void;

/** `deferred` is the part of the die whose damage must wait. */
export function landingOn(track: Track, deferred: Damage | null): Landing {
  if (isWaiting(track))
    return (board, damages, into) => strikeWaiting(board, track, damages, deferred, into);
  return (board, damages, into) => {
    const struck = into ? branchOf(board) : board;
    strike(struck, track, damages);
    if (into) addBoard(into, struck, 1);
  };
}

export function allocationOf(byLine: LineOdds[], land: Landing): Allocation {
  const damages = byLine.map(([damage, lands, misses]) => chancy(damage, lands, misses));
  let kept: Damage[] | undefined;
  let rerolled: Damage[] | undefined;
  return (board, into) => {
    land(board, damages, into);
    if (!board.holding) return;
    kept ??= byLine.map(([damage, lands, misses]) => chancy(damage.kept, lands, misses));
    rerolled ??= byLine.map(([damage, lands]) => chancy(damage, lands * damage.lowRoll, 0));
    land(board.holding, rerolled, into ?? board);
    land(board.holding, kept, into && (into.holding ??= emptyBoard(into.size)));
  };
}
