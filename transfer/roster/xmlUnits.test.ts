import { readFileSync } from "node:fs";
import { readImport } from "../read";
import { atOnce } from "../steps";
import { parseRosterXml } from "./xml";

const selectionsIn = (xml) =>
  atOnce(parseRosterXml(`<roster><selections>${xml}</selections></roster>`)).roster.selections
    .selection;

test("units that are parsed apart keep their order and their contents", () => {
  expect(
    selectionsIn(
      `<selection name="A > B/"><!-- </selection> --><selection name='in'></selection></selection>` +
        `<selection name="Empty"/><!-- <selection> -->` +
        `<selection name="C"><note><![CDATA[</selection>]]></note></selection >`,
    ),
  ).toEqual([
    { name: "A > B/", selection: { name: "in" } },
    { name: "Empty" },
    { name: "C", note: "</selection>" },
  ]);
});

test("the runner can pause both the parsing and the reading at each unit", async () => {
  const pauses = [];
  const run = (steps) => {
    let [count, step] = [0, steps.next()];
    for (; !step.done; count++) step = steps.next();
    pauses.push(count);
    return step.value;
  };
  const bytes = readFileSync("fixtures/rosters/mire-brood-11e.ros");
  const { rosters } = await readImport(bytes, undefined, undefined, run);
  expect(pauses).toHaveLength(2);
  expect(Math.min(...pauses)).toBeGreaterThan(rosters[0].units.length);
});
