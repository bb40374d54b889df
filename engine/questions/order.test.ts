import { bestOrder, finish, solveTogether } from "..";
import { makeAttacker, makeDefender } from "../../testing/profiles";

const guard = makeDefender({ models: 3, woundsPerModel: 3 });
const cannon = makeAttacker([{ damage: "3", attacks: "4" }], { models: 1 });
const rifles = makeAttacker([{}], { models: 4 });
const woundsOf = (order) => solveTogether({}, order, guard).meanDamage;

test.each([2, 6])(
  "the big gun goes before %i small ones, which would waste its damage",
  (count) => {
    const small = Array(count).fill(rifles);
    expect(finish(bestOrder({}, [...small, cannon], guard))).toEqual([cannon, ...small]);
    expect(woundsOf([cannon, ...small])).toBeGreaterThan(woundsOf([...small, cannon]));
  },
);

test("a tie keeps the order given, and nobody shoots after a melee attack", () => {
  const same = [rifles, { ...rifles }];
  expect(finish(bestOrder({}, same, guard))).toBe(same);
  const weapons = cannon.weapons.map((weapon) => ({ ...weapon, kind: "melee" }));
  const turn = [rifles, { ...cannon, weapons, situation: { phase: "melee" } }];
  expect(finish(bestOrder({}, turn, guard))).toBe(turn);
});
