import JSZip from "jszip";
import { readFileSync } from "node:fs";
import { mulberry32 } from "../engine";
import { makeAttacker, makeDefender } from "../testing/profiles";
import { readImport } from "./read";
import { writeExport, writeExports } from "./write";

test.each(["", " "])(
  "emoji survive at every position of a large export (offset %j)",
  async (pad) => {
    const notes = pad + "🎲".repeat(4_999);
    const attackers = ["A", "B", "C", "D"].map((name) => makeAttacker([{}], { name, notes }));
    const reading = await readImport(await writeExport({ attackers, defenders: [] }));
    expect(reading.attackers.map((attacker) => attacker.notes === notes)).toEqual([
      true,
      true,
      true,
      true,
    ]);
  },
);

const fiveWeapons = makeAttacker([{}, {}, {}, {}, {}]);
const units = (count) =>
  Array.from({ length: count }, (_, n) => ({ ...fiveWeapons, name: `Unit ${n}` }));

test("a large export imports whole, and so does each of its files", async () => {
  const bytes = await writeExport({ attackers: units(4_000), defenders: [makeDefender()] });
  const { attackers, defenders, invalid } = await readImport(bytes);
  expect([attackers.length, defenders.length, invalid]).toEqual([4_000, 1, []]);

  const parts = Object.values((await JSZip.loadAsync(bytes)).files);
  const counts = [];
  for (const part of parts)
    counts.push((await readImport(await part.async("uint8array"))).attackers.length);
  expect(counts.length).toBeGreaterThan(1);
  expect(counts.reduce((sum, count) => sum + count)).toBe(4_000);
});

test("a library too large for one ZIP comes as several, which import whole", async () => {
  const rng = mulberry32(1);
  const noise = () =>
    String.fromCharCode(...Array.from({ length: 10_000 }, () => 0x4e00 + rng() * 20_000));
  const attackers = units(500).map((unit, n) => ({
    ...unit,
    notes: noise(),
    leads: n ? null : "Unit 499",
  }));
  const zips = await writeExports({ attackers, defenders: [makeDefender()] });
  const readings = await Promise.all(zips.map((bytes) => readImport(bytes)));
  expect(readings.map(({ defenders }) => defenders.length)).toEqual([0, 1]);
  const texts = (list) => list.map(({ name, leads, notes }) => name + leads + notes).join();
  expect(texts(readings.flatMap((each) => each.attackers)) === texts(attackers)).toBe(true);
});

test("25,000 five-weapon units import as version 1.0 exported them, in parts past 10 MB", async () => {
  const released = await JSZip.loadAsync(readFileSync("fixtures/released/v1/export.zip"));
  const [attacker] = JSON.parse(await released.file("profiles.json").async("string")).attackers;
  const weapons = Array(5).fill(attacker.weapons[0]);
  const zip = new JSZip();
  for (let part = 0; part < 5; part++) {
    const attackers = Array.from({ length: 5_000 }, (_, n) => ({
      ...attacker,
      weapons,
      name: `${part}-${n}`,
    }));
    const bytes = Buffer.from(JSON.stringify({ version: 1, attackers, defenders: [] }));
    expect(bytes.length).toBeGreaterThan(10 * 2 ** 20);
    zip.file(`profiles-${part}.json`, bytes);
  }
  const reading = await readImport(
    await zip.generateAsync({ type: "uint8array", compression: "DEFLATE" }),
  );
  expect([reading.attackers.length, reading.invalid]).toEqual([25_000, []]);
});

test("an export lets timers run and reports its progress, also while it compresses", async () => {
  let now = 0;
  const clock = jest.spyOn(Date, "now").mockImplementation(() => (now += 60));
  const timer = jest.spyOn(globalThis, "setTimeout");
  const shares = [];
  await writeExport({ attackers: units(100), defenders: [] }, (share) => shares.push(share));
  expect(timer).toHaveBeenCalledTimes(shares.length);
  [clock, timer].forEach((spy) => spy.mockRestore());
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(shares[0]).toBeLessThan(0.1);
  expect(shares.at(-1)).toBeGreaterThan(0.5);
});

test("extra files are packed as they are, and import passes over them", async () => {
  const extra = { name: "notes.txt", text: "Kept 🎲" };
  const bytes = await writeExport({ attackers: [], defenders: [makeDefender()] }, undefined, [
    extra,
  ]);
  expect(await (await JSZip.loadAsync(bytes)).file(extra.name).async("string")).toBe(extra.text);
  expect(await readImport(bytes)).toMatchObject({ defenders: [{ name: "Horde" }], invalid: [] });
});
