// What each side's command-point re-roll is worth, and where to spend it.
import type { AttackReroll, Situation } from "../../models/simulation";
import { ROUNDING } from "../maths/chances";
import { ESTIMATE_ITERATIONS, aftermathsFrom } from "../results/aftermath";
import { armTeam } from "../setup/arm";
import type { Matchup } from "../setup/matchup";
import { canRerollSave, rerollableRolls } from "../setup/rerolls";
import { rulesetOf } from "../setup/scene";
import { sharePool } from "../setup/stratagems";
import type { Volley } from "../setup/volley";
import type { AttackerInput, DefenderInput, Solution, Task, WeaponInput } from "../types";
import { lastOf } from "./solve";

export type Measure = "wipe" | "wounds";

export interface RerollPlan {
  /** Null spends the save re-roll on the first failed save. */
  weapon: WeaponInput | null;
  roll: "save" | AttackReroll["roll"];
  /** What to set in the situation to follow the plan. */
  change: Situation;
  outcome: Solution;
}

export interface RerollAdvice {
  side: "attacker" | "defender";
  /** What to set in the situation to spend no command point, and the result of that. */
  off: Situation;
  without: Solution;
  /** Empty when there is no roll to spend it on. */
  plans: RerollPlan[];
  /** The figure that plans are judged by. */
  measure: Measure;
  /** The earliest plan that no other beats by more than the noise. */
  best: RerollPlan | null;
  /** Whether `best` beats some other plan, and noise leaves no doubt that it is the best. */
  decisive: boolean;
  /** What `best` gains its side in the measure. */
  gain: number;
  /** Whether that is next to nothing, or less than the noise. */
  negligible: boolean;
  /** False when any figure is an estimate. */
  exact: boolean;
}

const NOTABLE: Record<Measure, number> = { wounds: 0.05, wipe: 0.01 };
const WIPE_IN_PLAY = 0.1;
// Many plans are compared at once, so the usual two deviations would be passed by luck too often.
const DEVIATIONS = 3;

/** The wipe chance says most where the unit could well die, and the wounds say most elsewhere. */
export function measureFor({ wipeChance }: { wipeChance: number }): Measure {
  return wipeChance >= WIPE_IN_PLAY ? "wipe" : "wounds";
}

export function figureIn(
  measure: Measure,
  figures: { wipeChance: number; meanDamage: number },
): number {
  return measure === "wipe" ? figures.wipeChance : figures.meanDamage;
}

function varianceOfEstimate(
  measure: Measure,
  { exact, wipeChance, meanDamage, damageChances }: Solution,
): number {
  if (exact) return 0;
  const variance =
    measure === "wipe"
      ? wipeChance * (1 - wipeChance)
      : damageChances.reduce((sum, chance, amount) => sum + chance * (amount - meanDamage) ** 2, 0);
  return variance / ESTIMATE_ITERATIONS;
}

/** The difference between two results that sampling or rounding alone could make. */
export function noiseBetween(measure: Measure, first: Solution, second: Solution): number {
  return (
    ROUNDING +
    DEVIATIONS * Math.sqrt(varianceOfEstimate(measure, first) + varianceOfEstimate(measure, second))
  );
}

type Verdict = Pick<RerollAdvice, "measure" | "best" | "decisive" | "gain" | "negligible">;

function judgeBy(measure: Measure, sign: number, without: Solution, plans: RerollPlan[]): Verdict {
  if (plans.length === 0)
    return { measure, best: null, decisive: false, gain: 0, negligible: true };
  const lead = (first: Solution, second: Solution): number =>
    sign * (figureIn(measure, first) - figureIn(measure, second));
  const top = plans.reduce((a, b) => (lead(b.outcome, a.outcome) > 0 ? b : a)).outcome;
  const tied = plans.filter(
    ({ outcome }) => lead(top, outcome) <= noiseBetween(measure, top, outcome),
  );
  const [best] = tied;
  const gain = lead(best.outcome, without);
  const negligible =
    gain < Math.max(NOTABLE[measure] - ROUNDING, noiseBetween(measure, best.outcome, without));
  const certain = tied.length === 1 || tied.every(({ outcome }) => outcome.exact);
  return {
    measure,
    best,
    decisive: certain && tied.length < plans.length && !negligible,
    gain,
    negligible,
  };
}

interface Spender {
  side: RerollAdvice["side"];
  off: Situation;
  options: (volleys: Volley[]) => Omit<RerollPlan, "outcome">[];
}

function* advise(
  { side, off, options }: Spender,
  situation: Situation,
  attacker: AttackerInput,
  defender: DefenderInput,
  team: readonly AttackerInput[] = [attacker],
): Task<RerollAdvice> {
  // Where there is only one such re-roll in all, the other attackers go without.
  const forOthers = rulesetOf(situation).stratagemsOnce ? off : {};
  const place = team.indexOf(attacker);
  if (place < 0) throw new RangeError("The attacker must be one of the team");
  const armed = yield* armTeam(situation, team, defender);
  const following = (change: Situation): Matchup[] =>
    sharePool(
      armed,
      armed.map(({ scene }, at) => ({
        ...scene.situation,
        ...(at === place ? change : forOthers),
      })),
    );

  const aftermaths = yield* aftermathsFrom(following(off));
  const without = lastOf(aftermaths, team);
  // No plan changes what the earlier attackers do.
  const earlier = aftermaths.slice(0, place).filter(({ exact }) => exact);
  const plans: RerollPlan[] = [];
  for (const option of options(armed[place].volleys)) {
    const outcome = lastOf(yield* aftermathsFrom(following(option.change), earlier), team);
    plans.push({ ...option, outcome });
  }

  const outcomes = [without, ...plans.map(({ outcome }) => outcome)];
  const sign = side === "attacker" ? 1 : -1;
  const byWipe =
    outcomes.some((outcome) => measureFor(outcome) === "wipe") &&
    judgeBy("wipe", sign, without, plans);
  const verdict = byWipe && !byWipe.negligible ? byWipe : judgeBy("wounds", sign, without, plans);
  return { side, off, without, plans, ...verdict, exact: outcomes.every(({ exact }) => exact) };
}

const DEFENDER: Spender = {
  side: "defender",
  off: { cpSaveReroll: false, rerollWeaponId: null },
  options: (volleys) => {
    const saveable = volleys.filter(canRerollSave).map(({ weapon }) => weapon);
    return (saveable.length > 1 ? [null, ...saveable] : saveable.map(() => null)).map((weapon) => ({
      weapon,
      roll: "save",
      change: { cpSaveReroll: true, rerollWeaponId: weapon?.id ?? null },
    }));
  },
};

const ATTACKER: Spender = {
  side: "attacker",
  off: { cpAttackReroll: null },
  options: (volleys) =>
    volleys.flatMap((volley) => {
      const { weapon } = volley;
      return rerollableRolls(volley).map((roll) => ({
        weapon,
        roll,
        change: { cpAttackReroll: { roll, weaponId: weapon.id } },
      }));
    }),
};

/** The defender's save re-roll against `attacker`. Outcomes are those of the `team` that it is in. */
export const adviseReroll = advise.bind(null, DEFENDER);

/** As `adviseReroll`, for the attacker's one re-roll. */
export const adviseAttackReroll = advise.bind(null, ATTACKER);
