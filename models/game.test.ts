import { makeAttacker, makeDefender } from "../testing/profiles";
import { duelOf, fieldedAttacker, newGame } from "./game";

const counts = (attacker, changes) =>
  fieldedAttacker(attacker, changes).weapons.map(({ count }) => count);

test("casualties cut weapon counts only as far as the survivors require", () => {
  const squad = makeAttacker([{}, { count: 9 }, { count: 1 }, { count: 20 }]);
  expect(counts(squad, {})).toEqual([10, 9, 1, 20]);
  expect(counts(squad, { models: 3 })).toEqual([3, 3, 1, 6]);
  const corrected = (count, models) => ({ [squad.weapons[0].id]: { carried: { count, models } } });
  expect(counts(squad, { models: 3, weapons: corrected(2, 3) })).toEqual([2, 3, 1, 6]);
  expect(counts(squad, { models: 3, weapons: corrected(9, 10) })).toEqual([3, 3, 1, 6]);
});

test("only an attacker with both kinds of weapon starts on Shooting", () => {
  const phaseOf = (weapons) =>
    duelOf(newGame(), makeAttacker(weapons), makeDefender()).situation.phase;
  expect(phaseOf([{ kind: "melee" }, {}])).toBe("shooting");
  expect(phaseOf([{ kind: "melee" }])).toBe("all");
});

test("a target edited to be smaller than its casualties keeps one wound", () => {
  const defender = makeDefender({ models: 3 });
  const game = { ...newGame(), targets: { [defender.id]: { woundsLost: 8 } } };
  expect(duelOf(game, makeAttacker(), defender).situation.woundsLost).toEqual({ [defender.id]: 2 });
});
