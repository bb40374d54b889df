import type { LibraryChange } from "../models/army/record";
import type { Library } from "../models/profile";

type Stored = readonly { id: string }[];

const profilesIn = ({ attackers, defenders }: Library) => [...attackers, ...defenders];

function missingFrom<T>(others: readonly T[], items: readonly T[]): T[] {
  const present = new Set(others);
  return items.filter((item) => !present.has(item));
}

function newIds(before: Stored, after: Stored): string[] {
  const [old, next] = [before, after].map((items) => items.map(({ id }) => id));
  return missingFrom(old, next);
}

/** The plan that goes back from `after` to `before`. It refuses once anything else has changed. */
export function planUndo(before: Library, after: Library): (library: Library) => LibraryChange {
  return (library) => {
    if (library !== after) throw new Error("it has changed since");
    const [old, next] = [before, after].map(profilesIn);
    const [oldRecords, nextRecords] = [before, after].map(({ armyRecords = [] }) => armyRecords);
    return {
      write: missingFrom(next, old),
      deleteIds: newIds(old, next),
      armyRecords: missingFrom(nextRecords, oldRecords),
      deleteRecordIds: newIds(oldRecords, nextRecords),
    };
  };
}
