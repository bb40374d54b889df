import type { ArmyChoice, Arrivals } from "../transfer/armies/choices";
import { type ImportPlan, planImport } from "../transfer/armies/plan";
import type { OnDuplicate } from "../transfer/merge";
import { settingsChanged } from "./events";
import { succeeded } from "./notice";
import { IMPORT_FAILED, changeLibrary, stampNow } from "./profiles";
import type { Thunk } from "./store";

interface ImportChoices {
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
    const plan = await dispatch(
      changeLibrary(
        (library) => planImport(file, choices, library, stampNow()),
        IMPORT_FAILED,
        onProgress,
      ),
    );
    if (!plan) return null;
    if (choices.useEleventh) dispatch(settingsChanged({ ruleset: "eleventh" }));
    if (shouldReport?.()) dispatch(succeeded(plan.reports.slice(0, 2).join(". ")));
    return plan;
  };
}
