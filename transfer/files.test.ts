import JSZip from "jszip";
import { readFileSync } from "node:fs";
import { stamp } from "../testing/profiles";
import { rosterFile } from "../testing/rosterFile";
import { suggestChoices } from "./armies/choices";
import { planImport } from "./armies/plan";
import { readImport } from "./read";
import { writeExport } from "./write";

const EMPTY = { attackers: [], defenders: [] };
const list = (title) =>
  rosterFile(title, ["Wardens", { name: "Marshal", leads: "Wardens" }], 11).buffer;
const OTHER_GAME =
  '<?xml version="1.0"?><roster gameSystemId="x" gameSystemName="Sea Battles"></roster>';
const clean = readFileSync("fixtures/import/clean.json");

function zipOf(files) {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(files)) zip.file(name, content);
  return zip.generateAsync({ type: "nodebuffer", compression: "DEFLATE" });
}
const read = async (files) => readImport(await zipOf(files));

test("a ZIP gives its rosters under any name, its profiles, and what could not be read", async () => {
  const { rosters, attackers, invalid, skipped } = await read({
    "a.json": list("A"),
    "b.rosz": await zipOf({ "any name": list("B") }),
    "c.txt": Buffer.from(`\ufeff${list("C")}`, "utf16le"),
    "d.json": await zipOf({ "d.ros": list("D") }),
    "e.bin": await zipOf({ "e.ros": list("E"), "settings.json": "{}" }),
    "profiles.json": clean,
    "ships.rosz": await zipOf({ "ships.ros": OTHER_GAME }),
    "deep.rosz": await zipOf({ "deeper.zip": await zipOf({ "f.ros": list("F") }) }),
    "deepest.zip": await zipOf({
      "b.zip": await zipOf({ "c.zip": await zipOf({ "g.ros": list("G") }) }),
    }),
    "notes.txt": "Bring dice",
    "photo.jpg": Buffer.of(0xff, 0xd8, 0xff),
    "letter.docx": await zipOf({ "document.xml": "<document/>" }),
  });
  expect(rosters.map(({ name }) => name)).toEqual([..."ABCDEF"]);
  expect(attackers).toHaveLength(1);
  expect(invalid.map(({ name, reason }) => [name, reason])).toEqual([
    ["e.bin/settings.json", expect.stringContaining("not a profile file")],
    ["ships.rosz/ships.ros", expect.stringContaining("Sea Battles")],
  ]);
  expect(skipped.map(({ name }) => name)).toEqual([
    "deepest.zip",
    "notes.txt",
    "photo.jpg",
    "letter.docx",
  ]);
});

test.each([
  ["profiles.json.txt", async () => clean],
  ["backup.zip", async () => writeExport(await readImport(clean))],
])("%s beside a roster is read", async (name, content) => {
  const file = await read({ "a.json": list("A"), [name]: await content() });
  expect([file.rosters.length, file.attackers.length, file.skipped]).toEqual([1, 1, []]);
});

test("a compression that can't be unpacked is not called damage", async () => {
  const zip = await zipOf({ "a.json": clean });
  const BZIP2 = 12;
  zip.writeUInt16LE(BZIP2, zip.indexOf("PK\x01\x02") + 10);
  await expect(readImport(zip)).rejects.toThrow("a compression that the app can’t unpack");
});

test("a ZIP of nothing but refused rosters is refused with their causes", async () => {
  await expect(read({ "ships.ros": OTHER_GAME })).rejects.toThrow("Sea Battles");
  await expect(read({ "a.ros": OTHER_GAME, "b.rosz": "PK" })).rejects.toThrow(
    /a\.ros: .*Sea Battles[^]*b\.rosz: .*damaged/,
  );
});

test("a text list is told how to export", async () => {
  const text =
    "Patrol (500 points)\n\nWardens (100 points)\nMarshal (80 points)\nScouts (70 points)";
  await expect(readImport(Buffer.from(text))).rejects.toThrow("New Recruit");
});

test("the limits hold for rosters, and across the ZIPs within a ZIP", async () => {
  const many = (count, content) =>
    Object.fromEntries(Array.from({ length: count }, (_, n) => [`${n}.ros`, content]));
  await expect(read(many(101, list("A")))).rejects.toThrow("100 rosters");
  const padded = Buffer.concat([list("A"), Buffer.alloc(10 * 2 ** 20, " ")]);
  await expect(read({ "a.ros": padded })).rejects.toThrow("more than 10 MB");
  const inner = await zipOf(many(2_600, ""));
  await expect(read({ "a.rosz": inner, "b.rosz": inner })).rejects.toThrow("5,000 files");
});

test("a roster survives export and import, and then is the same list", async () => {
  const stored = async (bytes) => {
    const file = await readImport(bytes);
    const armies = suggestChoices(file, EMPTY);
    const { write } = planImport(file, { armies, onDuplicate: "skip" }, EMPTY, stamp);
    return {
      attackers: write.filter((p) => p.weapons),
      defenders: write.filter((p) => !p.weapons),
    };
  };
  const file = await readImport(list("New Roster"));
  const library = await stored(await writeExport(await stored(list("New Roster"))));
  const withoutDates = (drafts) => drafts.map(({ createdAt, updatedAt, ...rest }) => rest);
  const again = await readImport(await writeExport(library));
  expect(withoutDates(again.attackers)).toEqual(withoutDates(file.rosters[0].attackers));
  expect(withoutDates(again.defenders)).toEqual(withoutDates(file.rosters[0].defenders));
  expect(suggestChoices(file, library)[0].updates).toBe(true);
});
