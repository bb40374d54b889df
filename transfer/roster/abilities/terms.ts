// Turns a sentence into the game's terms, so that every way to say a thing looks alike:
// " ME RANGED ATTACK VS {monster/vehicle} UNIT , REROLL WOUND ".
import { rewrite } from "./pattern";
import { spelled } from "./spelling";
import { FILLER, TERMS } from "./vocabulary";

const LONGEST_PHRASE = 5;
const WORD =
  /\[[^[\]]{1,80}\]|\{[^{}]{1,120}\}|\d-\d{1,2}|[+-]\d{1,2}(?!d[36])"?|\d?d[36](?:\+\d)?|\d{1,3}(?:\+{1,3}|"|s\b)?|'s\b|[a-zà-ÿ]{1,30}(?:(?:-|'(?!s\b))[a-zà-ÿ]{1,30}){0,3}!?|\S/g;

const MEANINGS = new Map<string, string>(
  Object.entries({ "": `${FILLER},'s`, ...TERMS }).flatMap(([term, phrases]) =>
    phrases.split(",").map((phrase): [string, string] => [phrase, term]),
  ),
).set("'s", "'S");

/** Terms that are part of a name when they stand beside one, as in "battle cannon". */
const IN_NAMES = /^(?:battle|pistols?)$/;
const isUnknown = (word = ""): boolean => /^[a-z]/.test(word) && !MEANINGS.has(word);

function termsIn(words: string[]): string[] {
  const terms: string[] = [];
  let nameEnd = -3;
  for (let at = 0; at < words.length;) {
    let length = Math.min(LONGEST_PHRASE, words.length - at);
    while (length > 0 && !MEANINGS.has(words.slice(at, at + length).join(" "))) length--;
    const word = words[at];
    if (length === 1 && IN_NAMES.test(word) && (nameEnd === at || isUnknown(words[at + 1])))
      length = 0;
    const meaning = MEANINGS.get(words.slice(at, at + length).join(" "));
    if (meaning) terms.push(meaning);
    else if (length === 0 && /^(?:[[{+\d(),:-]|d[36])/.test(word))
      terms.push(word.replaceAll(" ", "_"));
    else if (length === 0) {
      // A name goes on over "of" and "of the".
      const joint = at - nameEnd <= 2 && nameEnd >= 0 ? words.slice(nameEnd, at).join("_") : null;
      const goesOn = joint !== null && /^(?:of|of_the|)$/.test(joint);
      if (goesOn && joint) terms.pop();
      const start = goesOn
        ? `${terms.pop()?.slice(0, -1).slice(0, 120)}_${joint && `${joint}_`}`
        : "<";
      terms.push(`${start}${word}>`);
      nameEnd = at + 1;
    }
    at += length || 1;
  }
  return terms;
}

const joinKeywords = (terms: string): string =>
  terms
    .replace(/\} \{/g, "_")
    .replace(/\} (?:(?:, )?(?:OR|AND|NOT)|,|(?:UNIT|MODEL) OR) \{/g, (joint) =>
      joint.includes("NOT") ? joint : "/",
    )
    .replace(/(NOT \{[^ ]{1,200})\} (?:, )?NOT \{/g, "$1/");

const PLAIN_NAMES =
  /(?<= (?:FRIENDLY|YOUR) )(?:[<{][^ ]{1,99}[>}] (?:, |OR |AND )?){1,6}(?=UNIT|MODEL)|(?:[<{][^ ]{1,99}[>}] (?:, |OR |AND )?){1,6}(?=(?:UNIT|MODEL) (?:OF ARMY|ONLY))/g;
/** Whatever stands between "friendly" and "unit" is a keyword, marked or not. */
const markKeywords = (terms: string): string =>
  terms.replace(PLAIN_NAMES, (names) =>
    /(?:^| )<[a-z-]{1,30}(?:ed|ing)> $/.test(names)
      ? names
      : names.replaceAll("<", "{").replaceAll(">", "}"),
  );

const joinNames = (terms: string): string =>
  terms.replace(/> 'S </g, "'s_").replace(/> <(?=[a-z]{1,20}_profile>)/g, "_-_");

const REWRITES = [
  joinNames,
  markKeywords,
  joinKeywords,
  rewrite("(?:SELF 'S |ITS )(NAME) ABILITY", "$1"),
  rewrite("WITH (NAME) ABILITY", "$1"),
  rewrite("ABILITY", ""),
  rewrite("(?<=^ )KEYWORD ME", "ME"),
  rewrite("FRIENDLY (BODY) WITH (KEYWORD)", "FRIENDLY $2 $1"),
  rewrite("(?:SELECT|<picks>) (SELF|THAT|LED) (?:ITS )?TARGET", "VS $1"),
  rewrite("(?<=^ )(KEYWORD) (?:UNIT )?TARGET(?! OF (?:SELF|ATTACK|KIND))(?: UNIT)?", "TARGET $1 ,"),
  rewrite("(INCHES) OF (?:SELF 'S NAME MODEL|NAME(?= ,))", "$1 OF ME"),
  rewrite("\\( (?:INSV|FNP) \\)", ""),
  rewrite("(TRAIT|STAT) INCHES", "$1"),
  rewrite("(ADD|SUBTRACT) INCHES", "$1 1"),
  rewrite("ME (?:'S )?UNIT|(?:UNIT|THAT) (?:OF|CONTAINS) ME(?! 'S)", "US"),
  rewrite("(?:UNIT|THAT) (?:LEDBY ME|ME LEADING)|ME 'S LED", "LED"),
  rewrite("(KEYWORD) (?:UNIT )?EXCLUDED", "NOT $1"),
  rewrite("(?<!(?:KEYWORD|NAME|NOT) )(?:1 OF )?MODEL (?:OF )?(US|THAT|LED)", "$1"),
  rewrite("(US|THAT|LED) (?:'S )?MODEL", "$1"),
  rewrite("(?:YOUR|ARMY 'S) (?=KEYWORD|BODY)(\\S+)", "FRIENDLY $1"),
  rewrite(
    "((?:KEYWORD (?:BODY )?|BODY )(?:\\( NOT KEYWORD (?:BODY )?\\) )?)(?:OF|ON) ARMY",
    "FRIENDLY $1",
  ),
  rewrite("UNIT OF (KEYWORD)", "$1 UNIT"),
  rewrite("(BODY) OF ENEMY", "ENEMY $1"),
  // A weapon's name
  rewrite(
    "(?:(?:WITH|OF) ITS|WITH) (NAME)(?<!(?:ed|ing)>)(?! DETACHMENT| MODEL| UNIT)",
    "NAMED $1",
  ),
  rewrite("(?<=(?:^|,|IF) )ITS (NAME)(?<!ed>)", "ITS NAMED $1"),
  rewrite("(?<!(?:VS|ON) )(SELF|THAT) 'S (NAME)(?! TARGET)", "$1 NAMED $2"),
  rewrite("(VS|ON) SELF 'S (NAME)(?! WEAPON)", "$1 YOUR $2"),
  rewrite("(NAMED NAME) ON (?=KEYWORD|ENEMY)(\\S+)", "$1 VS $2"),
  rewrite(
    "(?<!(?:VS|ON|NAMED|TARGET|YOUR) )(NAME)(?<!(?:ed|ing)>)(?= (?:WEAPON|CARRIED OF|OF SELF|ATTACK|(?:RANGED )?VS (?:ENEMY )?KEYWORD))",
    "NAMED $1",
  ),
  rewrite(
    "(KEYWORD BODY) (?:TARGET OF|(?:TARGET OF )?(KIND )?ATTACK OF) (SELF)",
    "$3 $2 ATTACK VS $1",
  ),
  rewrite(
    "(ATTACK|KIND|KIND WEAPON) (?:ON |OF (?=MELEE))?(MELEE )?(?=KEYWORD|NOT KEYWORD|ENEMY|UNIT|CLOSEST)(\\S+)",
    "$1 $2 VS $3",
  ),
  rewrite("(ATTACK OF SELF) (?:ON )?(UNIT|ENEMY|KEYWORD|CLOSEST)", "$1 VS $2"),
  rewrite(
    "(?:NOT|IGNORE) (REROLL|STEALTH|FNP|INSV|\\[\\S{1,80})|(?<=SELF )NOT (COVER)",
    "BLOCKED $1$2",
  ),
  rewrite("ATTACK ON (SELF|LED|IT|THAT)", "ATTACK VS $1"),
  rewrite("ATTACK TARGET (SELF|LED)", "ATTACK VS $1"),
  rewrite("(?:ATTACK|WEAPON) OF (SELF|IT|LED)", "$1 ATTACK"),
  rewrite("OF|ON|WITH|'S|CARRIED|THAN|NEARER|YOUR(?! NAME)", ""),
  rewrite("PER (?=(?:KIND |ITS )?(?:ATTACK|WEAPON))(\\S+)", "$1"),
  rewrite("NOT (\\d (?:ITS )?(?:D|AP|S|A))", "SUBTRACT $1"),
  rewrite("IF (HIT|WOUND) 1", "$1 1"),
  rewrite("OR :(?= IF)", "INSTEAD"),
];

export function termsOf(sentence: string): string {
  const terms = termsIn(spelled(sentence).match(WORD) ?? []);
  return REWRITES.reduce((text, apply) => apply(text), ` ${terms.join(" ")} `);
}
