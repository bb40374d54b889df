import { readFileSync } from "node:fs";
import { profileKey } from "../models/names";
import { makeDefender, stamp } from "../testing/profiles";
import { findMatches, profilesToWrite } from "./merge";
import { readImport } from "./read";

const json = (defenders) => Buffer.from(JSON.stringify({ defenders }));
const unit = (name, models, fields) => ({
  name,
  models,
  toughness: 4,
  save: 3,
  woundsPerModel: 1,
  ...fields,
});
const namesOf = (profiles) => profiles.map(({ name }) => name);
const libraryOf = (defenders) => ({ attackers: [], defenders });
const added = async (bytes, stored = []) => {
  const library = libraryOf(stored);
  return profilesToWrite(await readImport(bytes, library), library, "skip", stamp);
};

test("an identical repeat is dropped; a different one takes the first free number", async () => {
  const units = [unit("Tank", 1), unit("TANK", 1), unit("Tank", 2), unit("Tank", 2)];
  const reading = await readImport(json([...units, unit("Tank (2)", 1)]));
  expect(namesOf(reading.defenders)).toEqual(["Tank", "Tank (3)", "Tank (2)"]);
  expect(reading.repeats).toBe(2);
});

test.each([
  ["x".repeat(60), `${"x".repeat(56)} (2)`],
  ["Squad (3)", "Squad (4)"],
  ["Squad (9)", "Squad (10)"],
])("a second %j is kept as %j", async (name, renamed) => {
  expect((await readImport(json([unit(name, 1), unit(name, 2)]))).renamed).toEqual([renamed]);
});

test("long names that are cut to one stem are numbered without trying a number twice", async () => {
  const numbering = jest.spyOn(String.prototype, "trimEnd");
  const units = Array.from({ length: 2_400 }, (_, n) =>
    unit(`${n >> 1}`.padStart(60, "x"), 1 + (n % 2)),
  );
  const { defenders, renamed } = await readImport(json(units));
  expect(new Set(defenders.map(profileKey)).size).toBe(2_400);
  expect(renamed.at(-1)).toBe(`${"x".repeat(53)} (1201)`);
  expect(numbering.mock.calls.length).toBeLessThan(10 * renamed.length);
  numbering.mockRestore();
});

test("names are compared and numbered within an army", async () => {
  const units = [undefined, "Red", "Blue", "BLUE"].map((army, n) => unit("Squad", n + 1, { army }));
  const stored = await added(json(units));
  expect(stored.map(({ name, army }) => [name, army])).toEqual([
    ["Squad", null],
    ["Squad", "Red"],
    ["Squad", "Blue"],
    ["Squad (2)", "BLUE"],
  ]);
  const again = await added(json([...units, unit("Squad", 1, { army: "Green" })]), stored);
  expect(again).toMatchObject([{ name: "Squad", army: "Green" }]);
});

describe.each([
  ["with dates", readFileSync("fixtures/import/same-name-twice.json")],
  ["without dates", json([unit("Veterans", 5), unit("veterans", 10)])],
])("namesakes %s", (_, bytes) => {
  test.each([{}, { tags: ["Mine"] }, { points: 90, toughness: 9 }])(
    "are not added again after the edit %j",
    async (edit) => {
      const [first, second] = await added(bytes);
      expect(second.name).toBe("veterans (2)");
      expect(await added(bytes, [first, { ...second, ...edit }])).toEqual([]);
    },
  );

  test("pass over the user's own numbered profile, each time", async () => {
    const own = makeDefender({ name: "Veterans (2)", createdAt: "2026-05-05T00:00:00.000Z" });
    const [first, second] = await added(bytes, [own]);
    expect(second.name).toBe("veterans (3)");
    const library = libraryOf([own, first, { ...second, models: 7 }]);
    const { fresh, stored } = findMatches(await readImport(bytes, library), library);
    expect([fresh, namesOf(stored)]).toEqual([0, ["Veterans", "veterans (3)"]]);
  });
});
