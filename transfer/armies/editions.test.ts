import { suggestRuleset } from "./editions";

test.each([
  [[10], "classic", false, "tenth"],
  [[10], "eleventh", false, "tenth"],
  [[11], "classic", true, null],
  [[10, 11], "classic", false, "eleventh"],
  [[10, 11], "tenth", false, null],
  [[], "classic", false, null],
])("editions %j under %s (chosen: %s) tick %s", (editions, ruleset, rulesetChosen, ticked) => {
  const rosters = editions.map((edition) => ({ edition }));
  expect(suggestRuleset(rosters, { ruleset, rulesetChosen })).toBe(ticked);
});
