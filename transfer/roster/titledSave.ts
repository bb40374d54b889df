// A datasheet's own invulnerable save, which 10th edition prints as an ability of that title.
import { type Model, type Squad, modelsNamed } from "./models";
import type { Source } from "./sources";
import { plain } from "./wording";

interface Save {
  models: Model[];
  roll: number;
  /** The words that say when it holds, if not always. */
  condition?: string;
  /** It is lost once it fails. */
  canFail?: boolean;
  saysMore?: boolean;
}

export const INVULN_NAME = /^invulnerable save/i;
export const ONE_KIND = /\b(ranged|melee)\b/i;
const BARE_ROLL = /^([2-6])\+{1,2}(\*?)$/;
/** Who may take it, or a starred roll that the sentence is a footnote to. */
const PREAMBLE = /^[^.]{0,80} only\. |^(?:[2-6]\+\*? )?\* ?/i;
const GRANT =
  /^([^.,]{1,60}?) (?:has|have) (?:[^.,]{1,50} and )?(?:an? )?(?:([2-6])\+ invulnerable save|invulnerable save of ([2-6])\+)([^.]*)\.?(.*)$/i;
const CONDITION = /\b(against|while|when|until|if|each time|once|within|during|friendly|unless)\b/i;
const ITS_OWNERS =
  /^(?:(?:all )?(?:models in )?(?:this|the bearer's) unit|this model|this fortification|the bearer)$/i;
const EXCLUSION = / \(excluding ([^)]{1,40})\)$/i;

export function readSave({ name, text, bearers }: Source, squad: Squad): Save | null {
  const sentence = plain(text).replace(PREAMBLE, "");
  const labelled = modelsNamed(name.replace(INVULN_NAME, ""), squad, bearers);
  const owners = labelled.length > 0 ? labelled : bearers;
  const bare = BARE_ROLL.exec(sentence || (/[2-6]\+\*?/.exec(name)?.[0] ?? ""));
  if (bare) {
    const condition = bare[2] || ONE_KIND.test(name) ? name : undefined;
    return { models: owners, roll: +bare[1], condition };
  }
  const [, stated = "", save, saveOf, tail, more] = GRANT.exec(sentence) ?? [];
  const [subject, exception] = stated.split(EXCLUSION);
  const titled = subject ? null : /([2-6])\+/.exec(name);
  // Its title gives the roll, and its text only a footnote.
  if (titled && !CONDITION.test(sentence) && !ONE_KIND.test(sentence))
    return { models: owners, roll: +titled[1] };
  if (!subject || CONDITION.test(subject)) return null;

  const meant = ITS_OWNERS.test(subject) ? owners : modelsNamed(subject, squad, bearers);
  const roll = Number(save ?? saveOf);
  const excepted = exception ? modelsNamed(exception, squad, meant) : [];
  const models = meant.filter((model) => !excepted.includes(model));
  if (models.length === 0 || (exception && excepted.length === 0)) return null;
  if (CONDITION.test(tail)) {
    const isOneKind = /^ against (ranged|melee) (attacks|weapons)( only)?$/i.test(tail) && !more;
    return isOneKind ? { models, roll, condition: tail } : null;
  }
  const saysMore = !!tail || /invulnerable save\b/i.test(more);
  return { models, roll, canFail: /\bfail/i.test(more), saysMore };
}
