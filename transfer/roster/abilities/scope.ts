// Everything that governs an effect: whose it is, against what, and what it waits for.
import type { Condition } from "../../../models/ability";
import type { WeaponKind } from "../../../models/weapon";
import type { Wait } from "./meaning";
import type { Clause } from "./reading";

export interface Scope {
  who: Clause["who"] | null;
  /** Whom "that unit" means, once the text has brought in other friends. */
  group: Clause["who"] | null;
  /** Who gets it if nobody is named: the one that a condition is about. */
  fallback: Clause["who"] | null;
  kinds: WeaponKind[];
  phases: WeaponKind[];
  conditions: Condition[];
  waits: Wait[];
  against: string[];
  units: string[];
  models: string[];
  weapons: string[];
  /** Terms that colour the effects, such as INCOMING or INSTEAD. */
  notes: string[];
  /** Terms that were not understood. */
  doubts: string[];
}

export const OPEN: Scope = {
  ...{ who: null, group: null, fallback: null, kinds: [], phases: [], conditions: [], waits: [] },
  ...{ against: [], units: [], models: [], weapons: [], notes: [], doubts: [] },
};

/** Keeps the work for each effect bounded, however long the text is. */
const MOST = 12;
export const union = <T>(first: T[], second: T[]): T[] =>
  [...new Set([...first, ...second])].slice(0, MOST);

export const doubted = (scope: Scope): Scope => ({
  ...scope,
  doubts: union(scope.doubts, ["CONTEXT"]),
});
