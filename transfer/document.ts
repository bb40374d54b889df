import { isRecord } from "../models/fields";
import { messageOf } from "../utils/format";
import { FORMAT_VERSION, ImportRefused, unreadable } from "./limits";

/** One JSON file's records, not yet checked. */
export interface Records {
  attackers: unknown[];
  defenders: unknown[];
}

const SHAPE = `{"version": ${FORMAT_VERSION}, "attackers": […], "defenders": […]}`;

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw unreadable("it is not UTF-8 text. Save it as UTF-8 and try again.");
  }
}

function parse(text: string): unknown {
  if (!/\S/.test(text)) throw unreadable("it is empty.");
  try {
    return JSON.parse(text);
  } catch (error) {
    throw unreadable(`it is not valid JSON (${messageOf(error)}).`);
  }
}

function list(value: unknown, key: string): unknown[] {
  const records = value ?? [];
  if (!Array.isArray(records)) throw new ImportRefused(`"${key}" must be a list, as in ${SHAPE}.`);
  return records;
}

export function readDocument(bytes: Uint8Array): Records {
  const json = parse(decode(bytes));
  const { version = FORMAT_VERSION, attackers, defenders, ...others } = isRecord(json) ? json : {};
  const [otherKey] = Object.keys(others);
  const holdsProfiles = attackers !== undefined || defenders !== undefined;
  const number = typeof version === "string" ? Number(version) : version;

  // A later format may have other keys, so its version is the first thing to report.
  if (typeof number === "number" && number > FORMAT_VERSION) {
    const cause = holdsProfiles
      ? "Update the app"
      : "It is from a newer app, or not a profile file";
    throw new ImportRefused(
      `The file has version ${number}, and this app reads version ${FORMAT_VERSION}. ${cause}.`,
    );
  }
  if (!holdsProfiles) {
    throw new ImportRefused(
      `This JSON is not a profile file: it has no "attackers" or "defenders". List builders’ rosters can’t be imported. Expected ${SHAPE}.`,
    );
  }
  if (number !== FORMAT_VERSION) {
    throw new ImportRefused(`"version" must be ${FORMAT_VERSION}.`);
  }
  if (otherKey !== undefined) {
    throw new ImportRefused(`Unknown key "${otherKey}" at the top of the file. Expected ${SHAPE}.`);
  }
  return { attackers: list(attackers, "attackers"), defenders: list(defenders, "defenders") };
}
