import { readAbility } from ".";
import { abilitySchema } from "../../../models/ability";
import { LIMITS } from "../../../models/limits";

const WALKER = {
  name: "Knack",
  origin: "unit",
  unitModels: 1,
  bearerModels: 1,
  bearerWeapons: ["➤ Arc lance - wide", "➤ Arc lance - narrow", "Claw"],
  unitWeapons: ["➤ Arc lance - wide", "➤ Arc lance - narrow", "Claw"],
  isLeader: false,
  alreadyGives: { invuln: null, fnp: null },
};
const LEADER = { isLeader: true, bearerWeapons: ["Sabre"], unitWeapons: ["Sabre"] };
const SQUAD = { unitModels: 5, bearerModels: 5, unitWeapons: ["Rifle", "Axe"] };
const ONE_OF_FIVE = { ...SQUAD, origin: "wargear", bearerModels: 1, bearerWeapons: ["Rifle"] };

const ATTACKS = "Each time this model makes an attack";
const ATTACKED = "Each time an attack targets this model";
const LEADING = "While this model is leading a unit";

/** Each ability as its role, state, effects and whichever limits it has. */
function read(text, source = {}) {
  return Object.entries(readAbility({ ...WALKER, text, ...source })).flatMap(([role, abilities]) =>
    abilities.map((ability) => {
      expect(abilitySchema.parse(ability)).toEqual(ability);
      const { enabled, effects, kind, when, against, weapons } = ability;
      const limits = [kind, when, against, ...weapons].filter(Boolean);
      return [role, enabled ? "on" : "off", effects, ...limits];
    }),
  );
}

const on = (effects, ...limits) => ["attacker", "on", effects, ...limits];
const off = (effects, ...limits) => ["attacker", "off", effects, ...limits];
const guardOn = (effects, ...limits) => ["defender", "on", effects, ...limits];
const guardOff = (effects, ...limits) => ["defender", "off", effects, ...limits];

// prettier-ignore
describe.each([
  ["offence", [
    [`${ATTACKS}, re-roll a Wound roll of 1 and add 1 to the Hit roll.`, on({ rerollWounds: "ones", hitMod: 1 })],
    [`${ATTACKS}, you can re-roll the Damage roll and the Hit roll.`, on({ rerollHits: "failed", rerollDamage: true })],
    [`${ATTACKS}, an unmodified Wound roll of 3+ scores a Critical Wound.`, on({ criticalWoundOn: 3 })],
    [`${ATTACKS}, improve the Ballistic Skill characteristic of that attack by 2.`, on({ skillMod: 2 }, "ranged")],
    [`${ATTACKS} with its arc lance, that attack has the [SUSTAINED HITS D3] ability.`, on({ sustainedHits: "D3" }, "➤ Arc lance - wide", "➤ Arc lance - narrow")],
    ["This model's melee weapons have the [TWIN-LINKED] and [ANTI-SWARM 3+] abilities.", on({ rerollWounds: "failed" }, "melee"), on({ criticalWoundOn: 3 }, "melee", "SWARM")],
    ["This unit's ranged attacks that target a non-BEAST/SWARM unit have: - [PRECISION]. - +1 to wound rolls.", on({ precision: true, woundMod: 1 }, "ranged", "non-BEAST/SWARM")],
  ]],
  ["defence", [
    [`${ATTACKED}, worsen the Armour Penetration characteristic of that attack by 1 and subtract 1 from the Damage characteristic of that attack.`, guardOn({ apMod: -1, minusOneDamage: true })],
    ["Each time a melee attack targets this unit, halve the Damage characteristic of that attack.", guardOn({ halfDamage: true }, "melee")],
    ["This model has the Feel No Pain 2+ ability against mortal wounds and a 3+ invulnerable save.", guardOff({})],
    ["This model has a 3+ invulnerable save against melee attacks, and the Feel No Pain 2+ ability against mortal wounds.", guardOn({ invuln: 3 }, "melee"), guardOn({ mortalFnp: 2 })],
    [`${ATTACKED}, subtract 1 from the Wound roll, and each time this model makes a melee attack, add 1 to the Hit roll.`, on({ hitMod: 1 }, "melee"), guardOn({ woundMod: -1 })],
  ]],
  ["conditions", [
    [`${ATTACKS} that targets a ^^**Swarm**^^ or ^^**Beast**^^\u00a0unit, re\u2011roll a Hit roll of 1.`, on({ rerollHits: "ones" }, "SWARM/BEAST")],
    [`${ATTACKS} that targets a unit (excluding Swarms and Walkers), add 1 to the Wound roll.`, on({ woundMod: 1 }, "non-SWARM/WALKER")],
    [`${ATTACKS} that targets a unit within half range, add 2 to the Damage characteristic of that attack.`, on({ damageMod: 2 }, "halfRange")],
    [`${ATTACKS}, if it Remained Stationary this turn, add 1 to the Wound roll.`, on({ woundMod: 1 }, "stationary")],
    [`${ATTACKS}, re-roll a Wound roll of 1. If the target is a Swarm unit, re-roll the Wound roll instead.`, on({ rerollWounds: "ones" }), on({ rerollWounds: "failed" }, "SWARM")],
    [`${ATTACKS}, add 1 to the Strength characteristic of that attack. If it made a Charge move this turn, add 3 to the Strength characteristic of that attack instead.`, on({ strengthMod: 1 }), on({ strengthMod: 2 }, "charged")],
  ]],
  ["what starts off", [
    [`${ATTACKS} that targets a dazzled unit, add 1 to the Hit roll.`, off({ hitMod: 1 })],
    [`${ATTACKS}, add 1 to the Hit roll if it is raining.`, off({ hitMod: 1 })],
    [`Once per battle, this model can roar. ${ATTACKS}, add 1 to the Hit roll.`, off({ hitMod: 1 })],
    [`${ATTACKS}, add 1 to the Hit roll. This works only at night.`, off({ hitMod: 1 })],
    [`${ATTACKS}, re-roll a Hit roll of 1. If it is raining, re-roll the Hit roll instead.`, on({ rerollHits: "ones" }), off({ rerollHits: "failed" })],
    [`${ATTACKS}, add 1 to the Hit roll. If the target is a Swarm unit, add 1 to the Wound roll instead.`, off({ hitMod: 1 }), off({ woundMod: 1 }, "SWARM")],
    ["This model has a 3+ invulnerable save. If it is raining, this model has a 6+ invulnerable save instead.", guardOff({ invuln: 3 }), guardOff({ invuln: 6 })],
    ["Add 5 to the Attacks characteristic of this model's melee weapons.", off({ attacksMod: 5 }, "melee")],
    ["This model's ranged attacks have +3 S and D.", off({ strengthMod: 3, damageMod: 3 }, "ranged")],
    [`${LEADING}, each time a model in that unit makes an attack, if it made a Charge move this turn, add 1 to the Hit roll.`, off({ hitMod: 1 }, "charged")],
    [`${ATTACKED}, if it Remained Stationary this turn, subtract 1 from the Hit roll.`, guardOff({ hitMod: -1 })],
    ['While a friendly Strider unit is within 2" of this model, models in that unit have a 3+ invulnerable save.', guardOff({ invuln: 3 })],
    ['While an enemy unit is within 2" of this model, each time a model in that unit makes a melee attack, subtract 1 from the Wound roll.', guardOff({ woundMod: -1 }, "melee")],
    ["Select one enemy Swarm unit and roll two D6: for each 3+, that unit suffers D6 mortal wounds.", off({ mortalWounds: { dice: 2, on: 3, each: "D6" } }, "SWARM")],
    [`${ATTACKS}, see below. Sunny: add 1 to the Hit roll.`, off({ hitMod: 1 })],
    ["In a storm, models from your army with this ability have a 2+ invulnerable save.", guardOff({ invuln: 2 })],
    ["In your Shooting phase, pick an enemy and roll seven D6: for each 5+, that unit suffers 2 mortal wounds.", off({ mortalWounds: { dice: 7, on: 5, each: "2" } }, "ranged")],
  ]],
  ["what is not counted", [
    [`${ATTACKS}, you can re-roll one Hit roll.`, off({})],
    [`${ATTACKS}, you can re-roll a Damage roll of 1.`, off({})],
    [`${ATTACKS}, on a Critical Wound, add 1 to the Damage characteristic of that attack.`, off({})],
    [`${ATTACKS} with its sling, add 1 to the Hit roll.`, off({})],
    [`${ATTACKED}, subtract 2 from the Damage characteristic of that attack.`, guardOff({})],
    ["This model has the Feel No Pain 2+ ability against Psychic Attacks.", guardOff({})],
    ["Select one other friendly unit. Each time a model in that unit makes an attack, add 1 to the Hit roll.", off({})],
    ["Pick an enemy and roll one D6: on a 4, that unit suffers 1 mortal wound; on a 5+, it suffers 2 mortal wounds.", off({})],
  ]],
  ["what is dropped", [
    ["This model can hop over walls."],
    ["This model's ranged weapons have the [ASSAULT] ability."],
  ]],
])("%s", (_, cases) => {
  test.each(cases.map(([text, ...expected]) => [text, expected]))("%s", (text, expected) => {
    expect(read(text)).toEqual(expected);
  });
});

describe("whom it reaches", () => {
  const aim = "Each time the bearer makes an attack, add 1 to the Wound roll.";
  const ward = "The bearer has the Feel No Pain 2+ ability.";

  test("a leader's own offence keeps to its weapons", () => {
    expect(read(aim, LEADER)).toEqual([on({ woundMod: 1 }, "Sabre")]);
    expect(read(aim, { ...LEADER, bearerWeapons: [] })).toEqual([off({})]);
  });

  test("a leader's gift to its squad holds while it leads", () => {
    const text = `${LEADING}, models in that unit have a 2+ invulnerable save.`;
    const source = { ...LEADER, alreadyGives: { invuln: 2, fnp: null } };
    expect(read(text, source)).toEqual([guardOn({ invuln: 2 }, "leading")]);
  });

  test("a leader's own defence is on only where a joined unit keeps it from spreading", () => {
    const dodge = "each time an attack targets this model, subtract 1 from the Wound roll.";
    expect(read(ward, LEADER)).toEqual([guardOff({ fnp: 2 })]);
    expect(read(dodge, LEADER)).toEqual([guardOn({ woundMod: -1 })]);
    expect(read(`${LEADING}, ${dodge}`, LEADER)).toEqual([guardOff({ woundMod: -1 }, "leading")]);
  });

  test("one model's wargear does not serve the squad", () => {
    expect(read(aim, ONE_OF_FIVE)).toEqual([off({ woundMod: 1 }, "Rifle")]);
    expect(read(ward, ONE_OF_FIVE)).toEqual([guardOff({})]);
    expect(read(ward, { ...ONE_OF_FIVE, bearerModels: 5 })).toEqual([guardOn({ fnp: 2 })]);
  });

  test("wargear serves the squad if it says so and a model carries it", () => {
    const text = "Models in the bearer's unit have the Feel No Pain 2+ ability.";
    expect(read(text, ONE_OF_FIVE)).toEqual([guardOn({ fnp: 2 })]);
    expect(read(text, SQUAD)).toEqual([guardOff({ fnp: 2 })]);
  });

  test("what the stat line holds is left out, and an army's rule starts off", () => {
    expect(read(ward, { alreadyGives: { invuln: null, fnp: 2 } })).toEqual([]);
    expect(read(aim, { origin: "army" })).toEqual([off({ woundMod: 1 })]);
  });

  test("of the core rules only Stealth is an ability", () => {
    const rule = { origin: "rule", name: "Stealth" };
    expect(read("Hard to see.", rule)).toEqual([guardOn({ stealth: true })]);
    expect(read("Hard to see.", { ...ONE_OF_FIVE, ...rule })).toEqual([guardOff({})]);
    expect(read("Changes the Hit roll.", { ...rule, name: "Heavy" })).toEqual([]);
  });
});

test("the parts of one text have their own names and its text without markup", () => {
  const text = `${ATTACKS}, add 1 to the Hit roll. If it is **raining**, add 1 to the Wound roll.`;
  const { attacker } = readAbility({ ...WALKER, text });
  expect(attacker.map(({ name }) => name)).toEqual(["Knack", "Knack (2)"]);
  expect(attacker[1].text).toBe(text.replaceAll("*", ""));
});

test("a text past the length limit is cut and starts off", () => {
  const text = `${ATTACKS}, add 1 to the Hit roll. If ${"x ".repeat(LIMITS.abilityTextLength)}`;
  expect(read(text, { name: "n".repeat(500) })).toEqual([off({ hitMod: 1 })]);
});

test("an unknown word anywhere in a sentence keeps it from starting on", () => {
  const words =
    `${LEADING}, each time a model in that unit makes a melee attack that targets a Swarm unit, add 1 to the Hit roll and re-roll a Wound roll of 1`.split(
      " ",
    );
  expect(read(words.join(" "))[0][1]).toBe("on");
  for (let at = 0; at <= words.length; at++) {
    const text = [...words.slice(0, at), "never", ...words.slice(at)].join(" ");
    expect(read(text).filter(([, state]) => state === "on")).toEqual([]);
  }
});

test.each([
  ["Attacks that target this unit have -1 **AP**.", guardOn({ apMod: -1 })],
  ["If this unit is **roused**, this unit has +1 to **hit rolls**.", off({ hitMod: 1 })],
  ["Friendly MIRE units' melee attacks have [LETHAL HITS].", off({ lethalHits: true }, "melee")],
  [
    "This unit's attacks have [LETHAL HITS: non-MONSTER/VEHICLE].",
    on({ lethalHits: true }, "non-MONSTER/VEHICLE"),
  ],
])("11th-edition wording: %s", (text, wanted) => expect(read(text)).toEqual([wanted]));

test("a limit that only the title prints keeps an ability off", () => {
  const text = "This unit's attacks have +1 to hit rolls.";
  expect(read(text)).toEqual([on({ hitMod: 1 })]);
  expect(read(text, { name: "Knack (Once per battle, per unit)" })).toEqual([off({ hitMod: 1 })]);
});
