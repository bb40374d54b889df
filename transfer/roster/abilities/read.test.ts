import { bullets, off, read } from "../../../testing/ruleReading";
import { readRule } from "./read";

const ATTACKS = "Each time this model makes an attack";
const AIM = "add 1 to the Hit roll";
const reading = (text) => readRule({ name: "Knack", text });

// prettier-ignore
describe.each([
  ["who gets it", [
    [`${ATTACKS}, ${AIM}.`, { who: "model", units: [] }],
    ["Melee weapons equipped by this model have [LETHAL HITS].", { who: "model" }],
    ["Models in the bearer's unit have Stealth.", { who: "unit" }],
    ["While this model is leading a unit, models in that unit have Stealth.", { who: "unit", when: "leading" }],
    ["While this model is leading a unit, this model has Stealth.", { who: "model", when: "leading" }],
    ["^^Drummer^^ models in this unit have Stealth.", { who: "unit", models: ["drummer"] }],
    ['While a friendly Strider unit is within 2" of this model, that unit has Stealth.', { who: "aura", units: ["STRIDER"], enabled: true }],
    ['While this model is within 2" of one or more friendly Strider units, it has Stealth.', { who: "model", enabled: false }],
    [`Select one other friendly unit. Each time a model in that unit makes an attack, ${AIM}.`, { who: "picked", enabled: true }],
    ["Friendly MIRE units' melee attacks have [LETHAL HITS].", { who: "army", units: ["MIRE"], enabled: true }],
    [bullets("Restriction: your ^^Mire Folk Infantry^^ or ^^Mire Folk Beast^^ units, ^^Serf^^ ones excluded", "Result: InSv 6+"), { who: "army", units: ["MIRE FOLK", "INFANTRY/BEAST", "non-SERF"] }],
  ]],
  ["whose switch it is", [
    [`${ATTACKS}, if it is within range of an objective marker, ${AIM}.`, { switch: "unit", fact: "On objective" }],
    [`${ATTACKS} that targets a unit within range of an objective marker, ${AIM}.`, { switch: "target", fact: "On objective" }],
    [`${ATTACKS} that targets the closest eligible target, ${AIM}.`, { switch: "pair", fact: "Closest target" }],
    [`${ATTACKS} that targets a unit within 7", ${AIM}.`, { switch: "pair", fact: 'Within 7"' }],
    [`${ATTACKS} that targets a Battle-shocked unit, ${AIM}.`, { switch: "target", fact: "Battle-shocked" }],
    [`${ATTACKS} that targets your Debt of Salt target, ${AIM}.`, { switch: "target", fact: "Debt of Salt" }],
    [`Select one enemy Beast unit. That enemy unit is your Debt of Salt target. Friendly units' attacks against it have +1 to hit rolls.`, { who: "army", switch: "target", fact: "Debt of Salt", against: "BEAST" }],
    [`${ATTACKS}, if the High Tide is active for your army, ${AIM}.`, { switch: "army", fact: "High Tide" }],
    [`${ATTACKS} at night, if the High Tide is active for your army, ${AIM}.`, { switch: "army", fact: null }],
    ["If this unit is **roused**, this unit has +1 to **hit rolls**.", { switch: "unit", fact: "Roused" }],
    [`While this model is leading a unit, each time a model in that unit makes an attack, if it made a Charge move this turn, ${AIM}.`, { when: "leading", fact: "Charged" }],
  ].map(([text, clause]) => [text, { ...clause, enabled: false }])],
  ["what a roster needs beside effects", [
    ["This model's melee weapons have +1 A.", { changesProfile: true }],
    ["This model's ranged weapons have [HEAVY].", { grants: "heavy", when: "stationary" }],
    ["After this unit ends a Charge move, pick an enemy and roll one D6 for each model in this unit: for each 5+, it suffers 1 mortal wound.", { dicePerModel: true, when: "charged", enabled: true }],
  ]],
])("%s", (_, cases) => {
  test.each(cases)("%s", (text, clause) => expect(reading(text).clauses).toMatchObject([clause]));
});

test.each([
  "When this unit is selected to fight, select one of the following: [LETHAL HITS]; [SUSTAINED HITS 1].",
  "This unit's melee attacks have:\n- [LETHAL HITS]\n- Or: [SUSTAINED HITS 1]",
  bullets(
    "Timing: Fight phase",
    "Select: 1× of 2 abilities",
    "Result:",
    "Fang: [LETHAL HITS]",
    "Claw: [SUSTAINED HITS 1]",
  ),
])("options share a pick and say what differs: %s", (text) => {
  const option = { enabled: false, pick: "Knack", switch: "unit", kind: "melee" };
  expect(reading(text).clauses).toMatchObject([
    { ...option, fact: "Knack: Lethal Hits", effects: { lethalHits: true } },
    { ...option, fact: "Knack: Sustained Hits 1", effects: { sustainedHits: 1 } },
  ]);
});

test("a stratagem is a switch on each unit that it can target", () => {
  const text =
    "UNDERTOW 1CP The sea takes its due. WHEN: Your Shooting phase. TARGET: One MIRE INFANTRY unit from your army that has not " +
    "been selected to shoot. EFFECT: Until the end of the phase, your unit's weapons have [LETHAL HITS].";
  expect(reading(text).clauses).toMatchObject([
    {
      who: "army",
      units: ["MIRE", "INFANTRY"],
      enabled: false,
      switch: "unit",
      fact: null,
      kind: "ranged",
    },
  ]);
});

test("a text can set a mixed unit's Toughness, or pick among other abilities", () => {
  const herd =
    "Each time an attack targets this unit, its Drover models have a Toughness characteristic of 2.";
  expect(reading(herd)).toEqual({ clauses: [], uncounted: [], toughness: 2 });
  expect(reading("At dawn, select one Tide ability for this model.").picksAbilities).toBe(true);
});

test("a text too long to be read whole starts off", () => {
  expect(read(`${ATTACKS}, ${AIM}. ${"Its Move is odd. ".repeat(500)}`)).toEqual([
    off({ hitMod: 1 }),
  ]);
});

test.each([
  `While this model is leading a unit, each time a model in that unit makes a melee attack that targets a Swarm unit, ${AIM} and re-roll a Wound roll of 1`,
  "- Restriction: this unit \n- Timing: your Shooting phase \n- Result: Hit roll +1 against Swarm units",
])("an unknown word anywhere keeps a rule from holding for every model and weapon: %s", (text) => {
  const words = text.split(" ");
  expect(reading(text).clauses).toMatchObject([{ enabled: true }]);
  for (const word of ["seldom", "moonlit"]) {
    for (let at = 0; at <= words.length; at++) {
      // A word after "and" governs only the second effect.
      if (words[at - 1] === "and") continue;
      const { clauses } = reading([...words.slice(0, at), word, ...words.slice(at)].join(" "));
      expect(
        clauses.filter(
          ({ enabled, weapons, units, models }) =>
            enabled && [weapons, units, models].flat().length === 0,
        ),
      ).toEqual([]);
    }
  }
});

test("a model's own drawback is not counted as a penalty on the enemy", () => {
  const { clauses, uncounted } = readRule({
    name: "Old wound",
    text: "Subtract 1 from this model's Toughness characteristic.",
  });
  expect([clauses, uncounted.length]).toEqual([[], 1]);
});
