// Any valid profile, as fast-check arbitraries of file records.
const fc = require("fast-check");
const { CONDITIONS, SWITCH_OWNERS } = require("../models/ability");

const range = (min, max) => fc.integer({ min, max });
const optional = (arbitrary) => fc.option(arbitrary, { nil: null });
const text = (maxLength) =>
  fc
    .string({ unit: "binary", minLength: 1, maxLength: maxLength / 2 })
    .map((value) => value.replace(/\s/g, " ").trim() || "'); DROP TABLE profiles; --");
const texts = (maxLength) =>
  fc.uniqueArray(text(maxLength), { maxLength: 3, selector: (label) => label.toLowerCase() });
const labels = texts(60);
const flags = (...names) => Object.fromEntries(names.map((name) => [name, fc.boolean()]));
const dice = fc.constantFrom("1", "200", "D3", "1D6", "2D6+3", "20D6+200");
const reroll = fc.constantFrom("none", "ones", "failed", "nonCritical");
const record = (fields) => fc.record(fields, { noNullPrototype: true });
const date = range(0, 2 ** 31 - 1).map((seconds) => new Date(seconds * 1000).toISOString());
const kind = fc.constantFrom("ranged", "melee");
const keywordTest = fc.oneof(text(60), fc.constantFrom("Monster/VEHICLE", "non-FLY"));
const against = optional(keywordTest.filter((test) => !/^([-–—]|n\/a|none)$/i.test(test)));

const weapon = record({
  name: text(100),
  kind,
  choice: optional(text(100)),
  against,
  count: optional(range(1, 100)),
  line: optional(range(0, 7)),
  enabled: fc.boolean(),
  attacks: dice,
  skill: range(2, 6),
  strength: range(1, 50),
  ap: range(0, 6),
  damage: dice,
  rules: record({
    ...flags("lethalHits", "devastatingWounds", "autoHits", "blast", "twinLinked"),
    ...flags("ignoresCover", "heavy", "lance", "precision", "psychic", "indirectFire", "hazardous"),
    sustainedHits: fc.constantFrom(0, 1, 2, 3, "D3"),
    hitMod: range(-1, 1),
    woundMod: range(-1, 1),
    rerollHits: reroll,
    rerollWounds: reroll,
    anti: fc.array(record({ keyword: keywordTest, threshold: range(2, 6) }), { maxLength: 2 }),
    rapidFire: optional(dice),
    melta: range(0, 6),
    criticalHitOn: range(2, 6),
    blastAttacks: range(1, 6),
  }),
}).map((each) => (each.rules.autoHits ? { ...each, skill: null } : each));

const alike = (names, arbitrary) => Object.fromEntries(names.map((name) => [name, arbitrary]));
const change = (most) => range(-most, most).filter((value) => value !== 0);

// An effect that is off is not stored, so each of these is on.
const EFFECTS = {
  ...alike(["hitMod", "woundMod"], change(1)),
  ...alike(["skillMod", "apMod", "saveMod", "toughnessMod"], change(6)),
  ...alike(["attacksMod", "strengthMod"], change(20)),
  ...alike(["criticalHitOn", "criticalWoundOn"], range(2, 5)),
  ...alike(["invuln", "fnp", "mortalFnp"], range(2, 6)),
  ...alike(["rerollHits", "rerollWounds"], fc.constantFrom("ones", "failed", "nonCritical")),
  ...alike(["lethalHits", "devastatingWounds", "ignoresCover", "precision"], fc.constant(true)),
  ...alike(["cover", "stealth", "minusOneDamage", "halfDamage"], fc.constant(true)),
  ...alike(["minusOneToWoundIfStronger", "rerollDamage"], fc.constant(true)),
  ...alike(["ignoresHitPenalties", "hitsAreCritical"], fc.constant(true)),
  damageMod: range(1, 6),
  sustainedHits: fc.constantFrom(1, 2, 3, "D3"),
  mortalWounds: record({ dice: range(1, 100), on: range(1, 6), each: dice }),
};

const ability = record({
  name: text(100),
  effects: fc.oneof(
    fc.constant({}),
    record(EFFECTS),
    fc.record(EFFECTS, { noNullPrototype: true, requiredKeys: [] }),
  ),
  enabled: fc.boolean(),
  kind: optional(kind),
  weapons: texts(100),
  against,
  when: optional(fc.constantFrom(...CONDITIONS)),
  switch: fc.constantFrom(...SWITCH_OWNERS),
  fact: fc.constantFrom(null, "On objective"),
  pick: fc.constantFrom(null, "Stance"),
  text: fc.string({ unit: "binary" }),
});

const body = {
  name: text(60),
  models: range(1, 100),
  toughness: range(1, 14),
  points: optional(range(0, 9999)),
};

const common = {
  ...body,
  tags: labels,
  army: optional(text(60)),
  leads: optional(text(60)),
  abilities: fc.array(ability, { maxLength: 3 }),
  createdAt: date,
  updatedAt: date,
};

const saves = {
  save: range(2, 7),
  invuln: optional(range(2, 6)),
  fnp: optional(range(2, 6)),
  woundsPerModel: range(1, 30),
};

const group = record({
  ...body,
  ...saves,
  points: optional(range(0, 1400)),
  character: fc.boolean(),
});

/** The stat lines' points are a part of the unit's. */
function withEnoughPoints(unit) {
  const least = unit.groups.reduce((sum, { points }) => sum + (points ?? 0), 0);
  return unit.points === null ? unit : { ...unit, points: Math.max(unit.points, least) };
}

const attacker = record({
  ...common,
  damagedAt: optional(range(1, 30)),
  notes: fc.string({ unit: "binary" }),
  weapons: fc
    .array(weapon, { minLength: 1, maxLength: 4 })
    .map((weapons) => weapons.map((each, order) => ({ ...each, order }))),
});

const defender = record({
  ...common,
  ...flags("minusOneDamage", "halfDamage", "minusOneToHit", "minusOneToWound"),
  ...saves,
  keywords: labels,
  groups: fc.array(group, { maxLength: 7 }),
}).map(withEnoughPoints);

const named = (profile) =>
  fc.uniqueArray(profile, {
    maxLength: 4,
    selector: ({ name }) => name.normalize("NFKC").toLowerCase(),
  });

exports.library = record({ attackers: named(attacker), defenders: named(defender) });
exports.effectNames = Object.keys(EFFECTS);
