// The one place that tells from a file's content what it is.
import { isRecord } from "../models/fields";
import { ImportRefused, checkRosterSize } from "./limits";
import { readRosterJson } from "./roster";
import { textListRefusal } from "./roster/textList";
import type { Roster } from "./roster/types";
import { parseRosterXml } from "./roster/xml";
import { decode, parseJson } from "./text";

type Content = { readRoster: () => Roster } | { json: unknown };

function parse(text: string): unknown {
  try {
    return parseJson(text);
  } catch (error) {
    const refusal = /^\s*\{/.test(text) ? null : textListRefusal(text);
    throw refusal === null ? error : new ImportRefused(refusal);
  }
}

export function contentOf(bytes: Uint8Array): Content {
  const text = decode(bytes);
  const json = /^\s*</.test(text) ? parseRosterXml(text) : parse(text);
  if (!isRecord(json) || !("roster" in json)) return { json };
  checkRosterSize(bytes.length);
  return { readRoster: () => readRosterJson(json) };
}
