// One die's damage on every state of a board. Damage only ever raises a state, so a downward pass
// can work in place.
import { type Damage, damageOf } from "../rules/damage";
import type { Track } from "../target/target";
import type { Chances } from "../types";
import { type Board, NOWHERE } from "./board";
import { roomFor, spend } from "./work";

/** For a run of dice that can end before each of them. */
interface Run {
  /** By line: the chance of at least each number of dice. It never rises from line to line. */
  lengths: Chances[];
  /** The dice struck so far. */
  struck: number;
  /** Gathers the states in which the run ends. */
  ended: Chances;
}

/** `damages` are by line. */
export function strike(
  board: Board,
  track: Track,
  damages: Damage[],
  run: Run | null = null,
): void {
  const { chances, low, high, floor } = board;
  if (low > high) return;
  const { lineAt, roomAt, strides } = track;
  const ended = run && run.ended;
  const crosses = run !== null && damages.length > 1;
  let newLow = NOWHERE;
  let newHigh = -1;

  for (let at = high; at >= low;) {
    // One stretch of states that share a line.
    const line = lineAt[at];
    const damage = damages[line];
    const { chances: each, atLeast, lowest, highest } = damage;
    const harmless = each[0];
    const stride = strides[line];
    const goesOn = run ? (run.lengths[line][run.struck + 1] ?? 0) : 1;
    const ends = run ? (run.lengths[line][run.struck] ?? 0) - goesOn : 0;
    let struck = 0;
    let live = 0;

    for (; at >= low; at--) {
      const chance = chances[at];
      if (chance === 0) continue;
      if (lineAt[at] !== line) break;
      if (chance < floor) {
        chances[at] = 0;
        continue;
      }
      struck += chance;
      live++;
      newLow = at;
      if (ended) ended[at] += chance * ends;
      const room = roomAt[at];
      chances[at] = room > 0 && harmless > 0 ? chance * harmless : 0;
      let amount = highest < room ? highest : room;
      let to = at + amount * stride;
      if (to > newHigh) newHigh = to;
      if (amount === room) {
        const share = chance * atLeast[amount--];
        chances[to] += share;
        if (crosses && lineAt[to] !== line) {
          // The run also ends where this die would not have got through against the next line.
          const stopped = goesOn - (run.lengths[lineAt[to]][run.struck + 1] ?? 0);
          if (stopped > 0) run.ended[to] += share * stopped;
        }
        to -= stride;
      }
      for (; amount >= lowest; to -= stride) chances[to] += chance * each[amount--];
    }
    spend(8 + live * (5 + highest - lowest));
    board.unsaved += struck * goesOn * damage.unsaved;
    board.damage += struck * goesOn * damage.mean;
  }
  spend((high - low) >> 1);
  while (newLow < newHigh && chances[newLow] === 0) newLow++;
  board.low = newLow;
  board.high = newHigh;
}

/** The mean number of a run's dice that come after the first `struck`. */
function meanAbove(length: Chances, struck: number): number {
  let mean = 0;
  if (length.length > 64) spend(length.length >> 1);
  for (let dice = length.length - 1; dice > struck; dice--) mean += length[dice];
  return mean;
}

/** With flat damage, each state has one path to follow. Most weapons come here. */
function strikeFlat(
  board: Board,
  { lineAt, roomAt, strides }: Track,
  damage: number,
  lengths: Chances[],
): void {
  const { chances: from, size, low, high } = board;
  const into = roomFor(size);
  const isMixed = lengths.length > 1;
  let unsaved = 0;
  let top = high;
  for (let start = low; start <= high; start++) {
    const chance = from[start];
    if (chance === 0) continue;
    let state = start;
    let dice = 1;
    let reached = 1;
    let struck = 0;
    let line = lineAt[state];
    let length = lengths[line];
    for (let room = roomAt[state]; room > 0 && dice < length.length; room = roomAt[state]) {
      const goesOn = length[dice++];
      if (goesOn < reached) into[state] += chance * (reached - goesOn);
      struck += reached = goesOn;
      const dealt = damage < room ? damage : room;
      state += isMixed ? dealt * strides[line] : dealt;
      if (isMixed) length = lengths[(line = lineAt[state])];
    }
    into[state] += chance * reached;
    if (state === size - 1) struck += meanAbove(lengths[lengths.length - 1], dice - 1);
    unsaved += chance * struck;
    if (state > top) top = state;
    spend(3 * dice);
  }
  board.chances = into;
  board.high = top;
  board.unsaved += unsaved;
  board.damage += unsaved * damage;
}

function isFlat(damages: Damage[]): boolean {
  for (let line = 0; line < damages.length; line++) {
    if (damages[line].chances[damages[0].highest] !== 1) return false;
  }
  return true;
}

/** Strikes a random number of dice. */
export function strikeRun(board: Board, track: Track, damages: Damage[], lengths: Chances[]): void {
  const { size, low } = board;
  let { high } = board;
  if (low > high) return;
  if (isFlat(damages)) return strikeFlat(board, track, damages[0].highest, lengths);
  const ended = roomFor(size);
  const run: Run = { lengths, struck: 0, ended };
  let most = 0;
  for (let line = 0; line < lengths.length; line++)
    if (lengths[line].length > most) most = lengths[line].length - 1;

  for (; run.struck < most && board.low < size - 1; run.struck++) {
    strike(board, track, damages, run);
    if (board.high > high) high = board.high;
  }
  const { chances } = board;
  for (let at = board.low; at <= board.high; at++) {
    if (chances[at] !== 0) ended[at] += chances[at] * (lengths[track.lineAt[at]][run.struck] ?? 0);
  }
  // The rest of the dice meet a dead unit, and are only counted.
  const rest = chances[size - 1] * meanAbove(lengths[lengths.length - 1], run.struck);
  board.unsaved += rest * damages[damages.length - 1].unsaved;
  board.damage += rest * damages[damages.length - 1].mean;
  board.chances = ended;
  board.low = low;
  board.high = high;
}

/** `damage` with chance `lands`, and no harm with chance `misses`. */
export function chancy(damage: Damage, lands: number, misses: number): Damage {
  if (lands === 1 && misses === 0) return damage;
  const chances = lands > 0 ? damage.chances.map((chance) => chance * lands) : [0];
  chances[0] += misses;
  return damageOf(chances, damage.unsaved * lands);
}
