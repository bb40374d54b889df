import {
  ESTIMATE_ITERATIONS,
  estimate,
  finish,
  mulberry32,
  simulate,
  solve,
  solveTogether,
} from ".";
import { isOn } from "../models/activeRules";
import { keysOn } from "../models/rules";
import { RULESET_KEYS } from "../models/rulesets";
import { ArmyGenerator } from "../testing/armyGenerator";
import { makeAttacker, makeDefender, makeScenario } from "../testing/profiles";
import { expectRollerToAgree } from "../testing/roller/expectation";

// ROLLER_SCALE=20 tries twenty times as many fights.
const SCALE = Number(process.env.ROLLER_SCALE ?? 1);
const seeds = (first, count) => Array.from({ length: count * SCALE }, (_, n) => first * 1e6 + n);
const generatorFor = (seed) => new ArmyGenerator(mulberry32(seed), 0.3);

const solved = (from, solution) => ({
  ...solution,
  from,
  samples: solution.exact ? Infinity : ESTIMATE_ITERATIONS,
  damage: solution.damageChances,
  slain: solution.slainChances,
});

const simulated = (config, attackers, defender) =>
  simulate(config, attackers, [defender], mulberry32(2)).map((result, index) => ({
    ...result,
    from: `simulate[${index}]`,
    attacker: attackers[index],
    samples: config.iterations,
    damage: result.damageHistogram,
    slain: result.slainHistogram,
  }));

function expectEngineToAgree({ attackers, defenders: [defender], ...scenario }) {
  const config = { ...scenario.config, iterations: 4_000 };
  const estimated = finish(estimate(config, attackers, defender));
  const results = simulated(config, attackers, defender);
  const isShared = attackers.length > 1;
  expectRollerToAgree(config, attackers, defender, [
    isShared
      ? solved("solveTogether", solveTogether(config, attackers, defender))
      : solved("solve", solve(config, attackers[0], defender)),
    solved("estimate", estimated),
    ...results,
  ]);
  expect(estimated.exact).toBe(false);
  expect(results).toHaveLength(attackers.length + +isShared);
  for (const key of ["meanDamage", "meanSlain", "wipeChance"]) {
    const total = attackers.reduce((sum, _, index) => sum + results[index][key], 0);
    expect(total).toBeCloseTo(results.at(-1)[key], 9);
  }
}

describe("the engine agrees with rolling every die", () => {
  test.each(seeds(1, 30))("one stat line, seed %i", (seed) => {
    expectEngineToAgree(generatorFor(seed).scenario(seed % 4 ? 1 : 3));
  });

  test.each(seeds(2, 110))("leaders and abilities, seed %i", (seed) => {
    expectEngineToAgree(generatorFor(seed).armyScenario(1));
  });

  test.each(seeds(3, 30))("a shared pool, seed %i", (seed) => {
    expectEngineToAgree(generatorFor(seed).armyScenario(2 + (seed % 2)));
  });

  test.each(seeds(4, 30))("each attacker in its own situation, seed %i", (seed) => {
    const generator = generatorFor(seed);
    const scenario = generator.armyScenario(2 + (seed % 2));
    const attackers = scenario.attackers.map((attacker) => generator.situated(attacker));
    expectEngineToAgree({ ...scenario, attackers });
  });

  test.each([0, 1, 2, "D3"])("Lethal and Devastating with Sustained Hits %s", (sustainedHits) => {
    const rules = { lethalHits: true, devastatingWounds: true, criticalHitOn: 4, sustainedHits };
    const attacker = makeAttacker(
      [
        { damage: 2, rules },
        { damage: "D3", rules },
      ],
      { models: 4 },
    );
    const defender = makeDefender({ models: 6, woundsPerModel: 3, save: 4 });
    expectEngineToAgree(makeScenario([attacker], [defender], { cpSaveReroll: true }));
  });

  test.each(RULESET_KEYS)("a save re-roll held for no save, %s", (ruleset) => {
    const team = [[{ ap: 4 }], [{ ap: 4 }, {}]].map((weapons) =>
      makeAttacker(weapons, { models: 4 }),
    );
    const rerollWeaponId = team[1].weapons[0].id;
    const config = { ruleset, cpSaveReroll: true, saveRerollWaits: true, rerollWeaponId };
    expectEngineToAgree(makeScenario(team, [makeDefender({ save: 4 })], config));
  });

  test.each(RULESET_KEYS)("a very large fight, %s", (ruleset) => {
    const rules = { devastatingWounds: true, sustainedHits: 1, blast: true };
    const attacker = makeAttacker([{ attacks: "D6+3", damage: "D6", rules }]);
    const defender = makeDefender({ models: 20, woundsPerModel: 12, save: 4, fnp: 6 });
    expectEngineToAgree(makeScenario([attacker], [defender], { ruleset, cpSaveReroll: true }));
  });
});

test("the generated fights have every rule of the table, wherever it can stand", () => {
  const scenarios = seeds(2, 110).map((seed) => generatorFor(seed).armyScenario(1));
  const profiles = scenarios.flatMap(({ attackers, defenders }) => [...attackers, ...defenders]);
  const holders = {
    weapon: profiles.flatMap(({ weapons = [] }) => weapons.map(({ rules }) => rules)),
    effect: profiles.flatMap(({ abilities }) => abilities.map(({ effects }) => effects)),
    defender: profiles,
  };
  for (const [holder, all] of Object.entries(holders)) {
    expect(keysOn(holder).filter((key) => !all.some((each) => isOn(key, each[key])))).toEqual([]);
  }
});
