// Finds the abilities that hold only while another of the unit's abilities has them picked.
import type { Source } from "./sources";
import { lower } from "./wording";

const PICKS = /\b(?:select|choose|pick)\b[^.]{1,200}/g;
/** "Select one of the abilities in…" or "select two Omen abilities", but no list that follows. */
const PICKS_ELSEWHERE =
  /\b(?:select|choose|pick|use) (?:up to )?(?:one|two|three|\d) (?:(?!(?:following|with|this|that|to|when)\b)[\w'-]+ ){0,8}abilit(?:y|ies)\b/;

const AMOUNT = /\b(?:select|choose|pick|use)s?\b[^.\d]{0,30}?\b(one|two|three|\d)(?!\d|")/;

/** How many a text has the player pick, if it says. */
export function amountPicked(text: string): number | null {
  const amount = AMOUNT.exec(lower(text))?.[1];
  return amount ? Number(amount) || ["one", "two", "three"].indexOf(amount) + 1 : null;
}

const headingOf = ({ section }: Source): string => section.replace(/ ?abilit(?:y|ies)$/, "");
const titleOf = ({ name }: Source): string => lower(name).replace(/ ?\(.*/, "");

function optionsOf(chooser: Source, siblings: Source[]): Source[] {
  const text = lower(chooser.text);
  const picks = text.match(PICKS)?.join() ?? "";
  const named = picks ? siblings.filter((each) => picks.includes(titleOf(each))) : [];
  if (named.length > 1) return named;
  if (!PICKS_ELSEWHERE.test(text)) return [];
  const headed = siblings.filter((each) => headingOf(each) && text.includes(headingOf(each)));
  // Where the file gives the options no heading of their own, any sibling may be one.
  return headed.length > 0 ? headed : siblings;
}

/** Each option, with the name of the ability that picks it. */
export function findOptions(sources: Source[]): Map<Source, string> {
  const own = sources.filter(
    ({ origin, text }) => (origin === "unit" || origin === "model") && text !== "",
  );
  const options = new Map<Source, string>();
  for (const chooser of own) {
    const siblings = own.filter((each) => each !== chooser);
    for (const option of optionsOf(chooser, siblings)) options.set(option, chooser.name);
  }
  return options;
}
