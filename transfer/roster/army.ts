// From a roster's tree to one army.
import { LIMITS } from "../../models/limits";
import { freeName, nameKey } from "../../models/names";
import { TooLarge } from "../limits";
import type { Steps } from "../steps";
import { warmUp } from "./abilities/warmUp";
import { armyRulesOf, giftRulesOf } from "./armyRules";
import { returnGifts } from "./gifts";
import { switchOnLed, whoMayLead } from "./leaders";
import { createReader, keyOf } from "./readings";
import { refused } from "./refusals";
import { hasStats, sharedRulesIn, unitsIn } from "./sharedRules";
import { asKeywords } from "./statLines";
import { type Entry, type Selection, descendants } from "./tree";
import type { Edition, Roster } from "./types";
import { type ReadUnit, pointsOf, readUnit } from "./unit";
import { FaultyUnit, type Remark, clipped } from "./wording";

const MAX_UNITS = 500;
const MAX_REMARK = 500;

interface Arrived extends ReadUnit {
  unit: Selection;
  name: string;
  datasheet: string;
  remark: Remark;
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

export function* readArmy(tree: Selection, edition: Edition): Steps<Roster> {
  const listed = unitsIn(tree);
  if (listed.length === 0) throw refused("This roster has no units.");
  if (listed.length > MAX_UNITS)
    throw new TooLarge(
      `This roster has more than ${MAX_UNITS} units. Split it into smaller lists.`,
    );
  if (!listed.some(hasStats))
    throw refused("This roster names its units but holds no stats for them.");

  const army = clipped(tree.name.replace(/\s+/g, " "), LIMITS.nameLength) || "Imported army";
  const remarks: Roster["remarks"] = [];
  const invalid: Roster["invalid"] = [];
  const units: Roster["units"] = [];
  const arrived: Arrived[] = [];
  const taken = new Set<string>();
  const read = createReader(
    asKeywords(listed.flatMap(descendants).flatMap(({ categories }) => categories)),
  );
  yield* warmUp();
  const shared = yield* sharedRulesIn(tree, read);
  const sharedKeys = new Set(shared.map(keyOf));
  const isShared = (rule: Entry): boolean => sharedKeys.has(keyOf(rule));
  for (const unit of listed) {
    yield 0;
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
      const found = yield* readUnit(unit, { name, army, edition, read, isShared }, remark);
      if (unit.name.length > LIMITS.nameLength)
        remark(`Its name is cut to ${LIMITS.nameLength} characters.`);
      if (found.fault) invalid.push({ name, reason: found.fault });
      arrived.push({ ...found, unit, name, datasheet, remark });
    } catch (error) {
      if (!(error instanceof FaultyUnit)) throw error;
      remarks.length -= said.size;
      invalid.push({ name, reason: clipped(error.message, MAX_REMARK) });
    }
  }
  const rules: Roster["rules"] = [];
  for (const rule of shared) {
    yield 0;
    rules.push(...armyRulesOf(rule, arrived, read, edition));
  }
  yield 0;
  rules.push(...giftRulesOf(arrived));
  for (const { name, bearer } of rules.splice(LIMITS.armyRules))
    remarks.push({
      unit: bearer ?? army,
      text: `An army can have ${LIMITS.armyRules} rules, so ${name} is left out.`,
    });
  yield 0;
  const joined = attach(arrived);
  returnGifts(joined, edition);
  joined.forEach(switchOnLed);
  yield 0;

  const summed = listed.reduce((sum, unit) => sum + (pointsOf(unit) ?? 0), 0);
  return {
    name: army,
    edition,
    points: Math.round(tree.points ?? 0) || summed || null,
    attackers: arrived.flatMap(({ attacker }) => attacker ?? []),
    defenders: arrived.flatMap(({ defender }) => defender ?? []),
    units,
    rules,
    mayLead: yield* whoMayLead(arrived),
    remarks,
    invalid,
  };
}
