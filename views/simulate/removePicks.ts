import type { Kind, Profile } from "../../models/profile";
import { undoable } from "../../state/notice";
import { profilesOf } from "../../state/selectors";
import { chosen, unchosen } from "../../state/simulation";
import { selectChosen } from "../../state/simulationSelectors";
import type { Thunk } from "../../state/store";
import { counted } from "../../utils/format";

const idsOf = (profiles: readonly Profile[]): string[] => profiles.map(({ id }) => id);

/** Brings back `removed` in the `order` of before; whatever has been picked since comes last. */
function restorePicks(kind: Kind, removed: string[], order: string[]): Thunk {
  return (dispatch, getState) => {
    const stored = new Set(idsOf(profilesOf(getState().library, kind)));
    const current = idsOf(profilesOf(selectChosen(getState()), kind));
    const wanted = new Set([...current, ...removed.filter((id) => stored.has(id))]);
    dispatch(unchosen({ kind, ids: current }));
    dispatch(chosen({ kind, ids: [...order.filter((id) => wanted.has(id)), ...current] }));
  };
}

/** Takes profiles out of the simulation, and offers to undo it. */
export function removePicks(kind: Kind, profiles: readonly Profile[]): Thunk {
  return (dispatch, getState) => {
    const order = idsOf(profilesOf(selectChosen(getState()), kind));
    const ids = idsOf(profiles);
    const what = ids.length === 1 ? profiles[0].name : counted(ids.length, kind);
    dispatch(unchosen({ kind, ids }));
    dispatch(undoable(`Removed ${what}`, restorePicks(kind, ids, order)));
  };
}
