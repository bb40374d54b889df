// From a picked file to the profile files and rosters in it.
import { messageOf } from "../utils/format";
import { contentOf, startsAsRoster } from "./content";
import { createCrowdingCheck } from "./crowding";
import { type Records, readDocument } from "./document";
import { ImportRefused, TooLarge, checkFileSize } from "./limits";
import type { Roster } from "./roster/types";
import { type Allowance, type Entry, fullAllowance, isZip, listEntries } from "./zip";

type Read = { records: Records } | { roster: Roster };
type Failure = { reason: string; ofRoster: boolean };

/** `name` is its path in the ZIP, or empty for a file that was picked by itself. */
type ImportFile = { name: string } & (Read | Failure);

/** One step of an import. It gives several files where it is itself a ZIP, as a `.rosz` is. */
type Reader = () => Promise<ImportFile[]>;

function read(bytes: Uint8Array, onRoster?: () => void): Read {
  const content = contentOf(bytes);
  if ("json" in content) return { records: readDocument(content.json) };
  onRoster?.();
  return { roster: content.readRoster() };
}

/** A ZIP within a ZIP is opened for its rosters alone, and no deeper. */
async function readEntry(entry: Entry, allowance: Allowance, outer = ""): Promise<ImportFile[]> {
  const name = outer || entry.name;
  const expected = outer && entry.expected === "json" ? null : entry.expected;
  let ofRoster = expected === "roster";
  try {
    const bytes = await entry.read();
    if (isZip(bytes) && !outer) {
      const files: ImportFile[] = [];
      for (const inner of await listEntries(bytes, allowance)) {
        files.push(...(await readEntry(inner, allowance, name)));
      }
      if (files.length === 0) throw new ImportRefused("It holds no roster.");
      return files;
    }
    if (!expected && !startsAsRoster(bytes)) return [];
    ofRoster ||= !expected;
    return [{ name, ...read(bytes, () => (ofRoster = true)) }];
  } catch (error) {
    if (error instanceof TooLarge) throw error;
    return expected || ofRoster ? [{ name, reason: messageOf(error), ofRoster }] : [];
  }
}

export async function stepsOf(bytes: Uint8Array): Promise<Reader[]> {
  checkFileSize(bytes.length);
  if (!isZip(bytes)) {
    createCrowdingCheck(bytes.length)(bytes);
    return [() => Promise.resolve([{ name: "", ...read(bytes) }])];
  }
  const allowance = fullAllowance();
  const entries = await listEntries(bytes, allowance);
  return entries.map((entry) => () => readEntry(entry, allowance));
}
