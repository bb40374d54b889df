// Edits to an army's rules, for `changeLibrary`. Each throws to refuse.
import { LIMITS } from "../limits";
import { profileKey } from "../names";
import type { Library } from "../profile";
import type { ArmyRule } from "./armyRule";
import type { Part } from "./parts";
import { type ArmyRecord, recordOf } from "./record";

export function rulesOf(library: Library, army: string | null): readonly ArmyRule[] {
  return (army !== null && recordOf(library, army)?.rules) || NONE;
}

const NONE: readonly ArmyRule[] = [];

/** Rules have no ids, so one is found by all that it says. */
export function placeOf(rule: ArmyRule | undefined, rules: readonly ArmyRule[]): number {
  return rules.findIndex((each) => JSON.stringify(each) === JSON.stringify(rule));
}

/** A typed-in army gets its record, under `newId`, with its first rule. */
export function planRules(
  library: Library,
  army: string,
  edit: (rules: ArmyRule[]) => void,
  newId: string,
): { armyRecords: ArmyRecord[] } {
  const record = recordOf(library, army) ?? { id: newId, army, units: [], rules: [] };
  const rules = [...record.rules];
  edit(rules);
  if (rules.length > LIMITS.armyRules) {
    throw new Error(`an army can have ${LIMITS.armyRules} rules at most`);
  }
  return { armyRecords: [{ ...record, rules }] };
}

/** The records that change when `bearers` take a new name or, with null, leave their army. */
export function bearersFollowing(
  { armyRecords = [] }: Library,
  bearers: readonly Part[],
  name: string | null,
): ArmyRecord[] {
  const keys = new Set(bearers.map(profileKey));
  return armyRecords.flatMap((record) => {
    const follows = ({ bearer }: ArmyRule): boolean =>
      bearer !== null &&
      bearer !== name &&
      keys.has(profileKey({ name: bearer, army: record.army }));
    if (!record.rules.some(follows)) return [];
    const rules = record.rules.flatMap((rule) => {
      if (!follows(rule)) return rule;
      return name === null ? [] : { ...rule, bearer: name };
    });
    return { ...record, rules };
  });
}
