// What a run of terms can mean: something that is given, or something that limits it.
import type { Condition, SwitchOwner } from "../../../models/ability";
import type { Kind } from "../../../models/profile";
import type { Effects } from "../../../models/rules";
import type { WeaponKind } from "../../../models/weapon";
import { pattern } from "./pattern";
import type { Clause } from "./reading";

export interface Gift extends Pick<Clause, "grants"> {
  /** Null where no effect expresses it. */
  effects: Effects | null;
  /** Whom it helps. */
  favours: Kind;
  kind?: WeaponKind;
  when?: Condition;
  against?: string;
  /** The effects are only near to what the text says. */
  isRough?: boolean;
  /** The text names a roll or a characteristic without changing it, perhaps as a condition. */
  isMention?: boolean;
  /** The Toughness that it sets. */
  toughness?: number;
}

/** Something that only the player knows. Without a `fact`, the rule's name stands for it. */
export interface Wait {
  switch: SwitchOwner;
  fact: string | null;
}

export interface Meaning {
  gifts?: Gift[];
  when?: Condition;
  wait?: Wait;
  against?: string[];
  units?: string[];
  models?: string[];
  weapons?: string[];
  /** Terms that are left in its place. */
  leaves?: string;
}

export const waits = (owner: SwitchOwner, fact: string | null, leaves = ""): Meaning => ({
  wait: { switch: owner, fact },
  leaves,
});

/** `before` has the last few terms. Null leaves the terms as they are. */
type Read = (groups: string[], before: string) => Meaning | null;

export interface Reader {
  found: RegExp;
  read: Read;
}

export function reader(source: string, read: Read | Meaning): Reader {
  return { found: pattern(source, "g"), read: typeof read === "function" ? read : () => read };
}

const LOOK_BACK = 80;

/** Replaces what the readers know by `@n`, where n is the place of its meaning in `meanings`. */
export function applyReaders(terms: string, readers: Reader[], meanings: Meaning[]): string {
  return readers.reduce(
    (text, { found, read }) =>
      text.replace(found, (match: string, ...rest: unknown[]) => {
        const at = rest[rest.length - 2] as number;
        const groups = rest.slice(0, -2).map((group) => (group as string | undefined) ?? "");
        const meaning = read(groups, text.slice(Math.max(0, at - LOOK_BACK), at + 1));
        if (!meaning) return match;
        const { leaves, ...said } = meaning;
        const mark = Object.keys(said).length > 0 ? `@${meanings.push(said) - 1}` : "";
        return [leaves?.trim(), mark].map((each) => (each ? ` ${each}` : "")).join("");
      }),
    terms,
  );
}
