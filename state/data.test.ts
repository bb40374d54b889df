import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { disk } from "expo-sqlite";
import * as fc from "fast-check";
import { sampleProfiles } from "../models/samples";
import { library } from "../testing/arbitraries";
import { USERS_FILE, files, offerFile } from "../testing/fileSystem";
import { makeDefender } from "../testing/profiles";
import { launch } from "../testing/store";
import { withoutIds } from "../transfer/records";
import { deleteAllData, exportProfiles, pickImport } from "./data";
import { settingsChanged } from "./events";
import { picked, targetChanged } from "./game";
import { deleteProfile, duplicateProfile, importProfiles, saveProfile } from "./profiles";
import { chosen } from "./simulation";

const byName = (profiles) =>
  Object.fromEntries(profiles.map((each) => [`>${each.name}`, withoutIds(each)]));
const failOn = (pattern, allowed = 0) => {
  disk.beforeStatement = (sql) => {
    if (pattern.test(sql) && allowed-- <= 0) throw new Error("disk full");
  };
};

async function importBytes(store, bytes) {
  offerFile(bytes);
  await store.dispatch(
    importProfiles(await pickImport(store.getState().library, () => {}), "skip"),
  );
}

test("export, delete all and import restores every field and the weapon order", async () => {
  const property = fc.asyncProperty(library, async (original) => {
    await disk.wipe();
    const store = await launch();
    await importBytes(store, Buffer.from(JSON.stringify({ version: 1, ...original })));
    await store.dispatch(exportProfiles());
    const [uri, options] = shareAsync.mock.lastCall;
    const zip = files.get(uri);
    expect(options).toEqual({ mimeType: "application/zip", UTI: "public.zip-archive" });

    await store.dispatch(deleteAllData());
    expect((await launch()).getState().library).toEqual({ attackers: [], defenders: [] });
    expect([...files.keys()]).toEqual([USERS_FILE]);

    await importBytes(store, zip);
    const restored = (await launch()).getState().library;
    expect(byName(restored.attackers)).toEqual(byName(original.attackers));
    expect(byName(restored.defenders)).toEqual(byName(original.defenders));
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
});

test("a write that fails in the middle of an import leaves the database as it was", async () => {
  const store = await launch(sampleProfiles());
  const before = store.getState().library;
  const names = ["Horde", ...Array.from({ length: 1_100 }, (_, n) => `Unit ${n}`)];
  const defenders = names.map((name) => makeDefender({ name }));
  failOn(/INTO profiles/, 2);
  expect(await store.dispatch(importProfiles({ attackers: [], defenders }, "replace"))).toBeNull();
  expect(store.getState().notice.text).toBe(
    "The import failed, and nothing was changed (disk full)",
  );
  expect(store.getState().library).toBe(before);
  expect((await launch()).getState().library).toEqual(before);
});

test("replacing keeps the ids of the profile and its weapons, so it stays selected", async () => {
  const store = await launch(sampleProfiles());
  const [old] = store.getState().library.attackers;
  const attackers = [{ ...withoutIds(old), name: old.name.toUpperCase(), points: 1 }];
  await store.dispatch(importProfiles({ attackers, defenders: [] }, "replace"));
  const stored = (await launch()).getState().library.attackers;
  expect(stored).toHaveLength(8);
  expect(stored[0]).toMatchObject({ id: old.id, points: 1, weapons: old.weapons });
});

test("a duplicate gets a free name and ids of its own", async () => {
  const store = await launch(sampleProfiles());
  const [tank] = store.getState().library.attackers;
  await store.dispatch(duplicateProfile(tank));
  await store.dispatch(duplicateProfile(tank));
  const copies = store.getState().library.attackers.slice(0, 3);
  expect(copies.map(({ name }) => name)).toEqual([
    "Battle tank",
    "Battle tank (2)",
    "Battle tank (3)",
  ]);
  expect(new Set(copies.flatMap(({ weapons }) => weapons.map(({ id }) => id))).size).toBe(9);
});

test("deleting a profile removes it from the simulation and the game", async () => {
  const store = await launch(sampleProfiles());
  const [doomed, kept] = store.getState().library.defenders;
  store.dispatch(chosen({ kind: "defender", ids: [doomed.id, kept.id] }));
  store.dispatch(picked({ kind: "defender", id: doomed.id }));
  store.dispatch(targetChanged({ id: doomed.id, woundsLost: 1 }));
  await store.dispatch(deleteProfile(doomed));
  for (const state of [store.getState(), (await launch()).getState()]) {
    expect(state.simulation.defenderIds).toEqual([kept.id]);
    expect(JSON.stringify([state.game, state.library])).not.toContain(doomed.id);
  }
});

test("failed saves are shown", async () => {
  const store = await launch();
  failOn(/INSERT/);
  expect(await store.dispatch(saveProfile(makeDefender()))).toBeNull();
  expect(store.getState().notice.text).toBe("Horde could not be saved (disk full)");
  store.dispatch(settingsChanged({ defaultIterations: 2_000 }));
  await launch();
  expect(store.getState().notice.text).toContain("works now, but could not be saved");
});

test("cancelling the picker gives nothing; a file over 10 MB is refused and not kept", async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickImport(undefined, () => {})).toBeNull();
  offerFile(new Uint8Array(10 * 2 ** 20 + 1));
  await expect(pickImport(undefined, () => {})).rejects.toThrow("10 MB");
  expect([...files.keys()]).toEqual([USERS_FILE]);
});

test("a database from a newer app is refused and left untouched", async () => {
  await launch(sampleProfiles());
  disk.database.exec("PRAGMA user_version = 99");
  const before = disk.database.export();
  await expect(launch()).rejects.toThrow("newer version of the app");
  expect(disk.database.export()).toEqual(before);
});

test("a numbered name passes over the user's own, and a second import adds nothing", async () => {
  const own = makeDefender({ name: "Guard (2)", models: 9 });
  const store = await launch({ attackers: [], defenders: [withoutIds(own)] });
  const defenders = [1, 2].map((models) => makeDefender({ name: "Guard", models }));
  for (let time = 0; time < 2; time++) {
    await importBytes(store, Buffer.from(JSON.stringify({ defenders })));
    expect(store.getState().library.defenders.map(({ name, models }) => [name, models])).toEqual([
      ["Guard", 1],
      ["Guard (2)", 9],
      ["Guard (3)", 2],
    ]);
  }
});
