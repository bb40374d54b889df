// Devastating Wounds that wait for the attacker's other damage, and then carry over.
//
// A state then follows normal damage alone, and divides its chance by the wounds dealt in all.
// Against one stat line every model is alike, so the state is only the hurt model's damage.
import { zeros } from "../maths/chances";
import type { Damage } from "../rules/damage";
import { trackOf, woundsLostAt } from "../target/states";
import { type Target, NO_PICK } from "../target/target";
import { type Board, NOWHERE, addChance, chanceOn, emptyBoard } from "./board";
import { type DealtByState, NOTHING_DEALT, addDealt, afterMore, trimDealt } from "./dealt";
import { FAINT } from "./mixture";
import type { WaitingTrack } from "./strikeWaiting";
import { spend } from "./work";

export interface Deferral {
  /** Joins plain boards, by their number of Devastating wounds, into one where that damage waits. */
  begin: (boards: Board[], damage: Damage) => Board;
  trackOf: (pick: number) => WaitingTrack;
  /** Deals what waits. `unsaved` then counts points that met Feel No Pain, and `damage` the rest. */
  release: (board: Board) => Board;
}

function beginning(
  target: Target,
  size: number,
  mostDealt: number,
  place: (state: number) => number,
): Deferral["begin"] {
  return (boards, damage) => {
    const result = emptyBoard(size);
    const dealt: DealtByState = (result.dealt = []);
    let waiting = NOTHING_DEALT;
    boards.forEach((board, wounds) => {
      if (wounds > 0) waiting = afterMore(waiting, damage.chances, mostDealt);
      const { chances, low, high } = board;
      const devastating = chanceOn(board) * wounds;
      result.unsaved += board.unsaved + devastating;
      result.damage += board.damage + devastating * damage.mean;
      for (let state = low; state <= high; state++) {
        if (chances[state] < FAINT) continue;
        const to = place(state);
        addChance(result, to, chances[state]);
        addDealt(dealt, to, waiting, chances[state], woundsLostAt(target, state));
      }
    });
    dealt.forEach((part) => part && trimDealt(part, mostDealt, FAINT));
    return result;
  };
}

function forOneLine(target: Target): Deferral {
  const { pool, order } = target;
  const { perModel } = target.lines[0];
  const lineAt = zeros(perModel);
  const roomAt = lineAt.map((_, hurt) => perModel - hurt);
  const track = { lineAt, roomAt, strides: order.strides, mostDealt: pool };
  const release = (board: Board): Board => {
    const result = emptyBoard(target.size);
    board.dealt?.forEach((part) => {
      for (let at = part ? part.low : 0; part && at <= part.high; at++)
        addChance(result, at, part.chances[at]);
    });
    return result;
  };
  return {
    begin: beginning(
      target,
      perModel,
      pool,
      (state) => (perModel - order.roomAt[state]) % perModel,
    ),
    trackOf: () => track,
    release,
  };
}

/** Walks up the states. In each, the points that wait are rolled for until one gets through. */
function releaseInOrder({ size, low, dealt }: Board, target: Target, past: number[]): Board {
  const result = emptyBoard(size);
  const { lineAt, strides } = trackOf(target, NO_PICK);
  for (let state = low; dealt && state < dealt.length; state++) {
    const part = dealt[state];
    if (!part) continue;
    const { chances } = part;
    const lost = woundsLostAt(target, state);
    const through = past[lineAt[state]];
    const isDead = state === size - 1;
    spend(8 + part.high - lost);
    let rolled = 0;
    if (isDead) {
      for (let at = part.high; at > lost; at--) {
        rolled += chances[at];
        chances[at - 1] += chances[at];
      }
    } else if (through < 1) {
      part.low = lost;
      for (let at = part.high; at > lost; at--) {
        rolled += chances[at];
        chances[at - 1] += chances[at] * (1 - through);
      }
    }
    result.unsaved += rolled;
    result.damage += rolled * through;
    if (chances[lost] > 0) addChance(result, state, chances[lost]);
    if (part.low === lost) part.low++;
    if (!isDead && part.low <= part.high)
      addDealt(dealt, state + strides[lineAt[state]], part, through, 0);
  }
  return result;
}

function forSeveralLines(target: Target, past: number[]): Deferral {
  // Where Feel No Pain is still to be rolled, points beyond the wounds left can count.
  const mostDealt = past.every((chance) => chance === 1) ? target.pool : NOWHERE;
  return {
    begin: beginning(target, target.size, mostDealt, (state) => state),
    trackOf: (pick) => ({ ...trackOf(target, pick), mostDealt }),
    release: (board) => releaseInOrder(board, target, past),
  };
}

/** `past` is by line: the chance that a point that waited gets past Feel No Pain. */
export function deferralFor(target: Target, past: number[]): Deferral {
  return target.lines.length === 1 ? forOneLine(target) : forSeveralLines(target, past);
}
