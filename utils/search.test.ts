import { makeAttacker, makeDefender } from "../testing/profiles";
import { knownKeywords, suggestKeywords } from "./keywords";
import { findProfiles, tagsOf } from "./search";

const profiles = [
  makeDefender({ name: "Éclaireurs d’élite", tags: ["Scouts"] }),
  makeDefender({ name: "Heavy tank", tags: ["K'or Host", "scouts"] }),
  makeDefender({ name: "Tank", tags: ["Scouts of old"] }),
];

test.each([
  ["ECLAIREURS d'elite", null, ["Éclaireurs d’élite"]],
  ["k’or", null, ["Heavy tank"]],
  ["host tank", null, ["Heavy tank"]],
  ["tank", null, ["Tank", "Heavy tank"]],
  ["", "Scouts", ["Éclaireurs d’élite", "Heavy tank"]],
  [".*", null, []],
])("searching %j with tag %j", (query, tag, names) => {
  expect(findProfiles(profiles, query, tag).map(({ name }) => name)).toEqual(names);
});

test("tags are listed once in any letter case", () => {
  expect(tagsOf(profiles)).toEqual(["K'or Host", "Scouts", "Scouts of old"]);
});

test("keywords come from the built-in list, defenders and Anti rules", () => {
  expect(suggestKeywords(knownKeywords({ attackers: [], defenders: [] }), "VEH")).toEqual([
    "VEHICLE",
  ]);
  const known = knownKeywords({
    attackers: [makeAttacker([{ rules: { anti: [{ keyword: "Vehement", threshold: 2 }] } }])],
    defenders: [makeDefender({ keywords: ["Light vehicle", "vehicle"] })],
  });
  expect(suggestKeywords(known, "veh")).toEqual(["Vehement", "VEHICLE", "Light vehicle"]);
});

test("keywords that a rule reads come first, however many others match", () => {
  const keywords = Array.from({ length: 20 }, (_, at) => `${at % 2 ? "Chain" : "Flame"} ${at}`);
  const abilities = [{ name: "Hunter", effects: { hitMod: 1 }, against: "non-Monster/Fly" }];
  const known = knownKeywords({
    attackers: [makeAttacker([{ against: "Chariot" }], { abilities })],
    defenders: [makeDefender({ keywords })],
  });
  expect(suggestKeywords(known, "CHA").slice(0, 3)).toEqual(["Chariot", "CHARACTER", "Chain 1"]);
  expect(suggestKeywords(known, "FL").slice(0, 2)).toEqual(["FLY", "Flame 0"]);
});
