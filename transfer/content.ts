// The one place that tells from a file's content what it is.
import { isRecord } from "../models/fields";
import { ImportRefused, checkRosterSize } from "./limits";
import { readRoster } from "./roster";
import { textListRefusal } from "./roster/textList";
import type { Roster } from "./roster/types";
import { parseRosterXml } from "./roster/xml";
import type { Runner, Steps } from "./steps";
import { decode, parseJson } from "./text";

type Content = { roster: Steps<Roster> } | { json: unknown };

function parse(text: string): unknown {
  try {
    return parseJson(text);
  } catch (error) {
    const refusal = /^\s*\{/.test(text) ? null : textListRefusal(text);
    throw refusal === null ? error : new ImportRefused(refusal);
  }
}

export async function contentOf(bytes: Uint8Array, run: Runner): Promise<Content> {
  const text = decode(bytes);
  const json = /^\s*</.test(text) ? await run(parseRosterXml(text)) : parse(text);
  if (!isRecord(json) || !("roster" in json)) return { json };
  checkRosterSize(bytes.length);
  return { roster: readRoster(json) };
}
