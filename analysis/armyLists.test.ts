import { unitsOf } from "../models/army";
import { makeDefender } from "../testing/profiles";
import { findProfiles } from "../utils/search";
import { profileLine } from "../utils/statLines";
import { attachmentNotes, groupByArmy, groupCandidates, isHeading } from "./armyLists";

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

const { armies } = unitsOf(library);
const outline = (entries) =>
  entries.map((entry) => (isHeading(entry) ? `[${entry.count}]` : entry.id)).join(" ");

test("a folded army leaves its heading and count, and no fold hides a list without armies", () => {
  expect(outline(groupByArmy(defenders, armies, ["east", ""]))).toBe("[2] [2] 0 3 [1]");
  expect(groupByArmy([defenders[1]], [], [""])).toEqual([defenders[1]]);
});

test("a game's picker keeps pinned rows on top and the enemy last, and one army has no heading", () => {
  const order = { pinned: new Set(["3"]), enemies: [defenders[4]] };
  expect(outline(groupCandidates(defenders, order, armies, ["west"]))).toBe("3 [1] [1] 1 [2] 2 4");
  expect(outline(groupCandidates(defenders.slice(2), order, armies, ["east"]))).toBe("2 3 4");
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
