import type { UnitPick } from "../../analysis/simulate/picks";
import { UNTUNED } from "../../models/setup";
import { selectStratagemNames } from "../../state/selectors";
import { useAppSelector } from "../../state/store";
import { describeTuning } from "../../analysis/simulate/tuningWording";

/** Gives how a pick differs from the others, in words; empty if it does not. */
export function useOwnSettings(): (pick: UnitPick) => string {
  const setup = useAppSelector((state) => state.simulation);
  const names = useAppSelector(selectStratagemNames);
  return (pick) => {
    const tuning = setup.tunings[pick.id] ?? UNTUNED;
    const plans = [
      tuning.rerollWeaponId && "Held re-roll",
      tuning.cpAttackReroll && "Command re-roll",
    ];
    return [...describeTuning(pick, tuning, setup, names), ...plans].filter(Boolean).join(", ");
  };
}
