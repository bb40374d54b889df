import { changesFor } from "./rerolls";

test.each([
  ["eleventh", [["B", { cpAttackReroll: null }]]],
  ["classic", []],
])("%s: following a plan takes an only re-roll from the others", (ruleset, others) => {
  const change = { cpAttackReroll: { roll: "wound", weaponId: "knife" } };
  expect(changesFor({ ruleset }, ["A", "B"], "A", change)).toEqual([...others, ["A", change]]);
});
