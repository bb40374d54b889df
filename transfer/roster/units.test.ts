import { readFileSync } from "node:fs";
import { attackerSchema, defenderSchema } from "../../models/profile";
import {
  ability,
  gear,
  gun,
  keywords,
  line,
  model,
  readRosterJson,
  readRosterXml,
  roster,
  squad,
} from "../../testing/rosters";

const fixture = (name) => readFileSync(`${__dirname}/../../fixtures/rosters/${name}`, "utf8");
const tenth = readRosterJson(JSON.parse(fixture("harbour-watch-10e.json")));
const eleventh = readRosterXml(fixture("mire-brood-11e.ros"));
const armed = (name, number = 1, more = {}) =>
  model(name, number, [gear(number, gun("Rifle"))], more);
const defender = (unit, edition = 10) => readRosterJson(roster([unit], edition)).defenders[0];

test("a 10th-edition roster becomes one army", () => {
  expect(tenth).toMatchObject({
    name: "Harbour Watch",
    edition: 10,
    points: 430,
    remarks: [],
    invalid: [],
  });
  expect(tenth.defenders).toMatchObject([
    {
      name: "Harbourmaster",
      invuln: 4,
      points: 80,
      keywords: ["Infantry", "Character", "Harbour Watch"],
    },
    {
      name: "Quay Wardens",
      models: 9,
      woundsPerModel: 1,
      groups: [{ models: 1, woundsPerModel: 2 }],
    },
    { name: "Quay Wardens (2)", army: "Harbour Watch" },
    { name: "Dredger", toughness: 10, save: 3, fnp: 6 },
  ]);
  expect(tenth.attackers.map(({ models, damagedAt }) => [models, damagedAt])).toEqual([
    [1, null],
    [10, null],
    [10, null],
    [1, 4],
  ]);
});

test("an 11th-edition roster has attachments, Hunter profiles and saves for one kind of attack", () => {
  expect(eleventh).toMatchObject({ edition: 11, points: 385, remarks: [] });
  expect(eleventh.attackers[0]).toMatchObject({
    leads: "Bog Stalkers",
    weapons: [
      { enabled: true },
      { against: "MONSTER/VEHICLE", choice: "Reed scythe" },
      { against: null, choice: "Reed scythe" },
    ],
  });
  expect(eleventh.defenders).toMatchObject([
    { leads: "Bog Stalkers", invuln: 4 },
    { leads: null, invuln: null },
    {
      invuln: null,
      fnp: 5,
      abilities: [{ effects: { invuln: 5 }, kind: "ranged", enabled: true }],
    },
  ]);
});

test("what is read passes the schemas unchanged", () => {
  for (const { attackers, defenders } of [tenth, eleventh]) {
    expect(attackers.map((each) => attackerSchema.parse(each))).toEqual(attackers);
    expect(defenders.map((each) => defenderSchema.parse(each))).toEqual(defenders);
  }
});

test("characters come last, however many they are", () => {
  const lords = armed("Lord", 2, { ...keywords("Character"), profiles: [line("Lord", { W: 5 })] });
  expect(defender(squad("Court", [lords, armed("Guard")]))).toMatchObject({
    models: 1,
    keywords: ["Character"],
    groups: [{ name: "Lord", models: 2, character: true }],
  });
});

test("models take the unit's stat line that has their name", () => {
  const bare = { profiles: [] };
  const profiles = [line("Pack Leader", { W: 3 }), line("Hounds", { W: 1 })];
  const pack = squad("Pack", [armed("Hound w/ collar", 5, bare), armed("Pack Leader", 1, bare)], {
    profiles,
  });
  expect(defender(pack)).toMatchObject({
    models: 5,
    woundsPerModel: 1,
    groups: [{ woundsPerModel: 3 }],
  });
});

test.each([
  ["Invulnerable Save", "4+", [4, 4]],
  ["Invulnerable Save (4+*)", "You cannot re-roll it.", [4, 4]],
  ["Invulnerable Save [Boss]", "This model has a 4+ invulnerable save.", [null, 4]],
  ["Invulnerable Save", "Boss has a 4+ invulnerable save.", [null, 4]],
  ["Invulnerable Save (Boss)", "A Boss has a 4+ Invulnerable save", [null, 4]],
  ["Invulnerable Save", "This unit’s BOSS model has a 4+ invulnerable save", [null, 4]],
  ["Invulnerable Save", "This unit (excluding the Boss) has a 4+ invulnerable save.", [4, null]],
  ["Invulnerable Save", "This unit (excluding Beasts) has a 4+ invulnerable save.", [null]],
  [
    "Invulnerable Save",
    "Models in this unit have a 4+ invulnerable save against melee attacks.",
    [null],
  ],
  [
    "Ward",
    "While this model is leading a unit, models in that unit have a 4+ invulnerable save.",
    [null],
  ],
  ["Decoy", "Once per battle, models in this unit have a 4+ invulnerable save.", [null]],
])("%s: %s", (name, text, saves) => {
  const boss = armed("Boss", 1, saves.length > 1 ? { profiles: [line("Boss", { W: 3 })] } : {});
  const read = defender(
    squad("Mob", [armed("Thug", 4), boss], { profiles: [ability(name, text)] }),
  );
  expect([read, ...read.groups].map(({ invuln }) => invuln)).toEqual(saves);
});

test("wargear protects its bearer or its unit, as it says", () => {
  const shield = gear(1, ability("Shield", "The bearer has a 4+ invulnerable save."));
  const kit = gear(
    1,
    ability("Kit", "Models in the bearer’s unit have the Feel No Pain 6+ ability."),
  );
  expect(defender(squad("Mob", [armed("Thug", 4), model("Boss", 1, [shield, kit])]))).toMatchObject(
    {
      invuln: null,
      fnp: 6,
      groups: [{ invuln: 4, fnp: 6 }],
    },
  );
});

test("a conditional Feel No Pain stays out of the stat line", () => {
  const ward = ability("Ward", "This model has the Feel No Pain 5+ ability against mortal wounds.");
  const rules = [{ name: "Feel No Pain 5+" }];
  expect(defender(armed("Seer", 1, { rules })).fnp).toBe(5);
  expect(defender(armed("Seer", 1, { rules, profiles: [line("Seer"), ward] })).fnp).toBeNull();
  expect(defender(model("Seer", 1, [gear(1, ward)], { rules })).fnp).toBeNull();
  expect(defender(armed("Seer", 1, { rules: [{ name: "Feel No Pain 5+*" }] }), 11).fnp).toBeNull();
});

test("in 11th edition, an unstarred Feel No Pain holds unless its text says against what", () => {
  const fnpWith = (text) => {
    const profiles = [line("Hound"), ability("Collar", text)];
    return defender(armed("Hound", 1, { rules: [{ name: "Feel No Pain 3+" }], profiles }), 11).fnp;
  };
  expect(fnpWith("It has the Feel No Pain 3+ ability against Psychic Attacks.")).toBeNull();
  expect(fnpWith("While it is leading a unit, that unit has Feel No Pain 3+.")).toBe(3);
});

test("a defence is read with its roll first, and from a starred roll's footnote", () => {
  const profiles = [
    line("Duellist"),
    ability("Numb", "This model has a 5+ Feel No Pain"),
    ability(
      "Invulnerable Save*",
      "4+\n* This model has a 4+ invulnerable save against melee attacks.",
    ),
  ];
  expect(defender(armed("Duellist", 1, { profiles }))).toMatchObject({
    fnp: 5,
    invuln: null,
    abilities: [{ effects: { invuln: 4 }, kind: "melee", enabled: true }],
  });
});

test("a weapon that an ability lends for a while starts off", () => {
  const lends = "Until the end of the turn, this model is equipped with the rifle weapon.";
  const unit = armed("Sapper", 1, { profiles: [line("Sapper"), ability("Dig in", lends)] });
  const { attackers, remarks } = readRosterJson(roster([unit]));
  expect(attackers[0].weapons).toMatchObject([{ name: "Rifle", enabled: false }]);
  expect(remarks).toMatchObject([{ text: "Rifle is off: the unit has it only as Dig in says." }]);
});

test("a model that shares its namesake's stat line is no guess", () => {
  const mob = squad("Mob", [armed("Thug", 2), armed("Thug", 1, { profiles: [] })]);
  expect(readRosterJson(roster([mob]))).toMatchObject({ remarks: [], defenders: [{ models: 3 }] });
});

test("faulty units are listed with their reasons, and the rest arrive", () => {
  const titan = armed("Titan", 1, { profiles: [line("Titan", { T: 16, W: 100 })] });
  const units = [
    armed("Ghost", 1, { profiles: [] }),
    squad("Debt", [armed("Debtor", -5)]),
    titan,
    armed("Fine"),
    model("Wall", 1, []),
  ];
  const { attackers, defenders, invalid } = readRosterJson(roster(units));
  expect(attackers.map(({ name }) => name)).toEqual(["Titan", "Fine"]);
  expect(defenders.map(({ name }) => name)).toEqual(["Fine", "Wall"]);
  expect(invalid).toEqual([
    { name: "Ghost", reason: expect.stringContaining("no stat line") },
    { name: "Debt", reason: expect.stringContaining("count of -5") },
    { name: "Titan", reason: expect.stringMatching(/attacker only.*T 16, Sv 3\+, W 100/) },
  ]);
});

test("long names are cut and stay distinct", () => {
  const names = readRosterJson(
    roster([armed("A".repeat(90)), armed("A".repeat(91))]),
  ).defenders.map(({ name }) => name);
  expect(names).toEqual([`${"A".repeat(59)}…`, `${"A".repeat(56)} (2)`]);
});

test("attachments name the right namesake, and make no loop", () => {
  const joins = (id, to) => ({ id, associations: [{ type: "outgoing", to, action: "group" }] });
  const units = [
    armed("Squad"),
    armed("Squad", 1, joins("b", "c")),
    armed("Hero", 1, joins("c", "b")),
    armed("Aide", 1, joins("d", "b")),
  ];
  const { attackers, remarks } = readRosterJson(roster(units, 11));
  expect(attackers.map(({ leads }) => leads)).toEqual([null, "Hero", null, "Squad (2)"]);
  expect(remarks).toMatchObject([{ unit: "Hero" }]);
});

test("weapons that no model carries share one remark, and bookkeeping is no keyword", () => {
  const unit = squad("Wisps", [armed("Wisp", 3)], {
    profiles: [gun("Spark"), gun("Ember")],
    ...keywords("Infantry", "Assigned Envoys - Retinue"),
  });
  const { remarks, defenders } = readRosterJson(roster([unit]));
  expect(remarks).toEqual([{ unit: "Wisps", text: "Carried by no model, so off: Spark, Ember." }]);
  expect(defenders[0].keywords).toEqual(["Infantry"]);
});
