// How many of one attacker it takes to be fairly sure of a wipe.
import type { Situation } from "../../models/simulation";
import { ROUNDING } from "../maths/chances";
import type { AttackerInput, DefenderInput, Solution, Task } from "../types";
import { solveRunning } from "./solve";

const CONFIDENCE = 0.8;
// Each try starts again from one copy, so small answers, which most are, cost little.
const TRIES = [1, 3, 8, 20];

export interface Copies {
  /** The wipe chance that counts as enough. */
  confidence: number;
  enough: boolean;
  /** The results of 1, 2… copies, up to the first that is enough or the most that are tried. */
  results: Solution[];
}

/** The copies attack in turn, as they would in one shared pool. */
export function* copiesToWipe(
  situation: Situation,
  attacker: AttackerInput,
  defender: DefenderInput,
): Task<Copies> {
  let results: Solution[] = [];
  for (const count of TRIES) {
    const copies = Array.from({ length: count }, () => attacker);
    results = yield* solveRunning(situation, copies, defender);
    const first = results.findIndex(({ wipeChance }) => wipeChance >= CONFIDENCE - ROUNDING);
    if (first >= 0)
      return { confidence: CONFIDENCE, enough: true, results: results.slice(0, first + 1) };
  }
  return { confidence: CONFIDENCE, enough: false, results };
}
