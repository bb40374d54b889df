import type { SQLiteDatabase } from "expo-sqlite";

function createArmiesTable(connection: SQLiteDatabase): Promise<void> {
  return connection.execAsync(
    "CREATE TABLE armies (id TEXT PRIMARY KEY NOT NULL, body TEXT NOT NULL)",
  );
}

export async function addArmyRecords(connection: SQLiteDatabase): Promise<void> {
  await createArmiesTable(connection);
}
