import type { SQLiteDatabase } from "expo-sqlite";
import { type ArmyRecord, type LibraryChange, armyRecordSchema } from "../models/army/record";
import { hashOf } from "../models/hash";
import { type SetAside, setAsideOf } from "./profiles";
import { salvaged } from "./salvage";
import { DAMAGED, soundnessCheck } from "./soundness";
import { inTransaction, parsed, run, writeRows } from "./sql";

export async function writeArmyRecords(
  connection: SQLiteDatabase,
  { armyRecords = [], deleteRecordIds = [] }: LibraryChange,
): Promise<void> {
  for (const id of deleteRecordIds) await run(connection, "DELETE FROM armies WHERE id = ?", [id]);
  for (const record of armyRecords) {
    const values = [record.id, JSON.stringify(record)];
    await run(connection, "INSERT OR REPLACE INTO armies (id, body) VALUES (?, ?)", values);
  }
}

export interface StoredRecords {
  armyRecords: ArmyRecord[];
  /** The damaged ones as they were stored. What is sound of each is among `armyRecords`. */
  setAside: SetAside[];
}

/** Writes nothing. `repairs` would leave only sound records in the table. */
export async function rescueArmyRecords(
  connection: SQLiteDatabase,
): Promise<StoredRecords & { repairs: LibraryChange }> {
  const rows = await connection.getAllAsync<{ id: string; body: string }>(
    "SELECT id, CAST(body AS TEXT) AS body FROM armies",
  );
  const check = rows.length > 0 ? soundnessCheck(armyRecordSchema) : () => DAMAGED;
  const sound: ArmyRecord[] = [];
  const damaged = rows.filter(({ id, body }) => {
    const record = parsed(body) as ArmyRecord | undefined;
    const isSound = record?.id === id && check(record) !== DAMAGED;
    if (isSound) sound.push(record);
    return !isSound;
  });
  const mended = damaged.flatMap(({ id, body }) => salvaged(id, body) ?? []);
  return {
    armyRecords: [...sound, ...mended],
    setAside: damaged.map(({ id, body }) =>
      setAsideOf({ id: `${id} ${hashOf(body)}`, kind: "army", body }),
    ),
    repairs: { armyRecords: mended, deleteRecordIds: damaged.map(({ id }) => id) },
  };
}

/** A damaged record's text moves among the profiles, where it stays set aside until it is discarded. */
export async function readArmyRecords(connection: SQLiteDatabase): Promise<StoredRecords> {
  const { repairs, ...stored } = await rescueArmyRecords(connection);
  if (stored.setAside.length === 0) return stored;
  const repair = inTransaction(connection, async () => {
    await writeRows(connection, stored.setAside);
    await writeArmyRecords(connection, repairs);
  });
  // If storage is full, the next launch tries again.
  await Promise.allSettled([repair]);
  return stored;
}
