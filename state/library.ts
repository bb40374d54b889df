import { type Reducer, createAction } from "@reduxjs/toolkit";
import { type Defender, type Library, type Profile, isAttacker } from "../models/profile";
import { sortedBy } from "../utils/search";
import { loaded, profileDeleted } from "./events";

export const profilesWritten = createAction<Profile[]>("library/profilesWritten");

const EMPTY: Library = { attackers: [], defenders: [] };

function merged<T extends Profile>(stored: readonly T[], written: readonly T[]): readonly T[] {
  if (written.length === 0) return stored;
  const ids = new Set(written.map((profile) => profile.id));
  const kept = stored.filter((profile) => !ids.has(profile.id));
  return sortedBy([...kept, ...written], (profile) => profile.name);
}

// A plain reducer, because Immer would walk and freeze thousands of profiles on each change.
export const libraryReducer: Reducer<Library> = (library = EMPTY, action) => {
  if (loaded.match(action)) {
    const { attackers, defenders } = action.payload.library;
    return { attackers: merged([], attackers), defenders: merged([], defenders) };
  }
  if (profilesWritten.match(action)) {
    const defenders = action.payload.filter((profile): profile is Defender => !isAttacker(profile));
    return {
      attackers: merged(library.attackers, action.payload.filter(isAttacker)),
      defenders: merged(library.defenders, defenders),
    };
  }
  if (profileDeleted.match(action)) {
    const kept = (profile: Profile): boolean => profile.id !== action.payload;
    return { attackers: library.attackers.filter(kept), defenders: library.defenders.filter(kept) };
  }
  return library;
};
