// One die's damage on every state of a board.
import { zeros } from "../chances";
import { type Harm, harmOf } from "../rules/damage";
import type { Track } from "../target";
import type { Chances } from "../types";
import { type Board, NOWHERE, emptyBoard, isEmpty, reach } from "./board";
import { NEGLIGIBLE } from "./counts";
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

/** `harms` are by line. */
export function strike(board: Board, track: Track, harms: Harm[], run?: Run): void {
  const { chances, size, low, high } = board;
  if (low > high) return;
  const { lineAt, roomAt, strides } = track;
  const ended = run?.ended;
  const crosses = ended !== undefined && harms.length > 1;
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
    let struck = 0;
    let work = at;

    for (; at >= bottom && lineAt[at - row] === line; at--) {
      const chance = chances[at];
      if (chance === 0) continue;
      chances[at] = 0;
      if (chance < NEGLIGIBLE) continue;
      struck += chance;
      if (ended) ended[at] += chance * ends;
      const room = roomAt[at - row];
      let last = highest;
      if (last >= room) {
        const slain = at + room * stride;
        const share = chance * atLeast[room];
        chances[slain] += share;
        if (slain > newHigh) newHigh = slain;
        if (slain < newLow) newLow = slain;
        if (crosses && run) {
          // The run also ends where this die would not have got through against the next line.
          const stopped = goesOn - (run.lengths[lineAt[slain - row]][run.struck + 1] ?? 0);
          if (stopped > 0) ended[slain] += share * stopped;
        }
        last = room - 1;
      }
      if (lowest > last) continue;
      let to = at + lowest * stride;
      if (to < newLow) newLow = to;
      for (let amount = lowest; amount <= last; amount++, to += stride)
        chances[to] += chance * each[amount];
      if (to - stride > newHigh) newHigh = to - stride;
      work += 2 * (last - lowest);
    }
    spend(2 * (work - at));
    board.unsaved += struck * goesOn * harm.unsaved;
    board.damage += struck * goesOn * harm.mean;
  }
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

/** Strikes a random number of dice. It uses up `board`. */
export function strikeRun(board: Board, track: Track, harms: Harm[], lengths: Chances[]): Board {
  if (isEmpty(board)) return board;
  const { lowest, highest } = harms[0];
  if (harms.length === 1 && lowest === highest && board.high < board.size) {
    return strikeFlat(board, track, harms[0], lengths[0]);
  }
  const result = emptyBoard(board.size);
  reach(result, board.high);
  result.low = board.low;
  const run: Run = { lengths, struck: 0, ended: result.chances };
  const dead = board.size - 1;
  let longest = 0;
  for (let line = 0; line < lengths.length; line++)
    longest = Math.max(longest, lengths[line].length);

  for (; run.struck < longest && !(board.low === dead && board.high === dead); run.struck++) {
    if (board.high > result.high) result.high = board.high;
    strike(board, track, harms, run);
  }
  if (run.struck < longest) {
    // The rest of the dice meet a dead unit, and are only counted.
    const chance = board.chances[dead];
    const last = lengths[track.lineAt[dead]];
    const { unsaved, mean } = harms[track.lineAt[dead]];
    let rest = 0;
    for (let count = run.struck + 1; count < last.length; count++) rest += last[count];
    result.chances[dead] += chance * (last[run.struck] ?? 0);
    result.high = Math.max(result.high, dead);
    board.unsaved += chance * rest * unsaved;
    board.damage += chance * rest * mean;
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
