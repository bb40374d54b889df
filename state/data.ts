// The user's data as a whole: files in, files out, and deleting it all.
import type { Army } from "../models/army";
import type { Library } from "../models/profile";
import { deleteSharedZip, readPicked, shareZip } from "../storage/files";
import { pickDocument } from "../storage/picker";
import { checkFileSize } from "../transfer/limits";
import { type Reading, readImport } from "../transfer/read";
import { writeExports } from "../transfer/write";
import { everythingDeleted } from "./events";
import { failed, recovered, succeeded, warned } from "./notice";
import { cancelRun } from "./run";
import { selectIsEmpty } from "./selectors";
import { setAsideText } from "./setAside";
import type { RootState, Thunk } from "./store";

const EXPORT_NAME = "wargame-profiles";
const ARMY_EXPORT_NAME = "wargame-army";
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

function zipName(stem: string, index: number): string {
  return index === 0 ? `${stem}.zip` : `${stem}-${index + 1}.zip`;
}

async function shareEach(stem: string, zips: Uint8Array[]): Promise<void> {
  for (const [index, bytes] of zips.entries()) await shareZip(zipName(stem, index), bytes);
}

export function hasLoadedProfiles(state: RootState): boolean {
  return !selectIsEmpty(state) || state.setAside.length > 0;
}

/** Also works when the stored data would not open, with whatever can be read of it. */
export function exportProfiles(onProgress?: (share: number) => void): Thunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    dispatch(recovered(EXPORT_FAILED));
    try {
      const state = getState();
      const { library, setAside } = hasLoadedProfiles(state)
        ? state
        : await database.rescueProfiles();
      const extras =
        setAside.length > 0 ? [{ name: "set-aside.txt", text: setAsideText(setAside) }] : [];
      const zips = await writeExports(library, onProgress, extras);
      onProgress?.(1);
      if (zips.length > 1)
        dispatch(warned(`This export comes as ${zips.length} files. Keep them all.`));
      await shareEach(EXPORT_NAME, zips);
    } catch (error) {
      dispatch(failed(EXPORT_FAILED, error));
    }
  };
}

export function exportArmy({ parts }: Army): Thunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(recovered(EXPORT_FAILED));
    try {
      const attackers = parts.flatMap(({ attacker }) => attacker ?? []);
      const defenders = parts.flatMap(({ defender }) => defender ?? []);
      await shareEach(ARMY_EXPORT_NAME, await writeExports({ attackers, defenders }));
    } catch (error) {
      dispatch(failed(EXPORT_FAILED, error));
    }
  };
}

export function deleteAllData(): Thunk<Promise<void>> {
  return async (dispatch, _, { database }) => {
    try {
      for (const stem of [EXPORT_NAME, ARMY_EXPORT_NAME]) {
        for (let index = 0; deleteSharedZip(zipName(stem, index));) index++;
      }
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
