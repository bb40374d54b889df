import { finish, solveRunning } from "../engine";
import { type Unit, resolveAttacker, resolveDefender } from "../models/army";
import { leftOutOf } from "../models/army/leftOut";
import type { Situation } from "../models/simulation";
import { type Detail, type Fielded, outcomeOfSolution, replyOf } from "../analysis/result/detail";

/** The exact result of units at full strength against one target. */
export function makeDetail(units: Unit[], target: Fielded, circumstances: Situation = {}): Detail {
  const resolved = resolveDefender(target.unit, target.overlay);
  if (!resolved) throw new Error("The target has no defender");
  const { defender, woundsLost } = resolved;
  const attackers = units.flatMap((unit) => resolveAttacker(unit) ?? []);
  const situation = { ...circumstances, woundsLost: { [defender.id]: woundsLost } };
  const running = finish(solveRunning(situation, attackers, defender));
  return {
    situation,
    attackers,
    defender,
    outcome: outcomeOfSolution(running[running.length - 1]),
    shares: running.map(({ meanDamage }, at) => meanDamage - (running[at - 1]?.meanDamage ?? 0)),
    leftOut: [
      ...units.flatMap((unit) => leftOutOf(unit, "attacker")),
      ...leftOutOf(target.unit, "defender", target.overlay),
    ],
    reply: replyOf({ unit: units[0] }, target, situation.ruleset),
  };
}
