// Small lists, and a library that they are imported into, for the tests of updating an army.
import { abilitySchema } from "../models/ability";
import { planAttach } from "../models/army";
import { withRecordsInStep } from "../models/army/record";
import { withLessons } from "../models/lessons";
import { splitNumber } from "../models/names";
import { attackerSchema, defenderSchema } from "../models/profile";
import { libraryChanged } from "../state/events";
import { libraryReducer } from "../state/library";
import { planImport } from "../transfer/armies/plan";

export const EMPTY = { attackers: [], defenders: [] };
export const LATER = "2030-01-02T00:00:00.000Z";
let ids = 0;
export const stamp = { newId: () => `id-${++ids}`, now: "2030-01-01T00:00:00.000Z" };
export const gun = { name: "Gun", attacks: 1, skill: 3, strength: 4, ap: 0, damage: 1 };
export const ability = (name, more) =>
  abilitySchema.parse({ name, text: `${name} text`, effects: { lethalHits: true }, ...more });

/** Units by name, each with the fields in which it is not a plain squad. */
export function roster(name, units, more) {
  const bodies = Object.entries(units).map(([unit, fields]) => ({
    ...{ name: unit, army: name, models: 5, toughness: 4, points: 100 },
    ...fields,
  }));
  return {
    ...{ name, edition: 10, points: null, remarks: [], invalid: [], rules: [], mayLead: {} },
    units: bodies.map(({ name, fileId = "" }) => ({
      name,
      datasheet: splitNumber(name).stem,
      fileId,
    })),
    attackers: bodies.map(({ fileId, ...body }) =>
      attackerSchema.parse({ weapons: [gun], ...body }),
    ),
    defenders: bodies.map(({ abilities, weapons, fileId, ...body }) =>
      defenderSchema.parse({ ...body, save: 3, woundsPerModel: 2 }),
    ),
    ...more,
  };
}
export const plain = (names) => Object.fromEntries([...names].map((name) => [name, {}]));
export const fileOf = (...rosters) => ({ ...EMPTY, rosters });

export const applied = (library, change) =>
  libraryReducer(library, libraryChanged(withRecordsInStep(library, withLessons(library, change))));
export function imported(library, list, armies = [{ name: list.name, updates: true }]) {
  const plan = planImport(fileOf(list), { armies, onDuplicate: "skip" }, library, stamp);
  return applied(library, plan);
}
export const unit = (library, name) => library.attackers.find((each) => each.name === name);
export const edited = (library, name, fields) =>
  applied(library, { write: [{ ...unit(library, name), ...fields, updatedAt: LATER }] });
export const attached = (library, leader, host) =>
  applied(
    library,
    planAttach(library, unit(library, leader).id, host && unit(library, host).id, LATER),
  );
export const switches = (library, name) =>
  Object.fromEntries(unit(library, name).abilities.map((each) => [each.name, each.enabled]));
