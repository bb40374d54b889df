import { shareAsync } from "expo-sharing";
import { disk } from "expo-sqlite";
import JSZip from "jszip";
import { readFileSync } from "node:fs";
import { MODIFIERS } from "../models/modifiers";
import { sampleProfiles } from "../models/samples";
import { files } from "../testing/fileSystem";
import { makeDefender } from "../testing/profiles";
import { launch } from "../testing/store";
import { readImport } from "../transfer/read";
import { deleteAllData, exportProfiles } from "./data";
import { settingsChanged } from "./events";
import { PREFERENCES } from "./preferences";
import { discardSetAside } from "./profiles";
import { configChanged, modifierTapped } from "./simulation";
import { createStore } from "./store";

const EMPTY = { attackers: [], defenders: [] };
const size = ({ attackers, defenders }) => attackers.length + defenders.length;
const store = (id, body) =>
  disk.database.run("UPDATE profiles SET body = ? WHERE id = ?", [body, id]);

/** Every way to take one key out of a value, or to give it a value of a wrong type. */
function* damaged(value, path = "") {
  if (typeof value !== "object" || value === null) return;
  for (const [key, inner] of Object.entries(value)) {
    const put = (other) => Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: other });
    if (!Array.isArray(value)) yield [`${path}.${key} missing`, put(undefined)];
    yield [`${path}.${key} wrong`, put([[{}]])];
    for (const [how, other] of damaged(inner, `${path}.${key}`)) yield [how, put(other)];
  }
}

async function exported(app) {
  await app.dispatch(exportProfiles());
  const bytes = files.get(shareAsync.mock.lastCall[0]);
  const text = await (await JSZip.loadAsync(bytes)).file("set-aside.txt")?.async("string");
  return { ...(await readImport(bytes, EMPTY, () => {})), text };
}

test("a profile cut short anywhere is set aside, and the rest opens", async () => {
  const [, tank] = (await launch(sampleProfiles())).getState().library.attackers;
  const whole = JSON.stringify(tank);
  for (let length = 0; length < whole.length; length += 97) {
    store(tank.id, whole.slice(0, length));
    const { library, setAside } = (await launch()).getState();
    expect([size(library), setAside.map(({ id }) => id)]).toEqual([33, [tank.id]]);
  }
});

test.each([
  ["attackers", "Flame team"],
  ["attackers", "Tank hunters"],
  ["defenders", "Great beast"],
])("any missing key or wrong type sets one of the %s aside (%s)", async (list, name) => {
  const { library } = (await launch(sampleProfiles())).getState();
  const profile = library[list].find((each) => each.name === name);
  const unnoticed = [];
  for (const [how, value] of damaged(profile)) {
    store(profile.id, JSON.stringify(value));
    if ((await launch()).getState().setAside.length !== 1) unnoticed.push(how);
  }
  // Nothing depends on these.
  expect(unnoticed.filter((how) => !/At missing|attackerId/.test(how))).toEqual([]);
});

test("a profile that was set aside is named, exported and kept until it is discarded", async () => {
  const [, tank] = (await launch(sampleProfiles())).getState().library.attackers;
  const rest = JSON.stringify(tank).slice(0, -40);
  store(tank.id, rest);
  await launch();
  const app = await launch();
  expect(app.getState().notice.text).toBe("Set aside as damaged: Battle tank. See Settings.");
  const file = await exported(app);
  expect([size(file), file.invalid]).toEqual([33, []]);
  expect(file.text).toContain(`Battle tank (attacker)\n${rest}`);
  await app.dispatch(discardSetAside([tank.id]));
  expect(app.getState().setAside).toEqual([]);
  expect((await launch()).getState()).toMatchObject({ setAside: [], notice: null });
});

test.each(Object.keys(PREFERENCES))("damaged %s falls back to its default, once", async (key) => {
  const fresh = (await launch(sampleProfiles())).getState()[key];
  expect(PREFERENCES[key].schema.parse(fresh)).toEqual(fresh);
  for (const body of [JSON.stringify(fresh).slice(0, -5), "{}", "null", "[]", ""]) {
    disk.database.run("INSERT OR REPLACE INTO preferences VALUES (?, ?)", [key, body]);
    const state = (await launch()).getState();
    expect([state[key], size(state.library)]).toEqual([fresh, 34]);
    expect(state.notice.text).toContain(`Your ${PREFERENCES[key].name} could not be read`);
    expect((await launch()).getState().notice).toBeNull();
  }
});

test("a game that starts again leaves the rule set and the set-up alone", async () => {
  const app = await launch();
  app.dispatch(settingsChanged({ ruleset: "eleventh" }));
  app.dispatch(configChanged({ seed: 7 }));
  await launch();
  disk.database.exec("UPDATE preferences SET body = '{' WHERE key = 'game'");
  await launch();
  expect((await launch()).getState()).toMatchObject({
    settings: { ruleset: "eleventh" },
    simulation: { seed: 7 },
  });
});

test("no modifier that a player can set is taken for damage", async () => {
  const app = await launch();
  for (const modifier of MODIFIERS) {
    app.dispatch(modifierTapped(modifier));
    expect((await launch()).getState().simulation).toEqual(app.getState().simulation);
  }
});

test.each([
  ["is from a newer app", () => disk.database.exec("PRAGMA user_version = 99")],
  ["lacks a table", () => disk.database.exec("DROP TABLE preferences")],
])("a database that %s can be exported and reset", async (_, harm) => {
  await disk.wipe(readFileSync("fixtures/released/v1/database.sqlite"));
  harm();
  await expect(launch()).rejects.toThrow();
  const app = createStore();
  expect(size(await exported(app))).toBe(18);
  await app.dispatch(deleteAllData());
  expect((await launch()).getState().library).toEqual(EMPTY);
});

test("a file with a broken page exports the profiles on both sides of it", async () => {
  const defenders = Array.from({ length: 1_000 }, (_, n) => makeDefender({ name: `Unit ${n}` }));
  await launch({ attackers: [], defenders });
  const bytes = Buffer.from(disk.database.export());
  const pageSize = bytes.readUInt16BE(16);
  const start = Math.floor(bytes.indexOf('"Unit 500"') / pageSize) * pageSize;
  const lost = bytes.toString("latin1", start, start + pageSize).match(/"Unit \d+"/g).length;
  await disk.wipe(bytes.fill(0xff, start, start + pageSize));
  await expect(launch()).rejects.toThrow("malformed");
  // SQLite may step onto the broken page to finish the row on each side of it.
  expect(size(await exported(createStore()))).toBeGreaterThanOrEqual(1_000 - lost - 2);
});

test("a file that is no database says so on export, and can be reset", async () => {
  await disk.wipe(Buffer.alloc(4_096, "x"));
  const app = createStore();
  await app.dispatch(exportProfiles());
  expect(app.getState().notice.text).toBe("The export failed (file is not a database)");
  await app.dispatch(deleteAllData());
  expect(size((await launch(sampleProfiles())).getState().library)).toBe(34);
});
