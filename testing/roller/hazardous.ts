// What Hazardous weapons do to their own unit.
import type { Situation } from "../../models/simulation";
import { type Rng, d6 } from "./dice";
import { isEleventh } from "./editions";

interface Bearers {
  models: number;
  woundsPerModel: number;
  /** A unit of monsters or vehicles. */
  isLarge: boolean;
}

/** The wounds that the unit loses, before Feel No Pain. */
export function rollHazardous(
  ruleset: Situation["ruleset"],
  dice: number,
  { models, woundsPerModel, isLarge }: Bearers,
  rng: Rng,
): number {
  let lost = 0;
  for (let die = 0; die < dice; die++) {
    const face = d6(rng);
    if (isEleventh({ ruleset })) lost += face > 2 ? 0 : isLarge ? 3 : 1;
    else if (face === 1) lost += Math.min(3, woundsPerModel - (lost % woundsPerModel));
  }
  return Math.min(lost, models * woundsPerModel);
}
