import * as fc from "fast-check";
import JSZip from "jszip";
import { readFileSync } from "node:fs";
import expected from "../fixtures/import/expected.json";
import { attackerSchema, defenderSchema } from "../models/profile";
import { spellingsOf } from "./keys";
import { ImportRefused } from "./limits";
import { readImport } from "./read";
import { writeExport } from "./write";

const fixture = (name) => readFileSync(`fixtures/import/${name}`);
const json = (value) => Buffer.from(JSON.stringify(value));
const undated = (profiles) => profiles.map(({ createdAt, updatedAt, ...rest }) => rest);
const clean = JSON.parse(fixture("clean.json").toString());
const [tank] = clean.defenders;
const [scouts] = clean.attackers;
const readWeapon = async (changes) => {
  const weapons = [{ ...scouts.weapons[0], ...changes }];
  const { attackers, invalid } = await readImport(json({ attackers: [{ ...scouts, weapons }] }));
  return attackers[0]?.weapons[0] ?? invalid[0].reason;
};

function zipOf(files, compression = "DEFLATE") {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(files)) zip.file(name, content);
  return zip.generateAsync({ type: "uint8array", compression });
}

test.each(Object.entries(expected))("%s gives what expected.json says", async (name, wanted) => {
  if (wanted.refused) return expect(readImport(fixture(name))).rejects.toThrow(wanted.mentions);
  const reading = await readImport(fixture(name));
  expect(reading.attackers).toHaveLength(wanted.attackers);
  expect(reading.defenders).toHaveLength(wanted.defenders);
  expect(reading.invalid).toHaveLength(wanted.invalid);
  expect(JSON.stringify(reading)).toContain(wanted.mentions ?? "");
  const twin = await readImport(fixture(wanted.sameAs ?? name));
  expect(undated(reading.attackers)).toEqual(undated(twin.attackers));
  expect(undated(reading.defenders)).toEqual(undated(twin.defenders));
});

const manual = readFileSync("docs/import-format.md", "utf8");
const examples = [...manual.matchAll(/```json\n(.*?)```/gs)].map(([, text]) => text);

test("the manual names every field", () => {
  const keysIn = (spellings) =>
    [...spellings.values()].flatMap(({ key, inner }) => [key, ...keysIn(inner)]);
  const keys = [attackerSchema, defenderSchema].map(spellingsOf).flatMap(keysIn);
  expect(keys).toEqual(expect.arrayContaining(["threshold", "character", "mortalFnp", "each"]));
  expect(keys.filter((key) => !new RegExp(`[\`"]${key}[\`"]`).test(manual))).toEqual([]);
});

test("the manual's army reads the same with keys in capitals, and after an export", async () => {
  const reading = await readImport(Buffer.from(examples[1]));
  expect(reading.invalid).toEqual([]);
  expect(reading.attackers[0].abilities[0].effects).toEqual({ lethalHits: true });
  const shouted = examples[1].replace(/"\w+":/g, (key) => key.toUpperCase());
  expect(await readImport(Buffer.from(shouted))).toEqual(reading);
  expect(await readImport(await writeExport(reading))).toEqual(reading);
});

test.each([
  [{ abilities: [{ name: "Shroud", effects: { fnp: 9 } }] }, 'ability "Shroud", effects.fnp: '],
  [{ groups: [{ name: "Driver" }] }, 'group "Driver", models: '],
  [{ points: `${" ".repeat(200_000)}x` }, "points: Enter a whole number"],
  [{ points: "25,000" }, "points: Enter a whole number from 0 to 9999"],
])("a defender's fault is named (%#)", async (typed, reason) => {
  const { invalid } = await readImport(json({ defenders: [{ ...tank, ...typed }] }));
  expect(invalid[0].reason).toContain(reason);
});

test("a number may have a thousands separator", async () => {
  const { defenders } = await readImport(json({ defenders: [{ ...tank, points: "2,500" }] }));
  expect(defenders[0].points).toBe(2_500);
});

test("the manual's example imports whole", async () => {
  const [example] = examples;
  const { attackers, defenders, invalid } = await readImport(Buffer.from(example));
  expect([attackers.length, defenders.length, invalid]).toEqual([1, 1, []]);
  expect(attackers[0].weapons[0]).toMatchObject({ attacks: "D6+1", skill: 3, ap: 2 });
});

describe("values", () => {
  test.each([
    [{ ap: "−2" }, { ap: 2 }],
    [{ ap: "AP -1" }, { ap: 1 }],
    [{ name: "Heavy\u00a0gun\u00a0" }, { name: "Heavy gun" }],
    [{ ap: "-" }, { ap: 0 }],
    [{ attacks: " 2 d3 + 1" }, { attacks: "2D3+1" }],
    [{ skill: "N/A", rules: { autoHits: true } }, { skill: null }],
    [
      { kind: "Melee", count: "2" },
      { kind: "melee", count: 2 },
    ],
    [
      { rules: { sustainedHits: "d3", rapidFire: 2 } },
      { rules: { sustainedHits: "D3", rapidFire: "2" } },
    ],
    [{ rules: undefined }, { rules: { lethalHits: false, criticalHitOn: 6 } }],
  ])("%j reads as %j", async (typed, stored) => {
    expect(await readWeapon(typed)).toMatchObject(stored);
  });

  test.each(["", "0", "0D6", "D61", "D6 1", "1 2", "21D6", "201", "D4", "D6-1", 1.5, null, ["2"]])(
    "damage %j is invalid",
    async (damage) => expect(await readWeapon({ damage })).toMatch(/^weapon "Launcher", damage: /),
  );

  test.each([
    [{ skill: "N/A" }, "skill: Enter 2+ to 6+, or turn on Auto Hits"],
    [{ ap: undefined }, "ap: Enter 0 to -6"],
    [{ strength: "4+" }, "strength: Enter a whole number from 1 to 50"],
    [{ rules: { blast: "no" } }, "rules.blast: Use true or false"],
    [
      { rules: { sustainedHits: true } },
      "rules.sustainedHits: Enter a whole number from 0 to 3, or D3",
    ],
    [{ range: 24 }, 'Unknown key "range"'],
  ])("%j is invalid, and the reason names the field", async (typed, reason) => {
    expect(await readWeapon(typed)).toContain(reason);
  });

  test("ids are dropped, and weapons follow their order field", async () => {
    const weapons = ["Second", "First"].map((name, index) => ({
      ...scouts.weapons[0],
      id: name,
      attackerId: 1,
      name,
      order: 5 - index,
    }));
    const { attackers } = await readImport(json({ attackers: [{ ...scouts, id: "x", weapons }] }));
    expect(attackers[0].weapons.map(({ name }) => name)).toEqual(["First", "Second"]);
    expect(JSON.stringify(attackers)).not.toMatch(/"(id|attackerId)"/);
  });
});

describe("a file as people save it reads like the clean one", () => {
  const text = JSON.stringify(clean).replace("Launcher", "Lançeur 🎲");
  const withKeys = (change) => Buffer.from(text.replace(/"\w+":/g, change));
  test.each([
    ["UTF-16 from PowerShell", Buffer.from(`\ufeff${text}`, "utf16le")],
    ["big-endian UTF-16", Buffer.from(`\ufeff${text}`, "utf16le").swap16()],
    ["keys in capitals", withKeys((key) => key.toUpperCase())],
    ["keys in lower case", withKeys((key) => key.toLowerCase())],
    ["keys in snake case", withKeys((key) => key.replace(/[A-Z]/g, "_$&").toLowerCase())],
  ])("%s", async (_, bytes) => {
    const wanted = await readImport(Buffer.from(text));
    expect(wanted.attackers[0].weapons[0].name).toBe("Lançeur 🎲");
    expect(await readImport(bytes)).toEqual(wanted);
    expect(await readImport(await zipOf({ "a.json": bytes }))).toEqual(wanted);
  });

  test("but a key given in two spellings is reported", async () => {
    expect(await readWeapon({ AP: 5 })).toBe('weapon "Launcher": Unknown key "AP"');
  });
});

test.each([
  [{ name: "" }, "weapon 1, name: Enter a name"],
  [{ rules: { anti: [{ keyword: "FLY" }] } }, 'weapon "Launcher", rules.anti 1, threshold: '],
  [{ RULES: { Blast: 3 }, rules: undefined }, 'weapon "Launcher", rules.blast: Use true or false'],
])("the reason for %j leads to its place", async (typed, reason) => {
  expect(await readWeapon(typed)).toContain(reason);
});

describe("ZIP files", () => {
  test("JSON in any folder and case is read; a bad entry is named and the rest import", async () => {
    const reading = await readImport(
      await zipOf({
        "army/deep/SCOUTS.JSON": json({ version: 1, attackers: [scouts] }),
        "broken.json": "{",
        "tank.json": json({ version: 1, defenders: [tank] }),
        "__MACOSX/army/._SCOUTS.JSON": "junk",
        "readme.txt": "junk",
      }),
    );
    expect([reading.attackers.length, reading.defenders.length]).toEqual([1, 1]);
    expect(reading.invalid).toMatchObject([
      { name: "broken.json", reason: expect.stringContaining("File could not be read") },
    ]);
  });

  test("an entry whose bytes were changed is reported, not misread", async () => {
    const zip = Buffer.from(await zipOf({ "tank.json": json({ defenders: [tank] }) }, "STORE"));
    zip.write("250", zip.indexOf("150"));
    const { defenders, invalid } = await readImport(zip);
    expect(defenders).toEqual([]);
    expect(invalid).toMatchObject([
      { name: "tank.json", reason: expect.stringContaining("damaged") },
    ]);
  });

  test("a large entry arrives whole across pauses", async () => {
    const padded = JSON.stringify(clean) + " ".repeat(20 * 2 ** 20);
    expect(
      (await readImport(await zipOf({ "big.json": Buffer.from(padded) }))).defenders,
    ).toHaveLength(1);
  });

  // The central directory holds each file's size 24 bytes into its header.
  const stating = async (size, files) => {
    const zip = Buffer.from(await zipOf(files));
    for (let at = 0; (at = zip.indexOf("PK\x01\x02", at + 1)) > 0;) {
      zip.writeUInt32LE(size, at + 24);
    }
    return zip;
  };

  test("one that states sizes past the limits is refused", async () => {
    const files = Object.fromEntries([..."abcdef"].map((name) => [`${name}.json`, "{}"]));
    await expect(readImport(await stating(2 ** 31, files))).rejects.toThrow("a.json unpacks to");
    await expect(readImport(await stating(90 * 2 ** 20, files))).rejects.toThrow("500 MB");
  });

  test("an entry that unpacks past its stated size is damaged", async () => {
    const zip = await stating(100, { "a.json": Buffer.alloc(2 ** 20, " ") });
    expect((await readImport(zip)).invalid[0].reason).toContain("damaged");
  });

  test.each(["{},", "0,"])("millions of %j are refused before they are parsed", async (junk) => {
    const zip = await zipOf({ "a.json": Buffer.from(`{"attackers":[${junk.repeat(7e6)}0]}`) });
    await expect(readImport(zip)).rejects.toThrow("too many records");
  });

  test("one that is too large is not told to become a ZIP", async () => {
    const zip = await zipOf({ "a.json": Buffer.alloc(11 * 2 ** 20) }, "STORE");
    await expect(readImport(zip)).rejects.toThrow(/^The file is larger than 10 MB(?!.*ZIP)/);
  });

  test("one with over 5,000 files, or no JSON, is refused", async () => {
    const many = Object.fromEntries(Array.from({ length: 5_001 }, (_, n) => [`${n}.json`, ""]));
    await expect(readImport(await zipOf(many, "STORE"))).rejects.toThrow("5,000 files");
    await expect(readImport(await zipOf({ "a.txt": "" }))).rejects.toThrow("no .json");
  });
});

test.each([
  ["over 10 MB", Buffer.alloc(10 * 2 ** 20 + 1), "10 MB"],
  ["crowded", Buffer.from(`{"attackers":[${"{},".repeat(3e6)}0]}`), "too many records"],
  ["empty", Buffer.alloc(0), "empty"],
  ["another shape", json({ units: [] }), "not a profile file or a roster"],
  ["a bare list", json([tank]), "not a profile file"],
  ["with a misspelt list", json({ attackers: [], defender: [tank] }), '"defender"'],
  ["a newer version of another shape", json({ version: 2, units: [] }), "version 2"],
  ["Windows-1252", Buffer.from('{"defenders": [{"name": "Élite"}]}', "latin1"), "UTF-8"],
  ["UTF-16 without a byte-order mark", Buffer.from(JSON.stringify(clean), "utf16le"), "UTF-8"],
  ["UTF-32", Buffer.from("fffe00007b0000007d000000", "hex"), "UTF-8"],
])("a file that is %s is refused with the cause", async (_, bytes, cause) => {
  await expect(readImport(bytes)).rejects.toThrow(cause);
});

describe("mangled input is read or refused, and never crashes the reader", () => {
  const survives = async (bytes) => {
    const outcome = await readImport(bytes).catch((error) => error);
    expect(outcome instanceof ImportRefused || Array.isArray(outcome.invalid)).toBe(true);
  };

  test("changed and cut bytes", async () => {
    const files = [fixture("clean.json"), await zipOf({ "a.json": fixture("clean.json") })];
    const edits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 3 });
    const property = fc.asyncProperty(
      fc.constantFrom(...files),
      edits,
      fc.option(fc.nat(1_200), { freq: 2 }),
      (file, changes, length) => {
        const bytes = Uint8Array.from(file);
        for (const [at, byte] of changes) bytes[at % bytes.length] = byte;
        return survives(bytes.subarray(0, length ?? undefined));
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 1_000 });
  });

  test("any value in any place", async () => {
    const awkward = fc.constantFrom({ toString: 1, valueOf: 1 }, [], [[]], null);
    const property = fc.asyncProperty(
      fc.nat(60),
      fc.oneof(fc.jsonValue(), awkward),
      (place, value) => {
        let seen = 0;
        return survives(
          Buffer.from(JSON.stringify(clean, (_, old) => (seen++ === place ? value : old))),
        );
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 1_500 });
  });
});
