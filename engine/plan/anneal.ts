// A good first plan for a large army, by simulated annealing on sketches alone.
import { zeros } from "../maths/chances";
import type { Rng, Task } from "../types";
import type { Front } from "./front";
import type { Teams } from "./regroup";
import { type Sketch, chancesAfter, dot, sketchOf, worthsBefore, worthsByCell } from "./sketch";

const TRIES_PER_PAIR = 30;
const TRIES_PER_PAUSE = 32;
/** The loss that a move can get away with, first and last, as a share of a usual attack's worth. */
const FIRST_HEAT = 0.4;
const LAST_HEAT = 0.02;

/** A set of places is a sum of their powers of two, which can pass 32 bits. */
export type Estimate = (set: number) => number;

/** The earlier half of the army gives chances and the later gives worths, and both are kept. */
export function* estimateOn(front: Front): Task<Estimate> {
  const sketches: Sketch[] = [];
  for (const attack of front.whole)
    if (attack) sketches[attack.place] = yield* sketchOf(front, attack);
  const half = front.attackers.length >> 1;
  const cut = 2 ** half;
  const worths = worthsByCell(front);
  const most = worths[worths.length - 1];
  type Half = { cells: number[]; extra: number };
  const early = new Map<number, Half>([[0, { cells: [1], extra: 0 }]]);
  const late = new Map<number, Half>([[0, { cells: worths, extra: 0 }]]);
  const halfOf = (sets: Map<number, Half>, set: number): Half => {
    let known = sets.get(set);
    if (known) return known;
    const isEarly = sets === early;
    const bit = 31 - Math.clz32(isEarly ? set : set & -set);
    const sketch = sketches[isEarly ? bit : half + bit];
    const { cells, extra } = halfOf(sets, set ^ (1 << bit));
    known = {
      cells: (isEarly ? chancesAfter : worthsBefore)(cells, sketch),
      extra: extra + sketch.extra,
    };
    sets.set(set, known);
    return known;
  };
  const estimates = new Map<number, number>();
  return (set) => {
    let worth = estimates.get(set);
    if (worth !== undefined) return worth;
    const first = halfOf(early, set % cut);
    const second = halfOf(late, Math.floor(set / cut));
    worth = Math.min(most, dot(first.cells, second.cells) + first.extra + second.extra);
    estimates.set(set, worth);
    return worth;
  };
}

/** An attacker goes to another target, and at times one from there takes its place. */
export function* anneal(
  fronts: Front[],
  estimates: Estimate[],
  places: number[],
  rng: Rng,
): Task<Teams> {
  const bits = places.map((place) => 2 ** place);
  const reach = places.map((place) => [...fronts.keys()].filter((at) => fronts[at].whole[place]));
  const aims = reach.map((own) => own[Math.floor(rng() * own.length)]);
  const sets = zeros(fronts.length);
  aims.forEach((at, place) => (sets[at] += bits[place]));
  const worths = sets.map((set, at) => estimates[at](set));
  const bests = reach.map((own, place) => Math.max(...own.map((at) => estimates[at](bits[place]))));
  const tries = TRIES_PER_PAIR * (reach.flat().length - places.length);
  const cooling = (LAST_HEAT / FIRST_HEAT) ** (1 / tries);
  let heat = (FIRST_HEAT * bests.reduce((sum, worth) => sum + worth, 0)) / places.length;
  let best = { gain: 0, aims: aims.slice() };
  for (let done = 0, gained = 0; done < tries; done++, heat *= cooling) {
    if (done % TRIES_PER_PAUSE === 0) yield 0;
    const place = done % places.length;
    const from = aims[place];
    const to = reach[place][(rng() * reach[place].length) | 0];
    if (to === from) continue;
    const other = (rng() * places.length) | 0;
    const swaps = aims[other] === to && fronts[from].whole[other] !== undefined;
    const moved = bits[place] - (swaps ? bits[other] : 0);
    const left = estimates[from](sets[from] - moved);
    const joined = estimates[to](sets[to] + moved);
    const gain = left + joined - worths[from] - worths[to];
    if (gain < 0 && rng() >= Math.exp(gain / heat)) continue;
    sets[from] -= moved;
    sets[to] += moved;
    worths[from] = left;
    worths[to] = joined;
    aims[place] = to;
    if (swaps) aims[other] = from;
    if ((gained += gain) > best.gain) best = { gain: gained, aims: aims.slice() };
  }
  return fronts.map(({ whole }, at) =>
    places.flatMap((place) => (best.aims[place] === at && whole[place]) || []),
  );
}
