import { abilitySchema } from "../../models/ability";
import { planAttach, planCopyAbility } from "../../models/army";
import { attackerSchema, defenderSchema } from "../../models/profile";
import { nameErrors, suggestChoices } from "./choices";
import { planImport } from "./plan";
import { updateOf } from "./update";

const EMPTY = { attackers: [], defenders: [] };
const LATER = "2030-01-02T00:00:00.000Z";
let ids = 0;
const stamp = { newId: () => `id-${++ids}`, now: "2030-01-01T00:00:00.000Z" };
const gun = { name: "Gun", attacks: 1, skill: 3, strength: 4, ap: 0, damage: 1 };
const ability = (name, more) =>
  abilitySchema.parse({ name, text: `${name} text`, effects: { lethalHits: true }, ...more });

/** Units by name, each with the fields in which it is not a plain squad. */
function roster(name, units, more) {
  const bodies = Object.entries(units).map(([unit, fields]) => ({
    ...{ name: unit, army: name, models: 5, toughness: 4, points: 100 },
    ...fields,
  }));
  return {
    ...{ name, edition: 10, points: null, remarks: [], invalid: [] },
    attackers: bodies.map((body) => attackerSchema.parse({ ...body, weapons: [gun] })),
    defenders: bodies.map(({ abilities, ...body }) =>
      defenderSchema.parse({ ...body, save: 3, woundsPerModel: 2 }),
    ),
    ...more,
  };
}
const plain = (names) => Object.fromEntries([...names].map((name) => [name, {}]));
const fileOf = (...rosters) => ({ ...EMPTY, rosters });

function applied(library, { write, deleteIds = [] }) {
  const gone = new Set([...deleteIds, ...write.map(({ id }) => id)]);
  const all = [...library.attackers, ...library.defenders].filter(({ id }) => !gone.has(id));
  all.push(...write);
  return { attackers: all.filter((p) => p.weapons), defenders: all.filter((p) => !p.weapons) };
}
function imported(library, list, armies = [{ name: list.name, updates: true }]) {
  const plan = planImport(fileOf(list), { armies, onDuplicate: "skip" }, library, stamp);
  return applied(library, plan);
}
const unit = (library, name) => library.attackers.find((each) => each.name === name);
const edited = (library, name, fields) =>
  applied(library, { write: [{ ...unit(library, name), ...fields, updatedAt: LATER }] });
const attached = (library, leader, host) =>
  applied(
    library,
    planAttach(library, unit(library, leader).id, host && unit(library, host).id, LATER),
  );
const switches = (library, name) =>
  Object.fromEntries(unit(library, name).abilities.map((each) => [each.name, each.enabled]));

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
    const looped = imported(attached(first, "A", "C"), led({ C: { leads: "A" } }));
    expect([unit(looped, "A").leads, unit(looped, "C").leads]).toEqual(["C", null]);
  });

  test("keeps switches, added effects and army-wide copies, which new units get too", () => {
    const printed = [ability("Fury"), ability("Unread", { effects: {} })];
    let library = imported(EMPTY, roster("Mine", { A: { abilities: printed }, B: {} }));
    const chosen = [
      ability("Fury", { enabled: false }),
      ability("Unread", { effects: { hitMod: 1 } }),
      ability("Own", { text: "" }),
    ];
    library = edited(library, "A", { abilities: chosen });
    library = applied(
      library,
      planCopyAbility(library, "Mine", "attacker", ability("Oath"), LATER),
    );
    const list = roster("Mine", { A: { abilities: printed, points: 90 }, B: {}, C: {} });
    expect(updateOf(list, library).changed).toEqual([{ name: "A", what: ["100 → 90 pts"] }]);
    library = imported(library, list);
    expect(unit(library, "A").abilities).toEqual([...chosen, ability("Oath")]);
    expect([switches(library, "B"), switches(library, "C")]).toEqual([
      { Oath: true },
      { Oath: true },
    ]);
  });

  test("stops counting an enhancement that the list has dropped", () => {
    const first = imported(EMPTY, roster("Mine", { A: { abilities: [ability("Relic")] } }));
    const list = roster("Mine", { A: { points: 80 } });
    expect(switches(imported(first, list), "A")).toEqual({});
    const touched = edited(first, "A", { tags: ["Warlord"] });
    expect(switches(imported(touched, list), "A")).toEqual({ Relic: false });
    expect(updateOf(list, touched).remarks[0].text).toContain("Relic is not in this list");
  });

  test("keeps a stored unit that the file now gets wrong", () => {
    const library = imported(EMPTY, roster("Mine", plain("AB")));
    const list = roster("Mine", plain("A"), { invalid: [{ name: "B", reason: "No stats" }] });
    expect(unit(imported(library, list), "B")).toEqual(unit(library, "B"));
  });
});
