import type { SQLiteDatabase } from "expo-sqlite";
import { type ArmyRecord, type LibraryChange, armyRecordSchema } from "../models/army/record";
import { DAMAGED, soundnessCheck } from "./soundness";
import { parsed, run } from "./sql";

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

/** A damaged record is deleted, since it could never forget a deleted profile's name. */
export async function readArmyRecords(connection: SQLiteDatabase): Promise<ArmyRecord[]> {
  const rows = await connection.getAllAsync<{ id: string; body: string }>(
    "SELECT id, CAST(body AS TEXT) AS body FROM armies",
  );
  if (rows.length === 0) return [];
  const check = soundnessCheck(armyRecordSchema);
  const records: ArmyRecord[] = [];
  const deleteRecordIds: string[] = [];
  for (const { id, body } of rows) {
    const record = parsed(body) as ArmyRecord | undefined;
    if (record?.id === id && check(record) !== DAMAGED) records.push(record);
    else deleteRecordIds.push(id);
  }
  // If storage is full, the next launch tries again.
  await Promise.allSettled([writeArmyRecords(connection, { deleteRecordIds })]);
  return records;
}
