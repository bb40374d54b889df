import {
  ESTIMATE_ITERATIONS,
  estimate,
  finish,
  mulberry32,
  simulate,
  solve,
  solveTogether,
} from ".";
import cases from "../fixtures/rule-cases.json";
import { abilitySchema } from "../models/ability";
import { isOn } from "../models/activeRules";
import { attackerSchema, defenderSchema } from "../models/profile";
import { keysOn } from "../models/rules";
import { RULESET_KEYS } from "../models/rulesets";
import { ArmyGenerator } from "../testing/armyGenerator";
import { makeAttacker, makeDefender, makeScenario } from "../testing/profiles";
import { rollEveryDie } from "../testing/roller";
import { disagreements } from "../testing/roller/compare";

// ROLLER_SCALE=20 tries twenty times as many fights.
const SCALE = Number(process.env.ROLLER_SCALE ?? 1);
const seeds = (first, count) => Array.from({ length: count * SCALE }, (_, n) => first * 1e6 + n);
const generatorFor = (seed) => new ArmyGenerator(mulberry32(seed), 0.3);

function costOf(attackers, defender) {
  const points = [defender, ...attackers].map((profile) => profile.points);
  return (!points.includes(null) && points.slice(1).reduce((a, b) => a + b)) || null;
}

/** Each claim is of one `attacker`'s share, or without one of them all. */
function expectRollerToAgree(config, attackers, defender, claims) {
  let first;
  for (const { shares, combined } of rollEveryDie(config, attackers, defender, mulberry32(1))) {
    const found = claims.flatMap(({ from, attacker, samples = Infinity, ...claim }) => {
      const tally = attacker ? shares[attackers.indexOf(attacker)] : combined;
      const cost = costOf(attacker ? [attacker] : attackers, defender);
      return disagreements(claim, tally, { samples, cost }).map((text) => `${from}, ${text}`);
    });
    if (found.length === 0) return;
    first ??= found;
  }
  expect(first).toEqual([]);
}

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

/** With every default. The lines that an ability depends on are no part of a stored profile. */
function filledIn({ abilities = [], ...record }) {
  return {
    ...defenderSchema.parse(record),
    abilities: abilities.map(({ whileAlive, onceDead, ...stored }) => ({
      ...abilitySchema.parse(stored),
      whileAlive,
      onceDead,
    })),
  };
}

test.each(cases.map((each) => [each.name, each]))("the roller plays case %s", (_, each) => {
  const config = { ...each.config, iterations: 1_000 };
  const attackers = each.attackers.map((attacker) => attackerSchema.parse(attacker));
  for (const defender of each.defenders.map(filledIn)) {
    const claims = each.expected
      .filter(({ defenderId }) => defenderId === defender.id)
      .map((claim) => ({
        ...claim,
        from: claim.attackerId ?? "combined",
        attacker: attackers.find(({ id }) => id === claim.attackerId),
      }));
    if (config.sharedPool !== false) expectRollerToAgree(config, attackers, defender, claims);
    else {
      for (const claim of claims) {
        const fighting = claim.attacker ? [claim.attacker] : attackers;
        expectRollerToAgree(config, fighting, defender, [claim]);
      }
    }
  }
});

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

test("a figure that is 5% off does not pass for sampling error", () => {
  const { config, attackers, defenders } = makeScenario([makeAttacker()], [makeDefender()]);
  const claim = (mean) => [{ meanDamage: mean, meanSlain: mean, wipeChance: 0, roi: null }];
  expectRollerToAgree(config, attackers, defenders[0], claim(10 / 3));
  expect(() => expectRollerToAgree(config, attackers, defenders[0], claim(3.5))).toThrow();
});
