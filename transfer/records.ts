// Between a file's records and the app's profiles.
import type { z } from "zod";
import { isRecord } from "../models/fields";
import type { Draft, Profile } from "../models/profile";

const MAX_REASONS = 5;

function describeIssue(issue: z.core.$ZodIssue): string {
  const path = issue.path.map((key) => (typeof key === "number" ? `[${key}]` : `.${String(key)}`));
  const field = path.join("").slice(1);
  const reason =
    issue.code === "unrecognized_keys"
      ? `Unknown key ${issue.keys.map((key) => `"${key}"`).join(", ")}`
      : issue.message;
  return field ? `${field}: ${reason}` : reason;
}

export function describeIssues({ issues }: z.ZodError): string {
  // An unknown key is often the misspelling behind the other faults, so it leads.
  const unknown = issues.filter((issue) => issue.code === "unrecognized_keys");
  const reasons = [...new Set([...unknown, ...issues])].slice(0, MAX_REASONS).map(describeIssue);
  if (issues.length > MAX_REASONS) reasons.push(`and ${issues.length - MAX_REASONS} more`);
  return reasons.join("\n");
}

export function nameOfRecord(record: unknown): string | null {
  const name = isRecord(record) && typeof record.name === "string" ? record.name.trim() : "";
  return name.slice(0, 100) || null;
}

/** A profile as files hold it: without ids, and with its weapons in their stated order. */
export function withoutIds<T extends Draft | Profile>(profile: T): T {
  const { id, ...rest }: Draft = profile;
  if (!("weapons" in rest)) return rest as T;
  const weapons = rest.weapons
    .map(({ id, attackerId, ...weapon }, index) => ({ ...weapon, order: weapon.order ?? index }))
    .sort((a, b) => a.order - b.order)
    .map((weapon, order) => ({ ...weapon, order }));
  return { ...rest, weapons } as T;
}
