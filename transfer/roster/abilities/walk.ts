// What is carried along from one statement of a text to the next.
import { labelOf } from "./circumstances";
import type { Statement } from "./outline";
import type { Scope } from "./scope";
import type { Part, Sentence } from "./sentence";

export interface Passage extends Part {
  /** Which option of a "pick one" it belongs to. */
  option: { id: string; label: string | null } | null;
}

export interface Walk {
  passages: Passage[];
  /** What governs all that follows. */
  base: Scope;
  /** What governs the items of a list. */
  heading: Scope;
  /** The gifts of that heading, which its items may narrow down in turn. */
  headed: Passage[];
  /** The scope of the last gift. */
  last: Scope | null;
  /** What an option has said so far on its line. */
  lead: Scope | null;
  isChoice: boolean;
  option: Passage["option"];
  followsAside: boolean;
  followsGift: boolean;
  /** How many passages a later statement has cast doubt on. */
  doubted: number;
}

/** A statement with its neighbours. */
export interface Step extends Statement {
  id: string;
  sentence: Sentence;
  outer: Scope;
  previous?: Statement;
  next?: Statement;
}

const LABEL =
  /^ (?:\d )?(?:OPTIONS|([<{][^ ]{1,200}[>}](?: <[^ ]{1,99}>){0,3}))(?: \d| A)?(?: \( (?:[^ ]{1,30} ){0,2}\))?(?: :|(?= $))/;

/** Begins the next option where a statement opens one, and returns its terms without the label. */
export function enterOption(
  walk: Walk,
  { terms, isListed, goesOn }: Statement,
  id: string,
): string {
  if (!walk.isChoice || goesOn) return terms;
  const [found = "", name] = LABEL.exec(terms) ?? [];
  if (found || (isListed && !walk.option?.label)) {
    walk.option = { id, label: name ? labelOf(name.replace(/[>}] </g, "_")) : null };
    walk.last = null;
  }
  return terms.slice(found.length);
}

const NEW_ATTACK = /\b(?:ME|US|FRIENDS) (?:@\d+ )?(?:RANGED |MELEE )?ATTACK|ATTACK VS (?:ME|US)/;
const SUBJECT = /\b(?:ME|US|LED|FRIENDS|AURA|PICKED)\b|\bTHAT (?:RANGED |MELEE )?(?:ATTACK|WEAPON)/;

/** A sentence that names nobody goes on from the last gift. One that does keeps only whom "that unit" means. */
export function startOf({ last }: Walk, step: Step): Scope {
  const { outer, sentence, previous } = step;
  if (!last) return outer;
  const has = (term: string): boolean => sentence.terms.includes(term);
  const text = sentence.terms.join(" ");
  const isNamed =
    !has("INSTEAD") && (NEW_ATTACK.test(text) || (SUBJECT.test(text) && !has("THEATTACK")));
  if (isNamed && has("THAT") && last.group && !outer.group) {
    return { ...outer, group: last.group, units: last.units, conditions: last.conditions };
  }
  if (isNamed && (!has("IF") || has("ATTACK") || has("WEAPON"))) return outer;
  const isNested = previous?.isListed && step.indent > previous.indent;
  if (step.isListed && !step.goesOn && !isNested && !has("INSTEAD")) {
    return { ...outer, fallback: last.who ?? last.fallback };
  }
  const isRetargeted = sentence.meanings.some(({ against }) => against);
  const notes = last.notes.filter((note) => note !== "INSTEAD");
  return { ...last, notes, against: isRetargeted ? outer.against : last.against };
}
