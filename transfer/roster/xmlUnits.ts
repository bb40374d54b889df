// The XML parser can't pause, so it is given a roster's units one at a time.
import { isRecord } from "../../models/fields";

/** No XML name has this sign. */
const PLACE = "$unit";
/** A selection's tags, and the comments and CDATA in which those mean nothing. */
const TAG =
  /<!--[^]*?(?:-->|$)|<!\[CDATA\[[^]*?(?:\]\]>|$)|<\/selection\s*>|<selection(?=[\s>])(?:[^>"']+|"[^"]*"|'[^']*'){0,200}/g;

/** The outermost selections, and the rest of the text with a numbered tag in the place of each. */
export function cutUnits(text: string): { outline: string; units: string[] } {
  const units: string[] = [];
  let [outline, depth, start, end] = ["", 0, 0, 0];
  for (const { 0: tag, index } of text.matchAll(TAG)) {
    if (tag[1] === "s" && !tag.endsWith("/") && depth++ === 0) start = index;
    if (tag[1] !== "/" || depth === 0 || --depth > 0) continue;
    outline += `${text.slice(end, start)}<selection ${PLACE}="${units.length}"/>`;
    end = index + tag.length;
    units.push(text.slice(start, end));
  }
  return { outline: outline + text.slice(end), units };
}

/** Puts the parsed units back into the parsed outline. */
export function withUnits(node: unknown, units: unknown[]): unknown {
  if (Array.isArray(node)) return node.map((each) => withUnits(each, units));
  if (!isRecord(node)) return node;
  if (PLACE in node) return units[Number(node[PLACE])];
  return Object.fromEntries(
    Object.entries(node).map(([key, value]) => [key, withUnits(value, units)]),
  );
}
