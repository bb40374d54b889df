// The best targets for a few attackers while the others stay. A set of them is a bit mask.
import type { Task } from "../types";
import { type Attack, type Front, workOn } from "./front";
import { hopesOn } from "./hopes";
import { worthOfAttacks } from "./sketch";
import { NO_GAIN } from "./worth";

const CLOSE_ENOUGH = 0.995;
const MOST_MENDS = 12;

/** By front: its attacks in order of place. */
export type Teams = Attack[][];

export function byPlace(first: Attack, second: Attack): number {
  return first.place - second.place;
}

/** One front's part in the search. The lists of numbers are by set. */
interface Stage {
  at: number;
  fixed: Attack[];
  free: (Attack | undefined)[];
  reach: number;
  /** Each is replaced by the exact worth once that is `solved`. */
  hopes: number[];
  solved: boolean[];
  /** The most that the later stages can hope for from a set. */
  later: number[];
  /** The most that the earlier stages have been worth while leaving a set. */
  earlier: number[];
}

function teamOf({ fixed, free }: Stage, set: number): Attack[] {
  const team = fixed.slice();
  for (let bit = 0; bit < free.length; bit++) if (set & (1 << bit)) team.push(free[bit] as Attack);
  return team.sort(byPlace);
}

/** `later` for the stage before this one. */
function hopesFrom({ hopes, later, reach }: Stage): number[] {
  const best = later.slice();
  for (let left = 0; left < best.length; left++) {
    const able = left & reach;
    let most = hopes[0] + later[left];
    for (let set = able; set > 0; set = (set - 1) & able) {
      const sum = hopes[set] + later[left ^ set];
      if (sum > most) most = sum;
    }
    best[left] = most;
  }
  return best;
}

/** The sets out of `left` that could bring more than `needed`, the most hopeful first. */
function promising({ hopes, later, reach }: Stage, left: number, needed: number): number[] {
  const able = left & reach;
  const sets: number[] = [];
  for (let set = able; ; set = (set - 1) & able) {
    if (hopes[set] + later[left ^ set] > needed) sets.push(set);
    if (set === 0) break;
  }
  return sets.sort((a, b) => hopes[b] + later[left ^ b] - (hopes[a] + later[left ^ a]) || a - b);
}

/** Solves the most hopeful plan, and mends the hopes if it falls well short. True if it did. */
function* mendHopes(fronts: Front[], stages: Stage[], all: number): Task<boolean> {
  let [left, hoped, worth] = [all, 0, 0];
  for (const stage of stages) {
    const [set] = promising(stage, left, -1);
    hoped += stage.hopes[set];
    worth += stage.hopes[set] = yield* worthOfAttacks(fronts[stage.at], teamOf(stage, set));
    stage.solved[set] = true;
    left ^= set;
    yield 0;
  }
  if (worth >= CLOSE_ENOUGH * hoped) return false;
  for (let depth = stages.length - 1; depth > 0; depth--) {
    stages[depth - 1].later = hopesFrom(stages[depth]);
    yield 0;
  }
  return true;
}

/**
 * Branch and bound: hopes say which sets to try, and exact worths decide.
 * After `budget` of the solver's work, the best so far stands.
 */
export function* regroup(
  fronts: Front[],
  teams: Teams,
  places: number[],
  budget: number,
  caution: number,
): Task<void> {
  const stages: Stage[] = [];
  let best = { worth: 0, sets: [] as number[] };
  let later = new Array<number>(1 << places.length).fill(0);
  for (let at = fronts.length - 1; at >= 0; at--) {
    const free = places.map((place) => fronts[at].whole[place]);
    const reach = free.reduce((set, attack, bit) => (attack ? set | (1 << bit) : set), 0);
    if (reach === 0) continue;
    if (stages.length > 0) later = hopesFrom(stages[0]);
    const fixed = teams[at].filter(({ place }) => !places.includes(place));
    const hopes = yield* hopesOn(fronts[at], fixed, free, caution);
    stages.unshift({ at, fixed, free, reach, hopes, solved: [], later, earlier: [] });
    best.worth += yield* worthOfAttacks(fronts[at], teams[at]);
    yield 0;
  }

  const limit = workOn(fronts) + budget;
  // False hopes would have the search spend its budget in the wrong place.
  for (let mends = 0; caution === 0 && mends < MOST_MENDS && workOn(fronts) < limit; mends++)
    if (!(yield* mendHopes(fronts, stages, later.length - 1))) break;
  const sets: number[] = [];
  function* search(depth: number, left: number, worth: number): Task<void> {
    if (depth === stages.length) {
      best = { worth, sets: sets.slice() };
      return;
    }
    const stage = stages[depth];
    const { at, hopes, solved, earlier } = stage;
    if (worth <= (earlier[left] ?? -1) + NO_GAIN) return;
    earlier[left] = worth;
    yield 0;
    for (const set of promising(stage, left, best.worth + NO_GAIN - worth)) {
      const rest = worth + stage.later[left ^ set] - NO_GAIN;
      if (rest + hopes[set] <= best.worth) continue;
      if (!solved[set]) {
        // There must be a plan to fall back on.
        if (best.worth > 0 && workOn(fronts) > limit) continue;
        hopes[set] = yield* worthOfAttacks(fronts[at], teamOf(stage, set));
        solved[set] = true;
      }
      sets[depth] = set;
      if (rest + hopes[set] > best.worth) yield* search(depth + 1, left ^ set, worth + hopes[set]);
    }
  }
  yield* search(0, later.length - 1, 0);
  best.sets.forEach((set, depth) => (teams[stages[depth].at] = teamOf(stages[depth], set)));
}
