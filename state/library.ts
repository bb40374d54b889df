import type { Reducer } from "@reduxjs/toolkit";
import { type ArmyRecord, recordsAfter } from "../models/army/record";
import type { Lessons } from "../models/lessons/lesson";
import { type Defender, type Library, type Profile, isAttacker } from "../models/profile";
import { sortedBy } from "../utils/search";
import { libraryChanged, loaded } from "./events";

const EMPTY: Library = { attackers: [], defenders: [] };

function without<T extends Profile>(stored: readonly T[], ids: Set<string>): readonly T[] {
  const kept = stored.filter(({ id }) => !ids.has(id));
  return kept.length === stored.length ? stored : kept;
}

function merged<T extends Profile>(stored: readonly T[], written: readonly T[]): readonly T[] {
  if (written.length === 0) return stored;
  return sortedBy([...stored, ...written], (profile) => profile.name);
}

function holding(armyRecords: readonly ArmyRecord[], lessons?: Lessons): Partial<Library> {
  return { ...(armyRecords.length > 0 && { armyRecords }), ...(lessons && { lessons }) };
}

// A plain reducer, because Immer would walk and freeze thousands of profiles on each change.
export const libraryReducer: Reducer<Library> = (library = EMPTY, action) => {
  if (loaded.match(action)) {
    const { attackers, defenders, armyRecords = [], lessons } = action.payload.library;
    return {
      attackers: merged([], attackers),
      defenders: merged([], defenders),
      ...holding(armyRecords, lessons),
    };
  }
  if (libraryChanged.match(action)) {
    const { write = [], deleteIds = [], lessons = library.lessons } = action.payload;
    const gone = new Set([...deleteIds, ...write.map(({ id }) => id)]);
    const defenders = write.filter((profile): profile is Defender => !isAttacker(profile));
    return {
      attackers: merged(without(library.attackers, gone), write.filter(isAttacker)),
      defenders: merged(without(library.defenders, gone), defenders),
      ...holding(recordsAfter(library, action.payload), lessons),
    };
  }
  return library;
};
