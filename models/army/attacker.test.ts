import {
  abilitiesOf,
  resolveAttacker,
  survivingAttacker,
  weaponsLeft,
  whatIsLeft,
  withCasualties,
} from ".";
import { losing, makeLeader, makePart, makeUnit } from "../../testing/army";
import { modifiersIn } from "../modifiers";

const counts = (unit, overlay) => weaponsLeft(unit, overlay).map(({ weapon }) => weapon.count);
const names = (list) => list.map(({ name }) => name);
const armed = (models, weapons) => makeUnit(makePart("Squad", { models, weapons }));
const guns = (...numbers) => numbers.map((count) => ({ count }));
const AURA = { name: "Aura", effects: { woundMod: 1 }, when: "leading" };

describe("weapons fall with their carriers", () => {
  test.each([
    [4, [2, 2], 2, [1, 1]],
    [10, [9, 1], 5, [4, 1]],
    [10, [10, 2], 5, [5, 2]],
    [10, [null, 2], 1, [1, 1]],
    [10, [9, 1], 1, [0, 1]],
    [10, [9, 1, 2], 5, [4, 1, 2]],
    [10, [9, 1, 9, 1], 5, [4, 1, 4, 1]],
    [3, [6, 1], 2, [4, 1]],
    [1, [2, 1], 1, [2, 1]],
    [4, [2, 2], 0, [0, 0]],
  ])("%i models with %j keep, at %i, %j", (models, carried, left, kept) => {
    const unit = armed(models, guns(...carried));
    expect(counts(unit, losing(unit, [models - left]))).toEqual(kept);
  });

  test("an either/or set counts once, and each kind is cut by itself", () => {
    const mode = { count: 2, choice: "Plasma" };
    const blades = [3, 1].map((count) => ({ count, kind: "melee" }));
    const unit = armed(4, [{ count: 2 }, mode, mode, ...blades]);
    expect(counts(unit, losing(unit, [2]))).toEqual([1, 1, 1, 1, 1]);
  });

  test("a correction carries through later losses and is undone when models come back", () => {
    const unit = armed(10, guns(9, 1));
    const [rifle, launcher] = unit.parts[0].attacker.weapons;
    const corrections = {
      [rifle.id]: { count: 5, models: 5 },
      [launcher.id]: { count: 0, models: 5 },
    };
    const corrected = { ...losing(unit, [5]), corrections };
    expect(counts(unit, corrected)).toEqual([5, 0]);
    expect(resolveAttacker(unit, corrected).weapons).toHaveLength(1);
    expect(counts(unit, withCasualties(unit, corrected, [7]))).toEqual([3, 0]);
    expect(counts(unit, { ...corrected, ...losing(unit, [4]) })).toEqual([5, 1]);
    const back = withCasualties(unit, corrected, [4]);
    expect(counts(unit, withCasualties(unit, back, [5]))).toEqual([4, 1]);
  });

  test("a hurt model still fires, and a part without a defender loses models", () => {
    const part = makePart("Squad", { defence: { woundsPerModel: 3 } });
    const [both, alone] = [makeUnit(part), makeUnit([part[0]])];
    expect(counts(both, losing(both, [4]))).toEqual([4]);
    expect(counts(alone, losing(alone, [4]))).toEqual([1]);
    expect(whatIsLeft(both, losing(both, [4]))).toMatchObject({ modelsLeft: 4, woundsLeft: 11 });
    expect(whatIsLeft(both, losing(both, [99]))).toMatchObject({ woundsLeft: 0, destroyed: true });
  });
});

test("each part's weapons keep their own models, names and either/or sets", () => {
  const weapons = [{ name: "Pistol", choice: "Mode" }];
  const abilities = [
    { name: "Duellist", effects: { apMod: 1 }, weapons: ["pistol"] },
    { name: "Drill", effects: { hitMod: 1 }, weapons: ["Rifle"] },
  ];
  const unit = makeUnit(
    makePart("Squad", { weapons: [...weapons, {}] }),
    makeLeader("Captain", { weapons, toughness: 6, attack: { abilities } }),
  );
  expect(resolveAttacker(unit)).toMatchObject({
    models: 6,
    toughness: 6,
    weapons: [
      { name: "Pistol", choice: "Mode", count: 5, order: 0 },
      { name: "Rifle", choice: null, count: 5, order: 1 },
      { name: "Pistol (Captain)", choice: "Mode (Captain)", count: 1, order: 2 },
    ],
    abilities: [{ weapons: ["Pistol (Captain)"] }, { weapons: ["Rifle"] }],
  });
  expect(resolveAttacker(unit, losing(unit, [0], [4]))).toMatchObject({
    toughness: 4,
    abilities: [],
  });
});

test("a leading ability needs its bearer and its squad alive", () => {
  const captain = makeLeader("Captain", { attack: { abilities: [AURA] } });
  const unit = makeUnit(makePart("Squad"), captain);
  const active = (...lost) => resolveAttacker(unit, losing(unit, ...lost)).abilities;
  expect(active([4], [3])).toMatchObject([{ name: "Aura", when: null, enabled: true }]);
  expect(active([5], [0])).toEqual([]);
  expect(active([0], [4])).toEqual([]);
  expect(abilitiesOf(makeUnit(captain), "attacker")).toMatchObject([
    { on: true, counted: false, reason: "notLeading" },
  ]);
});

test("an army-wide ability on squad and leader counts once, with one switch", () => {
  const attack = { abilities: [{ name: "Doctrine", effects: { apMod: 1 } }] };
  const unit = makeUnit(makePart("Squad", { attack }), makeLeader("Captain", { attack }));
  expect(resolveAttacker(unit).abilities).toMatchObject([{ enabled: true }]);
  const [{ key }] = abilitiesOf(unit, "attacker");
  const off = { ...losing(unit, [5]), switches: { [key]: false } };
  expect(resolveAttacker(unit, off).abilities).toMatchObject([{ enabled: false }]);
});

test("an ability's key outlives a rename and a new order, and namesakes share it", () => {
  const lore = { name: "Lore" };
  const [attacker] = makePart("Squad", { attack: { abilities: [AURA, AURA, lore] } });
  const [first, second, third] = attacker.abilities;
  const updated = { ...attacker, name: "Guard", abilities: [third, first, second] };
  const [before, after] = [attacker, updated].map((each) =>
    abilitiesOf(makeUnit([each]), "attacker"),
  );
  expect(new Set(before.map(({ key }) => key)).size).toBe(2);
  expect(after[0]).toMatchObject({ key: before[2].key, counted: false, reason: "noEffects" });
});

test("switches and modifiers reach their own role, and casualties outlive detaching", () => {
  const squad = makePart("Squad");
  const overlay = {
    ...losing(makeUnit(squad, makeLeader("Captain")), [2]),
    switches: { [squad[0].weapons[0].id]: false },
    modifiers: {
      attacker: modifiersIn(["hitMod:1"]),
      defender: modifiersIn(["fnp:5"]),
    },
  };
  expect(resolveAttacker(makeUnit(squad), overlay)).toMatchObject({
    weapons: [{ count: 3, enabled: false }],
    abilities: [{ name: "+1 to hit", origin: "modifier" }],
  });
});

test("a Damaged model takes -1 to hit, and its leader does not", () => {
  const tank = { models: 1, attack: { damagedAt: 4 }, defence: { woundsPerModel: 12 } };
  const unit = makeUnit(makePart("Squad", tank), makeLeader("Captain"));
  expect(resolveAttacker(unit, losing(unit, [7])).abilities).toEqual([]);
  expect(resolveAttacker(unit, losing(unit, [8])).abilities).toMatchObject([
    { name: "Damaged", effects: { hitMod: -1 }, weapons: ["Rifle"] },
  ]);
});

test("the survivors fight back", () => {
  const drone = [makePart("Drone", { models: 2, leads: "Squad" })[0]];
  const unit = makeUnit(makePart("Squad"), drone, makeLeader("Captain"));
  const back = (lost) => survivingAttacker(unit, losing(unit, [1], [1]), lost).weapons;
  expect(back([3, 1]).map(({ count }) => count)).toEqual([2, 1, 1]);
  expect(names(back([5, 4]))).toEqual(["Rifle (Drone)"]);
  expect(survivingAttacker(makeUnit(makePart("Squad")), {}, [5])).toBeNull();
});
