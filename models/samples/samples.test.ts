import { sampleProfiles } from ".";
import { solve } from "../../engine";
import { losing, makeLibrary } from "../../testing/army";
import { stamp } from "../../testing/profiles";
import { profilesToWrite } from "../../transfer/merge";
import { resolveAttacker, unitsOf } from "../army";

const library = makeLibrary(profilesToWrite(sampleProfiles(), makeLibrary(), "skip", stamp));
const units = unitsOf(library);
const named = (list, wanted) => list.find(({ name }) => name === wanted);

test("two armies have both roles of every unit, and a leader each", () => {
  expect(units.armies).toMatchObject([
    { name: "Ashen Host", points: 1_325 },
    { name: "Frontier Company", points: 940 },
  ]);
  const parts = units.armies.flatMap((army) => army.parts);
  expect(parts.filter(({ attacker, defender }) => !attacker || !defender)).toEqual([]);
  expect(units.defenders.map(({ name }) => name).filter((name) => name.includes("+"))).toEqual([
    "Veteran gunners + Champion",
    "Armoured infantry + Warlord",
  ]);
});

test("adding them twice adds nothing", () => {
  expect(profilesToWrite(sampleProfiles(), library, "skip", stamp)).toEqual([]);
});

test("Tank hunters at half strength deal half as much", () => {
  const unit = units.unitOf(named(units.attackers, "Tank hunters").id);
  const dealt = (overlay) =>
    solve({}, resolveAttacker(unit, overlay), named(units.defenders, "Heavy tank")).meanDamage;
  expect(dealt({})).toBeCloseTo(4.2, 1);
  expect(dealt(losing(unit, [4]))).toBeCloseTo(2.1, 1);
});
