// The one place that tells from a file's content what it is.
import { isRecord } from "../models/fields";
import { ImportRefused, checkRosterSize } from "./limits";
import { readRosterJson, readRosterXml } from "./roster";
import { textListRefusal } from "./roster/textList";
import type { Roster } from "./roster/types";
import { decode, parseJson } from "./text";

type Content = { readRoster: () => Roster } | { json: unknown };

const ROSTER_START = /<roster[\s>]|"roster"\s*:/;
const START_LENGTH = 2_000;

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
  const roster = (read: () => Roster): Content => {
    checkRosterSize(bytes.length);
    return { readRoster: read };
  };
  if (/^\s*</.test(text)) return roster(() => readRosterXml(text));
  const json = parse(text);
  return isRecord(json) && "roster" in json ? roster(() => readRosterJson(json)) : { json };
}

/** For a file in a ZIP whose name promises nothing: it may be a picture, or a note. */
export function startsAsRoster(bytes: Uint8Array): boolean {
  // Without its zero bytes, UTF-16 spells these words as UTF-8 does.
  return ROSTER_START.test(String.fromCharCode(...bytes.subarray(0, START_LENGTH).filter(Boolean)));
}
