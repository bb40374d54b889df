// Identical attacks, and the effects that change what a hit roll means.
import { explain, solve } from ".";
import { RULESET_KEYS } from "../models/rulesets";
import { makeAttacker, makeDefender } from "../testing/profiles";

const chief = {
  name: "Chief",
  models: 1,
  toughness: 4,
  save: 2,
  woundsPerModel: 5,
  character: true,
};
const led = makeDefender({ models: 5, woundsPerModel: 2, save: 5, groups: [chief] });
const cannon = { name: "Cannon", count: 1, strength: 8, damage: 3 };

test.each([
  {},
  { hazardous: true },
  { heavy: true, melta: 2 },
  { anti: [{ keyword: "FLY", threshold: 2 }] },
])("a row with %j joins the first like it, and shares its re-rolls", (rules) => {
  const apart = makeAttacker([{ count: 4 }, cannon, { count: 4, attacks: 2, rules }]);
  const joined = makeAttacker([{ count: 12 }, cannon]);
  const holding = (weaponId) => ({
    ruleset: "eleventh",
    cpSaveReroll: true,
    rerollWeaponId: weaponId,
    cpAttackReroll: { roll: "hit", weaponId },
  });
  const [first, other, last] = apart.weapons.map(({ id }) => id);
  const result = solve(holding(last), apart, led);
  const expected = solve(holding(joined.weapons[0].id), joined, led);
  expect(result.damageChances).toEqual(expected.damageChances);
  expect(result.played[0]).toMatchObject({
    weaponIds: [first, last, other],
    spent: { rerollWeaponId: last, cpAttackReroll: { weaponId: last } },
  });
  expect(result.weaponStages.map(({ attacks }) => attacks)).toEqual(
    [4, 8, 1].map((each) => expect.closeTo(each, 9)),
  );
  const { weapons } = explain(holding(last), apart, led);
  expect(weapons.map(({ weapon }) => weapon.id)).toEqual([first, last, other]);
  expect(weapons[0].notes.map(({ rule }) => rule)).toContain("attackReroll");
  expect(weapons[1].notes.map(({ rule }) => rule)).not.toContain("hazardous");
});

test.each([
  ["tenth", {}],
  ["eleventh", { lethalHits: true }],
])("under %s, a row with %j keeps its place", (ruleset, rules) => {
  const attacker = makeAttacker([{}, cannon, { rules }]);
  const { weaponIds } = solve({ ruleset }, attacker, led).played[0];
  expect(weaponIds).toEqual(attacker.weapons.map(({ id }) => id));
});

test("each row of a batch has its own rolled and Blast attacks", () => {
  const attacker = makeAttacker([
    { count: 1, attacks: "D6", rules: { blast: true } },
    { count: 2, attacks: "D3" },
  ]);
  const { weaponStages, meanDamage } = solve({ ruleset: "eleventh" }, attacker, makeDefender());
  expect(weaponStages.map(({ attacks }) => attacks)).toEqual(
    [23.5, 4].map((each) => expect.closeTo(each, 9)),
  );
  expect(meanDamage).toBeCloseTo(27.5 / 3, 9);
});

describe.each(RULESET_KEYS)("hit effects, %s", (ruleset) => {
  const applied = ({ notes }) => notes.filter(({ skipped }) => !skipped).map(({ rule }) => rule);

  test("penalties are ignored and bonuses kept", () => {
    const effects = { stealth: true, hitMod: -1, skillMod: -1 };
    const defender = makeDefender({ abilities: [{ name: "Fog", effects }] });
    const boosts = { ignoresHitPenalties: true, hitMod: 1 };
    const [weapon] = explain({ ruleset, boosts }, makeAttacker(), defender).weapons;
    expect(weapon.hitsOn).toBe(2);
    expect(applied(weapon)).toEqual(["ignoresHitPenalties", "hitMod"]);
  });

  test("every hit is critical", () => {
    const situation = { ruleset, boosts: { hitsAreCritical: true } };
    const fight = [situation, makeAttacker([{ rules: { sustainedHits: 1 } }]), makeDefender()];
    expect(solve(...fight).stageMeans.hits).toBeCloseTo(40 / 3, 9);
    expect(applied(explain(...fight).weapons[0])).toEqual(["sustainedHits", "hitsAreCritical"]);
  });
});
