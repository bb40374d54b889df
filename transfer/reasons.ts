// Why a record is invalid, in words that lead to the place in the file.
import type { z } from "zod";
import { isRecord } from "../models/fields";

type Issue = z.core.$ZodIssue;

const MAX_REASONS = 5;
const MAX_QUOTED = 100;

export function nameOfRecord(record: unknown): string | null {
  const name = isRecord(record) && typeof record.name === "string" ? record.name.trim() : "";
  return name.slice(0, MAX_QUOTED) || null;
}

function singular(listKey: string): string {
  return listKey.replace(/ies$/, "y").replace(/s$/, "");
}

/** Such as `weapon "Rifle", rules.blast`, or `weapon 2, name` for one without a name. */
function describePath(path: PropertyKey[], record: unknown): string {
  const steps: string[] = [];
  const keys: string[] = [];
  let value = record;
  for (const key of path) {
    value = (value as Record<PropertyKey, unknown> | null | undefined)?.[key];
    if (typeof key !== "number") {
      keys.push(String(key));
      continue;
    }
    const name = nameOfRecord(value);
    steps.push(`${singular(keys.splice(0).join("."))} ${name ? `"${name}"` : key + 1}`);
  }
  if (keys.length > 0) steps.push(keys.join("."));
  return steps.join(", ");
}

function describeUnknown(keys: string[]): string {
  const quoted = keys.slice(0, MAX_REASONS).map((key) => `"${key.slice(0, MAX_QUOTED)}"`);
  const more = keys.length - quoted.length;
  return `Unknown key ${quoted.join(", ")}${more > 0 ? ` and ${more} more` : ""}`;
}

function describeIssue(issue: Issue, record: unknown): string {
  const field = describePath(issue.path, record);
  const reason = issue.code === "unrecognized_keys" ? describeUnknown(issue.keys) : issue.message;
  return field ? `${field}: ${reason}` : reason;
}

export function describeIssues(issues: Issue[], record: unknown): string {
  // An unknown key is often the misspelling behind the other faults, so it leads.
  const unknown = issues.filter((issue) => issue.code === "unrecognized_keys");
  const reasons = [...new Set([...unknown, ...issues])]
    .slice(0, MAX_REASONS)
    .map((issue) => describeIssue(issue, record));
  if (issues.length > MAX_REASONS) reasons.push(`and ${issues.length - MAX_REASONS} more`);
  return reasons.join("\n");
}
