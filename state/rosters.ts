import type { LibraryChange } from "../models/army/record";
import type { Library } from "../models/profile";
import type { Ruleset } from "../models/rulesets";
import type { ArmyChoice, Arrivals } from "../transfer/armies/choices";
import { type ImportPlan, planImport } from "../transfer/armies/plan";
import type { OnDuplicate } from "../transfer/merge";
import { settingsChanged } from "./events";
import { play } from "./game";
import { succeeded, undoable } from "./notice";
import { IMPORT_FAILED, changeLibrary, stampNow } from "./profiles";
import { configChanged } from "./simulation";
import type { RootState, Thunk } from "./store";
import { planUndo } from "./undo";

interface ImportChoices {
  /** One for each roster. */
  armies: ArmyChoice[];
  onDuplicate: OnDuplicate;
  /** The rule set to change to. That is no choice of the player's own, so `rulesetChosen` stays. */
  ruleset: Ruleset | null;
}

/** Casualties and picks went with the deleted units, so they come back too, unless play went on. */
function undoImport(
  before: RootState,
  after: RootState,
  onUndone?: () => void,
): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { game, simulation } = getState();
    const undo = planUndo(before.library, after.library);
    const plan = (library: Library): LibraryChange => ({ ...undo(library), isImport: true });
    if (!(await dispatch(changeLibrary(plan, "That could not be undone")))) return;
    if (game === after.game) dispatch(play((draft) => void Object.assign(draft, before.game)));
    if (simulation === after.simulation) dispatch(configChanged(before.simulation));
    const { ruleset } = before.settings;
    if (getState().settings.ruleset === after.settings.ruleset)
      dispatch(settingsChanged({ ruleset }));
    onUndone?.();
    dispatch(succeeded("The update was undone"));
  };
}

/** As `importProfiles`, for a file that holds rosters. Gives null if it failed. */
export function importRosters(
  file: Arrivals,
  choices: ImportChoices,
  onProgress?: (share: number) => void,
  shouldReport?: () => boolean,
  onUndone?: () => void,
): Thunk<Promise<ImportPlan | null>> {
  return async (dispatch, getState) => {
    let before = getState();
    const planned = (library: Library): ImportPlan => {
      before = getState();
      return planImport(file, choices, library, stampNow());
    };
    const plan = await dispatch(changeLibrary(planned, IMPORT_FAILED, onProgress));
    if (!plan) return null;
    if (choices.ruleset) dispatch(settingsChanged({ ruleset: choices.ruleset }));
    const report = plan.reports.slice(0, 2).join(". ");
    const updated = choices.armies.filter(({ updates }) => updates);
    if (updated.length > 0) {
      const text = updated.length === 1 ? "Army updated" : "Armies updated";
      dispatch(
        undoable(shouldReport?.() ? report : text, undoImport(before, getState(), onUndone)),
      );
    } else if (shouldReport?.()) dispatch(succeeded(report));
    return plan;
  };
}
