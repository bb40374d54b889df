// The user's data as a whole: files in, files out, and deleting it all.
import type { Army } from "../models/army";
import type { Library } from "../models/profile";
import { type ReadFile, deleteOwnCopies, readOpened, readPicked, shareZip } from "../storage/files";
import { pickDocument } from "../storage/picker";
import { checkFileSize } from "../transfer/limits";
import { type Reading, readImport } from "../transfer/read";
import type { Runner } from "../transfer/steps";
import { writeExports } from "../transfer/write";
import { everythingDeleted } from "./events";
import { failed, offered, recovered, succeeded } from "./notice";
import { cancelRun } from "./run";
import { runInSlices } from "./scheduler";
import { selectIsEmpty } from "./selectors";
import { setAsideText } from "./setAside";
import type { RootState, Thunk } from "./store";

export { watchOpenedFiles } from "../storage/incoming";

const EXPORT_NAME = "wargame-profiles";
/** In letters, of up to four bytes each; a file's name holds 255. */
const LONGEST_STEM = 60;
const EXPORT_FAILED = "The export failed";

export interface PickedImport extends Reading {
  fileName: string;
}

type OnProgress = (share: number) => void;

const inSlices: Runner = (steps) =>
  new Promise((onDone, onError) => void runInSlices(steps, { onDone, onError }));

async function importOf(
  file: ReadFile,
  library: Library,
  onProgress: OnProgress,
): Promise<PickedImport> {
  return { ...(await readImport(file.bytes, library, onProgress, inSlices)), fileName: file.name };
}

/** Null when the user cancels the picker. Throws if the file is refused. */
export async function pickImport(
  library: Library,
  onProgress: OnProgress,
): Promise<PickedImport | null> {
  const asset = await pickDocument();
  if (!asset) return null;
  onProgress(0);
  return importOf(await readPicked(asset, checkFileSize), library, onProgress);
}

/** Reads a file that another app has handed over. Throws if it is refused. */
export async function openImport(
  uri: string,
  library: Library,
  onProgress: OnProgress,
): Promise<PickedImport> {
  onProgress(0);
  return importOf(await readOpened(uri, checkFileSize), library, onProgress);
}

/** Without the spaces and signs that a file system or an address would read as its own. */
function stemOf(armyName: string): string {
  const words = armyName.match(/[\w\u00a1-\uffff]+/g) ?? ["army"];
  return [...words.join("-")].slice(0, LONGEST_STEM).join("");
}

/** A cancelled share sheet ends like any other, so each further file waits for a tap. */
function shareFrom(index: number, stem: string, zips: Uint8Array[]): Thunk<Promise<void>> {
  return async (dispatch) => {
    const { length } = zips;
    const name = length === 1 ? stem : `${stem}-${index + 1}-of-${length}`;
    try {
      await shareZip(`${name}.zip`, zips[index]);
    } catch (error) {
      dispatch(failed(EXPORT_FAILED, error));
      return;
    }
    if (index + 1 === length) return;
    const text = `That was file ${index + 1} of ${length}. Keep them all.`;
    dispatch(offered(text, "Next file", shareFrom(index + 1, stem, zips)));
  };
}

export function hasLoadedProfiles(state: RootState): boolean {
  return !selectIsEmpty(state) || state.setAside.length > 0;
}

/** Also works when the stored data would not open, with whatever can be read of it. */
export function exportProfiles(onProgress?: OnProgress): Thunk<Promise<void>> {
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
      await dispatch(shareFrom(0, EXPORT_NAME, zips));
    } catch (error) {
      dispatch(failed(EXPORT_FAILED, error));
    }
  };
}

export function exportArmy({ name, parts }: Army): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(recovered(EXPORT_FAILED));
    try {
      const attackers = parts.flatMap(({ attacker }) => attacker ?? []);
      const defenders = parts.flatMap(({ defender }) => defender ?? []);
      const zips = await writeExports({ ...getState().library, attackers, defenders });
      await dispatch(shareFrom(0, stemOf(name), zips));
    } catch (error) {
      dispatch(failed(EXPORT_FAILED, error));
    }
  };
}

export function deleteAllData(): Thunk<Promise<void>> {
  return async (dispatch, _, { database }) => {
    try {
      deleteOwnCopies();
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
