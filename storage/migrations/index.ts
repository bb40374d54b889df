import type { SQLiteDatabase } from "expo-sqlite";
import { inTransaction } from "../sql";
import { createTables } from "./1-tables";
import { addArmies } from "./2-armies";
import { keepOneRuleset } from "./3-ruleset";
import { giveTheGameSides } from "./4-game";
import { listModifiers } from "./5-simulation";
import { addArmyRecords } from "./6-army-records";

type Migration = (connection: SQLiteDatabase) => Promise<void>;

// Step N takes a database to version N. Never edit a released one; add another.
export const STEPS: readonly Migration[] = [
  createTables,
  addArmies,
  keepOneRuleset,
  giveTheGameSides,
  listModifiers,
  addArmyRecords,
];

export async function migrate(connection: SQLiteDatabase, steps = STEPS): Promise<void> {
  const row = await connection.getFirstAsync<{ user_version: number }>("PRAGMA user_version");
  const stored = row?.user_version ?? 0;
  if (stored > steps.length) {
    throw new Error(
      `Your data was saved by a newer version of the app (data version ${stored}; this app reads up to ${steps.length}). Update the app to open it.`,
    );
  }
  // Profiles are read and written in bulk, and larger pages need far fewer trips to storage.
  if (stored === 0) await connection.execAsync("PRAGMA page_size = 32768");
  for (let version = stored; version < steps.length; version++) {
    await inTransaction(connection, async () => {
      await steps[version](connection);
      await connection.execAsync(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
