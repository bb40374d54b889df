import {
  blade,
  gear,
  gun,
  keywords,
  line,
  model,
  readRosterJson,
  roster,
  squad,
} from "../../testing/rosters";

const read = (unit) => readRosterJson(roster([unit]));
const rows = (unit) =>
  read(unit).attackers[0].weapons.map(
    ({ count, name, enabled, choice }) =>
      `${count} ${name}${enabled ? "" : " off"}${choice ? ` <${choice}>` : ""}`,
  );
const pistol = gun("Pistol", "Pistol");

test("modes share a choice, but not with another weapon of the same selection", () => {
  const rack = gear(
    1,
    gun("Flare"),
    gun("➤ Rocket - frag"),
    gun("➤ Rocket"),
    gun("➤ Beam - low"),
    gun("➤ Beam - high"),
  );
  expect(rows(model("Tank", 1, [rack]))).toEqual([
    "1 Flare",
    "1 Rocket - frag <Rocket>",
    "1 Rocket <Rocket>",
    "1 Beam - low <Beam>",
    "1 Beam - high <Beam>",
  ]);
});

test("one model's choice of melee weapon does not silence the squad's", () => {
  const boss = model("Boss", 1, [
    gear(1, blade("Knife")),
    gear(1, blade("Maul")),
    gear(1, blade("Tail", "Extra Attacks")),
  ]);
  expect(rows(squad("Mob", [boss, model("Thug", 4, [gear(4, blade("Knife"))])]))).toEqual([
    "4 Knife",
    "1 Knife <Boss melee>",
    "1 Maul <Boss melee>",
    "1 Tail",
  ]);
});

test("weapons that add up to the models go to different models", () => {
  expect(rows(model("Thug", 5, [gear(3, blade("Knife")), gear(2, blade("Maul"))]))).toEqual([
    "3 Knife",
    "2 Maul",
  ]);
});

test("a second copy of a melee weapon is kept, and off", () => {
  expect(rows(model("Walker", 1, [gear(2, blade("Fist"))]))).toEqual(["1 Fist", "1 Fist off"]);
});

test("a pistol is off only for the models that have another gun", () => {
  const troopers = model("Trooper", 4, [gear(4, pistol), gear(4, gun("Rifle"))]);
  const boss = model("Boss", 1, [gear(1, pistol), gear(1, gun("Rocket", "One Shot"))]);
  expect(rows(squad("Squad", [troopers, boss]))).toEqual([
    "4 Pistol off",
    "4 Rifle",
    "1 Pistol",
    "1 Rocket off",
  ]);
});

test.each(["Monster", "Vehicle"])("a %s fires its pistol too", (keyword) => {
  const arms = [gear(1, gun("Pistol", "CLOSE-QUARTERS")), gear(1, gun("Rifle"))];
  expect(rows(model("Big", 1, arms, keywords(keyword)))).toEqual(["1 Pistol", "1 Rifle"]);
  expect(rows(model("Small", 1, arms))).toEqual(["1 Pistol off", "1 Rifle"]);
});

test("counts are totals, inside wargear and beside the models too", () => {
  const drones = {
    type: "upgrade",
    name: "Drone",
    number: 2,
    selections: [gear(2, gun("Carbine"))],
  };
  expect(rows(squad("Team", [model("Suit", 2, [drones]), gear(1, gun("Rack"))]))).toEqual([
    "2 Carbine",
    "1 Rack",
  ]);
});

test("a quantity in the name is used and noted", () => {
  const { attackers, remarks } = read(
    model("Tank", 1, [{ ...gear(1, gun("Mortar")), name: "2 Mortars" }]),
  );
  expect(attackers[0].weapons[0].count).toBe(2);
  expect(remarks).toEqual([{ unit: "Tank", text: expect.stringContaining("2 Mortars") }]);
});

test("weapons that nobody carries, and powers to choose from, are off", () => {
  const power = gear(1, { ...gun("Meteor"), typeName: "Star Powers" });
  const unit = squad("Imps", [model("Imp", 1, [gear(1, gun("Spark")), power])], {
    profiles: [gun("Ember")],
  });
  expect(rows(unit)).toEqual(["1 Spark", "1 Meteor off", "1 Ember off"]);
  expect(read(unit).remarks).toHaveLength(2);
});

test("a conditional keyword reaches only the weapons that print it", () => {
  const boss = model("Boss", 1, [gear(1, gun("Rifle", "Lethal Hits: non-VEHICLE"))]);
  const [{ weapons, abilities }] = read(
    squad("Squad", [model("Trooper", 4, [gear(4, gun("Rifle"))]), boss]),
  ).attackers;
  expect(weapons.map(({ name, rules }) => [name, rules.lethalHits])).toEqual([
    ["Rifle", false],
    ["Rifle (Boss)", false],
  ]);
  expect(abilities).toMatchObject([
    {
      effects: { lethalHits: true },
      against: "non-VEHICLE",
      weapons: ["Rifle (Boss)"],
      kind: "ranged",
      enabled: true,
    },
  ]);
});

test("odd stats are guessed or left out, and noted", () => {
  const arms = [
    gear(1, gun("Zap", "Wobbly", { S: "2D6", AP: 2 })),
    gear(1, gun("Mystery", "-", { D: "*" })),
  ];
  const { attackers, remarks } = read(model("Gun", 1, arms, { profiles: [line("Gun")] }));
  expect(attackers[0].weapons).toMatchObject([{ name: "Zap", strength: 7, ap: 2 }]);
  expect(remarks.map(({ text }) => text).join()).toMatch(
    /counted as 7.*Wobbly.*Mystery is left out/,
  );
});

test("past 30 weapons, those that are off go first", () => {
  const guns = Array.from({ length: 30 }, (_, at) => gear(1, gun(`Gun ${at}`)));
  const { attackers, remarks } = read(model("Hoarder", 1, [gear(1, pistol), ...guns]));
  expect(attackers[0].weapons).toHaveLength(30);
  expect(remarks[0].text).toMatch(/left out: Pistol\./);
});
