import { attackOf, replyOf } from "../analysis/attack";
import { type Detail, detailOf, leftOutIn } from "../analysis/result/detail";
import { finish, solveRunning } from "../engine";
import { type Overlay, Unit } from "../models/army";
import type { Situation } from "../models/simulation";

/** The exact result of units at full strength against one target. */
export function makeDetail(
  units: Unit[],
  { unit, overlay = {} }: { unit: Unit; overlay?: Overlay },
  circumstances: Situation = {},
): Detail {
  const target = { unit, overlay };
  const team = units.map((each) => ({ unit: each, overlay: {} }));
  const attack = attackOf(
    circumstances,
    team.map((each) => [each]),
    target,
  );
  if (!attack) throw new Error("There is no attack");
  const running = finish(solveRunning(attack.situation, attack.attackers, attack.defender));
  return {
    ...detailOf(attack, running),
    leftOut: leftOutIn(team, target),
    reply: replyOf(team[0], target, circumstances.ruleset),
  };
}
