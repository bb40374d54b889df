// Reads what a rule's text does to attacks.
import { clausesOf } from "./clauses";
import type { Clause, RuleReading } from "./reading";
import { roleOf } from "./relevance";
import { plain, sentencesOf } from "./text";

export function readRule({ text }: { name: string; text: string }): RuleReading {
  const clauses = clausesOf(sentencesOf(plain(text))).map(
    ({ subject, effects, sure, conditions, tests }): Clause => ({
      role: subject.role,
      who: "unit",
      units: [],
      models: [],
      effects,
      enabled: sure && conditions.length < 2 && tests.length < 2,
      kind: subject.kind ?? null,
      weapons: [],
      against: tests[0] ?? null,
      when: conditions[0] ?? null,
      switch: "unit",
      fact: null,
      pick: null,
    }),
  );
  const role = roleOf(plain(text));
  return { clauses, uncounted: role && clauses.length === 0 ? [role] : [] };
}
