import type { UnitPick } from "../../analysis/simulate/picks";
import { mainProfile } from "../../models/army";
import type { Kind, Profile } from "../../models/profile";
import { addPicks } from "../../state/simulationPicks";
import { selectPicks } from "../../state/simulationSelectors";
import { useAppDispatch, useAppSelector } from "../../state/store";

type Listed = Pick<Profile, "id">;

/** These take profiles from a list of units, where a joined unit stands in for its parts. */
interface Picked {
  picks: UnitPick[];
  /** With their copies. */
  picksAmong: (units: readonly Listed[]) => UnitPick[];
  missingAmong: <T extends Listed>(units: readonly T[]) => T[];
  add: (units: readonly Listed[], atOnce?: boolean) => void;
}

function byUnit(picks: readonly UnitPick[]): Map<string | undefined, UnitPick[]> {
  const lists = new Map<string | undefined, UnitPick[]>();
  for (const pick of picks) {
    const id = mainProfile(pick.original, pick.kind)?.id;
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
    add: (units, atOnce = units.length > 1) => dispatch(addPicks(kind, units, atOnce)),
  };
}
