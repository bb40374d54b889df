import { disk, openDatabaseAsync } from "expo-sqlite";
import { STEPS, migrate } from ".";
import { reshapePreference, reshapeProfiles } from "./reshape";

const column = (sql) => disk.database.exec(sql)[0].values.flat();
const bodies = (table) => column(`SELECT body FROM ${table} ORDER BY 1`);
const STORED = ["[]", '{"weapons":[1,2]}', '{"weapons":[1]}', '{"weapons":[3', "{}"];

async function step(connection) {
  await reshapeProfiles(connection, "attacker", ({ weapons }) => ({ count: weapons.length }));
  await reshapePreference(connection, "game", ({ turn }) => ({ round: turn }));
  await reshapePreference(connection, "never saved", () => ({}));
}

let connection;
beforeEach(async () => {
  await migrate((connection = await openDatabaseAsync()));
  for (const [id, body] of STORED.entries()) {
    const kind = body === '{"weapons":[1]}' ? "defender" : "attacker";
    disk.database.run("INSERT INTO profiles VALUES (?, ?, ?)", [id, kind, body]);
  }
  disk.database.run(`INSERT INTO preferences VALUES ('game', '{"turn":3}')`);
});

test("a step reshapes what it can, leaves damaged rows as they are, and runs once", async () => {
  await migrate(connection, [...STEPS, step]);
  await migrate(connection, [...STEPS, step]);
  expect(bodies("profiles")).toEqual(STORED.with(1, '{"count":2}'));
  expect(bodies("preferences")).toEqual(['{"round":3}']);
  expect(column("PRAGMA user_version")).toEqual([STEPS.length + 1]);
});

test("a step that runs out of storage changes nothing, and says why", async () => {
  disk.room = 1;
  await expect(migrate(connection, [...STEPS, step])).rejects.toThrow("disk is full");
  expect(bodies("profiles")).toEqual(STORED);
  expect(column("PRAGMA user_version")).toEqual([STEPS.length]);
});
