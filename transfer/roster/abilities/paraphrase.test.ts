import { bullets, guardOff, guardOn, off, on, read } from "../../../testing/ruleReading";

// prettier-ignore
describe.each([
  ["fields", [
    [bullets("Restriction: Self", "Result: Wound roll of its melee attacks: +1"), on({ woundMod: 1 }, "melee")],
    [bullets("Timing: this unit shoots at a ^^Walker^^", "Result: 1s on Hit rolls and on Wound rolls get re-rolled"), on({ rerollHits: "ones", rerollWounds: "ones" }, "ranged", "WALKER")],
    [bullets("Select: the target is a ^^Beast^^ unit", "Result: Damage characteristic is 2 better"), on({ damageMod: 2 }, "BEAST")],
    [bullets("Condition: this model heads a unit", "Result:", "InSv 3+ for the led unit", "melee attacks incoming: −1D"), guardOn({ invuln: 3 }, "leading"), guardOn({ minusOneDamage: true }, "melee", "leading")],
    [bullets("Condition: T of this unit is lower than the S of a melee attack on it", "Result: wound roll −1"), guardOn({ minusOneToWoundIfStronger: true }, "melee")],
    [bullets("Restriction: tide gun of this model", "Result: [LETHAL HITS] vs a target able to ^^Fly^^"), on({ lethalHits: true }, "FLY", "tide gun")],
    [bullets("Restriction: ^^Reef Warden^^ model only", "Result: the carrier gains Stealth", "Duration: permanent"), guardOn({ stealth: true })],
    [bullets("Result: Hit roll +1 for this model:", "harpoon vs a ^^Beast^^ unit", "net vs a ^^Swarm^^ unit"), on({ hitMod: 1 }, "BEAST", "harpoon"), on({ hitMod: 1 }, "SWARM", "net")],
    [bullets("Timing: an attack by Self at a unit Below Half-strength", "Result: Hit roll +1"), on({ hitMod: 1 }, "targetBelowHalf")],
    [bullets("Result: Wound roll of 1: re-roll it", "target Below Half-strength: any Wound roll may be re-rolled instead"), on({ rerollWounds: "ones" }), on({ rerollWounds: "failed" }, "targetBelowHalf")],
  ]],
  ["what can't be counted", [
    [bullets("Result: Hit rolls against this unit cannot be re-rolled"), "defender"],
    [bullets("Result: the leader of this unit gains Feel No Pain 3+"), "defender"],
    [bullets("Condition: the Wound roll fails", "Result: it may be re-rolled"), "attacker"],
  ]],
  ["a limit under any field", [
    [bullets("Limits: 1× per battle", "Result: +2 S"), off({ strengthMod: 2 })],
    [bullets("Timing: after a Fall Back move", "Result: +2 S"), off({ strengthMod: 2 })],
    [bullets("Restriction: this unit Advanced", "Result: +2 S"), off({ strengthMod: 2 })],
    [bullets("Restriction: disembarked units only", "Result: +2 S"), off({ strengthMod: 2 })],
    [bullets("Result: +2 S", "Duration: the first battle round"), off({ strengthMod: 2 })],
    [bullets("Condition: this model has the Benefit of Cover", "Result: incoming attacks −1 AP"), guardOff({ apMod: -1 })],
    [bullets("Condition: a Drummer model is in this unit", "Result: Feel No Pain 3+"), guardOff({ fnp: 3 })],
    [bullets("Condition: the target is outside half range", "Result: +2 S"), off({ strengthMod: 2 })],
    [bullets("Timing: end of the Fight phase", "Result: +2 S", "Duration: rest of the battle"), off({ strengthMod: 2 })],
    [bullets("Requirement: moonlight", "Result: +2 S"), off({ strengthMod: 2 })],
    [bullets("Result:", "+2 S", "applies in moonlight"), off({ strengthMod: 2 })],
    ["- Result:\n  - when it Falls Back\n    - Hit roll +1", off({ hitMod: 1 })],
    ["- Result:\n  - Timing: dusk\n  - InSv 3+", guardOff({ invuln: 3 })],
  ]],
  ["a player's own words", [
    ["re-roll wound rolls of 1", on({ rerollWounds: "ones" })],
    ["reroll ones to hit", on({ rerollHits: "ones" })],
    ["reroll hits and wounds", on({ rerollHits: "failed", rerollWounds: "failed" })],
    ["+1 to hit and wound vs vehicles", on({ hitMod: 1, woundMod: 1 }, "VEHICLE")],
    ["lethal hits", on({ lethalHits: true })],
    ["LETHAL HITS", on({ lethalHits: true })],
    ["sustained 2, dev wounds", on({ sustainedHits: 2, devastatingWounds: true })],
    ["lance", on({ woundMod: 1 }, "charged")],
    ["crit 5s", on({ criticalHitOn: 5 })],
    ["+1S +2A in melee", on({ strengthMod: 1, attacksMod: 2 }, "melee")],
    ["D3 mortal wounds on a 2+", on({ mortalWounds: { dice: 1, on: 2, each: "D3" } })],
    ["-1 to be hit", guardOn({ hitMod: -1 })],
    ["FNP 5+", guardOn({ fnp: 5 })],
    ["4++ vs shooting", guardOn({ invuln: 4 }, "ranged")],
    ["worsen AP by 1", guardOn({ apMod: -1 })],
    ["half damage", guardOn({ halfDamage: true })],
  ]],
])("%s", (_, cases) => {
  test.each(cases.map(([text, ...expected]) => [text, expected]))("%s", (text, expected) => {
    expect(read(text)).toEqual(expected);
  });
});

test.each([
  ["Stealth", "Hard to see.", [guardOn({ stealth: true })]],
  ["Feel No Pain 5+", "Throw a die for each wound.", [guardOn({ fnp: 5 })]],
  ["Feel No Pain 5+*", "Throw a die for each wound.", []],
  ["Heavy", "A weapon of this sort has +1 to hit rolls when its unit has stood still.", []],
  ["Damaged: 1-4 wounds remaining", "Hit roll −1.", []],
  ["Lethal Hits", "lethal hits", [on({ lethalHits: true })]],
  [
    "Anti-air Knack",
    "Each time this model makes an attack, you can re-roll the Damage roll.",
    [on({ rerollDamage: true })],
  ],
  [
    "Knack (Once per battle, per unit)",
    "This unit's attacks have +1 to hit rolls.",
    [off({ hitMod: 1 })],
  ],
  ["Knack", "Knack: this unit's attacks have +1 to hit rolls.", [on({ hitMod: 1 })]],
])("what the name %s adds to %s", (name, text, expected) => {
  expect(read(text, name)).toEqual(expected);
});
