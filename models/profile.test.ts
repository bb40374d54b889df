import * as fc from "fast-check";
import { effectNames, library } from "../testing/arbitraries";
import { attackerSchema, defenderSchema } from "./profile";
import { keysOn } from "./rules";

const RIFLE = { name: "Rifle", attacks: "1", skill: 3, strength: 4, ap: 0, damage: "1" };
const LINE = { name: "Guard", models: 5, toughness: 4, save: 3, woundsPerModel: 2 };
const many = (length, item) => Array.from({ length }, () => item);
const long = (length) => "x".repeat(length);

const attacker = (fields) =>
  attackerSchema.safeParse({ name: "Squad", models: 5, toughness: 4, weapons: [RIFLE], ...fields });
const defender = (fields) => defenderSchema.safeParse({ ...LINE, ...fields });
const weapon = (fields) => attacker({ weapons: [{ ...RIFLE, ...fields }] });
const group = (fields) => defender({ groups: [{ ...LINE, ...fields }] });
const ability = (fields) => defender({ abilities: [{ name: "Aura", ...fields }] });
const PLACES = {
  attacker: [attacker, ""],
  defender: [defender, ""],
  weapon: [weapon, "weapons.0."],
  rule: [(rules) => weapon({ rules }), "weapons.0.rules."],
  group: [group, "groups.0."],
  ability: [ability, "abilities.0."],
  effect: [(effects) => ability({ effects }), "abilities.0.effects."],
  mortalWounds: [
    (roll) => ability({ effects: { mortalWounds: { dice: 1, on: 2, each: "1", ...roll } } }),
    "abilities.0.effects.mortalWounds.",
  ],
};

const errorsOf = ({ error }) =>
  error?.issues.map(({ path, message }) => `${path.join(".")}: ${message}`) ?? [];

const wholes = (place, keys, min, max) =>
  keys.map((key) => [
    place,
    key,
    [min, max],
    [min - 1, max + 1, min + 0.5, "many"],
    `Enter a whole number from ${min} to ${max}`,
  ]);
const rolls = (place, keys, min, max, hint = "") =>
  keys.map((key) => [
    place,
    key,
    [min, max],
    [min - 1, max + 1],
    `Enter ${min}+ to ${max}+${hint}`,
  ]);
const texts = (place, keys, most) =>
  keys.map((key) => [place, key, [long(most)], [long(most + 1)], `Use ${most} characters at most`]);
const flags = (place, keys) =>
  keys.map((key) => [place, key, [true, false], ["yes", 1], "Use true or false"]);
const options = (place, keys, values) =>
  keys.map((key) => [place, key, values, ["always"], `Use one of: ${values.join(", ")}`]);
const list = (place, key, most, item) => [
  place,
  key,
  [[], many(most, item)],
  [many(most + 1, item)],
  `Use ${most} at most`,
];
const names = (length) => Array.from({ length }, (_, index) => `Weapon ${index}`);

test.each([
  ...texts("attacker", ["army", "leads"], 60),
  ...texts("defender", ["army", "leads"], 60),
  ...wholes("attacker", ["damagedAt"], 1, 30),
  list("attacker", "abilities", 30, { name: "Aura" }),
  list("defender", "abilities", 30, { name: "Aura" }),
  list("defender", "groups", 7, LINE),
  ["defender", "groups", [null], [LINE], "Must be a list"],

  ...texts("weapon", ["choice"], 100),
  ...texts("weapon", ["against"], 60),
  ...flags("rule", ["precision", "psychic", "indirectFire"]),

  ...texts("group", ["name"], 60),
  ...wholes("group", ["models"], 1, 100),
  ...wholes("group", ["toughness"], 1, 14),
  ...wholes("group", ["woundsPerModel"], 1, 30),
  ...wholes("group", ["points"], 0, 9999),
  ...rolls("group", ["save"], 2, 7, "; 7+ is no save"),
  ...rolls("group", ["invuln", "fnp"], 2, 6, ", or leave it empty"),
  ...flags("group", ["character"]),

  ["ability", "name", ["A"], ["", " ", undefined], "Enter a name"],
  ...texts("ability", ["name"], 100),
  ...texts("ability", ["against"], 60),
  ...texts("ability", ["text"], 2000),
  ...flags("ability", ["enabled"]),
  ...options("ability", ["kind"], ["ranged", "melee"]),
  ...options(
    "ability",
    ["when"],
    [
      "charged",
      "stationary",
      "halfRange",
      "leading",
      "led",
      "belowStarting",
      "belowHalf",
      "targetBelowStarting",
      "targetBelowHalf",
    ],
  ),
  ["ability", "weapons", [names(30)], [names(31)], "Use 30 at most"],
  ["ability", "weapons", [[long(100)]], [[long(101)]], "Each can have 100 characters at most"],
  ["ability", "effects", [{}, null], ["+1 to hit"], 'Must look like {"hitMod": 1}'],

  ...wholes("effect", ["hitMod", "woundMod"], -1, 1),
  ...wholes("effect", ["skillMod", "apMod", "saveMod", "toughnessMod"], -6, 6),
  ...wholes("effect", ["attacksMod", "strengthMod"], -20, 20),
  ...wholes("effect", ["damageMod"], 0, 6),
  ...rolls("effect", ["criticalHitOn", "criticalWoundOn", "invuln", "fnp", "mortalFnp"], 2, 6),
  ...options("effect", ["rerollHits", "rerollWounds"], ["none", "ones", "failed", "nonCritical"]),
  ["effect", "sustainedHits", [3, "D3"], [4, "D6"], "Enter a whole number from 0 to 3, or D3"],
  ...flags("effect", ["lethalHits", "devastatingWounds", "ignoresCover", "precision", "cover"]),
  ...flags("effect", ["stealth", "minusOneDamage", "halfDamage", "rerollDamage"]),
  ...flags("effect", ["minusOneToWoundIfStronger"]),
  ...wholes("mortalWounds", ["dice"], 1, 100),
  ...rolls("mortalWounds", ["on"], 1, 6),
  ["mortalWounds", "each", ["20D6+200"], ["21D6"], "Use 1 to 20 dice"],
  ["mortalWounds", "each", [1], [0], "Can't be 0"],
])("%s: %s takes its limits and says what is wrong past them", (place, key, good, bad, message) => {
  const [parse, path] = PLACES[place];
  for (const value of good) expect(errorsOf(parse({ [key]: value }))).toEqual([]);
  for (const value of bad) {
    expect(errorsOf(parse({ [key]: value }))).toEqual([`${path}${key}: ${message}`]);
  }
});

test.each(["group", "ability", "effect", "mortalWounds"])("%s: a stray key is named", (place) => {
  expect(PLACES[place][0]({ hitmod: 1 }).error.issues).toMatchObject([{ keys: ["hitmod"] }]);
});

test("the stat lines can't cost more than their unit", () => {
  const groups = many(2, { ...LINE, points: 50 });
  expect(errorsOf(defender({ groups, points: 100 }))).toEqual([]);
  expect(errorsOf(defender({ groups, points: 99 }))).toEqual([
    "points: Must be at least the points of its further stat lines",
  ]);
});

test("the profiles of the property tests have every field, and are stored as they are", () => {
  expect([...effectNames].sort()).toEqual(keysOn("effect").sort());
  const property = fc.property(library, ({ attackers, defenders }) => {
    expect(attackers.map((each) => attackerSchema.parse(each))).toEqual(attackers);
    expect(defenders.map((each) => defenderSchema.parse(each))).toEqual(defenders);
  });
  fc.assert(property, { seed: 2, numRuns: 30 });
});
