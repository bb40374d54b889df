import type { UnitPick } from "../../analysis/simulate/picks";
import { describeTuning } from "../../analysis/simulate/tuningWording";
import { UNTUNED } from "../../models/setup";
import { selectRuleset } from "../../state/selectors";
import { useAppSelector } from "../../state/store";

/** Gives how a pick differs from the others, in words; empty if it does not. */
export function useOwnSettings(): (pick: UnitPick) => string {
  const setup = useAppSelector((state) => state.simulation);
  const ruleset = useAppSelector(selectRuleset);
  return (pick) => {
    const tuning = setup.tunings[pick.id] ?? UNTUNED;
    const plans = [
      tuning.rerollWeaponId && "Held re-roll",
      tuning.cpAttackReroll && "Command re-roll",
    ];
    return [...describeTuning(pick, tuning, setup, ruleset), ...plans].filter(Boolean).join(", ");
  };
}
