import { armyRuleSchema } from "./armyRule";
import { byRole, partsOfRule } from "./ruleParts";

test("an edit keeps a rule's drawbacks, options and uncounted rest as they were", () => {
  const { attacker, defender, ...rest } = armyRuleSchema.parse({
    name: "Rage",
    attacker: [
      { name: "Rage", effects: { hitMod: -1 }, enabled: false, fact: "Wild", pick: "Rage" },
      { name: "Rage: the rest", enabled: false },
    ],
    defender: [{ name: "Rage", effects: { fnp: 5 }, switch: "army", against: "INFANTRY" }],
  });
  const parts = partsOfRule({ ...rest, attacker, defender });
  expect(byRole(parts, "Rage")).toEqual({ attacker, defender });
  const taught = byRole(
    [
      { ...parts[1], effects: { invuln: 4 } },
      { ...parts[0], effects: {} },
    ],
    "Ire",
  );
  expect(taught).toMatchObject({
    attacker: [],
    defender: [{ name: "Ire", effects: { invuln: 4 } }],
  });
});
