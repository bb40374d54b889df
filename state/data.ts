// The user's data as a whole: files in, files out, and deleting it all.
import type { Library } from "../models/profile";
import { deleteSharedZip, readPicked, shareZip } from "../storage/files";
import { pickDocument } from "../storage/picker";
import { checkFileSize } from "../transfer/limits";
import { type Reading, readImport } from "../transfer/read";
import { writeExport } from "../transfer/write";
import { everythingDeleted } from "./events";
import { failed, succeeded } from "./notice";
import { cancelRun } from "./run";
import type { Thunk } from "./store";

const EXPORT_NAME = "wargame-profiles.zip";

export interface PickedImport extends Reading {
  fileName: string;
}

/** Null when the user cancels the picker. Throws if the file is refused. */
export async function pickImport(
  library: Library,
  onProgress: (share: number) => void,
): Promise<PickedImport | null> {
  const asset = await pickDocument();
  if (!asset) return null;
  onProgress(0);
  const reading = await readImport(await readPicked(asset, checkFileSize), library, onProgress);
  return { ...reading, fileName: asset.name };
}

/** Reads from the database, not the store, so that it also works after a crash. */
export function exportProfiles(): Thunk<Promise<void>> {
  return async (dispatch, _, { database }) => {
    try {
      await shareZip(EXPORT_NAME, await writeExport(await database.readLibrary()));
    } catch (error) {
      dispatch(failed("The export failed", error));
    }
  };
}

export function deleteAllData(): Thunk<Promise<void>> {
  return async (dispatch, _, { database }) => {
    try {
      deleteSharedZip(EXPORT_NAME);
      await database.deleteEverything();
    } catch (error) {
      dispatch(failed("Your data could not be deleted", error));
      return;
    }
    dispatch(cancelRun());
    dispatch(everythingDeleted());
    dispatch(succeeded("All data deleted"));
  };
}
