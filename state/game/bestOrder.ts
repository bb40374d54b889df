import { play } from ".";
import { focusFire } from "../../analysis/game/moves/picks";
import { bestOrder } from "../../engine";
import { failed, succeeded } from "../notice";
import { runInSlices } from "../scheduler";
import type { Thunk } from "../store";
import { selectLiveTable } from "./selectors";

/** Gives up if the table changes meanwhile. */
export function findBestOrder(): Thunk<Promise<void>> {
  return (dispatch, getState) =>
    new Promise((finished) => {
      const table = selectLiveTable(getState());
      if (!table) return finished();
      const { attack, fighters } = table.fight;
      const hasChanged = (): boolean => selectLiveTable(getState()) !== table;
      const cancel = runInSlices(bestOrder(attack.situation, attack.attackers, attack.defender), {
        onProgress: () => hasChanged() && finished(cancel()),
        onDone: (order) => {
          const ids = order.map((attacker) => fighters[attack.attackers.indexOf(attacker)].id);
          if (order === attack.attackers) dispatch(succeeded("No other order does better"));
          else if (!hasChanged()) dispatch(play(focusFire(ids)));
          finished();
        },
        onError: (error) => finished(void dispatch(failed("No order was found", error))),
      });
    });
}
