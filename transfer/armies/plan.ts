import type { ArmyRecord } from "../../models/army/record";
import type { Library, Profile } from "../../models/profile";
import type { Stamp } from "../../models/stamp";
import { counted } from "../../utils/format";
import { type OnDuplicate, profilesToWrite } from "../merge";
import { type ArmyChoice, type Arrivals, nameErrors, named } from "./choices";
import { byUnit } from "./units";
import { describeUpdate, updateOf } from "./update";

export interface ImportPlan {
  write: Profile[];
  deleteIds: string[];
  armyRecords: ArmyRecord[];
  /** How many of the written come from profile files. */
  fromFiles: number;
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
  const write = profilesToWrite(file, library, onDuplicate, stamp);
  const plan: ImportPlan = {
    write,
    deleteIds: [],
    armyRecords: [],
    fromFiles: write.length,
    reports: [],
  };
  armies.forEach(({ name, updates, ticked }, index) => {
    const roster = named(file.rosters[index], name);
    const update = updateOf(roster, library, ticked, stamp);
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
