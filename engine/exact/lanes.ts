// A board in two parts: the defender's save re-roll is spent, or still ready.
import {
  type Board,
  type Totals,
  addBoard,
  addState,
  chanceOn,
  emptyBoard,
  isEmpty,
  scaleBoard,
  takeTotals,
} from "./board";
import { spend } from "./work";

export interface Lanes {
  spent: Board;
  ready: Board | null;
  /** What their chances add up to. */
  chance: number;
}

/** States that share a key, with the lowest of them to stand for all. */
export interface Subset extends Lanes {
  key: number;
  state: number;
}

/** It uses up `lanes`. */
export function splitByKey(lanes: Lanes, keyOf: (state: number) => number): Subset[] {
  const { spent, ready, chance } = lanes;
  const low = ready && ready.low < spent.low ? ready.low : spent.low;
  const high = ready && ready.high > spent.high ? ready.high : spent.high;
  if (low === high) return [{ spent, ready, chance, key: 0, state: low }];
  const subsets: Subset[] = [];
  const states: number[] = [];
  const subsetOf: Subset[] = [];
  let subset: Subset | undefined;
  for (let state = low; state <= high; state++) {
    if (!spent.chances[state] && !ready?.chances[state]) continue;
    const key = keyOf(state);
    if (subset?.key !== key) subset = subsets.find((each) => each.key === key);
    if (!subset)
      subsets.push(
        (subset = { spent: emptyBoard(spent.size), ready: null, chance: 0, key, state }),
      );
    states.push(state);
    subsetOf.push(subset);
  }
  spend(high - low + 12 * states.length);
  if (subsets.length < 2) return [{ spent, ready, chance, key: 0, state: states[0] ?? 0 }];

  states.forEach((state, at) => {
    const into = subsetOf[at];
    if (spent.chances[state]) addState(into.spent, spent, state);
    if (ready?.chances[state]) addState((into.ready ??= emptyBoard(ready.size)), ready, state);
    into.chance += (spent.chances[state] ?? 0) + (ready?.chances[state] ?? 0);
  });
  return subsets;
}

/** It uses up both. */
export function joined(total: Lanes, subset: Lanes): Lanes {
  addBoard(total.spent, subset.spent, 1);
  if (subset.ready) addBoard((total.ready ??= emptyBoard(subset.ready.size)), subset.ready, 1);
  total.chance += subset.chance;
  return total;
}

/** Changes both parts alike. */
export function inEachLane(
  { spent, ready, chance }: Lanes,
  change: (board: Board) => Board,
): Lanes {
  return { spent: change(spent), ready: ready && change(ready), chance };
}

/** Makes up for the faint chances that were dropped. */
export function madeWhole(lanes: Lanes): Lanes {
  const { spent, ready, chance } = lanes;
  const kept = chanceOn(spent) + (ready ? chanceOn(ready) : 0);
  if (kept === 0) return lanes;
  scaleBoard(spent, chance / kept);
  if (ready) scaleBoard(ready, chance / kept);
  if (ready && isEmpty(ready) && ready.unsaved === 0) lanes.ready = null;
  return lanes;
}

export function collect({ spent, ready }: Lanes, into: Totals): void {
  takeTotals(spent, into);
  if (ready) takeTotals(ready, into);
}
