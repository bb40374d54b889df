// Evens out how a text is typed, and marks what only its capitals tell: {keywords} and the stat "A".

const CORE_KEYWORDS =
  "infantry|monster|vehicle|character|psyker|fly|titanic|towering|mounted|beast|swarm|walker|aircraft" +
  "|fortification|transport|battleline|epic hero|daemon|khorne|nurgle|slaanesh|tzeentch";
/** Keywords of the core rules, which are known in any case and in the plural. */
export const CORE_KEYWORD = `\\b(${CORE_KEYWORDS})s?\\b`;

const WEAPON_RULE =
  "lethal hits|sustained hits (?:\\d|d3)|devastating wounds|twin[- ]linked|ignores cover|precision(?! (?!and|abilit|on|for|to|vs|against|wh)\\w)" +
  "|anti-[a-z/-]{3,40} \\d\\+|(?:rapid fire|melta) \\d";
const ABBREVIATION = /^(?:\d*(?:AP|BS|WS|OC|CP|FNP|INSV|SV|MW|OR|AND|NOT|STEALTH|D\d?)\b ?)+$/;
const MARKED = /\[[^[\]]{1,80}\]|\{[^{}]{1,120}\}/.source;
const CAPITALS =
  /(?<![\wÀ-ÿ'])[A-ZÀ-Þ][A-ZÀ-Þ'-]{1,30}(?: [A-ZÀ-Þ][A-ZÀ-Þ'-]{1,30}){0,6}(?![\wà-ÿ-]|'[^s ])/
    .source;

/** Leaves alone what stands in brackets or braces already. */
function outsideMarks(source: string, flags: string, mark: (found: string) => string) {
  const pattern = new RegExp(`(${MARKED})|${source}`, flags);
  return (text: string): string =>
    text.replace(pattern, (found, marked?: string) => marked ?? mark(found));
}

const bracketed = (rule: string): string => `[${rule}]`;
const markRules = outsideMarks(`\\b(?:${WEAPON_RULE})`, "gi", bracketed);
/** These also stand in weapons' names, so they are rules only where nothing else is said. */
const markLoneRules = outsideMarks(
  "(?<=^|, |and |gains? )(?:lance|heavy|blast|torrent)(?=$|[,.]| and )",
  "gi",
  bracketed,
);
const markCapitals = outsideMarks(CAPITALS, "g", (run) =>
  ABBREVIATION.test(run) ? run : `{${run}}`,
);
const markCore = outsideMarks(`(?<!this |-)${CORE_KEYWORD}(?!-)`, "gi", (word) => `{${word}}`);

const OTHER_STAT = "(?:Strength|Armour|Damage|Weapon Skill|Ballistic|Toughness)";
const ATTACKS_STAT = new RegExp(
  `\\bAttacks(?=(?:,| and) ${OTHER_STAT}| [+-]\\d| by \\d| of )(?<!(?:^|: )Attacks(?= of)| Psychic Attacks)` +
    `|(?<=${OTHER_STAT}(?:,| and) )Attacks\\b|(?<=[a-zA-Z\\d,] )A(?=$|[,.;]| and | [+-]\\d| char| by )`,
  "g",
);

/** One kind of dash, quote and space, and no Markdown but the marks of keywords. */
export function evened(text: string): string {
  return text
    .replace(/\\n/g, "\n")
    .replace(/[*\u00ad\u200b\ufeff]/g, "")
    .replace(/[‐-―−]/g, "-")
    .replace(/[‘’`´]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/[^\S\n]/g, " ")
    .replace(/(?<=\S) {2,}/g, " ");
}

/** A sentence in lower case, with its keywords in braces and its weapon rules in brackets. */
export function spelled(sentence: string): string {
  const marked = sentence
    .replace(/\bdev(?:astating|\.)? wounds\b|\bdevs\b/gi, "devastating wounds")
    .replace(/\bsustained(?= d?\d)/gi, "sustained hits")
    .replace(/\blethals\b|^lethal$/gi, "lethal hits")
    .replace(/[{}<>@]/g, (sign) => (sign === "<" ? " less " : sign === ">" ? " more than " : " "))
    .replace(/\[[^[\]]{1,80}\]/g, (rule) => rule.replaceAll("^", ""))
    .replace(/\^\^([^^]{1,120})\^\^/g, (_, words: string) =>
      words.includes("[") ? words : ` {${words.trim()}} `,
    )
    .replace(/\bnon-(?![^[\]]{0,60}\])/gi, "non ")
    .replace(ATTACKS_STAT, "attacks characteristic");
  const ruled = markLoneRules(markRules(marked));
  return markCore(/[a-z]/.test(sentence) || !/\d|-/.test(sentence) ? markCapitals(ruled) : ruled)
    .toLowerCase()
    .replace(/\b0-1\b/g, "1")
    .replace(/\b5 or 6\b/g, "5+")
    .replace(/(\d)(?:×|x(?= ))/g, "$1")
    .replace(/\bthis +\{[^{}]{1,120}\} *(?:model\b)?/g, "this model ")
    .replace(
      /\b(?:that|those|the (?:chosen|selected)) +\{[^{}]{1,120}\} *(?:(?:model|unit)s?\b)?/g,
      "same-unit ",
    )
    .replace(/\binstead of \[[^[\]]{1,80}\]|\bregains (?:up to )?\S{1,4} lost wounds?(?= and)/g, "")
    .replace(/\bre ?-? ?roll/g, "re-roll")
    .replace(
      /(?<=re-roll(?: all)? |rolls of )ones\b|\b(?:natural|unmodified) 1\b(?!\+)|(?<![+-]|by |add )\b1(?= on )/g,
      "1s",
    )
    .replace(/(?<=crit\w{0,9} (?:hits )?(?:on )?[2-6])s\b/g, "+")
    .replace(
      /([+-]\d) ?(?:a\b|(?:to )?attacks?(?= ?$|[,.]| and | on | for | in | when ))/g,
      "$1 attacks characteristic",
    )
    .replace(
      /\b(hit|wound)s?( and | or |\/| and\/or )(?:to )?(hit|wound)s?\b(?: rolls?)?/g,
      "$1 roll and $3 roll",
    )
    .replace(
      /((?:re-rolls? (?:all |failed ){0,2}|(?<!\d)[+-]\d )(?:hit|wound))s?(?=$|[,)]| (?:and|vs|against|when|if|on|in|for|of)\b)/g,
      "$1 roll",
    )
    .replace(
      /\b(?<!comes? )(?:with|without|having|that ha(?:s|ve)) (?:the |an? )?\[[^[\]]{1,80}\]|\[[^[\]]{1,80}\] (?=weapon|attack)/g,
      " some-weapons ",
    );
}
