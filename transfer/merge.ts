import type { ArmyRecord } from "../models/army/record";
import { byProfileKey, profileKey } from "../models/names";
import type { Draft, Drafts, Library, Profile } from "../models/profile";
import { type Stamp, toAttacker, toDefender } from "../models/stamp";
import { type Filed, type FiledRule, duplicateRules, recordsWith } from "./armyRules";

export type OnDuplicate = "skip" | "replace";

function withMatches<D extends Draft, P extends Profile>(drafts: D[], stored: readonly P[]) {
  if (drafts.length === 0) return [];
  const byKey = byProfileKey(stored);
  return drafts.map((draft) => ({ draft, match: byKey.get(profileKey(draft)) }));
}

export interface Matches {
  /** How many profiles and rules are new. */
  fresh: number;
  /** The stored profiles that have a draft's kind, army and name. */
  stored: Profile[];
  /** The rules that their army already has. */
  rules: FiledRule[];
}

export function findMatches(drafts: Filed, library: Library): Matches {
  const pairs = [
    ...withMatches(drafts.attackers, library.attackers),
    ...withMatches(drafts.defenders, library.defenders),
  ];
  const stored = pairs.flatMap(({ match }) => match ?? []);
  const { armyRules = [] } = drafts;
  const rules = duplicateRules(armyRules, library);
  return { fresh: pairs.length - stored.length + armyRules.length - rules.length, stored, rules };
}

/** The profiles that an import writes. */
export function profilesToWrite(
  drafts: Drafts,
  library: Library,
  onDuplicate: OnDuplicate,
  stamp: Stamp,
): Profile[] {
  const wanted = ({ match }: { match?: Profile }): boolean => !match || onDuplicate === "replace";
  return [
    ...withMatches(drafts.attackers, library.attackers)
      .filter(wanted)
      .map(({ draft, match }) => toAttacker(draft, stamp, match)),
    ...withMatches(drafts.defenders, library.defenders)
      .filter(wanted)
      .map(({ draft, match }) => toDefender(draft, stamp, match)),
  ];
}

export interface FilePlan {
  isImport: true;
  write: Profile[];
  armyRecords: ArmyRecord[];
  /** How many profiles and rules are taken from profile files. */
  fromFiles: number;
}

export function planFile(
  file: Filed,
  library: Library,
  onDuplicate: OnDuplicate,
  stamp: Stamp,
): FilePlan {
  const { armyRules = [] } = file;
  const skipped = new Set(onDuplicate === "replace" ? [] : duplicateRules(armyRules, library));
  const rules = armyRules.filter((rule) => !skipped.has(rule));
  const write = profilesToWrite(file, library, onDuplicate, stamp);
  const armyRecords = recordsWith(rules, library, stamp);
  return { isImport: true, write, armyRecords, fromFiles: write.length + rules.length };
}
