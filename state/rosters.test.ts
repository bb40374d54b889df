import { disk } from "expo-sqlite";
import { rosterFile } from "../testing/rosterFile";
import { launch } from "../testing/store";
import { readImport } from "../transfer/read";
import { deleteArmy, renameArmy } from "./armies";
import { play } from "./game";
import { deleteProfile } from "./profiles";
import { importRosters } from "./rosters";

const records = () => disk.database.exec("SELECT body FROM armies")[0]?.values.flat() ?? [];
const libraryOf = (store) => store.getState().library;

async function bring(store, units, updates) {
  const file = await readImport(rosterFile("Patrol", units, 11).buffer);
  await store.dispatch(importRosters(file, { armies: [{ name: "Patrol", updates }] }));
}

let store;
beforeEach(async () => {
  store = await launch();
  await bring(store, ["Wardens", { name: "Marshal", leads: "Wardens" }], false);
});

test("a record is stored, follows its army's name, and goes with it", async () => {
  await store.dispatch(renameArmy("Patrol", "Watch"));
  expect(libraryOf(await launch())).toEqual(libraryOf(store));
  expect(libraryOf(store).armyRecords).toMatchObject([{ army: "Watch", units: [{}, {}] }]);
  await store.dispatch(deleteArmy("Watch"));
  expect([records(), libraryOf(store).armyRecords]).toEqual([[], undefined]);
});

test("a record forgets a deleted unit's name", async () => {
  const { attackers, defenders } = libraryOf(store);
  expect(records().join()).toContain("Wardens");
  await store.dispatch(deleteProfile(attackers[1], defenders[1]));
  expect(records().join()).not.toMatch(/wardens/i);
  expect(libraryOf(await launch()).armyRecords).toHaveLength(1);
});

test("Undo brings back the army, its record and its casualties", async () => {
  const { id } = libraryOf(store).defenders[1];
  store.dispatch(play((game) => void (game.ledgers.mine.casualties[id] = [2])));
  const { library, game } = store.getState();
  await bring(store, [{ name: "Marshal", points: 5 }, "Riders"], true);
  expect(store.getState().game).not.toEqual(game);
  await store.dispatch(store.getState().notice.undo);
  const after = (await launch()).getState();
  expect([after.library, after.game]).toEqual([library, game]);
});
