// Moves that read the table as it is at the tap, so that a control need not be redrawn with it.
import { play } from ".";
import { toggleOf } from "../../analysis/game/chips/rules";
import type { GameChip } from "../../analysis/game/chips/toggles";
import type { Move } from "../../analysis/game/moves";
import { followPlan } from "../../analysis/game/moves/modifiers";
import { focusFire } from "../../analysis/game/moves/picks";
import { setKeywords, switchWeapon } from "../../analysis/game/moves/units";
import type { LiveTable } from "../../analysis/game/table";
import type { Hazard } from "../../analysis/result/hazard";
import type { Situation } from "../../models/simulation";
import type { Thunk } from "../store";
import { selectLiveTable, selectTable } from "./selectors";

function playOnTable(moveFor: (table: LiveTable) => Move | undefined): Thunk {
  return (dispatch, getState) => {
    const table = selectLiveTable(getState());
    const move = table && moveFor(table);
    if (move) dispatch(play(move));
  };
}

export function tapOn(chip: GameChip): Thunk {
  return playOnTable((table) => toggleOf(table, chip)?.tap);
}

export function takeInHand(id: string): Thunk {
  return playOnTable(({ team }) =>
    focusFire(
      team.map((each) => each.id),
      id,
    ),
  );
}

export function followPlanInGame(attackerId: string, change: Situation): Thunk {
  return playOnTable((table) => followPlan(table, attackerId, change));
}

export function giveTarget(keywords: string[]): Thunk {
  return (dispatch, getState) => {
    const table = selectTable(getState());
    if (table.target) dispatch(play(setKeywords(table.target, keywords)));
  };
}

/** Puts an attacker's Hazardous profiles away for their safe ones, or takes them out again. */
export function playSafe({ avoidable, isAvoided }: Hazard): Thunk {
  return playOnTable(() => (game) => {
    for (const id of avoidable) switchWeapon(game.attacking, id, isAvoided)(game);
  });
}
