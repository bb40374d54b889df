// Who attacks what in one turn.
import type { Situation } from "../../models/simulation";
import { solveTogetherInSteps } from "../questions/solve";
import { finish } from "../task";
import type { AttackerInput, DefenderInput, Task } from "../types";
import { assign } from "./assign";
import { type Front, frontOf } from "./front";
import { refine } from "./refine";
import { worthOf } from "./worth";

export const PLAN_LIMITS = { attackers: 40, targets: 40 };
/** The solver's work for refining and splitting, as a multiple of that for each pair alone. */
const SPLIT_BUDGET = 6;

export interface PlanTarget {
  defender: DefenderInput;
  /** Those that can reach it, in order. One id is one attacker at every target. */
  attackers: readonly AttackerInput[];
  weight?: number;
}

export interface TurnPlan {
  worth: number;
  /** In the attackers' order. `weaponIds` is null for all of the attacker's weapons. */
  attacks: { attackerId: string; defenderId: string; weaponIds: string[] | null }[];
}

/** One order that agrees with every target's list. Where they disagree, the first listed leads. */
function inGivenOrder(ids: Set<string>, lists: string[][]): string[] {
  const waiting = [...ids];
  const order: string[] = [];
  while (waiting.length > 0) {
    const ready = waiting.findIndex((id) => lists.every((list) => list.indexOf(id) <= 0));
    const [next] = waiting.splice(Math.max(0, ready), 1);
    for (const list of lists) if (list.includes(next)) list.splice(list.indexOf(next), 1);
    order.push(next);
  }
  return order;
}

/** `planTurn` as a task. */
export function* planTurnInSteps(
  situation: Situation,
  targets: readonly PlanTarget[],
): Task<TurnPlan> {
  const lists = targets.map(({ attackers }) => attackers.map(({ id }) => id));
  const ids = new Set(lists.flat());
  if (ids.size > PLAN_LIMITS.attackers || targets.length > PLAN_LIMITS.targets) {
    throw new RangeError(
      `A plan takes up to ${PLAN_LIMITS.attackers} attackers and ${PLAN_LIMITS.targets} targets`,
    );
  }
  const order = inGivenOrder(ids, lists);
  const fronts: Front[] = [];
  for (const { defender, attackers, weight = 1 } of targets) {
    const byPlace = order.map((id) => attackers.find((attacker) => attacker.id === id));
    fronts.push(frontOf(situation, byPlace, defender, weight));
    yield 0;
  }
  const places = [...order.keys()];
  const { teams, pairsWork } = yield* assign(fronts, places);
  const shares = yield* refine(fronts, teams, places, SPLIT_BUDGET * pairsWork);

  // The search may have sketched what was too large, so the worth is asked for as anyone would.
  let worth = 0;
  for (const [at, { target, weight }] of fronts.entries()) {
    if (teams[at].length === 0) continue;
    const attackers = teams[at].map(({ matchup }) => matchup.scene.attacker);
    const solution = yield* solveTogetherInSteps(situation, attackers, target.defender);
    worth += worthOf(solution, target.defender, weight);
  }
  const attacks = order.flatMap((attackerId, place) =>
    shares[place].map(({ at, weaponIds }) => ({
      attackerId,
      defenderId: targets[at].defender.id,
      weaponIds,
    })),
  );
  return { worth, attacks };
}

/** The attacks that are worth most. It throws a RangeError past `PLAN_LIMITS`. */
export function planTurn(situation: Situation, targets: readonly PlanTarget[]): TurnPlan {
  return finish(planTurnInSteps(situation, targets));
}
