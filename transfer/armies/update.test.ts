import { planDelete, planRenameArmy, planSave } from "../../models/army";
import { groupSchema } from "../../models/profile";
import {
  EMPTY,
  LATER,
  ability,
  applied,
  attached,
  edited,
  fileOf,
  imported,
  plain,
  roster,
  stamp,
  switches,
  unit,
} from "../../testing/updates";
import { nameErrors, suggestChoices } from "./choices";
import { planImport } from "./plan";
import { updateOf } from "./update";

describe("which army a roster becomes", () => {
  test.each([
    ["the same list", "Raiders", "ABCD", "Raiders", true],
    ["one unit swapped", "Raiders", "ABCE", "Raiders", true],
    ["another list with its title", "raiders", "ABXY", "raiders (2)", false],
    ["the same units under another title", "Variant", "ABCD", "Variant", false],
    ["a numbered variant", "Raiders (2)", "ABCE", "Raiders (2)", false],
    ["an untitled list, unchanged", "New Roster", "KLMN", "New Roster", true],
    ["an untitled list with one unit swapped", "New Roster", "KLMO", "New Roster (2)", false],
  ])("%s", (_, title, units, name, updates) => {
    const library = [roster("Raiders", plain("ABCD")), roster("New Roster", plain("KLMN"))].reduce(
      (before, list) => imported(before, list),
      EMPTY,
    );
    const [choice] = suggestChoices(fileOf(roster(title, plain(units))), library);
    expect(choice).toMatchObject({ name, updates, likeArmy: expect.any(String) });
  });

  test.each([20, 56, 57, 59, 60])("a title of %i characters finds its army again", (length) => {
    const title = "The long march ".repeat(4).slice(0, length - 1) + "s";
    const again = (library, units) =>
      suggestChoices(fileOf(roster(title, plain(units))), library)[0];
    const one = imported(EMPTY, roster(title, plain("ABCD")));
    expect(again(one, "ABCDE")).toMatchObject({ name: title, updates: true });
    const { name } = again(one, "KLMN");
    expect(name).toMatch(/ \(2\)$/);
    const two = imported(one, roster(name, plain("KLMN")));
    expect(again(two, "KLMNO")).toMatchObject({ name, updates: true });
    expect(again(two, "ABCDE")).toMatchObject({ name: title, updates: true });
  });

  test("a faction's name is no sign of the same list", () => {
    const list = roster("Raiders", plain("ABCE"));
    list.defenders[0].keywords = ["RAIDERS"];
    const library = imported(EMPTY, roster("Raiders", plain("ABCD")));
    expect(suggestChoices(fileOf(list), library)[0].updates).toBe(false);
  });

  test("namesakes in one ZIP are numbered, and each finds its own army again", () => {
    const file = fileOf(roster("New Roster", plain("AB")), roster("New Roster", plain("XY")));
    const armies = suggestChoices(file, EMPTY);
    expect(armies.map(({ name }) => name)).toEqual(["New Roster", "New Roster (2)"]);
    const library = applied(EMPTY, planImport(file, { armies }, EMPTY, stamp));
    expect(suggestChoices(fileOf(...file.rosters.reverse()), library)).toMatchObject([
      { name: "New Roster (2)", updates: true },
      { name: "New Roster", updates: true },
    ]);
  });

  test("a name must be free, also of a profile file's armies, and still be so when saved", () => {
    const list = roster("Raiders", plain("A"));
    const library = imported(EMPTY, list);
    const choices = [" ", "RAIDERS ", "Twin", "twin", "Filed", "x".repeat(61), "Free"];
    const errors = nameErrors(
      choices.map((name) => ({ name, updates: false })),
      roster("Filed", plain("A")),
      library,
    );
    expect(errors.map(Boolean)).toEqual([true, true, true, true, true, true, false]);
    expect(() => imported(library, list, [{ name: "Raiders", updates: false }])).toThrow("army");
  });
});

describe("an update", () => {
  test("says what is new, changed and gone, and keeps ids and other armies", () => {
    const others = imported(EMPTY, roster("Theirs", plain("C")));
    const before = imported(others, roster("Mine", plain("ABC")));
    const list = roster("Mine", { A: {}, B: { points: 120, models: 6 }, D: {} });
    expect(updateOf(list, before)).toMatchObject({
      added: ["D"],
      changed: [{ name: "B", what: ["models", "100 → 120 pts"] }],
      gone: ["C"],
    });
    const after = imported(before, list);
    expect(unit(after, "A")).toEqual(unit(before, "A"));
    expect(unit(after, "B")).toEqual({ ...unit(before, "B"), points: 120, models: 6 });
    expect(after.defenders.map(({ army, name }) => `${army} ${name}`).sort()).toEqual([
      "Mine A",
      "Mine B",
      "Mine D",
      "Theirs C",
    ]);
  });

  test("keeps attachments, tags and notes, until the led unit goes", () => {
    let library = attached(imported(EMPTY, roster("Mine", plain("ABC"))), "A", "B");
    library = edited(library, "A", { tags: ["Warlord"], notes: "Hide him" });
    library = imported(library, roster("Mine", plain("AB")));
    expect(unit(library, "A")).toMatchObject({ leads: "B", tags: ["Warlord"], notes: "Hide him" });
    expect(unit(imported(library, roster("Mine", plain("AC"))), "A").leads).toBeNull();
  });

  test("follows the list's attachments unless the player chose, and makes no loop", () => {
    const led = (links) => roster("Mine", { ...plain("ABC"), ...links }, { edition: 11 });
    const first = imported(EMPTY, led({ A: { leads: "B" } }));
    const moved = imported(first, led({ A: { leads: "C" } }));
    expect(unit(moved, "A").leads).toBe("C");
    expect(unit(imported(moved, led({})), "A").leads).toBeNull();

    const detached = attached(first, "A", null);
    expect(unit(imported(detached, led({ A: { leads: "B" } })), "A").leads).toBeNull();
    expect(updateOf(led({ A: { leads: "B" } }), detached).remarks[0].text).toContain("leads B");
    const looped = imported(
      attached(first, "A", "C"),
      led({ A: { leads: "B" }, C: { leads: "A" } }),
    );
    expect([unit(looped, "A").leads, unit(looped, "C").leads]).toEqual(["C", null]);
  });

  test("keeps switches, added effects and added abilities", () => {
    const printed = [ability("Fury"), ability("Unread", { effects: {} })];
    let library = imported(EMPTY, roster("Mine", { A: { abilities: printed }, B: {} }));
    const chosen = [
      ability("Fury", { enabled: false }),
      ability("Unread", { effects: { hitMod: 1 } }),
      ability("Own", { text: "" }),
    ];
    library = edited(library, "A", { abilities: chosen });
    const list = roster("Mine", { A: { abilities: printed, points: 90 }, B: {}, C: {} });
    expect(updateOf(list, library).changed).toEqual([{ name: "A", what: ["100 → 90 pts"] }]);
    library = imported(library, list);
    expect(unit(library, "A").abilities).toEqual(chosen);
  });

  test("stops counting an enhancement that the list has dropped", () => {
    const first = imported(EMPTY, roster("Mine", { A: { abilities: [ability("Relic")] } }));
    const list = roster("Mine", { A: { points: 80 } });
    expect(switches(imported(first, list), "A")).toEqual({});
    const touched = edited(first, "A", { tags: ["Warlord"] });
    expect(switches(imported(touched, list), "A")).toEqual({});
    expect(updateOf(list, touched).changed[0].what).toContain("abilities (drops Relic)");
  });

  test("keeps a stored unit that the file now gets wrong", () => {
    const library = imported(EMPTY, roster("Mine", plain("AB")));
    const list = { ...roster("Mine", plain("A")), units: roster("Mine", plain("AB")).units };
    expect(unit(imported(library, list), "B")).toEqual(unit(library, "B"));
  });
});

const titles = (list, library) => updateOf(list, library).offers.map(({ title }) => title);
const withTicks = (library, list) => {
  const ticked = updateOf(list, library).offers.map(({ id }) => id);
  return imported(library, list, [{ name: list.name, updates: true, ticked }]);
};
const renamed = (library, name, to) =>
  applied(
    library,
    planSave(library, { ...unit(library, name), name: to, updatedAt: LATER }, LATER),
  );
const names = (library) => library.attackers.map(({ name }) => name);
const unrecorded = (library) => ({ ...library, armyRecords: [] });

describe.each([
  ["the file's ids", true, (library) => library],
  ["content", false, (library) => library],
  ["content, with no record", true, unrecorded],
])("namesakes are known by %s", (_, hasIds, stored) => {
  const [big, small] = [10, 5].map((models) => ({ models, fileId: hasIds ? `${models}` : "" }));
  let library = imported(EMPTY, roster("Mine", { Mob: big, "Mob (2)": small, X: {}, Y: {} }));
  library = attached(attached(library, "X", "Mob"), "Y", "Mob (2)");
  library = stored(edited(library, "Mob (2)", { notes: "Hold back" }));

  test("when the first is dropped", () => {
    const after = withTicks(library, roster("Mine", { Mob: small, X: {}, Y: {} }));
    expect(after.attackers).toEqual([
      unit(library, "Mob (2)"),
      { ...unit(library, "X"), leads: null },
      unit(library, "Y"),
    ]);
  });

  test("when they change places", () => {
    const list = roster("Mine", { Mob: small, "Mob (2)": big, X: {}, Y: {} });
    expect(updateOf(list, library)).toMatchObject({ write: [], deleteIds: [], offers: [] });
  });
});

describe("the player's work", () => {
  const list = roster("Mine", { A: { abilities: [ability("Fury")] }, B: {} });
  const first = imported(EMPTY, list);

  test.each([(library) => library, unrecorded])("a renamed unit stays itself", (stored) => {
    const library = stored(renamed(first, "A", "Aces"));
    expect(imported(imported(library, list), list).attackers).toEqual(library.attackers);
    const without = roster("Mine", plain("B"));
    const kept = imported(imported(imported(library, list), without), without);
    expect([names(kept), titles(without, kept)]).toEqual([["Aces", "B"], ["Delete Aces"]]);
    expect(names(withTicks(kept, without))).toEqual(["B"]);
  });

  test("a deleted unit stays away, unnamed, until it is ticked", () => {
    const ids = [first.attackers[0].id, first.defenders[0].id];
    const library = imported(applied(first, planDelete(first, ids, LATER)), list);
    expect(JSON.stringify(library)).not.toMatch(/"A"|Fury/);
    expect(titles(list, library)).toEqual(["Bring back A"]);
    expect(names(withTicks(library, list))).toEqual(["A", "B"]);
  });

  test("a renamed ability comes once, with its switch", () => {
    const library = edited(first, "A", { abilities: [ability("Fury", { enabled: false })] });
    const next = roster("Mine", {
      A: { abilities: [{ ...ability("Fury"), name: "Rage" }] },
      B: {},
    });
    expect(switches(imported(library, next), "A")).toEqual({ Rage: false });
    const own = edited(first, "A", { abilities: [{ ...ability("Fury"), name: "Mine" }] });
    expect(switches(imported(own, list), "A")).toEqual({ Mine: true });
    const dropped = roster("Mine", plain("AB"));
    expect(switches(imported(own, dropped), "A")).toEqual({ Mine: false });
    expect(switches(withTicks(own, dropped), "A")).toEqual({});
  });

  test("an added stat line stays when the list changes the unit", () => {
    const line = { name: "Boss", models: 1, toughness: 5, save: 2, woundsPerModel: 4 };
    const groups = [groupSchema.parse(line)];
    const library = applied(first, { write: [{ ...first.defenders[1], groups }] });
    const after = imported(library, roster("Mine", { A: {}, B: { points: 90 } }));
    expect(after.defenders[1]).toEqual({ ...library.defenders[1], points: 90 });
  });

  test("where both changed one value, the preview says that the list's wins", () => {
    const library = edited(first, "B", { points: 1, models: 2 });
    const next = roster("Mine", { A: {}, B: { points: 90 } });
    expect(unit(imported(library, next), "B")).toMatchObject({ points: 90, models: 2 });
    expect(updateOf(next, library).remarks).toEqual([
      { unit: "B", text: "The list’s change replaces yours: points." },
    ]);
  });

  test("without a record, an edited unit is the player's until it is ticked", () => {
    const library = unrecorded(edited(first, "B", { points: 1, notes: "Mine" }));
    expect(unit(imported(library, list), "B").points).toBe(1);
    expect(unit(withTicks(library, list), "B")).toMatchObject({ points: 100, notes: "Mine" });
  });

  test.each([(library) => library, unrecorded])("another detachment's rule goes", (stored) => {
    const under = (rule) =>
      roster("Mine", { A: { abilities: [ability(rule)] }, B: { abilities: [ability(rule)] } });
    const library = stored(attached(imported(EMPTY, under("Old")), "A", "B"));
    expect(switches(imported(library, under("New")), "A")).toEqual({ New: true });
  });

  test("a renamed army's leaders still follow an 11th-edition list", () => {
    const led = (name, leads) => roster(name, { A: { leads }, B: {} }, { edition: 11 });
    const before = imported(EMPTY, led("Mine", "B"));
    const library = applied(before, planRenameArmy(before, "Mine", "Ours", LATER));
    expect(unit(imported(library, led("Ours", null)), "A").leads).toBeNull();
  });
});
