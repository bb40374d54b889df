// Which command-point plans are in use, which are shown, and what a tap on one changes.
import { type RerollPlan, figureIn } from "../../engine";
import { type Attack, type Attacking, situationFor } from "../../models/attack";
import type { Situation } from "../../models/simulation";
import { rerollsOnce } from "../../state/rerolls";
import type { Advice } from "../../views/result/useAdvice";

export function planInUse(
  situation: Situation,
  attacker: Attacking,
  { side, plans }: Advice,
): RerollPlan | null {
  const { cpSaveReroll, rerollWeaponId, cpAttackReroll } = situationFor(situation, attacker);
  if (side === "attacker") {
    const { roll, weaponId } = cpAttackReroll ?? {};
    return plans.find((plan) => plan.roll === roll && plan.weapon?.id === weaponId) ?? null;
  }
  if (!cpSaveReroll) return null;
  return plans.find((plan) => plan.weapon?.id === rerollWeaponId) ?? plans[0] ?? null;
}

/** The best first, then by what they gain their side. */
export function ranked({ side, plans, measure, best }: Advice): RerollPlan[] {
  const worth = ({ outcome }: RerollPlan): number =>
    figureIn(measure, outcome) * (side === "attacker" ? 1 : -1);
  return [...plans].sort((a, b) => +(b === best) - +(a === best) || worth(b) - worth(a));
}

/** The other attackers that have this side's re-roll now, where it has only one. */
export function otherHolders(
  { situation, attackers }: Attack,
  all: readonly Advice[],
  place: number,
): Attacking[] {
  if (!rerollsOnce(situation)) return [];
  return attackers.filter(
    (attacker, at) => at !== place && planInUse(situation, attacker, all[at]),
  );
}
