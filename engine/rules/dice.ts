import { parseDice } from "../../models/dice";
import { diceChances, meanOf } from "../maths/chances";
import type { Chances } from "../types";

/** An amount of `least` plus a random part. */
export interface Amount {
  least: number;
  chances: Chances;
  mean: number;
  /** The random part as a sum of independent ones, which are quicker to draw by the handful. */
  parts: { chances: Chances; count: number }[];
}

// Real units share a few dozen values. The limit only keeps odd libraries from filling memory.
const MOST_REMEMBERED = 2_000;

export function remember<K, V>(known: Map<K, V>, key: K, value: V): V {
  if (known.size >= MOST_REMEMBERED) known.clear();
  known.set(key, value);
  return value;
}

export function amount(least: number, chances: Chances, parts = [{ chances, count: 1 }]): Amount {
  return { least, chances, mean: least + meanOf(chances), parts };
}

const KNOWN = new Map<string, Amount>();

export function amountOf(text: string): Amount {
  const known = KNOWN.get(text);
  if (known) return known;
  const dice = parseDice(text);
  if (!dice) throw new Error(`"${text}" is not a dice expression`);
  const chances = diceChances(dice.count, dice.sides).slice(dice.count);
  const parts =
    dice.count > 0 ? [{ chances: diceChances(1, dice.sides).slice(1), count: dice.count }] : [];
  return remember(KNOWN, text, amount(dice.count + dice.flat, chances, parts));
}
