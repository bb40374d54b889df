// Effects in a datasheet's words. This is the editors' one use of the roster's reader.
import { type Ability, isCounted } from "../../../models/ability";
import { readAbility } from "../../../transfer/roster/abilities";
import type { RuleReading } from "../../../transfer/roster/abilities/reading";

/** When an ability's effects hold. */
export type Terms = Pick<Ability, "enabled" | "kind" | "when" | "against">;

export const ALWAYS: Terms = { enabled: true, kind: null, when: null, against: null };

export function termsOf({ enabled, kind, when, against }: Terms): Terms {
  return { enabled, kind, when, against };
}

const ANY_UNIT = {
  name: "Typed",
  origin: "unit" as const,
  unitModels: 1,
  bearerModels: 1,
  bearerWeapons: [],
  unitWeapons: [],
  isLeader: false,
  alreadyGives: { invuln: null, fnp: null },
};

/** The reader needs to know whose rolls are meant, which a player leaves out. */
const OPENINGS = [
  "Each time this model makes an attack, ",
  "Each time an attack targets this model, ",
  "This model has ",
  "This model has a ",
];

/** An ability for each set of effects that hold together; none if the text is not understood. */
export function readSentence(text: string): Ability[] {
  const { attacker, defender } = readAbility({ ...ANY_UNIT, text });
  return [...attacker, ...defender].filter(isCounted);
}

/** As `readSentence`, for a part of one: "re-roll wound rolls of 1". */
export function readPhrase(phrase: string): Ability[] {
  const readings = OPENINGS.map((opening) => readSentence(`${opening}${phrase}.`));
  const found = readings.filter((abilities) => abilities.length > 0);
  // The reader leaves an ability off when some of its words are left over.
  return found.find(([first]) => first.enabled) ?? found[0] ?? [];
}

export function readClauses(name: string, text: string): RuleReading {
  const read = readAbility({ ...ANY_UNIT, name, text });
  const clauses = (["attacker", "defender"] as const).flatMap((role) =>
    read[role].filter(isCounted).map(({ name, text, ...each }) => ({
      ...each,
      role,
      who: "unit" as const,
      units: [],
      models: [],
    })),
  );
  return { clauses, uncounted: [] };
}
