// Command-point plans: the advice, which are in use, and what following one changes.
import {
  type RerollAdvice,
  type RerollPlan,
  type Task,
  adviseAttackReroll,
  adviseReroll,
  figureIn,
} from "../../engine";
import { type Attack, type Attacking, situationFor } from "../../models/attack";
import type { Kind } from "../../models/profile";
import { RULESETS } from "../../models/rulesets";
import type { Situation } from "../../models/simulation";

/** The advice on one attacker's dice. Its outcomes are those of all the attackers together. */
export interface Advice extends RerollAdvice {
  attacker: Attacking;
}

export function* adviseOnEach(
  { situation, attackers, defender }: Attack,
  side: Kind,
): Task<Advice[]> {
  const advise = side === "attacker" ? adviseAttackReroll : adviseReroll;
  const all: Advice[] = [];
  for (const attacker of attackers) {
    all.push({ ...(yield* advise(situation, attacker, defender, attackers)), attacker });
  }
  return all;
}

/** A gain in the wipe chance counts before any gain in wounds, as it does within one attacker. */
export function bestOf(all: readonly Advice[]): Advice {
  const rank = ({ best, negligible, measure }: Advice): number =>
    !best ? 0 : negligible ? 1 : measure === "wounds" ? 2 : 3;
  return all.reduce((top, each) =>
    (rank(each) - rank(top) || each.gain - top.gain - 1e-9) > 0 ? each : top,
  );
}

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

/** Whether each side has one re-roll in all, and not one for each attacker. */
export function rerollsOnce({ ruleset = "classic" }: Situation): boolean {
  return RULESETS[ruleset].stratagemsOnce;
}

/** The change of the row to tick for one attacker. Null while another has the only re-roll. */
export function changeInUse(
  attack: Attack,
  all: readonly Advice[],
  place: number,
): Situation | null {
  const { situation, attackers } = attack;
  const inUse = attackers.map((attacker, at) => planInUse(situation, attacker, all[at]));
  return (
    inUse[place]?.change ?? (rerollsOnce(situation) && inUse.some(Boolean) ? null : all[place].off)
  );
}

/** What each of the team must change for one to follow a plan: an only re-roll leaves the others. */
export function changesFor<T>(
  situation: Situation,
  team: readonly T[],
  attacker: T,
  change: Situation,
): [T, Situation][] {
  const off =
    "cpSaveReroll" in change
      ? { cpSaveReroll: false, rerollWeaponId: null }
      : { cpAttackReroll: null };
  const others = rerollsOnce(situation) ? team.filter((other) => other !== attacker) : [];
  return [...others.map((other): [T, Situation] => [other, off]), [attacker, change]];
}
