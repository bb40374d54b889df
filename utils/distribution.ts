// Figures drawn from a list of chances indexed by amount.

export function toChances(histogram: number[], iterations: number): number[] {
  return histogram.map((count) => count / iterations);
}

/** The smallest amount that at least `share` of outcomes do not exceed. */
export function quantile(chances: number[], share: number): number {
  let total = 0;
  const amount = chances.findIndex((chance) => (total += chance) >= share - 1e-12);
  return amount < 0 ? chances.length - 1 : amount;
}

/** Half the width of the 95% interval around a sampled mean. */
export function samplingMargin(chances: number[], iterations: number): number {
  const mean = chances.reduce((sum, chance, amount) => sum + chance * amount, 0);
  const variance = chances.reduce((sum, chance, amount) => sum + chance * (amount - mean) ** 2, 0);
  return 1.96 * Math.sqrt(variance / iterations);
}

function chanceBetween(chances: number[], from: number, to: number): number {
  return chances.slice(from, to + 1).reduce((sum, chance) => sum + chance, 0);
}

// Tails thinner than this would only squeeze the bars that matter.
const TAIL = 0.0005;

function shownRange(chances: number[], tail: number, most: number): [from: number, to: number] {
  const to = quantile(chances, 1 - tail);
  return [to < most ? 0 : quantile(chances, tail), to];
}

export interface Bin {
  from: number;
  to: number;
  chance: number;
}

/** At most `most` bars of equal width. */
export function toBins(chances: number[], most: number): Bin[] {
  const [first, last] = shownRange(chances, TAIL, most);
  const width = Math.ceil((last - first + 1) / most);
  const bins: Bin[] = [];
  for (let from = first; from <= last; from += width) {
    const to = Math.min(from + width, chances.length) - 1;
    bins.push({ from, to, chance: chanceBetween(chances, from, to) });
  }
  return bins;
}

export interface Threshold {
  amount: number;
  chance: number;
}

/** The chances of at least N, for at most `most` evenly spaced N that end on the highest shown. */
export function toThresholds(chances: number[], most: number, tail = TAIL): Threshold[] {
  const [low, high] = shownRange(chances, tail, most + 1);
  const first = Math.max(1, low);
  const last = Math.max(first, high);
  const step = Math.ceil((last - first + 1) / most);
  const thresholds: Threshold[] = [];
  for (let amount = last; amount >= first && amount < chances.length; amount -= step) {
    thresholds.unshift({ amount, chance: chanceBetween(chances, amount, chances.length) });
  }
  return thresholds;
}
