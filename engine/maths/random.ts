import { RANGES } from "../../models/limits";
import type { Chances, Rng } from "../types";

const { PI, floor, imul, log, sqrt } = Math;

export function mulberry32(seed: number): Rng {
  let state = seed | 0;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 4294967296;
  };
}

/** How many of `trials` succeed, in a time that does not grow with `trials`. */
export function drawBinomial(trials: number, chance: number, rng: Rng): number {
  if (trials === 0 || chance <= 0) return 0;
  if (chance > 0.5) return trials - drawBinomial(trials, 1 - chance, rng);
  if (trials * chance >= 10) return binomialByRejection(trials, chance, rng);

  // By inversion. Most small counts are 0, which a bound settles without the power.
  const drawn = rng();
  if (drawn < 1 - trials * chance) return 0;
  const odds = chance / (1 - chance);
  let mass = (1 - chance) ** trials;
  let successes = 0;
  for (let rest = drawn - mass; rest >= 0 && successes < trials; rest -= mass)
    mass *= (odds * (trials - successes)) / ++successes;
  return successes;
}

// Hörmann's transformed rejection with squeeze (BTRS), exact for a mean of 10 or more.
function binomialByRejection(trials: number, chance: number, rng: Rng): number {
  const deviation = sqrt(trials * chance * (1 - chance));
  const width = 1.15 + 2.53 * deviation;
  const tail = -0.0873 + 0.0248 * width + 0.01 * chance;
  const centre = trials * chance + 0.5;
  const squeeze = 0.92 - 4.2 / width;
  for (;;) {
    const across = rng() - 0.5;
    const height = rng();
    const edge = 0.5 - (across < 0 ? -across : across);
    const successes = floor(((2 * tail) / edge + width) * across + centre);
    if (successes < 0 || successes > trials) continue;
    if (edge >= 0.07 && height <= squeeze) return successes;
    const mode = floor((trials + 1) * chance);
    const hat = ((2.83 + 5.1 / width) * deviation) / (tail / (edge * edge) + width);
    const logMassOverMode =
      logFactorial(mode) +
      logFactorial(trials - mode) -
      logFactorial(successes) -
      logFactorial(trials - successes) +
      (successes - mode) * log(chance / (1 - chance));
    if (log(height * hat) <= logMassOverMode) return successes;
  }
}

const HALF_LOG_TWO_PI = log(2 * PI) / 2;
const MOST_KEPT = RANGES.iterations.max;
// Small ones are summed. The others are kept as they are first needed.
const LOG_FACTORIALS = new Float64Array(MOST_KEPT + 1);
for (let n = 2; n < 32; n++) LOG_FACTORIALS[n] = LOG_FACTORIALS[n - 1] + log(n);

// Stirling's series, good to 1e-10 from 32 up.
function stirling(n: number): number {
  return (n + 0.5) * log(n) - n + HALF_LOG_TWO_PI + (1 / 12 - 1 / (360 * n * n)) / n;
}

function logFactorial(n: number): number {
  if (n > MOST_KEPT) return stirling(n);
  return n < 32 ? LOG_FACTORIALS[n] : (LOG_FACTORIALS[n] ||= stirling(n));
}

/** The total of `count` independent amounts, by drawing how many there are of each. */
export function drawTotal(chances: Chances, count: number, rng: Rng): number {
  const counts = drawCounts(chances, count, Infinity, rng);
  let total = 0;
  for (let amount = 1; amount < counts.length; amount++) total += amount * counts[amount];
  return total;
}

/** Of `trials` in a row, `successes` succeeded. The number up to and including the `wanted`-th. */
export function drawTrialsUntil(
  wanted: number,
  successes: number,
  trials: number,
  rng: Rng,
): number {
  let taken = wanted;
  // Halves the stretch that holds that success, until no failure is left in it.
  for (let rank = wanted, hits = successes, misses = trials - successes; misses > 0;) {
    const earlyHits = drawBinomial(hits, 0.5, rng);
    const earlyMisses = drawBinomial(misses, 0.5, rng);
    if (earlyHits >= rank) {
      hits = earlyHits;
      misses = earlyMisses;
    } else {
      rank -= earlyHits;
      hits -= earlyHits;
      misses -= earlyMisses;
      taken += earlyMisses;
    }
  }
  return taken;
}

/** `whole` is what the chances add up to. */
export function drawAmount(chances: Chances, rng: Rng, whole = 1): number {
  let amount = 0;
  const last = chances.length - 1;
  for (let rest = rng() * whole - chances[0]; rest >= 0 && amount < last;)
    rest -= chances[++amount];
  return amount;
}

/** Shares `iterations` among the amounts as independent draws would, counting none above `cap`. */
export function drawCounts(chances: Chances, iterations: number, cap: number, rng: Rng): number[] {
  const last = cap < chances.length ? cap : chances.length - 1;
  const counts: number[] = [];
  let undrawn = iterations;
  let restChance = 1;
  for (let amount = 0; amount < last && undrawn > 0; amount++) {
    const chance = chances[amount];
    const count =
      chance === 0
        ? 0
        : chance < restChance
          ? drawBinomial(undrawn, chance / restChance, rng)
          : undrawn;
    counts[amount] = count;
    undrawn -= count;
    restChance -= chance;
  }
  if (undrawn > 0) counts.push(undrawn);
  return counts;
}
