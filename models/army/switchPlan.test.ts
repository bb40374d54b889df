import { makeLibrary, makePart } from "../../testing/army";
import { planSwitch } from "./switchPlan";

test("a switch serves both roles, and a picked option takes the place of another", () => {
  const option = (fact, enabled, effects) => ({
    name: "Stance",
    pick: "Stance",
    fact,
    enabled,
    effects,
  });
  const squad = makePart("Squad", {
    attack: {
      abilities: [
        option("Fury", true, { hitMod: 1 }),
        option("Guard", false, { apMod: 1 }),
        { name: "Drill", effects: { woundMod: 1 } },
      ],
    },
    defence: { abilities: [option("Guard", false, { fnp: 5 })] },
  });
  const flipping = (index) =>
    planSwitch(makeLibrary(squad), squad[0].id, index, "now").write.map(({ abilities }) =>
      abilities.map(({ enabled }) => enabled),
    );
  expect(flipping(1)).toEqual([[false, true, true], [true]]);
  expect(flipping(2)).toEqual([[true, false, false]]);
});
