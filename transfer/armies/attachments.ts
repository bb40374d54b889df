// Who leads whom once a list is updated.
import { nameKey } from "../../models/names";
import type { Roster } from "../roster/types";
import { type Roles, isEdited, leadsOf } from "./units";

interface Lists {
  edition: Roster["edition"];
  listed: ReadonlyMap<string, Roles>;
  stored: ReadonlyMap<string, Roles>;
  /** The units that the army will have. */
  after: ReadonlyMap<string, Roles>;
}

/** The name of each leader's unit, by the leader's key. The player's links come before the list's. */
export function mergeAttachments({ edition, listed, stored, after }: Lists): Map<string, string> {
  const hosts = new Map<string, string>();
  const link = (key: string, name: string | null): boolean => {
    const host = name === null ? undefined : after.get(nameKey(name));
    for (let above = host?.name; above; above = hosts.get(nameKey(above))) {
      if (nameKey(above) === key) return false;
    }
    if (host) hosts.set(key, host.name);
    return !!host;
  };
  const settled = new Set<string>();
  for (const [key, unit] of stored) {
    if (!after.has(key)) continue;
    const draft = listed.get(key);
    // Only 11th-edition lists state attachments.
    if (draft && edition === 11 && !unit.roles.some(isEdited)) continue;
    const offered = draft && leadsOf(draft);
    const wasDetached = leadsOf(unit) === null && !!offered && stored.has(nameKey(offered));
    if (link(key, leadsOf(unit)) || wasDetached) settled.add(key);
  }
  for (const [key, unit] of listed) if (!settled.has(key)) link(key, leadsOf(unit));
  return hosts;
}
