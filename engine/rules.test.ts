// Figures that can be worked out by hand.
import { solve, solveTogether } from ".";
import { makeAttacker, makeDefender } from "../testing/profiles";

const flamer = { rules: { autoHits: true } };
const one = (...weapons) => makeAttacker(weapons, { models: 1 });
const tank = { models: 1, woundsPerModel: 30, toughness: 10, keywords: ["Vehicle"] };

function expectWounds([classic, eleventh], situation, attackers, defender) {
  const wounds = (ruleset) =>
    solveTogether({ ...situation, ruleset }, attackers, makeDefender(defender)).meanDamage;
  expect(wounds("classic")).toBeCloseTo(classic, 9);
  expect(wounds("eleventh")).toBeCloseTo(eleventh, 9);
}

describe("classic, then 11th edition", () => {
  const swordsman = one({ kind: "melee" });

  test("three attackers throw a Grenade each, or one in all", () => {
    expectWounds([9, 3], { grenade: true, phase: "shooting" }, Array(3).fill(swordsman));
  });

  test("a Grenade is thrown in melee, or not", () => {
    expectWounds([3 + 1 / 3, 1 / 3], { grenade: true, phase: "melee" }, [swordsman]);
  });

  test("a Grenade comes after the shot, or before it, which wastes its wounds on the same model", () => {
    const cannon = one({ ...flamer, damage: 7 });
    expectWounds([3.5 + 3, 3.5 + 1.5], { grenade: true }, [cannon], { woundsPerModel: 7 });
  });

  test("Cleave counts the models before the shooting, or after it", () => {
    const cleaver = { kind: "melee", rules: { autoHits: true, blast: true } };
    expectWounds([1.5, 1.25], {}, [one(cleaver, flamer)], { models: 5 });
  });

  test("Lethal Hits is taken, or declined for the chance of Devastating Wounds", () => {
    const anti = [{ keyword: "VEHICLE", threshold: 4 }];
    const gun = { attacks: 12, rules: { lethalHits: true, devastatingWounds: true, anti } };
    expectWounds([10 / 3, 4], {}, [one(gun)], { ...tank, save: 2 });
  });

  test("Stealth in cover is -1 to hit beside a better save, or cover once", () => {
    const scouts = { save: 5, abilities: [{ name: "Stealth", effects: { stealth: true } }] };
    expectWounds([1.5, 2], { inCover: true }, [one({ attacks: 12 })], scouts);
  });
});

test.each([
  ["MONSTER/VEHICLE", 3],
  ["non-MONSTER/VEHICLE", 1],
])("six hits with Anti-%s 4+ wound a tank %i times", (keyword, wounds) => {
  const gun = { attacks: 6, rules: { autoHits: true, anti: [{ keyword, threshold: 4 }] } };
  expectWounds([wounds, wounds], {}, [one(gun)], tank);
});

describe("a wipe is impossible where overkill rules it out", () => {
  test("with Precision", () => {
    const leader = { name: "Chief", models: 1, toughness: 4, save: 7, woundsPerModel: 4 };
    const led = makeDefender({ models: 5, groups: [{ ...leader, character: true }] });
    const canWipe = (attacks) =>
      solve({}, one({ attacks, damage: "D6", rules: { precision: true } }), led).canWipe;
    expect([5, 6].map(canWipe)).toEqual([false, true]);
  });

  test("with a Lethal hit, whose damage can't carry over as its extra hit's can", () => {
    const rules = { lethalHits: true, sustainedHits: 1, devastatingWounds: true };
    const canWipe = (models) =>
      solve({}, one({ damage: 3, rules }), makeDefender({ models })).canWipe;
    expect([4, 5].map(canWipe)).toEqual([true, false]);
  });
});
