// One of a roster's units, in both roles.
import { RANGES } from "../../models/limits";
import {
  type AttackerDraft,
  type DefenderDraft,
  attackerSchema,
  defenderSchema,
} from "../../models/profile";
import { createChecker } from "../records";
import type { Steps } from "../steps";
import { damagedAt } from "./damaged";
import { settleDefences } from "./defences";
import { canLead } from "./leaders";
import { switchOffLent } from "./lentWeapons";
import { readLoadouts } from "./loadouts";
import { readSquad } from "./models";
import { choosePowers } from "./powers";
import { singledOutIn } from "./reach";
import type { Reader } from "./readings";
import { collectSources } from "./sources";
import { type StatLine, factionsOf, handlersIn, keywordsOf, statLinesOf } from "./statLines";
import { type Entry, type Selection, descendants } from "./tree";
import type { Edition } from "./types";
import { type Gift, abilitiesOf } from "./unitAbilities";
import { weaponRows } from "./weapons";
import { FaultyUnit, type Remark } from "./wording";

interface Setting {
  name: string;
  army: string;
  edition: Edition;
  read: Reader;
  isShared: (rule: Entry) => boolean;
}

/** It has at least one role. `fault` says why the other could not be read. */
export interface ReadUnit {
  attacker?: AttackerDraft;
  defender?: DefenderDraft;
  fault?: string;
  keywords: string[];
  factions: string[];
  canLead: boolean;
  /** What it gives to other units. */
  gifts: Gift[];
}

/** Selections, profiles and rules. A large squad has about 100. */
const MAX_ENTRIES = 1_000;
const checkAttacker = createChecker(attackerSchema);
const checkDefender = createChecker(defenderSchema);

/** Null if the file prices none of it. */
export function pointsOf(unit: Selection): number | null {
  const costs = descendants(unit).flatMap(({ points }) => points ?? []);
  return costs.length > 0 ? Math.round(costs.reduce((sum, cost) => sum + cost)) : null;
}

function usablePoints(unit: Selection, remark: Remark): number | null {
  const points = pointsOf(unit);
  if (points === null || (points >= RANGES.points.min && points <= RANGES.points.max))
    return points;
  remark(`Its cost of ${points} points is left out.`);
  return null;
}

/** An attacker's toughness serves only Tank Shock, where the player picks the model that rams. */
function rammingToughness(lines: StatLine[], remark: Remark): number {
  const highest = Math.max(...lines.map(({ toughness }) => Number(toughness)));
  if (highest > RANGES.toughness.max)
    remark(`For Tank Shock, its Toughness of ${highest} is counted as ${RANGES.toughness.max}.`);
  return Math.min(highest, RANGES.toughness.max);
}

function describeFault(lines: StatLine[], reason: string): string {
  const { toughness, wounds } = RANGES;
  const printed = lines
    .map((line) => `T ${line.toughness}, Sv ${line.save || "missing"}, W ${line.woundsPerModel}`)
    .join("; ");
  const isTooLarge = lines.some(
    (line) => +line.toughness > toughness.max || +line.woundsPerModel > wounds.max,
  );
  const limits = `A defender can have T ${toughness.max} and W ${wounds.max} at most.`;
  return `Its stats (${printed}) can’t be used. ${isTooLarge ? limits : reason}`;
}

/** Throws `FaultyUnit` if neither role can be read. */
export function* readUnit(
  unit: Selection,
  { name, army, edition, read, isShared }: Setting,
  remark: Remark,
): Steps<ReadUnit> {
  const entries = descendants(unit).reduce(
    (sum, { profiles, rules }) => sum + 1 + profiles.length + rules.length,
    0,
  );
  if (entries > MAX_ENTRIES) throw new FaultyUnit(`It has more than ${MAX_ENTRIES} entries.`);
  const squad = readSquad(unit, canLead(unit), remark);
  yield 0;
  const loadouts = readLoadouts(squad, remark);
  yield 0;
  const sources = yield* collectSources(squad, read, isShared);
  const defences = settleDefences(squad, sources, edition, remark);
  const handlers = handlersIn(squad, sources, remark);
  const { lines, lineOf } = statLinesOf(squad, defences.of, (model) => handlers.includes(model));
  yield 0;
  const rows = weaponRows(loadouts, lineOf, singledOutIn(squad, sources), remark);
  switchOffLent(rows, sources, remark);
  choosePowers(rows, sources, remark);
  const [{ character, ...ownLine }, ...groups] = lines;
  const common = { name, army, points: usablePoints(unit, remark) };

  yield 0;
  const keywords = keywordsOf(squad);
  const defender = checkDefender({ ...ownLine, ...common, groups, keywords });
  yield 0;
  const checked = "draft" in defender ? [defender.draft, ...defender.draft.groups] : [];
  const abilities = abilitiesOf({ edition, squad, rows, lines: checked, defences }, remark);
  if ("draft" in defender) defender.draft.abilities = abilities.defender;
  const known = {
    keywords,
    factions: factionsOf(squad),
    canLead: squad.canLead,
    gifts: abilities.gifts,
  };
  const statsFault = "reason" in defender ? describeFault(lines, defender.reason) : "";
  if (rows.length === 0) {
    if ("reason" in defender) throw new FaultyUnit(statsFault);
    remark("It has no weapons, so it is a defender only.");
    return { ...known, defender: defender.draft };
  }
  yield 0;
  const attacker = checkAttacker({
    ...common,
    models: squad.size,
    toughness: rammingToughness(lines, remark),
    damagedAt: damagedAt(sources, remark),
    weapons: rows.map(({ weapon }) => weapon),
    abilities: abilities.attacker,
  });
  if ("reason" in attacker) {
    if ("reason" in defender) throw new FaultyUnit(statsFault);
    return {
      ...known,
      defender: defender.draft,
      fault: `It arrives as a defender only. ${attacker.reason}`,
    };
  }
  if ("reason" in defender)
    return {
      ...known,
      attacker: attacker.draft,
      fault: `It arrives as an attacker only. ${statsFault}`,
    };
  return { ...known, attacker: attacker.draft, defender: defender.draft };
}
