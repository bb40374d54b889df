// From a picked file to the profile files and rosters in it.
import { messageOf } from "../utils/format";
import { contentOf } from "./content";
import { createCrowdingCheck } from "./crowding";
import { type Records, readDocument } from "./document";
import { ImportRefused, MAX_ZIP_DEPTH, TooLarge, checkFileSize } from "./limits";
import type { Roster } from "./roster/types";
import type { Runner } from "./steps";
import { type Allowance, type Entry, fullAllowance, isZip, listEntries } from "./zip";

type Read = { records: Records } | { roster: Roster };
/** A `stray` file never claimed to be for the app, as a picture or a note. */
type Failure = { reason: string; kind: "roster" | "json" | "stray" };

/** `name` is its path in the ZIP, or empty for a file that was picked by itself. */
type ImportFile = { name: string } & (Read | Failure);

/** One step of an import. It gives several files where it is itself a ZIP, as a `.rosz` is. */
type Reader = (run: Runner) => Promise<ImportFile[]>;

const TOO_DEEP = `It lies within ${MAX_ZIP_DEPTH} ZIPs. Unpack it first.`;

async function read(bytes: Uint8Array, run: Runner, onRoster?: () => void): Promise<Read> {
  const content = await contentOf(bytes, run);
  if ("json" in content) return { records: readDocument(content.json) };
  onRoster?.();
  return { roster: await run(content.roster) };
}

async function readEntry(
  entry: Entry,
  allowance: Allowance,
  outer: string[],
  run: Runner,
): Promise<ImportFile[]> {
  const path = [...outer, entry.name];
  const name = path.join("/");
  let kind: Failure["kind"] = entry.expected ?? "stray";
  try {
    const bytes = await entry.read();
    if (!isZip(bytes)) return [{ name, ...(await read(bytes, run, () => (kind = "roster"))) }];
    if (path.length >= MAX_ZIP_DEPTH) throw new ImportRefused(TOO_DEEP);
    const files: ImportFile[] = [];
    for (const inner of await listEntries(bytes, allowance)) {
      files.push(...(await readEntry(inner, allowance, path, run)));
    }
    // A document or a spreadsheet is a ZIP too, and its parts are not worth naming.
    if (files.some((file) => !("kind" in file) || file.kind !== "stray")) return files;
    throw new ImportRefused("It holds no profile file and no roster.");
  } catch (error) {
    if (error instanceof TooLarge) throw error;
    return [{ name, reason: messageOf(error), kind }];
  }
}

export async function stepsOf(bytes: Uint8Array): Promise<Reader[]> {
  checkFileSize(bytes.length);
  if (!isZip(bytes)) {
    createCrowdingCheck(bytes.length)(bytes);
    return [async (run) => [{ name: "", ...(await read(bytes, run)) }]];
  }
  const allowance = fullAllowance();
  const entries = await listEntries(bytes, allowance);
  return entries.map((entry) => (run) => readEntry(entry, allowance, [], run));
}
