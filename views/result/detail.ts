// What Result Detail shows, from either of its sources.
import { ESTIMATE_ITERATIONS, type Solution } from "../../engine";
import type { Duel } from "../../models/game";
import type { Attacker, Defender } from "../../models/profile";
import type { Situation } from "../../models/simulation";
import type { Run } from "../../state/run";
import { toChances } from "../../utils/distribution";
import type { Outcome } from "../../utils/resultWording";
import type { Cell } from "../routes";

export interface Detail {
  situation: Situation;
  /** Null for a combined cell. */
  attacker: Attacker | null;
  defender: Defender;
  outcome: Outcome;
  /** How many attackers have had their turn at the unit before this one. */
  attackersBefore: number;
  /** For a combined cell, each attacker's mean wounds. */
  shares: { name: string; wounds: number }[];
}

export function detailOfCell(run: Run, { attackerId, defenderId }: Cell): Detail | null {
  const { config, attackers } = run;
  const result = run.results.find(
    (each) => each.attackerId === attackerId && each.defenderId === defenderId,
  );
  const defender = run.defenders.find(({ id }) => id === defenderId);
  if (!result || !defender) return null;
  const position = attackers.findIndex(({ id }) => id === attackerId);
  const { iterations } = config;
  return {
    situation: config,
    attacker: attackers[position] ?? null,
    defender,
    outcome: {
      ...result,
      iterations,
      damageChances: toChances(result.damageHistogram, iterations),
      slainChances: toChances(result.slainHistogram, iterations),
    },
    attackersBefore: config.sharedPool === false ? 0 : Math.max(0, position),
    shares: result.shares?.map((wounds, index) => ({ name: attackers[index].name, wounds })) ?? [],
  };
}

export function detailOfDuel(duel: Duel, solution: Solution): Detail {
  const outcome = { ...solution, iterations: solution.exact ? null : ESTIMATE_ITERATIONS };
  return { ...duel, outcome, attackersBefore: 0, shares: [] };
}
