// Rules that depend on the target's state as each attacker starts.
import { copiesToWipe, explain, finish, mulberry32, simulate, solve, solveTogether } from ".";
import { RULESET_KEYS } from "../models/rulesets";
import { ArmyGenerator } from "../testing/armyGenerator";
import { makeAttacker, makeDefender, makeScenario } from "../testing/profiles";
import { aftermathsOf } from "./results/aftermath";
import { woundsLostByLine } from "./target/states";

const line = (fields) => ({
  name: "Line",
  models: 1,
  toughness: 4,
  save: 7,
  woundsPerModel: 1,
  ...fields,
});
const chief = line({ name: "Chief", woundsPerModel: 4, character: true });
const unit = (groups, fields = {}) => ({ ...makeDefender({ models: 2 }), groups, ...fields });
const losing = ({ id }, lost) => ({ woundsLost: { [id]: lost } });

test("attackers together do what they do one at a time, with the casualties entered between", () => {
  let mattered = 0;
  for (let seed = 0; seed < 120; seed++) {
    const generator = new ArmyGenerator(mulberry32(seed), 0.4);
    const { config, attackers, defenders } = generator.armyScenario(2);
    const [defender] = defenders;
    const situation = { ruleset: config.ruleset, inCover: config.inCover };
    const when = generator.pick([null, "targetBelowStarting", "targetBelowHalf"]);
    const finisher = { name: "Finisher", effects: { woundMod: 1, attacksMod: 1 }, when };
    // Either/or weapons are chosen before any casualties.
    const weapons = attackers[1].weapons.map((weapon) => ({ ...weapon, choice: null }));
    const second = { ...attackers[1], weapons, abilities: [...attackers[1].abilities, finisher] };
    const together = solveTogether(situation, [attackers[0], second], defender);
    const [first] = finish(aftermathsOf(situation, [attackers[0]], defender));
    if (!together.exact) continue;

    const apart = { wounds: 0, wipe: 0, hits: first.rolled.stageMeans.hits };
    const hits = new Set();
    first.states.forEach((state, at) => {
      const lost = woundsLostByLine(first.target, state);
      const next = solve({ ...situation, ...losing(defender, lost) }, second, defender);
      const chance = first.chances[at];
      apart.wounds += chance * lost.reduce((sum, wounds) => sum + wounds, next.meanDamage);
      apart.wipe += chance * (state === first.target.size - 1 ? 1 : next.wipeChance);
      apart.hits += chance * next.stageMeans.hits;
      hits.add(next.stageMeans.hits.toFixed(6));
    });
    expect({ seed, ...apart }).toEqual({
      seed,
      wounds: expect.closeTo(together.meanDamage, 7),
      wipe: expect.closeTo(together.wipeChance, 7),
      hits: expect.closeTo(together.stageMeans.hits, 7),
    });
    if (hits.size > 1) mattered++;
  }
  expect(mattered).toBeGreaterThan(40);
});

test.each([
  ["targetBelowStarting", { models: 4, woundsPerModel: 2 }, 2],
  ["targetBelowHalf", { models: 4, woundsPerModel: 2 }, 6],
  ["targetBelowStarting", { models: 1, woundsPerModel: 8 }, 1],
  ["targetBelowHalf", { models: 1, woundsPerModel: 8 }, 5],
])("%s holds for %j from %i wounds lost", (when, fields, lost) => {
  const abilities = [{ name: "Finisher", effects: { hitMod: 1 }, when }];
  const [attacker, defender] = [{ ...makeAttacker(), abilities }, makeDefender(fields)];
  const hitsOn = (wounds) =>
    explain(losing(defender, wounds), attacker, defender).weapons[0].hitsOn;
  expect([hitsOn(lost - 1), hitsOn(lost)]).toEqual([3, 2]);
});

test("simulated attackers and copies meet a condition that earlier ones bring about", () => {
  const abilities = [{ name: "Finisher", effects: { attacksMod: 2 }, when: "targetBelowStarting" }];
  const team = [0, 1].map(() => ({ ...makeAttacker([{}], { models: 1 }), abilities }));
  const defender = makeDefender();
  const { config } = makeScenario(team, [defender], { iterations: 50_000 });
  const [, later, both] = simulate(config, team, [defender], mulberry32(1));
  // The first slays a model one time in three.
  expect(later.weaponStages[0].attacks).toBeCloseTo(5 / 3, 1);
  expect(both.meanDamage).toBeCloseTo(8 / 9, 1);
  expect(finish(copiesToWipe({}, team[0], defender)).results[1].meanDamage).toBeCloseTo(8 / 9, 9);
});

test("a keyword goes with its lines, and a weapon that waited for that attacks", () => {
  const defender = unit([chief], { keywords: ["Psyker"], keywordLines: { PSYKER: [0] } });
  const opener = makeAttacker([{}], { models: 2 });
  const picky = makeAttacker([{ against: "PSYKER" }, { against: "non-PSYKER", attacks: 2 }]);
  const { config } = makeScenario([opener, picky], [defender], { iterations: 50_000 });
  const [, { played, weaponStages }] = simulate(config, [opener, picky], [defender], mulberry32(1));
  expect(played[0].weaponIds).toEqual(picky.weapons.map(({ id }) => id));
  expect(weaponStages.map(({ attacks }) => attacks)).toEqual([
    expect.closeTo(80 / 9, 0),
    expect.closeTo(20 / 9, 0),
  ]);
  expect(solveTogether({}, [opener, picky], defender).stageMeans.attacks).toBeCloseTo(
    2 + 100 / 9,
    9,
  );
});

describe.each(RULESET_KEYS)("who is hit, %s", (ruleset) => {
  const sniper = makeAttacker([{ rules: { precision: true } }]);
  const targetOf = (defender, lost = 0, attacker = sniper) =>
    explain({ ruleset, ...losing(defender, lost) }, attacker, defender).target;

  test("a retinue sets the Toughness only once the squad is dead, with the characters", () => {
    const retinue = line({ toughness: 6, leader: true });
    const defender = unit([retinue, { ...chief, toughness: 8, leader: true }], { hitFirst: 1 });
    const losses = [[0], [2], [2, 0, 4], [0, 1]];
    expect(losses.map((lost) => targetOf(defender, lost).toughnessOf)).toEqual([0, 2, 1, 0]);
  });

  test("the line to hit first follows a hurt one, and Precision's aim comes before one", () => {
    const groups = [line({ woundsPerModel: 2 }), line(), chief, chief];
    const defender = unit(groups, { hitFirst: 2, precisionAt: 4 });
    expect(targetOf(defender)).toMatchObject({ hitFirst: 2, precisionAt: 4 });
    expect(targetOf(defender, [0, 1, 0, 1])).toMatchObject({ hitFirst: 1, precisionAt: 4 });
    expect(targetOf(defender, 0, makeAttacker()).precisionAt).toBeNull();
    const { groups: losses } = solve({ ruleset }, makeAttacker([{}], { models: 1 }), defender);
    expect(losses.map(({ meanSlain }) => meanSlain)).toEqual([
      0,
      0,
      expect.closeTo(1 / 3, 9),
      0,
      0,
    ]);
  });
});
