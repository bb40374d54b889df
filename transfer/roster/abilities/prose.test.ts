import { guardOff, guardOn, off, on, read } from "../../../testing/ruleReading";

const ATTACKS = "Each time this model makes an attack";
const ATTACKED = "Each time an attack targets this model";
const LEADING = "While this model is leading a unit";

// prettier-ignore
describe.each([
  ["offence", [
    [`${ATTACKS}, re-roll a Wound roll of 1 and add 1 to the Hit roll.`, on({ rerollWounds: "ones", hitMod: 1 })],
    [`${ATTACKS}, you can re-roll the Damage roll and the Hit roll.`, on({ rerollHits: "failed", rerollDamage: true })],
    [`${ATTACKS}, an unmodified Wound roll of 3+ scores a Critical Wound.`, on({ criticalWoundOn: 3 })],
    [`${ATTACKS}, improve the Ballistic Skill characteristic of that attack by 2.`, on({ skillMod: 2 }, "ranged")],
    [`${ATTACKS} with its arc lance, that attack has the [SUSTAINED HITS D3] ability.`, on({ sustainedHits: "D3" }, "arc lance")],
    [`${ATTACKS} with its rust battle cannon, add 1 to the Hit roll.`, on({ hitMod: 1 }, "rust battle cannon")],
    [`${ATTACKS} on a Beast unit, a successful Hit roll scores a Critical Hit.`, on({ hitsAreCritical: true }, "BEAST")],
    [`${ATTACKS}, ignore any modifiers to its Hit roll, Weapon Skill or Ballistic Skill.`, on({ ignoresHitPenalties: true })],
    ["This model's melee weapons have the [TWIN-LINKED] and [ANTI-SWARM 3+] abilities.", on({ rerollWounds: "failed" }, "melee"), on({ criticalWoundOn: 3 }, "melee", "SWARM")],
    ["This unit's ranged attacks that target a non-BEAST/SWARM unit have: - [PRECISION]. - +1 to wound rolls.", on({ precision: true, woundMod: 1 }, "ranged", "non-BEAST/SWARM")],
    ["This unit's attacks have [DEVASTATING WOUNDS: non-BEAST/WALKER].", on({ devastatingWounds: true }, "non-BEAST/WALKER")],
    ["Add 5 to the Attacks characteristic of this model's melee weapons.", on({ attacksMod: 5 }, "melee")],
    ["This model's ranged attacks have +3 S and D.", on({ strengthMod: 3, damageMod: 3 }, "ranged")],
  ]],
  ["defence", [
    [`${ATTACKED}, worsen the Armour Penetration characteristic of that attack by 1 and subtract 1 from the Damage characteristic of that attack.`, guardOn({ apMod: -1, minusOneDamage: true })],
    ["Each time a melee attack targets this unit, halve the Damage characteristic of that attack.", guardOn({ halfDamage: true }, "melee")],
    ["This model has the Feel No Pain 2+ ability against mortal wounds and a 3+ invulnerable save.", guardOn({ mortalFnp: 2, invuln: 3 })],
    ["This model has a 3+ invulnerable save against melee attacks, and the Feel No Pain 2+ ability against mortal wounds.", guardOn({ invuln: 3 }, "melee"), guardOn({ mortalFnp: 2 })],
    [`${ATTACKED}, subtract 1 from the Wound roll, and each time this model makes a melee attack, add 1 to the Hit roll.`, guardOn({ woundMod: -1 }), on({ hitMod: 1 }, "melee")],
    ["Attacks that target this unit have -1 **AP**.", guardOn({ apMod: -1 })],
    [`${ATTACKED}, subtract 1 from the\nWound roll.`, guardOn({ woundMod: -1 })],
  ]],
  ["conditions", [
    [`${ATTACKS} that targets a ^^**Swarm**^^ or ^^**Beast**^^\u00a0unit, re\u2011roll a Hit roll of 1.`, on({ rerollHits: "ones" }, "SWARM/BEAST")],
    [`${ATTACKS} that targets a unit (excluding Swarms and Walkers), add 1 to the Wound roll.`, on({ woundMod: 1 }, "non-SWARM/WALKER")],
    [`${ATTACKS} that targets a unit within half range, add 2 to the Damage characteristic of that attack.`, on({ damageMod: 2 }, "halfRange")],
    [`${ATTACKS}, if it Remained Stationary this turn, add 1 to the Wound roll.`, on({ woundMod: 1 }, "stationary")],
    [`In your Shooting phase, ${ATTACKS}, add 1 to the Wound roll.`, on({ woundMod: 1 }, "ranged")],
    [`${ATTACKS}, add 1 to the Hit roll if the target is Below Half-strength.`, on({ hitMod: 1 }, "targetBelowHalf")],
    [`${ATTACKS}, add 1 to the Hit roll if its unit is below its Starting Strength.`, on({ hitMod: 1 }, "belowStarting")],
    [`${LEADING}, models in that unit have a 2+ invulnerable save.`, guardOn({ invuln: 2 }, "leading")],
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
    [`${ATTACKED}, if it Remained Stationary this turn, subtract 1 from the Hit roll.`, guardOff({ hitMod: -1 })],
    ['While an enemy unit is within 2" of this model, each time a model in that unit makes a melee attack, subtract 1 from the Wound roll.', guardOff({ woundMod: -1 }, "melee")],
    [`${ATTACKS}, see below. Sunny: add 1 to the Hit roll.`, off({ hitMod: 1 })],
    ["In a storm, models from your army with this ability have a 2+ invulnerable save.", guardOff({ invuln: 2 })],
    [`${ATTACKS} against a unit that has the Benefit of Cover, add 1 to the Wound roll.`, off({ woundMod: 1 })],
    ["When this unit arrives from Reserves, you gain 1CP. Until the end of the turn, its attacks have +1 to hit rolls.", off({ hitMod: 1 })],
    ["This unit's melee weapons have +1 A for each model in this unit.", off({ attacksMod: 1 }, "melee")],
  ]],
  ["mortal wounds", [
    ["Select one enemy Swarm unit and roll two D6: for each 3+, that unit suffers D6 mortal wounds.", off({ mortalWounds: { dice: 2, on: 3, each: "D6" } }, "SWARM")],
    ["In your Shooting phase, pick an enemy and roll seven D6: for each 5+, that unit suffers 2 mortal wounds.", on({ mortalWounds: { dice: 7, on: 5, each: "2" } }, "ranged")],
    ["Once per battle, in the Fight phase, pick an enemy and roll one D6: on a 2+, it suffers 3 mortal wounds.", off({ mortalWounds: { dice: 1, on: 2, each: "3" } }, "melee")],
    ["Pick an enemy and roll one D6: on a 4, that unit suffers 1 mortal wound; on a 5+, it suffers 2 mortal wounds.", "attacker"],
  ]],
  ["what is not counted", [
    [`${ATTACKS}, you can re-roll one Hit roll.`, "attacker"],
    [`${ATTACKS}, you can re-roll a Damage roll of 1.`, "attacker"],
    [`${ATTACKS}, on a Critical Wound, add 1 to the Damage characteristic of that attack.`, "attacker"],
    [`${ATTACKS}, add 9 to the Damage characteristic of that attack.`, "attacker"],
    [`${ATTACKED}, subtract 2 from the Damage characteristic of that attack.`, "defender"],
    ["This model has the Feel No Pain 2+ ability against Psychic Attacks.", "defender"],
    ["This unit's Torrent weapons have +2 S.", "attacker"],
    ["This unit's melee attacks have +2 AP and [CLEAVE 2].", on({ apMod: 2 }, "melee"), "attacker"],
  ]],
  ["what does not bear on attacks", [
    ["This model can hop over walls."],
    ["This model's ranged weapons have the [ASSAULT] ability."],
    ["You can re-roll Charge rolls for this unit, and add 2 to its Move characteristic."],
    ["At dawn, this model heals D3+1 wounds."],
  ]],
])("%s", (_, cases) => {
  test.each(cases.map(([text, ...expected]) => [text, expected]))("%s", (text, expected) => {
    expect(read(text)).toEqual(expected);
  });
});
