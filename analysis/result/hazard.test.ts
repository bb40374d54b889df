import { mulberry32, solveTogether } from "../../engine";
import { loneUnit } from "../../models/army";
import { sum } from "../../models/army/unit";
import { RULESET_KEYS } from "../../models/rulesets";
import { makePart, makeUnit } from "../../testing/army";
import { makeDefender } from "../../testing/profiles";
import { rollHazardous } from "../../testing/roller";
import { attackOf } from "../attack";
import { describeHazard, hazardsOf } from "./hazard";

const PLASMA = [
  { name: "Standard", choice: "Plasma" },
  { name: "Supercharge", choice: "Plasma", strength: 8, rules: { hazardous: true } },
];

function hazardIn(ruleset, defence, switchOff = []) {
  const unit = makeUnit(makePart("Squad", { models: 3, weapons: PLASMA, defence }));
  const switches = Object.fromEntries(
    switchOff.map((at) => [unit.parts[0].attacker.weapons[at].id, false]),
  );
  const attacker = { unit, overlay: { ruleset, switches } };
  const target = { unit: loneUnit(makeDefender()), overlay: {} };
  const { situation, attackers, defender } = attackOf({ ruleset }, [[attacker]], target);
  return hazardsOf([attacker], attackers, solveTogether(situation, attackers, defender))[0];
}

test("the risk is one line, and the safe profile takes it away", () => {
  const said = (...args) => describeHazard(hazardIn(...args), false);
  expect(said("tenth", { woundsPerModel: 2 })).toBe("Hazardous: 42% to hurt itself, 1.0 wounds");
  expect(said("eleventh", { woundsPerModel: 2 })).toBe("Hazardous: 70% to hurt itself, 1.0 wounds");
  expect(hazardIn("tenth", {})).toMatchObject({
    avoidable: [expect.any(String)],
    isAvoided: false,
  });
  expect(hazardIn("tenth", {}, [1])).toMatchObject({ chance: 0, isAvoided: true });
  expect(hazardIn("tenth", {}, [0]).avoidable).toEqual([]);
});

test.each(RULESET_KEYS)("%s: the mean loss is the roller's", (ruleset) => {
  const rng = mulberry32(7);
  for (const woundsPerModel of [1, 2, 4]) {
    for (const isLarge of [false, true]) {
      const rolls = Array.from({ length: 10_000 }, () =>
        rollHazardous(ruleset, 3, { models: 3, woundsPerModel, isLarge }, rng),
      );
      const { meanWounds } = hazardIn(ruleset, {
        woundsPerModel,
        keywords: isLarge ? ["VEHICLE"] : [],
      });
      expect(Math.abs(meanWounds - sum(rolls) / rolls.length)).toBeLessThan(0.08);
    }
  }
});
