// Finds the abilities that hold only while another of the unit's abilities has them picked.
import type { Reader } from "./readings";
import type { Headed } from "./sources";
import type { Entry } from "./tree";
import { lower } from "./wording";

export interface Option {
  /** The name of the ability that picks it. */
  chooser: string;
  /** The label that it shares with the others, if only one can be picked. */
  pick: string | null;
}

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

const titleOf = ({ name }: Entry): string => lower(name).replace(/ ?[([].*/, "");

function optionsOf<T extends Headed>(chooser: Entry, siblings: T[], read: Reader): T[] {
  const text = lower(chooser.text);
  const picks = text.match(PICKS)?.join() ?? "";
  const { clauses, picksAbilities } = read(chooser);
  const isVague = PICKS_ELSEWHERE.test(text);
  if (!picks && !isVague && !picksAbilities) return [];
  const said = `${titleOf(chooser)} ${text}`;
  const headed = siblings.filter(
    ({ section }) => section && said.includes(lower(section).split(" - ")[0]),
  );
  if (headed.length > 0) return headed;
  const named = siblings.filter((each) => picks.includes(titleOf(each)));
  if (named.length > (isVague ? 0 : 1)) return named;
  const holdsThem = clauses.length > 0 || picks.includes(`${titleOf(chooser)} section`);
  // Where the file gives the options no heading of their own, any sibling may be one.
  return isVague && !holdsThem ? siblings : [];
}

export function findOptions<T extends Headed>(
  entries: T[],
  read: Reader,
  choosers: Entry[] = entries,
): Map<T, Option> {
  const options = new Map<T, Option>();
  for (const chooser of choosers) {
    const siblings = entries.filter((each) => each !== chooser && each.text !== "");
    const pick = amountPicked(chooser.text) === 1 ? chooser.name : null;
    for (const option of optionsOf(chooser, siblings, read))
      options.set(option, { chooser: chooser.name, pick });
  }
  return options;
}
