import { byNameKey, nameKey } from "../models/names";
import type { Draft, Drafts, Library, Profile } from "../models/profile";
import { type Stamp, toAttacker, toDefender } from "../models/stamp";

export type OnDuplicate = "skip" | "replace";

function withMatches<D extends Draft, P extends Profile>(drafts: D[], stored: readonly P[]) {
  const byName = byNameKey(stored);
  return drafts.map((draft) => ({ draft, match: byName.get(nameKey(draft.name)) }));
}

/** How many drafts have the name and kind of a stored profile, and how many are new. */
export function countMatches(drafts: Drafts, library: Library): { fresh: number; stored: number } {
  const pairs = [
    ...withMatches(drafts.attackers, library.attackers),
    ...withMatches(drafts.defenders, library.defenders),
  ];
  const stored = pairs.filter(({ match }) => match).length;
  return { fresh: pairs.length - stored, stored };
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
