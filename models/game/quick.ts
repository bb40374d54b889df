// Units that live only in a game.
import { z } from "zod";
import { isRecord } from "../fields";
import { memoized } from "../memo";
import { type Kind, type Profile, attackerSchema, defenderSchema } from "../profile";
import { toAttacker, toDefender } from "../stamp";

/** A record of the import format. */
export type QuickRecord = { name: string } & Record<string, unknown>;

export interface QuickUnit {
  id: string;
  record: QuickRecord;
}

export function kindOfQuick({ record }: Pick<QuickUnit, "record">): Kind {
  return "weapons" in record ? "attacker" : "defender";
}

export const quickUnitSchema = z
  .object({ id: z.string(), record: z.custom<QuickRecord>(isRecord) })
  .refine((unit) => refusalOfQuick(unit) === undefined);

export function refusalOfQuick(unit: QuickUnit): string | undefined {
  return schemaOfQuick(unit).safeParse(unit.record).error?.issues[0].message;
}

export function schemaOfQuick(
  unit: Pick<QuickUnit, "record">,
): typeof attackerSchema | typeof defenderSchema {
  return kindOfQuick(unit) === "attacker" ? attackerSchema : defenderSchema;
}

export const quickProfile = memoized((unit: QuickUnit): Profile => {
  const draft = schemaOfQuick(unit).parse(unit.record);
  // The same ids each time: the unit's own, then its weapons'.
  let issued = 0;
  const stamp = { newId: () => (issued++ === 0 ? unit.id : `${unit.id}/${issued}`), now: "" };
  return "weapons" in draft ? toAttacker(draft, stamp) : toDefender(draft, stamp);
});
