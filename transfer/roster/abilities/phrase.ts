// What a stock phrase can mean. Every pattern is of bounded length, which keeps matching linear.
import type { Ability, Condition } from "../../../models/ability";
import type { Effects } from "../../../models/rules";

export type Role = "attacker" | "defender";

/**
 * Whose attacks or defence a phrase is about. `some` may include this unit, as an aura does;
 * `others` does not. `that` is whichever unit the text named last.
 */
export type Who = "bearer" | "unit" | "led" | "some" | "others" | "enemy" | "that";

export interface Subject {
  who: Who;
  role: Role;
  kind: Ability["kind"];
  /** A weapon that the text names. */
  weapon?: string;
  /** It opens with "each time", so that it governs the subjects that follow. */
  isTrigger?: boolean;
}

export interface Limits {
  when?: Condition;
  against?: string;
}

export interface Gift extends Limits {
  effects: Effects;
  kind?: Ability["kind"];
  /** It changes a printed characteristic, as list builders often do themselves. */
  changesProfile?: boolean;
}

export interface Meaning extends Limits {
  subject?: Subject;
  /** What "that unit" means from here on. */
  names?: Who;
  gifts?: Gift[];
  /** It holds a condition that only the player can judge. */
  unsure?: boolean;
  /** No effect can express the rest of the sentence. */
  blocks?: boolean;
  /** The unit has attacked already, so any offence from here on is other units'. */
  hasAttacked?: boolean;
  /** The sentence's effects replace the earlier ones. */
  instead?: boolean;
}

export interface Phrase {
  pattern: string;
  /** Takes the pattern's groups, with "" for one that is absent. Null if they make no sense. */
  read: (...groups: string[]) => Meaning | null;
}

export function phrase(pattern: string, meaning: Meaning | Phrase["read"]): Phrase {
  return { pattern, read: typeof meaning === "function" ? meaning : () => meaning };
}

export function gives(effects: Effects): Meaning {
  return { gifts: [{ effects }] };
}

/** A pattern for "a", "a and b" or "a, b and c". */
export function listOf(item: string): string {
  return `${item}(?:(?:,|,? and) ${item}){0,3}`;
}
