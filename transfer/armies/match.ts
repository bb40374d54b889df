// Which of a roster's units is which of the stored army's.
import type { ArmyRecord, ListedUnit } from "../../models/army/record";
import { hashOf } from "../../models/hash";
import { nameKey, splitNumber } from "../../models/names";
import type { Attacker, Defender, Library } from "../../models/profile";
import type { Roster } from "../roster/types";
import { factsOf, likeness, pairUp } from "./pairing";
import { type Roles, bodyOf, byUnit, isEdited } from "./units";

/** How alike two units with different names must be to count as one. */
const RENAMED = 0.75;

type StoredUnit = Roles<Attacker, Defender>;

export interface Arrival extends Pick<ListedUnit, "fileId" | "datasheet" | "content"> {
  /** It has no roles if the file gets it wrong. */
  unit: Roles;
  printedName: string;
}

/** One unit, in as many of its three versions as it has. */
export interface Match {
  last?: ListedUnit;
  stored?: StoredUnit;
  listed?: Arrival;
}

export const datasheetOf = (name: string): string => hashOf(nameKey(name));

/** Whether a name is the datasheet's, with or without a number. */
export function bearsName(name: string, datasheet: string): boolean {
  return [name, splitNumber(name).stem].map(datasheetOf).includes(datasheet);
}

function bodiesOf({ attacker, defender }: ListedUnit["said"] = {}): object {
  return { attacker: attacker && bodyOf(attacker), defender: defender && bodyOf(defender) };
}

function arrivalsOf(roster: Roster): Arrival[] {
  const arrived = byUnit(roster);
  const ids = roster.units.map(({ fileId }) => fileId);
  return roster.units.map(({ name, datasheet, fileId }) => {
    const unit = arrived.get(nameKey(name)) ?? { name, roles: [] };
    const isUnique = fileId !== "" && ids.indexOf(fileId) === ids.lastIndexOf(fileId);
    return {
      unit,
      printedName: datasheet,
      fileId: isUnique ? hashOf(fileId) : null,
      datasheet: datasheetOf(datasheet),
      content: hashOf(JSON.stringify(bodiesOf(unit))),
    };
  });
}

function recorded(record: ArmyRecord, units: StoredUnit[]): Match[] {
  const byId = new Map<string | undefined, StoredUnit>(
    units.flatMap((unit) => unit.roles.map(({ id }) => [id, unit] as const)),
  );
  const unclaimed = new Set(units);
  const known = record.units.map((last): Match => {
    const stored = byId.get(last.ids.defender) ?? byId.get(last.ids.attacker);
    return stored && unclaimed.delete(stored) ? { last, stored } : { last };
  });
  return [...known, ...[...unclaimed].map((stored) => ({ stored }))];
}

/** The recorded units come first, in the record's order. */
export function matchUnits(roster: Roster, army: Library, record?: ArmyRecord): Match[] {
  const numberOf = ({ name }: StoredUnit): number => splitNumber(name).number;
  const units = [...byUnit(army).values()].sort((a, b) => numberOf(a) - numberOf(b));
  const olds: Match[] = record ? recorded(record, units) : units.map((stored) => ({ stored }));
  const arrivals = arrivalsOf(roster);
  const facts = new Map<ListedUnit["said"] | undefined, Set<string>>();
  const factsIn = (roles?: ListedUnit["said"]): Set<string> => {
    const found = facts.get(roles) ?? factsOf(bodiesOf(roles));
    facts.set(roles, found);
    return found;
  };
  const alike = ({ last, stored }: Match, { unit }: Arrival): number =>
    likeness(factsIn(last?.said ?? stored), factsIn(unit));
  const pairs = new Map<Match, Arrival>();
  const pair = (score: (old: Match, next: Arrival) => number | false): void =>
    pairUp(pairs, olds, arrivals, score);

  const sameId = ({ last }: Match, { fileId }: Arrival): boolean =>
    !!fileId && last?.fileId === fileId;
  const sameSheet = ({ last, stored }: Match, { datasheet }: Arrival): boolean => {
    if (last || !stored) return last?.datasheet === datasheet;
    return bearsName(stored.name, datasheet);
  };
  pair((old, next) => sameId(old, next) && +sameSheet(old, next));
  // A copied or rebuilt list has all new ids. In any other, a new id on other content is a new unit.
  const idsLast = pairs.size > 0;
  pair((old, next) => old.last?.content === next.content && +sameSheet(old, next));
  pair((old, next) => {
    const isOther = idsLast && old.last?.fileId && next.fileId;
    return !isOther && sameSheet(old, next) && 1 + alike(old, next);
  });
  pair((old, next) => {
    const mayBeRenamed = record ? sameId(old, next) : old.stored?.roles.some(isEdited);
    return !!mayBeRenamed && alike(old, next) >= RENAMED && alike(old, next);
  });

  const matched = new Set(pairs.values());
  const added = arrivals.filter((each) => !matched.has(each) && each.unit.roles.length > 0);
  return [
    ...olds.map((old) => ({ ...old, listed: pairs.get(old) })),
    ...added.map((listed) => ({ listed })),
  ];
}
