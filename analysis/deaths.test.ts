import * as fc from "fast-check";
import { solveTogether } from "../engine";
import {
  loneUnit,
  resolveAttacker,
  resolveDefender,
  survivingAttacker,
  withCasualties,
} from "../models/army";
import { sum } from "../models/army/unit";
import { RULESET_KEYS } from "../models/rulesets";
import { losing, makeLeader, makePart, makeUnit } from "../testing/army";
import { makeAttacker } from "../testing/profiles";
import { attackOf } from "./attack";

const DEFENCES = [
  { fnp: 5 },
  { halfDamage: true },
  { hitMod: -1 },
  { stealth: true },
  { invuln: 4, woundMod: -1 },
];
const ability = fc.record({
  name: fc.constantFrom("Ward", "Veil"),
  effects: fc.constantFrom(...DEFENCES),
  when: fc.constantFrom(null, "leading"),
  enabled: fc.constantFrom(true, true, false),
});
const defence = (keywords) =>
  fc.record({
    abilities: fc.array(ability, { maxLength: 2 }),
    minusOneDamage: fc.boolean(),
    minusOneToWound: fc.boolean(),
    keywords: fc.constant(keywords),
    woundsPerModel: fc.constant(2),
  });
const gun = fc.record({
  attacks: fc.constantFrom("2", "3"),
  damage: fc.constantFrom("1", "2"),
  rules: fc.record({
    precision: fc.boolean(),
    anti: fc.subarray(["INFANTRY", "CHARACTER"].map((keyword) => ({ keyword, threshold: 2 }))),
  }),
});

test("attackers together meet the same abilities as one at a time, with casualties between", () => {
  const property = fc.property(
    fc.constantFrom(...RULESET_KEYS),
    fc.tuple(defence(["INFANTRY"]), defence(["CHARACTER"])),
    fc.tuple(gun, gun),
    (ruleset, [squad, captain], guns) => {
      const unit = makeUnit(
        makePart("Squad", { models: 1, defence: squad }),
        makeLeader("Captain", { defence: captain }),
      );
      const [first, second] = guns.map((each) => ({
        unit: loneUnit(makeAttacker([each], { models: 1 })),
        overlay: {},
      }));
      const solved = (team, lost) => {
        const target = { unit, overlay: withCasualties(unit, { ruleset }, lost) };
        const attack = attackOf(
          { ruleset },
          team.map((each) => [each]),
          target,
        );
        return attack
          ? solveTogether(attack.situation, attack.attackers, attack.defender)
          : { wipeChance: 1 };
      };
      // The first attacker's wounds fall on the captain first only with Precision.
      const inTurn = solved([first], [0, 0]).damageChances.map((chance, wounds) => {
        const lost = [Math.min(2, wounds), Math.max(0, wounds - 2)];
        return (
          chance * solved([second], guns[0].rules.precision ? lost.reverse() : lost).wipeChance
        );
      });
      expect(solved([first, second], [0, 0]).wipeChance).toBeCloseTo(sum(inTurn), 9);
    },
  );
  fc.assert(property, { seed: 19, numRuns: 300 });
});

test("a weapon falls with the stat line that carries it", () => {
  const boss = { name: "Boss", models: 1, toughness: 6, save: 4, woundsPerModel: 2 };
  const weapons = [
    { name: "Axe", line: 0, count: 3 },
    { name: "Launcher", line: 0, count: 1 },
    { name: "Klaw", line: 1 },
  ];
  const unit = makeUnit(
    makePart("Mob", { weapons, attack: { toughness: 6 }, defence: { models: 4, groups: [boss] } }),
  );
  const left = (...lost) => {
    const attacker = resolveAttacker(unit, losing(unit, lost));
    return [attacker.toughness, ...attacker.weapons.map(({ count, name }) => `${count} ${name}`)];
  };
  expect(resolveAttacker(unit).weapons.map(({ count }) => count)).toEqual([3, 1, 1]);
  expect(left(0, 2)).toEqual([4, "3 Axe", "1 Launcher"]);
  expect(left(4, 0)).toEqual([6, "1 Klaw"]);
  expect(survivingAttacker(unit, {}, [2, 2]).weapons.map(({ name }) => name)).toEqual([
    "Axe",
    "Launcher",
  ]);
});

test.each([
  ["tenth", 0],
  ["eleventh", 1],
])("%s: a leader without its squad has %i leading abilities", (ruleset, count) => {
  const abilities = [{ name: "Fury", effects: { woundMod: 1 }, when: "leading" }];
  const unit = makeUnit(makePart("Squad"), makeLeader("Captain", { attack: { abilities } }));
  expect(resolveAttacker(unit, { ...losing(unit, [5]), ruleset }).abilities).toHaveLength(count);
  const alone = makeUnit(makeLeader("Captain", { leads: null, attack: { abilities } }));
  expect(resolveAttacker(alone, { ruleset, switches: {} }).abilities).toEqual([]);
});

test("a squad's rule for being led holds while a leader lives", () => {
  const defence = { abilities: [{ name: "Guard", effects: { fnp: 5 }, when: "led" }] };
  const unit = makeUnit(makePart("Squad", { defence }), makeLeader("Captain"));
  const held = (overlay) => resolveDefender(unit, overlay).defender.abilities;
  expect(held({})).toMatchObject([{ when: null, whileAlive: [[1], [0]] }]);
  expect(held(losing(unit, [0], [4]))).toEqual([]);
});

test("a leader's defence for its whole unit counts once, with or without its squad", () => {
  const veil = { name: "Veil", effects: { apMod: -1, hitMod: -1 } };
  const abilities = [veil, { ...veil, effects: { hitMod: -1 }, when: "leading" }];
  const unit = makeUnit(makePart("Squad"), makeLeader("Captain", { defence: { abilities } }));
  for (const lost of [0, 5]) {
    const { defender } = resolveDefender(unit, { ...losing(unit, [lost]), ruleset: "eleventh" });
    expect(
      defender.abilities.filter(({ effects, onceDead }) => effects.hitMod && !onceDead),
    ).toHaveLength(1);
  }
});
