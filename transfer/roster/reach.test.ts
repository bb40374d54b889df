import {
  ability,
  blade,
  gear,
  gun,
  line,
  model,
  readRosterJson,
  roster,
  squad,
} from "../../testing/rosters";

const read = (unit, edition = 11) => readRosterJson(roster([unit], edition));
const hero = (abilities, ...selections) =>
  model("Hero", 1, selections, { profiles: [line("Hero"), ...abilities] });
const LEADER = ability("Leader", "It can join Wardens.");

test("one model's rule reaches its own copy of a weapon that the squad shares", () => {
  const sight = gear(
    1,
    ability("Sight", "Each time the bearer makes a ranged attack, add 1 to the Hit roll."),
  );
  const models = [
    model("Warden", 4, [gear(4, gun("Rifle"))]),
    model("Scout", 1, [gear(1, gun("Rifle")), sight]),
  ];
  expect(read(squad("Wardens", models)).attackers[0]).toMatchObject({
    weapons: [
      { name: "Rifle", count: 4 },
      { name: "Rifle (Scout)", count: 1 },
    ],
    abilities: [{ enabled: true, weapons: ["Rifle (Scout)"] }],
  });
});

test("wargear whose bearer the file does not tell starts off", () => {
  const sight = gear(
    1,
    ability("Sight", "Each time the bearer makes a ranged attack, add 1 to the Hit roll."),
  );
  const unit = squad("Wardens", [model("Warden", 4, [gear(4, gun("Rifle"))]), sight]);
  expect(read(unit).attackers[0].abilities).toMatchObject([{ enabled: false }]);
});

test("a rule for a weapon that the unit lacks is named, and not counted", () => {
  const rule = ability(
    "Aim",
    "Each time this model makes an attack with a harpoon, add 1 to the Hit roll.",
  );
  const abilitiesWith = (name) => read(hero([rule], gear(1, gun(name)))).attackers[0].abilities;
  expect(abilitiesWith("Harpoon - barbed")).toMatchObject([
    { weapons: ["Harpoon - barbed"], enabled: true },
  ]);
  expect(abilitiesWith("Rifle").map(({ name, effects }) => [name, effects])).toEqual([["Aim", {}]]);
});

test("what the weapons print already is not offered again", () => {
  const edge = gear(
    1,
    ability(
      "Edge",
      "The bearer's melee weapons have the [LETHAL HITS] ability. Add 1 to the Strength characteristic of the bearer's melee weapons.",
    ),
  );
  const abilitiesWith = (printed) =>
    read(hero([], edge, gear(1, blade("Sabre", printed)))).attackers[0].abilities;
  expect(abilitiesWith("Lethal Hits")).toEqual([]);
  expect(abilitiesWith("-").map(({ effects, enabled }) => [effects, enabled])).toEqual([
    [{ lethalHits: true }, true],
  ]);
});

test("a lone leader's bonus for its unit counts once on itself", () => {
  const gift = ability("Rage", "This unit's melee attacks have +1 A.");
  expect(read(hero([LEADER, gift], gear(1, blade("Sabre")))).attackers[0]).toMatchObject({
    weapons: [{ attacks: "2" }],
    abilities: [{ effects: { attacksMod: 1 }, enabled: true }],
  });
});

test("options under one heading exclude each other only if one is picked", () => {
  const omens = ["Hit", "Wound"].map((roll) => ({
    ...ability(roll, `Each time this model makes an attack, re-roll a ${roll} roll of 1.`),
    typeName: "Omens",
  }));
  const picks = (amount) =>
    read(
      hero(
        [ability("Augury", `- **Select:** ${amount}× from the Omens abilities`), ...omens],
        gear(1, gun("Staff")),
      ),
    ).attackers[0].abilities.map(({ enabled, pick }) => [enabled, pick]);
  expect(picks(1)).toEqual([
    [false, "Augury"],
    [false, "Augury"],
  ]);
  expect(picks(2)).toEqual([
    [false, null],
    [false, null],
  ]);
});

test("of powers to choose from, the strongest start on, and a single one is an either/or", () => {
  const powers = gear(
    1,
    ...[1, 3, 2].map((D) => ({ ...gun(`Bolt ${D}`, "-", { D }), typeName: "Arts" })),
  );
  const weapons = (amount) =>
    read(hero([ability("Lore", `Select ${amount} Arts weapons.`)], powers)).attackers[0].weapons;
  expect(weapons("up to two").map(({ enabled }) => enabled)).toEqual([false, true, true]);
  expect(weapons("one")).toMatchObject(Array(3).fill({ enabled: true, choice: "Lore" }));
});

test("a handler keeps its Toughness, which counts only once its herd is dead", () => {
  const rule = ability(
    "Herd",
    "Each time an attack targets this unit, if it contains one or more Imp models, until that attack is resolved, Driver models in this unit have a Toughness characteristic of 2.",
  );
  const [imps, driver] = [
    ["Imp", 10, 2],
    ["Driver", 1, 5],
  ].map(([name, number, T]) => model(name, number, [], { profiles: [line(name, { T })] }));
  expect(read(squad("Imps", [imps, driver], { profiles: [rule] })).defenders[0]).toMatchObject({
    toughness: 2,
    groups: [{ toughness: 5, character: true }],
  });
});
