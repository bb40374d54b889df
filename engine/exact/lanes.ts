// A board in two parts: the defender's save re-roll is spent, or still ready.
import {
  type Board,
  addBoard,
  addChance,
  chanceOn,
  emptyBoard,
  isEmpty,
  scaleBoard,
} from "./board";
import { spend } from "./work";

export interface Lanes {
  spent: Board;
  ready: Board | null;
  /** What their chances add up to. */
  chance: number;
}

/** Plays the states that share a key together, with one of them to stand for all. */
export function playByKey(
  lanes: Lanes,
  keyOf: (state: number) => number,
  play: (part: Lanes, state: number) => Lanes,
): Lanes {
  const { size, low, high } = lanes.spent;
  if (low === high && !lanes.ready) return play(lanes, low % size);
  const parts: (Lanes & { key: number; state: number })[] = [];
  let part: (typeof parts)[number] | undefined;
  const share = (board: Board, ready: boolean): void => {
    const { chances, low, high } = board;
    if (low <= high) spend(4 * (high - low));
    for (let at = low; at <= high; at++) {
      const chance = chances[at];
      if (chance === 0) continue;
      const state = at % size;
      const key = keyOf(state);
      if (part?.key !== key) part = parts.find((other) => other.key === key);
      if (!part)
        parts.push((part = { spent: emptyBoard(size), ready: null, chance: 0, key, state }));
      addChance(ready ? (part.ready ??= emptyBoard(size)) : part.spent, at, chance);
      part.chance += chance;
    }
  };
  share(lanes.spent, false);
  if (lanes.ready) share(lanes.ready, true);
  if (parts.length === 0) return lanes;

  const total = play(parts[0], parts[0].state);
  for (let at = 1; at < parts.length; at++) {
    const { spent, ready } = play(parts[at], parts[at].state);
    addBoard(total.spent, spent, 1);
    if (ready) addBoard((total.ready ??= emptyBoard(size)), ready, 1);
  }
  return { spent: total.spent, ready: total.ready, chance: lanes.chance };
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

/** Takes the totals off the boards. */
export function collect({ spent, ready }: Lanes, into: { unsaved: number; damage: number }): void {
  into.unsaved += spent.unsaved + (ready?.unsaved ?? 0);
  into.damage += spent.damage + (ready?.damage ?? 0);
  spent.unsaved = spent.damage = 0;
  if (ready) ready.unsaved = ready.damage = 0;
}
