import { byProfileKey, profileKey } from "../models/names";
import type { Draft, Drafts, Library, Profile } from "../models/profile";
import { type Stamp, toAttacker, toDefender } from "../models/stamp";

export type OnDuplicate = "skip" | "replace";

function withMatches<D extends Draft, P extends Profile>(drafts: D[], stored: readonly P[]) {
  const byKey = byProfileKey(stored);
  return drafts.map((draft) => ({ draft, match: byKey.get(profileKey(draft)) }));
}

export interface Matches {
  /** How many drafts are new. */
  fresh: number;
  /** The stored profiles that have a draft's kind, army and name. */
  stored: Profile[];
}

export function findMatches(drafts: Drafts, library: Library): Matches {
  const pairs = [
    ...withMatches(drafts.attackers, library.attackers),
    ...withMatches(drafts.defenders, library.defenders),
  ];
  const stored = pairs.flatMap(({ match }) => match ?? []);
  return { fresh: pairs.length - stored.length, stored };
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
