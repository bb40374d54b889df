// Who gets an army's rule, and how it reads in a list.
import type { Ability } from "../models/ability";
import { type Unit, armyKey, unitsOf } from "../models/army";
import type { ArmyRule } from "../models/army/armyRule";
import { passesTest } from "../models/keywordTest";
import { nameKey } from "../models/names";
import type { Kind, Library } from "../models/profile";
import { NOT_COUNTED, describeAbility, describeSwitch } from "../utils/abilityWording";
import { counted, firstLines } from "../utils/format";

const NAMES_SHOWN = 4;
const ROLE_WORDS: Record<Kind, string> = { attacker: "Attacking", defender: "Defending" };

/** Leaders count with their squads, as they do on the table. */
export function unitsIn(library: Library, army: string): Unit[] {
  const units = unitsOf(library);
  const { parts = [] } = units.armies.find(({ name }) => armyKey(name) === armyKey(army)) ?? {};
  return [...new Set(parts.flatMap(({ id }) => units.unitOf(id) ?? []))];
}

function passes({ parts }: Unit, tests: readonly string[]): boolean {
  const keywords = parts.flatMap(({ defender }) => defender?.keywords ?? []).map(nameKey);
  return tests.every((test) => passesTest(test, keywords));
}

const hasEffects = ({ attacker, defender }: ArmyRule): boolean =>
  attacker.length + defender.length > 0;

/** Whether it acts for the unit in this role, or might, since it is not counted. */
export function reaches(rule: ArmyRule, unit: Unit, role: Kind): boolean {
  return passes(unit, rule.units) && (rule[role].length > 0 || !hasEffects(rule));
}

function share(some: number, all: number): string {
  if (some === 0) return "No unit";
  return some === all ? "Every unit" : `${some} of ${counted(all, "unit")}`;
}

/** "2 of 9 units: Squad, Lancers". */
export function describeReach(tests: readonly string[], units: readonly Unit[]): string {
  const names = units.filter((unit) => passes(unit, tests)).map(({ name }) => name);
  if (names.length === 0) return "No unit of this army has these keywords";
  const count = share(names.length, units.length);
  return names.length === units.length
    ? `${count} (${units.length})`
    : `${count}: ${firstLines(names, NAMES_SHOWN).join(", ")}`;
}

/** An option of a "pick one" goes by its label. */
function describePart(ability: Ability, role: Kind): string {
  const option = ability.pick !== null && ability.fact !== null ? `${ability.fact} · ` : "";
  return option + describeAbility(ability, role);
}

/** A line for each set of effects. With `only`, those of one role. */
export function describeEffects(rule: Record<Kind, Ability[]>, only?: Kind): string {
  const roles = only ? [only] : (["attacker", "defender"] as const);
  const lines = roles.flatMap((role) =>
    rule[role].map((each) => (only ? "" : `${ROLE_WORDS[role]}: `) + describePart(each, role)),
  );
  return lines.join("\n") || NOT_COUNTED;
}

/** "2 of 9 units: INFANTRY". */
export function describeUnits(rule: ArmyRule, units: readonly Unit[]): string {
  const count = share(units.filter((unit) => passes(unit, rule.units)).length, units.length);
  return rule.units.length > 0 ? `${count}: ${rule.units.join(", ")}` : count;
}

/** Whose switch it is, and who gives it. */
export function describeUse({ attacker, defender, bearer }: ArmyRule): string | undefined {
  const switches = new Set([...attacker, ...defender].map(describeSwitch));
  return [...switches, ...(bearer === null ? [] : [`From ${bearer}`])].join(" · ") || undefined;
}
