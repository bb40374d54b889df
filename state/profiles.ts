// Changes to the library. Each reaches the database first, so a failed write changes nothing.
import { randomUUID } from "expo-crypto";
import { type Plan, planDelete, planSave } from "../models/army";
import { withRecordsInStep } from "../models/army/record";
import { withLessons } from "../models/lessons";
import { freeName } from "../models/names";
import { type Draft, type Library, type Profile, kindOf } from "../models/profile";
import { sampleProfiles } from "../models/samples";
import { type Stamp, toAttacker, toDefender } from "../models/stamp";
import type { LibraryChange } from "../storage/database";
import type { Filed } from "../transfer/armyRules";
import { type OnDuplicate, planFile } from "../transfer/merge";
import { counted } from "../utils/format";
import { libraryChanged, libraryReplaced } from "./events";
import { failed, recovered, succeeded } from "./notice";
import { selectProfile, takenNames } from "./selectors";
import type { Thunk } from "./store";

const TOPIC = "library";

export const IMPORT_FAILED = "The import failed, and nothing was changed";

export function stampNow(): Stamp {
  return { newId: randomUUID, now: new Date().toISOString() };
}

/**
 * The one way to change the library. `plan` runs in the write's turn, so it sees every earlier
 * change, and it can throw to refuse. Gives what it planned, or null after showing `failure`.
 */
export function changeLibrary<Change extends LibraryChange>(
  plan: (library: Library) => Change,
  failure = "The change could not be saved",
  onProgress?: (share: number) => void,
): Thunk<Promise<Change | null>> {
  return async (dispatch, getState, { database }) => {
    const apply = (change: Change): void => {
      const before = getState().library;
      dispatch(libraryChanged(change));
      dispatch(libraryReplaced([before, getState().library]));
      dispatch(recovered(TOPIC));
    };
    const planned = (): Change => {
      const { library } = getState();
      return withRecordsInStep(library, withLessons(library, plan(library)));
    };
    try {
      return await database.changeProfiles(planned, apply, onProgress);
    } catch (error) {
      dispatch(failed(failure, error, TOPIC));
      return null;
    }
  };
}

function stamped(edited: Draft, library: Library, replacedId?: string): Profile {
  const draft = { ...edited, createdAt: undefined, updatedAt: undefined };
  const isReplaced = ({ id }: Profile): boolean => id === replacedId;
  return "weapons" in draft
    ? toAttacker(draft, stampNow(), library.attackers.find(isReplaced))
    : toDefender(draft, stampNow(), library.defenders.find(isReplaced));
}

function writeOne(
  name: string,
  make: (library: Library) => Profile,
): Thunk<Promise<string | null>> {
  return async (dispatch, getState) => {
    const before = getState();
    const plan = (library: Library): Plan => {
      const profile = make(library);
      return planSave(library, profile, profile.updatedAt);
    };
    const change = await dispatch(changeLibrary(plan, `${name} could not be saved`));
    if (!change) return null;
    const [saved, ...others] = change.write;
    const renamed = others.find(
      (other) => other.name === saved.name && selectProfile(before, other.id)?.name !== saved.name,
    );
    if (renamed) dispatch(succeeded(`Its ${kindOf(renamed)} profile was renamed too`));
    return saved.id;
  };
}

/** Its other role and its leaders follow a new name or army. Gives its id, or null on failure. */
export function saveProfile(draft: Draft, replacedId?: string): Thunk<Promise<string | null>> {
  return writeOne(draft.name, (library) => stamped(draft, library, replacedId));
}

export function duplicateProfile(profile: Profile): Thunk<Promise<string | null>> {
  return writeOne(`A copy of ${profile.name}`, (library) => {
    const name = freeName(profile.name, takenNames(library, kindOf(profile), profile.army));
    return stamped({ ...profile, name, leads: null }, library);
  });
}

export function deleteProfile({ id, name }: Profile, otherRole?: Profile): Thunk<Promise<boolean>> {
  return async (dispatch) => {
    const ids = otherRole ? [id, otherRole.id] : [id];
    const plan = (library: Library): LibraryChange => planDelete(library, ids, stampNow().now);
    return (await dispatch(changeLibrary(plan, `${name} could not be deleted`))) !== null;
  };
}

/**
 * Gives the number of profiles and rules written, or null if the import failed. `shouldReport` is asked at
 * the end, so that a screen that has gone can leave the report to the banner.
 */
export function importProfiles(
  drafts: Filed,
  onDuplicate: OnDuplicate,
  onProgress?: (share: number) => void,
  shouldReport?: () => boolean,
): Thunk<Promise<number | null>> {
  return async (dispatch) => {
    const change = await dispatch(
      changeLibrary(
        (library) => planFile(drafts, library, onDuplicate, stampNow()),
        IMPORT_FAILED,
        onProgress,
      ),
    );
    if (!change) return null;
    if (shouldReport?.())
      dispatch(succeeded(`Imported ${counted(change.write.length, "profile")}`));
    return change.fromFiles;
  };
}

export function addSamples(): Thunk<Promise<void>> {
  return async (dispatch) => {
    const added = await dispatch(importProfiles(sampleProfiles(), "skip"));
    if (added === null) return;
    const text = added ? `Added ${counted(added, "sample profile")}` : "You have all the samples";
    dispatch(succeeded(text));
  };
}

export function discardSetAside(deleteIds: string[]): Thunk<Promise<unknown>> {
  return changeLibrary(() => ({ deleteIds }), "Nothing was discarded");
}
