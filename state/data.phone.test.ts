import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { disk } from "expo-sqlite";
import * as fc from "fast-check";
import { pick } from "../analysis/game/moves/picks";
import { kindOf } from "../models/profile";
import { sampleProfiles } from "../models/samples";
import { library } from "../testing/arbitraries";
import { USERS_FILE, files, offerFile } from "../testing/fileSystem";
import { makeDefender } from "../testing/profiles";
import { launch } from "../testing/store";
import { withoutIds } from "../transfer/records";
import { deleteAllData, exportProfiles, pickImport } from "./data";
import { settingsChanged } from "./events";
import { play } from "./game";
import {
  addSamples,
  changeLibrary,
  deleteProfile,
  duplicateProfile,
  importProfiles,
  saveProfile,
} from "./profiles";
import { chosen } from "./simulation";

const byName = (profiles) =>
  Object.fromEntries(profiles.map((each) => [`>${each.name}`, withoutIds(each)]));
const FULL = "(storage is full; free some space and try again)";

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
  disk.room = 2;
  expect(await store.dispatch(importProfiles({ attackers: [], defenders }, "replace"))).toBeNull();
  expect(store.getState().notice.text).toBe(`The import failed, and nothing was changed ${FULL}`);
  expect(store.getState().library).toBe(before);
  expect((await launch()).getState().library).toEqual(before);
});

test("replacing keeps the ids of the profile and its weapons, so it stays selected", async () => {
  const store = await launch(sampleProfiles());
  const [old] = store.getState().library.attackers;
  const attackers = [{ ...withoutIds(old), name: old.name.toUpperCase(), points: 1 }];
  await store.dispatch(importProfiles({ attackers, defenders: [] }, "replace"));
  const stored = (await launch()).getState().library.attackers;
  expect(stored).toHaveLength(17);
  expect(stored[0]).toMatchObject({ id: old.id, points: 1, weapons: old.weapons });
});

test("a duplicate gets a free name and ids of its own", async () => {
  const store = await launch(sampleProfiles());
  const [, tank] = store.getState().library.attackers;
  await store.dispatch(duplicateProfile(tank));
  await store.dispatch(duplicateProfile(tank));
  const copies = store.getState().library.attackers.slice(1, 4);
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
  store.dispatch(play(pick("defender", doomed.id)));
  await store.dispatch(deleteProfile(doomed));
  for (const state of [store.getState(), (await launch()).getState()]) {
    expect(state.simulation.defenderIds).toEqual([kept.id]);
    expect(JSON.stringify([state.game, state.library])).not.toContain(doomed.id);
  }
});

test("a failed save is shown until a retry succeeds", async () => {
  const store = await launch();
  disk.room = 0;
  expect(await store.dispatch(saveProfile(makeDefender()))).toBeNull();
  expect(store.getState().notice.text).toBe(`Horde could not be saved ${FULL}`);
  disk.room = Infinity;
  await store.dispatch(saveProfile(makeDefender({ name: "Mob" })));
  expect(store.getState().notice).toBeNull();
});

test("a preference that could not be saved is saved with the next change", async () => {
  const store = await launch();
  disk.room = 0;
  store.dispatch(settingsChanged({ tournamentMode: true }));
  await launch();
  expect(store.getState().notice.text).toContain(`works now, but could not be saved ${FULL}`);
  disk.room = Infinity;
  store.dispatch(chosen({ kind: "defender", ids: ["any"] }));
  expect((await launch()).getState().settings.tournamentMode).toBe(true);
  expect(store.getState().notice).toBeNull();
});

test("changes that wait behind an import see what it and the others wrote", async () => {
  const store = await launch();
  const defenders = Array.from({ length: 1_100 }, (_, n) => makeDefender({ name: `Unit ${n}` }));
  const changes = [
    importProfiles({ attackers: [], defenders }, "skip"),
    addSamples(),
    addSamples(),
    duplicateProfile(defenders[0]),
    duplicateProfile(defenders[0]),
    saveProfile(defenders[1]),
  ];
  await Promise.all(changes.map(store.dispatch));
  expect(store.getState().notice.text).toContain("another defender has this name");
  const { library } = (await launch()).getState();
  const names = [...library.attackers, ...library.defenders].map((it) => kindOf(it) + it.name);
  expect([names.length, new Set(names).size]).toEqual([1_136, 1_136]);
});

test("an import reports through the banner if that is wanted when it ends", async () => {
  const store = await launch();
  let isGone = false;
  const done = store.dispatch(importProfiles(sampleProfiles(), "skip", undefined, () => isGone));
  isGone = true;
  await done;
  expect(store.getState().notice.text).toBe("Imported 34 profiles");
});

test("a change writes and deletes together, or not at all", async () => {
  const store = await launch(sampleProfiles());
  const before = store.getState().library;
  const change = changeLibrary(({ defenders: [first, second] }) => ({
    write: [{ ...first, name: "A new name" }],
    deleteIds: [second.id],
  }));
  disk.room = 1;
  expect(await store.dispatch(change)).toBeNull();
  expect((await launch()).getState().library).toEqual(before);
  disk.room = Infinity;
  await store.dispatch(change);
  const { library } = store.getState();
  expect([library.defenders[0].name, library.defenders.length]).toEqual(["A new name", 16]);
  expect(library.attackers).toBe(before.attackers);
  expect((await launch()).getState().library).toEqual(library);
});

test("Delete all data works with no room to write, and a late change brings nothing back", async () => {
  const store = await launch(sampleProfiles());
  disk.room = 0;
  const deleted = store.dispatch(deleteAllData());
  store.dispatch(settingsChanged({ tournamentMode: true }));
  await deleted;
  expect((await launch()).getState()).toMatchObject({
    library: { attackers: [], defenders: [] },
    settings: { tournamentMode: false },
  });
});

test("the picker takes any file, as rosters have no MIME type, and leaves no copy", async () => {
  const store = await launch();
  await importBytes(store, Buffer.from(JSON.stringify({ defenders: [makeDefender()] })));
  expect(getDocumentAsync.mock.lastCall[0].type).toBe("*/*");
  expect([...files.keys()]).toEqual([USERS_FILE]);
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
