// From a roster's tree to one army.
import { LIMITS } from "../../models/limits";
import { freeName, nameKey } from "../../models/names";
import { TooLarge } from "../limits";
import { returnGifts } from "./gifts";
import { whoMayLead } from "./leaders";
import { isStatLine } from "./models";
import { refused } from "./refusals";
import { abilitiesOn, isUnitRule } from "./sources";
import { type Entry, type Selection, descendants } from "./tree";
import type { Edition, Roster } from "./types";
import { type ReadUnit, pointsOf, readUnit } from "./unit";
import { FaultyUnit, type Remark, clipped } from "./wording";

const MAX_UNITS = 500;
const MAX_REMARK = 500;

interface Listed {
  unit: Selection;
  armyRules: Entry[];
}

interface Arrived extends ReadUnit {
  unit: Selection;
  name: string;
  datasheet: string;
  remark: Remark;
}

function hasStats(selection: Selection): boolean {
  return descendants(selection).some(({ profiles }) => profiles.some(isStatLine));
}

function isUnit(selection: Selection): boolean {
  return selection.type === "unit" || selection.type === "model" || hasStats(selection);
}

/** Allies are further forces, which the first force's rules do not reach. */
function unitsIn({ children, forces }: Selection): Listed[] {
  const armyRules = children
    .filter((setting) => !isUnit(setting))
    .flatMap(descendants)
    .flatMap((setting) => [...setting.rules.filter(isUnitRule), ...abilitiesOn(setting)]);
  return [
    ...children.filter(isUnit).map((unit) => ({ unit, armyRules })),
    ...forces.flatMap(unitsIn),
  ];
}

/** Gives the joined units, each with its squad first. */
function attach(arrived: Arrived[]): Arrived[][] {
  const byId = new Map(
    arrived.flatMap((each) => descendants(each.unit).map(({ id }) => [id, each] as const)),
  );
  const hosts = new Map<Arrived, Arrived>();
  for (const leader of arrived) {
    const link = descendants(leader.unit)
      .flatMap(({ links }) => links)
      .find(({ joins, to }) => joins && to && byId.get(to) !== leader);
    if (!link) continue;
    const host = byId.get(link.to);
    let top = host;
    while (top && top !== leader) top = hosts.get(top);
    if (!host || top === leader) {
      leader.remark(
        `It is not attached: the unit that it joins ${host ? "already joins it" : "did not arrive"}.`,
      );
      continue;
    }
    hosts.set(leader, host);
    for (const role of [leader.attacker, leader.defender]) if (role) role.leads = host.name;
  }
  const withLeaders = (host: Arrived): Arrived[] => [
    host,
    ...arrived.filter((each) => hosts.get(each) === host).flatMap(withLeaders),
  ];
  return arrived.filter((each) => !hosts.has(each)).map(withLeaders);
}

export function readArmy(tree: Selection, edition: Edition): Roster {
  const listed = unitsIn(tree);
  if (listed.length === 0) throw refused("This roster has no units.");
  if (listed.length > MAX_UNITS)
    throw new TooLarge(
      `This roster has more than ${MAX_UNITS} units. Split it into smaller lists.`,
    );
  if (!listed.some(({ unit }) => hasStats(unit)))
    throw refused("This roster names its units but holds no stats for them.");

  const army = clipped(tree.name.replace(/\s+/g, " "), LIMITS.nameLength) || "Imported army";
  const remarks: Roster["remarks"] = [];
  const invalid: Roster["invalid"] = [];
  const units: Roster["units"] = [];
  const arrived: Arrived[] = [];
  const taken = new Set<string>();
  for (const { unit, armyRules } of listed) {
    const datasheet = clipped(unit.name, LIMITS.nameLength) || "Unit";
    const name = freeName(datasheet, taken);
    units.push({ name, datasheet, fileId: unit.id });
    taken.add(nameKey(name));
    const said = new Set<string>();
    const remark: Remark = (text) => {
      if (!said.has(text)) remarks.push({ unit: name, text: clipped(text, MAX_REMARK) });
      said.add(text);
    };
    try {
      const read = readUnit(unit, { name, army, edition, armyRules }, remark);
      if (unit.name.length > LIMITS.nameLength)
        remark(`Its name is cut to ${LIMITS.nameLength} characters.`);
      if (read.fault) invalid.push({ name, reason: read.fault });
      arrived.push({ ...read, unit, name, datasheet, remark });
    } catch (error) {
      if (!(error instanceof FaultyUnit)) throw error;
      remarks.length -= said.size;
      invalid.push({ name, reason: clipped(error.message, MAX_REMARK) });
    }
  }
  returnGifts(attach(arrived));

  const summed = listed.reduce((sum, { unit }) => sum + (pointsOf(unit) ?? 0), 0);
  return {
    name: army,
    edition,
    points: Math.round(tree.points ?? 0) || summed || null,
    attackers: arrived.flatMap(({ attacker }) => attacker ?? []),
    defenders: arrived.flatMap(({ defender }) => defender ?? []),
    units,
    rules: [],
    mayLead: whoMayLead(arrived),
    remarks,
    invalid,
  };
}
