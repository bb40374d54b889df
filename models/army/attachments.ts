// Who leads whom.
import { profileKey } from "../names";
import { type Part, type Parts, armyKey } from "./parts";

/** A game's own attachments, by a profile id of each part: whom it leads, or null for nobody. */
export type Attachments = Readonly<Record<string, string | null>>;

/** The part that each leader leads. It has no loops. */
type Hosts = ReadonlyMap<Part, Part>;

/** The part that either role's `leads` names, if there is one. */
export function storedHost({ attacker, defender, army }: Part, { byKey }: Parts): Part | undefined {
  const named = (name?: string | null): Part | undefined =>
    name ? byKey.get(profileKey({ name, army })) : undefined;
  return named(attacker?.leads) ?? named(defender?.leads);
}

/** Why `leader` can't lead `host`, or null if it can. */
export function refusalToLead(leader: Part, host: Part, hosts: Hosts): string | null {
  if (leader === host) return `${leader.name} can't lead itself`;
  if (armyKey(leader.army) !== armyKey(host.army)) return `${host.name} is in another army`;
  for (let above = hosts.get(host); above; above = hosts.get(above)) {
    if (above === leader) return `${host.name} is already attached to ${leader.name}`;
  }
  return null;
}

/** The link that would close a loop is left out. A game's links come before the stored ones. */
export function hostsOf(parts: Parts, attachments: Attachments = {}): Hosts {
  const hosts = new Map<Part, Part>();
  const settled = new Set<Part>();
  const link = (leader: Part, host?: Part): void => {
    if (host && refusalToLead(leader, host, hosts) === null) hosts.set(leader, host);
  };
  for (const [leaderId, hostId] of Object.entries(attachments)) {
    const leader = parts.byId.get(leaderId);
    if (!leader || settled.has(leader)) continue;
    settled.add(leader);
    if (hostId !== null) link(leader, parts.byId.get(hostId));
  }
  parts.byKey.forEach((part) => {
    const leads = part.attacker?.leads ?? part.defender?.leads;
    if (leads && !settled.has(part)) link(part, storedHost(part, parts));
  });
  return hosts;
}

/** The parts of each joined unit, bodyguard first. */
export function joinedParts(hosts: Hosts): Part[][] {
  const leaders = new Map<Part, Part[]>();
  hosts.forEach((host, leader) => leaders.set(host, [...(leaders.get(host) ?? []), leader]));
  const bodyguards = [...leaders.keys()].filter((part) => !hosts.has(part));
  return bodyguards.map((bodyguard) => {
    const joined = [bodyguard];
    for (let at = 0; at < joined.length; at++) joined.push(...(leaders.get(joined[at]) ?? []));
    return joined;
  });
}
