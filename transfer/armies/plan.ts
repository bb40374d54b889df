import type { Library } from "../../models/profile";
import type { Stamp } from "../../models/stamp";
import { counted } from "../../utils/format";
import { type FilePlan, type OnDuplicate, planFile } from "../merge";
import { type ArmyChoice, type Arrivals, nameErrors, named } from "./choices";
import { byUnit } from "./units";
import { describeUpdate, updateOf } from "./update";

export interface ImportPlan extends FilePlan {
  deleteIds: string[];
  /** A sentence on each army. */
  reports: string[];
}

/** All that an import of rosters changes, profile files included. Throws if a name is taken. */
export function planImport(
  file: Arrivals,
  { armies, onDuplicate }: { armies: ArmyChoice[]; onDuplicate: OnDuplicate },
  library: Library,
  stamp: Stamp,
): ImportPlan {
  const error = nameErrors(armies, file, library).find(Boolean);
  if (error) throw new Error(error);
  const plan: ImportPlan = {
    ...planFile(file, library, onDuplicate, stamp),
    deleteIds: [],
    reports: [],
  };
  armies.forEach(({ name, updates, ...answers }, index) => {
    const roster = named(file.rosters[index], name);
    const update = updateOf(roster, library, answers, stamp);
    plan.armyRecords.push(update.record);
    plan.write = plan.write.concat(update.write);
    plan.deleteIds = plan.deleteIds.concat(update.deleteIds);
    plan.reports.push(
      updates
        ? `Updated ${roster.name}: ${describeUpdate(update)}`
        : `Added ${roster.name}: ${counted(byUnit(roster).size, "unit")}`,
    );
  });
  return plan;
}
