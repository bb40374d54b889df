import { resolveDefender } from ".";
import { losing, makeLeader, makePart, makeUnit } from "../../testing/army";

const LINE = { name: "Guard", models: 2, toughness: 5, save: 3, woundsPerModel: 2 };
const STEALTH = { name: "Stealth", effects: { stealth: true } };
const led = (squad, leader) =>
  makeUnit(makePart("Squad", { defence: squad }), makeLeader("Captain", { defence: leader }));
const effects = ({ defender }) =>
  defender.abilities.filter(({ onceDead }) => !onceDead).map((ability) => ability.effects);

test("a leader's stat lines become groups with its points, after the squad's", () => {
  const unit = led({ points: 100, groups: [LINE] }, { points: 90, invuln: 4, groups: [LINE] });
  expect(resolveDefender(unit, losing(unit, [2, 1], [3]))).toMatchObject({
    defender: {
      models: 5,
      points: 190,
      groups: [
        { name: "Guard", character: false, points: null },
        { name: "Captain", character: true, points: 30, invuln: 4, woundsPerModel: 4 },
        { name: "Guard", character: true, points: 60 },
      ],
    },
    woundsLost: [2, 1, 3, 0],
  });
});

test("only characters are marked, and a missing price leaves the unit without one", () => {
  const marks = (leader) =>
    resolveDefender(led({}, leader)).defender.groups.map((group) => group.character);
  expect(marks({ keywords: [] })).toEqual([false]);
  expect(marks({ groups: [{ ...LINE, character: true }] })).toEqual([false, true]);
  expect(resolveDefender(led({ points: 100 }, {})).defender.points).toBeNull();
});

test("keywords are the living parts' and the added ones", () => {
  const unit = led({ keywords: ["INFANTRY"] }, { keywords: ["Infantry", "CHARACTER"] });
  const keywords = (overlay) => resolveDefender(unit, overlay).defender.keywords;
  expect(keywords({ keywords: ["FLY"] })).toEqual(["INFANTRY", "CHARACTER", "FLY"]);
  expect(keywords(losing(unit, [0], [4]))).toEqual(["INFANTRY"]);
});

test("a leader's own defences count only once its squad is dead", () => {
  const abilities = [{ name: "Elusive", effects: { hitMod: -1 } }];
  const unit = led({ minusOneToWound: true }, { halfDamage: true, abilities });
  const joined = resolveDefender(unit);
  expect(joined.defender).toMatchObject({
    halfDamage: false,
    abilities: [
      { effects: { hitMod: -1 }, whileAlive: [[1]], onceDead: [0] },
      { effects: { woundMod: -1 }, whileAlive: [[0]] },
      { effects: { halfDamage: true }, whileAlive: [[1]], onceDead: [0] },
    ],
  });
  expect(joined.notCounted).toMatchObject([
    { name: "Elusive", reason: "leadersOwn" },
    { name: "Half Damage", part: { name: "Captain" }, reason: "leadersOwn" },
  ]);
  const alone = resolveDefender(unit, losing(unit, [5]));
  expect(alone).toMatchObject({
    defender: { halfDamage: true, minusOneToWound: false },
    woundsLost: [5, 0],
    notCounted: [],
  });
  expect(effects(alone)).toEqual([{ hitMod: -1 }]);
});

test("what a leader gives while leading protects the whole unit", () => {
  const given = { stealth: true, minusOneDamage: true };
  const unit = led({}, { abilities: [{ name: "Veil", effects: given, when: "leading" }] });
  expect(effects(resolveDefender(unit))).toEqual([given]);
  expect(effects(resolveDefender(unit, losing(unit, [5])))).toEqual([]);
});

test("Stealth counts only if every living part has it", () => {
  const unit = led({ abilities: [STEALTH] }, {});
  expect(effects(resolveDefender(unit))).toEqual([]);
  expect(resolveDefender(unit).notCounted).toMatchObject([{ reason: "notEveryPart" }]);
  expect(effects(resolveDefender(unit, losing(unit, [0], [4])))).toEqual([{ stealth: true }]);
  const both = led({ abilities: [STEALTH] }, { abilities: [{ ...STEALTH, name: "Cloak" }] });
  expect(resolveDefender(both).notCounted).toEqual([]);
  expect(effects(resolveDefender(both))).toContainEqual({ stealth: true });
});
