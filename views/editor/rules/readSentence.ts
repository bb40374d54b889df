// Effects in a datasheet's words.
import type { Ability } from "../../../models/ability";
import { readRule } from "../../../transfer/roster/abilities/read";
import type { Clause } from "../../../transfer/roster/abilities/reading";

/** When an ability's effects hold. */
export type Terms = Pick<
  Ability,
  "enabled" | "weapons" | "kind" | "when" | "against" | "switch" | "fact"
>;

export const ALWAYS: Terms = {
  enabled: true,
  weapons: [],
  kind: null,
  when: null,
  against: null,
  switch: "unit",
  fact: null,
};

export function termsOf(ability: Terms): Terms {
  const { enabled, weapons, kind, when, against, fact } = ability;
  return {
    ...ALWAYS,
    weapons,
    kind,
    when,
    against,
    ...(!enabled && { enabled, switch: ability.switch, fact }),
  };
}

/** Whether it can be counted without knowing the unit's models. */
export function suitsAnyUnit({ models, dicePerModel }: Clause): boolean {
  return models.length === 0 && !dicePerModel;
}

export function abilityOf(clause: Clause): Omit<Ability, "name" | "text"> {
  const { effects, pick } = clause;
  return { effects, ...termsOf(clause), pick };
}

/** The reader needs to know whose rolls are meant, which a player leaves out. */
const OPENINGS = [
  "Each time this model makes an attack, ",
  "Each time an attack targets this model, ",
  "This model has ",
  "This model has a ",
];

/** An ability for each set of effects that hold together; none if the text is not understood. */
export function readSentence(text: string): Ability[] {
  const { clauses } = readRule({ name: "", text });
  return clauses.filter(suitsAnyUnit).map((clause) => ({ ...abilityOf(clause), name: "", text }));
}

/** As `readSentence`, for a part of one: "re-roll wound rolls of 1". */
export function readPhrase(phrase: string): Ability[] {
  const readings = OPENINGS.map((opening) => readSentence(`${opening}${phrase}.`));
  const found = readings.filter((abilities) => abilities.length > 0);
  // The reader leaves an ability off when some of its words are left over.
  return found.find(([first]) => first.enabled) ?? found[0] ?? [];
}
