// What a result leaves out, and why.
import type { LeftOut } from "../../models/army/leftOut";

/** Those that a player would least expect come first. */
const REASONS: Record<LeftOut["reason"], string> = {
  leadersOwn: "A leader’s own defence does not cover its squad",
  notEveryPart: "Stealth needs the whole unit to have it",
  notLeading: "Only while a leader and its squad are together",
  tooStrong: "Only after more casualties",
  off: "Switched off",
  noEffects: "Kept as text, with no effects",
};

interface LeftOutGroup {
  reason: string;
  /** One for each bearer: "Captain: Fury, Resolve". */
  lines: string[];
}

export function groupLeftOut(leftOut: readonly LeftOut[]): LeftOutGroup[] {
  return Object.entries(REASONS).flatMap(([key, reason]) => {
    const byBearer = new Map<string, Set<string>>();
    for (const { name, bearer } of leftOut.filter((each) => each.reason === key)) {
      byBearer.set(bearer, (byBearer.get(bearer) ?? new Set<string>()).add(name));
    }
    const lines = [...byBearer].map(([bearer, names]) => `${bearer}: ${[...names].join(", ")}`);
    return lines.length > 0 ? { reason, lines } : [];
  });
}
