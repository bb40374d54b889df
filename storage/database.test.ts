import { disk } from "expo-sqlite";
import { deleteAllData } from "../state/data";
import { deleteProfile } from "../state/profiles";
import { makeAttacker, makeDefender } from "../testing/profiles";
import { launch } from "../testing/store";

const inFile = (text) => Buffer.from(disk.database.export()).includes(text);
const many = (count) =>
  Array.from({ length: count }, (_, n) => makeDefender({ name: `Secret ${n}.` }));

test("no deleted name can be read in the file", async () => {
  const app = await launch({ attackers: [], defenders: many(600) });
  const doomed = app.getState().library.defenders.filter((_, at) => at % 50 === 0);
  for (const profile of doomed) await app.dispatch(deleteProfile(profile));
  expect(doomed.filter(({ name }) => inFile(name))).toEqual([]);
  expect(inFile("Secret 1.")).toBe(true);
  await app.dispatch(deleteAllData());
  expect(inFile("Secret")).toBe(false);
});

test("a library is read in pages, and damage in one costs no other profile", async () => {
  await launch({ attackers: [], defenders: many(1_100) });
  disk.database.exec("UPDATE profiles SET body = '{' WHERE rowid = 700");
  const asked = [];
  disk.beforeStatement = (sql) => sql.includes("FROM profiles") && asked.push(sql);
  const { library, setAside } = (await launch()).getState();
  expect([library.defenders.length, setAside.length]).toEqual([1_099, 1]);
  expect(asked.filter((sql) => !sql.includes("LIMIT 500"))).toEqual([]);
});

test("dice that are stored as they are typed open as the engine reads them", async () => {
  const weapon = { attacks: "D6", damage: "D6+1", rules: { rapidFire: "D6" } };
  const abilities = [{ name: "Blast", effects: { mortalWounds: { dice: 1, on: 2, each: "D6" } } }];
  const attackers = ["A", "B"].map((name) => makeAttacker([weapon], { name, abilities }));
  const { library } = (await launch({ attackers, defenders: [] })).getState();
  disk.database.exec(`UPDATE profiles SET body = replace(body, '"D6', '" d6')`);
  expect((await launch()).getState().library.attackers).toEqual(library.attackers);
});
