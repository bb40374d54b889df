// Between a file's records and the app's profiles.
import type { z } from "zod";
import type { ArmyRule } from "../models/army/armyRule";
import { isRecord } from "../models/fields";
import type { Draft, Profile } from "../models/profile";
import { type Spellings, respell, spellingsOf } from "./keys";
import { describeIssues, nameOfRecord } from "./reasons";

type Checked<T> = { draft: T } | { name: string | null; reason: string };

/** Gives a check for one file's records of a kind. */
export function createChecker<T extends Draft | ArmyRule>(
  schema: z.ZodType<T>,
): (record: unknown) => Checked<T> {
  // Respelling is slow, so it waits for the first unknown key. Most files have none.
  let spellings: Spellings | undefined;
  return function check(typed): Checked<T> {
    const record = spellings ? respell(typed, spellings) : typed;
    const parsed = schema.safeParse(record);
    if (parsed.success) {
      const { data } = parsed;
      return { draft: "bearer" in data ? data : withoutIds(data as T & Draft) };
    }
    const { issues } = parsed.error;
    if (!spellings && issues.some(({ code }) => code === "unrecognized_keys")) {
      spellings = spellingsOf(schema);
      return check(typed);
    }
    return { name: nameOfRecord(record), reason: describeIssues(issues, record) };
  };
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

function sortKeys(_: string, value: unknown): unknown {
  if (!isRecord(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** Equal for equal values, though a migrated profile's keys are in another order than a draft's. */
export function canonical(value: unknown): string {
  return JSON.stringify(value, sortKeys);
}
