// The roller is itself held against the rule cases, before it judges the engine.
import cases from "../fixtures/rule-cases.json";
import { abilitySchema } from "../models/ability";
import { attackerSchema, defenderSchema } from "../models/profile";
import { makeAttacker, makeDefender, makeScenario } from "../testing/profiles";
import { expectRollerToAgree } from "../testing/roller/expectation";

/** With every default. The lines that an ability depends on are no part of a stored profile. */
function filledIn({ abilities = [], ...record }) {
  return {
    ...defenderSchema.parse(record),
    abilities: abilities.map(({ whileAlive, onceDead, ...stored }) => ({
      ...abilitySchema.parse(stored),
      whileAlive,
      onceDead,
    })),
  };
}

test.each(cases.map((each) => [each.name, each]))("the roller plays case %s", (_, each) => {
  const config = { ...each.config, iterations: 1_000 };
  const attackers = each.attackers.map((attacker) => attackerSchema.parse(attacker));
  for (const defender of each.defenders.map(filledIn)) {
    const claims = each.expected
      .filter(({ defenderId }) => defenderId === defender.id)
      .map((claim) => ({
        ...claim,
        from: claim.attackerId ?? "combined",
        attacker: attackers.find(({ id }) => id === claim.attackerId),
      }));
    if (config.sharedPool !== false) expectRollerToAgree(config, attackers, defender, claims);
    else {
      for (const claim of claims) {
        const fighting = claim.attacker ? [claim.attacker] : attackers;
        expectRollerToAgree(config, fighting, defender, [claim]);
      }
    }
  }
});

test("a figure that is 5% off does not pass for sampling error", () => {
  const { config, attackers, defenders } = makeScenario([makeAttacker()], [makeDefender()]);
  const claim = (mean) => [{ meanDamage: mean, meanSlain: mean, wipeChance: 0, roi: null }];
  expectRollerToAgree(config, attackers, defenders[0], claim(10 / 3));
  expect(() => expectRollerToAgree(config, attackers, defenders[0], claim(3.5))).toThrow();
});
