// Core rules are known by name, as their text only explains the rule.
import { readPrinted } from "../../../models/printedRules";

/** Rules that the stat lines and weapon rows hold, or that change no roll. */
const HELD_ELSEWHERE =
  /^(?:anti(?:-|-.{1,40} \d\+)?$|damaged\b|deadly demise|firing deck|leader$|support$|lone operative|(?:melta|rapid fire|sustained hits|cleave)(?: [\dxd+]{1,4})?$)/;
const SAVE = /^(feel no pain|invulnerable save)[ (:]{0,3}([2-6]\+)?\+?\)?(\*?)/;
/** A rule's explanation is longer than any phrase that a player types for it. */
const LONGEST_PHRASE = 60;

const withoutTitle = (title: string, text: string): string =>
  title && text.toLowerCase().startsWith(`${title}:`) ? text.slice(title.length + 1) : text;

/** The text to read: the rule's own, what its name stands for, or none. */
export function textToRead(name: string, text: string): string {
  const title = name.toLowerCase().replace(/[‐-―]/g, "-").trim();
  if (title === "stealth") return title;
  const [, save, roll, footnote] = SAVE.exec(title) ?? [];
  const saysItself = /(?:pain|save|insv)\W{1,6}[2-6]\+|[2-6]\+\W{1,6}(?:invul|insv)/i.test(text);
  if (save && !saysItself) return roll && !footnote ? `${save} ${roll}` : "";
  if (title.startsWith("damaged:") || /^already applied\b/i.test(text)) return "";
  const isCore =
    HELD_ELSEWHERE.test(title) || (title !== "" && readPrinted(title).unknown.length === 0);
  return isCore && text.length > LONGEST_PHRASE ? "" : withoutTitle(title, text);
}
