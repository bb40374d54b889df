import { thin, zeros } from "./chances";
import { drawBinomial, drawTrialsUntil, mulberry32 } from "./random";

test("mulberry32 gives the published sequence", () => {
  const rng = mulberry32(1);
  expect([rng(), rng(), rng()]).toEqual([
    0.6270739405881613, 0.002735721180215478, 0.5274470399599522,
  ]);
});

test.each([
  [5, 0.3],
  [19, 0.5],
  [20, 0.5],
  [60, 0.8],
  [1_000, 0.002],
  [1_000, 0.011],
  [2_000, 0.4],
])("draws from %i trials at chance %f fit the binomial distribution", (trials, chance) => {
  const draws = 50_000;
  const rng = mulberry32(trials);
  const seen = new Array(trials + 1).fill(0);
  for (let draw = 0; draw < draws; draw++) seen[drawBinomial(trials, chance, rng)]++;
  const terms = thin([...zeros(trials), 1], chance).flatMap((mass, successes) =>
    mass * draws < 10 ? [] : (seen[successes] - mass * draws) ** 2 / (mass * draws),
  );
  const chiSquared = terms.reduce((total, term) => total + term, 0);
  expect(chiSquared).toBeLessThan(terms.length + 4 * Math.sqrt(2 * terms.length));
});

test("certain outcomes are certain", () => {
  expect(drawBinomial(50, 0, mulberry32(1))).toBe(0);
  expect(drawBinomial(50, 1, mulberry32(1))).toBe(50);
});

test("the second of three successes in six trials lies where it would among all 20 rows", () => {
  const draws = 20_000;
  const rng = mulberry32(1);
  const seen = zeros(7);
  for (let draw = 0; draw < draws; draw++) seen[drawTrialsUntil(2, 3, 6, rng)]++;
  expect(seen.map((count) => Math.round((20 * count) / draws))).toEqual([0, 0, 4, 6, 6, 4, 0]);
});
