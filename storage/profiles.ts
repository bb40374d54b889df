// Reads the stored profiles, and tells the sound ones from the damaged.
import type { SQLiteDatabase } from "expo-sqlite";
import { isRecord } from "../models/fields";
import {
  type Defender,
  type Library,
  type Profile,
  attackerSchema,
  defenderSchema,
  isAttacker,
} from "../models/profile";
import { soundnessCheck } from "./soundness";
import { type ProfileRow, parsed } from "./sql";

const ROWS_PER_RESCUE = 20;

/** A row that can't be used. It stays in the database until the user discards it. */
export interface SetAside extends ProfileRow {
  name: string;
}

export interface StoredProfiles {
  library: Library;
  setAside: SetAside[];
}

type IsProfile = (value: unknown) => value is Profile;

function hasId(value: unknown): value is Record<string, unknown> {
  return isRecord(value) && typeof value.id === "string";
}

function soundProfileCheck(): IsProfile {
  const isSoundAttacker = soundnessCheck(attackerSchema);
  const isSoundDefender = soundnessCheck(defenderSchema);
  return (value): value is Profile =>
    hasId(value) &&
    (Array.isArray(value.weapons)
      ? value.weapons.every(hasId) && isSoundAttacker(value)
      : isSoundDefender(value));
}

function libraryOf(profiles: Profile[]): Library {
  return {
    attackers: profiles.filter(isAttacker),
    defenders: profiles.filter((profile): profile is Defender => !isAttacker(profile)),
  };
}

/** What is left of the name, also in a body that was cut short. A weapon's name doesn't count. */
function nameIn({ kind, body }: ProfileRow): string {
  const [ownFields] = body.split('"weapons":', 1);
  const name = parsed(`"${/"name":"((?:[^"\\]|\\.){1,120})/.exec(ownFields)?.[1] ?? ""}"`);
  return typeof name === "string" && name ? name : `Unnamed ${kind}`;
}

function sorted(rows: ProfileRow[], isProfile: IsProfile): StoredProfiles {
  const profiles: Profile[] = [];
  const setAside: SetAside[] = [];
  for (const row of rows) {
    const value = parsed(row.body);
    if (isProfile(value) && value.id === row.id) profiles.push(value);
    else setAside.push({ ...row, name: nameIn(row) });
  }
  return { library: libraryOf(profiles), setAside };
}

const COLUMNS = "id, kind, CAST(body AS TEXT) AS body";

export async function readProfiles(connection: SQLiteDatabase): Promise<StoredProfiles> {
  const isProfile = soundProfileCheck();
  // One row of JSON crosses into JavaScript much faster than thousands of rows.
  const all = await connection.getFirstAsync<{ ids: string | null; bodies: string | null }>(
    "SELECT group_concat(id) AS ids, group_concat(body) AS bodies FROM profiles",
  );
  const values = parsed(`[${all?.bodies ?? ""}]`);
  if (
    Array.isArray(values) &&
    values.every(isProfile) &&
    values.map(({ id }) => id).join() === (all?.ids ?? "")
  ) {
    return { library: libraryOf(values), setAside: [] };
  }
  return sorted(await connection.getAllAsync(`SELECT ${COLUMNS} FROM profiles`), isProfile);
}

/** Reads a file of any version from both ends, each as far as SQLite gets. */
export async function rescueProfiles(connection: SQLiteDatabase): Promise<StoredProfiles> {
  const rows = new Map<number, ProfileRow>();
  const walks = [
    { from: 0, next: "rowid > ? ORDER BY rowid" },
    { from: Number.MAX_SAFE_INTEGER, next: "rowid < ? ORDER BY rowid DESC" },
  ];
  for (const { from, next } of walks) {
    try {
      for (let last: number | undefined = from; last !== undefined;) {
        const batch: (ProfileRow & { place: number })[] = await connection.getAllAsync(
          `SELECT rowid AS place, ${COLUMNS} FROM profiles WHERE ${next} LIMIT ${ROWS_PER_RESCUE}`,
          last,
        );
        for (const { place, ...row } of batch) rows.set(place, row);
        last = batch.at(-1)?.place;
      }
      break;
    } catch (error) {
      if (from > 0 && rows.size === 0) throw error;
    }
  }
  // A row that was never migrated lacks the newer fields, which an import fills in.
  const isSound = soundProfileCheck();
  const canBeImported = (value: unknown): value is Profile =>
    isSound(value) ||
    (hasId(value) &&
      ("weapons" in value ? attackerSchema : defenderSchema).safeParse(value).success);
  return sorted([...rows.values()], canBeImported);
}
