import { explain, fightBack, finish, solve, solveRunning, solveTogether, strongerPhase } from ".";
import { makeAttacker, makeDefender } from "../testing/profiles";

const sword = { name: "Sword", kind: "melee", attacks: 2, strength: 8, ap: 3, damage: 2 };

test("each attacker can have its own situation, and the running result ends on the combined", () => {
  const [first, second] = [makeAttacker(), makeAttacker()];
  const team = [first, { ...second, situation: { boosts: { hitMod: 1 } } }];
  const running = finish(solveRunning({}, team, makeDefender()));
  expect(running.map(({ meanDamage }) => meanDamage)).toEqual([
    expect.closeTo(10 / 3, 9),
    expect.closeTo(10 / 3 + 25 / 6, 9),
  ]);
  expect(running[1].damageChances).toEqual(solveTogether({}, team, makeDefender()).damageChances);
});

test("the stronger phase depends on the target", () => {
  const attacker = makeAttacker([{ attacks: 4 }, sword]);
  const [horde, tank] = [
    makeDefender(),
    makeDefender({ models: 1, woundsPerModel: 20, toughness: 10, save: 3 }),
  ];
  expect([horde, tank].map((target) => strongerPhase({}, attacker, target))).toEqual([
    "shooting",
    "melee",
  ]);
  expect(solve({ phase: "stronger" }, attacker, tank)).toEqual(
    solve({ phase: "melee" }, attacker, tank),
  );
});

test("an explanation names the either/or profile that won", () => {
  const modes = [
    { name: "Sweep", attacks: 6 },
    { ...sword, name: "Strike", kind: "ranged" },
  ];
  const attacker = makeAttacker(modes.map((mode) => ({ ...mode, choice: "Glaive" })));
  const [{ weapon, chosenOver }] = explain({}, attacker, makeDefender()).weapons;
  expect([weapon.name, ...chosenOver.map(({ name }) => name)]).toEqual(["Sweep", "Strike"]);
});

test("profiles too large to solve are chosen by their mean damage, and the result is an estimate", () => {
  const modes = ["D3", "D6"].map((damage) => ({ attacks: "20D6", damage, choice: "Gun" }));
  const pair = [
    makeAttacker(modes, { models: 100 }),
    makeDefender({ woundsPerModel: 30, save: 2 }),
  ];
  expect(explain({}, ...pair).weapons.map(({ weapon }) => weapon.damage)).toEqual(["D6"]);
  expect(solve({}, ...pair).exact).toBe(false);
});

test("the fight back mixes the survivors' melee over every ending", () => {
  const attacker = makeAttacker([sword], { models: 2 });
  const defender = makeDefender({ models: 3, woundsPerModel: 3, save: 4 });
  const victim = makeDefender({ models: 2, woundsPerModel: 2, save: 3 });
  const claws = makeAttacker([
    { kind: "melee", attacks: 3 },
    { name: "Gun", attacks: 9 },
  ]);
  const survivors = ([lost]) => ({ ...claws, models: 3 - Math.floor(lost / 3) });
  const back = finish(fightBack({}, [attacker], defender, { situation: {}, survivors, victim }));

  const { slainChances } = solve({}, attacker, defender);
  for (const key of ["meanDamage", "meanSlain", "wipeChance"]) {
    const parts = slainChances
      .slice(0, 3)
      .map(
        (chance, slain) =>
          chance * solve({ phase: "melee" }, { ...claws, models: 3 - slain }, victim)[key],
      );
    expect(back[key]).toBeCloseTo(
      parts.reduce((a, b) => a + b),
      12,
    );
  }
  expect(back.exact).toBe(true);
  expect(back.damageChances.reduce((a, b) => a + b)).toBeCloseTo(1, 12);
});

test("a sniped leader does not fight back, and its squad does", () => {
  const sniper = makeAttacker([{ damage: 3, rules: { autoHits: true, precision: true } }], {
    models: 1,
  });
  const chief = {
    name: "Chief",
    models: 1,
    toughness: 4,
    save: 7,
    woundsPerModel: 3,
    character: true,
  };
  const led = makeDefender({ models: 2, groups: [chief] });
  const claw = { kind: "melee", rules: { autoHits: true } };
  const blade = { kind: "melee", count: 1, damage: 3, rules: { autoHits: true, precision: true } };
  const survivors = ([, lost]) => makeAttacker(lost < 3 ? [claw, blade] : [claw], { models: 2 });
  const back = finish(fightBack({}, [sniper], led, { situation: {}, survivors, victim: led }));
  // Every attack wounds one time in two, and so the chief lives to strike one time in two.
  expect(back.meanDamage).toBeCloseTo(1 + 0.75, 12);
  expect(back.groups).toEqual([
    { meanSlain: 1, wipeChance: 0.25 },
    { meanSlain: 0.25, wipeChance: 0.25 },
  ]);
  expect(back.wipeChance).toBeCloseTo(1 / 16, 12);
});
