import { armyRuleSchema } from "../../models/army/armyRule";
import {
  EMPTY,
  ability,
  applied,
  attached,
  edited,
  imported,
  plain,
  roster,
  switches,
  unit,
} from "../../testing/updates";
import { describeRules, updateOf } from "./update";

const rule = (name, more) =>
  armyRuleSchema.parse({ name, text: `${name} text`, attacker: [ability(name)], ...more });
const listOf = (rules, units = plain("AB"), more) => roster("Mine", units, { rules, ...more });
const rulesIn = (library) => library.armyRecords[0].rules;
const withRules = (library, rules) =>
  applied(library, { armyRecords: [{ ...library.armyRecords[0], rules }] });
const off = (name) => rule(name, { attacker: [ability(name, { enabled: false })] });

test("an old detachment's rule goes, and the player's rules and edits stay", () => {
  const first = listOf([rule("Oath"), rule("Old")]);
  expect(describeRules(updateOf(first, EMPTY).rules, false)).toBe("Oath, Old");
  const oath = rule("Oath", { units: ["INFANTRY"] });
  const library = withRules(imported(EMPTY, first), [oath, off("Old"), rule("Own")]);
  const next = listOf([rule("New"), rule("Oath", { text: "Reworded" })]);
  expect(describeRules(updateOf(next, library).rules, true)).toBe(
    "New: New. Changed: Oath. Gone: Old.",
  );
  const after = imported(library, next);
  expect(rulesIn(after)).toEqual([
    { ...oath, text: "Reworded", attacker: [ability("Oath", { text: "" })] },
    rule("Own"),
    rule("New"),
  ]);
  expect(rulesIn(imported(after, next))).toEqual(rulesIn(after));
});

test("a deleted rule stays away, and an edited one that the list drops is off until ticked", () => {
  const first = imported(EMPTY, listOf([rule("Oath"), rule("Old")]));
  const library = withRules(first, [rule("Old", { units: ["FLY"] })]);
  const next = listOf([rule("Oath")]);
  expect(rulesIn(imported(library, next))).toEqual([{ ...off("Old"), units: ["FLY"] }]);
  const ticked = updateOf(next, library).offers.map(({ id }) => id);
  expect(updateOf(next, library, { ticked }).record.rules).toEqual([]);
});

test("a bearer follows the unit that it is, and takes its rule along when it goes", () => {
  const [big, small] = [10, 5].map((models) => ({ models, fileId: `${models}` }));
  const library = imported(
    EMPTY,
    listOf([rule("Aura", { bearer: "Mob (2)" })], { Mob: big, "Mob (2)": small }),
  );
  const alone = imported(library, listOf([rule("Aura", { bearer: "Mob" })], { Mob: small }));
  expect(rulesIn(alone)).toEqual([rule("Aura", { bearer: "Mob (2)" })]);
  expect(JSON.stringify(imported(library, listOf([], { Mob: big })))).not.toContain("Aura");
});

test("a new text that is not understood keeps the effects, at each update", () => {
  const first = listOf([rule("Oath")], { A: { abilities: [ability("Fury")] } });
  const next = listOf([rule("Oath", { text: "Vague", attacker: [] })], {
    A: { abilities: [ability("Fury", { text: "Vaguer", effects: {}, enabled: false })] },
  });
  const library = imported(EMPTY, first);
  expect(updateOf(next, library).remarks[0].text).toContain("keeps its effects");
  const after = imported(imported(library, next), next);
  expect(unit(after, "A").abilities).toEqual([ability("Fury", { text: "Vaguer" })]);
  expect(rulesIn(after)).toMatchObject([
    { text: "Vague", attacker: [{ effects: { lethalHits: true } }] },
  ]);
});

test("an earlier version's copies give way to the rule, also on edited units", () => {
  const abilities = [ability("Oath"), ability("Oath (2)", { text: "Oath text" })];
  let library = imported(EMPTY, listOf([], { A: { abilities }, B: { abilities } }));
  library = edited(edited(library, "A", { notes: "a" }), "B", { notes: "b" });
  const after = imported({ ...library, armyRecords: [] }, listOf([rule("Oath")]));
  expect([switches(after, "A"), switches(after, "B"), rulesIn(after)]).toEqual([
    {},
    {},
    [rule("Oath")],
  ]);
});

test("the preview asks about leaders until they are placed, and makes no loop", () => {
  const list = listOf([], plain("ABXY"), { mayLead: { X: ["A", "B", "Y"], Y: ["B", "X"] } });
  const asked = (library, leads) =>
    updateOf(list, library, { leads }).leaders.map(({ name, squads }) =>
      [name, ...squads.map((each) => each.name)].join(""),
    );
  expect(asked(EMPTY)).toEqual(["XABY", "YBX"]);
  expect(asked(EMPTY, { X: "Y", Y: "X" })).toEqual(["XABY", "YB"]);
  const library = imported(EMPTY, list, [{ name: "Mine", leads: { X: "B" } }]);
  expect(asked(library)).toEqual(["YBX"]);
  expect(asked(attached(library, "Y", "A"))).toEqual([]);
  expect(unit(imported(library, list), "X").leads).toBe("B");
});
