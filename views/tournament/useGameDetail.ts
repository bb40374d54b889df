import { useCallback, useMemo } from "react";
import { type Solution, type Task, solveInSteps } from "../../engine";
import type { Duel } from "../../models/game";
import { situationChanged } from "../../state/game";
import { selectDuel } from "../../state/gameSelectors";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { useTask } from "../../state/useTask";
import { type Detail, outcomeOfSolution } from "../result/detail";

function* solveDuel(duel: Duel | null): Task<Solution | null> {
  return duel && (yield* solveInSteps(duel.situation, duel.attacker, duel.defender));
}

/** Null when no pair is picked, and undefined while it is worked out. */
export function useGameDetail(): Detail | null | undefined {
  const dispatch = useAppDispatch();
  const duel = useAppSelector(selectDuel);
  const solution = useTask(useCallback(() => solveDuel(duel), [duel]));
  return useMemo(
    () =>
      duel &&
      solution && {
        situation: duel.situation,
        attackers: [duel.attacker],
        defender: duel.defender,
        outcome: outcomeOfSolution(solution),
        applyPlan: (change) => dispatch(situationChanged(change)),
      },
    [duel, solution, dispatch],
  );
}
