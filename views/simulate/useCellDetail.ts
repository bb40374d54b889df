import { useMemo } from "react";
import { leftOutOf } from "../../models/army/leftOut";
import { situationFor } from "../../models/attack";
import { rerollsOnce, withSpentRerolls } from "../../state/rerolls";
import { selectIsCurrent, startRun } from "../../state/run";
import { applyPlan } from "../../state/simulationPicks";
import { useAppDispatch, useAppSelector } from "../../state/store";
import type { Run } from "../../analysis/simulate/run";
import { MOST_LISTED } from "../../analysis/result/breakdown";
import { type Detail, outcomeOfResult, replyOf } from "../../analysis/result/detail";
import type { Cell } from "../routes";

/** Whether the cell comes from a pool in which each side has one re-roll in all. */
function sharesRerolls({ inputs: { config } }: Run, { attackerId }: Cell): boolean {
  return rerollsOnce(config) && (config.sharedPool || attackerId === null);
}

function detailOfCell(run: Run, cell: Cell): Detail | null {
  const { attackerId, defenderId } = cell;
  const { config } = run.inputs;
  const column = run.columns.find(({ id }) => id === defenderId);
  const place = column?.results.findIndex((each) => each.attackerId === attackerId) ?? -1;
  if (!column || place < 0) return null;
  const result = column.results[place];
  const combined = attackerId === null;
  const rows = combined ? run.rows : [run.rows[place]];
  const attack = {
    situation: { ...config, ...column.situation },
    attackers: column.attackers,
    defender: column.profile,
  };
  const team = sharesRerolls(run, cell) ? withSpentRerolls(attack) : attack.attackers;
  return {
    ...attack,
    attackers: combined ? team : [team[place]],
    outcome: outcomeOfResult(result, config.iterations),
    before: config.sharedPool && !combined ? team.slice(0, place) : [],
    shares: result.shares,
    leftOut: [...rows.slice(0, MOST_LISTED), column].flatMap(({ unit, kind, overlay }) =>
      leftOutOf(unit, kind, overlay),
    ),
    // Of several attackers, none is the one that the survivors would strike.
    reply: combined ? null : replyOf(rows[0], column, config.ruleset),
  };
}

/** Null when the last run has no such cell. */
export function useCellDetail(cell: Cell): Detail | null {
  const dispatch = useAppDispatch();
  const run = useAppSelector((state) => state.run.last);
  const current = useAppSelector(selectIsCurrent);
  const detail = useMemo(() => run && detailOfCell(run, cell), [run, cell]);
  if (!run || !detail || !current) return detail;
  return {
    ...detail,
    applyPlan: (plan, attacker) => {
      // Going without takes the one re-roll from nobody else.
      const now = situationFor(detail.situation, attacker);
      const key = "cpSaveReroll" in plan ? "cpSaveReroll" : "cpAttackReroll";
      if (!plan[key] && !now[key]) return;
      dispatch(applyPlan({ id: attacker.id, plan, only: sharesRerolls(run, cell) }));
      dispatch(startRun("refresh"));
    },
  };
}
