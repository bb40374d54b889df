import { sum } from "./dice";

/** One figure over all plays. */
export class Measure {
  plays = 0;
  private total = 0;
  private squares = 0;

  add(value: number): void {
    this.plays++;
    this.total += value;
    this.squares += value * value;
  }

  get mean(): number {
    return this.total / this.plays;
  }

  /** The standard deviation of one play. */
  get spread(): number {
    return Math.sqrt(Math.max(0, this.squares / this.plays - this.mean ** 2));
  }
}

/** A measure of whole amounts that also counts the plays that gave each. */
export class Histogram extends Measure {
  readonly counts: number[] = [];

  add(amount: number): void {
    super.add(amount);
    while (this.counts.length <= amount) this.counts.push(0);
    this.counts[amount]++;
  }
}

export const chanceOfAtLeast = (amount: number, weights: number[]): number =>
  sum(weights.slice(amount)) / sum(weights);
