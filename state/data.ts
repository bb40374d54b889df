// The user's data as a whole: files in, files out, and deleting it all.
import type { Library } from "../models/profile";
import { deleteSharedZip, readPicked, shareZip } from "../storage/files";
import { pickDocument } from "../storage/picker";
import { checkFileSize } from "../transfer/limits";
import { type Reading, readImport } from "../transfer/read";
import { writeExport } from "../transfer/write";
import { everythingDeleted } from "./events";
import { failed, recovered, succeeded } from "./notice";
import { cancelRun } from "./run";
import { setAsideText } from "./setAside";
import type { Thunk } from "./store";

const EXPORT_NAME = "wargame-profiles.zip";
const EXPORT_FAILED = "The export failed";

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

/** Reads from the database, not the store, so that it also works on the failure screens. */
export function exportProfiles(onProgress?: (share: number) => void): Thunk<Promise<void>> {
  return async (dispatch, _, { database }) => {
    dispatch(recovered(EXPORT_FAILED));
    try {
      const { library, setAside } = await database
        .readProfiles()
        .catch(() => database.rescueProfiles());
      const extras =
        setAside.length > 0 ? [{ name: "set-aside.txt", text: setAsideText(setAside) }] : [];
      await shareZip(EXPORT_NAME, await writeExport(library, onProgress, extras));
    } catch (error) {
      dispatch(failed(EXPORT_FAILED, error));
    }
  };
}

export function deleteAllData(): Thunk<Promise<void>> {
  return async (dispatch, _, { database }) => {
    try {
      deleteSharedZip(EXPORT_NAME);
      await database.deleteEverything(() => {
        dispatch(cancelRun());
        dispatch(everythingDeleted());
      });
      dispatch(succeeded("All data deleted"));
    } catch (error) {
      dispatch(failed("Your data could not be deleted", error));
    }
  };
}
