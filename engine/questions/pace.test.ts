import { makeAttacker, makeDefender } from "../../testing/profiles";
import { paceOf } from "./pace";
import { solve } from "./solve";

test.each([
  [{ damage: "D6" }, { woundsPerModel: 3 }],
  [
    { damage: "2", rules: { lethalHits: true, sustainedHits: 1 } },
    { woundsPerModel: 3, save: 3, fnp: 5 },
  ],
  [
    { damage: "D3", rules: { devastatingWounds: true } },
    { woundsPerModel: 2, save: 2 },
  ],
])("the pace is what further attacks add against an endless unit: %j", (weapon, stats) => {
  const defender = makeDefender({ models: 100, ...stats });
  const attacker = (models) => makeAttacker([{ attacks: "2", ...weapon }], { models });
  for (const ruleset of ["classic", "eleventh"]) {
    const [few, many] = [40, 80].map(
      (models) => solve({ ruleset }, attacker(models), defender).meanDamage,
    );
    const forty = attacker(40);
    const [pace] = paceOf({ ruleset }, forty, defender, [[forty.weapons[0].id]]);
    expect(pace * 100 * stats.woundsPerModel).toBeCloseTo(many - few, 2);
  }
});
