// Changes to the library. Each reaches the database first, so a failed write changes nothing.
import { randomUUID } from "expo-crypto";
import { freeName } from "../models/names";
import { type Draft, type Drafts, type Profile, kindOf } from "../models/profile";
import { sampleProfiles } from "../models/samples";
import { type Stamp, toAttacker, toDefender } from "../models/stamp";
import { type OnDuplicate, profilesToWrite } from "../transfer/merge";
import { counted } from "../utils/format";
import { profileDeleted } from "./events";
import { profilesWritten } from "./library";
import { failed, succeeded } from "./notice";
import { selectAttackersById, selectDefendersById, takenNames } from "./selectors";
import type { Thunk } from "./store";

function stampNow(): Stamp {
  return { newId: randomUUID, now: new Date().toISOString() };
}

function write(
  profiles: Profile[],
  failure: string,
  onProgress?: (share: number) => void,
): Thunk<Promise<boolean>> {
  return async (dispatch, _, { database }) => {
    try {
      await database.writeProfiles(profiles, onProgress);
    } catch (error) {
      dispatch(failed(failure, error));
      return false;
    }
    dispatch(profilesWritten(profiles));
    return true;
  };
}

/** Gives the profile's id, or null if it could not be saved. */
export function saveProfile(edited: Draft, replacedId = ""): Thunk<Promise<string | null>> {
  return async (dispatch, getState) => {
    const draft = { ...edited, createdAt: undefined, updatedAt: undefined };
    const profile =
      "weapons" in draft
        ? toAttacker(draft, stampNow(), selectAttackersById(getState()).get(replacedId))
        : toDefender(draft, stampNow(), selectDefendersById(getState()).get(replacedId));
    const saved = await dispatch(write([profile], `${profile.name} could not be saved`));
    return saved ? profile.id : null;
  };
}

export function duplicateProfile(profile: Profile): Thunk<Promise<string | null>> {
  return (dispatch, getState) => {
    const name = freeName(profile.name, takenNames(getState().library, kindOf(profile)));
    return dispatch(saveProfile({ ...profile, name }));
  };
}

export function deleteProfile({ id, name }: Profile): Thunk<Promise<boolean>> {
  return async (dispatch, _, { database }) => {
    try {
      await database.deleteProfile(id);
    } catch (error) {
      dispatch(failed(`${name} could not be deleted`, error));
      return false;
    }
    dispatch(profileDeleted(id));
    return true;
  };
}

/** Gives the number of profiles written, or null if the import failed. */
export function importProfiles(
  drafts: Drafts,
  onDuplicate: OnDuplicate,
  onProgress?: (share: number) => void,
): Thunk<Promise<number | null>> {
  return async (dispatch, getState) => {
    const profiles = profilesToWrite(drafts, getState().library, onDuplicate, stampNow());
    const failure = "The import failed, and nothing was changed";
    return (await dispatch(write(profiles, failure, onProgress))) ? profiles.length : null;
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
