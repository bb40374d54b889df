import { abilitySchema } from "./ability";
import { activeRules, rulesFrom, titleOf, titleOn } from "./activeRules";
import { whole } from "./fields";
import { passesTest } from "./keywordTest";
import { RANGES } from "./limits";
import { readPrinted } from "./printedRules";
import { RULES, RULE_KEYS, keysOn } from "./rules";

const offered = (keys) => keys.flatMap((key) => RULES[key].values.map((value) => ({ key, value })));

test("every value on offer is valid, and every effect has a title of its own", () => {
  for (const { key, value } of offered(RULE_KEYS)) {
    expect(RULES[key].schema.parse(value)).toEqual(value);
  }
  const titles = offered(keysOn("effect")).map(titleOf);
  expect(new Set(titles).size).toBe(titles.length);
});

test("every weapon rule reads back from its title", () => {
  for (const rule of offered(keysOn("weapon"))) {
    expect(readPrinted(titleOf(rule)).rules).toEqual([{ ...rule, against: null }]);
  }
});

test("printed keywords read in any spelling", () => {
  const { rules, usage, unknown } = readPrinted(
    "[TORRENT], twin‑linked, Cleave 1,ANTI-MONSTER/VEHICLE 3+, Rapid Fire d6+3, Close-quarters, Melta 9, Lucky",
  );
  expect(rulesFrom(rules)).toEqual({
    autoHits: true,
    twinLinked: true,
    blast: true,
    anti: [{ keyword: "MONSTER/VEHICLE", threshold: 3 }],
    rapidFire: "D6+3",
  });
  expect(usage).toEqual(["close quarters"]);
  expect(unknown).toEqual(["Melta 9", "Lucky"]);
  expect(readPrinted("LETHAL HITS: non-MONSTER/VEHICLE").rules).toEqual([
    { key: "lethalHits", value: true, against: "non-MONSTER/VEHICLE" },
  ]);
});

test("Blast and its attacks are one rule", () => {
  const titles = (rules) => activeRules(rules).map(titleOf);
  expect(titles({ blast: true, blastAttacks: 1 })).toEqual(["Blast"]);
  expect(titles({ blast: true, blastAttacks: 2 })).toEqual(["Blast 2"]);
  expect(titles({ blast: false, blastAttacks: 2 })).toEqual([]);
  expect(rulesFrom(readPrinted("Blast 2").rules)).toEqual({ blast: true, blastAttacks: 2 });
});

test.each([
  ["vehicle", true],
  ["MONSTER / Vehicle", true],
  ["non-MONSTER/VEHICLE", false],
  ["Non-Fly", true],
  ["MONSTER", false],
  ["MONSTER or VEHICLE", true],
  ["monster, vehicle", true],
  ["FLY, MONSTER, or VEHICLE", true],
  ["not against MONSTER or VEHICLE", false],
  ["non-MONSTER, non-VEHICLE", false],
  ["not FLY", true],
])("a walking vehicle against the test %s", (keywordTest, passes) => {
  expect(passesTest(keywordTest, ["vehicle", "walker"])).toBe(passes);
});

test("an ability keeps only the effects that are on, and refuses misspelt ones", () => {
  const read = (effects) => abilitySchema.safeParse({ name: "Aura", effects });
  expect(read({ hitMod: "+1", lethalHits: false, fnp: "5+" }).data.effects).toEqual({
    hitMod: 1,
    fnp: 5,
  });
  expect(read({ hitMods: 1 }).success).toBe(false);
  expect(read({ damageMod: -1 }).error.issues[0].message).toBe("Enter a whole number from 0 to 6");
});

test("a name pasted with a tab or a line break reads as one line", () => {
  expect(abilitySchema.parse({ name: "Battle\tcry\r\nof old" }).name).toBe("Battle cry of old");
});

test("whole numbers take thousands separators, but no decimal comma", () => {
  expect(whole(RANGES.iterations)(" 25,000 ")).toBe(25_000);
  expect(whole(RANGES.points)("2,5")).toHaveProperty("message");
});

test.each(["Anti-Monster or Vehicle 2+", "Anti-Monster, Vehicle 2+"])("%s is one rule", (text) => {
  expect(readPrinted(`Blast, ${text}, Melta 2`).rules.map(titleOf)).toEqual([
    "Blast",
    "Anti-Monster/Vehicle 2+",
    "Melta 2",
  ]);
});

test("an effect says whose roll it changes", () => {
  expect(titleOf({ key: "apMod", value: -1 })).toBe("Worse attacker AP");
  expect(titleOn({ key: "apMod", value: -1 })).toBe("Worse enemy AP");
  expect(titleOn({ key: "hitMod", value: -1 })).toBe("-1 to enemy hit rolls");
  expect(titleOn({ key: "hitMod", value: -1 }, "attacker")).toBe("-1 to hit");
  expect(titleOn({ key: "fnp", value: 5 }, "attacker")).toBe("Enemy gets Feel No Pain 5+");
});
