import { METRICS, rankBy } from "./metrics";

test("each target's best attacker is marked, and combined cells take no part", () => {
  const results = [
    ["a", "x", 1],
    ["b", "x", 4],
    [null, "x", 5],
    ["a", "y", 2],
    ["b", "y", 0],
    [null, "y", 2],
  ].map(([attackerId, defenderId, meanDamage]) => ({ attackerId, defenderId, meanDamage }));
  const standings = results.map(rankBy(results, METRICS[0]));
  expect(standings.map(({ best }) => best)).toEqual([false, true, false, true, false, false]);
  expect(standings.map(({ strength }) => strength)).toEqual([0.25, 1, 0, 0.5, 0, 0]);
});
