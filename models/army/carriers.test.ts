import { stamp } from "../../testing/profiles";
import { profile, readRosterJson } from "../../testing/rosters";
import { updateOf } from "../../transfer/armies/update";
import { inStep } from "./otherRole";
import { withModels } from "./resize";

const BLADE = { Range: "Melee", A: "2", WS: "3+", S: "4", AP: "0", D: "1" };
const model = ([name, number, W, weapon]) => ({
  name,
  number,
  type: "model",
  profiles: [
    profile(name, "Unit", { T: "4", SV: "5+", W }),
    profile(weapon, "Melee Weapons", BLADE),
  ],
});
const [RAIDERS, BRUTES, BOSS] = [
  ["Raider", 6, "1", "Axe"],
  ["Brute", 2, "2", "Axe"],
  ["Boss", 1, "3", "Claw"],
];
function roster(...models) {
  const selections = [{ id: "a", name: "Mob", type: "unit", selections: models.map(model) }];
  const gameSystemName = "Warhammer 40,000 10th Edition";
  return readRosterJson({ roster: { name: "Host", gameSystemName, forces: [{ selections }] } });
}
const rows = ({ weapons }) => weapons.map(({ count, name, line }) => `${count} ${name} ${line}`);
const first = updateOf(roster(RAIDERS, BRUTES, BOSS), { attackers: [], defenders: [] }, [], stamp);
const [[attacker], [defender]] = [first.attackers, first.defenders];
const [brutes, boss] = defender.groups;
const after = (groups) => inStep({ ...defender, groups }, attacker, defender)[1];

test("a roster's weapons are split by stat line, where there are several", () => {
  expect(rows(attacker)).toEqual(["6 Axe 0", "2 Axe 1", "1 Claw 2"]);
  expect(rows(roster(RAIDERS).attackers[0])).toEqual(["6 Axe null"]);
});

test("weapons follow stat lines that are moved, renamed, resized or removed", () => {
  expect(rows(after([boss, brutes]))).toEqual(["6 Axe 0", "2 Axe 2", "1 Claw 1"]);
  expect(after([brutes, { ...boss, name: "Chief", save: 2 }])).toBe(attacker);
  expect(rows(after([{ ...brutes, models: 4 }, boss]))).toEqual(["6 Axe 0", "4 Axe 1", "1 Claw 2"]);
  expect(rows(after([boss]))).toEqual(["6 Axe 0", "2 Axe null", "1 Claw 1"]);
  expect(after([boss]).weapons.map(({ enabled }) => enabled)).toEqual([true, false, true]);
});

test("a resized attacker changes only the weapons of the line that changes", () => {
  expect(rows(withModels(attacker, 19, defender))).toEqual(["16 Axe 0", "2 Axe 1", "1 Claw 2"]);
  expect(rows(withModels(attacker, 6, defender))).toEqual(["3 Axe 0", "2 Axe 1", "1 Claw 2"]);
});

test("an update keeps the player's own weapon on its line", () => {
  const weapons = [
    ...attacker.weapons,
    { ...attacker.weapons[2], id: "own", name: "Horn", strength: 9 },
  ];
  const library = {
    attackers: [{ ...attacker, weapons }],
    defenders: [defender],
    armyRecords: [first.record],
  };
  const { attackers } = updateOf(roster(RAIDERS, BOSS), library, [], stamp);
  expect(rows(attackers[0])).toEqual(["6 Axe 0", "1 Claw 1", "1 Horn 1"]);
});
