// From a .ros file's text to the objects that a JSON roster has.
import { XMLParser } from "fast-xml-parser";
import { messageOf } from "../../utils/format";
import { unreadable } from "../limits";
import type { Steps } from "../steps";
import { refused } from "./refusals";
import { MAX_DEPTH, nestedTooDeeply, tooLarge } from "./tree";
import { cutUnits, withUnits } from "./xmlUnits";

/** A 2,000-point roster has about 3,000 tags and 300,000 characters. */
const MAX_TAGS = 50_000;
const MAX_LENGTH = 10 * 1024 * 1024;
const HAS_DOCTYPE = "This XML declares a DOCTYPE or entities, which no list builder's roster does.";
const CUT_SHORT = "the roster is cut short. Export it again.";

const OPENS = /<(?:[\w.-]+:)?roster(?:\s[^<>]*)?(?<!\/)>/;
const CLOSES = /<\/(?:[\w.-]+:)?roster\s*>/;

// Catalogue ids and page numbers are most of a file, and nothing reads them.
const UNREAD_ATTRIBUTES =
  / (?:entryId|entryGroupId|typeId|publicationId|page|from|primary)="[^"<>]*"/g;

function checkSize(text: string): void {
  let tags = 0;
  for (let at = text.indexOf("<"); at >= 0 && tags <= MAX_TAGS; at = text.indexOf("<", at + 1))
    tags++;
  if (tags > MAX_TAGS || text.length > MAX_LENGTH) throw tooLarge();
}

function parse(text: string): Record<string, unknown> {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: "",
    textNodeName: "$text",
    parseTagValue: false,
    // Turns on numeric references, such as &#8217;.
    htmlEntities: true,
    jPath: false,
    removeNSPrefix: true,
    maxNestedTags: 2 * MAX_DEPTH + 10,
  });
  try {
    return parser.parse(text.replace(UNREAD_ATTRIBUTES, "")) as Record<string, unknown>;
  } catch (error) {
    const message = messageOf(error);
    if (/nested/i.test(message)) throw nestedTooDeeply();
    throw unreadable(`it is not valid XML (${message.slice(0, 100)}).`);
  }
}

export function* parseRosterXml(text: string): Steps<unknown> {
  checkSize(text);
  if (OPENS.test(text)) {
    // Without a DOCTYPE there are no entities but XML's own, each shorter than its name.
    if (/<!(DOCTYPE|ENTITY)/i.test(text)) throw refused(HAS_DOCTYPE);
    // The library closes open tags by itself, which would give half an army.
    if (!CLOSES.test(text)) throw unreadable(CUT_SHORT);
  } else if (/<!ENTITY/i.test(text)) throw refused(HAS_DOCTYPE);
  const { outline, units } = cutUnits(text);
  yield 0;
  const root = parse(outline);
  if ("catalogue" in root || "gameSystem" in root) {
    throw refused("This is a list builder's data file, not an army list.");
  }
  if (!("roster" in root)) throw refused("This XML is not a roster.");
  const parsed: unknown[] = [];
  for (const unit of units) {
    yield 0;
    parsed.push(parse(unit).selection);
  }
  return withUnits(root, parsed);
}
