// What holds for every fight, on seeded random ones.
import {
  adviseAttackReroll,
  adviseReroll,
  explain,
  finish,
  mulberry32,
  solve,
  solveTogether,
  solveTogetherInSteps,
} from ".";
import { activeRules, rulesFrom } from "../models/activeRules";
import { ArmyGenerator } from "../testing/armyGenerator";
import { makeAttacker, makeDefender } from "../testing/profiles";
import { aftermathsOf } from "./results/aftermath";
import { isDead } from "./target/states";

function fights(count, attackerCount) {
  return Array.from({ length: count }, (_, seed) => {
    const generator = new ArmyGenerator(mulberry32(seed), 0.4);
    const { config, attackers, defenders } = generator.armyScenario(attackerCount);
    return [config, attackers, defenders[0]];
  });
}

test("no unit dies where the luckiest dice leave it alive", () => {
  const aftermaths = fights(200, 2).flatMap((fight) => finish(aftermathsOf(...fight)));
  const safe = aftermaths.filter(({ target, furthest }) => !isDead(target, furthest));
  expect(safe.length).toBeGreaterThan(50);
  expect(safe.filter(({ target, states }) => isDead(target, states.at(-1)))).toEqual([]);
});

test("a weapon does the same without its rules that have no tick", () => {
  let dropped = 0;
  for (const [situation, [attacker], defender] of fights(300, 1)) {
    for (const { weapon, notes } of explain(situation, attacker, defender).weapons) {
      const own = notes.filter(({ origin }) => origin === "weapon");
      const ticked = activeRules(weapon.rules)
        .filter(({ key }) => key !== "hazardous")
        .filter((_, at) => !own[at].skipped);
      const wounds = (rules) =>
        solve(situation, { ...attacker, weapons: [{ ...weapon, rules }] }, defender).meanDamage;
      expect(wounds(rulesFrom(ticked))).toBeCloseTo(wounds(weapon.rules), 8);
      dropped += own.length - ticked.length;
    }
  }
  expect(dropped).toBeGreaterThan(300);
});

test("each plan's outcome is what following it gives", () => {
  let compared = 0;
  for (const [shared, team, defender] of fights(20, 3)) {
    const situation = { ...shared, cpSaveReroll: false, cpAttackReroll: null };
    for (const advise of [adviseReroll, adviseAttackReroll]) {
      for (const { change, outcome } of finish(advise(situation, team[1], defender, team)).plans) {
        const following = [team[0], { ...team[1], situation: change }, team[2]];
        const { meanDamage } = solveTogether(situation, following, defender);
        expect(outcome.meanDamage).toBeCloseTo(meanDamage, 9);
        compared++;
      }
    }
  }
  expect(compared).toBeGreaterThan(30);
});

describe.each(["classic", "eleventh"])("a heavy attack on a led squad, %s", (ruleset) => {
  const rules = { lethalHits: true, devastatingWounds: true, sustainedHits: "D3" };
  const attacker = makeAttacker([
    { attacks: 2, damage: "D3", rules },
    { attacks: 4, damage: 2, rules },
  ]);
  const leader = { name: "Chief", models: 1, toughness: 5, save: 2, woundsPerModel: 6 };
  const groups = [{ ...leader, character: true }];
  const fight = [
    { ruleset, cpSaveReroll: true },
    [attacker],
    makeDefender({ models: 10, woundsPerModel: 3, save: 3, groups }),
  ];

  test("is exact, and pauses without its result changing as other tasks run", () => {
    const tasks = [solveTogetherInSteps(...fight), solveTogetherInSteps(...fight)];
    let pauses = 0;
    let steps;
    for (; !steps?.[0].done; pauses++) steps = tasks.map((task) => task.next());
    const unbroken = solveTogether(...fight);
    expect(unbroken.exact).toBe(true);
    expect(pauses).toBeGreaterThan(5);
    expect(steps.map(({ value }) => value)).toEqual([unbroken, unbroken]);
  });
});
