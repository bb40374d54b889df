// Small invented rosters, each with what its units must have once they are imported and fielded.
import { readFileSync } from "node:fs";
import expected from "../fixtures/roster-cases/expected.json";
import { readImport } from "../transfer/read";
import { figureFaults } from "./rosters/careful";
import { fieldedIn, libraryOf } from "./rosters/fielded";
import { labelFaults } from "./rosters/labels";

const FOLDER = `${__dirname}/../fixtures/roster-cases`;
const imported = async (file) => libraryOf(await readImport(readFileSync(`${FOLDER}/${file}`)));
const cases = Object.entries(expected).flatMap(([file, all]) =>
  all.map((each) => ({ file, ...each })),
);

test.each(cases)("$file: $unit as $role", async (each) => {
  const { attackers, defenders } = fieldedIn(await imported(each.file));
  const unit = (each.role === "attacker" ? attackers : defenders).find(
    ({ name }) => name.split(" + ")[0] === each.unit,
  );
  const choices = each.oneChoice?.map(
    (name) => unit.weapons.find((gun) => gun.name === name).choice,
  );
  if (each.fields) expect(unit).toMatchObject(each.fields);
  else if (choices) expect([...new Set(choices)]).toEqual([expect.any(String)]);
  else if (each.weaponsOn)
    expect(unit.weapons.filter((gun) => gun.enabled)).toHaveLength(each.weaponsOn);
  else {
    const ability = { ...each.ability, effects: expect.objectContaining(each.ability.effects) };
    expect(unit.abilities).toContainEqual(expect.objectContaining(ability));
  }
});

test("the scores tell right figures and labels from wrong", async () => {
  const library = await imported("detachment-rule-always-holds.json");
  // Two shots at 3+ wound on 3+ or 5+, and half are saved.
  const guide = { unit: "Hired Guide", attack: [8 / 9, 4 / 9], defence: [3.09, 3.09] };
  expect(figureFaults(library, [guide])).toEqual([]);
  expect(figureFaults(library, [{ ...guide, unit: "Reef Warden" }])).toHaveLength(1);

  const rule = {
    unit: "Reef Warden",
    ability: "Salted",
    role: "defender",
    kind: null,
    against: null,
  };
  expect(labelFaults(library, [{ ...rule, effects: { fnp: 6 }, always: true }])).toEqual([]);
  expect(labelFaults(library, [{ ...rule, effects: { fnp: 6 }, always: false }])).toHaveLength(1);
});

test("two bearers of one aura give one switch, and nothing more to each other", async () => {
  const file = JSON.parse(readFileSync(`${FOLDER}/aura-covers-its-bearer.json`, "utf8"));
  const { selections } = file.roster.forces[0];
  selections.push({ ...selections[0], id: "twin" });
  const { attackers } = fieldedIn(libraryOf(await readImport(Buffer.from(JSON.stringify(file)))));
  const beacons = attackers.map(({ abilities }) =>
    abilities.filter(({ name }) => name === "Beacon (Aura)"),
  );
  expect(beacons).toMatchObject([[{ enabled: true }], [{ enabled: false }], [{ enabled: true }]]);
});
