import { loneUnit, mainProfile, resolveAttacker, resolveDefender, unitsOf } from ".";
import { makeLeader, makeLibrary, makePart } from "../../testing/army";
import { makeAttacker, makeDefender } from "../../testing/profiles";

const names = (list) => list.map(({ name }) => name);

test("typed-in profiles are listed and resolved as they are", () => {
  const [attacker, defender] = [makeAttacker(), makeDefender()];
  const library = makeLibrary(attacker, defender);
  const units = unitsOf(library);
  expect(units.attackers).toBe(library.attackers);
  expect(units.defenders).toBe(library.defenders);
  expect(units.armies).toEqual([]);
  expect(unitsOf(library)).toBe(units);
  expect(units.unitOf(attacker.id)).toBe(units.unitOf(attacker.id));
  expect(resolveAttacker(units.unitOf(attacker.id))).toBe(attacker);
  expect(resolveDefender(units.unitOf(attacker.id))).toBeNull();
  expect(resolveDefender(loneUnit(defender)).defender).toBe(defender);
  expect(units.unitOf("gone")).toBeUndefined();
});

test.each([
  [{ army: null }, { army: null }, true],
  [{ army: "Red" }, { army: "RED" }, true],
  [{ army: "Red" }, { army: "Blue" }, false],
  [{ army: "Red" }, { army: null }, false],
])("roles pair up by name and army: %j, %j", (attack, defence, paired) => {
  const [attacker, defender] = makePart("Squad", {
    attack,
    defence: { ...defence, name: "SQUAD" },
  });
  const unit = unitsOf(makeLibrary(attacker, defender)).unitOf(attacker.id);
  expect(mainProfile(unit, "defender")).toBe(paired ? defender : undefined);
});

test("a joined unit stands in for its parts, under its bodyguard's ids", () => {
  const squad = makePart("Squad", { points: 100, tags: ["Core"] });
  const captain = makeLeader("Captain", { points: 60, tags: ["core", "Hero"] });
  const units = unitsOf(makeLibrary(captain, makePart("Guns"), squad, makePart("Tank")));
  [units.attackers, units.defenders].forEach((list, role) => {
    expect(names(list)).toEqual(["Guns", "Squad + Captain", "Tank"]);
    const tags = ["Core", "Hero"];
    expect(list[1]).toMatchObject({ id: squad[role].id, points: 160, tags, army: "Red" });
  });
  expect(new Set([...squad, ...captain].map(({ id }) => units.unitOf(id))).size).toBe(1);
  expect(units.hostOf(captain[0].id).name).toBe("Squad");
});

test("either role can attach, chains join, and a dangling name does nothing", () => {
  const units = unitsOf(
    makeLibrary(
      makePart("Aide", { attack: { leads: "captain" } }),
      makePart("Captain", { defence: { leads: "Squad" } }),
      makePart("Lost", { leads: "Nobody" }),
      makePart("Spy", { army: "Blue", leads: "Squad" }),
      makePart("Squad"),
    ),
  );
  expect(names(units.attackers)).toEqual(["Lost", "Spy", "Squad + Captain + Aide"]);
});

test("a stored loop is cut", () => {
  const loop = [makePart("A", { leads: "B" }), makePart("B", { leads: "A" })];
  const units = unitsOf(makeLibrary(...loop, makePart("C", { leads: "C" })));
  expect(names(units.defenders)).toEqual(["B + A", "C"]);
});

test("a role that the bodyguard lacks is listed under the leader's id", () => {
  const captain = makeLeader("Captain");
  const units = unitsOf(makeLibrary(captain, makePart("Squad")[1]));
  expect(units.attackers).toMatchObject([{ id: captain[0].id, name: "Squad + Captain" }]);
});

test("a game attaches and detaches without touching the profiles", () => {
  const [captain, guns, squad] = [makeLeader("Captain"), makePart("Guns"), makePart("Squad")];
  const library = makeLibrary(captain, guns, squad);
  const listed = (attachments) => names(unitsOf(library, attachments).attackers);
  expect(listed({ [captain[1].id]: guns[0].id })).toEqual(["Guns + Captain", "Squad"]);
  expect(listed({ [captain[0].id]: null })).toEqual(["Captain", "Guns", "Squad"]);
  expect(listed({ [squad[0].id]: captain[0].id })).toEqual(["Captain + Squad", "Guns"]);
  expect(listed(undefined)).toEqual(["Guns", "Squad + Captain"]);
});

test("armies count each part's points once, and attaching stays within one", () => {
  const squad = makePart("Squad", { points: 100 });
  const captain = makeLeader("Captain", { defence: { points: 60 } });
  const other = makePart("Squad", { army: "Blue" });
  const { armies, refusalToAttach } = unitsOf(makeLibrary(squad, captain, other, makeAttacker()));
  expect(armies).toMatchObject([
    { name: "Blue", points: null },
    { name: "Red", points: 160 },
  ]);
  expect(refusalToAttach(captain[0].id, squad[1].id)).toBeNull();
  expect(refusalToAttach(captain[0].id, other[0].id)).toBe("Squad is in another army");
  expect(refusalToAttach(squad[0].id, captain[0].id)).toBe("Captain is already attached to Squad");
  expect(refusalToAttach(squad[0].id, squad[1].id)).toBe("Squad can't lead itself");
});
