// Which command-point plans are in use, which are shown, and what a tap on one changes.
import { RULESETS, type RerollPlan, figureIn } from "../../engine";
import { type Attack, type Attacking, situationFor } from "../../models/attack";
import type { Situation } from "../../models/simulation";
import type { Advice } from "./useAdvice";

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

/** Where a side has one re-roll in all, the other attackers give theirs up first. */
export function changesFor(
  { situation, attackers }: Attack,
  all: readonly Advice[],
  place: number,
  change: Situation,
): [Situation, Attacking][] {
  const { side, off } = all[place];
  const once = side === "attacker" || RULESETS[situation.ruleset ?? "classic"].stratagemsOnce;
  const holders = attackers.filter(
    (attacker, at) => once && at !== place && planInUse(situation, attacker, all[at]),
  );
  return [
    ...holders.map((holder): [Situation, Attacking] => [off, holder]),
    [change, attackers[place]],
  ];
}
