import { adviseReroll, copiesToWipe, explain, finish, solve } from "../../engine";
import { plainAbility } from "../../models/ability";
import { MODIFIERS, situationFrom } from "../../models/modifiers";
import { makeAttacker, makeDefender } from "../../testing/profiles";
import { describeAdvice } from "./adviceWording";
import { abilitiesOn, assumptionsOf } from "./assumptions";
import { describeCopies, describeCopyChances, summarize } from "./resultWording";
import { describeNote } from "./ruleWording";

test.each([
  [1, 1, "It takes 4 of these to wipe it 80% of the time", "70% with 3 · 80% with 4 (400 pts)"],
  [1, 10, "One of these is enough to wipe it 80% of the time", "98% with 1 (100 pts)"],
  [6, 1, "Even 20 of these don’t wipe it 80% of the time", "70% with 20 (2,000 pts)"],
  [100, 1, "Even 20 of these don’t wipe it 80% of the time", "0% with 20 (2,000 pts)"],
])("%i models against %i shots: %s", (models, shots, sentence, chances) => {
  const attacker = makeAttacker([{}], { models: shots });
  const copies = finish(copiesToWipe({}, attacker, makeDefender({ models })));
  expect([describeCopies(copies), describeCopyChances(copies, 100)]).toEqual([sentence, chances]);
});

test("a chance just short of the mark is not rounded up to it, and an estimate says so", () => {
  const results = [0.798, 0.97].map((wipeChance) => ({ wipeChance, canWipe: true, exact: false }));
  const copies = { confidence: 0.8, enough: true, results };
  expect(describeCopyChances(copies, null)).toBe("79% with 1 · 97% with 2");
  expect(describeCopies(copies)).toMatch(/ \(estimated\)$/);
});

test("a unit with no weapon in the phase is told that, and nothing about saves", () => {
  const pair = [{ phase: "melee" }, makeAttacker(), makeDefender({ save: 3 })];
  expect(summarize(solve(...pair), { models: 9, wounds: 9 })).toBe("No weapon attacks in melee");
  expect(describeAdvice(finish(adviseReroll(...pair)))).toBe(
    "The re-roll can’t help: no weapon attacks",
  );
});

test("every circumstance is among the assumptions, by its rule set's name", () => {
  const flags = MODIFIERS.filter(({ flag }) => flag);
  const situation = { ...situationFrom(flags), ruleset: "eleventh", boosts: { hitMod: 1 } };
  const assumed = assumptionsOf(situation);
  expect(assumed).toHaveLength(flags.length + 3);
  expect(assumed).toEqual(
    expect.arrayContaining(["11th edition rules", "All weapons", "Explosives", "+1 to hit"]),
  );
});

test("a re-roll is tied to a weapon only where that weapon is there", () => {
  const { weapons } = makeAttacker();
  const [{ id }] = weapons;
  const cpAttackReroll = { roll: "wound", weaponId: id };
  const situation = { cpSaveReroll: true, rerollWeaponId: id, cpAttackReroll };
  const assumed = (among) => assumptionsOf(situation, among).slice(2);
  expect(assumed(weapons)).toEqual([
    "Save re-roll held for Rifle",
    "Command re-roll on a wound roll of Rifle",
  ]);
  expect(assumed([])).toEqual(["Save re-roll"]);
});

test("an effect names its ability, but a modifier does not name itself twice", () => {
  const abilities = [
    plainAbility("Fury", { woundMod: 1 }),
    plainAbility("Lethal Hits", { lethalHits: true }),
  ];
  const attacker = { ...makeAttacker(), abilities };
  const [fury, lethal] = explain({}, attacker, makeDefender()).weapons[0].notes.map(describeNote);
  expect(fury).toBe("+1 to wound: from Fury");
  expect(lethal).toMatch(/^Lethal Hits: (?!from)/);
  expect(abilitiesOn(attacker)).toEqual(["Fury (+1 to wound)", "Lethal Hits"]);
});
