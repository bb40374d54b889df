// Reads who gets a rule, with which weapons, and against whom.
import { exclusionOf, testsOf } from "./keywords";
import { reader } from "./meaning";
import { wordsOf } from "./pattern";

const EXCEPT = "(?: (?:[(,] )?NOT (KEYWORD)(?: BODY)?(?: \\))?)?";
const tests = (only: string, except: string): string[] => [
  ...(only ? testsOf(only) : []),
  ...(except ? [exclusionOf(except)] : []),
];

export const FRIENDS = [
  reader("JOINS (KEYWORD)", ([only]) => ({ units: testsOf(only) })),
  reader("SOME (?:OTHER )?FRIENDLY(?: KEYWORD)?(?: BODY)? WITHIN INCHES (SELF)", ([subject]) => ({
    wait: { switch: "unit", fact: null },
    leaves: `ABOUT${subject}`,
  })),
  reader(`(?:FRIENDLY ){1,2}(?:(KEYWORD) )?(?:BODY )?OWNERS`, ([only]) => ({
    units: tests(only, ""),
    leaves: "US",
  })),
  reader(
    `(?<!INCHES (?:SOME )?(?:OTHER )?)(?:MODEL )?FRIENDLY(?: FRIENDLY)?(?: (KEYWORD))?(?: BODY)?${EXCEPT}(?: UNIT)?( (?:, )?(?:WITHIN )?INCHES(?: SELF| IT)?| WITHIN SELF)?${EXCEPT}`,
    ([only, except, near, later]) => ({
      units: tests(only, except || later),
      leaves: near ? "AURA" : "FRIENDS",
    }),
  ),
  reader("(?:BODY )?OWNERS", { leaves: "US" }),
  reader("(?:IF )?(?:MODEL )?GIFTED", { leaves: "PICKED" }),
];

const TARGETED = "ENEMY|BODY|TARGET|THEATTACK|ATTACK|THAT|IT|\\(|:|,|@\\d{1,4}";

export const TARGETS = [
  reader(
    `(VS|TARGET|ENEMY|SELECT 1 UNIT) (~(${TARGETED}))(NOT ~(ATTACK|VS|BODY|ENEMY|<among>))?(KEYWORD)(?: BODY)?${EXCEPT}`,
    ([lead, between, not, only, except]) => ({
      against: not ? [exclusionOf(only)] : tests(only, except),
      leaves: `${lead} ${between.replace(/[,:] /g, "")}`,
    }),
  ),
  reader("ATTACK \\( NOT ~(ATTACK|VS)(KEYWORD)(?: BODY)? \\)", ([except]) => ({
    against: [exclusionOf(except)],
    leaves: "ATTACK",
  })),
  reader("NOT (KEYWORD) UNIT", ([except], before) =>
    /(?:VS|TARGET|ENEMY) (?!.{0,80}(?:FRIENDS|AURA))/.test(before)
      ? { against: [exclusionOf(except)] }
      : null,
  ),
  reader("NAMED (NAME)(?: (?:OR|AND) (?:NAMED )?(NAME))?", (names) => ({
    weapons: names.filter(Boolean).map((name) => wordsOf(name).replace(/ profiles?$/, "")),
  })),
  reader(
    "(?<!(?:IF|CONTAINS|VS) )(US|LED) (KEYWORD) MODEL(?! LEADING)",
    ([holder, name], before) =>
      /\bIF\b/.test(before) ? null : { models: wordsOf(name).split("/"), leaves: holder },
  ),
  reader(
    "(?<!(?:IF|CONTAINS|SOME|NOT|\\d) )(KEYWORD|NAME) MODEL (US|THAT|LED)",
    ([name, holder]) => ({
      models: wordsOf(name).split("/"),
      leaves: holder,
    }),
  ),
];
