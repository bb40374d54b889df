// What Result Detail shows, from either of its sources.
import { type Reply, type SimResult, type Solution, ESTIMATE_ITERATIONS } from "../../engine";
import type { Combatant } from "../../models/army";
import { type LeftOut, leftOutOf } from "../../models/army/leftOut";
import type { Attack, Attacking } from "../../models/attack";
import type { Situation } from "../../models/simulation";
import { toChances } from "../../utils/distribution";
import { asPlayed, facing } from "../attack";
import type { Hazard } from "./hazard";
import type { Outcome } from "./resultWording";

/** Follows a command-point plan for this one of the attackers. */
export type ApplyPlan = (change: Situation, attacker: Attacking) => void;

/** Long work starts again when it has a new identity, so keep it while nothing changes. */
export interface Detail extends Attack {
  /** Of all of `attackers` together. */
  outcome: Outcome;
  /** Those that had their turn at the unit first, when the outcome is a share of one pool. */
  before?: readonly Attacking[];
  /** The mean wounds that each of several attackers removed. */
  shares?: readonly number[];
  /** From `leftOutOf`, for the attackers and the target. */
  leftOut?: readonly LeftOut[];
  hazards?: readonly Hazard[];
  /** From `replyOf`. It is used only when an attacker fights in melee. */
  reply?: Reply | null;
}

export function outcomeOfResult(result: SimResult, iterations: number): Outcome {
  return {
    ...result,
    iterations,
    damageChances: toChances(result.damageHistogram, iterations),
    slainChances: toChances(result.slainHistogram, iterations),
  };
}

/** What these units have that their attack does not count. */
export function leftOutIn(attackers: readonly Combatant[], target: Combatant): LeftOut[] {
  return [
    ...attackers.flatMap((each) => leftOutOf(each.unit, "attacker", facing(each, target).overlay)),
    ...leftOutOf(
      target.unit,
      "defender",
      attackers.reduce((one, enemy) => facing(one, enemy), target).overlay,
    ),
  ];
}

/** The result of attackers in turn, from the running results after each. */
export function detailOf(attack: Attack, running: readonly Solution[]): Detail {
  const solution = running[running.length - 1];
  const shares = running.map((each, at) => each.meanDamage - (running[at - 1]?.meanDamage ?? 0));
  return {
    ...attack,
    attackers: attack.attackers.map((each, at) => asPlayed(each, solution.played[at])),
    outcome: { ...solution, iterations: solution.exact ? null : ESTIMATE_ITERATIONS },
    shares: running.length > 1 ? shares : undefined,
  };
}
