// Six generic defenders that span what an army meets. They are in no library.
import { type Unit, loneUnit } from "./army";
import { type QuickUnit, quickProfile } from "./game/quick";

type Stats = [models: number, toughness: number, save: number, wounds: number, points: number];

function target(name: string, stats: Stats, keywords: string[], invuln?: number): QuickUnit {
  const [models, toughness, save, woundsPerModel, points] = stats;
  const record = { name, models, toughness, save, invuln, woundsPerModel, points, keywords };
  // Set-ups store these ids, so a new name needs a migration.
  return { id: `standard:${name}`, record };
}

export const STANDARD_TARGETS: readonly QuickUnit[] = [
  target("Light infantry", [10, 3, 5, 1, 65], ["INFANTRY"]),
  target("Power armour", [10, 4, 3, 2, 160], ["INFANTRY"]),
  target("Elite infantry", [5, 5, 2, 3, 180], ["INFANTRY"], 4),
  target("Large monster", [1, 10, 3, 14, 190], ["MONSTER"], 5),
  target("Main battle tank", [1, 11, 2, 13, 180], ["VEHICLE"]),
  target("Towering walker", [1, 11, 3, 26, 380], ["VEHICLE", "WALKER", "TITANIC"], 5),
];

const made = new Map<string, Unit>();

/** The same object each time, as a library's units are. */
export function standardUnit(id: string): Unit | undefined {
  const found = STANDARD_TARGETS.find((each) => each.id === id);
  if (found && !made.has(id)) made.set(id, loneUnit(quickProfile(found)));
  return made.get(id);
}
