import { Generator } from "../../testing/generators";
import { mulberry32 } from "../maths/random";
import { finish } from "../task";
import { paceOf } from "./pace";
import { simulate } from "./simulate";
import { solve } from "./solve";
import { survey } from "./survey";

describe.each(["classic", "tenth", "eleventh"])("under the %s rules", (ruleset) => {
  test("a survey gives what simulate, solve and paceOf give apart, also for twins", () => {
    const generator = new Generator(mulberry32(5), 0.15);
    for (let seed = 1; seed <= 25; seed++) {
      const first = generator.attacker();
      const weapons = first.weapons.map((weapon) => ({ ...weapon, id: `twin ${weapon.id}` }));
      const attackers = [first, generator.attacker(), { ...first, id: "twin", weapons }];
      const defender = generator.defender();
      const groups = attackers.map(({ weapons }) => [weapons.map(({ id }) => id)]);
      const entrants = attackers.map((attacker, at) => ({ attacker, groups: groups[at] }));
      entrants[2].twin = entrants[0];
      const config = {
        ruleset,
        phase: "stronger",
        sharedPool: seed % 2 === 0,
        cpSaveReroll: seed % 3 === 0,
        grenade: seed % 5 === 0,
        iterations: 1000,
        attackerIds: attackers.map(({ id }) => id),
        defenderIds: [defender.id],
      };
      const found = finish(survey(config, entrants, defender, mulberry32(seed)));
      expect(found.results).toEqual(simulate(config, attackers, [defender], mulberry32(seed)));
      attackers.forEach((attacker, at) => {
        const settled = { ...config, phase: found.results[at].phase };
        const { meanDamage, wipeChance, exact } = solve(settled, attacker, defender);
        expect(found.alone[at].meanDamage).toBeCloseTo(meanDamage, 9);
        expect(found.alone[at].wipeChance).toBeCloseTo(wipeChance, 9);
        expect(found.alone[at].exact).toBe(exact);
        expect(found.paces[at]).toEqual(paceOf(config, attacker, defender, groups[at]));
      });
    }
  });
});
