import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { gridOf } from "../analysis/simulate/grid";
import { type UnitPick, picksOf } from "../analysis/simulate/picks";
import type { Inputs } from "../analysis/simulate/run";
import { rolesOf, unitsOf } from "../models/army";
import { type Kind, hasMeleeWeapon } from "../models/profile";
import { IDS_KEY, type Tuning, UNTUNED, sameTuning } from "../models/setup";
import type { Phase } from "../models/simulation";
import { selectMissingKind, selectRuleset } from "./selectors";
import type { RootState } from "./store";

const derive = createSelector.withTypes<RootState>();

function pickSelector(kind: Kind): (state: RootState) => UnitPick[] {
  return derive(
    [
      (state) => state.library,
      (state) => state.simulation[IDS_KEY[kind]],
      (state) => state.simulation.tunings,
    ],
    (library, ids, tunings) => picksOf(unitsOf(library), kind, ids, tunings),
  );
}

const PICKS = { attacker: pickSelector("attacker"), defender: pickSelector("defender") };

export function selectPicks(state: RootState, kind: Kind): UnitPick[] {
  return PICKS[kind](state);
}

/** The kind that Simulate has nothing of. Standard targets need no profile. */
export function selectLackingKind(state: RootState): Kind | null {
  const missing = selectMissingKind(state);
  return missing === "defender" && PICKS.defender(state).length > 0 ? null : missing;
}

export function selectTuning({ simulation }: RootState, id: string): Tuning {
  return simulation.tunings[id] ?? UNTUNED;
}

export function selectPairs(state: RootState): number {
  return PICKS.attacker(state).length * PICKS.defender(state).length;
}

export const selectHasMelee = derive([(state) => state.library.attackers], (attackers) =>
  attackers.some(hasMeleeWeapon),
);

/** With no melee weapon there is no phase to choose, and every weapon and stratagem counts. */
function selectPhase(state: RootState): Phase {
  const { phase } = state.simulation;
  return phase === "stronger" && !selectHasMelee(state) ? "all" : phase;
}

/** How a run is made, apart from its units and their modifiers. */
export const selectConfig = derive(
  [(state) => state.simulation, selectRuleset, selectPhase],
  ({ sharedPool, iterations, seed }, ruleset, phase): Inputs["config"] => ({
    ruleset,
    phase,
    sharedPool,
    iterations,
    seed,
  }),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectInputs = derive(
  [
    selectConfig,
    (state) => state.simulation.modifiers,
    (state) => state.simulation.abilities,
    (state) => state.simulation.tunings,
    PICKS.attacker,
    PICKS.defender,
  ],
  (config, modifiers, abilities, tunings, attackers, defenders): Inputs => ({
    config,
    modifiers,
    abilities,
    phase: config.phase,
    tunings,
    attackers,
    defenders,
  }),
);

function sameInputs(first: Inputs, second: Inputs): boolean {
  const profilesIn = ({ unit, original }: UnitPick) => [
    // A resized squad is made anew with each library, from its original and its tuning.
    ...[original.parts[0], ...unit.parts.slice(1)].flatMap(rolesOf),
    ...unit.rules.map(({ rule }) => rule),
  ];
  const samePick = (one: UnitPick, other: UnitPick): boolean =>
    one.id === other.id &&
    (one.unit === other.unit || shallowEqual(profilesIn(one), profilesIn(other))) &&
    sameTuning(first.tunings[one.id] ?? UNTUNED, second.tunings[one.id] ?? UNTUNED);
  return (
    shallowEqual(first.config, second.config) &&
    shallowEqual(first.modifiers, second.modifiers) &&
    shallowEqual(first.abilities, second.abilities) &&
    (["attackers", "defenders"] as const).every(
      (side) =>
        first[side].length === second[side].length &&
        first[side].every((pick, at) => samePick(pick, second[side][at])),
    )
  );
}

export const selectIsOutOfDate = derive(
  [(state) => state.run.last, selectInputs],
  (run, inputs) => run !== null && !sameInputs(run.inputs, inputs),
);

export const selectGrid = derive(
  [
    (state) => state.run.last,
    (state) => state.simulation.figure,
    (state) => state.simulation.roiByWounds,
  ],
  (run, figure, roiByWounds) => run && gridOf(run, { figure, roiByWounds }),
);
