import { useCallback, useState } from "react";
import type { Task } from "../../../engine";
import type { LiveTable } from "../../../analysis/game/table";
import { useLater, useSteady } from "../../../state/useLater";
import { useLatest } from "../../../state/useLatest";
import { chooseRow } from "../../../analysis/game/chips/row";
import { MAIN_CHIPS, type Subject, keyOf, modifiersThatAreOn } from "../../../analysis/game/chips/toggles";
import { worthOf } from "../../../analysis/game/chips/worth";

/** All that the row is chosen for. No tap on one of its chips changes this. */
function occasionOf(table: LiveTable, row: readonly Subject[]): string {
  const { inHand, target, attack } = table.fight;
  const shown = row.map(keyOf);
  const elsewhere = modifiersThatAreOn(table).filter((chip) => !shown.includes(keyOf(chip)));
  const units = [inHand, target].map(({ side, id, unit }) => [side, id, unit.name]);
  const { keywords } = attack.defender;
  const sizes = [inHand.attacker.models, attack.situation.woundsLost];
  return JSON.stringify([
    table.ruleset,
    units,
    inHand.phase,
    keywords,
    sizes,
    elsewhere.map(keyOf),
  ]);
}

function* worthsOf(table: LiveTable, row: readonly Subject[]): Task<Record<string, string>> {
  const worths: Record<string, string> = {};
  for (const subject of row) worths[keyOf(subject)] = yield* worthOf(table, subject);
  return worths;
}

interface Row {
  subjects: readonly Subject[];
  /** By `keyOf`. */
  worths: Partial<Record<string, string>>;
  /** The chips are still those of the last occasion. */
  choosing: boolean;
  busy: boolean;
}

const NONE: readonly Subject[] = [];

/** The chips keep their places while the player taps them, and their figures follow the card. */
export function useRow(table: LiveTable, places: number): Row {
  const [chosenFor, setChosenFor] = useState(table);
  const chosen = useLater(useCallback(() => chooseRow(chosenFor, places), [chosenFor, places]));
  const subjects = useLatest(chosen) ?? MAIN_CHIPS;
  if (table !== chosenFor && occasionOf(table, subjects) !== occasionOf(chosenFor, subjects)) {
    setChosenFor(table);
  }
  const { value = {}, fresh } = useSteady(
    useCallback(() => worthsOf(table, chosen ?? NONE), [table, chosen]),
  );
  return { subjects, worths: value, choosing: !chosen, busy: !chosen || !fresh };
}
