// What the sheet of a game's quick unit opens on.
import { type Side, ledgerOf, schemaOfQuick, sideOf } from "../../models/game";
import { freeName, nameKey } from "../../models/names";
import type { Draft, Kind } from "../../models/profile";
import { usualUnit } from "../quick/calculation";
import { ROLE_NAMES } from "./sides";
import { type Table, pickedAs, quickUnitOf } from "./table";

/** With `editing`, the picked quick unit under its id. Otherwise a new one with a free name. */
export function openingOn(
  table: Table,
  role: Kind,
  editing: boolean,
): { side: Side; id?: string; unit: Draft } {
  const side = sideOf(table.game, role);
  const picked = editing ? pickedAs(table, role) : undefined;
  const known = picked && quickUnitOf(table, picked);
  if (known) return { side, id: known.id, unit: schemaOfQuick(known).parse(known.record) };
  const taken = new Set(ledgerOf(table.game, side).quick.map(({ record }) => nameKey(record.name)));
  return { side, unit: usualUnit(role, freeName(`Quick ${ROLE_NAMES[role]}`, taken)) };
}
