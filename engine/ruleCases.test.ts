import { adviseReroll, finish, mulberry32, simulate, solve } from ".";
import cases from "../fixtures/rule-cases.json";

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const expectWithin = (actual, expected, margin) =>
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(margin + 1e-6);
const pairs = cases.filter((example) => example.expected.length === 1);

test.each(pairs)("solve: $name", ({ config, attackers, defenders, expected: [expected] }) => {
  const solution = solve(config, attackers[0], defenders[0]);
  expect(solution.exact).toBe(true);
  for (const key of ["meanDamage", "meanSlain", "wipeChance"]) {
    expectWithin(solution[key], expected[key], 0);
  }
  for (const [stage, mean] of Object.entries(expected.stageMeans)) {
    expectWithin(solution.stageMeans[stage], mean, 0);
  }
  expect(solution.roi).toEqual(expected.roi === null ? null : expect.closeTo(expected.roi, 6));
  expect(sum(solution.damageChances)).toBeCloseTo(1, 12);
  expect(sum(solution.slainChances)).toBeCloseTo(1, 12);
});

test.each(cases)("simulate: $name", ({ config, attackers, defenders, expected }) => {
  const results = simulate(config, attackers, defenders, mulberry32(config.seed));
  const margin = (deviation) => (4.5 * deviation) / Math.sqrt(config.iterations);
  expect(results).toHaveLength(expected.length);
  expected.forEach((cell, index) => {
    const result = results[index];
    const wipeDeviation = Math.sqrt(cell.wipeChance * (1 - cell.wipeChance));
    expect(result).toMatchObject({ attackerId: cell.attackerId, defenderId: cell.defenderId });
    expectWithin(result.meanDamage, cell.meanDamage, margin(cell.sdDamage));
    expectWithin(result.meanSlain, cell.meanSlain, margin(cell.sdSlain));
    expectWithin(result.wipeChance, cell.wipeChance, margin(wipeDeviation) + 1 / config.iterations);
    expect(result.roi === null).toBe(cell.roi === null);
    if (cell.roi && cell.meanSlain > 0.01) {
      expect(result.roi / result.meanSlain / (cell.roi / cell.meanSlain)).toBeCloseTo(1, 5);
    }
    for (const [stage, mean] of Object.entries(cell.stageMeans)) {
      expectWithin(result.stageMeans[stage], mean, 0.01 * mean);
    }
    expect(sum(result.damageHistogram)).toBe(config.iterations);
    expect(sum(result.slainHistogram)).toBe(config.iterations);
  });
});

describe("re-roll advice", () => {
  const adviceFor = ({ config, attackers, defenders }) =>
    finish(adviseReroll(config, attackers[0], defenders[0]));

  test.each(pairs.filter(({ config }) => config.cpSaveReroll))("matches: $name", (example) => {
    const { plans, without } = adviceFor(example);
    const held = plans.find((plan) => plan.weapon?.id === example.config.rerollWeaponId);
    const outcome = (held ?? plans[0])?.outcome ?? without;
    expectWithin(outcome.meanDamage, example.expected[0].meanDamage, 0);
    expectWithin(outcome.wipeChance, example.expected[0].wipeChance, 0);
  });

  test("holds the re-roll for the big gun", () => {
    const advice = adviceFor(cases.find(({ name }) => name === "re-roll on the first failed save"));
    expect(advice.plans.map((plan) => plan.weapon?.id)).toEqual([undefined, "a1w1", "a1w2"]);
    expect(advice.best.weapon.id).toBe("a1w2");
    expect(advice.best.outcome.meanDamage).toBeCloseTo(2.85875244, 6);
    expect(advice.negligible).toBe(false);
  });

  test("has no plan when no save can pass", () => {
    const advice = adviceFor(cases.find(({ name }) => name.startsWith("a 6 does not pass")));
    expect(advice).toMatchObject({ plans: [], best: null, negligible: true });
  });
});
