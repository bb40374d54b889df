export type Rng = () => number;

export interface Dice {
  count: number;
  sides: number;
  flat: number;
}

export const FACES = [1, 2, 3, 4, 5, 6];

export const clamp = (value: number, low: number, high: number): number =>
  Math.max(low, Math.min(high, value));

export const sum = (values: readonly number[]): number => values.reduce((a, b) => a + b, 0);

export function readDice(text: string): Dice {
  if (!text.includes("D")) return { count: 0, sides: 0, flat: Number(text) };
  const [count, sides, flat] = text.split(/[D+]/);
  return { count: Number(count || 1), sides: Number(sides), flat: Number(flat ?? 0) };
}

export const meanOf = ({ count, sides, flat }: Dice): number => (count * (sides + 1)) / 2 + flat;

export const d6 = (rng: Rng): number => Math.floor(rng() * 6) + 1;

export function roll({ count, sides, flat }: Dice, rng: Rng): number {
  let total = flat;
  for (let die = 0; die < count; die++) total += Math.floor(rng() * sides) + 1;
  return total;
}

/** How many of `dice` D6 show `on` or more. */
export function successes(dice: number, on: number, rng: Rng): number {
  let total = 0;
  for (let die = 0; die < dice && on <= 6; die++) if (d6(rng) >= on) total++;
  return total;
}
