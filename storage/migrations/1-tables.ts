import type { SQLiteDatabase } from "expo-sqlite";

export function createTables(connection: SQLiteDatabase): Promise<void> {
  return connection.execAsync(
    `CREATE TABLE profiles (id TEXT PRIMARY KEY NOT NULL, kind TEXT NOT NULL, body TEXT NOT NULL);
     CREATE TABLE preferences (key TEXT PRIMARY KEY NOT NULL, body TEXT NOT NULL);`,
  );
}
