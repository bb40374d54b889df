import { useMemo } from "react";
import { type Run, startRun } from "../../state/run";
import { configChanged } from "../../state/simulation";
import { selectIsOutOfDate } from "../../state/simulationSelectors";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { type Detail, outcomeOfResult } from "../result/detail";
import type { Cell } from "../routes";

function detailOfCell(run: Run, { attackerId, defenderId }: Cell): Detail | null {
  const { config, attackers } = run;
  const result = run.results.find(
    (each) => each.attackerId === attackerId && each.defenderId === defenderId,
  );
  const defender = run.defenders.find(({ id }) => id === defenderId);
  if (!result || !defender) return null;
  const position = attackers.findIndex(({ id }) => id === attackerId);
  return {
    situation: config,
    attackers: position < 0 ? attackers : [attackers[position]],
    defender,
    outcome: outcomeOfResult(result, config.iterations),
    before: config.sharedPool === false ? [] : attackers.slice(0, Math.max(0, position)),
    shares: result.shares,
  };
}

/** Null when the last run has no such cell. */
export function useCellDetail(cell: Cell): Detail | null {
  const dispatch = useAppDispatch();
  const run = useAppSelector((state) => state.run.last);
  const outOfDate = useAppSelector(selectIsOutOfDate);
  const detail = useMemo(() => run && detailOfCell(run, cell), [run, cell]);
  if (!detail || outOfDate) return detail;
  return {
    ...detail,
    applyPlan: (change) => {
      dispatch(configChanged(change));
      dispatch(startRun());
    },
  };
}
