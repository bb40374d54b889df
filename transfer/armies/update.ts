// Lays a roster over the stored army of its name, which for a new army is nothing.
import { type ArmyRecord, listingOf, recordOf } from "../../models/army/record";
import { teacherOf } from "../../models/lessons/teach";
import { type Library, type Profile, isAttacker } from "../../models/profile";
import type { Stamp } from "../../models/stamp";
import type { Roster } from "../roster/types";
import { mergeAttachments, stays } from "./attachments";
import { type Built, entriesOf, namesOf, profilesOf } from "./build";
import { differences } from "./differences";
import { type LeaderAnswers, type LeaderQuestion, askLeaders } from "./leaders";
import { matchUnits } from "./match";
import { type Offer, outcomeOf } from "./outcome";
import { reread } from "./readings";
import type { RulesUpdate } from "./ruleMerge";
import { updateRules } from "./rules";
import { KINDS, profilesIn } from "./units";

/** The profiles are the whole army as it will be. */
export interface ArmyUpdate extends Library {
  write: Profile[];
  deleteIds: string[];
  record: ArmyRecord;
  /** The names of units. */
  added: string[];
  gone: string[];
  changed: { name: string; what: string[] }[];
  rules: RulesUpdate;
  offers: Offer[];
  leaders: LeaderQuestion[];
  /** What the reader guessed, and where the player's choices and the list disagree. */
  remarks: Roster["remarks"];
}

export interface Answers {
  /** The ids of the offers that the player has ticked. */
  ticked?: string[];
  leads?: LeaderAnswers;
}

const UNSAVED: Stamp = { newId: () => "", now: "" };

function changesTo({ stored, profiles, name }: Built): string[] {
  if (!stored) return [];
  const what = KINDS.flatMap((kind) => {
    const [old, next] = [stored[kind], profiles[kind]];
    if (!next || old === next) return [];
    return old ? differences(old, next) : [kind === "attacker" ? "weapons" : "stats"];
  });
  return [...new Set(name === stored.name ? what : [`name (was ${stored.name})`, ...what])];
}

export function updateOf(
  roster: Roster,
  library: Library,
  { ticked = [], leads = {} }: Answers = {},
  stamp = UNSAVED,
): ArmyUpdate {
  const army = profilesIn(library, roster.name);
  const record = recordOf(library, roster.name);
  const listing = listingOf(library, roster.name);
  const teach = teacherOf(library.lessons ?? {}, [...army.attackers, ...roster.attackers]);
  const matches = matchUnits(roster, army, listing).map((match) => reread(match, teach));
  const before = [...army.attackers, ...army.defenders];
  const [storedRules, listedRules] = [record?.rules ?? [], roster.rules.map(teach)];
  const setting = { hasRecord: !!listing, profiles: before, storedRules, listedRules, ticked };
  const outcomes = matches.map((match) => outcomeOf(match, setting));
  const hosts = mergeAttachments(outcomes, roster.edition);
  const names = namesOf(outcomes.filter(stays));
  const leaders = askLeaders(roster, names, hosts, leads);
  const armyName = before[0]?.army ?? roster.name;
  const units = outcomes.map((unit): Built => {
    const name = names.get(unit) ?? unit.stored?.name ?? "";
    const host = hosts.get(unit);
    const place = { name, army: armyName, leads: (host && names.get(host)) ?? null };
    return { ...unit, name, profiles: profilesOf(unit, place, stamp) };
  });
  const rules = updateRules(
    listedRules,
    {
      rules: storedRules,
      units: record?.units ?? [],
      listedRules: record?.listedRules?.map(teach),
    },
    units,
    ticked,
  );
  const after = units.flatMap(({ profiles }) => Object.values(profiles));
  const gone = units.flatMap((unit) => (stays(unit) ? [] : (unit.stored ?? [])));
  const byListedName = new Map(units.map(({ listed, name }) => [listed?.unit.name, name]));
  return {
    attackers: after.filter(isAttacker),
    defenders: after.filter((profile) => "save" in profile),
    write: after.filter((profile) => !before.includes(profile)),
    deleteIds: gone.flatMap(({ roles }) => roles.map(({ id }) => id)),
    record: {
      id: record?.id ?? stamp.newId(),
      army: armyName,
      rules: rules.rules,
      listedRules: rules.listed.get(null),
      units: entriesOf(units, rules.listed),
    },
    added: units.filter((unit) => stays(unit) && !unit.stored).map(({ name }) => name),
    gone: gone.map(({ name }) => name),
    changed: units
      .map((unit) => ({ name: unit.name, what: changesTo(unit) }))
      .filter(({ what }) => what.length > 0),
    rules,
    offers: [...units, rules].flatMap(({ offers }) => offers),
    leaders,
    remarks: [
      ...roster.remarks.map(({ unit, text }) => ({ unit: byListedName.get(unit) || unit, text })),
      ...units.flatMap(({ name, remarks }) => remarks.map((text) => ({ unit: name, text }))),
    ],
  };
}

export function describeUpdate({ added, changed, gone, rules }: ArmyUpdate): string {
  const counts = Object.entries({ new: added, changed, gone })
    .filter(([, units]) => units.length > 0)
    .map(([word, units]) => `${units.length} ${word}`);
  return (
    counts.join(", ") || (describeRules(rules, true) ? "only its rules changed" : "nothing changed")
  );
}

/** One line on the rules that arrive, or on what an update does to them. Empty if there is nothing. */
export function describeRules({ added, changed, gone }: RulesUpdate, updates: boolean): string {
  const listOf = (names: string[]): string => [...new Set(names)].join(", ");
  if (!updates) return listOf(added);
  return Object.entries({ New: added, Changed: changed, Gone: gone })
    .flatMap(([word, names]) => (names.length > 0 ? `${word}: ${listOf(names)}.` : []))
    .join(" ");
}
