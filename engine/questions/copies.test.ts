import { makeAttacker, makeDefender } from "../../testing/profiles";
import { copiesToWipe, finish, solveTogether } from "../index";

// One shot hits on 3+ and wounds on 4+, so it slays one time in three.
const rifleman = makeAttacker([{}], { models: 1 });

function atLeast(slain, shots) {
  let exactly = (2 / 3) ** shots;
  let fewer = 0;
  for (let count = 0; count < slain; count++) {
    fewer += exactly;
    exactly *= (shots - count) / (count + 1) / 2;
  }
  return 1 - fewer;
}

test.each([
  [1, 1, 4],
  [2, 1, 8],
  [3, 1, 12],
  [5, 1, 19],
  [1, 10, 1],
  [5, 10, 2],
  [8, 10, 3],
  [10, 10, 4],
])("%i models fall to units of %i shots at %i copies", (models, shots, count) => {
  const attacker = makeAttacker([{}], { models: shots });
  const { enough, results } = finish(copiesToWipe({}, attacker, makeDefender({ models })));
  expect([enough, results.length]).toEqual([true, count]);
  expect(atLeast(models, shots * count)).toBeGreaterThanOrEqual(0.8);
  expect(atLeast(models, shots * (count - 1))).toBeLessThan(0.8);
  results.forEach(({ wipeChance, exact }, at) => {
    expect(exact).toBe(true);
    expect(wipeChance).toBeCloseTo(atLeast(models, shots * (at + 1)), 12);
  });
});

test("it gives up at 20 copies, with their chance", () => {
  const { enough, results } = finish(copiesToWipe({}, rifleman, makeDefender({ models: 6 })));
  expect([enough, results.length]).toEqual([false, 20]);
  expect(results[19].wipeChance).toBeCloseTo(atLeast(6, 20), 12);
});

test("casualties count", () => {
  const defender = makeDefender({ models: 6 });
  const situation = { woundsLost: { [defender.id]: 5 } };
  expect(finish(copiesToWipe(situation, rifleman, defender)).results).toHaveLength(4);
});

test.each([
  ["classic", 4],
  ["eleventh", 20],
])("under %s rules, stratagems are spent as in a shared pool", (ruleset, count) => {
  const situation = { ruleset, grenade: true };
  const defender = makeDefender({ models: 10 });
  const { results } = finish(copiesToWipe(situation, rifleman, defender));
  expect(results).toHaveLength(count);
  const together = solveTogether(situation, new Array(count).fill(rifleman), defender);
  expect(results.at(-1).wipeChance).toBeCloseTo(together.wipeChance, 12);
});
