import type { SQLiteDatabase } from "expo-sqlite";

// Entry N takes a database from version N to N + 1. Never edit a released one; add another.
const MIGRATIONS = [
  `CREATE TABLE profiles (id TEXT PRIMARY KEY NOT NULL, kind TEXT NOT NULL, body TEXT NOT NULL);
   CREATE TABLE preferences (key TEXT PRIMARY KEY NOT NULL, body TEXT NOT NULL);`,
];

export async function migrate(database: SQLiteDatabase): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>("PRAGMA user_version");
  const stored = row?.user_version ?? 0;
  if (stored > MIGRATIONS.length) {
    throw new Error(
      `Your data was saved by a newer version of the app (data version ${stored}; this app reads up to ${MIGRATIONS.length}). Update the app to open it.`,
    );
  }
  // Profiles are read and written in bulk, and larger pages need far fewer trips to storage.
  if (stored === 0) await database.execAsync("PRAGMA page_size = 32768");
  for (let version = stored; version < MIGRATIONS.length; version++) {
    await database.withTransactionAsync(() =>
      database.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
}
