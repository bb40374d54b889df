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

// Wider bars are tried down to this many, and are taken only if they are clearly smoother.
const FEWEST_BARS = 5;
const CLEARLY_SMOOTHER = 1.5;

/** How much a bar's height would jitter if it slid along the amounts one by one. */
function jitter(chances: number[], width: number): number {
  let total = 0;
  for (let at = width; at < chances.length; at++)
    total += Math.abs(chances[at] - chances[at - width]);
  return total / width;
}

/**
 * Damage comes in steps, such as threes or whole models. Bars that hold now one step and now two
 * would show a sawtooth that the dice don't have, so a width that fits the steps is looked for.
 */
function barWidth(chances: number[], most: number): number {
  const narrowest = Math.ceil(chances.length / most);
  if (narrowest === 1) return 1;
  // The last amount can be the wipe, which gathers all overkill and follows no step.
  const body = chances.slice(0, -1);
  const widest = Math.max(narrowest, Math.floor(chances.length / FEWEST_BARS));
  const jitters = Array.from({ length: widest - narrowest + 1 }, (_, extra) =>
    jitter(body, narrowest + extra),
  );
  const smooth = Math.min(...jitters) * CLEARLY_SMOOTHER;
  return narrowest + jitters.findIndex((each) => each <= smooth);
}

/** At most `most` bars of equal width. */
export function toBins(chances: number[], most: number): Bin[] {
  const [first, last] = shownRange(chances, TAIL, most);
  const width = barWidth(chances.slice(first, last + 1), most);
  const bins: Bin[] = [];
  for (let from = first; from <= last; from += width) {
    const to = Math.min(from + width, chances.length) - 1;
    bins.push({ from, to, chance: chanceBetween(chances, from, to) });
  }
  return bins;
}

interface Threshold {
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

/** The middle half of outcomes. */
export function usualRange(chances: number[], to = " to "): string {
  const [low, high] = [quantile(chances, 0.25), quantile(chances, 0.75)];
  return low === high ? `${low}` : `${low}${to}${high}`;
}
