import type { ReactNode } from "react";
import { Segmented } from "../../../components/Segmented";
import type { GamePhase, UnitRef } from "../../../models/game";
import { play } from "../../../state/game";
import type { Fighter } from "../../../analysis/game/table";
import { setPhase } from "../../../analysis/game/moves/units";
import { useAppDispatch } from "../../../state/store";
import { PHASE_NAMES } from "../../../analysis/modifierWording";

/** A unit whose weapons are all of the kind in play has nothing to switch to. */
export function hasOtherPhase({ attacker, phase }: Fighter): boolean {
  const kindInPlay = { shooting: "ranged", melee: "melee", all: null }[phase];
  return attacker.weapons.some(({ kind }) => kind !== kindInPlay);
}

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
