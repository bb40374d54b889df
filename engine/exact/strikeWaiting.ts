// Dice against a board on which Devastating damage waits. See deferred.ts for its states.
import type { Damage } from "../rules/damage";
import type { Track } from "../target/target";
import type { Chances } from "../types";
import { type Board, NOWHERE, addChance, emptyBoard, isEmpty, takeTotals } from "./board";
import { type DealtByState, addDealt, addSpread, trimDealt } from "./dealt";
import { strikeRun } from "./strike";
import { roomFor, spend } from "./work";

/** Against one stat line its states go round, as an unhurt model takes a slain one's place. */
export interface WaitingTrack extends Track {
  /** More wounds dealt than this count as this. */
  mostDealt: number;
}

export function isWaiting(track: Track): track is WaitingTrack {
  return "mostDealt" in track;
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
  damages: Damage[],
  deferred: Damage | null,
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
    const { chances: each, atLeast, lowest, highest, unsaved, mean } = damages[line];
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

/** The states that each further wound leads to from `start`, as a track of their own. */
function pathFrom(start: number, track: WaitingTrack): Track & { states: number[] } {
  const { lineAt, roomAt, strides, mostDealt } = track;
  const states = [start];
  for (let state = start; roomAt[state] > 0 && states.length <= mostDealt;)
    states.push((state = (state + strides[lineAt[state]]) % roomAt.length));
  spend(8 * states.length);
  return {
    states,
    lineAt: states.map((state) => lineAt[state]),
    roomAt: states.map((state, lost) => Math.min(roomAt[state], mostDealt - lost)),
    strides: strides.map(() => 1),
  };
}

/** As `strikeRun`. The run is struck from each state alone, and what waits there goes along. */
export function strikeRunWaiting(
  board: Board,
  track: WaitingTrack,
  damages: Damage[],
  lengths: Chances[],
): void {
  const dealt: DealtByState = [];
  const into = roomFor(board.size);
  board.dealt?.forEach((part, start) => {
    const whole = board.chances[start];
    if (!part || whole < board.floor) return;
    const path = pathFrom(start, track);
    const alone = emptyBoard(path.states.length);
    addChance(alone, 0, whole);
    strikeRun(alone, path, damages, lengths);
    takeTotals(alone, board);
    for (let lost = 0; lost <= alone.high; lost++) {
      const chance = alone.chances[lost];
      if (chance < board.floor) continue;
      addDealt(dealt, path.states[lost], part, chance / whole, lost);
      into[path.states[lost]] += chance;
    }
  });
  replaceStates(board, into, dealt, track.mostDealt);
}
