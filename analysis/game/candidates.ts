// The units that a picker offers, and their order.
import type { Task } from "../../engine";
import { mainProfile } from "../../models/army";
import {
  type Fielded,
  type Ranking,
  MOST_ATTACKERS,
  fieldUnit,
  isDestroyed,
  kindOfQuick,
  ledgerOf,
  otherSide,
  quickProfile,
  sideOf,
  unitsIn,
} from "../../models/game";
import { type Kind, type Profile, profilesOf } from "../../models/profile";
import { findProfiles } from "../../utils/search";
import { cardOf } from "./card";
import { batteriesOf, hasAttacked, isArmedFor, isSpent } from "./firing";
import { membersOf } from "./forces";
import { picksIn } from "./moves/picks";
import { type Fight, type Table, fightOf } from "./table";

/** Picking one role's unit, or adding attackers to those there are. */
export type Purpose = Kind | "focus fire";

export function kindFor(purpose: Purpose): Kind {
  return purpose === "defender" ? "defender" : "attacker";
}

export function fieldCandidate(table: Table, kind: Kind, id: string): Fielded | undefined {
  return fieldUnit(table, sideOf(table.game, kind), id);
}

export interface Candidates {
  /** The side's own, or everything if it has no force. */
  offered: readonly Profile[];
  /** Those of neither force, which only a search finds, as for an ally. */
  outsiders: readonly Profile[];
  hasForce: boolean;
  /** By profile id. */
  recent: string[];
  attacking: string[];
  destroyed: Set<string>;
  /** Attackers that stand, and have attacked in this phase. */
  spent: Set<string>;
}

export function candidatesOf(table: Table, kind: Kind): Candidates {
  const { game, library } = table;
  const side = sideOf(game, kind);
  const { quick, casualties, turn } = ledgerOf(game, side);
  const rowIds = (ids: string[], keep: (unit: Fielded) => boolean = () => true): string[] =>
    ids.flatMap((id) => {
      const fielded = fieldCandidate(table, kind, id);
      return (fielded && keep(fielded) && mainProfile(fielded.unit, kind)?.id) || [];
    });
  const recent = [...new Set(rowIds(game.players[side].recent))];
  const inPlay = new Set([...recent, ...rowIds(Object.keys(casualties))]);

  const all = profilesOf(unitsIn(game, library, side), kind);
  const own = new Set(membersOf(game.players[side].force, all));
  const enemies = new Set(membersOf(game.players[otherSide(side)].force, all));
  const isOffered = (profile: Profile): boolean => own.has(profile) || inPlay.has(profile.id);
  const neutral = enemies.size > 0 ? all.filter((profile) => !enemies.has(profile)) : all;
  const hasForce = own.size > 0;
  const stored = hasForce
    ? all.filter(isOffered)
    : enemies.size > 0
      ? [...neutral, ...enemies]
      : all;
  const unsaved = quick.filter((unit) => kindOfQuick(unit) === kind).map(quickProfile);
  return {
    offered: unsaved.length > 0 ? [...unsaved, ...stored] : stored,
    outsiders: hasForce ? neutral.filter((profile) => !isOffered(profile)) : [],
    hasForce,
    recent,
    attacking: kind === "attacker" ? rowIds(table.team.map(({ id }) => id)) : [],
    spent: new Set(
      rowIds(
        kind === "attacker" ? Object.keys(turn.pairs) : [],
        (unit) => !isDestroyed(unit) && hasAttacked(table, unit),
      ),
    ),
    destroyed: new Set(rowIds(Object.keys(casualties), isDestroyed)),
  };
}

/** What a picker is asked. */
export interface Question {
  table: Table;
  purpose: Purpose;
  /** Attackers that are added charge, after the others have shot. */
  charging: boolean;
}

/** Whether it stands, and has weapons that have not attacked in the phase that it would join in. */
export function canJoin({ table, charging }: Question, unit: Fielded): boolean {
  if (isDestroyed(unit)) return false;
  if (!charging) return !hasAttacked(table, unit);
  return isArmedFor(unit, "melee") && !isSpent(batteriesOf(table, unit, "melee"));
}

/** Those beside whom it would attack. An attack that has been rolled is not counted again. */
export function teamFor(question: Question, unit: Fielded): Fielded[] {
  const { team, fight } = question.table;
  const isOver = fight?.fighters.every((fighter) => fighter.hasAttacked);
  return isOver && canJoin(question, unit) ? [] : team;
}

/** Whether a row shows unasked. Focus fire keeps its own, so that they can be taken off. */
export function isListed(question: Question, candidates: Candidates, id: string): boolean {
  if (question.purpose !== "focus fire") return !candidates.spent.has(id);
  const unit = fieldCandidate(question.table, "attacker", id);
  return candidates.attacking.includes(id) || (!!unit && canJoin(question, unit));
}

/** The attack that picking the unit would give; null while the other pick is missing. */
export function fightWith(question: Question, unit?: Fielded): Fight | null {
  const { table, purpose, charging } = question;
  const { attacker, target } = table;
  if (!unit || isDestroyed(unit)) return null;
  if (purpose === "defender") return attacker ? fightOf(table, [attacker], unit) : null;
  const others = purpose === "attacker" ? [] : teamFor(question, unit);
  if (others.some(({ id }) => id === unit.id)) return table.fight;
  if (others.length >= MOST_ATTACKERS) return null;
  const phases = purpose === "focus fire" ? picksIn(table.game).phases : {};
  return target
    ? fightOf(
        table,
        [...others, unit],
        target,
        charging ? { ...phases, [unit.id]: "melee" } : phases,
      )
    : null;
}

/** Most first. Wounds settle a tie, and stand in for missing points. */
export function* ranked(
  question: Question,
  profiles: readonly Profile[],
  ranking: Ranking | null,
): Task<readonly Profile[]> {
  if (!ranking) return profiles;
  const scored = [];
  for (const profile of profiles) {
    const unit = fieldCandidate(question.table, kindFor(question.purpose), profile.id);
    const fight = fightWith(question, unit);
    const solution = fight && (yield* cardOf(fight.attack)).solution;
    const figure = solution?.[ranking === "wipe" ? "wipeChance" : "woundPoints"] ?? -1;
    scored.push({ profile, figure, wounds: solution?.meanDamage ?? -1 });
  }
  scored.sort((a, b) => b.figure - a.figure || b.wounds - a.wounds);
  return scored.map(({ profile }) => profile);
}

/** The matches in `pool`: those with the `leading` ids first, and the destroyed last. */
export function rowsOf(
  { outsiders, destroyed }: Candidates,
  pool: readonly Profile[],
  leading: readonly string[],
  query: string,
): Profile[] {
  const matches = new Map(findProfiles(pool, query, null).map((each) => [each.id, each]));
  const first = leading.flatMap((id) => matches.get(id) ?? []);
  const further = query.trim() ? findProfiles(outsiders, query, null) : [];
  const all = [...new Set([...first, ...matches.values(), ...further])];
  const isGone = ({ id }: Profile): boolean => destroyed.has(id);
  return [...all.filter((each) => !isGone(each)), ...all.filter(isGone)];
}
