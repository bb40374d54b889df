// All that ranks attackers against one target, from setting each of them up once.
import type { SimConfig, Situation } from "../../models/simulation";
import { solvedBefore } from "../exact/fresh";
import { armTeam } from "../setup/arm";
import { type Wargear, aloneWith } from "../setup/matchup";
import type { AttackerInput, DefenderInput, Rng, SimResult, Solution, Task } from "../types";
import { type Groups, paceIn, paceOf } from "./pace";
import { checkIterations, playTeam } from "./simulate";
import { solveArmed, solveInSteps } from "./solve";

// Of the time, roughly. The rest goes to the exact figures.
const SIMULATED_SHARE = 0.8;

export interface Survey {
  /** As `simulate` gives them. */
  results: SimResult[];
  /** By attacker, as `solve` and `paceOf` give them. */
  alone: Solution[];
  paces: number[][];
}

function solveAlone(situation: Situation, wargear: Wargear): Task<Solution> {
  const { attacker, target, trialWork } = wargear.scene;
  const matchup = aloneWith(wargear);
  if (solvedBefore(matchup) || (!target.split && trialWork >= 0)) return solveArmed(matchup);
  // Another's Precision, or the trials of the other phase, may be what makes it too large.
  const settled = { ...attacker, situation: { ...attacker.situation, phase: wargear.phase } };
  return solveInSteps(situation, settled, target.defender);
}

/** `groups` are by attacker. */
export function* survey(
  config: Omit<SimConfig, "attackerIds" | "defenderIds">,
  attackers: readonly AttackerInput[],
  groups: readonly Groups[],
  defender: DefenderInput,
  rng: Rng,
): Task<Survey> {
  checkIterations(config);
  const team = yield* armTeam(config, attackers, defender);
  const results = yield* playTeam(config, team, rng, SIMULATED_SHARE);
  const alone: Solution[] = [];
  const paces: number[][] = [];
  for (let place = 0; place < team.length; place++) {
    const { scene } = team[place];
    alone[place] = yield* solveAlone(config, team[place]);
    paces[place] = scene.target.split
      ? paceOf(config, attackers[place], defender, groups[place])
      : paceIn(scene, groups[place]);
    yield (1 - SIMULATED_SHARE) / team.length;
  }
  return { results, alone, paces };
}
