// One cell of the grid as Result Detail shows it.
import { replyOf } from "../attack";
import { MOST_LISTED } from "../result/breakdown";
import { type Detail, leftOutIn, outcomeOfResult } from "../result/detail";
import { hazardsOf } from "../result/hazard";
import { teamAt } from "./pool";
import type { Cell, Run } from "./run";

/** Null when the run has no such cell. */
export function detailOfCell(run: Run, { attackerId, defenderId }: Cell): Detail | null {
  const { config } = run.inputs;
  const column = run.columns.find(({ id }) => id === defenderId);
  const place = column?.results.findIndex((each) => each.attackerId === attackerId) ?? -1;
  if (!column || place < 0) return null;
  const { attack, results } = column;
  const result = results[place];
  const combined = attackerId === null;
  const { rows, attackers, before } = teamAt(run, column, place);
  return {
    ...attack,
    attackers,
    outcome: outcomeOfResult(result, config.iterations),
    before,
    shares: result.shares,
    hazards: hazardsOf(
      rows.slice(0, MOST_LISTED),
      rows.map(({ profile }) => profile),
      result,
    ),
    leftOut: leftOutIn(rows.slice(0, MOST_LISTED), column),
    // Of several attackers, none is the one that the survivors would strike.
    reply: combined ? null : replyOf(rows[0], column, config.ruleset),
  };
}
