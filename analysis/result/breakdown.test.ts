import { modifiersIn } from "../../models/modifiers";
import { makeUnit, makePart, makeLeader } from "../../testing/army";
import { makeDetail } from "../../testing/detail";
import { assumedForAll, targetLines } from "./breakdown";

test("the summary names modifiers by their origin, and a stat line by its own profile", () => {
  const defence = { abilities: [{ name: "Stealth", effects: { stealth: true } }] };
  const unit = makeUnit(makePart("Bow + Arrow", { defence }));
  const summary = (overlay) => assumedForAll(makeDetail([unit], { unit, overlay })).slice(2);
  expect(summary({})).toEqual([]);
  expect(summary({ modifiers: { defender: modifiersIn(["stealth:true"]) } })).toEqual(["Stealth"]);
  const led = makeUnit(makePart("Bow + Arrow"), makeLeader("Arrow", { leads: "Bow + Arrow" }));
  expect(targetLines(makeDetail([unit], { unit: led }))[0]).toMatch(/^Bow \+ Arrow: /);
});
