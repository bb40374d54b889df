import { mulberry32, simulate, simulateInSteps, solve } from "..";
import cases from "../../fixtures/rule-cases.json";
import { largestScenario } from "../../testing/generators";
import { makeAttacker, makeDefender, makeScenario } from "../../testing/profiles";

const run = ({ config, attackers, defenders }, seed = config.seed) =>
  simulate(config, attackers, defenders, mulberry32(seed));
const caseNamed = (name) => cases.find((example) => example.name === name);

test("a seed always gives the same results, and another seed others", () => {
  const scenario = caseNamed("checks 10 and 12, two by two");
  expect(run(scenario, 7)).toEqual(run(scenario, 7));
  expect(run(scenario, 7)).not.toEqual(run(scenario, 8));
});

test("two runs paused at every step give the results of unbroken runs, and full progress", () => {
  const scenarios = [caseNamed("each attacker alone"), largestScenario(true)];
  const runs = scenarios.map(({ config, attackers, defenders }) => ({
    task: simulateInSteps(config, attackers, defenders, mulberry32(config.seed)),
    progress: 0,
    results: null,
  }));
  while (runs.some(({ results }) => !results)) {
    for (const paused of runs.filter(({ results }) => !results)) {
      const step = paused.task.next();
      if (step.done) paused.results = step.value;
      else paused.progress += step.value;
    }
  }
  runs.forEach(({ results, progress }, index) => {
    expect(results).toEqual(run(scenarios[index]));
    expect(progress).toBeCloseTo(1, 9);
  });
});

test.each(["checks 10 and 12, two by two", "Blast recounts for the second attacker"])(
  "the spread between seeds is that of real iterations: %s",
  (name) => {
    const example = caseNamed(name);
    const scenario = { ...example, config: { ...example.config, iterations: 1_000 } };
    const runs = Array.from({ length: 1_000 }, (_, seed) => run(scenario, seed));
    example.expected.forEach(({ meanDamage, sdDamage }, cell) => {
      const squares = runs.map((results) => (results[cell].meanDamage - meanDamage) ** 2);
      const spread = Math.sqrt(squares.reduce((a, b) => a + b) / runs.length);
      expect(Math.abs(spread / (sdDamage / Math.sqrt(1_000)) - 1)).toBeLessThan(0.1);
    });
  },
);

test("overkill is exact: 0 where none can be, whatever the seed", () => {
  const tidy = makeScenario([makeAttacker()], [makeDefender()]);
  const wasteful = makeScenario([makeAttacker([{ damage: 3 }])], [makeDefender()]);
  for (const seed of [1, 2, 3]) {
    expect(run(tidy, seed)[0].wastedDamage).toBe(0);
    expect(run(wasteful, seed)[0].wastedDamage).toBeCloseTo((10 / 3) * 2, 9);
  }
});

test("an unlikely wipe is told apart from an impossible one", () => {
  const [unlikely, impossible] = run(
    makeScenario(
      [makeAttacker()],
      [makeDefender({ models: 10, save: 2 }), makeDefender({ models: 11 })],
    ),
  );
  expect(unlikely).toMatchObject({ wipeChance: 0, canWipe: true });
  expect(impossible).toMatchObject({ wipeChance: 0, canWipe: false });
});

test("ROI by wounds counts a hurt model that survives; free attackers have no ROI", () => {
  const tank = makeDefender({ models: 1, woundsPerModel: 20, points: 200 });
  const solution = solve({}, makeAttacker([{}], { points: 100 }), tank);
  expect(solution.roi).toBe(0);
  expect(solution.woundRoi).toBeCloseTo(100 / 3, 9);
  expect(solve({}, makeAttacker([{}], { points: 0 }), tank).roi).toBeNull();
});

test("a unit that is already dead loses nothing more", () => {
  const defender = makeDefender({ models: 2 });
  const scenario = makeScenario([makeAttacker()], [defender], { woundsLost: { [defender.id]: 5 } });
  const nothing = { meanDamage: 0, meanSlain: 0, wipeChance: 0 };
  expect(run(scenario)[0]).toMatchObject(nothing);
  expect(solve(scenario.config, scenario.attackers[0], defender)).toMatchObject(nothing);
});

test("the largest valid profiles run", () => {
  expect(run(largestScenario(true))[0]).toMatchObject({ meanDamage: 3_000, wipeChance: 1 });
  // 810,000 attacks, each needing a 6, a 6, a failed 2+ save and a failed 2+ Feel No Pain.
  expect(Math.abs(run(largestScenario(false))[0].meanDamage - 810_000 / 6 ** 4)).toBeLessThan(4);
});

test("iterations outside the limits and unknown ids are refused", () => {
  const scenario = (config) => makeScenario([makeAttacker()], [makeDefender()], config);
  expect(() => run(scenario({ iterations: 999 }))).toThrow("1000 to 50000");
  expect(() => run(scenario({ iterations: 50_001 }))).toThrow("1000 to 50000");
  expect(() => run(scenario({ defenderIds: ["gone"] }))).toThrow('"gone"');
});
