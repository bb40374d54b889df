// From a .ros file's text to the objects that a JSON roster has.
import { XMLParser } from "fast-xml-parser";
import { messageOf } from "../../utils/format";
import { unreadable } from "../limits";
import { refused } from "./refusals";
import { MAX_DEPTH, nestedTooDeeply, tooLarge } from "./tree";

/** A 2,000-point roster has about 3,000 tags and 300,000 characters. */
const MAX_TAGS = 50_000;
const MAX_LENGTH = 10 * 1024 * 1024;
const CUT_SHORT = "the roster is cut short. Export it again.";

// Catalogue ids and page numbers are most of a file, and nothing reads them.
const UNREAD_ATTRIBUTES =
  / (?:entryId|entryGroupId|typeId|publicationId|page|from|primary)="[^"<>]*"/g;

function checkSize(text: string): void {
  let tags = 0;
  for (let at = text.indexOf("<"); at >= 0 && tags <= MAX_TAGS; at = text.indexOf("<", at + 1))
    tags++;
  if (tags > MAX_TAGS || text.length > MAX_LENGTH) throw tooLarge();
}

function checkKind(text: string): void {
  // Without a DOCTYPE there are no entities but XML's own, each shorter than its name.
  if (/<!(DOCTYPE|ENTITY)/i.test(text) && /<roster[\s>]/.test(text)) {
    throw refused("This XML declares a DOCTYPE or entities, which no list builder's roster does.");
  }
  const root = /<([A-Za-z][\w:.-]*)/.exec(text)?.[1];
  if (root === "catalogue" || root === "gameSystem") {
    throw refused("This is a list builder's data file, not an army list.");
  }
  if (root !== "roster") throw refused("This XML is not a roster.");
  if (!text.includes("</roster") && !/<roster[^<>]*\/>/.test(text)) throw unreadable(CUT_SHORT);
}

export function parseRosterXml(text: string): unknown {
  checkSize(text);
  checkKind(text);
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: "",
    textNodeName: "$text",
    parseTagValue: false,
    // Turns on numeric references, such as &#8217;.
    htmlEntities: true,
    jPath: false,
    maxNestedTags: 2 * MAX_DEPTH + 10,
  });
  try {
    return parser.parse(text.replace(UNREAD_ATTRIBUTES, ""));
  } catch (error) {
    const message = messageOf(error);
    if (/nested/i.test(message)) throw nestedTooDeeply();
    throw unreadable(`it is not valid XML (${message.slice(0, 100)}).`);
  }
}
