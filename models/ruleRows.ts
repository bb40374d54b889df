// The kinds of row that the table in rules.ts is made of.
import type { z } from "zod";
import { type Reader, field, flag, orDefault, rollTarget, whole } from "./fields";
import { RANGES, type Range } from "./limits";

/** The part of the attack that a rule bears on, for grouping rules on screen. */
export type Step = "attacks" | "hit" | "critical" | "wound" | "save" | "damage";
export type Favoured = "attacker" | "defender";

export interface RuleRow<T> {
  /** The value of a rule that is absent. */
  off: T;
  schema: z.ZodType<T>;
  /** What an editor asks for. `choice` and `number` offer `values`; a number can also be typed. */
  input: "flag" | "choice" | "number" | "dice" | "anti" | "mortalWounds";
  /** The values worth a chip. Any value that `schema` takes is valid. */
  values: readonly T[];
  step: Step;
  /** The rule without a value, such as "Sustained Hits". */
  name: string;
  title(value: T): string;
  /** Whose roll or stat it changes. */
  changes: Favoured;
  /** Its title on a unit whose enemy's roll or stat it changes. */
  enemyTitle(value: T): string;
  /** What it does when it applies. */
  meaning(value: T): string;
  favours(value: T): Favoured;
  /** The value that holds when a second source gives the rule too. */
  combine(held: T, added: T): T;
  /** Its names on datasheets, in lower case, where they differ from `name`. A value may follow. */
  printed?: readonly string[];
}

type Words<T> = string | ((value: T) => string);

interface Description<T> extends Pick<RuleRow<T>, "step" | "name" | "printed"> {
  title?: (value: T) => string;
  enemyTitle?: (value: T) => string;
  meaning: Words<T>;
  favours?: Favoured;
}

type Behaviour<T> = Pick<RuleRow<T>, "off" | "schema" | "input" | "values" | "combine">;

export function row<T>(description: Description<T>, behaviour: Behaviour<T>): RuleRow<T> {
  const { name, meaning, favours = "attacker" } = description;
  const { title = (value: T) => `${name} ${String(value)}` } = description;
  return {
    title,
    enemyTitle: (value) => `Enemy gets ${title(value)}`,
    changes: favours,
    ...description,
    ...behaviour,
    meaning: typeof meaning === "string" ? () => meaning : meaning,
    favours: () => favours,
  };
}

export function onOff(description: Description<boolean>): RuleRow<boolean> {
  return row(
    { title: () => description.name, ...description },
    {
      off: false,
      schema: field(flag(false)),
      input: "flag",
      values: [true],
      combine: (held, added) => held || added,
    },
  );
}

/** A number that adds up, where more is better for the side that it `favours`. */
export function change(
  description: Description<number>,
  range: Range,
  values: number[],
): RuleRow<number> {
  const { favours = "attacker" } = description;
  const other = favours === "attacker" ? "defender" : "attacker";
  const adding = row(description, {
    off: 0,
    schema: field(orDefault(whole(range), 0)),
    input: values.length === range.max - range.min ? "choice" : "number",
    values,
    combine: (held, added) => held + added,
  });
  return { ...adding, favours: (value) => (value > 0 ? favours : other) };
}

/** A roll to make, of which the lowest holds. */
export function threshold<Off extends 6 | null>(
  description: Description<number | Off>,
  off: Off,
): RuleRow<number | Off> {
  return row<number | Off>(
    { title: (roll) => `${description.name} ${roll}+`, ...description },
    {
      off,
      schema: field(orDefault(rollTarget(RANGES.roll), off)),
      input: "choice",
      values: [6, 5, 4, 3, 2].filter((roll) => roll !== off),
      combine: (held, added) => (added !== null && (held === null || added < held) ? added : held),
    },
  );
}

/** One of `values`, of which the highest `rank` holds, and the earlier on a tie. */
export function ranked<T>(
  description: Description<T>,
  read: Reader<T>,
  [off, ...values]: readonly T[],
  rank: (value: T) => number,
): RuleRow<T> {
  return row(description, {
    off,
    schema: field(orDefault(read, off)),
    input: "choice",
    values,
    combine: (held, added) => (rank(added) > rank(held) ? added : held),
  });
}
