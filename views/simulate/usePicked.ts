import { mainProfile } from "../../models/army";
import type { UnitPick } from "../../analysis/simulate/picks";
import type { Kind, Profile } from "../../models/profile";
import { listed } from "../../state/simulation";
import { selectPicks } from "../../state/simulationSelectors";
import { useAppDispatch, useAppSelector } from "../../state/store";

/** These take profiles from a list of units, where a joined unit stands in for its parts. */
interface Picked {
  picks: UnitPick[];
  /** With their copies. */
  picksAmong: (units: readonly Profile[]) => UnitPick[];
  missingAmong: (units: readonly Profile[]) => Profile[];
  add: (units: readonly Profile[]) => void;
}

function byUnit(picks: readonly UnitPick[]): Map<string | undefined, UnitPick[]> {
  const lists = new Map<string | undefined, UnitPick[]>();
  for (const pick of picks) {
    const id = mainProfile(pick.unit, pick.kind)?.id;
    lists.set(id, [...(lists.get(id) ?? []), pick]);
  }
  return lists;
}

export function usePicked(kind: Kind): Picked {
  const dispatch = useAppDispatch();
  const picks = useAppSelector((state) => selectPicks(state, kind));
  const lists = byUnit(picks);
  return {
    picks,
    picksAmong: (units) => units.flatMap(({ id }) => lists.get(id) ?? []),
    missingAmong: (units) => units.filter(({ id }) => !lists.has(id)),
    add: (units) => void dispatch(listed({ kind, ids: [...picks, ...units].map(({ id }) => id) })),
  };
}
