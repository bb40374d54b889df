// Recognises an army list shared as text, which has names and points but no stats.
import { HOW_TO_EXPORT } from "./refusals";

const LENGTH_SEEN = 20_000;
/** "Name (80 points)", "Name [80 pts]" or "Name - 80pts". */
const PRICE = /(?:[([]|[-:] ) ?\d[\d,. ]{0,7}(?:points?|pts?|punkte|puntos|punti)\b/gi;
const SIGNATURE = /^\W{0,9}(?:Exported with App|Created with|FACTION KEYWORD:|TOTAL ARMY POINTS)/im;
const JSON_OR_XML = /^\s*(?:\{|\[\s*[{["\]]|<\?xml|<roster)/;

/** Null for any other text. */
export function textListRefusal(text: string): string | null {
  const start = text.slice(0, LENGTH_SEEN);
  if (JSON_OR_XML.test(start)) return null;
  const prices = start.match(PRICE)?.length ?? 0;
  if (prices < (SIGNATURE.test(start) ? 1 : 2)) return null;
  return `This is an army list as text, which has names and points but no stats. ${HOW_TO_EXPORT}`;
}
