import { createSelector } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import type { Library } from "../models/profile";
import type { SimConfig } from "../models/simulation";
import { selectAttackersById, selectDefendersById, selectRuleset } from "./selectors";
import type { RootState } from "./store";

const derive = createSelector.withTypes<RootState>();

function inOrder<T>(ids: string[], profiles: Map<string, T>): T[] {
  return ids.flatMap((id) => profiles.get(id) ?? []);
}

/** The simulation's set-up as the engine takes it. */
export const selectConfig = derive(
  [(state) => state.simulation, selectRuleset],
  (simulation, ruleset): SimConfig => ({ ...simulation, ruleset }),
);

export const selectChosen = derive(
  [
    (state) => state.simulation.attackerIds,
    (state) => state.simulation.defenderIds,
    selectAttackersById,
    selectDefendersById,
  ],
  (attackerIds, defenderIds, attackers, defenders): Library => ({
    attackers: inOrder(attackerIds, attackers),
    defenders: inOrder(defenderIds, defenders),
  }),
);

/** A modifier that was switched on and off again equals one that was never touched. */
function settingsOf({ attackerIds, defenderIds, boosts, ...rest }: SimConfig): object {
  return Object.fromEntries(Object.entries({ ...rest, ...boosts }).filter(([, value]) => value));
}

export const selectIsOutOfDate = derive(
  [(state) => state.run.last, selectConfig, selectChosen],
  (run, config, { attackers, defenders }) =>
    run !== null &&
    !(
      shallowEqual(settingsOf(run.config), settingsOf(config)) &&
      shallowEqual(run.attackers, attackers) &&
      shallowEqual(run.defenders, defenders)
    ),
);
