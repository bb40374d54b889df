// Asks who leads whom, where neither the list nor the player has said.
import { modelCount } from "../../models/profile";
import { counted } from "../../utils/format";
import { formatPoints } from "../../utils/statLines";
import type { Roster } from "../roster/types";
import { stays } from "./attachments";
import type { Outcome } from "./outcome";

/** `id` is a unit's name in the list, and `name` the one that it will have. */
export interface Option {
  id: string;
  name: string;
  /** Tells namesakes apart. */
  detail?: string;
}

export interface LeaderQuestion extends Option {
  squads: Option[];
}

/** By the leader's `id`, that of its squad. */
export type LeaderAnswers = Partial<Record<string, string>>;

function sizeOf({ bodies }: Outcome): string | undefined {
  const body = bodies.defender ?? bodies.attacker;
  return (
    body &&
    [counted(modelCount(body), "model"), formatPoints(body.points)].filter(Boolean).join(" · ")
  );
}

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
    if (!unit) return [];
    const hasNamesake = [...units.values()].some(
      (other) => other !== unit && other.listed?.datasheet === unit.listed?.datasheet,
    );
    return { id, name: names.get(unit) ?? id, detail: hasNamesake ? sizeOf(unit) : undefined };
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
