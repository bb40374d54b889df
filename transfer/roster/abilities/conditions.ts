// Phrases that say when an effect holds, and against what.
import { type Meaning, type Phrase, phrase } from "./phrase";

// A closed list: in "a marked unit" or "a shaken unit" the word is a state, not a keyword.
const KEYWORD =
  "(?:infantry|monster|vehicle|character|psyker|fly|titanic|towering|mounted|beast|swarm|walker" +
  "|aircraft|fortification|transport|battleline|epic hero|daemon|chaos|imperium)";
const anyOf = (joiner: string): string => `${KEYWORD}s?(?:(?:/|, |,? ${joiner} )${KEYWORD}s?){0,3}`;
const EITHER = anyOf("or");
const EXCLUDED = `\\(excluding (?:attacks that target )?(${anyOf("(?:and|or)")})(?: units)?\\)`;
const TARGETS =
  "(?:that targets?|against|if (?:that attack targets|(?:the|that) target(?: of that attack)? is))";
const A_UNIT = "an? (?:enemy )?unit";

const KEYWORDS = new RegExp(KEYWORD, "g");

function having(words: string): Meaning {
  return { against: (words.match(KEYWORDS) ?? []).join("/").toUpperCase() };
}

function lacking(words: string): Meaning {
  return { against: `non-${having(words).against}` };
}

const PICKED = new RegExp(`one enemy (?:(${EITHER}) unit|unit ${EXCLUDED})`);

/** The keyword test on an enemy unit that a text has the player pick. */
export function pickedTarget(text: string): string | null {
  const [, only, except] = PICKED.exec(text) ?? [];
  if (!only && !except) return null;
  return (only ? having(only) : lacking(except)).against ?? null;
}

const SELF = "(?:(?:this model's|the bearer's|this|its) unit|this model|the bearer|it)";
const THIS_TURN = "until the (?:end of the turn|start of your next movement phase)";
const CHARGES = "(?:makes|ends) a charge move";
const BLOCKS: Meaning = { blocks: true, unsure: true };

export const CONDITIONS: Phrase[] = [
  phrase(`${TARGETS} an? (?:enemy )?(${EITHER})(?: unit|(?=,))`, having),
  phrase(`if (?:the|that) target is (${EITHER})(?=,)`, having),
  phrase(`if the target(?: of that attack)? does not have the (${EITHER}) keywords?`, lacking),
  phrase(`${TARGETS} an? (?:enemy )?non-(${EITHER}) unit`, lacking),
  phrase(`while targeting (${EITHER}) units`, having),
  phrase(`${TARGETS} ${A_UNIT} ${EXCLUDED}`, lacking),
  phrase(`${TARGETS} ${A_UNIT} that can (fly)`, having),
  phrase(`${TARGETS} ${A_UNIT} that cannot (fly)`, lacking),
  phrase(`${TARGETS} ${A_UNIT} (?:with|that has) the (${EITHER}) keywords?`, having),
  phrase(`${TARGETS} ${A_UNIT} that does not have the (${EITHER}) keywords?`, lacking),
  phrase(`${TARGETS} ${A_UNIT} within half range`, { when: "halfRange" }),
  phrase(`that targets ${A_UNIT}`, {}),
  phrase(`(?<=attack )${EXCLUDED}`, lacking),

  phrase(`if (?:${SELF}|that unit) made a charge move this turn`, { when: "charged" }),
  phrase(`each time (?:${SELF}|that unit) ${CHARGES}, ${THIS_TURN}`, { when: "charged" }),
  phrase(`each time [^,]{1,60}? ${CHARGES}`, { when: "charged", unsure: true }),
  phrase(`(?:if|provided) (?:${SELF}|that unit) remained stationary this turn`, {
    when: "stationary",
  }),
  phrase(`(?:in your movement phase, if|each time) ${SELF} remains stationary, ${THIS_TURN}`, {
    when: "stationary",
  }),

  phrase(`(?:if|while|unless) ${SELF} has [^,]{1,80}`, { unsure: true }),
  phrase(`after ${SELF} has shot`, { hasAttacked: true, unsure: true }),
  phrase("instead", { instead: true }),
  phrase("as well|in addition|then", {}),
  phrase(
    "(?:on a|scores a) critical (?:hit|wound)(?=,)|critical (?:hit|wound) is scored(?=,)",
    BLOCKS,
  ),
  phrase(
    "psychic (?:attack|weapon)s?|overwatch|with an? (?:unmodified )?damage characteristic",
    BLOCKS,
  ),
];
