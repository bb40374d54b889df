// An army's rules, what its list said at its last import, and which stored unit is which.
import { z } from "zod";
import type { Lessons } from "../lessons/lesson";
import { type Library, type Profile, attackerSchema, defenderSchema } from "../profile";
import { armyRuleSchema } from "./armyRule";
import { armyKey } from "./parts";

const listedUnitSchema = z.object({
  // These three are hashes, so they can outlive the unit and give nothing away.
  fileId: z.string().nullable(),
  datasheet: z.string(),
  content: z.string(),
  /** The place in `units` of the unit that the list has it lead. */
  leads: z.number().nullable(),
  /** The profiles that it became, which may since have been deleted. */
  ids: z.object({ attacker: z.string().optional(), defender: z.string().optional() }),
  /** What the list said, for each of those profiles that still exists. */
  said: z.object({ attacker: attackerSchema.optional(), defender: defenderSchema.optional() }),
  /** The rules that the list had it give, without a `bearer`, while the unit exists. */
  gives: z.array(armyRuleSchema).optional(),
});

export const armyRecordSchema = z.object({
  id: z.string(),
  army: z.string(),
  /** Empty until a roster is imported over the army. */
  units: z.array(listedUnitSchema),
  rules: z.array(armyRuleSchema),
  /** The rules without a bearer, as the list had them. */
  listedRules: z.array(armyRuleSchema).optional(),
});

export type ListedUnit = z.output<typeof listedUnitSchema>;
export type ArmyRecord = z.output<typeof armyRecordSchema>;

export interface LibraryChange {
  /** Added, or put in the place of those with the same ids. So are `armyRecords`. */
  write?: readonly Profile[];
  deleteIds?: readonly string[];
  armyRecords?: readonly ArmyRecord[];
  deleteRecordIds?: readonly string[];
  /** All of them, if any has changed. */
  lessons?: Lessons;
  /** What a file brings teaches nothing. */
  isImport?: boolean;
}

export function recordOf({ armyRecords }: Library, army: string): ArmyRecord | undefined {
  return armyRecords?.find((record) => armyKey(record.army) === armyKey(army));
}

/** Its record, if that remembers a list. */
export function listingOf(library: Library, army: string): ArmyRecord | undefined {
  const record = recordOf(library, army);
  return record?.units.length ? record : undefined;
}

export function recordsAfter(library: Library, change: LibraryChange): readonly ArmyRecord[] {
  const { armyRecords = [], deleteRecordIds = [] } = change;
  const gone = new Set([...deleteRecordIds, ...armyRecords.map(({ id }) => id)]);
  return [...(library.armyRecords ?? []).filter(({ id }) => !gone.has(id)), ...armyRecords];
}

function forgetting(record: ArmyRecord, deleted: ReadonlySet<string | undefined>): ArmyRecord {
  const units = record.units.map((unit) => {
    const { ids, said } = unit;
    if (!deleted.has(ids.attacker) && !deleted.has(ids.defender)) return unit;
    const attacker = deleted.has(ids.attacker) ? undefined : said.attacker;
    const defender = deleted.has(ids.defender) ? undefined : said.defender;
    const gives = (attacker ?? defender) && unit.gives;
    return { ...unit, said: { attacker, defender }, gives };
  });
  return units.every((unit, at) => unit === record.units[at]) ? record : { ...record, units };
}

/** Adds what a change means for the records: each follows its army, and forgets deleted profiles. */
export function withRecordsInStep<Change extends LibraryChange>(
  library: Library,
  change: Change,
): Change {
  const records = recordsAfter(library, change);
  if (records.length === 0) return change;
  const { write = [], deleteIds = [], deleteRecordIds = [] } = change;
  const deleted = new Set(deleteIds);
  const written = new Map(write.map((profile) => [profile.id, profile]));
  const before = [...library.attackers, ...library.defenders];
  const after = [...before.filter(({ id }) => !deleted.has(id) && !written.has(id)), ...write];
  const armiesOf = (profiles: Profile[]): Map<string, string | null> =>
    new Map([...new Set(profiles.map(({ army }) => army))].map((army) => [armyKey(army), army]));
  const [old, present] = [armiesOf(before), armiesOf(after)];

  function nameNow(army: string): string | null {
    const key = armyKey(army);
    if (present.has(key)) return present.get(key) ?? null;
    const members = before.filter((profile) => armyKey(profile.army) === key);
    const [to = null, ...others] = new Set(members.map(({ id }) => written.get(id)?.army));
    return others.length === 0 && !old.has(armyKey(to)) ? to : null;
  }

  const next = { armyRecords: [] as ArmyRecord[], deleteRecordIds: [...deleteRecordIds] };
  for (const record of records) {
    const army = nameNow(record.army);
    if (army === null) {
      next.deleteRecordIds.push(record.id);
      continue;
    }
    const kept = forgetting(army === record.army ? record : { ...record, army }, deleted);
    if (!library.armyRecords?.includes(kept)) next.armyRecords.push(kept);
  }
  return { ...change, ...next };
}
