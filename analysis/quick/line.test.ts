import * as fc from "fast-check";
import { finish } from "../../engine";
import { defenderSchema } from "../../models/profile";
import { STANDARD_TARGETS } from "../../models/standardTargets";
import { cardOf } from "../game/card";
import { factsFor, quickAttack, usualUnit } from "./calculation";
import { readLine } from "./readLine";
import { writeLine } from "./writeLine";

const attack = (line) => readLine(line, usualUnit("attacker", "Attack"));
const target = (line) => readLine(line, usualUnit("defender", "Target"));
const meanDamage = (attacker, defender, on = []) =>
  finish(
    cardOf(quickAttack({ attacker: attack(attacker), defender: target(defender) }, on, "classic")),
  ).solution.meanDamage;

test.each([
  ["20 shots 3+ S4 AP-1 D1 lethal hits", "20 shots 3+ S4 AP-1 D1 lethal hits"],
  ["20 Shots, BS3+, Str 4, AP –1, Dmg 1, [LETHAL HITS]", "20 shots 3+ S4 AP-1 D1 lethal hits"],
  ["20 shots hitting on 3s s4 -1 lethals", "20 shots 3+ S4 AP-1 D1 lethal hits"],
  ["5xA3 WS2+ S8 AP2 D2 sus1 dev", "5x A3 WS2+ S8 AP-2 D2 sustained hits 1 devastating wounds"],
  ['48" 1 3+ 12 -3 D6+1 heavy', "1 shot 3+ S12 AP-3 D6+1 damage heavy"],
  ["3x melee 4 3+ 5 -2 3", "3x A4 WS3+ S5 AP-2 3 damage"],
  ["2x D6 shots torrent S5 assault ignores cover", "2x D6 shots S5 AP0 D1 auto hits ignores cover"],
  ["D6+3 shots 4+ S10 AP-1 D D3 blast", "1x D6+3 shots 4+ S10 AP-1 D3 damage blast"],
  ["1x 6 shots 3+ S4 rf6", "1x 6 shots 3+ S4 AP0 D1 rapid fire 6"],
  ["anti-vehicle 4+ 6 shots 3+ S6 twin", "6 shots 3+ S6 AP0 D1 twin-linked anti-vehicle 4+"],
  ["4 shots 3+ S9 -4 Dd6 melta 2 +1 to wound", "4 shots 3+ S9 AP-4 D6 damage +1 to wound melta 2"],
])("the attack “%s”", (line, meaning) => {
  expect(writeLine(attack(line))).toBe(meaning);
  expect(attack(meaning)).toEqual(attack(line));
});

test.each([
  ["reroll 1s to hit", { rerollHits: "ones" }],
  ["re-roll hits", { rerollHits: "failed" }],
  ["rr wounds of 1", { rerollWounds: "ones" }],
  ["crits on 5+", { criticalHitOn: 5 }],
  ["-1 to hit", { hitMod: -1 }],
])("the rule “%s”", (words, rules) => {
  const read = attack(`2 shots 3+ S4 ${words}`);
  expect(read.weapons[0]).toMatchObject({ skill: 3, ap: 0, rules });
  expect(attack(writeLine(read))).toEqual(read);
});

test.each([
  ["10x T4 3+ 5++ W2", "10x T4 3+ 5++ W2"],
  ["10 models, T4, 3+/5++/6+++, 2W", "10x T4 3+ 5++ W2 FNP 6+"],
  ['M10" T12 SV2+ W16 LD6+ OC5 Vehicle 240 pts', "T12 2+ W16 vehicle 240pts"],
  ['6" 4 3+ 2 6+ 2 x5', "5x T4 3+ W2"],
  ["T5 2+ save 4+ invuln 3 wounds 5+ FNP -1 damage", "T5 2+ 4++ W3 FNP 5+ -1 damage"],
  ["T5 3+ inv 4+ fnp 5+ W3", "T5 3+ 4++ W3 FNP 5+"],
  ["T5 3+ 4++ FNP 5+ W3", "T5 3+ 4++ W3 FNP 5+"],
  ["20× T3 no save", "20x T3 no save W1"],
])("the target “%s”", (line, meaning) => {
  expect(writeLine(target(line))).toBe(meaning);
  expect(target(meaning)).toEqual(target(line));
});

test.each([
  [attack, "20 3+ S4", "Say what the 20 is, as in S20 or 20 shots."],
  [attack, "20 shots 3+ 4+ S4", "The hit roll is there twice: 3 and 4."],
  [attack, "20 shots 3+", "Add the Strength, as in S4."],
  [attack, "20 shots 3+ S4 letal hits", "“letal” is no stat or rule that a line can hold."],
  [attack, "20 shots 1+ S4", "The hit roll: Enter 2+ to 6+, or turn on Auto Hits."],
  [
    attack,
    "20 shots 3+ S4 rapid fire 1",
    "Rapid Fire 1 adds to each weapon. Say how many there are, as in 10x 2 shots.",
  ],
  [target, "", "Add the Toughness, as in T4."],
  [target, "T40 3+", "Toughness: Enter a whole number from 1 to 14."],
])("an unclear line says why: %#", (read, line, why) => expect(read(line)).toEqual({ why }));

test("each choice settles an ambiguous line", () => {
  const damage = attack("2 shots 3+ S9 D3 heavy").choices.map(([, line]) => attack(line));
  expect(damage.map(({ weapons }) => weapons[0].damage)).toEqual(["3", "D3"]);
  expect(target("T4 3+ 5+ W2").choices.map(([, line]) => target(line))).toMatchObject([
    { save: 3, invuln: 5, fnp: null },
    { save: 3, invuln: null, fnp: 5 },
  ]);
});

test("every stat reads back from its line", () => {
  const upTo = (min, max) => fc.integer({ min, max });
  const amount = fc.constantFrom("1", "2", "3", "6", "12", "D3", "D6", "D6+1", "2D6");
  const roll = fc.option(upTo(2, 6));
  const weapon = fc.record({
    kind: fc.constantFrom("ranged", "melee"),
    attacks: amount,
    skill: roll,
    strength: upTo(1, 24),
    ap: upTo(0, 6),
    damage: amount,
  });
  const body = fc.record({
    toughness: upTo(1, 14),
    save: upTo(2, 7),
    invuln: roll,
    woundsPerModel: upTo(1, 30),
    fnp: roll,
    minusOneDamage: fc.boolean(),
  });
  fc.assert(
    fc.property(upTo(1, 30), weapon, body, (models, stats, defence) => {
      const usual = usualUnit("attacker", "Attack");
      const [first] = usual.weapons;
      const rules = { ...first.rules, autoHits: stats.skill === null };
      const attacker = { ...usual, models, weapons: [{ ...first, ...stats, rules }] };
      const defender = { ...usualUnit("defender", "Target"), models, ...defence };
      expect(attack(writeLine(attacker))).toEqual(attacker);
      expect(target(writeLine(defender))).toEqual(defender);
    }),
    { seed: 1, numRuns: 200 },
  );
  for (const { record } of STANDARD_TARGETS) {
    const standard = defenderSchema.parse({ ...record, name: "Target" });
    expect(target(writeLine(standard))).toEqual(standard);
  }
});

test("the figures are those of the dice", () => {
  // 20 × (1/6 lethal + 1/2 hit × 1/2 wound) × 1/2 failed saves.
  expect(meanDamage("20 shots 3+ S4 AP-1 D1 lethal hits", "10x T4 3+ 5++ W2")).toBeCloseTo(
    25 / 6,
    6,
  );
  expect(meanDamage("6 shots torrent S1 anti-vehicle 4+", "T9 no save W9 vehicle")).toBeCloseTo(
    3,
    9,
  );
});

test("a fact counts only while a rule waits for it", () => {
  const labels = (line) => factsFor(attack(line)).map(({ label }) => label);
  expect(labels("1 shot 3+ S9 melta 2 rapid fire 1")).toEqual(["Cover", "Half range"]);
  expect(labels("A1 WS3+ S4 lance")).toEqual(["Charged"]);
  expect(meanDamage("1 shot torrent S4 melta 2", "T4 no save W9", ["halfRange"])).toBeCloseTo(
    1.5,
    9,
  );
});
