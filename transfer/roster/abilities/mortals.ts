// Mortal wounds from one plain roll. They start off: the player knows when the roll is made.
import { RANGES } from "../../../models/limits";
import { pickedTarget } from "./conditions";
import type { Settings } from "./reach";

const COUNTS = ["one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten"];
const ROLL = new RegExp(
  `roll (${COUNTS.join("|")}) d6( for each model in this unit(?: that is within [^:,.]{1,50})?| for each enemy unit[^:,.]{0,60})?` +
    "(?: for that unit)?[:;,] (?:on a|for each) ([2-6])\\+?, (?:that|the) (?:enemy |target )?unit suffers " +
    "([1-6]|d[36](?:\\+[1-6])?) mortal wounds?(?!;| for| instead)",
);

export function mortalWoundsIn(text: string, unitModels: number): Settings | null {
  const match = ROLL.exec(text);
  if (!match || !text.includes("enemy")) return null;
  const [, count, per = "", on, each] = match;
  const dice = (COUNTS.indexOf(count) + 1) * (per.includes("model in this") ? unitModels : 1);
  if (!(dice >= RANGES.mortalDice.min && dice <= RANGES.mortalDice.max)) return null;
  const before = text.slice(0, match.index);
  if (/destroyed|falls? back/.test(before)) return null;
  const when = before.includes("ends a charge move") ? "charged" : null;
  const ranged = before.includes("your shooting phase") ? "ranged" : null;
  return {
    effects: { mortalWounds: { dice, on: Number(on), each: each.toUpperCase() } },
    enabled: false,
    kind: when || before.includes("fight phase") ? "melee" : ranged,
    weapons: [],
    against: pickedTarget(before),
    when,
  };
}
