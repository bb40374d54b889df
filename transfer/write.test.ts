import { makeAttacker, makeDefender } from "../testing/profiles";
import { readImport } from "./read";
import { writeExport } from "./write";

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

test("an export of several files imports whole", async () => {
  const defenders = Array.from({ length: 5_001 }, (_, n) => makeDefender({ name: `Unit ${n}` }));
  const reading = await readImport(await writeExport({ attackers: [makeAttacker()], defenders }));
  expect([reading.attackers.length, reading.defenders.length]).toEqual([1, 5_001]);
});
