import type { z } from "zod";
import {
  type Draft,
  type Drafts,
  type Library,
  attackerSchema,
  defenderSchema,
} from "../models/profile";
import { formatCount, messageOf } from "../utils/format";
import { createPacer } from "../utils/pacing";
import { createCrowdingCheck } from "./crowding";
import { type Records, readDocument } from "./document";
import { MAX_INVALID, MAX_PROFILES, TooLarge, checkFileSize } from "./limits";
import { createChecker } from "./records";
import { settleRepeats } from "./repeats";
import { decode, parseJson } from "./text";
import { type Entry, isZip, listEntries } from "./zip";

/** A record, or a file within a ZIP, that is passed over. */
export interface Invalid {
  name: string;
  /** Such as "attacker 3", or "army.json, attacker 3" within a ZIP. */
  place: string;
  reason: string;
}

interface Found extends Drafts {
  invalid: Invalid[];
}

export interface Reading extends Found {
  repeats: number;
  renamed: string[];
}

/** The one place that tells from a file's content what it is. */
async function readRecords(entry: Entry): Promise<Records> {
  return readDocument(parseJson(decode(await entry.read())));
}

function checkCounts({ attackers, defenders, invalid }: Found): void {
  if (invalid.length > MAX_INVALID) {
    const { place, reason } = invalid[0];
    const limit = formatCount(MAX_INVALID);
    throw new TooLarge(`Over ${limit} records are invalid. First, ${place}: ${reason}`);
  }
  if (attackers.length + defenders.length > MAX_PROFILES) {
    throw new TooLarge(`One import can hold ${formatCount(MAX_PROFILES)} profiles at most.`);
  }
}

/** Adds one file's records to `found`. `onRecord` gives a pause to await, if one is due. */
async function checkRecords(
  file: string,
  records: Records,
  found: Found,
  onRecord: (share: number) => Promise<void> | null,
): Promise<void> {
  const total = records.attackers.length + records.defenders.length;
  let done = 0;
  const checkAll = async <T extends Draft>(
    kind: string,
    list: unknown[],
    schema: z.ZodType<T>,
    drafts: T[],
  ): Promise<void> => {
    const check = createChecker(schema);
    for (let index = 0; index < list.length; index++) {
      const checked = check(list[index]);
      if ("draft" in checked) drafts.push(checked.draft);
      else {
        const place = `${file && `${file}, `}${kind} ${index + 1}`;
        const name = checked.name ?? `Unnamed ${kind}`;
        found.invalid.push({ name, place, reason: checked.reason });
      }
      checkCounts(found);
      const pause = onRecord(++done / total);
      if (pause) await pause;
    }
  };
  await checkAll("attacker", records.attackers, attackerSchema, found.attackers);
  await checkAll("defender", records.defenders, defenderSchema, found.defenders);
}

/** Reads JSON or a ZIP of JSON. Throws `ImportRefused`, and nothing else, for a bad file. */
export async function readImport(
  bytes: Uint8Array,
  library?: Library,
  onProgress?: (share: number) => void,
): Promise<Reading> {
  checkFileSize(bytes.length);
  const zipped = isZip(bytes);
  if (!zipped) createCrowdingCheck(bytes.length)(bytes);
  const entries = zipped
    ? await listEntries(bytes)
    : [{ name: "", read: () => Promise.resolve(bytes) }];
  const pace = createPacer();
  const found: Found = { attackers: [], defenders: [], invalid: [] };

  for (const [index, entry] of entries.entries()) {
    const advance = (share: number): Promise<void> | null => {
      const pause = pace();
      if (pause) onProgress?.((index + share) / entries.length);
      return pause;
    };
    await advance(0);
    const records = await readRecords(entry).catch((error: unknown) => {
      if (!zipped || error instanceof TooLarge) throw error;
      found.invalid.push({ name: entry.name, place: "file in the ZIP", reason: messageOf(error) });
    });
    if (records) await checkRecords(entry.name, records, found, advance);
  }

  const attackers = await settleRepeats(found.attackers, library?.attackers);
  const defenders = await settleRepeats(found.defenders, library?.defenders);
  return {
    attackers: attackers.drafts,
    defenders: defenders.drafts,
    invalid: found.invalid,
    repeats: attackers.repeats + defenders.repeats,
    renamed: [...attackers.renamed, ...defenders.renamed],
  };
}
