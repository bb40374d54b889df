// What the target's casualties turn on and off. It is judged as each attacker starts.
import type { Ability } from "../../models/ability";
import { type Fight, same } from "./effects";
import type { Unit } from "./unit";

/** The same for any two states of the unit that `asItStands` can't tell apart. */
export function standingKey(unit: Unit): number {
  const strength = +unit.isBelowStarting + +unit.isBelowHalf;
  return unit.lines.reduce((key, line) => 2 * key + +line.isAlive, strength);
}

/** The fight with only the keywords and abilities that the unit's casualties now allow. */
export function asItStands<T extends Fight>(fight: T, unit: Unit): T {
  const { attacker, defender } = fight;
  const anyLives = (lines: number[]): boolean => lines.some((index) => unit.lines[index].isAlive);
  const strength = new Map<string | null, boolean>([
    ["targetBelowStarting", unit.isBelowStarting],
    ["targetBelowHalf", unit.isBelowHalf],
  ]);
  const holding = (abilities: Ability[]): Ability[] =>
    abilities
      .filter(
        ({ whileAlive = [], onceDead = [] }) => whileAlive.every(anyLives) && !anyLives(onceDead),
      )
      .map((ability) => (strength.get(ability.when) ? { ...ability, when: null } : ability));
  const lost = Object.entries(defender.keywordLines ?? {}).filter(([, lines]) => !anyLives(lines));
  const keywords = defender.keywords.filter(
    (keyword) => !lost.some(([gone]) => same(gone, keyword)),
  );
  return {
    ...fight,
    attacker: { ...attacker, abilities: holding(attacker.abilities) },
    defender: { ...defender, abilities: holding(defender.abilities), keywords },
  };
}
