import type { z } from "zod";
import {
  type Draft,
  type Drafts,
  type Library,
  attackerSchema,
  defenderSchema,
} from "../models/profile";
import { messageOf } from "../utils/format";
import { createPacer } from "../utils/pacing";
import { readDocument } from "./document";
import { ImportRefused, checkFileSize } from "./limits";
import { describeIssues, nameOfRecord, withoutIds } from "./records";
import { settleRepeats } from "./repeats";
import { type Entry, isZip, unpackJson } from "./zip";

/** A record, or a file within a ZIP, that is passed over. */
export interface Invalid {
  name: string;
  /** Such as "attacker 3", or "army.json, attacker 3" within a ZIP. */
  place: string;
  reason: string;
}

export interface Reading extends Drafts {
  invalid: Invalid[];
  repeats: number;
  renamed: string[];
}

// Junk records can be two bytes each; listing millions of them would help nobody.
const MAX_INVALID = 50_000;

/** Reads JSON or a ZIP of JSON. Throws `ImportRefused`, and nothing else, for a bad file. */
export async function readImport(
  bytes: Uint8Array,
  library?: Library,
  onProgress?: (share: number) => void,
): Promise<Reading> {
  checkFileSize(bytes.length);
  const zipped = isZip(bytes);
  const entries: Entry[] = zipped ? await unpackJson(bytes) : [{ name: "", content: bytes }];
  const pace = createPacer();
  const found: Drafts = { attackers: [], defenders: [] };
  const invalid: Invalid[] = [];

  for (const [entryIndex, { name: file, content }] of entries.entries()) {
    let records;
    try {
      if (content instanceof Error) throw content;
      records = readDocument(content);
    } catch (error) {
      if (!zipped) throw error;
      invalid.push({ name: file, place: "file in the ZIP", reason: messageOf(error) });
      continue;
    }

    const total = records.attackers.length + records.defenders.length;
    let checked = 0;
    const check = async <T extends Draft>(
      kind: string,
      list: unknown[],
      schema: z.ZodType<T>,
      drafts: T[],
    ): Promise<void> => {
      for (let index = 0; index < list.length; index++, checked++) {
        const parsed = schema.safeParse(list[index]);
        if (parsed.success) drafts.push(withoutIds(parsed.data));
        else {
          invalid.push({
            name: nameOfRecord(list[index]) ?? `Unnamed ${kind}`,
            place: `${file && `${file}, `}${kind} ${index + 1}`,
            reason: describeIssues(parsed.error),
          });
        }
        if (invalid.length > MAX_INVALID) {
          const { place, reason } = invalid[0];
          throw new ImportRefused(`Over 50,000 records are invalid. First, ${place}: ${reason}`);
        }
        const pause = pace();
        if (pause) {
          onProgress?.((entryIndex + checked / total) / entries.length);
          await pause;
        }
      }
    };
    await check("attacker", records.attackers, attackerSchema, found.attackers);
    await check("defender", records.defenders, defenderSchema, found.defenders);
  }

  const attackers = settleRepeats(found.attackers, library?.attackers);
  const defenders = settleRepeats(found.defenders, library?.defenders);
  return {
    attackers: attackers.drafts,
    defenders: defenders.drafts,
    invalid,
    repeats: attackers.repeats + defenders.repeats,
    renamed: [...attackers.renamed, ...defenders.renamed],
  };
}
