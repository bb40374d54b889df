// Phrases that say whose attacks, weapons or defence a text is about.
import { type Meaning, type Phrase, type Role, type Subject, type Who, phrase } from "./phrase";

const BEARER = "this model|the bearer";
const UNIT = "(?:this|that|that enemy|the bearer's|this model's) unit";
export const HOLDER = `(?:(?:a model|models) in ${UNIT}|${UNIT}|${BEARER})`;
const KIND = "(?:ranged |melee )?";
export const WEAPONS =
  `(?:(?:all )?${KIND}weapons (?:equipped by ${HOLDER}|(?:it|${BEARER}) is equipped with)` +
  `|(?:its|${HOLDER}'s) ${KIND}weapons)`;
const YOUR_ARMY = "from your army(?: with (?:this|the [^,]{1,30}?) ability)?";
/** Weapons that only some models have, which the player has to judge. */
export const SOME_WEAPONS = `${KIND}weapons equipped by [^,]{1,50}? (?:${YOUR_ARMY}|in ${UNIT})`;
const NAME = "[a-z][a-z' -]{2,50}?";
const GAINS = "(?= (?:have|has|gains?) )";

function whoIs(words: string): Who {
  if (/enemy/.test(words)) return "enemy";
  if (/disembarked|other friendly|^that (?!unit)/.test(words)) return "others";
  if (/that unit|^its /.test(words)) return "that";
  if (/friendly|your army/.test(words)) return "some";
  if (/(?:this|'s) unit/.test(words)) return "unit";
  return /this model|the bearer|it is equipped/.test(words) ? "bearer" : "some";
}

export function kindIn(words: string): Subject["kind"] {
  if (words.includes("ranged ")) return "ranged";
  return words.includes("melee ") ? "melee" : null;
}

export function subjectOf(role: Role, words: string, attack = words): Subject {
  return { role, who: whoIs(words), kind: kindIn(attack) };
}

function attacking(who: string, attack: string, weapon = ""): Meaning {
  const subject = { ...subjectOf("attacker", who, `${attack} ${weapon}`), isTrigger: true };
  const isNamed = weapon !== "" && !/^(?:ranged|melee) weapon$/.test(weapon);
  return { subject: isNamed ? { ...subject, weapon } : subject };
}

function defending(attack: string, who: string): Meaning {
  return { subject: { ...subjectOf("defender", who, attack), isTrigger: true } };
}

const ATTACK = `an? ${KIND}attack`;
const WITH = `(?: with (?:its|an?|their) (${NAME})(?=,| that | against ))?`;
const STRIKES = "(?:targets|is made against|is allocated to)";

export const SUBJECTS: Phrase[] = [
  phrase(`each time (${HOLDER}) makes (${ATTACK})${WITH}`, attacking),
  phrase(`each time (${HOLDER}) targets an enemy unit with (${ATTACK})`, attacking),
  phrase(`each time (${ATTACK}) is made by (${HOLDER})`, (attack, who) => attacking(who, attack)),
  phrase(`each time (${ATTACK}) ${STRIKES} (${HOLDER})`, defending),
  phrase(`each time an? (?:enemy )?model makes (${ATTACK}) that targets (${HOLDER})`, defending),
  phrase(`each time ([^,]{1,80}?) makes (${ATTACK})${WITH}`, (who, attack, weapon) => ({
    ...attacking(who, attack, weapon),
    unsure: true,
  })),
  phrase(`(${HOLDER})'s (${KIND}attacks)`, attacking),
  phrase(`(friendly [^,]{1,60}?(?:units|models))' (${KIND}attacks)`, attacking),
  phrase(`(${HOLDER})(?= ha(?:s|ve) \\+1 to )`, (who) => attacking(who, "")),
  phrase(`(${KIND}attacks) that target (${HOLDER})`, defending),
  phrase(`(${WEAPONS})${GAINS}`, (words) => ({ subject: subjectOf("attacker", words) })),
  phrase(`(${SOME_WEAPONS})${GAINS}`, (words) => ({
    subject: subjectOf("attacker", words),
    unsure: true,
  })),
  phrase(`(models ${YOUR_ARMY})${GAINS}`, (words) => ({
    subject: subjectOf("defender", words),
    unsure: true,
  })),
  phrase(`(${HOLDER})${GAINS}`, (words) => ({ subject: subjectOf("defender", words) })),
  phrase(`(?:its|(?:${BEARER})'s) (${NAME})(?= (?:has|have) the \\[)`, (weapon) => ({
    subject: { role: "attacker", who: "bearer", kind: null, weapon },
  })),
  phrase(`that [a-z' /]{1,40} unit's (${KIND}attacks)`, (attacks) =>
    attacking("that unit", attacks),
  ),
  phrase(`(?:that attack|those weapons|such weapons)(?: also)?${GAINS}`, {}),
  phrase(`that (?:[a-z]{1,20} ){0,3}(?:model|character)(?= has (?:the feel|a \\d))`, {
    subject: { role: "defender", who: "others", kind: null },
    unsure: true,
  }),

  phrase(`while (?:${BEARER}|this unit) is leading a unit`, { when: "leading", names: "led" }),
  phrase(`while an? friendly [^,]{1,120}? within \\d{1,2}"`, { names: "some", unsure: true }),
  phrase("select one unit from your army", { names: "some", unsure: true }),
  phrase("(?:one|an)(?: ?other)? friendly", { names: "others", unsure: true }),
  phrase("(?:select one|while an|each time an) enemy", { names: "enemy", unsure: true }),
];
