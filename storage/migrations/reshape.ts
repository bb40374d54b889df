// For steps that change the stored JSON. A step types the old shape itself and spells out its
// defaults, since models/ will have moved on by the time that it runs.
import type { SQLiteDatabase } from "expo-sqlite";
import { isRecord } from "../../models/fields";
import type { Kind } from "../../models/profile";
import { type ProfileRow, batchesOf, run, writeRows } from "../sql";

/** A damaged body stays as it is, for the checks at start-up to find. */
function reshaped<Old>(body: string, reshape: (old: Old) => object): string {
  try {
    const old: unknown = JSON.parse(body);
    return isRecord(old) ? JSON.stringify(reshape(old as Old)) : body;
  } catch {
    return body;
  }
}

export async function reshapeProfiles<Old extends object>(
  connection: SQLiteDatabase,
  kind: Kind,
  reshape: (profile: Old) => object,
): Promise<void> {
  const rows = await connection.getAllAsync<ProfileRow>(
    "SELECT id, kind, body FROM profiles WHERE kind = ?",
    kind,
  );
  for (const batch of batchesOf(rows)) {
    await writeRows(
      connection,
      batch.map((row) => ({ ...row, body: reshaped(row.body, reshape) })),
    );
  }
}

/** Does nothing if the preference was never saved. */
export async function reshapePreference<Old extends object>(
  connection: SQLiteDatabase,
  key: string,
  reshape: (preference: Old) => object,
): Promise<void> {
  const row = await connection.getFirstAsync<{ body: string }>(
    "SELECT body FROM preferences WHERE key = ?",
    key,
  );
  if (!row) return;
  const body = reshaped(row.body, reshape);
  await run(connection, "UPDATE preferences SET body = ? WHERE key = ?", [body, key]);
}
