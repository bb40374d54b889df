// What the target's survivors do back in melee, over every state that the attack can leave.
import type { Situation } from "../../models/simulation";
import { aftermathsOf } from "../results/aftermath";
import { addLoss, noLosses } from "../results/figures";
import { type Rolled, addUp } from "../results/rolled";
import { addStages } from "../results/tally";
import { targetFor } from "../setup/arm";
import { isDead, woundsLostByLine } from "../target/states";
import type { AttackerInput, DefenderInput, Solution, Task } from "../types";
import { solutionFrom } from "./solve";

export interface Reply {
  /** The circumstances of the fight back, with the victim's casualties. The phase is melee. */
  situation: Situation;
  /** The target as an attacker, from the wounds that each of its stat lines has lost. */
  survivors: (woundsLost: number[]) => AttackerInput | null;
  /** The attacker as a defender. */
  victim: DefenderInput;
}

/** A wipe is the loss of the victim. The result has no ROI, `played` or stages by weapon. */
export function* fightBack(
  situation: Situation,
  attackers: readonly AttackerInput[],
  defender: DefenderInput,
  reply: Reply,
): Task<Solution> {
  const [attack] = (yield* aftermathsOf(situation, attackers, defender)).slice(-1);
  const fighters = new Map<string, { attacker: AttackerInput | null; chance: number }>();
  for (const [at, state] of attack.states.entries()) {
    const dead = isDead(attack.target, state);
    const attacker = dead ? null : reply.survivors(woundsLostByLine(attack.target, state));
    // Many states leave the same models standing.
    const key = JSON.stringify(attacker);
    fighters.set(key, { attacker, chance: attack.chances[at] + (fighters.get(key)?.chance ?? 0) });
    yield 0;
  }

  const melee: Situation = { ...reply.situation, phase: "melee" };
  const losses = noLosses(targetFor(melee, [], reply.victim), 0);
  const rolled: Rolled = { ...addUp([]), phase: "melee" };
  let { exact } = attack;
  let reachesEnd = false;
  for (const { attacker, chance } of fighters.values()) {
    if (!attacker) {
      addLoss(losses, 0, 0, chance);
      continue;
    }
    const [after] = yield* aftermathsOf(melee, [attacker], reply.victim);
    // The same stat lines, but Precision can number their states differently.
    losses.target = after.target;
    after.states.forEach((state, at) => addLoss(losses, 0, state, chance * after.chances[at]));
    addStages(rolled.stageMeans, after.rolled.stageMeans, chance);
    exact &&= after.exact;
    reachesEnd ||= isDead(after.target, after.furthest);
  }
  return solutionFrom(losses, { whole: 1, rolled, points: null, reachesEnd }, exact);
}
