import { disk, openDatabaseAsync } from "expo-sqlite";
import { STEPS, migrate } from ".";
import { giveRulesOneSwitch } from "./6-switches";

test("an ability's switches become its unit's one, and a weapon's stay", async () => {
  const connection = await openDatabaseAsync();
  await migrate(connection, STEPS.slice(0, 5));
  for (const [id, kind] of [
    ["a", "attacker"],
    ["d", "defender"],
  ]) {
    disk.database.run("INSERT INTO profiles VALUES (?, ?, ?)", [
      id,
      kind,
      '{"name":"Mob","army":"Red"}',
    ]);
  }
  const switches = { "a/1/war/cry": true, "d/1/war/cry": false, "a/2/fury": false, gun: false };
  const stored = {
    game: { ledgers: { mine: { turn: { switches, pairs: { d: { t: {} } } } } } },
    simulation: { tunings: { a: { switches } } },
  };
  for (const [key, body] of Object.entries(stored)) {
    disk.database.run("INSERT INTO preferences VALUES (?, ?)", [key, JSON.stringify(body)]);
  }
  await giveRulesOneSwitch(connection);
  const [game, setup] = (
    await connection.getAllAsync("SELECT body FROM preferences ORDER BY key")
  ).map(({ body }) => JSON.parse(body));
  const facts = { "war/cry": true, fury: false };
  expect(game.ledgers.mine.turn).toEqual({
    switches: { gun: false },
    facts: { d: facts },
    pairs: { d: { t: { facts: {} } } },
  });
  expect(setup.tunings.a.switches).toEqual({ gun: false, ...facts });
});
