import { readFileSync } from "node:fs";
import { isAttacker } from "../../models/profile";
import { readImport } from "../read";
import { writeExport } from "../write";
import { suggestChoices } from "./choices";
import { planImport } from "./plan";

const EMPTY = { attackers: [], defenders: [] };

test.each(["harbour-watch-10e.json", "mire-brood-11e.ros"])(
  "%s survives export and import",
  async (name) => {
    const file = await readImport(readFileSync(`fixtures/rosters/${name}`));
    let ids = 0;
    const stamp = { newId: () => `id-${ids++}`, now: "2026-01-01T00:00:00.000Z" };
    const choices = { armies: suggestChoices(file, EMPTY), onDuplicate: "skip" };
    const { write } = planImport(file, choices, EMPTY, stamp);
    const exported = await writeExport({
      attackers: write.filter(isAttacker),
      defenders: write.filter((profile) => !isAttacker(profile)),
    });
    const dated = (draft) => ({ ...draft, createdAt: stamp.now, updatedAt: stamp.now });
    const [{ attackers, defenders }] = file.rosters;
    expect(await readImport(exported)).toMatchObject({
      attackers: attackers.map(dated),
      defenders: defenders.map(dated),
      invalid: [],
    });
  },
);
