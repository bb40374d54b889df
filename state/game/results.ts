// What follows the dice: casualties, having attacked, and the plan's next line.
import { gameChanged, play } from ".";
import { type Move, after } from "../../analysis/game/moves";
import { markAttacked } from "../../analysis/game/moves/attacks";
import { picksIn } from "../../analysis/game/moves/picks";
import { takeCasualties } from "../../analysis/game/moves/units";
import { describeResult } from "../../analysis/game/pickWording";
import { nextLine } from "../../analysis/plan/moves";
import { planOf } from "../../analysis/plan/plan";
import type { Fielded } from "../../models/game";
import { failed } from "../notice";
import { runInSlices } from "../scheduler";
import type { Thunk } from "../store";
import { selectTable } from "./selectors";

/** Puts the new plan's first line on the card, unless the player has moved on meanwhile. */
function goOnWithPlan(): Thunk {
  return (dispatch, getState) => {
    const table = selectTable(getState());
    const hasChanged = (): boolean => selectTable(getState()) !== table;
    const cancel = runInSlices(planOf(table), {
      onProgress: () => hasChanged() && cancel(),
      onDone: (plan) => {
        const next = nextLine(plan, table);
        // Undo takes back the result and this step together, so its banner stays.
        if (next && !hasChanged()) dispatch(gameChanged(after(table.game, next)));
      },
      onError: (error) => dispatch(failed("The next attack could not be planned", error)),
    });
  };
}

/** Records what `target` has lost, and with `attackerId` that this attacker has attacked. */
export function enterResult(
  target: Fielded,
  woundsLost: number[],
  attackerId: string | null,
): Thunk {
  return (dispatch, getState) => {
    const { fight, game } = selectTable(getState());
    const fighter = fight?.fighters.find(
      ({ id, hasAttacked }) => id === attackerId && !hasAttacked,
    );
    const move: Move = (draft) => {
      takeCasualties(target, woundsLost)(draft);
      if (fight && fighter) markAttacked(fight, fighter)(draft);
    };
    dispatch(play(move, describeResult(target, woundsLost, fighter)));
    if (fighter && picksIn(game).planned) dispatch(goOnWithPlan());
  };
}
