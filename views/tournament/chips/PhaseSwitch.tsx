import type { ReactNode } from "react";
import { setPhase } from "../../../analysis/game/moves/turns";
import { PHASE_NAMES } from "../../../analysis/modifierWording";
import { Segmented } from "../../../components/Segmented";
import type { GamePhase } from "../../../models/game";
import { play } from "../../../state/game";
import { useAppDispatch, useAppSelector } from "../../../state/store";

export function PhaseSwitch(): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Segmented<GamePhase>
      label="Phase"
      options={[
        ["shooting", PHASE_NAMES.shooting],
        ["melee", PHASE_NAMES.melee],
      ]}
      value={useAppSelector((state) => state.game.phase)}
      onChange={(chosen) => dispatch(play(setPhase(chosen)))}
    />
  );
}
