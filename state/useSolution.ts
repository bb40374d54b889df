import { useCallback } from "react";
import { type Solution, solveInSteps } from "../engine";
import type { Duel } from "../models/game";
import { useTask } from "./useTask";

/** Undefined only while a very large matchup is being estimated. */
export function useSolution({ situation, attacker, defender }: Duel): Solution | undefined {
  return useTask(
    useCallback(() => solveInSteps(situation, attacker, defender), [situation, attacker, defender]),
  );
}
