// Who gets an army's rule, and how it reads in a list.
import { type Ability, isCounted } from "../models/ability";
import { type Unit, armyKey, unitsOf } from "../models/army";
import { type ArmyRule, qualifies } from "../models/army/armyRule";
import type { Kind, Library } from "../models/profile";
import { NOT_COUNTED, describeInList, describeSwitch } from "../utils/abilityWording";
import { counted, firstLines } from "../utils/format";

const NAMES_SHOWN = 4;
const ROLE_WORDS: Record<Kind, string> = { attacker: "Attacking", defender: "Defending" };

/** Leaders count with their squads, as they do on the table. */
export function unitsIn(library: Library, army: string): Unit[] {
  const units = unitsOf(library);
  const { parts = [] } = units.armies.find(({ name }) => armyKey(name) === armyKey(army)) ?? {};
  return [...new Set(parts.flatMap(({ id }) => units.unitOf(id) ?? []))];
}

const hasRoles = ({ attacker, defender }: ArmyRule): boolean =>
  attacker.length + defender.length > 0;

/** Whether it acts for the unit in this role, or might, since it is not counted. */
export function reaches(rule: ArmyRule, unit: Unit, role: Kind): boolean {
  return qualifies(unit.parts, rule.units) && (rule[role].length > 0 || !hasRoles(rule));
}

function share(some: number, all: number): string {
  if (some === 0) return "No unit";
  return some === all ? "Every unit" : `${some} of ${counted(all, "unit")}`;
}

/** "2 of 9 units: Squad, Lancers". */
export function describeReach(tests: readonly string[], units: readonly Unit[]): string {
  const names = units.filter((unit) => qualifies(unit.parts, tests)).map(({ name }) => name);
  if (names.length === 0) return "No unit of this army has these keywords";
  const count = share(names.length, units.length);
  return names.length === units.length
    ? `${count} (${units.length})`
    : `${count}: ${firstLines(names, NAMES_SHOWN).join(", ")}`;
}

/** A line for each set of effects. With `only`, those of one role. */
export function describeEffects(rule: Record<Kind, Ability[]>, only?: Kind): string {
  const roles = only ? [only] : (["attacker", "defender"] as const);
  const lines = roles.flatMap((role) =>
    rule[role]
      .filter(isCounted)
      .map((each) => (only ? "" : `${ROLE_WORDS[role]}: `) + describeInList(each, role)),
  );
  if (lines.length === 0) return NOT_COUNTED;
  const isWhole = roles.every((role) => rule[role].every(isCounted));
  return [...lines, ...(isWhole ? [] : ["The rest is not counted"])].join("\n");
}

/** Who gets it and who gives it: "2 of 9 units (INFANTRY), from Captain". */
export function describeUnits({ units: tests, bearer }: ArmyRule, units: readonly Unit[]): string {
  const count = share(units.filter((unit) => qualifies(unit.parts, tests)).length, units.length);
  return (
    count + (tests.length > 0 ? ` (${tests.join(", ")})` : "") + (bearer ? `, from ${bearer}` : "")
  );
}

export function describeSwitches({ attacker, defender }: ArmyRule): string | undefined {
  return (
    [...new Set([...attacker, ...defender].filter(isCounted).map(describeSwitch))].join(" · ") ||
    undefined
  );
}
