// What Result Detail shows, from either of its sources.
import { ESTIMATE_ITERATIONS, type Reply, type SimResult, type Solution } from "../../engine";
import { type Overlay, type Unit, resolveDefender, survivingAttacker } from "../../models/army";
import type { LeftOut } from "../../models/army/leftOut";
import type { Attack, Attacking } from "../../models/attack";
import type { Ruleset, Situation } from "../../models/simulation";
import { toChances } from "../../utils/distribution";
import type { Outcome } from "./resultWording";

/**
 * Lays `change` over the situation of this one of the attackers. It sets either `cpAttackReroll`,
 * or `cpSaveReroll` with `rerollWeaponId`.
 */
export type ApplyPlan = (change: Situation, attacker: Attacking) => void;

/** Long work starts again when a field has a new identity, so keep them while nothing changes. */
export interface Detail extends Attack {
  /** Of all of `attackers` together. */
  outcome: Outcome;
  /** Those that had their turn at the unit first, when the outcome is a share of one pool. */
  before?: readonly Attacking[];
  /** The mean wounds that each of several attackers removed. */
  shares?: readonly number[];
  /** From `leftOutOf`, for the attackers and the target. */
  leftOut?: readonly LeftOut[];
  /** From `replyOf`. It is used only when an attacker fights in melee. */
  reply?: Reply | null;
  /** Absent when the source can't apply a plan, as when its results are out of date. */
  applyPlan?: ApplyPlan;
}

export function outcomeOfSolution(solution: Solution): Outcome {
  return { ...solution, iterations: solution.exact ? null : ESTIMATE_ITERATIONS };
}

export function outcomeOfResult(result: SimResult, iterations: number): Outcome {
  return {
    ...result,
    iterations,
    damageChances: toChances(result.damageHistogram, iterations),
    slainChances: toChances(result.slainHistogram, iterations),
  };
}

export interface Fielded {
  unit: Unit;
  overlay?: Overlay;
}

/** Null unless the target can attack and the attacker can be attacked. */
export function replyOf(attacker: Fielded, target: Fielded, ruleset?: Ruleset): Reply | null {
  const victim = resolveDefender(attacker.unit, attacker.overlay);
  if (!victim || !target.unit.parts.some((part) => part.attacker)) return null;
  return {
    situation: { ruleset, woundsLost: { [victim.defender.id]: victim.woundsLost } },
    survivors: (woundsLost) => survivingAttacker(target.unit, target.overlay ?? {}, woundsLost),
    victim: victim.defender,
  };
}
