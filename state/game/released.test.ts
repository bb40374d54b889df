// A game that the first release stored opens with the same card.
import { disk } from "expo-sqlite";
import * as fc from "fast-check";
import { readFileSync } from "node:fs";
import { solve } from "../../engine";
import { Player } from "../../testing/game";

const read = (name) => readFileSync(`fixtures/released/v1/${name}`);
const bodies = (sql) => disk.database.exec(sql)[0].values.map(([body]) => JSON.parse(body));
const closeTo = ({ meanDamage, meanSlain, wipeChance }) => ({
  meanDamage: expect.closeTo(meanDamage, 9),
  meanSlain: expect.closeTo(meanSlain, 9),
  wipeChance: expect.closeTo(wipeChance, 9),
});

test("the stored sample keeps its card, casualties, quick target, tag and recent picks", async () => {
  await disk.wipe(read("database.sqlite"));
  const { card } = JSON.parse(read("expected.json"));
  const player = await Player.start();
  const { attacker, target, game } = player.table;
  expect([attacker.unit.name, target.unit.name]).toEqual([card.attacker, card.target]);
  expect(player.card).toMatchObject(closeTo(card));
  expect(Object.values(game.ledgers.mine.casualties).sort()).toEqual([[1], [3], [7]]);
  expect(game.ledgers.mine.quick).toMatchObject([{ record: { toughness: 9, woundsPerModel: 11 } }]);
  expect(game.players).toMatchObject({
    mine: { tag: "Sample", recent: [attacker.id, expect.any(String)] },
    theirs: { tag: null, recent: [target.id, expect.any(String)] },
  });
});

/** How the first release read its game. */
function oldCard({ situation, units, targets }, attacker, defender) {
  const changes = units[attacker.id];
  const models = Math.min(changes.models ?? attacker.models, attacker.models);
  const weapons = attacker.weapons.map((weapon) => {
    const full = { count: weapon.count ?? attacker.models, models: attacker.models };
    const { enabled = weapon.enabled, carried = full } = changes.weapons[weapon.id] ?? {};
    const count = Math.min(carried.count, Math.ceil(carried.count / carried.models) * models);
    return { ...weapon, enabled, count };
  });
  const mixed = weapons.some(({ kind }) => kind !== weapons[0].kind);
  const { woundsLost = 0, keywords = [] } = targets[defender.id];
  const lost = Math.min(woundsLost, defender.models * defender.woundsPerModel - 1);
  const phase = changes.phase ?? (mixed ? "shooting" : "all");
  return solve(
    { ...situation, phase, woundsLost: { [defender.id]: lost } },
    { ...attacker, models, weapons },
    { ...defender, keywords: [...(defender.keywords ?? []), ...keywords] },
  );
}

const some = (fields) => fc.record(fields, { requiredKeys: [] });
const upTo = (max) => fc.integer({ min: 1, max });
const FLAGS = "inCover grenade tankShock cpSaveReroll halfRange stationary charged".split(" ");
const oldGame = fc.record({
  picks: fc.tuple(fc.nat(8), fc.nat(9)),
  /** Gives the attacker the name of one of the defenders. */
  namesake: fc.option(fc.nat(8), { freq: 2 }),
  situation: some({
    ...Object.fromEntries(FLAGS.map((flag) => [flag, fc.boolean()])),
    boosts: some({
      hitMod: fc.constantFrom(1, -1),
      apMod: fc.constantFrom(1, -1),
      rerollWounds: fc.constantFrom("ones", "failed", "nonCritical"),
      sustainedHits: fc.constantFrom(1, 3, "D3"),
      criticalHitOn: fc.constantFrom(2, 5),
      devastatingWounds: fc.constant(true),
      ignoresCover: fc.constant(true),
    }),
  }),
  ruleset: fc.constantFrom("classic", "eleventh"),
  unit: some({ models: upTo(10), phase: fc.constantFrom("all", "shooting", "melee") }),
  weapon: some({ enabled: fc.boolean(), carried: fc.record({ count: upTo(12), models: upTo(5) }) }),
  target: some({ woundsLost: fc.nat(20), keywords: fc.constant(["VEHICLE"]) }),
});

test("any first-release game opens with the same card", async () => {
  const property = fc.asyncProperty(oldGame, async ({ picks, namesake, ruleset, ...made }) => {
    await disk.wipe(read("database.sqlite"));
    const [stored] = bodies("SELECT body FROM preferences WHERE key = 'game'");
    const [attackers, defenders] = ["attacker", "defender"].map((kind) =>
      bodies(`SELECT body FROM profiles WHERE kind = '${kind}'`),
    );
    const attacker = { ...attackers[picks[0]], name: defenders[namesake]?.name ?? "Alone" };
    const defender = defenders[picks[1]] ?? { ...stored.quickStats, id: "quick-target" };
    const game = {
      ...stored,
      picked: { attacker: attacker.id, defender: defender.id },
      situation: { ...made.situation, ruleset },
      units: {
        [attacker.id]: { ...made.unit, weapons: { [attacker.weapons[0].id]: made.weapon } },
      },
      targets: { ...stored.targets, [defender.id]: made.target },
    };
    const write = (sql, body, key) => disk.database.run(sql, [JSON.stringify(body), key]);
    write("UPDATE profiles SET body = ? WHERE id = ?", attacker, attacker.id);
    write("UPDATE preferences SET body = ? WHERE key = ?", game, "game");
    const player = await Player.start();
    expect(player.store.getState().notice).toBeNull();
    expect(player.card).toMatchObject(closeTo(oldCard(game, attacker, defender)));
  });
  await fc.assert(property, { seed: 4, numRuns: 120 });
});
