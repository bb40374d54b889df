// Who attacks what in one turn.
import type { Situation } from "../../models/simulation";
import { solveTogetherInSteps } from "../questions/solve";
import type { AttackerInput, DefenderInput, Task } from "../types";

export const PLAN_LIMITS = { attackers: 40, targets: 40 };
/** What each wound of a target without points is worth. */
export const POINTS_PER_WOUND = 10;

export interface PlanTarget {
  defender: DefenderInput;
  attackers: readonly AttackerInput[];
  weight?: number;
}

export interface TurnPlan {
  worth: number;
  attacks: { attackerId: string; defenderId: string; weaponIds: string[] | null }[];
}

/** Gives each attacker in turn to the target at which it adds most. */
export function* planTurnInSteps(
  situation: Situation,
  targets: readonly PlanTarget[],
): Task<TurnPlan> {
  const teams = targets.map(() => ({ attackers: [] as AttackerInput[], worth: 0 }));
  const attacks: TurnPlan["attacks"] = [];
  for (const attackerId of new Set(
    targets.flatMap(({ attackers }) => attackers.map(({ id }) => id)),
  )) {
    let best = { at: -1, gain: 0, attackers: [] as AttackerInput[] };
    for (const [at, { defender, attackers: all, weight = 1 }] of targets.entries()) {
      const attackers = [...teams[at].attackers, ...all.filter(({ id }) => id === attackerId)];
      if (attackers.length === teams[at].attackers.length) continue;
      const { woundPoints, meanDamage, wipeChance } = yield* solveTogetherInSteps(
        situation,
        attackers,
        defender,
      );
      const points =
        defender.points ?? POINTS_PER_WOUND * defender.models * defender.woundsPerModel;
      const worth =
        (weight * ((woundPoints ?? POINTS_PER_WOUND * meanDamage) + wipeChance * points)) / 2;
      if (worth - teams[at].worth > best.gain)
        best = { at, gain: worth - teams[at].worth, attackers };
    }
    if (best.at < 0) continue;
    teams[best.at] = { attackers: best.attackers, worth: teams[best.at].worth + best.gain };
    attacks.push({ attackerId, defenderId: targets[best.at].defender.id, weaponIds: null });
  }
  return { worth: teams.reduce((all, { worth }) => all + worth, 0), attacks };
}
