// Devastating Wounds that wait for the attacker's other damage, and then carry over.
//
// Against several stat lines, row N of a board holds the states with N points waiting. Against one,
// they can count as dealt at once, as long as they don't move the place where the hurt model dies.
// A state is then `wounds dealt × wounds per model + the hurt model's normal damage`.
import { trackOf, woundsLostAt } from "../states";
import { NO_PICK, type Target, type Track } from "../target";
import { type Board, NOWHERE, addChance, emptyBoard } from "./board";
import { mortalHarms, strike } from "./strike";
import { spend } from "./work";

export interface Deferral {
  /** Lays a board out for waiting damage. */
  begin: (board: Board) => Board;
  trackOf: (pick: number) => Track;
  /** Deals what waits. `unsaved` then counts points that met Feel No Pain, and `damage` the rest. */
  release: (board: Board) => Board;
}

function moved(
  { chances, low, high }: Board,
  size: number,
  place: (index: number) => number,
): Board {
  const result = emptyBoard(size);
  for (let at = low; at <= high; at++)
    if (chances[at] > 0) addChance(result, place(at), chances[at]);
  return result;
}

function forOneLine({ pool, lines: [{ perModel }], order }: Target): Deferral {
  const size = (pool + perModel) * perModel;
  spend(4 * size);
  const track: Track = {
    lineAt: [],
    roomAt: [],
    strides: [perModel + 1],
    wrap: perModel,
    firstDead: pool * perModel,
    waiting: { stride: perModel, roomAt: [] },
  };
  const { lineAt, roomAt, waiting } = track;
  for (let dealt = 0, at = 0; at < size; dealt++) {
    for (let hurt = 0; hurt < perModel; hurt++, at++) {
      lineAt[at] = 0;
      roomAt[at] = dealt < pool ? perModel - hurt : 0;
      if (waiting) waiting.roomAt[at] = pool - dealt;
    }
  }
  return {
    begin: (board) =>
      moved(
        board,
        size,
        (state) => state * perModel + ((perModel - order.roomAt[state]) % perModel),
      ),
    trackOf: () => track,
    release: (board) => moved(board, pool + 1, (at) => Math.min(pool, Math.floor(at / perModel))),
  };
}

function forSeveralLines(target: Target, past: number[]): Deferral {
  // Where no Feel No Pain is left to roll, points beyond the wounds left need no rows of their own.
  const certain = past.every((chance) => chance === 1);
  const roomAt = Array.from({ length: target.size }, (_, state) =>
    certain ? target.pool - woundsLostAt(target, state) : NOWHERE,
  );
  const waiting = { stride: target.size, roomAt };
  const harms = mortalHarms(past);
  const release = ({ chances, size, high }: Board): Board => {
    const result = emptyBoard(size);
    for (let row = high - (high % size); row >= 0 && high >= 0; row -= size) {
      strike(result, trackOf(target, NO_PICK), harms);
      spend(size);
      for (let state = 0; state < size; state++) {
        if (chances[row + state] > 0) addChance(result, state, chances[row + state]);
      }
    }
    return result;
  };
  return {
    begin: (board) => board,
    trackOf: (pick) => ({ ...trackOf(target, pick), waiting }),
    release,
  };
}

/** `past` is by line: the chance that a point that waited gets past Feel No Pain. */
export function deferralFor(target: Target, past: number[]): Deferral {
  return target.lines.length === 1 ? forOneLine(target) : forSeveralLines(target, past);
}
