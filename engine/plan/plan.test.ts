import { PLAN_LIMITS, mulberry32, planTurn, planTurnInSteps, solve } from "..";
import { Generator } from "../../testing/generators";
import { makeAttacker, makeDefender } from "../../testing/profiles";
import { bestWorth, drawTurn, worthOfPlan } from "../../testing/turns";

const RULESETS = ["classic", "tenth", "eleventh"];
const many = (length, make) => Array.from({ length }, make);
const allAt = (attackers, ...defenders) => defenders.map((defender) => ({ defender, attackers }));

function turnOf(seed, attackers, targets) {
  const rng = mulberry32(seed);
  const draw = new Generator(rng, 0.15);
  const spends = () => rng() < 0.2;
  const shared = { ruleset: RULESETS[seed % 3], grenade: spends(), cpSaveReroll: spends() };
  const units = many(attackers, () => draw.attacker());
  const turn = drawTurn(
    rng,
    units,
    many(targets, () => draw.defender()),
    0.75,
    shared,
  );
  for (const target of turn.targets)
    target.attackers = target.attackers.map((each) => ({
      ...each,
      situation: { inCover: spends() },
    }));
  return turn;
}

test.each(many(24, (_, at) => at + 1))("turn %i gets the best plan, at its true worth", (seed) => {
  const turn = turnOf(seed, 5, 3);
  const { worth, attacks } = planTurn(turn.situation, turn.targets);
  const splits = attacks.length - new Set(attacks.map(({ attackerId }) => attackerId)).size;
  // Where targets list different attackers, their order in `attacks` must suit every list.
  expect(worthOfPlan(turn, attacks)).toBeCloseTo(worth, 9);
  expect(worth - 5 * splits).toBeGreaterThan(bestWorth(turn) - 1e-6);
  for (const { defender, attackers } of turn.targets) {
    const ids = attacks
      .filter((each) => each.defenderId === defender.id)
      .map((each) => each.attackerId);
    expect(ids).toEqual(attackers.map(({ id }) => id).filter((id) => ids.includes(id)));
  }
});

test("more attackers than are searched at once come close to the best", () => {
  const turn = turnOf(2, 10, 3);
  expect(planTurn(turn.situation, turn.targets).worth).toBeGreaterThan(0.99 * bestWorth(turn));
});

test("the plan is the same however it is paused", () => {
  const { situation, targets } = turnOf(5, 10, 3);
  const task = planTurnInSteps(situation, targets);
  let step = task.next();
  let pauses = 0;
  for (; !step.done; step = task.next(), pauses++) solve({}, rifles, horde);
  expect(pauses).toBeGreaterThan(30);
  expect(step.value).toEqual(planTurn(situation, targets));
});

const CANNON = { name: "Cannon", count: 2, strength: 14, ap: 4, damage: "6" };
const RIFLES = { count: 20, strength: 3 };
const rifles = makeAttacker();
const tank = makeDefender({ models: 1, toughness: 11, save: 2, woundsPerModel: 12, points: 200 });
const horde = makeDefender({ models: 20, toughness: 3, points: 200 });

describe("split fire", () => {
  const mixed = makeAttacker([CANNON, RIFLES]);
  const firedAt = ({ attacks }, { id }) =>
    attacks.find((each) => each.defenderId === id)?.weaponIds;

  test("each row goes where it does most", () => {
    const plan = planTurn({}, allAt([mixed], tank, horde));
    expect(firedAt(plan, tank)).toEqual([mixed.weapons[0].id]);
    expect(firedAt(plan, horde)).toEqual([mixed.weapons[1].id]);
  });

  test("a split that adds less than 5 is not made", () => {
    const { attacks } = planTurn({}, allAt([mixed], tank, { ...horde, points: 25 }));
    expect(attacks).toEqual([{ attackerId: mixed.id, defenderId: tank.id, weaponIds: null }]);
  });

  test("an either/or set goes whole", () => {
    const unit = makeAttacker([
      { ...CANNON, choice: "Gun" },
      { ...RIFLES, choice: "gun" },
    ]);
    expect(planTurn({}, allAt([unit], tank, horde)).attacks).toHaveLength(1);
  });

  test("stratagems and mortal wounds go once", () => {
    const abilities = [{ name: "Bomb", effects: { mortalWounds: { dice: 2, on: 4, each: "1" } } }];
    const turn = {
      situation: { grenade: true },
      targets: allAt([{ ...mixed, abilities }], tank, horde),
    };
    const { worth, attacks } = planTurn(turn.situation, turn.targets);
    expect(attacks).toHaveLength(2);
    expect(worth).toBeCloseTo(worthOfPlan(turn, attacks), 9);
    // They go with whichever part makes most of them.
    expect(worth).toBeGreaterThan(worthOfPlan(turn, [...attacks].reverse()));
  });
});

test("a weight draws fire, and multiplies the worth", () => {
  const twin = { ...horde, id: "twin" };
  const [plain, other] = allAt([rifles], horde, twin);
  const { worth, attacks } = planTurn({}, [plain, { ...other, weight: 3 }]);
  expect(attacks).toEqual([{ attackerId: rifles.id, defenderId: "twin", weaponIds: null }]);
  expect(worth).toBeCloseTo(3 * planTurn({}, [plain]).worth, 9);
});

test("without points a wound counts 10, and finishing counts all that the unit began with", () => {
  const leader = {
    ...tank,
    name: "Leader",
    toughness: 4,
    woundsPerModel: 4,
    points: null,
    character: true,
  };
  const led = { ...makeDefender({ models: 5 }), groups: [leader] };
  const situation = { woundsLost: { [led.id]: 7 } };
  const { meanDamage, wipeChance } = solve(situation, rifles, led);
  expect(planTurn(situation, allAt([rifles], led)).worth).toBeCloseTo(
    5 * meanDamage + 45 * wipeChance,
    9,
  );
});

test("only an attacker that adds nothing is left out", () => {
  const swords = makeAttacker([{ kind: "melee" }]);
  const pistol = makeAttacker([{ count: 1, skill: 6, strength: 1 }]);
  const { attacks } = planTurn({ phase: "shooting" }, allAt([swords, pistol], tank));
  expect(attacks.map(({ attackerId }) => attackerId)).toEqual([pistol.id]);
  const nothing = { worth: 0, attacks: [] };
  expect(planTurn({ woundsLost: { [tank.id]: 12 } }, allAt([rifles], tank))).toEqual(nothing);
  expect(planTurn({}, allAt([], tank))).toEqual(nothing);
  expect(planTurn({}, [])).toEqual(nothing);
});

test("pairs that are too large to solve are planned from estimates", () => {
  const swarm = makeAttacker([{ count: 100, attacks: "2D6", damage: "2D6" }]);
  const wall = makeDefender({ woundsPerModel: 30, fnp: 5, points: 5000 });
  expect(solve({}, swarm, wall).exact).toBe(false);
  const turn = { situation: {}, targets: allAt([swarm, rifles], wall, horde) };
  const { worth, attacks } = planTurn({}, turn.targets);
  expect(attacks.map(({ defenderId }) => defenderId)).toEqual([wall.id, horde.id]);
  expect(worth).toBeCloseTo(worthOfPlan(turn, attacks), 9);
});

test("a turn past the limits is refused", () => {
  const army = many(PLAN_LIMITS.attackers + 1, (_, at) => ({ ...rifles, id: `${at}` }));
  expect(() => planTurn({}, allAt(army, tank))).toThrow("up to 40 attackers");
  const tanks = many(PLAN_LIMITS.targets + 1, (_, at) => ({ ...tank, id: `${at}` }));
  expect(() => planTurn({}, allAt([rifles], ...tanks))).toThrow(RangeError);
});
