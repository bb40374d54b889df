import { mulberry32, simulate, solve, solveTogether } from ".";
import cases from "../fixtures/rule-cases.json";

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const expectWithin = (actual, expected, margin) =>
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(margin + 1e-6);

/** The cells that `solve` or `solveTogether` answers; later shares of a pool are `simulate`'s. */
function solvedCells({ config, attackers, defenders, expected }) {
  return expected.flatMap((cell) => {
    const defender = defenders.find(({ id }) => id === cell.defenderId);
    const attacker = attackers.find(({ id }) => id === cell.attackerId);
    if (!attacker) return [[cell, solveTogether(config, attackers, defender)]];
    const isAlone = attackers.length === 1 || config.sharedPool === false;
    return isAlone ? [[cell, solve(config, attacker, defender)]] : [];
  });
}

test.each(cases)("solve: $name", (example) => {
  const cells = solvedCells(example);
  expect(cells.length).toBeGreaterThan(0);
  for (const [expected, solution] of cells) {
    expect(solution.exact).toBe(true);
    for (const key of ["meanDamage", "meanSlain", "wipeChance"])
      expectWithin(solution[key], expected[key], 0);
    for (const [stage, mean] of Object.entries(expected.stageMeans ?? {})) {
      expectWithin(solution.stageMeans[stage], mean, 0);
    }
    expect(solution.groups?.length).toBe(expected.groups?.length);
    expected.groups?.forEach((group, index) => {
      expectWithin(solution.groups[index].meanSlain, group.meanSlain, 0);
      expectWithin(solution.groups[index].wipeChance, group.wipeChance, 0);
    });
    expect(solution.roi).toEqual(expected.roi === null ? null : expect.closeTo(expected.roi, 6));
    expect(sum(solution.damageChances)).toBeCloseTo(1, 12);
    expect(sum(solution.slainChances)).toBeCloseTo(1, 12);
  }
});

test.each(cases)("simulate: $name", ({ config, attackers, defenders, expected }) => {
  const results = simulate(config, attackers, defenders, mulberry32(config.seed));
  const margin = (deviation) => (4.5 * deviation) / Math.sqrt(config.iterations);
  const expectChance = (actual, chance) =>
    expectWithin(actual, chance, margin(Math.sqrt(chance * (1 - chance))) + 1 / config.iterations);
  expect(results).toHaveLength(expected.length);
  expected.forEach((cell, index) => {
    const result = results[index];
    expect(result).toMatchObject({ attackerId: cell.attackerId, defenderId: cell.defenderId });
    expectWithin(result.meanDamage, cell.meanDamage, margin(cell.sdDamage));
    expectWithin(result.meanSlain, cell.meanSlain, margin(cell.sdSlain));
    expectChance(result.wipeChance, cell.wipeChance);
    cell.groups?.forEach((group, at) =>
      expectChance(result.groups[at].wipeChance, group.wipeChance),
    );
    expect(result.roi === null).toBe(cell.roi === null);
    if (cell.roi && cell.meanSlain > 0.01 && !cell.groups) {
      expect(result.roi / result.meanSlain / (cell.roi / cell.meanSlain)).toBeCloseTo(1, 5);
    }
    for (const [stage, mean] of Object.entries(cell.stageMeans ?? {})) {
      expectWithin(result.stageMeans[stage], mean, 0.01 * mean);
    }
    expect(sum(result.damageHistogram)).toBe(config.iterations);
    expect(sum(result.slainHistogram)).toBe(config.iterations);
  });
});
