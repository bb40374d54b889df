import type { Situation } from "../models/simulation";
import { ROUNDING } from "./figures";
import { compileMatchup } from "./matchup";
import { solveInSteps } from "./solve";
import type { AttackerInput, DefenderInput, Solution, Task, WeaponInput } from "./types";

export interface RerollPlan {
  /** The weapon that the re-roll is held for; null spends it on the first failed save. */
  weapon: WeaponInput | null;
  outcome: Solution;
}

export interface RerollAdvice {
  without: Solution;
  /** Empty when no save can be rolled. */
  plans: RerollPlan[];
  /** The plan that loses the defender the fewest wounds; the earliest of equals. */
  best: RerollPlan | null;
  /** Whether even the best plan changes next to nothing. */
  negligible: boolean;
}

const NOTABLE_WOUNDS = 0.05;
const NOTABLE_WIPE_CHANCE = 0.01;

/** What the command-point save re-roll is worth to the defender, and when to spend it. */
export function* adviseReroll(
  situation: Situation,
  attacker: AttackerInput,
  defender: DefenderInput,
): Task<RerollAdvice> {
  const off = { ...situation, cpSaveReroll: false, rerollWeaponId: null };
  const without = yield* solveInSteps(off, attacker, defender);
  const saveable = compileMatchup(off, attacker, defender)
    .volleys.filter(({ hit, wound, save }) => save.needs && (wound.saveable > 0 || hit.lethal))
    .map((volley) => volley.weapon);
  const choices = saveable.length > 1 ? [null, ...saveable] : saveable.map(() => null);

  const plans: RerollPlan[] = [];
  let best: RerollPlan | null = null;
  for (const weapon of choices) {
    const on = { ...situation, cpSaveReroll: true, rerollWeaponId: weapon?.id ?? null };
    const plan = { weapon, outcome: yield* solveInSteps(on, attacker, defender) };
    plans.push(plan);
    if (!best || plan.outcome.meanDamage < best.outcome.meanDamage - ROUNDING) best = plan;
  }
  const negligible =
    !best ||
    (without.meanDamage - best.outcome.meanDamage < NOTABLE_WOUNDS &&
      without.wipeChance - best.outcome.wipeChance < NOTABLE_WIPE_CHANCE);
  return { without, plans, best, negligible };
}
