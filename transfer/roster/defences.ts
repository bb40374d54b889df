// Invulnerable saves and Feel No Pain that always hold, and so belong in the stat lines.
import { type Ability, abilitySchema } from "../../models/ability";
import type { Clause } from "./abilities/reading";
import { passesAll } from "./keywordTests";
import { type Model, type Squad } from "./models";
import { isPlaced, modelsReached } from "./reach";
import type { Source } from "./sources";
import { keywordsOf } from "./statLines";
import { INVULN_NAME, ONE_KIND, readSave } from "./titledSave";
import type { Edition } from "./types";
import { type Remark, plain } from "./wording";

type Defence = "invuln" | "fnp";
export type Defences = Record<Defence, number | null>;

export interface Settled {
  of: (model: Model) => Defences;
  /** Invulnerable saves that hold only at times. */
  abilities: Ability[];
  /** The sources that have more to say. */
  rest: Source[];
}

const FNP_RULE = /^feel no pain\b ?(?:([2-6])\+(.*))?/i;

export function settleDefences(
  squad: Squad,
  sources: Source[],
  edition: Edition,
  remark: Remark,
): Settled {
  const { models } = squad;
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
      ({ origin, name, text }) =>
        origin !== "rule" && !FNP_RULE.test(name) && mention.test(plain(text)),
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

  /** Whether that is all that it says. */
  function takeSave(source: Source): boolean {
    const save = readSave(source, squad);
    if (save?.condition) giveAtTimes(save.models, save.roll, save.condition);
    else if (save) give(save.models, "invuln", save.roll);
    if (save?.canFail) remark(`${source.name} is counted as if it always held.`);
    return !!save && !save.saysMore;
  }

  /** What is left of the clause once its plain saves are in the stat lines. */
  function settle(clause: Clause, source: Source): Clause[] {
    const { role, who, enabled, kind, against, when, units } = clause;
    const { invuln, fnp, ...effects } = clause.effects;
    const isSave = INVULN_NAME.test(source.name);
    // A leader's gift to its unit stays an ability, which reaches whatever squad it joins.
    const isOwn = who === "model" || (who === "unit" && (!squad.canLead || isSave));
    const bearers = modelsReached(clause, source, squad);
    const holds =
      enabled && !source.option && isPlaced(clause, source) && passesAll(units, keywordsOf(squad));
    if (role !== "defender" || !isOwn || !holds || against || when || bearers.length === 0)
      return [clause];
    if (kind ? !isSave || !invuln : !invuln && !fnp) return [clause];
    if (invuln && kind) giveAtTimes(bearers, invuln, kind);
    else if (invuln) give(bearers, "invuln", invuln);
    if (fnp && !kind) give(bearers, "fnp", fnp);
    return Object.keys(effects).length > 0 ? [{ ...clause, effects }] : [];
  }

  const byPrinted = new Map<string, Model[]>();
  for (const model of models) {
    const printed = model.line.stats.get("insv") ?? "";
    byPrinted.set(printed, [...(byPrinted.get(printed) ?? []), model]);
  }
  const rest = sources.flatMap((source) => {
    const { name, text, origin, reading } = source;
    const rule = FNP_RULE.exec(name);
    if (rule) {
      // Some list builders write the core rule as an ability, whose text can add a condition.
      const isLimited = origin !== "rule" && /\b(?:against|versus|while)\b/i.test(text);
      readFeelNoPain(source, rule[1], isLimited ? text : rule[2]);
      if (origin === "rule" || (rule[1] && !rule[2] && !isLimited)) return [];
    }
    if (INVULN_NAME.test(name) && takeSave(source)) return [];
    const clauses = reading.clauses.flatMap((clause) => settle(clause, source));
    const isSpent = reading.clauses.length > 0 && clauses.length + reading.uncounted.length === 0;
    return isSpent ? [] : { ...source, reading: { ...reading, clauses } };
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
