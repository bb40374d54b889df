// Any valid profile, as fast-check arbitraries of file records.
const fc = require("fast-check");

const range = (min, max) => fc.integer({ min, max });
const optional = (arbitrary) => fc.option(arbitrary, { nil: null });
const text = (maxLength) =>
  fc
    .string({ unit: "binary", minLength: 1, maxLength: maxLength / 2 })
    .map((value) => value.replace(/\s/g, " ").trim() || "'); DROP TABLE profiles; --");
const labels = fc.uniqueArray(text(60), { maxLength: 3, selector: (label) => label.toLowerCase() });
const flags = (...names) => Object.fromEntries(names.map((name) => [name, fc.boolean()]));
const dice = fc.constantFrom("1", "200", "D3", "1D6", "2D6+3", "20D6+200");
const reroll = fc.constantFrom("none", "ones", "failed", "nonCritical");
const record = (fields) => fc.record(fields, { noNullPrototype: true });
const date = range(0, 2 ** 31 - 1).map((seconds) => new Date(seconds * 1000).toISOString());

const weapon = record({
  name: text(100),
  kind: fc.constantFrom("ranged", "melee"),
  count: optional(range(1, 100)),
  enabled: fc.boolean(),
  attacks: dice,
  skill: range(2, 6),
  strength: range(1, 50),
  ap: range(0, 6),
  damage: dice,
  rules: record({
    ...flags("lethalHits", "devastatingWounds", "autoHits", "blast", "twinLinked"),
    ...flags("ignoresCover", "heavy", "lance"),
    sustainedHits: fc.constantFrom(0, 1, 2, 3, "D3"),
    hitMod: range(-1, 1),
    woundMod: range(-1, 1),
    rerollHits: reroll,
    rerollWounds: reroll,
    anti: fc.array(record({ keyword: text(60), threshold: range(2, 6) }), { maxLength: 2 }),
    rapidFire: optional(dice),
    melta: range(0, 6),
    criticalHitOn: range(2, 6),
    blastAttacks: range(1, 6),
  }),
}).map((each) => (each.rules.autoHits ? { ...each, skill: null } : each));

const common = {
  name: text(60),
  models: range(1, 100),
  toughness: range(1, 14),
  points: optional(range(0, 9999)),
  tags: labels,
  createdAt: date,
  updatedAt: date,
};

const attacker = record({
  ...common,
  notes: fc.string({ unit: "binary" }),
  weapons: fc
    .array(weapon, { minLength: 1, maxLength: 4 })
    .map((weapons) => weapons.map((each, order) => ({ ...each, order }))),
});

const defender = record({
  ...common,
  ...flags("minusOneDamage", "halfDamage", "minusOneToHit", "minusOneToWound"),
  save: range(2, 7),
  invuln: optional(range(2, 6)),
  fnp: optional(range(2, 6)),
  woundsPerModel: range(1, 30),
  keywords: labels,
});

const named = (profile) =>
  fc.uniqueArray(profile, {
    maxLength: 4,
    selector: ({ name }) => name.normalize("NFKC").toLowerCase(),
  });

exports.library = record({ attackers: named(attacker), defenders: named(defender) });
