// Which army each roster becomes: a new one, or a stored one that it updates.
import { armyKey, unitsOf } from "../../models/army";
import { listingOf } from "../../models/army/record";
import { Refusal, readName } from "../../models/fields";
import { freeName, nameKey, numberedName, splitNumber } from "../../models/names";
import type { Draft, Drafts, Library } from "../../models/profile";
import type { Filed } from "../armyRules";
import type { Roster } from "../roster/types";
import { datasheetOf } from "./match";
import { byUnit } from "./units";
import { type Answers, updateOf } from "./update";

export interface ArmyChoice extends Answers {
  name: string;
  /** Whether it is meant to take the place of the stored army of that name. */
  updates: boolean;
}

export interface Suggestion extends ArmyChoice {
  /** The stored army that it may be a version of. */
  likeArmy: string | null;
}

/** The rosters of an import, and its other profiles, which can name armies too. */
export type Arrivals = Filed & { rosters: Roster[] };

/** Titles that list builders give, which say nothing of whose list it is. */
const STOCK_TITLE = /^((new|my|unnamed|untitled|imported) ?)?(roster|list|army|army list)?$/;
/** The share of units that two versions of one list have in common. */
const SAME_LIST = 0.75;

export function named(roster: Roster, typed: string): Roster {
  const read = readName(typed);
  const name = read instanceof Refusal ? typed : read;
  const move = <D extends Draft>(draft: D): D => ({ ...draft, army: name });
  const { attackers, defenders } = roster;
  return { ...roster, name, attackers: attackers.map(move), defenders: defenders.map(move) };
}

export function storedArmy(library: Library, typed: string): string | null {
  const read = readName(typed);
  if (read instanceof Refusal) return null;
  return unitsOf(library).armies.find(({ name }) => armyKey(name) === armyKey(read))?.name ?? null;
}

function armyKeys({ attackers, defenders, armyRules = [] }: Filed): Set<string> {
  const all = [...attackers, ...defenders, ...armyRules];
  return new Set(all.flatMap(({ army }) => (army ? nameKey(army) : [])));
}

/** The roster's title, numbered if a stored army, a profile file or one of `others` has it. */
export function unusedName(
  title: string,
  others: string[],
  file: Drafts,
  library: Library,
): string {
  const stored = unitsOf(library).armies.map(({ name }) => name);
  return freeName(title, new Set([...armyKeys(file), ...[...stored, ...others].map(nameKey)]));
}

/** Whether a name is the title, bare or numbered. A long title is cut to make room for its number. */
function isCopyOf(name: string, title: string): boolean {
  const copies = [title, numberedName(title, splitNumber(name).number)];
  return copies.map(nameKey).includes(nameKey(name));
}

/** The stored army with its title, or a numbered copy of that, or else with much the same units. */
function likestArmy(roster: Roster, library: Library) {
  const arrived = byUnit(roster);
  const datasheets = roster.units
    .filter(({ name }) => arrived.has(nameKey(name)))
    .map(({ datasheet }) => datasheetOf(datasheet));
  const { stem } = splitNumber(roster.name);
  const likes = unitsOf(library).armies.map(({ name, parts, points }) => {
    // The record knows the list's units, whatever the player has renamed, added or deleted.
    const last = listingOf(library, name)?.units.map(({ datasheet }) => datasheet);
    const unmet = last ?? parts.map((part) => datasheetOf(splitNumber(part.name).stem));
    const most = Math.max(unmet.length, datasheets.length);
    const shared = datasheets.filter(
      (each) => unmet.includes(each) && unmet.splice(unmet.indexOf(each), 1),
    );
    const share = shared.length / most;
    const sameTitle = isCopyOf(name, stem) || isCopyOf(roster.name, splitNumber(name).stem);
    const isExact = nameKey(name) === nameKey(roster.name);
    const tieBreak = (isExact ? 0.002 : 0) + (points === roster.points ? 0.004 : 0);
    // "List (2)" may be the player's own variant of "List", so only the bare title claims copies.
    const claims = isExact || (stem === roster.name && isCopyOf(name, stem));
    return { name, share, sameTitle, claims, rank: share + (sameTitle ? 0.25 : 0) + tieBreak };
  });
  return likes
    .filter(({ share, sameTitle }) => sameTitle || share >= SAME_LIST)
    .sort((a, b) => b.rank - a.rank)
    .at(0);
}

function hasStockTitle({ name, defenders }: Roster): boolean {
  const title = nameKey(splitNumber(name).stem);
  const isFaction = defenders.some(({ keywords }) => keywords.map(nameKey).includes(title));
  return isFaction || STOCK_TITLE.test(title);
}

function isPlainlySame(roster: Roster, army: string, share: number, library: Library): boolean {
  if (!hasStockTitle(roster)) return share >= SAME_LIST;
  // An opponent with the same faction has this title too, and many of the same units.
  const { added, changed, gone, offers, rules } = updateOf(named(roster, army), library);
  return (
    [added, changed, gone, rules.added, rules.gone].every(({ length }) => length === 0) &&
    offers.every((offer) => offer.isStanding)
  );
}

/** A roster updates an army by default only where it is plainly the same list. */
export function suggestChoices(file: Arrivals, library: Library): Suggestion[] {
  const likes = file.rosters.map((roster) => likestArmy(roster, library));
  const inFiles = armyKeys(file);
  const claims = file.rosters.map((roster, index) => {
    const like = likes[index];
    if (!like?.claims || inFiles.has(nameKey(like.name))) return null;
    return isPlainlySame(roster, like.name, like.share, library) ? like.name : null;
  });
  const taken: string[] = [];
  return file.rosters.map((roster, index) => {
    const claim = claims[index];
    const likeArmy = likes[index]?.name ?? null;
    // Of two rosters that could each be the update, neither is plainly so.
    const updates = claim !== null && claims.indexOf(claim) === claims.lastIndexOf(claim);
    const name = updates ? claim : unusedName(roster.name, taken, file, library);
    taken.push(name);
    return { name, updates, likeArmy };
  });
}

/** For each choice, why its name can't be used, if it can't. */
export function nameErrors(
  choices: ArmyChoice[],
  file: Drafts,
  library: Library,
): (string | undefined)[] {
  const names = choices.map(({ name }) => readName(name));
  const keys = names.map((name) => (name instanceof Refusal ? null : nameKey(name)));
  const inFiles = choices.length > 0 ? armyKeys(file) : new Set();
  return names.map((name, index) => {
    if (name instanceof Refusal) return name.message;
    const key = nameKey(name);
    if (inFiles.has(key) || keys.indexOf(key) !== keys.lastIndexOf(key)) {
      return "Another army in this file has this name";
    }
    const isTaken = !choices[index].updates && storedArmy(library, name) !== null;
    return isTaken ? "You have an army of this name. Update it, or choose another name" : undefined;
  });
}
