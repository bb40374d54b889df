import { describeEffects } from "../../../analysis/armyRules";
import { byRole } from "../../../models/army/ruleParts";
import { readOwnRule } from "./readOwnRule";

const ATTACK = "Each time a model in your unit makes an attack,";

test.each([
  [
    "Lethal Hits, +1 to wound in melee",
    ["Attacking: Lethal Hits", "Attacking: +1 to wound · melee"],
  ],
  ["+1 to hit, -1 to hit", ["Attacking: +1 to hit", "Defending: -1 to enemy hit rolls"]],
  ["If it charged, +1 to wound", ["Attacking: +1 to wound · after a charge"]],
  ["Lance", ["Attacking: +1 to wound · after a charge"]],
  [`${ATTACK} add 1 to the Hit roll.`, ["Attacking: +1 to hit"]],
])("%s is read whole, and starts off on a chip of its own", (text, lines) => {
  const { parts, note } = readOwnRule("Go", text);
  expect(describeEffects(byRole(parts, "Go")).split("\n")).toEqual(lines);
  expect(note).toBe("");
  for (const part of parts)
    expect(part).toMatchObject({ enabled: false, switch: "unit", fact: null });
});

test("what a list has beside effects is named", () => {
  expect(readOwnRule("Go", "Lethal Hits, a song").note).toBe("Not counted: a song.");
});

test("a stratagem's further condition shares no switch with other rules or units", () => {
  const text = `${ATTACK} re-roll a Hit roll of 1. If the target is within range of an objective marker, you can re-roll the Hit roll instead.`;
  expect(readOwnRule("Go", text).parts).toMatchObject([
    { switch: "unit", fact: null },
    { switch: "pair", fact: expect.stringMatching(/^Go: /) },
  ]);
});
