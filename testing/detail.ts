import { solveTogether } from "../engine";
import { type Unit, resolveAttacker, resolveDefender } from "../models/army";
import { leftOutOf } from "../models/army/leftOut";
import type { Situation } from "../models/simulation";
import { type Detail, type Fielded, outcomeOfSolution, replyOf } from "../views/result/detail";

/** The exact result of units at full strength against one target. */
export function makeDetail(units: Unit[], target: Fielded, circumstances: Situation = {}): Detail {
  const resolved = resolveDefender(target.unit, target.overlay);
  if (!resolved) throw new Error("The target has no defender");
  const { defender, woundsLost } = resolved;
  const attackers = units.flatMap((unit) => resolveAttacker(unit) ?? []);
  const situation = { ...circumstances, woundsLost: { [defender.id]: woundsLost } };
  return {
    situation,
    attackers,
    defender,
    outcome: outcomeOfSolution(solveTogether(situation, attackers, defender)),
    leftOut: [
      ...units.flatMap((unit) => leftOutOf(unit, "attacker")),
      ...leftOutOf(target.unit, "defender", target.overlay),
    ],
    reply: replyOf({ unit: units[0] }, target, situation.ruleset),
  };
}
