import { readFileSync } from "node:fs";
import { model, readRosterJson, readRosterXml, roster } from "../../testing/rosters";
import { ImportRefused, TooLarge } from "../limits";
import { textListRefusal } from "./textList";

const xml = readFileSync(`${__dirname}/../../fixtures/rosters/mire-brood-11e.ros`, "utf8");

test.each([
  [roster([model("A", 1, [])], 9), /an older edition: .*9th Edition/],
  [{ roster: { gameSystemName: "Warhammer 40,000: Skirmish (2021)" } }, /another game: .*Skirmish/],
  [{ roster: {} }, /which game/],
  [{ roster: [] }, /no roster/],
  [roster([]), /no units/],
  [roster([model("A", 1, [], { profiles: [] })]), /no stats/],
])("refusal %# names its cause and the way out", (json, cause) => {
  expect(() => readRosterJson(json)).toThrow(ImportRefused);
  expect(() => readRosterJson(json)).toThrow(cause);
  expect(() => readRosterJson(json)).toThrow(/New Recruit, choose Export/);
});

test.each([
  ['<!DOCTYPE r [<!ENTITY a "aaaa">]><roster name="&a;"></roster>', /DOCTYPE/],
  ['<?xml version="1.0"?><catalogue></catalogue>', /data file/],
  ["<!DOCTYPE html><html></html>", /not a roster/],
  [xml.slice(0, 3_000), /cut short/],
  [`<roster>${"<a>".repeat(1_000)}</roster>`, /nested too deeply/],
  [`<roster>${"<a/>".repeat(60_000)}</roster>`, /too large/],
])("XML refusal %# names its cause", (text, cause) => {
  expect(() => readRosterXml(text)).toThrow(ImportRefused);
  expect(() => readRosterXml(text)).toThrow(cause);
});

test.each([
  xml.replace(/<(\/?)(?=[a-z])/g, "<$1bs:"),
  xml.replace("<roster", "<!-- saved from <catalogue> --><roster"),
])("XML %# with a namespace prefix or a comment is the same roster", (text) => {
  expect(readRosterXml(text)).toEqual(readRosterXml(xml));
});

test("XML's own entities are decoded once", () => {
  const named = xml.replace('name="Mire Brood"', 'name="Mud &amp;amp; Reed&#8217;s &quot;1&quot;"');
  expect(readRosterXml(named).name).toBe('Mud &amp; Reed’s "1"');
});

test("JSON that is too deep or too wide is refused", () => {
  let unit = model("A", 1, []);
  for (let depth = 0; depth < 10_000; depth++) unit = { selections: [unit] };
  expect(() => readRosterJson(roster([unit]))).toThrow(TooLarge);
  expect(() => readRosterJson(roster(Array(501).fill(model("A", 1, []))))).toThrow(TooLarge);
});

test.each([
  "Harbour Watch (430 Points)\n\nCHARACTERS\n\nHarbourmaster (80 Points)\n  • 1x Anchor",
  "+ FACTION KEYWORD: Harbour Watch\n\nChar1: 1x Harbourmaster (80 pts): Anchor",
  "++ Army Roster [1,995pts] ++\nDredger [170pts]: Iron prow",
  "Guardia (1990 puntos)\n\nDraga (170 puntos)",
])("text list %# is recognised", (text) => {
  expect(textListRefusal(text)).toMatch(/as text.*no stats.*New Recruit/);
});

test.each(["", "Shopping: milk", xml, '{"notes": "A (80 pts), B (90 pts)"}'])(
  "other text %# is not",
  (text) => {
    expect(textListRefusal(text)).toBeNull();
  },
);
