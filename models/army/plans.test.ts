import { planAttach, planDelete, planDeleteArmy, planRenameArmy, planSave, unitsOf } from ".";
import { makeLeader, makeLibrary, makePart } from "../../testing/army";

const NOW = "2027-02-01T00:00:00.000Z";
const [squad, captain, guns] = [makePart("Squad"), makeLeader("Captain"), makePart("Guns")];
const blue = makePart("Squad", { army: "Blue" });
const library = makeLibrary(squad, captain, guns, blue);
const ids = (profiles) => profiles.map(({ id }) => id);

function after({ write, deleteIds }, before = library) {
  const gone = [...ids(write), ...deleteIds];
  const kept = [...before.attackers, ...before.defenders].filter(({ id }) => !gone.includes(id));
  return makeLibrary(kept, write);
}

function listed(plan, before) {
  const { attackers, defenders } = unitsOf(after(plan, before));
  return [attackers, defenders].map((list) =>
    list
      .filter(({ army }) => army !== "Blue")
      .map(({ name }) => name)
      .sort()
      .join(", "),
  );
}
const inBoth = (text) => [text, text];

test("a rename reaches both roles and the leaders of that army", () => {
  const plan = planSave(library, { ...squad[1], updatedAt: NOW, name: "Guard" }, NOW);
  expect(listed(plan)).toEqual(inBoth("Guard + Captain, Guns"));
  expect(plan.write.map(({ updatedAt }) => updatedAt)).toEqual(Array(4).fill(NOW));
  expect(listed(planSave(library, { ...captain[0], updatedAt: NOW, name: "Major" }, NOW))).toEqual(
    inBoth("Guns, Squad + Major"),
  );
});

test("a move to another army ends its attachments", () => {
  const moved = planSave(library, { ...captain[0], updatedAt: NOW, army: "Blue" }, NOW);
  expect(moved.write).toMatchObject(Array(2).fill({ army: "Blue", leads: null }));
  const left = planSave(library, { ...squad[0], updatedAt: NOW, army: null }, NOW);
  expect(left.write.map(({ leads }) => leads)).toEqual([null, null, null, null]);
});

test("a clash in either role is refused", () => {
  expect(() => planSave(library, { ...squad[0], updatedAt: NOW, army: "blue" }, NOW)).toThrow(
    "another attacker in blue has this name",
  );
  const wall = makeLibrary(squad, makePart("Wall")[1]);
  expect(() => planSave(wall, { ...squad[0], name: "wall" }, NOW)).toThrow("another defender");
});

test("saving keeps both roles' attachment in step", () => {
  const leads = (before, profile) => planSave(before, profile, NOW).write.map((each) => each.leads);
  expect(leads(library, { ...captain[1], leads: null })).toEqual([null, null]);
  expect(leads(library, { ...captain[1], tags: ["Hero"] })).toEqual(["Squad"]);
  expect(leads(makeLibrary(squad, captain[0]), { ...captain[1], leads: null })).toEqual(["Squad"]);
  expect(() => leads(library, { ...squad[0], leads: "Captain" })).toThrow("leading itself");
});

test("attaching and detaching write both roles", () => {
  expect(listed(planAttach(library, captain[0].id, guns[1].id, NOW))).toEqual(
    inBoth("Guns + Captain, Squad"),
  );
  expect(listed(planAttach(library, captain[1].id, null, NOW))).toEqual(
    inBoth("Captain, Guns, Squad"),
  );
  expect(() => planAttach(library, squad[0].id, captain[0].id, NOW)).toThrow("already attached");
  expect(() => planAttach(library, "gone", null, NOW)).toThrow("deleted");
});

test("an attachment ends with the last role of either part", () => {
  expect(planDelete(library, [squad[0].id], NOW).write).toEqual([]);
  expect(planDelete(library, ids(squad), NOW).write).toMatchObject(
    captain.map(({ id }) => ({ id, leads: null })),
  );
  const aide = makePart("Aide", { attack: { leads: "Squad" } });
  const before = makeLibrary(squad, aide);
  expect(listed(planDelete(before, [aide[0].id], NOW), before)).toEqual(inBoth("Squad + Aide"));
});

test("an army is renamed or deleted whole", () => {
  const renamed = after(planRenameArmy(library, "red", "Green", NOW));
  expect(unitsOf(renamed).armies.map(({ name }) => name)).toEqual(["Blue", "Green"]);
  expect(planRenameArmy(library, "Red", "RED", NOW).write).toHaveLength(6);
  expect(() => planRenameArmy(library, "Red", "blue", NOW)).toThrow("another army has this name");
  expect(planDeleteArmy(library, "Blue").deleteIds).toEqual(ids(blue));
  expect(planDeleteArmy(makeLibrary(makePart("Own", { army: null })), "").deleteIds).toEqual([]);
});

test("a bearer's rules follow its name, and go once both its roles have left the army", () => {
  const rule = (bearer) => ({ name: "Aura", bearer, units: [], attacker: [], defender: [] });
  const record = { id: "record", army: "Red", units: [], rules: [rule("Guns"), rule(null)] };
  const stored = { ...library, armyRecords: [record] };
  const bearers = ({ armyRecords }) => armyRecords[0]?.rules.map(({ bearer }) => bearer);
  const edited = (fields) => planSave(stored, { ...guns[0], ...fields }, NOW);
  expect(bearers(edited({ name: "Cannons" }))).toEqual(["Cannons", null]);
  expect(bearers(edited({ army: "Blue" }))).toEqual([null]);
  expect(bearers(planDelete(stored, ids(guns), NOW))).toEqual([null]);
  expect(planDelete(stored, [guns[0].id], NOW).armyRecords).toEqual([]);
  expect(edited({ points: 5 }).armyRecords).toEqual([]);
});
