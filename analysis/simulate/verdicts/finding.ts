// What the verdicts share. A what-if copy is no part of the list, nor of the targets that it is judged by.
import { formatCount } from "../../../utils/format";
import type { Verdict } from "../../result/followUps";
import { alikeAmong } from "../alike";
import type { Column, Row, Run } from "../run";

export type Topic = "Loadouts" | "Best buys" | "Hard targets" | "Toughness";

export interface Finding {
  topic: Topic;
  headline: string;
  /** How it is worked out. */
  method: string;
  /** Worded only when asked for, since there can be thousands. */
  verdicts: () => Verdict[];
}

export function isListed({ copy }: Row | Column): boolean {
  return copy === 0;
}

/** Each different target once. */
export function targetsOf({ columns }: Run): Column[] {
  return alikeAmong(columns).map(({ first }) => first);
}

/** Those that a headline speaks of. */
export function listedOr<T extends { column: Column }>(all: T[]): T[] {
  const listed = all.filter(({ column }) => isListed(column));
  return listed.length > 0 ? listed : all;
}

/** The army's name where all attackers share one. */
export function listName({ rows }: Run): string {
  const { army } = rows[0].unit;
  return army !== null && rows.every(({ unit }) => unit.army === army) ? army : "your list";
}

/** "A, B and C", or "A, B and 5 more". */
export function named(units: readonly { name: string }[], most = 2): string {
  const names = units.slice(0, most).map(({ name }) => name);
  const last = names.pop();
  const rest = units.length > most ? `${formatCount(units.length - names.length)} more` : last;
  return names.length > 0 ? `${names.join(", ")} and ${rest}` : `${last}`;
}
