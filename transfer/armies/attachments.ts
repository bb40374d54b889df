// Who leads whom once a list is updated.
import { nameKey } from "../../models/names";
import type { Edition } from "../roster/types";
import type { Outcome } from "./outcome";
import { type Roles, leadsOf } from "./units";

export const stays = ({ bodies }: Outcome): boolean => !!(bodies.attacker ?? bodies.defender);

/** The unit that `leader` leads in one version of the army. */
export function hostIn(
  units: Outcome[],
  leader: Outcome,
  version: (unit: Outcome) => Roles | undefined,
): Outcome | undefined {
  const roles = version(leader);
  const name = roles && leadsOf(roles);
  return name
    ? units.find((unit) => nameKey(version(unit)?.name ?? "") === nameKey(name))
    : undefined;
}

/** Each leader's unit. It adds a remark wherever the player's link or the list's does not hold. */
export function mergeAttachments(units: Outcome[], edition: Edition): Map<Outcome, Outcome> {
  const wishes = units.filter(stays).map((leader) => {
    const { last, stored, listed, isDoubted } = leader;
    const mine = hostIn(units, leader, (unit) => unit.stored);
    const theirs = hostIn(units, leader, (unit) => unit.listed?.unit);
    const guess = isDoubted && (mine || theirs?.stored) ? theirs : mine;
    const base = last ? units[last.leads ?? -1] : guess;
    // Only 11th-edition lists state attachments, and a unit's leaving says nothing of another.
    const isStated = edition === 11 && !!listed?.unit.roles.length && (theirs ?? base?.listed);
    const follows = !stored || (isStated && base !== theirs);
    return { leader, mine, theirs, base, follows };
  });
  const hosts = new Map<Outcome, Outcome>();
  // The player's links come first, so it is the list's that give way to avoid a loop.
  for (const wish of wishes.sort((a, b) => +!!a.follows - +!!b.follows)) {
    const { leader, mine, theirs, base, follows } = wish;
    const wanted = follows ? theirs : mine;
    let above = wanted;
    while (above && above !== leader) above = hosts.get(above);
    const host = wanted && stays(wanted) && !above ? wanted : undefined;
    if (host) hosts.set(leader, host);
    if (mine && mine !== host && (mine !== base || !stays(mine))) {
      leader.remarks.push(`It no longer leads ${mine.stored?.name}.`);
    }
    if (theirs && theirs !== host) {
      const name = theirs.stored?.name ?? theirs.listed?.unit.name;
      leader.remarks.push(`In the list it leads ${name}, but not here.`);
    }
  }
  return hosts;
}
