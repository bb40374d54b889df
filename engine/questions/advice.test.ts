import { adviseAttackReroll, adviseReroll, finish, solve, solveTogether } from "..";
import noisy from "../../fixtures/advice-noise.json";
import cases from "../../fixtures/rule-cases.json";
import { makeAttacker, makeDefender } from "../../testing/profiles";

const pairs = cases.filter((example) => example.expected.length === 1);
const adviceFor = ({ config, attackers, defenders }, advise = adviseReroll) =>
  finish(advise(config, attackers[0], defenders[0]));
const expectCase = (outcome, { expected: [expected] }) => {
  expect(outcome.meanDamage).toBeCloseTo(expected.meanDamage, 6);
  expect(outcome.wipeChance).toBeCloseTo(expected.wipeChance, 6);
};

test.each(pairs.filter(({ config }) => config.cpSaveReroll))(
  "the save re-roll's plan matches: $name",
  (example) => {
    const { config, attackers, defenders } = example;
    const { plans, without } = adviceFor(example);
    const held = plans.find((plan) => plan.weapon?.id === config.rerollWeaponId);
    // Held for a weapon that allows no save, it is never spent.
    const wasted = solve(config, attackers[0], defenders[0]).meanDamage === without.meanDamage;
    expectCase(
      held?.outcome ?? (wasted && config.rerollWeaponId ? without : (plans[0]?.outcome ?? without)),
      example,
    );
  },
);

test.each(pairs.filter(({ config }) => config.cpAttackReroll))(
  "the attacker's plan matches: $name",
  (example) => {
    const { plans, without } = adviceFor(example, adviseAttackReroll);
    const { roll, weaponId } = example.config.cpAttackReroll;
    expectCase(
      plans.find((plan) => plan.roll === roll && plan.weapon.id === weaponId)?.outcome ?? without,
      example,
    );
  },
);

test("the defender holds the re-roll for the big gun", () => {
  const advice = adviceFor(cases.find(({ name }) => name === "re-roll on the first failed save"));
  expect(advice.plans.map((plan) => plan.weapon?.id)).toEqual([undefined, "a1w1", "a1w2"]);
  expect(advice.best.weapon.id).toBe("a1w2");
  expect(advice.best.outcome.meanDamage).toBeCloseTo(2.85875244, 6);
  expect(advice).toMatchObject({ negligible: false, decisive: true, exact: true });
});

test("there is no plan when no save can pass", () => {
  const advice = adviceFor(cases.find(({ name }) => name.startsWith("a 6 does not pass")));
  expect(advice).toMatchObject({ plans: [], best: null, negligible: true });
});

test("the attacker re-rolls the roll that gains most", () => {
  const attacker = makeAttacker([{ skill: 2, strength: 4, damage: 3 }], { models: 1 });
  const advice = finish(adviseAttackReroll({}, attacker, makeDefender({ woundsPerModel: 9 })));
  expect(advice.plans.map(({ roll }) => roll)).toEqual(["hit", "wound"]);
  expect(advice).toMatchObject({ measure: "wounds", best: { roll: "wound" }, decisive: true });
  expect(advice.gain).toBeCloseTo((5 / 6) * (1 / 4) * 3, 9);
});

test("no plan beats the best in the figure that it is judged by", () => {
  const judged = pairs.flatMap((example) => [
    adviceFor(example),
    adviceFor(example, adviseAttackReroll),
  ]);
  for (const { side, measure, plans, best } of judged) {
    const figure = ({ outcome }) =>
      (side === "attacker" ? 1 : -1) * outcome[measure === "wipe" ? "wipeChance" : "meanDamage"];
    for (const plan of plans) expect(figure(plan)).toBeLessThanOrEqual(figure(best) + 1e-9);
  }
  const byWipe = judged.filter(({ measure }) => measure === "wipe");
  const fewestWounds = ({ plans }) =>
    plans.reduce((a, b) => (b.outcome.meanDamage < a.outcome.meanDamage - 1e-9 ? b : a));
  expect(
    byWipe.some((advice) => advice.side === "defender" && fewestWounds(advice) !== advice.best),
  ).toBe(true);
});

test("a battery whose plans differ by a point is solved exactly, and the rifle is worst", () => {
  const attacker = makeAttacker(noisy.attackers[0].weapons);
  const advice = finish(adviseReroll({}, attacker, makeDefender(noisy.defenders[0])));
  expect(advice.exact).toBe(true);
  const [first, cannon, rifle] = advice.plans.map(({ outcome }) => outcome.wipeChance);
  expect([first, cannon, rifle].map((chance) => chance.toFixed(3))).toEqual([
    "0.585",
    "0.585",
    "0.598",
  ]);
  expect(advice).toMatchObject({ measure: "wipe", best: { weapon: null } });
});

test("estimates rank nothing that lies within their noise", () => {
  const gun = {
    attacks: "20D6",
    damage: "D6",
    rules: { devastatingWounds: true, sustainedHits: 1 },
  };
  const attacker = makeAttacker([gun, { ...gun, name: "Cannon" }], { models: 20 });
  const advice = finish(
    adviseReroll({}, attacker, makeDefender({ woundsPerModel: 30, save: 4, fnp: 5 })),
  );
  expect(advice).toMatchObject({ exact: false, decisive: false, negligible: true });
});

test("advice for one of a team gives the team's outcomes", () => {
  const team = [makeAttacker(), makeAttacker([{ damage: 2 }])];
  const defender = makeDefender({ models: 3, woundsPerModel: 2, save: 3 });
  const { best } = finish(adviseReroll({}, team[1], defender, team));
  const following = [team[0], { ...team[1], situation: best.change }];
  expect(best.outcome).toEqual(solveTogether({}, following, defender));
});
