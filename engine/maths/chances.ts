import type { Chances } from "../types";

/** Differences smaller than this are rounding error. */
export const ROUNDING = 1e-9;

export function zeros(length: number): number[] {
  return new Array<number>(length).fill(0);
}

/** The chances of each total of `count` dice. */
export function diceChances(count: number, sides: number): Chances {
  let chances: Chances = [1];
  for (let rolled = 1; rolled <= count; rolled++) {
    const highest = rolled * sides;
    const next = zeros(highest + 1);
    // A sliding sum is accurate only while it rises, so the falling half mirrors it.
    let window = 0;
    for (let low = rolled, high = highest; low <= high; low++, high--) {
      if (low <= chances.length) window += chances[low - 1];
      if (low > sides) window -= chances[low - sides - 1];
      next[low] = next[high] = window / sides;
    }
    chances = next;
  }
  return chances;
}

/** The chances of what is left when each unit of the amount survives with chance `keep`. */
export function thin(chances: Chances, keep: number, lose = 1 - keep): Chances {
  const last = chances.length - 1;
  const result = zeros(last + 1);
  for (let amount = last; amount >= 0; amount--) {
    for (let kept = last - amount; kept > 0; kept--) {
      result[kept] = result[kept] * lose + result[kept - 1] * keep;
    }
    result[0] = result[0] * lose + chances[amount];
  }
  return result;
}

/** The chances of the sum of two independent amounts. */
export function convolve(first: Chances, second: Chances): Chances {
  const result = zeros(first.length + second.length - 1);
  addProduct(result, first, second);
  return result;
}

/** Adds the chances of the sum of two independent amounts to `total`, which must have room. */
export function addProduct(total: Chances, first: Chances, second: Chances): void {
  const length = second.length;
  for (let a = 0; a < first.length; a++) {
    const chance = first[a];
    if (chance === 0) continue;
    for (let b = 0; b < length; b++) total[a + b] += chance * second[b];
  }
}

/** The mean of `base` raised to the amount. */
export function meanPower(chances: Chances, base: number): number {
  return chances.reduceRight((sum, chance) => sum * base + chance, 0);
}

/** The mean amount, with all above `cap` counted as `cap`. */
export function meanOf(chances: Chances, cap: number = chances.length): number {
  let mean = 0;
  let amount = chances.length - 1;
  while (amount > cap) mean += cap * chances[amount--];
  while (amount > 0) mean += amount * chances[amount--];
  return mean;
}

/** The chance of each amount or more. */
export function atLeast(chances: Chances): Chances {
  const result = chances.slice();
  for (let amount = result.length - 1, sum = 0; amount >= 0; amount--)
    result[amount] = sum += chances[amount];
  return result;
}

export function areEqual(first: Chances, second: Chances): boolean {
  return (
    first.length === second.length &&
    first.every((figure, at) => Math.abs(figure - second[at]) < ROUNDING)
  );
}
