import { planSave, unitsOf } from ".";
import { abilitySchema } from "../ability";
import { activeRules, roleFor } from "../activeRules";
import { attackerSchema, defenderSchema } from "../profile";
import { keysOn, rowOf } from "../rules";
import { toAttacker, toDefender } from "../stamp";
import { withModels } from "./resize";

let next = 0;
const stamp = { newId: () => `id${next++}`, now: "2027-01-01T00:00:00.000Z" };
const BODY = { name: "Squad", army: "North", models: 10, toughness: 4, points: 200 };
const SAVES = { save: 3, woundsPerModel: 1 };
const STATS = { attacks: 1, skill: 3, strength: 4, ap: 0, damage: 1 };
const attackerWith = (counts, fields) =>
  toAttacker(
    attackerSchema.parse({
      ...BODY,
      ...fields,
      weapons: counts.map((count, at) => ({ name: `Gun ${at}`, count, ...STATS })),
    }),
    stamp,
  );
const chief = { name: "Chief", models: 1, toughness: 4, points: 50, ...SAVES };
const attacker = attackerWith([9, 1]);
const defender = toDefender(
  defenderSchema.parse({ ...BODY, ...SAVES, models: 9, groups: [chief] }),
  stamp,
);
const library = { attackers: [attacker], defenders: [defender] };
const saved = (profile, before = library) => planSave(before, profile, stamp.now).write;
const gift = (effects, fields) => abilitySchema.parse({ name: "Gift", effects, ...fields });

test.each([
  [10, [10, null], 5, [5, null]],
  [10, [9, 1], 5, [4, 1]],
  [10, [20], 5, [10]],
  [5, [4, 1], 10, [9, 1]],
  [4, [2, 2], 8, [4, 4]],
  [1, [2, 1], 3, [6, 3]],
  [10, [20], 100, [100]],
])("%i models with %j become %i with %j", (models, counts, to, expected) => {
  const { weapons } = withModels(attackerWith(counts, { models }), to);
  expect(weapons.map(({ count }) => count)).toEqual(expected);
});

test("models and points reach the other role and the army's total", () => {
  const [guard, guns] = saved({ ...defender, models: 4, points: 100 });
  expect(guns).toMatchObject({ models: 5, points: 100, weapons: [{ count: 4 }, { count: 1 }] });
  expect(unitsOf({ attackers: [guns], defenders: [guard] }).armies[0].points).toBe(100);
  const [, cheap] = saved({ ...attacker, models: 5, points: 40 });
  expect(cheap).toMatchObject({ models: 4, points: 40, groups: [{ models: 1, points: 10 }] });
  expect(() => saved({ ...attacker, models: 1 })).toThrow("2 stat lines");
  expect(saved({ ...attacker, notes: "Painted" })).toHaveLength(1);
});

test("every effect ends on the role where it helps, whichever role it is given to", () => {
  for (const key of keysOn("effect")) {
    for (const value of rowOf(key).values) {
      for (const profile of [attacker, defender]) {
        const written = saved({ ...profile, abilities: [gift({ [key]: value })] });
        const holders = written.filter(({ abilities }) => abilities.length > 0);
        expect(holders.map(({ id }) => id)).toEqual([
          { attacker, defender }[roleFor({ key, value })].id,
        ]);
        expect(activeRules(holders[0].abilities[0].effects)).toEqual([{ key, value }]);
      }
    }
  }
});

test("an ability for both roles is split, and its weapons stay with the attacker", () => {
  const both = gift({ hitMod: 1, fnp: 5 }, { weapons: ["Gun 0"], when: "leading" });
  expect(saved({ ...attacker, abilities: [both] }).map(({ abilities }) => abilities)).toEqual([
    [{ ...both, effects: { hitMod: 1 } }],
    [{ ...both, effects: { fnp: 5 }, weapons: [] }],
  ]);
});

test("a file's drawback stays through a rename and in a duplicate", () => {
  const clumsy = { ...attacker, abilities: [gift({ hitMod: -1 })] };
  const renamed = { ...clumsy, abilities: [gift({ hitMod: -1 }, { name: "Clumsy" })] };
  expect(saved(renamed, { ...library, attackers: [clumsy] })).toEqual([renamed]);
  const copy = { ...clumsy, id: "copy", name: "Squad (2)" };
  const defenders = [{ ...defender, name: "Squad (2)" }];
  expect(saved(copy, { attackers: [clumsy], defenders })).toEqual([copy]);
});
