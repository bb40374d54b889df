// From a file's bytes to text, and from text to JSON.
import { TextDecoder, getBOMEncoding } from "@exodus/bytes/encoding-lite.js";
import { messageOf } from "../utils/format";
import { unreadable } from "./limits";

const NOT_TEXT = "it is not UTF-8 text. Save it as UTF-8 and try again.";

/** UTF-8, or UTF-16 with a byte-order mark. */
export function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? "utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw unreadable(NOT_TEXT);
  }
}

export function parseJson(text: string): unknown {
  if (!/\S/.test(text)) throw unreadable("it is empty.");
  if (/^\s*```/.test(text)) throw unreadable("it is wrapped in ``` lines. Remove them.");
  try {
    return JSON.parse(text);
  } catch (error) {
    // No text has null characters, and the parser's own message would not show them.
    if (text.includes("\0")) throw unreadable(NOT_TEXT);
    throw unreadable(`it is not valid JSON (${messageOf(error).replace(/\s+/g, " ")}).`);
  }
}
