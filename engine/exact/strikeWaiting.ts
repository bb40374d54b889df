// Dice against a board on which Devastating damage waits. See deferred.ts for its states.
import type { Harm } from "../rules/damage";
import type { Track } from "../target";
import type { Chances } from "../types";
import { type Board, NOWHERE, addChance, emptyBoard, isEmpty } from "./board";
import { type DealtByState, addDealt, addSpread, trimDealt } from "./dealt";
import { strikeRun } from "./strike";
import { roomFor } from "./work";

/** Against one stat line it is longer than the board, whose states then go round with each model. */
export interface WaitingTrack extends Track {
  /** By state: the wounds lost to normal damage. */
  lostAt: number[];
  /** More wounds dealt than this count as this. */
  mostDealt: number;
}

export function isWaiting(track: Track): track is WaitingTrack {
  return "lostAt" in track;
}

function replaceStates(board: Board, chances: Chances, dealt: DealtByState, cap: number): void {
  board.chances = chances;
  board.dealt = dealt;
  board.low = NOWHERE;
  board.high = dealt.length - 1;
  for (let state = board.high; state >= 0; state--) {
    const part = dealt[state];
    if (!part) continue;
    trimDealt(part, cap, board.floor);
    board.low = state;
  }
}

/** As `strike`, or adding the result to another `total`. `deferred` is the part that must wait. */
export function strikeWaiting(
  board: Board,
  { lineAt, roomAt, strides, mostDealt }: WaitingTrack,
  harms: Harm[],
  deferred: Harm | null,
  total = board,
): void {
  const { chances, size, low, high, floor, dealt: before } = board;
  if (!before || low > high) return;
  const adds = total !== board && !isEmpty(total) && total.dealt;
  const dealt = adds || [];
  const into = adds ? total.chances : roomFor(size);
  // What the die deals where it leaves the state as it is.
  const staying = deferred && deferred.chances.slice();
  for (let state = low; state <= high; state++) {
    const part = before[state];
    if (!part || chances[state] < floor) continue;
    const chance = chances[state];
    const line = lineAt[state];
    const room = roomAt[state];
    const { chances: each, atLeast, lowest, highest, unsaved, mean } = harms[line];
    total.unsaved += chance * (deferred ? unsaved + deferred.unsaved : unsaved);
    total.damage += chance * (deferred ? mean + deferred.mean : mean);

    const harmless = room > 0 ? each[0] : atLeast[0];
    into[state] += chance * (deferred ? harmless + deferred.atLeast[0] : harmless);
    if (deferred && staying) {
      staying[0] = harmless + deferred.chances[0];
      addSpread(dealt, state, part, staying);
    } else if (harmless > 0) addDealt(dealt, state, part, harmless, 0);

    for (let amount = highest < room ? highest : room; amount > 0; amount--) {
      if (amount < lowest && amount < room) break;
      const share = amount < room ? each[amount] : atLeast[amount];
      const to = (state + amount * strides[line]) % size;
      addDealt(dealt, to, part, share, amount);
      into[to] += chance * share;
    }
  }
  replaceStates(total, into, dealt, mostDealt);
}

/** As `strikeRun`. The run is struck from each state alone, and what waits there goes along. */
export function strikeRunWaiting(
  board: Board,
  track: WaitingTrack,
  harms: Harm[],
  lengths: Chances[],
): void {
  const { chances, size } = board;
  const { lostAt } = track;
  const dealt: DealtByState = [];
  const into = roomFor(size);
  board.dealt?.forEach((part, state) => {
    if (!part) return;
    const alone = emptyBoard(lostAt.length);
    addChance(alone, state, chances[state]);
    strikeRun(alone, track, harms, lengths);
    board.unsaved += alone.unsaved;
    board.damage += alone.damage;
    for (let to = state; to <= alone.high; to++) {
      const chance = alone.chances[to];
      if (chance < board.floor) continue;
      addDealt(dealt, to % size, part, chance / chances[state], lostAt[to] - lostAt[state]);
      into[to % size] += chance;
    }
  });
  replaceStates(board, into, dealt, track.mostDealt);
}
