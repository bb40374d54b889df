// Reads one statement: what it gives, and which of its other terms govern each gift.
import { readChanges } from "./changes";
import { CIRCUMSTANCES, DISTANCES } from "./circumstances";
import { COMPARISONS } from "./comparisons";
import { GRANTS } from "./grants";
import { type Gift, type Meaning, applyReaders } from "./meaning";
import { narrowed } from "./narrow";
import { FRIENDS, TARGETS } from "./parties";
import { type Scope, doubted } from "./scope";

const READERS = [...COMPARISONS, ...GRANTS, ...CIRCUMSTANCES, ...FRIENDS, ...DISTANCES, ...TARGETS];

export interface Sentence {
  terms: string[];
  meanings: Meaning[];
  gives: boolean;
}

/** Gifts that hold together. */
export interface Part {
  gifts: Gift[];
  scope: Scope;
}

export function sentenceOf(text: string): Sentence {
  const meanings: Meaning[] = [];
  const terms = readChanges(
    applyReaders(text, READERS, meanings).split(" ").filter(Boolean),
    meanings,
  );
  return { terms, meanings, gives: meanings.some(({ gifts }) => gifts?.length) };
}

/** Where the terms between two gifts stop governing the first. */
function jointIn(between: string[]): number {
  const joints = ["AND", ",", "("].map((joint) => between.indexOf(joint));
  return joints.find((at) => at >= 0) ?? between.length;
}

const isJoint = (term: string): boolean => /^(?:AND|OR|[,:()]|TRAIT|THEATTACK|IT)$/.test(term);

/** What stands before a gift governs the later ones too. What follows it lends them only its weapons. */
export function partsOf({ terms, meanings }: Sentence, outer: Scope): Part[] {
  const runs = [{ before: [] as string[], gifts: [] as Gift[], after: [] as string[] }];
  for (const term of terms) {
    const run = runs[runs.length - 1];
    const gifts = term[0] === "@" ? meanings[Number(term.slice(1))].gifts : undefined;
    const joint = gifts ? jointIn(run.after) : 0;
    if (!gifts) (run.gifts.length > 0 ? run.after : run.before).push(term);
    else if (joint === run.after.length || run.after.every(isJoint)) {
      run.before.push(...run.after.splice(0));
      run.gifts.push(...gifts);
    } else runs.push({ before: run.after.splice(joint), gifts: [...gifts], after: [] });
  }
  let held = runs[0].gifts[0]?.isMention ? doubted(outer) : outer;
  return runs.map(({ before, gifts, after }, at) => {
    const isNewAttack =
      at > 0 && before.includes("ATTACK") && /\b(?:ME|US|THAT)\b/.test(before.join(" "));
    const start = isNewAttack ? { ...held, kinds: outer.kinds, weapons: outer.weapons } : held;
    const scope = narrowed(start, [...before, ...after], meanings);
    held = after.includes("VS") || after.includes("IF") ? narrowed(start, before, meanings) : scope;
    held = { ...held, who: scope.who, doubts: scope.doubts };
    return { gifts, scope };
  });
}
