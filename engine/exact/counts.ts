// The joint chances of two counts, as `counts[second][first]`, and sums of independent ones.
// Most need only the first count, and have one row.
import { addProduct, thin, zeros } from "../maths/chances";
import type { Chances } from "../types";
import { spend } from "./work";

export type Counts = Chances[];

/** Chances below this are dropped. All that a solve drops stays far below rounding error. */
export const NEGLIGIBLE = 1e-15;

function trimmed(counts: Counts): Counts {
  for (let at = 0; at < counts.length; at++) {
    const row = counts[at];
    while (row.length > 1 && row[row.length - 1] < NEGLIGIBLE) row.pop();
  }
  for (
    let last = counts.length - 1;
    last > 0 && counts[last].length === 1 && counts[last][0] < NEGLIGIBLE;
    last--
  ) {
    counts.pop();
  }
  return counts;
}

export function addCounts(total: Counts, part: Counts, weight: number): Counts {
  for (let at = 0; at < part.length; at++) {
    const from = part[at];
    const into = (total[at] ??= []);
    for (let count = 0; count < from.length; count++) {
      const sum = (count < into.length ? into[count] : 0) + from[count] * weight;
      // A difference can fall just below 0 through rounding.
      into[count] = sum > 0 ? sum : 0;
    }
  }
  return total;
}

/** The counts of two independent things together. */
export function together(first: Counts, second: Counts): Counts {
  const result: Counts = [];
  for (let a = 0; a < first.length; a++) {
    for (let b = 0; b < second.length; b++) {
      const length = first[a].length + second[b].length - 1;
      const row = (result[a + b] ??= zeros(length));
      while (row.length < length) row.push(0);
      spend(8 + first[a].length * (1 + second[b].length));
      addProduct(row, first[a], second[b]);
    }
  }
  return trimmed(result);
}

function isOneDie(counts: Counts): boolean {
  return counts.length === 1 && counts[0].length === 2;
}

function doubled(one: Counts, times: number): Counts {
  const half = repeated(one, times >> 1);
  const even = together(half, half);
  return times % 2 === 0 ? even : together(one, even);
}

/** The count of `times` dice that each count with chance `one`, and don't with chance `none`. */
export function binomial(times: number, one: number, none = one < 1 ? 1 - one : 0): Chances {
  if (times === 1) return [none, one];
  let chance = none ** times;
  // The first term can be too small for a number to hold.
  if (chance < 1e-250) return doubled([[none, one]], times)[0];
  const odds = one / none;
  const chances = [chance];
  for (let count = 1; count <= times; count++) {
    const factor = (odds * (times - count + 1)) / count;
    chance *= factor;
    if (chance < NEGLIGIBLE && factor < 1) break;
    chances[count] = chance;
  }
  return chances;
}

/** The counts of `times` independent things that each have `one`. */
export function repeated(one: Counts, times: number): Counts {
  if (times === 1) return one;
  if (times === 0) return [[1]];
  if (isOneDie(one)) return [binomial(times, one[0][1], one[0][0])];
  if (one.length === 1) return doubled(one, times);
  // With two counts, doubling multiplies large tables, which costs more than one at a time.
  let total = one;
  for (let done = 1; done < times; done++) total = together(one, total);
  return total;
}

/** As `repeated`, for a number of times that has these chances. */
export function repeatedAtRandom(one: Counts, times: Chances): Counts {
  if (isOneDie(one)) return [thin(times, one[0][1], one[0][0])];
  let result: Counts = [[times[times.length - 1]]];
  for (let count = times.length - 2; count >= 0; count--) {
    result = together(one, result);
    result[0][0] += times[count];
  }
  return result;
}

/** Moves each unit of the one count to the second with chance `share`. */
export function divided(chances: Chances, share: number): Counts {
  const result: Counts = chances.map(() => []);
  const ways = [1];
  spend(chances.length ** 2);
  for (let total = 0; total < chances.length; total++) {
    for (let second = 0; second <= total; second++)
      result[second][total - second] = chances[total] * ways[second];
    ways.push(0);
    for (let second = total + 1; second > 0; second--)
      ways[second] = ways[second] * (1 - share) + ways[second - 1] * share;
    ways[0] *= 1 - share;
  }
  return trimmed(result);
}
