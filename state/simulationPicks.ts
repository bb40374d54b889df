// Edits to the lists of chosen units. They start from the picks as shown, where a joined unit has
// taken the place of its parts.
import { armiesWith } from "../analysis/armyLists";
import type { Hazard } from "../analysis/result/hazard";
import { changesFor } from "../analysis/result/rerolls";
import { type UnitPick, listAmong, unitFor } from "../analysis/simulate/picks";
import type { Cell } from "../analysis/simulate/run";
import { mainProfile, unitsOf } from "../models/army";
import type { Kind, Profile } from "../models/profile";
import { type Setup, UNTUNED, copyId, splitPickId, withSwitch } from "../models/setup";
import type { Situation } from "../models/simulation";
import { counted } from "../utils/format";
import { undoable } from "./notice";
import { startRun } from "./run";
import { armyChosen, chosen, configChanged, listed, rerollsChanged, tuned } from "./simulation";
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

/** Adds to the end. Added `atOnce`, attackers that complete an army open on an army's mode. */
export function addPicks(
  kind: Kind,
  units: readonly Pick<Profile, "id">[],
  atOnce: boolean,
): Thunk {
  return (dispatch, getState) => {
    const added = new Set(units.map(({ id }) => id));
    const ids = new Set([...idsOf(selectPicks(getState(), kind)), ...added]);
    dispatch(listed({ kind, ids: [...ids] }));
    if (kind !== "attacker" || !atOnce) return;
    const whole = armiesWith(getState().library, kind)
      .map((army) => army.units)
      .filter((all) => all.some(({ id }) => added.has(id)) && all.every(({ id }) => ids.has(id)));
    if (whole.length > 0)
      dispatch(armyChosen(whole.flat().map(({ id, points }) => ({ id, points }))));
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
    const taken = picks
      .filter((each) => each.unit.parts[0].id === unit.parts[0].id)
      .map(({ copy }) => copy);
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
  { tunings, army, sharedPool, figure, roiByWounds }: Setup,
): Thunk {
  return (dispatch, getState) => {
    const isBack = (id: string): boolean =>
      removed.has(id) && !!unitFor(unitsOf(getState().library), splitPickId(id).profileId);
    const current = new Set(idsOf(selectPicks(getState(), kind)));
    const inOrder = order.filter((id) => current.has(id) || isBack(id));
    dispatch(listed({ kind, ids: [...new Set([...inOrder, ...current])] }));
    for (const [id, tuning] of Object.entries(tunings)) {
      if (isBack(id)) dispatch(tuned({ id, tuning }));
    }
    if (army?.ids.some(isBack) && !getState().simulation.army) {
      dispatch(configChanged({ army, sharedPool, figure, roiByWounds }));
    }
  };
}

/** Takes units out of the simulation, and offers to undo it. */
export function removePicks(kind: Kind, picks: readonly UnitPick[]): Thunk {
  return (dispatch, getState) => {
    const order = idsOf(selectPicks(getState(), kind));
    const removed = new Set(idsOf(picks));
    const undo = restorePicks(kind, removed, order, getState().simulation);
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
    const list = listAmong(selectPicks(getState(), "attacker"));
    const isPooled = sharedPool && idsOf(list).includes(id);
    const team = isPooled || cell.attackerId === null ? list : [];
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
