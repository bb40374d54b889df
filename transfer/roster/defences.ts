// Invulnerable saves and Feel No Pain that always hold, and so belong in the stat lines.
import { type Ability, abilitySchema } from "../../models/ability";
import type { Model, Squad } from "./models";
import type { Source } from "./sources";
import type { Edition } from "./types";
import { type Remark, plain, wordsOf } from "./wording";

type Defence = "invuln" | "fnp";
export type Defences = Record<Defence, number | null>;

export interface Settled {
  of(model: Model): Defences;
  /** Invulnerable saves that hold only at times. */
  abilities: Ability[];
  /** The sources that have more to say. */
  rest: Source[];
}

const INVULN_NAME = /^invulnerable save/i;
const FNP_RULE = /^feel no pain\b ?(?:([2-6])\+(.*))?/i;
const BARE_ROLL = /^([2-6])\+{1,2}(\*?)$/;
/** Who may take it, or a starred roll that the sentence is a footnote to. */
const PREAMBLE = /^[^.]{0,80} only\. |^(?:[2-6]\+\*? )?\* ?/i;
const ROLL_FIRST = /\ban? ([2-6]\+) (feel no pain)/i;
const GRANT =
  /^([^.,]{1,60}?) (?:has|have) (?:[^.,]{1,50} and )?(?:an? )?(?:([2-6])\+ invulnerable save|invulnerable save of ([2-6])\+|(?:the )?feel no pain ([2-6])\+(?: ability)?)([^.]*)\.?(.*)$/i;
const CONDITION = /\b(against|while|when|until|if|each time|once|within|during|friendly|unless)\b/i;
const WHOLE_UNIT = /^(?:all )?(?:models in )?(?:this|the bearer's) unit$/i;
const BEARER = /^(?:this model|this fortification|the bearer)$/i;
const EXCLUSION = / \(excluding ([^)]{1,40})\)$/i;
const ONE_KIND = /\b(ranged|melee)\b/i;

/** Those of the bearers that a label such as "Invulnerable Save [Captain]" singles out. */
function named(label: string, { unit }: Squad, bearers: Model[]): Model[] {
  const words = wordsOf(label.replace(INVULN_NAME, "")).filter(
    (word) => !/^\d|^(model|only|the|an?|in|thi|unit'?)$/.test(word),
  );
  const fits = (name: string): boolean => words.every((word) => wordsOf(name).includes(word));
  const some = bearers.filter(({ name, line }) => fits(name) || fits(line.name));
  return some.length === 0 && fits(unit.name) ? bearers : some;
}

export function settleDefences(
  squad: Squad,
  sources: Source[],
  edition: Edition,
  remark: Remark,
): Settled {
  const { models, size } = squad;
  const held = new Map<Model, Defences>();
  const abilities: Ability[] = [];
  const doubted: { bearers: Model[]; roll: number; name: string }[] = [];
  const of = (model: Model): Defences => held.get(model) ?? { invuln: null, fnp: null };
  function give(bearers: Model[], defence: Defence, roll: number): void {
    for (const model of bearers) {
      held.set(model, { ...of(model), [defence]: Math.min(roll, of(model)[defence] ?? roll) });
    }
  }

  function giveAtTimes(bearers: Model[], roll: number, condition: string): void {
    const kind = ONE_KIND.exec(condition)?.[1].toLowerCase();
    const name = `Invulnerable save ${roll}+${kind ? ` (${kind})` : ""}`;
    const enabled = !!kind && bearers.length === models.length;
    if (!enabled)
      remark(
        `${name} does not hold for every model and attack, so it is an ability that starts off.`,
      );
    abilities.push(abilitySchema.parse({ name, effects: { invuln: roll }, kind, enabled }));
  }

  function readFeelNoPain({ bearers }: Source, roll?: string, condition?: string): void {
    const mention = new RegExp(`feel no pain ${roll ?? "\\d"}\\+`, "i");
    const explaining = sources.filter(
      ({ origin, text }) => origin !== "rule" && origin !== "army" && mention.test(plain(text)),
    );
    if (!roll || condition) {
      if (explaining.length === 0)
        remark("Feel No Pain is left out: the file does not say when it holds or on what roll.");
      return;
    }
    // 10th edition links the rule wherever an ability mentions it, and marks no condition. 11th
    // edition stars a conditional one, but often not one that holds only against some attacks.
    const limited = new RegExp(`${mention.source}(?: ability)? against`, "i");
    const own = explaining.find(
      ({ origin, text }) =>
        origin !== "enhancement" && (edition === 10 || limited.test(plain(text))),
    );
    if (own) doubted.push({ bearers, roll: +roll, name: own.name });
    else give(bearers, "fnp", +roll);
  }

  /** Whether the source is spent. */
  function readGrant({ name, text, origin, bearers }: Source): boolean {
    const isSave = INVULN_NAME.test(name);
    const sentence = plain(text).replace(PREAMBLE, "").replace(ROLL_FIRST, "$2 $1");
    const labelled = isSave ? named(name, squad, bearers) : [];
    const owners = labelled.length > 0 ? labelled : bearers;
    const bare = isSave ? BARE_ROLL.exec(sentence || (/[2-6]\+\*?/.exec(name)?.[0] ?? "")) : null;
    if (bare) {
      if (bare[2] || ONE_KIND.test(name)) giveAtTimes(owners, +bare[1], name);
      else give(owners, "invuln", +bare[1]);
      return true;
    }
    const [, stated = "", save, saveOf, fnp, tail, more] = GRANT.exec(sentence) ?? [];
    const [subject, exception] = stated.split(EXCLUSION);
    const titled = isSave && !subject ? /([2-6])\+/.exec(name) : null;
    // Its title gives the roll, and its text only a footnote.
    if (titled && !CONDITION.test(sentence)) {
      give(owners, "invuln", +titled[1]);
      return true;
    }
    if (!subject || CONDITION.test(subject)) return false;
    const isBearer = BEARER.test(subject);
    // Wargear that lies beside the models has one bearer, and the file does not say which.
    if (
      isBearer &&
      origin !== "unit" &&
      origin !== "model" &&
      size > 1 &&
      squad.shared.some((each) => each.profiles.some((profile) => profile.name === name))
    )
      return false;
    const isEveryone = WHOLE_UNIT.test(subject) && !isSave;
    const meant = isEveryone
      ? models
      : isBearer || WHOLE_UNIT.test(subject)
        ? owners
        : named(subject, squad, bearers);
    const roll = Number(save ?? saveOf ?? fnp);
    const excepted = exception ? named(exception, squad, meant) : [];
    const who = meant.filter((model) => !excepted.includes(model));
    if (who.length === 0 || (exception && excepted.length === 0)) return false;
    if (CONDITION.test(tail)) {
      if (fnp || !/^ against (ranged|melee) (attacks|weapons)( only)?$/i.test(tail) || more)
        return false;
      giveAtTimes(who, roll, tail);
      return true;
    }
    give(who, fnp ? "fnp" : "invuln", roll);
    if (/\bfail/i.test(more)) remark(`${name} is counted as if it always held.`);
    return !tail && (!more || (isSave && !/invulnerable save\b/i.test(more)));
  }

  const byPrinted = new Map<string, Model[]>();
  for (const model of models) {
    const printed = model.line.stats.get("insv") ?? "";
    byPrinted.set(printed, [...(byPrinted.get(printed) ?? []), model]);
  }
  const rest = sources.filter((source) => {
    const titled = FNP_RULE.exec(source.name);
    // Some list builders write the core rule as an ability, whose text only explains it.
    const isExplained = titled?.[1] && !titled[2] && !/feel no pain/i.test(source.text);
    const rule =
      source.origin === "rule" || (source.origin !== "army" && isExplained) ? titled : null;
    if (rule) readFeelNoPain(source, rule[1], rule[2]);
    if (rule || source.origin === "army") return !rule;
    if (source.optionOf !== undefined && !INVULN_NAME.test(source.name)) return true;
    const isSpent =
      /invulnerable|feel no pain/i.test(source.name + source.text) && readGrant(source);
    return !isSpent;
  });
  byPrinted.forEach((bearers, printed) => {
    for (const [, digit, condition] of printed.matchAll(/([2-6])\+{1,2}([^/,\d]*)/g)) {
      const roll = +digit;
      const isExplained =
        abilities.some(({ effects }) => effects.invuln === roll) ||
        bearers.every((model) => of(model).invuln === roll);
      if (!condition.trim()) give(bearers, "invuln", roll);
      else if (!isExplained) giveAtTimes(bearers, roll, condition);
    }
  });
  for (const { bearers, roll, name } of doubted) {
    if (bearers.every((model) => of(model).fnp !== roll))
      remark(`Feel No Pain ${roll}+ is taken to hold only as ${name} says.`);
  }
  for (const { name, bearers } of rest) {
    if (INVULN_NAME.test(name) && bearers.some((model) => of(model).invuln === null)) {
      remark(`${name} has a condition, so it is among the abilities and not in the stat line.`);
    }
  }
  return { of, abilities, rest };
}
