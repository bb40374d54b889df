import type { UnitPick } from "../../models/picks";
import { UNTUNED } from "../../models/setup";
import { useAppSelector } from "../../state/store";
import { describeTuning } from "../../utils/tuningWording";
import { useStratagemNames } from "./useStratagemNames";

/** Gives how a pick differs from the others, in words; empty if it does not. */
export function useOwnSettings(): (pick: UnitPick) => string {
  const setup = useAppSelector((state) => state.simulation);
  const names = useStratagemNames();
  return (pick) => {
    const tuning = setup.tunings[pick.id] ?? UNTUNED;
    const plans = [
      tuning.rerollWeaponId && "Held re-roll",
      tuning.cpAttackReroll && "Command re-roll",
    ];
    return [...describeTuning(pick, tuning, setup, names), ...plans].filter(Boolean).join(", ");
  };
}
