import { useCallback, useState } from "react";
import { chooseRow, occasionOf } from "../../../analysis/game/chips/row";
import type { GameChip } from "../../../analysis/game/chips/toggles";
import { worthsOf } from "../../../analysis/game/chips/worth";
import type { LiveTable } from "../../../analysis/game/table";
import { useSteady } from "../../../state/useLater";

interface Row {
  chips: readonly GameChip[];
  /** By `keyOf`. */
  worths: Partial<Record<string, string>>;
  busy: boolean;
}

/** The chips stay while the player taps them, and their figures follow the card. */
export function useRow(table: LiveTable, places: number): Row {
  const [last, setLast] = useState(() => ({ table, places, chips: chooseRow(table, places) }));
  const { chips } = last;
  if (
    places !== last.places ||
    (table !== last.table && occasionOf(table, chips) !== occasionOf(last.table, chips))
  ) {
    setLast({ table, places, chips: chooseRow(table, places, chips) });
  }
  const { value = {}, fresh } = useSteady(
    useCallback(() => worthsOf(table, chips), [table, chips]),
  );
  return { chips, worths: value, busy: !fresh };
}
