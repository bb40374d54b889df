// Reads when a rule holds: what the calculator works out, and what it must ask the player.
import { type Meaning, reader, waits } from "./meaning";
import { wordsOf } from "./pattern";

const SMALL_WORDS = /(?<= )(?:Of|The)(?= )/g;

/** A name as a chip says it, alike in every text that has it. */
export function labelOf(name: string): string {
  return wordsOf(name)
    .replace(/(?:^| )\S/g, (letter) => letter.toUpperCase())
    .replace(SMALL_WORDS, (word) => word.toLowerCase());
}

const OWNER = /\b(?:ME|US|LED|FRIENDLY|ATTACKER|VS|TARGET|ENEMY)\b/g;

/** Whether the unit that was last spoken of is the enemy's. "That unit" looks further back. */
function isOfTarget(before: string, subject: string): boolean {
  if (/ME|US|LED/.test(subject)) return false;
  return /VS|TARGET|ENEMY/.test(before.match(OWNER)?.pop() ?? "");
}

const isDenied = (before: string): boolean => / (?:NOT|MORE) (?:WITHIN )?$/.test(before);

/** The unit that a condition is about is not yet the one that gets the effect. */
const ABOUT = "(?:(SELF|LED|PRONOUN|SAME) )?";
const hint = (subject: string): string =>
  ({ ME: "ABOUTME", US: "ABOUTUS", LED: "LED" })[subject] ?? "";

function about(source: string, own: Meaning, target: Meaning = own) {
  return reader(`${ABOUT}(?:${source})`, ([subject], before) => {
    if (own.when && isDenied(before)) return null;
    if (isOfTarget(before, subject)) return target;
    const isVague = /THAT|IT/.test(subject) && !before.match(OWNER);
    return { ...own, leaves: isVague ? "VAGUE" : hint(subject) };
  });
}

const PERIOD = "PHASE|SHOOTING|FIGHT|STEP|TURN|BATTLE";

export const CIRCUMSTANCES = [
  reader(`UNTIL (~(END|START|NEXT|OPPONENT))(${PERIOD})(?: END| START)?`, ([way, period]) => ({
    leaves: /TURN|BATTLE|STEP/.test(period) || /NEXT|START/.test(way) ? "LASTING" : "",
  })),
  reader("IF ARMY <faction> KEYWORD|ARMY <faction> KEYWORD", {}),
  reader(
    "LIMIT (?:PHASE|TURN|BATTLE)(?: , PER (?:UNIT|<army>))?|LIMIT",
    waits("unit", null, "LIMITED"),
  ),

  reader(
    "ME LEADING (?:UNIT|THAT)|IT LEADING UNIT|(?:ME |US )?LEADING(?: UNIT)?(?! (?:KEYWORD|NAME|US|IT|THAT))",
    { when: "leading", leaves: "LEADS" },
  ),
  reader("(?:ME |IT )LEADING (KEYWORD|NAME)(?: UNIT)?", ([name]) => ({
    when: "leading",
    leaves: `LEADS JOINS {${name.slice(1, -1)}}`,
  })),
  reader(
    "(?:KEYWORD|NAME) (?:MODEL )?LEADING (?:US|IT|THAT)|(?:US |UNIT |THAT )?LEDBY (?:FRIENDLY )?(?:KEYWORD|NAME)(?: MODEL)?",
    waits("unit", "Led", "ABOUTUS"),
  ),

  reader(
    `${ABOUT}(?:END )?CHARGED (?:TURN )?~(\\(|CHARGED|\\)|,)OR (?:SELF |IT )?WASCHARGED(?: TURN)?`,
    ([subject]) => ({ when: "charged", leaves: hint(subject) }),
  ),
  reader(
    `(?:AFTER )?(?:${ABOUT}|ATTACKER )(?:END )?CHARGED(?: (SELF))?(?: END)?(?: TURN)?`,
    ([first, second], before) =>
      / (?:NOT|ENEMY|ENEMY UNIT|TARGET|VS|VS UNIT|OR) $/.test(before)
        ? null
        : { when: "charged", leaves: hint(first || second) },
  ),
  reader(`(?:STEP , (?:IF )?)?(?:AFTER )?${ABOUT}STATIONARY(?: TURN)?`, ([subject], before) =>
    / (?:NOT|ENEMY|ENEMY UNIT|TARGET|VS UNIT) $/.test(before)
      ? null
      : { when: "stationary", leaves: hint(subject) },
  ),
  reader("(?:WITHIN )?HALFRANGE", (_, before) => (isDenied(before) ? null : { when: "halfRange" })),
  about("BELOWSTART", { when: "belowStarting" }, { when: "targetBelowStarting" }),
  about("BELOWHALF", { when: "belowHalf" }, { when: "targetBelowHalf" }),
  about(
    "(?:<still> )?(?:ITS )?FULL",
    waits("unit", "At full strength"),
    waits("target", "At full strength"),
  ),
  about("NOT SHOCKED", waits("unit", "Not battle-shocked"), waits("target", "Not battle-shocked")),
  about("SHOCKED", waits("unit", "Battle-shocked"), waits("target", "Battle-shocked")),
  about(
    "~(WITHIN|<range>|SOME)OBJECTIVE(?: (?:NOT )?<control(?:led)?>)?",
    waits("unit", "On objective"),
    waits("target", "On objective"),
  ),
  about("ORDERED", waits("unit", "Under orders")),
  reader("CLOSEST", waits("pair", "Closest target")),

  reader("(?:IF )?(NAME|KEYWORD) ACTIVE(?! IT)(?: ARMY| SELF)?", ([name]) =>
    waits("army", labelOf(name)),
  ),
  reader(
    "(?:VS|TARGET) (?:ENEMY )?(?:UNIT )?(?:YOUR (NAME)(?: TARGET)?|(NAME) (?:ENEMY )?UNIT)|VS (?:ENEMY )?UNIT (NAME)(?= ,)",
    (names) => waits("target", labelOf(names.join(""))),
  ),
  reader("(?<=FRIENDLY (?:KEYWORD )?UNIT )(<[^ _]{1,20}ed(?:_up)?>)(?= [,:])", ([name]) =>
    waits("unit", labelOf(name)),
  ),
  reader(
    "IF (?:(SELF|PRONOUN|UNIT) )?(<[^ _]{1,20}ed(?:_up)?>|<[^ _]{1,20}>(?= [,:]))(?= [,:])",
    ([subject, name], before) =>
      waits(isOfTarget(before, subject) ? "target" : "unit", labelOf(name), hint(subject)),
  ),
];

/** Read after auras, which also give a distance. */
export const DISTANCES = [
  reader(
    "(?:(SELF) )?WITHIN INCHES (?:SOME )?(?:OTHER )?FRIENDLY(?: KEYWORD)?(?: BODY)?",
    ([subject]) => waits("unit", null, hint(subject)),
  ),
  reader("(?:WITHIN )?(INCHES)(?: (SELF|IT))?", ([inches, subject], before) =>
    waits(
      "pair",
      `${before.endsWith("MORE ") ? "Beyond" : "Within"} ${inches}`,
      before.includes("ENEMY") ? "" : hint(subject),
    ),
  ),
  reader("(?:WITHIN )?(?:ITS )?ENGAGED(?: (SELF|IT))?", ([subject]) =>
    waits("pair", "Engaged", hint(subject)),
  ),
];
