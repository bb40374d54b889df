import { useCallback, useState } from "react";
import { chooseRow, occasionOf } from "../../../analysis/game/chips/row";
import { MAIN_CHIPS, type GameChip } from "../../../analysis/game/chips/toggles";
import { worthsOf } from "../../../analysis/game/chips/worth";
import type { LiveTable } from "../../../analysis/game/table";
import { useLater, useSteady } from "../../../state/useLater";
import { useLatest } from "../../../state/useLatest";

interface Row {
  chips: readonly GameChip[];
  /** By `keyOf`. */
  worths: Partial<Record<string, string>>;
  /** The chips are still those of the last occasion. */
  choosing: boolean;
  busy: boolean;
}

const NONE: readonly GameChip[] = [];

/** The chips keep their places while the player taps them, and their figures follow the card. */
export function useRow(table: LiveTable, places: number): Row {
  const [chosenFor, setChosenFor] = useState(table);
  const chosen = useLater(useCallback(() => chooseRow(chosenFor, places), [chosenFor, places]));
  const chips = useLatest(chosen) ?? MAIN_CHIPS;
  if (table !== chosenFor && occasionOf(table, chips) !== occasionOf(chosenFor, chips)) {
    setChosenFor(table);
  }
  const { value = {}, fresh } = useSteady(
    useCallback(() => worthsOf(table, chosen ?? NONE), [table, chosen]),
  );
  return { chips, worths: value, choosing: !chosen, busy: !chosen || !fresh };
}
