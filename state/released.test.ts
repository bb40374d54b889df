// What earlier releases stored must open whole.
import { disk } from "expo-sqlite";
import { readFileSync } from "node:fs";
import { startGame } from "../analysis/game/moves/turns";
import { mulberry32, simulate } from "../engine";
import { offerFile } from "../testing/fileSystem";
import { Player } from "../testing/game";
import { runAfter } from "../testing/simulation";
import { launch } from "../testing/store";
import { withoutIds } from "../transfer/records";
import { pickImport } from "./data";
import { play } from "./game";
import { selectTable } from "./game/selectors";
import { importProfiles } from "./profiles";
import { selectConfig, selectPicks } from "./simulationSelectors";

const read = (name, release = "v1") => readFileSync(`fixtures/released/${release}/${name}`);
const expected = JSON.parse(read("expected.json"));
const bodies = (sql) => disk.database.exec(sql)[0].values.map(([body]) => JSON.parse(body));
const preference = (key) => bodies(`SELECT body FROM preferences WHERE key = '${key}'`)[0];

beforeEach(() => disk.wipe(read("database.sqlite")));

test("the first release's profiles, settings and set-up open whole, at each launch", async () => {
  const profiles = bodies("SELECT body FROM profiles");
  const { ruleset, inCover, boosts, rerollWeaponId, ...kept } = preference("simulation");
  const simulation = { ...kept, modifiers: ["hitMod:1", "inCover", "sustainedHits:D3"] };
  const settings = { ...preference("settings"), ruleset: preference("game").situation.ruleset };
  for (let time = 0; time < 2; time++) {
    const state = (await launch()).getState();
    const { attackers, defenders } = state.library;
    expect(state).toMatchObject({ notice: null, setAside: [], settings, simulation });
    expect([attackers.length, defenders.length]).toEqual([expected.attackers, expected.defenders]);
    for (const old of profiles) {
      expect([...attackers, ...defenders].find(({ id }) => id === old.id)).toMatchObject(old);
    }
    expect(selectPicks(state, "attacker").map(({ id }) => id)).toEqual(simulation.attackerIds);
  }
});

describe("the first release's three rule sets become one", () => {
  const store = (key, body) =>
    disk.database.run("INSERT OR REPLACE INTO preferences VALUES (?, ?)", [
      key,
      JSON.stringify(body),
    ]);
  const NO_PICKS = { attacker: null, defender: null };

  test.each([
    ["a game with a card", { ofGame: "eleventh" }],
    ["a game with a card, never having saved a setting", { ofGame: "eleventh", unsaved: true }],
    ["Tournament Mode", { ofGame: "eleventh", picked: NO_PICKS, tournamentMode: true }],
    ["the simulation", { ofSimulation: "eleventh", picked: NO_PICKS }],
  ])("that of %s", async (_, { ofGame = "classic", ofSimulation = "classic", ...old }) => {
    const game = preference("game");
    const { picked = game.picked, tournamentMode = false } = old;
    store("game", { ...game, picked, situation: { ruleset: ofGame } });
    store("simulation", { ...preference("simulation"), ruleset: ofSimulation });
    store("settings", { ...preference("settings"), ruleset: "classic", tournamentMode });
    if (old.unsaved) disk.database.run("DELETE FROM preferences WHERE key = 'settings'");
    const app = await launch();
    expect(app.getState().notice).toBeNull();
    app.dispatch(play(startGame(null, null)));
    const state = (await launch()).getState();
    expect([state.settings, selectConfig(state), selectTable(state)]).toMatchObject(
      Array(3).fill({ ruleset: "eleventh" }),
    );
    expect(JSON.stringify(["game", "simulation"].map(preference))).not.toContain("ruleset");
  });
});

test("the second release's data opens whole, with its card, at each launch", async () => {
  await disk.wipe(read("database.sqlite", "v2"));
  const { card, ruleset, ...counts } = JSON.parse(read("expected.json", "v2"));
  const profiles = bodies("SELECT body FROM profiles");
  const [settings, simulation, game] = ["settings", "simulation", "game"].map(preference);
  // Units no longer keep a phase for the turn. That of the card's attacker is in its figures.
  for (const { turn } of Object.values(game.ledgers)) delete turn.phases;
  for (let time = 0; time < 2; time++) {
    const player = await Player.start();
    const state = player.store.getState();
    const { attackers, defenders } = state.library;
    expect(state).toMatchObject({ notice: null, setAside: [], settings, simulation, game });
    expect(state.settings.ruleset).toBe(ruleset);
    expect([attackers.length, defenders.length]).toEqual([counts.attackers, counts.defenders]);
    for (const old of profiles) {
      expect([...attackers, ...defenders].find(({ id }) => id === old.id)).toMatchObject(old);
    }
    const { attacker, target } = player.table;
    expect([attacker.unit.name, target.unit.name]).toEqual([card.attacker, card.target]);
    expect(player.card.meanDamage).toBeCloseTo(card.meanDamage, 2);
    expect(player.card.meanSlain).toBeCloseTo(card.meanSlain, 2);
  }
});

test.each(["v1", "v2"])("the export of %s imports as the same profiles", async (release) => {
  await disk.wipe(read("database.sqlite", release));
  const contents = ({ attackers, defenders }) => [...attackers, ...defenders].map(withoutIds);
  const stored = (await launch()).getState().library;
  await disk.wipe();
  const store = await launch();
  offerFile(read("export.zip", release));
  const file = await pickImport(store.getState().library, () => {});
  expect(file.invalid).toEqual([]);
  await store.dispatch(importProfiles(file, "skip"));
  expect(contents((await launch()).getState().library)).toEqual(contents(stored));
});

test("the first release's set-up gives the same results, with every modifier and a hold", async () => {
  const old = preference("simulation");
  const holder = bodies("SELECT body FROM profiles").find(
    ({ id, weapons }) => old.attackerIds.includes(id) && weapons[1]?.kind === "ranged",
  );
  const flags = ["cpSaveReroll", "grenade", "tankShock", "halfRange", "stationary", "charged"];
  for (const flag of flags) old[flag] = true;
  old.rerollWeaponId = holder.weapons[0].id;
  Object.assign(
    old.boosts,
    { woundMod: -1, apMod: 1, rerollHits: "ones", rerollWounds: "nonCritical", criticalHitOn: 5 },
    { lethalHits: true, devastatingWounds: true, ignoresCover: true },
  );
  disk.database.run("UPDATE preferences SET body = ? WHERE key = 'simulation'", [
    JSON.stringify(old),
  ]);
  const store = await launch();
  const { attackers, defenders } = store.getState().library;
  const { rows, columns } = await runAfter(store);
  expect(rows.flatMap(({ notes }) => notes)).toEqual([
    `Save re-roll held for ${holder.weapons[0].name}`,
  ]);
  const rng = mulberry32(old.seed);
  const team = old.attackerIds.map((id) => attackers.find((each) => each.id === id));
  const direct = old.defenderIds.flatMap((id) => {
    const defender = defenders.find((each) => each.id === id);
    return simulate({ ...old, defenderIds: [id], saveRerollWaits: true }, team, [defender], rng);
  });
  expect(columns.flatMap(({ results }) => results)).toEqual(direct);
});
