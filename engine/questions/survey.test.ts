import { Generator } from "../../testing/generators";
import { mulberry32 } from "../maths/random";
import { finish } from "../task";
import { paceOf } from "./pace";
import { simulate } from "./simulate";
import { solve } from "./solve";
import { survey } from "./survey";

describe.each(["classic", "tenth", "eleventh"])("under the %s rules", (ruleset) => {
  test("a survey gives what simulate, solve and paceOf give apart", () => {
    const generator = new Generator(mulberry32(5), 0.15);
    for (let seed = 1; seed <= 25; seed++) {
      const attackers = [generator.attacker(), generator.attacker(), generator.attacker()];
      const defender = generator.defender();
      const groups = attackers.map(({ weapons }) => [weapons.map(({ id }) => id)]);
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
      const found = finish(survey(config, attackers, groups, defender, mulberry32(seed)));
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
