import { randomUUID } from "expo-crypto";
import type { ArmyChoice, Arrivals } from "../transfer/armies/choices";
import { type ImportPlan, planImport } from "../transfer/armies/plan";
import type { OnDuplicate } from "../transfer/merge";
import { settingsChanged } from "./events";
import { succeeded } from "./notice";
import { changeLibrary } from "./profiles";
import type { Thunk } from "./store";

export interface ImportChoices {
  /** One for each roster. */
  armies: ArmyChoice[];
  onDuplicate: OnDuplicate;
  useEleventh: boolean;
}

/** As `importProfiles`, for a file that holds rosters. Gives null if it failed. */
export function importRosters(
  file: Arrivals,
  choices: ImportChoices,
  onProgress?: (share: number) => void,
  shouldReport?: () => boolean,
): Thunk<Promise<ImportPlan | null>> {
  return async (dispatch) => {
    const stamp = { newId: randomUUID, now: new Date().toISOString() };
    const plan = await dispatch(
      changeLibrary(
        (library) => planImport(file, choices, library, stamp),
        "The import failed, and nothing was changed",
        onProgress,
      ),
    );
    if (!plan) return null;
    if (choices.useEleventh) dispatch(settingsChanged({ ruleset: "eleventh" }));
    if (shouldReport?.()) dispatch(succeeded(plan.reports.slice(0, 2).join(". ")));
    return plan;
  };
}
