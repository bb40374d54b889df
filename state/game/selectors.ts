import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { type LiveTable, isLive, tableOf } from "../../analysis/game/table";
import { selectRuleset } from "../selectors";
import type { RootState } from "../store";

export const selectTable = createSelector(
  [(state: RootState) => state.game, (state: RootState) => state.library, selectRuleset],
  (game, library, ruleset) => tableOf({ game, library, ruleset }),
  { memoize: lruMemoize },
);

export function selectLiveTable(state: RootState): LiveTable | null {
  const table = selectTable(state);
  return isLive(table) ? table : null;
}
