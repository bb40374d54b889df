// Random edits meet random list changes.
import * as fc from "fast-check";
import { planSave } from "../../models/army";
import { EMPTY, LATER, ability, applied, gun, imported, roster } from "../../testing/updates";

const SEATS = [0, 1, 2, 3];
const PRINTED = ["Fury", "Calm"];
const WEAPONS = ["Gun", "Knife"];
const weapon = (body, name) => body.weapons.find((each) => each.name === name);
const printed = (body, name) => body.abilities.find((each) => each.name === name);
const at = (holder, key, values) => ({
  values,
  get: (body) => holder(body)[key],
  set: (body, value) => void (holder(body)[key] = value),
});
const presence = (key, item) => ({
  values: [false, true, true],
  get: (body) => body[key].some(({ name }) => name === item.name),
  set: (body, has) => {
    body[key] = [...body[key].filter(({ name }) => name !== item.name), ...(has ? [item] : [])];
  },
});

/** What either side can change. Each starts with its first value. */
const THINGS = [
  at((body) => body, "points", [100, 90, 110]),
  at((body) => body, "models", [5, 6, 10]),
  ...WEAPONS.flatMap((name) => [
    at((body) => weapon(body, name), "strength", [4, 5, 6]),
    at((body) => weapon(body, name), "enabled", [true, false, false]),
    at((body) => weapon(body, name), "choice", [null, "Arms", "Hands"]),
  ]),
  ...PRINTED.flatMap((name) => [
    at((body) => printed(body, name), "enabled", [true, false, false]),
    at((body) => printed(body, name), "weapons", [[], ["Gun"], ["Knife"]]),
    at((body) => printed(body, name), "text", [`${name} text`, `${name} again`, `${name} anew`]),
  ]),
  presence("abilities", ability("Relic")),
];
const change = fc.tuple(fc.constantFrom(...SEATS), fc.nat(THINGS.length - 1), fc.nat(2));
const week = fc.record({
  edits: fc.array(change, { maxLength: 12, size: "max" }),
  changes: fc.array(change, { maxLength: 12, size: "max" }),
  order: fc.shuffledSubarray(SEATS, { minLength: SEATS.length }),
  renames: fc.subarray(SEATS),
});

function listOf(bodies, order) {
  const named = order.map((seat, place) => [place ? `Mob (${place + 1})` : "Mob", bodies[seat]]);
  return roster("Mine", Object.fromEntries(named));
}
const copy = (value) => JSON.parse(JSON.stringify(value));
const read = (body) => THINGS.map(({ get }) => get(body));

test("every edit is kept unless the list changed that very thing, week after week", () => {
  const property = fc.property(fc.array(week, { minLength: 1, maxLength: 3 }), (weeks) => {
    const bodies = SEATS.map((seat) => ({
      ...{ fileId: `unit ${seat}`, points: 100, models: 5 },
      weapons: WEAPONS.map((name) => ({ ...gun, name, enabled: true, choice: null })),
      abilities: PRINTED.map((name) => ability(name)),
    }));
    let library = imported(EMPTY, listOf(bodies, SEATS));
    const ids = library.attackers.map(({ id }) => id);
    const stored = (seat) => library.attackers.find(({ id }) => id === ids[seat]);
    const edit = (seat, make) => {
      const profile = { ...copy(stored(seat)), updatedAt: LATER };
      make(profile);
      library = applied(library, planSave(library, profile, LATER));
    };

    for (const { edits, changes, order, renames } of weeks) {
      for (const [seat, thing, value] of edits) {
        edit(seat, (profile) => THINGS[thing].set(profile, THINGS[thing].values[value]));
      }
      for (const seat of renames) {
        edit(seat, (profile) => Object.assign(profile, { name: `Own ${seat}`, notes: "Mine" }));
      }
      const [said, before] = [bodies.map(read), SEATS.map(stored)];
      for (const [seat, thing, value] of changes) {
        THINGS[thing].set(bodies[seat], THINGS[thing].values[value]);
      }
      library = imported(library, listOf(bodies, order));

      expect(library.attackers).toHaveLength(SEATS.length);
      for (const seat of SEATS) {
        const { name, notes } = before[seat];
        const wanted = read(bodies[seat]).map((value, thing) =>
          `${value}` === `${said[seat][thing]}` ? read(before[seat])[thing] : value,
        );
        expect(read(stored(seat))).toEqual(wanted);
        expect(stored(seat)).toMatchObject({ name, notes });
        expect(stored(seat).weapons.map(({ id }) => id)).toEqual(
          before[seat].weapons.map(({ id }) => id),
        );
      }
    }
  });
  fc.assert(property, { seed: 18, numRuns: 60 });
});
