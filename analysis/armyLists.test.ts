import { unitsOf } from "../models/army";
import { makeDefender } from "../testing/profiles";
import { attachmentNotes, groupByArmy, isHeading } from "./armyLists";
import { findProfiles } from "../utils/search";
import { profileLine } from "../utils/statLines";

const defenders = [
  { name: "Captain", army: "West", leads: "Squad" },
  { name: "Loner" },
  { name: "Squad", army: "east" },
  { name: "Squad", army: "West" },
  { name: "Tank", army: "East" },
].map((fields, id) => ({ ...makeDefender(), ...fields, id: `${id}` }));
const library = { attackers: [], defenders };
const listed = (query, tag = null) =>
  groupByArmy(findProfiles(defenders, query, tag), unitsOf(library).armies)
    .map((entry) => (isHeading(entry) ? `[${entry.heads?.name ?? ""}]` : entry.name))
    .join(" ");

test("profiles stand under their army, in any letter case, and the rest come last", () => {
  expect(listed("")).toBe("[east] Squad Tank [West] Captain Squad [] Loner");
  expect(groupByArmy(defenders, [])).toBe(defenders);
});

test("a search finds by army, and a tag does not", () => {
  expect(listed("squad wes")).toBe("[West] Squad");
  expect(listed("", "West")).toBe("");
});

test("only the leader's own army's squad is led", () => {
  expect(Object.fromEntries(attachmentNotes(library))).toEqual({
    0: "Leads Squad",
    3: "Led by Captain",
  });
});

test("a row counts the models of every stat line", () => {
  const mixed = { ...makeDefender({ models: 6 }), groups: [{ models: 4 }] };
  expect(profileLine(mixed)).toMatch(/^10 models · .* · 2 stat lines$/);
});
