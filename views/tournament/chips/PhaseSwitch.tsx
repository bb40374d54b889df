import type { ReactNode } from "react";
import { setPhase } from "../../../analysis/game/moves/units";
import { PHASE_NAMES } from "../../../analysis/modifierWording";
import { Segmented } from "../../../components/Segmented";
import type { GamePhase, UnitRef } from "../../../models/game";
import { play } from "../../../state/game";
import { useAppDispatch } from "../../../state/store";

interface PhaseSwitchProps extends UnitRef {
  phase: GamePhase;
  /** Also offers all weapons at once. */
  withBoth?: boolean;
}

export function PhaseSwitch({ side, id, phase, withBoth }: PhaseSwitchProps): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Segmented<GamePhase>
      label="Phase"
      options={[
        ["shooting", PHASE_NAMES.shooting],
        ["melee", PHASE_NAMES.melee],
        ...(withBoth || phase === "all" ? [["all", "Both"] as const] : []),
      ]}
      value={phase}
      onChange={(chosen) => dispatch(play(setPhase({ side, id }, chosen)))}
    />
  );
}
