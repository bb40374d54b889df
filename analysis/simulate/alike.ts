// Units of a run that differ in nothing but the number after their name.
import { memoized } from "../../models/memo";
import type { Column, Row } from "./run";

const OWN = new Set(["id", "attackerId", "createdAt", "updatedAt", "leads", "tags", "notes"]);
const NUMBERED = / \(\d+\)/g;

const likenessOf = memoized((unit: Row | Column): string => {
  const rest = [unit.notes, "orders" in unit && unit.orders, unit.unit.rules.length];
  const profile = JSON.stringify(unit.profile, (key, value: unknown) =>
    OWN.has(key) ? undefined : value,
  );
  return (profile + JSON.stringify(rest)).replace(NUMBERED, "");
});

/** Identical units, under the first's figures. */
export interface Alike<T> {
  first: T;
  /** Where they stand in the run, in order. */
  places: number[];
  /** Without the count. */
  name: string;
}

export function alikeAmong<T extends Row | Column>(units: readonly T[]): Alike<T>[] {
  const byLikeness = new Map<string, Alike<T>>();
  units.forEach((unit, place) => {
    const known = byLikeness.get(likenessOf(unit));
    if (known) known.places.push(place);
    else byLikeness.set(likenessOf(unit), { first: unit, places: [place], name: unit.name });
  });
  return [...byLikeness.values()];
}

/** "Boyz ×4". */
export function countedName({ name, places }: Alike<unknown>): string {
  return places.length > 1 ? `${name} ×${places.length}` : name;
}
