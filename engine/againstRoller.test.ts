import { mulberry32, simulate, solve } from ".";
import { Generator } from "../testing/generators";
import { makeAttacker, makeDefender, makeScenario } from "../testing/profiles";
import { rollEveryDie } from "../testing/roller";
import { atLeast, zeros } from "./chances";
import { compileMatchup } from "./matchup";
import { sampleDamage } from "./sampler";

const ITERATIONS = 10_000;
const seeds = (count) => Array.from({ length: count }, (_, seed) => seed);
const scenarioFor = (seed, attackers) => new Generator(mulberry32(seed), 0.35).scenario(attackers);
const shares = (histogram) => histogram.map((count) => count / ITERATIONS);

// A Kolmogorov–Smirnov bound that a correct engine passes all but once in 100,000 tries.
function expectSameShape(first, second, samples) {
  const [a, b] = [atLeast(first), atLeast(second)];
  const gaps = seeds(Math.max(a.length, b.length)).map((n) => Math.abs((a[n] ?? 0) - (b[n] ?? 0)));
  expect(Math.max(...gaps)).toBeLessThan(2.5 * Math.sqrt(samples / ITERATIONS));
}

function expectSameStages(stageMeans, tally) {
  for (const [stage, total] of Object.entries(tally.stages)) {
    const mean = stageMeans[stage];
    expect(Math.abs(total / ITERATIONS - mean)).toBeLessThan(0.01 + 0.15 * Math.sqrt(mean));
  }
}

test.each(seeds(150))("solve and the sampler agree with rolling every die, seed %i", (seed) => {
  const { config, attackers, defenders } = scenarioFor(seed, 1);
  const [tally] = rollEveryDie(config, attackers, defenders[0], mulberry32(seed + 1));
  const solution = solve(config, attackers[0], defenders[0]);
  expectSameShape(solution.damageChances, shares(tally.damage), solution.exact ? 1 : 6);
  expectSameShape(solution.slainChances, shares(tally.slain), solution.exact ? 1 : 6);
  expectSameStages(solution.stageMeans, tally);
  expect(Math.min(...solution.damageChances)).toBeGreaterThanOrEqual(0);

  const matchup = compileMatchup(config, attackers[0], defenders[0]);
  const sampled = zeros(matchup.pool + 1);
  const rng = mulberry32(seed + 2);
  for (let n = 0; n < ITERATIONS; n++) sampled[sampleDamage(matchup, matchup.woundsLost, rng)]++;
  expectSameShape(shares(sampled), shares(tally.damage), 2);
});

test.each(seeds(60))("a shared pool agrees with rolling every die, seed %i", (seed) => {
  const { config, attackers, defenders } = scenarioFor(1_000 + seed, 3);
  const tallies = rollEveryDie(config, attackers, defenders[0], mulberry32(seed + 1));
  const results = simulate(config, attackers, defenders, mulberry32(seed + 2));
  tallies.forEach((tally, index) => {
    expectSameShape(shares(results[index].damageHistogram), shares(tally.damage), 2);
    expectSameShape(shares(results[index].slainHistogram), shares(tally.slain), 2);
    expectSameStages(results[index].stageMeans, tally);
    expect(Math.abs(results[index].wipeChance - tally.wipes / ITERATIONS)).toBeLessThan(0.03);
    expect(results[index].canWipe || tally.wipes === 0).toBe(true);
  });
  for (const key of ["meanDamage", "meanSlain", "wipeChance"]) {
    expect(results[0][key] + results[1][key] + results[2][key]).toBeCloseTo(results[3][key], 9);
  }
});

test("a matchup too large to solve is sampled, and still agrees", () => {
  const rules = { devastatingWounds: true, sustainedHits: 1, blast: true };
  const attacker = makeAttacker([{ attacks: "D6+3", damage: "D6", rules }]);
  const defender = makeDefender({ models: 20, woundsPerModel: 12, save: 4, fnp: 6 });
  const { config } = makeScenario([attacker], [defender], { cpSaveReroll: true });
  const [tally] = rollEveryDie(config, [attacker], defender, mulberry32(1));
  const [result] = simulate(config, [attacker], [defender], mulberry32(2));
  const solution = solve(config, attacker, defender);
  expect(solution.exact).toBe(false);
  expectSameShape(shares(result.damageHistogram), shares(tally.damage), 2);
  expectSameShape(solution.damageChances, shares(tally.damage), 6);
  expectSameStages(result.stageMeans, tally);
});
