// One die's damage on every state of a board.
import { zeros } from "../chances";
import { type Harm, harmOf } from "../rules/damage";
import type { Track } from "../target";
import type { Chances } from "../types";
import { type Board, NOWHERE, emptyBoard, isEmpty, reach } from "./board";
import { spend } from "./work";

/** For a run of dice that can end before each of them. */
interface Run {
  /** By line: the chance of at least each number of dice. It never rises from line to line. */
  lengths: Chances[];
  /** The dice struck so far. */
  struck: number;
  /** Gathers the states in which the run ends. */
  ended: Chances;
}

/** `harms` are by line. `deferred` is the part of the die whose damage must wait. */
export function strike(
  board: Board,
  track: Track,
  harms: Harm[],
  deferred: Harm | null = null,
  run: Run | null = null,
): void {
  const { size, low, high, floor } = board;
  if (low > high) return;
  const { lineAt, roomAt, strides, wrap, waiting } = track;
  if (deferred && waiting?.stride === size) reach(board, high + deferred.highest * size);
  const { chances } = board;
  const ended = run && run.ended;
  const crosses = run !== null && harms.length > 1;
  let newLow = NOWHERE;
  let newHigh = -1;
  let at = high;
  let row = high < size ? 0 : high - (high % size);

  while (at >= low) {
    // One stretch of states that share a row and a line.
    if (at < row) row -= size;
    const line = lineAt[at - row];
    const harm = harms[line];
    const { chances: each, atLeast, lowest, highest } = harm;
    const stride = strides[line];
    const goesOn = run ? (run.lengths[line][run.struck + 1] ?? 0) : 1;
    const ends = run ? (run.lengths[line][run.struck] ?? 0) - goesOn : 0;
    const bottom = row > low ? row : low;
    const top = at;
    const rowsBelow = row / size;
    let struck = 0;
    let live = 0;

    for (; at >= bottom && lineAt[at - row] === line; at--) {
      const chance = chances[at];
      if (chance === 0) continue;
      chances[at] = 0;
      if (chance < floor) continue;
      struck += chance;
      if (live++ === 0 && at > newHigh) newHigh = at;
      newLow = at;
      if (ended) ended[at] += chance * ends;
      const room = roomAt[at - row];
      let last = highest;
      if (last >= room) {
        const slain = room > 0 ? at + room * stride - wrap : at;
        const share = chance * atLeast[room];
        chances[slain] += share;
        if (slain > newHigh) newHigh = slain;
        if (crosses) {
          // The run also ends where this die would not have got through against the next line.
          const stopped = goesOn - (run.lengths[lineAt[slain - row]][run.struck + 1] ?? 0);
          if (stopped > 0) run.ended[slain] += share * stopped;
        }
        last = room - 1;
      }
      let to = at + lowest * stride;
      for (let amount = lowest; amount <= last; amount++, to += stride)
        chances[to] += chance * each[amount];
      if (lowest <= last && to - stride > newHigh) newHigh = to - stride;
      if (!deferred || !waiting) continue;

      // Written out here, since on an interpreter a call would cost more than the work.
      const waits = waiting.roomAt[at - row] - rowsBelow;
      const most = waits > deferred.highest ? deferred.highest : waits > 0 ? waits : 0;
      const step = waiting.stride;
      for (let amount = deferred.lowest, put = deferred.chances; amount < most; amount++) {
        chances[at + amount * step] += chance * put[amount];
      }
      chances[(to = at + most * step)] += chance * deferred.atLeast[most];
      if (to > newHigh) newHigh = to;
    }
    spend(
      top -
        at +
        live * (4 + highest - lowest + (deferred ? 4 + deferred.highest - deferred.lowest : 0)),
    );
    board.unsaved += struck * goesOn * (harm.unsaved + (deferred ? deferred.unsaved : 0));
    board.damage += struck * goesOn * (harm.mean + (deferred ? deferred.mean : 0));
  }
  while (newLow < newHigh && chances[newLow] === 0) newLow++;
  board.low = newLow;
  board.high = newHigh;
}

/** With flat damage on one line, each state has one path to follow. Most weapons come here. */
function strikeFlat(board: Board, { roomAt }: Track, { highest }: Harm, length: Chances): Board {
  const { chances: from, size, low, high } = board;
  const into = zeros(size);
  const last = length.length - 1;
  let whole = 0;
  let top = high;
  spend((high - low + 1) * (last < size ? last : size));
  for (let start = low; start <= high; start++) {
    const chance = from[start];
    if (chance === 0) continue;
    whole += chance;
    let state = start;
    let dice = 0;
    for (let room = roomAt[state]; dice < last && room > 0; room = roomAt[state]) {
      into[state] += chance * (length[dice] - length[++dice]);
      state += highest < room ? highest : room;
    }
    into[state] += chance * length[dice];
    if (state > top) top = state;
  }
  let mean = 0;
  for (let dice = 1; dice <= last; dice++) mean += length[dice];
  board.chances = into;
  board.high = top;
  board.unsaved += whole * mean;
  board.damage += whole * mean * highest;
  return board;
}

/** The rest of a run's dice meet a dead unit, and are only counted. */
function countRest(
  board: Board,
  { unsaved, mean }: Harm,
  length: Chances,
  { struck, ended }: Run,
): void {
  let rest = 0;
  for (let dice = struck + 1; dice < length.length; dice++) rest += length[dice];
  for (let at = board.low; at <= board.high; at++) {
    const chance = board.chances[at];
    ended[at] += chance * (length[struck] ?? 0);
    board.unsaved += chance * rest * unsaved;
    board.damage += chance * rest * mean;
  }
}

/** Strikes a random number of dice. It uses up `board`. */
export function strikeRun(board: Board, track: Track, harms: Harm[], lengths: Chances[]): Board {
  if (isEmpty(board)) return board;
  const { lowest, highest } = harms[0];
  if (harms.length === 1 && lowest === highest && !track.waiting) {
    return strikeFlat(board, track, harms[0], lengths[0]);
  }
  const result = emptyBoard(board.size);
  reach(result, board.high);
  result.low = board.low;
  const run: Run = { lengths, struck: 0, ended: result.chances };
  let longest = 0;
  for (let line = 0; line < lengths.length; line++)
    longest = Math.max(longest, lengths[line].length);

  for (; run.struck < longest && !isEmpty(board); run.struck++) {
    if (board.high > result.high) result.high = board.high;
    if (board.low >= track.firstDead && board.high < board.size) {
      countRest(board, harms[harms.length - 1], lengths[lengths.length - 1], run);
      break;
    }
    strike(board, track, harms, null, run);
  }
  result.unsaved = board.unsaved;
  result.damage = board.damage;
  return result;
}

/** `harm` with chance `lands`, and no harm with chance `misses`. */
export function chancy(harm: Harm, lands: number, misses: number): Harm {
  if (lands === 1 && misses === 0) return harm;
  const chances = lands > 0 ? harm.chances.map((chance) => chance * lands) : [0];
  chances[0] += misses;
  return harmOf(chances, harm.unsaved * lands);
}

/** One mortal wound, by line, from the chance that it gets past Feel No Pain. */
export function mortalHarms(past: number[]): Harm[] {
  return past.map((chance) => harmOf([1 - chance, chance], 1));
}
