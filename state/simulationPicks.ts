// Edits to the lists of chosen units. They start from the picks as shown, where a joined unit has
// taken the place of its parts.
import type { Hazard } from "../analysis/result/hazard";
import { changesFor } from "../analysis/result/rerolls";
import type { UnitPick } from "../analysis/simulate/picks";
import type { Cell } from "../analysis/simulate/run";
import { mainProfile, unitsOf } from "../models/army";
import type { Kind } from "../models/profile";
import { type Setup, UNTUNED, copyId, splitPickId, withSwitch } from "../models/setup";
import type { Situation } from "../models/simulation";
import { counted } from "../utils/format";
import { undoable } from "./notice";
import { startRun } from "./run";
import { selectProfile } from "./selectors";
import { chosen, configChanged, listed, rerollsChanged, tuned } from "./simulation";
import { selectConfig, selectPicks, selectTuning } from "./simulationSelectors";
import type { Thunk } from "./store";

const idsOf = (picks: readonly UnitPick[]): string[] => picks.map(({ id }) => id);

/** A leader is loaded as its squad, which then stays if the leader goes. */
export function loadUnit(kind: Kind, profileId: string): Thunk {
  return (dispatch, getState) => {
    const unit = unitsOf(getState().library).unitOf(profileId);
    dispatch(chosen({ kind, ids: [(unit && mainProfile(unit, kind)?.id) ?? profileId] }));
  };
}

export function movePick(kind: Kind, from: number, to: number): Thunk {
  return (dispatch, getState) => {
    const ids = idsOf(selectPicks(getState(), kind));
    ids.splice(to, 0, ...ids.splice(from, 1));
    dispatch(listed({ kind, ids }));
  };
}

/** Adds the unit again, next to itself and with the same settings. Gives the copy's id. */
export function copyPick({ id, kind, unit }: UnitPick): Thunk<string> {
  return (dispatch, getState) => {
    const picks = selectPicks(getState(), kind);
    const taken = picks.filter((each) => each.unit === unit).map(({ copy }) => copy);
    const added = copyId(splitPickId(id).profileId, Math.max(0, ...taken) + 1);
    const ids = idsOf(picks).flatMap((each) => (each === id ? [id, added] : each));
    dispatch(listed({ kind, ids }));
    dispatch(tuned({ id: added, tuning: selectTuning(getState(), id) }));
    return added;
  };
}

/** Takes back all of a unit's own settings, and offers to undo it. */
export function resetPick({ id, name }: UnitPick): Thunk {
  return (dispatch, getState) => {
    const undo = tuned({ id, tuning: selectTuning(getState(), id) });
    dispatch(tuned({ id, tuning: UNTUNED }));
    dispatch(undoable(`Reset ${name}`, undo));
  };
}

/** Brings back `removed` in the `order` of before; whatever has been picked since comes last. */
function restorePicks(
  kind: Kind,
  removed: ReadonlySet<string>,
  order: string[],
  tunings: Setup["tunings"],
): Thunk {
  return (dispatch, getState) => {
    const isBack = (id: string): boolean =>
      removed.has(id) && selectProfile(getState(), splitPickId(id).profileId) !== undefined;
    const current = new Set(idsOf(selectPicks(getState(), kind)));
    const inOrder = order.filter((id) => current.has(id) || isBack(id));
    dispatch(listed({ kind, ids: [...new Set([...inOrder, ...current])] }));
    for (const [id, tuning] of Object.entries(tunings)) {
      if (isBack(id)) dispatch(tuned({ id, tuning }));
    }
  };
}

/** Takes units out of the simulation, and offers to undo it. */
export function removePicks(kind: Kind, picks: readonly UnitPick[]): Thunk {
  return (dispatch, getState) => {
    const order = idsOf(selectPicks(getState(), kind));
    const removed = new Set(idsOf(picks));
    const undo = restorePicks(kind, removed, order, getState().simulation.tunings);
    const what = picks.length === 1 ? picks[0].name : counted(picks.length, kind);
    dispatch(listed({ kind, ids: order.filter((id) => !removed.has(id)) }));
    dispatch(undoable(`Removed ${what}`, undo));
  };
}

/** Clears a unit's tick. Undo is offered only where a second tap would not bring everything back. */
export function untick(kind: Kind, picks: readonly UnitPick[]): Thunk {
  return (dispatch, getState) => {
    const [{ id }] = picks;
    if (picks.length > 1 || selectTuning(getState(), id) !== UNTUNED) {
      return dispatch(removePicks(kind, picks));
    }
    const ids = idsOf(selectPicks(getState(), kind)).filter((each) => each !== id);
    dispatch(listed({ kind, ids }));
  };
}

/** Offers Undo where the plan takes the save re-roll from all the other attackers. */
export function followPlanIn(cell: Cell, id: string, change: Situation): Thunk {
  return (dispatch, getState) => {
    const { modifiers, tunings, sharedPool } = getState().simulation;
    const team = sharedPool || cell.attackerId === null ? selectPicks(getState(), "attacker") : [];
    dispatch(rerollsChanged(changesFor(selectConfig(getState()), idsOf(team), id, change)));
    dispatch(startRun("refresh"));
    if (getState().simulation.modifiers.length === modifiers.length) return;
    dispatch(undoable("Save re-roll is off for the others", configChanged({ modifiers, tunings })));
  };
}

/** Puts an attacker's Hazardous profiles away for their safe ones, or takes them out again. */
export function playSafeIn({ attackerId: id, avoidable, isAvoided }: Hazard): Thunk {
  return (dispatch, getState) => {
    const tuning = avoidable.reduce(
      (own, key) => withSwitch(own, key, isAvoided, true),
      selectTuning(getState(), id),
    );
    dispatch(tuned({ id, tuning }));
    dispatch(startRun("refresh"));
  };
}
