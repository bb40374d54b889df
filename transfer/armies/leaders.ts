// Asks who leads whom, where neither the list nor the player has said.
import type { Roster } from "../roster/types";
import { stays } from "./attachments";
import type { Outcome } from "./outcome";

/** `id` is a unit's name in the list, and `name` the one that it will have. */
export interface Option {
  id: string;
  name: string;
}

export interface LeaderQuestion extends Option {
  squads: Option[];
}

/** By the leader's `id`, that of its squad. */
export type LeaderAnswers = Partial<Record<string, string>>;

/** Adds the answers to `hosts`, but for one that would close a loop. */
export function askLeaders(
  { mayLead }: Roster,
  names: ReadonlyMap<Outcome, string>,
  hosts: Map<Outcome, Outcome>,
  answers: LeaderAnswers,
): LeaderQuestion[] {
  const units = new Map(
    [...names.keys()].filter(stays).map((unit) => [unit.listed?.unit.name, unit]),
  );
  const optionOf = (id: string): Option | [] => {
    const unit = units.get(id);
    return unit ? { id, name: names.get(unit) ?? id } : [];
  };
  return Object.entries(mayLead).flatMap(([id, offered]) => {
    const leader = units.get(id);
    if (!leader || hosts.has(leader)) return [];
    const isFree = (squad: string): boolean => {
      let above = units.get(squad);
      while (above && above !== leader) above = hosts.get(above);
      return !above;
    };
    const squads = offered.filter(isFree).flatMap(optionOf);
    const answer = squads.find((squad) => squad.id === answers[id]);
    const host = answer && units.get(answer.id);
    if (host) hosts.set(leader, host);
    return squads.length > 0 ? { id, name: names.get(leader) ?? id, squads } : [];
  });
}
