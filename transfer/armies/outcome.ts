// What an update does to one unit, and what it asks the player about it.
import type { ArmyRule } from "../../models/army/armyRule";
import { renumbered } from "../../models/army/carriers";
import type { ListedUnit } from "../../models/army/record";
import type { Draft, Kind, Profile } from "../../models/profile";
import { describePath, differences } from "./differences";
import type { Match } from "./match";
import { withoutCopies } from "./readings";
import { mergeRole } from "./roles";
import { type Conflicts, holdsWork } from "./threeWay";
import { KINDS, bodyOf, givenBy, isAsListed } from "./units";
import { asIfEdited, asIfListed, isAsImported } from "./unrecorded";

/** Something that happens only if the player ticks it. */
export interface Offer {
  id: string;
  title: string;
  reason: string;
  /** Whether it arises from the player's own doing alone, with the list as it was. */
  isStanding?: boolean;
}

export interface Setting {
  hasRecord: boolean;
  profiles: readonly Profile[];
  storedRules: readonly ArmyRule[];
  listedRules: readonly ArmyRule[];
  ticked: readonly string[];
}

export interface Outcome extends Match {
  /** Its roles from now on. With none, it is not in the army. */
  bodies: Partial<Record<Kind, Draft>>;
  /** What the list now says, for each role that has taken its changes. */
  followed: Partial<Record<Kind, Draft>>;
  /** Whether, without a record, its differences from the list count as the player's. */
  isDoubted: boolean;
  offers: Offer[];
  remarks: string[];
}

type Ask = (offer: Offer) => boolean;

const SILENT: Conflicts = { overruled: () => undefined, dropped: () => true };

function isPlayers({ name, ...unit }: NonNullable<Match["stored"]>, { said }: ListedUnit): boolean {
  return KINDS.some((kind) => {
    const [base, mine] = [said[kind], unit[kind]];
    return mine && (!base || base.name !== name || holdsWork(bodyOf(base), { ...bodyOf(mine) }));
  });
}

function staysUnlisted({ last, stored }: Match, setting: Setting, ask: Ask): boolean {
  if (!stored) return false;
  const { hasRecord, storedRules } = setting;
  const givesOwn = givenBy(storedRules, stored.name).some((rule) => !isAsListed(rule, last?.gives));
  if (last && !givesOwn && !isPlayers(stored, last)) return false;
  const reason = last
    ? "Gone from the list, but it holds your changes."
    : hasRecord
      ? "You added it yourself."
      : "Not in the list. It may be your own.";
  const isStanding = hasRecord && !last;
  return !ask({ id: stored.roles[0].id, title: `Delete ${stored.name}`, reason, isStanding });
}

function keepsOwnVersion(
  { stored, listed }: Match,
  { profiles, hasRecord, listedRules }: Setting,
  ask: Ask,
): boolean {
  if (!stored) return false;
  if (!hasRecord && stored.roles.every((role) => isAsImported(role, profiles))) return false;
  const what = KINDS.flatMap((kind) => {
    const [mine, theirs] = [stored[kind], listed?.unit[kind]];
    if (!mine || !theirs) return [];
    const [kept, taken] = [asIfEdited(mine, theirs, profiles), asIfListed(mine, theirs)].map(
      (base) =>
        withoutCopies(mergeRole(base, mine, theirs, SILENT) ?? bodyOf(mine), theirs, listedRules),
    );
    return differences(kept, taken);
  });
  if (what.length === 0) return true;
  const reason = `It differs, perhaps by your edits: ${[...new Set(what)].join(", ")}.`;
  return !ask({ id: `take ${stored.roles[0].id}`, title: `Use the list’s ${stored.name}`, reason });
}

export function outcomeOf(match: Match & Pick<Outcome, "remarks">, setting: Setting): Outcome {
  const { last, stored, listed } = match;
  const outcome: Outcome = {
    ...match,
    bodies: {},
    followed: {},
    isDoubted: false,
    offers: [],
    remarks: [...match.remarks],
  };
  const { bodies, followed, offers, remarks } = outcome;
  const ask: Ask = (offer) => {
    if (!offers.some(({ id }) => id === offer.id)) offers.push(offer);
    return setting.ticked.includes(offer.id);
  };
  if (!listed && !staysUnlisted(match, setting, ask)) return outcome;
  outcome.isDoubted = !last && !!listed && keepsOwnVersion(match, setting, ask);

  const staysDeleted = (kind: Kind): boolean => {
    const id = last?.ids[stored ? kind : "defender"] ?? last?.ids[kind];
    if (!id || !last?.ids[kind]) return false;
    const title = `Bring back ${stored ? `the ${kind} ${stored.name}` : listed?.unit.name}`;
    return !ask({ id, title, reason: "It is in the list, but you removed it.", isStanding: true });
  };
  /** A version's role, with its weapons on the stat lines of the defender as it will be. */
  const roleIn = (version: ListedUnit["said"] | undefined, kind: Kind): Draft | undefined => {
    const { attacker, defender } = version ?? {};
    const after = bodies.defender;
    if (kind === "defender") return defender;
    return attacker && defender && after && "groups" in after
      ? renumbered(attacker, defender, after)
      : attacker;
  };
  for (const kind of ["defender", "attacker"] as const) {
    const [mine, theirs] = [roleIn(stored, kind), roleIn(listed?.unit, kind)];
    if (mine) bodies[kind] = bodyOf(mine);
    if (!theirs || (!mine && staysDeleted(kind))) continue;
    if (!mine) {
      bodies[kind] = bodyOf(theirs);
      followed[kind] = listed?.unit[kind];
      continue;
    }
    const guess = (): Draft =>
      outcome.isDoubted ? asIfEdited(mine, theirs, setting.profiles) : asIfListed(mine, theirs);
    const losses: string[] = [];
    const merged = mergeRole(last ? (roleIn(last.said, kind) ?? theirs) : guess(), mine, theirs, {
      overruled: (path) => losses.push(`The list’s change replaces yours: ${describePath(path)}.`),
      dropped: (path) =>
        ask({
          id: [stored?.[kind]?.id, ...path].join(" "),
          title: `Delete ${path.at(-1)} from ${mine.name}`,
          reason: `Gone from the list, but it holds your changes.${path[0] === "groups" ? "" : " If kept, it is switched off."}`,
        }),
    });
    if (merged) {
      bodies[kind] = last ? merged : withoutCopies(merged, theirs, setting.listedRules);
      followed[kind] = listed?.unit[kind];
      remarks.push(...losses);
    } else
      remarks.push(`Its ${kind} stays as you have it: the list’s changes don’t fit with yours.`);
  }
  return outcome;
}
