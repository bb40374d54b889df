import {
  ability,
  blade,
  gear,
  gun,
  keywords,
  line,
  model,
  profile,
  readRosterJson,
  roster,
} from "../../testing/rosters";
import { inKeywords } from "./keywordTests";

const unit = (name, tags = [], { abilities = [], ...more } = {}) =>
  model(name, 1, [gear(1, gun("Rifle")), gear(1, blade("Knife"))], {
    ...keywords(...tags),
    profiles: [line(name), ...abilities],
    ...more,
  });
const detachment = (description) => ({
  type: "upgrade",
  name: "Detachment",
  rules: [{ name: "Drill", description }],
});
const read = (selections, edition = 11) => readRosterJson(roster(selections, edition));
const OURS = "Faction: Reef Guard";
const VOW = {
  rules: [
    {
      name: "Vow",
      description: "Each time a model in this unit makes an attack, re-roll a Hit roll of 1.",
    },
  ],
};
const AURA = ability(
  "Beacon (Aura)",
  'While a friendly REEF GUARD INFANTRY unit is within 6" of this model, each time a model in that unit makes an attack, add 1 to the Hit roll.',
);

test.each([
  [["REEF GUARD INFANTRY"], ["Reef Guard", "Infantry"]],
  [["REEF GUARD INFANTRY/REEF GUARD MOUNTED"], ["Reef Guard", "Infantry/MOUNTED"]],
  [["REEF GUARD/REEF GUARD INFANTRY"], ["Reef Guard"]],
  [["non-MONSTERS"], ["non-Monster"]],
  [["DEEP ONES INFANTRY"], ["DEEP ONES", "Infantry"]],
])("%j is tested as %j", (said, tests) => {
  expect(inKeywords(["Reef Guard", "Infantry", "Monster"])(said)).toEqual(tests);
});

test("a rule that units print is stored once, for those that print it", () => {
  const army = read([
    unit("Warden", [OURS], VOW),
    unit("Lancer", [OURS], VOW),
    unit("Hound", [OURS, "Beast"]),
    unit("Guide", ["Faction: Drifters"]),
  ]);
  expect(army.rules).toMatchObject([
    {
      name: "Vow",
      units: ["Reef Guard", "non-Beast"],
      bearer: null,
      attacker: [{ enabled: true }],
    },
  ]);
  expect(army.attackers.flatMap(({ abilities }) => abilities)).toEqual([]);
});

test("where no keyword tells who has it, it stays on them under one name", () => {
  const army = read([
    unit("Warden", [OURS], VOW),
    unit("Lancer", [OURS], VOW),
    unit("Hound", [OURS]),
  ]);
  expect(army.rules).toEqual([]);
  expect(army.attackers.map(({ abilities }) => abilities.map(({ name }) => name))).toEqual([
    ["Vow"],
    ["Vow"],
    [],
  ]);
});

test("a detachment's rule never reaches allies", () => {
  const rule = detachment("Models from your army have the Feel No Pain 6+ ability.");
  const army = read([
    rule,
    unit("Guide", ["Faction: Drifters"]),
    unit("A", [OURS]),
    unit("B", [OURS]),
  ]);
  expect(army.rules).toMatchObject([{ units: ["Reef Guard"], defender: [{ enabled: true }] }]);
});

test("a detachment's bonus is in an 11th-edition file's stats, and not in a 10th-edition one's", () => {
  const rule = detachment(
    "Add 1 to the Attacks characteristic of melee weapons equipped by REEF GUARD models from your army.",
  );
  const selections = [rule, unit("Warden", [OURS])];
  expect(read(selections, 11).rules).toEqual([]);
  expect(read(selections, 10).rules).toMatchObject([
    { attacker: [{ effects: { attacksMod: 1 }, enabled: true }] },
  ]);
});

test("a row of an army's table starts off, and is the army's to switch", () => {
  const boon = profile("Boon", "Boons", {
    Effect: "Weapons equipped by models in this unit have [LETHAL HITS].",
  });
  expect(read([gear(1, boon), unit("Zealot")]).rules).toMatchObject([
    { name: "Boon", attacker: [{ effects: { lethalHits: true }, enabled: false, switch: "army" }] },
  ]);
});

test("an aura is off for others, and on for a bearer that qualifies", () => {
  const abilities = [AURA];
  const army = read([
    unit("Herald", [OURS, "Infantry"], { abilities }),
    unit("Tower", [OURS], { abilities }),
  ]);
  const rule = {
    name: "Beacon (Aura)",
    units: ["Reef Guard", "Infantry"],
    attacker: [{ enabled: false }],
  };
  expect(army.rules).toMatchObject([
    { ...rule, bearer: "Herald" },
    { ...rule, bearer: "Tower" },
  ]);
  expect(army.attackers).toMatchObject([{ abilities: [{ enabled: true }] }, { abilities: [] }]);
});

test.each([
  "This model can be attached to the following units:\n- REEF GUARD\n- Eels",
  "This model can be attached to the following units: ■ Eels ■ Reef Guard. It can even if a Seer is.",
  "- **Select:** 1× host among → EELS / REEF GUARD",
  "- **Restriction:** joins only Reef Guard or Eels as Leader",
  "Can join a REEF GUARD or EELS unit as its Leader.",
])("a leader may lead the squads that it names: %s", (text) => {
  const abilities = [ability("Leader", text)];
  const squads = ["Reef Guard", "Reef Guard", "Guard", "Reef", "Eels"].map((name) => unit(name));
  const attached = { abilities, associations: [{ to: "eels", action: "group" }] };
  squads[4].id = "eels";
  expect(
    read([...squads, unit("Lord", [], { abilities }), unit("Seer", [], attached)]).mayLead,
  ).toEqual({
    Lord: ["Reef Guard", "Reef Guard (2)", "Eels"],
  });
});

test("a squad's rule that waits for a leader is on if the file gives it such a one", () => {
  const text =
    "While a NOBLE model is leading this unit, each time an attack targets this unit, subtract 1 from the Wound roll.";
  const guards = unit("Guards", [], { id: "guards", abilities: [ability("Shieldwall", text)] });
  const ledBy = (keyword) =>
    read([guards, unit("Lord", [keyword], { associations: [{ to: "guards", action: "group" }] })])
      .defenders[0].abilities;
  expect(ledBy("Noble")).toMatchObject([{ enabled: true }]);
  expect(ledBy("Priest")).toMatchObject([{ enabled: false }]);
});

test("what a squad gives the model that leads it does not come on for the squad", () => {
  const text =
    "While a NOBLE model is leading this unit, that model has the Feel No Pain 4+ ability.";
  const guards = unit("Guards", [], { id: "guards", abilities: [ability("Bodyguard", text)] });
  const lord = unit("Lord", ["Noble"], { associations: [{ to: "guards", action: "group" }] });
  expect(read([guards, lord]).defenders[0]).toMatchObject({
    fnp: null,
    abilities: [{ enabled: false }],
  });
});
