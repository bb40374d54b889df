// A cheap likeness of an attack: the wounds that it removes from a few starting points, taken to
// hold for the positions after each. It is exact against one model whose rules never change.
import { boardAt } from "../exact/board";
import { zeros } from "../maths/chances";
import { sampleAftermaths } from "../results/aftermath";
import { woundsLostAt } from "../target/states";
import type { Target } from "../target/target";
import type { Chances, Task } from "../types";
import { type Attack, type Front, boardAfter, outcomeOf } from "./front";

/** A target with more wounds than this has several to a cell. */
export const MOST_CELLS = 48;
const TOO_RARE = 1e-7;

export interface Sketch {
  /** By cell: the chance of moving on each number of cells. */
  moves: Chances[];
  /** What the attack alone is worth beyond what its moves show, as when Precision slays a leader. */
  extra: number;
}

const SKETCHES = new WeakMap<Attack, Sketch>();

function cellsOf({ pool }: Target): number {
  return Math.min(pool, MOST_CELLS);
}

/** By cell: what it is worth to end there. */
export function worthsByCell({ target, prices }: Front): number[] {
  const cells = cellsOf(target);
  const worths = [0];
  for (let cell = 1; cell <= cells; cell++)
    worths[cell] = prices.wounds[Math.round((cell * target.pool) / cells)];
  worths[cells] += prices.wipe;
  return worths;
}

/** Where the next wound meets another kind of model: after a hurt one, and after each line. */
function startingPoints({ lines, order, pool }: Target): number[] {
  const hurt = order.roomAt[0] < lines[0].perModel ? [order.roomAt[0]] : [];
  return [...new Set([...hurt, ...lines.map(({ end }) => end)])].filter((at) => at < pool);
}

/** `chances` are by state. */
function movesFrom(position: number, chances: Chances, target: Target): Chances {
  const scale = cellsOf(target) / (target.pool || 1);
  const moves = zeros(cellsOf(target) + 2);
  for (let state = position; state < chances.length; state++) {
    if (!chances[state]) continue;
    const far = (woundsLostAt(target, state) - position) * scale;
    const near = Math.floor(far);
    moves[near] += chances[state] * (near + 1 - far);
    moves[near + 1] += chances[state] * (far - near);
  }
  while (moves.length > 1 && moves[moves.length - 1] < TOO_RARE)
    moves[moves.length - 2] += moves.pop() ?? 0;
  return moves;
}

function* sampled({ matchup }: Attack): Task<Chances> {
  const [{ states, chances }] = yield* sampleAftermaths([matchup], true);
  const byState: Chances = [];
  states.forEach((state, at) => (byState[state] = chances[at]));
  return byState;
}

export function* sketchOf(front: Front, attack: Attack): Task<Sketch> {
  const known = SKETCHES.get(attack);
  if (known) return known;
  const { target } = front;
  const { pool, split, squadEnd } = target;
  const cells = cellsOf(target);
  const { board, worth } = yield* outcomeOf(front, [attack]);
  const first = movesFrom(0, board ? board.chances : yield* sampled(attack), target);
  const moves = new Array<Chances>(cells + 1).fill(first);
  for (const position of board ? startingPoints(target) : []) {
    const state =
      split && position > squadEnd ? squadEnd + (position - squadEnd) * (squadEnd + 1) : position;
    const after = yield* boardAfter(front, attack.matchup, boardAt(state, target));
    if (after)
      moves.fill(movesFrom(position, after.chances, target), Math.ceil((position * cells) / pool));
  }
  const extra = board && split ? Math.max(0, worth - dot(first, worthsByCell(front))) : 0;
  const sketch = { moves, extra };
  SKETCHES.set(attack, sketch);
  return sketch;
}

export function dot(chances: Chances, worths: number[]): number {
  let sum = 0;
  for (let at = Math.min(chances.length, worths.length) - 1; at >= 0; at--)
    sum += chances[at] * worths[at];
  return sum;
}

/** The chance of each cell after the attack. */
export function chancesAfter(before: Chances, { moves }: Sketch): Chances {
  const last = moves.length - 1;
  const after = zeros(last + 1);
  for (let cell = 0; cell < before.length; cell++) {
    const chance = before[cell];
    if (chance < TOO_RARE) continue;
    const row = moves[cell];
    const short = row.length < last - cell ? row.length : last - cell;
    let rest = chance;
    for (let far = 0, share; far < short; far++) {
      after[cell + far] += share = chance * row[far];
      rest -= share;
    }
    after[last] += rest;
  }
  return after;
}

/** What each cell is worth with the attack still to come. */
export function worthsBefore(after: number[], { moves }: Sketch): number[] {
  const last = moves.length - 1;
  const most = after[last];
  const before = after.slice();
  for (let cell = 0; cell < last; cell++) {
    const row = moves[cell];
    let sum = most;
    for (let far = (row.length < last - cell ? row.length : last - cell) - 1; far >= 0; far--)
      sum += row[far] * (after[cell + far] - most);
    before[cell] = sum;
  }
  return before;
}

/** Exact, or from sketches where that is too large to solve. */
export function* worthOfAttacks(front: Front, attacks: Attack[]): Task<number> {
  const { board, worth } = yield* outcomeOf(front, attacks);
  if (board) return worth;
  let chances = [1];
  for (const attack of attacks) chances = chancesAfter(chances, yield* sketchOf(front, attack));
  return dot(chances, worthsByCell(front));
}
