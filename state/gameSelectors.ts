import { createSelector } from "@reduxjs/toolkit";
import { type Game, QUICK_TARGET_ID, duelOf, quickTarget } from "../models/game";
import type { Situation } from "../models/simulation";
import { selectAttackersById, selectDefendersById, selectRuleset } from "./selectors";
import type { RootState } from "./store";

const derive = createSelector.withTypes<RootState>();

export const selectQuickTarget = derive([(state) => state.game.quickStats], quickTarget);

export function selectPickedAttacker(state: RootState) {
  return selectAttackersById(state).get(state.game.picked.attacker ?? "");
}

export function selectPickedDefender(state: RootState) {
  const id = state.game.picked.defender ?? "";
  return id === QUICK_TARGET_ID ? selectQuickTarget(state) : selectDefendersById(state).get(id);
}

/** The game under the app's rule set. */
export const selectGame = derive([(state) => state.game, selectRuleset], (game, ruleset): Game => ({
  ...game,
  situation: { ...game.situation, ruleset },
}));

export const selectDuel = derive(
  [selectGame, selectPickedAttacker, selectPickedDefender],
  (game, attacker, defender) => (attacker && defender ? duelOf(game, attacker, defender) : null),
);

export function selectSituation(state: RootState): Situation {
  return selectDuel(state)?.situation ?? selectGame(state).situation;
}
