// Reads conditions that are made of the same terms as effects: "if S is above T", "while it has cover".
import { reader, waits } from "./meaning";

const GAP = "~(SELF|LED|PRONOUN|THEATTACK|ATTACK|KIND|UNIT|TARGET|FRIENDLY)";
const holders = (terms: string): string =>
  (terms.match(/\b(?:ME|US|LED|RANGED|MELEE)\b/g) ?? []).join(" ");

export const COMPARISONS = [
  reader(`(S ${GAP}MORE ${GAP}T|T ${GAP}LESS ${GAP}S|MORE S ${GAP}T)`, ([all]) => ({
    leaves: `${holders(all)} STRONGER`,
  })),
  reader(
    `([ST] ${GAP}(?:MORE|LESS|<equal[^ ]{0,9}>) ~(OR|MORE|LESS|<equal[^ ]{0,9}>)${GAP}[ST]|(?<=UNIT )(?:MORE|LESS) [ST](?: ${GAP}[ST])?)`,
    ([all]) => waits("pair", null, holders(all)),
  ),
  reader(
    "(?<=(?:VS (?:ENEMY )?(?:UNIT|TARGET)|IF TARGET) (?:NOT )?)(?:COVER|STEALTH|INSV|FNP)(?! TOROLL)",
    waits("target", null),
  ),
  reader("IF (SELF|PRONOUN) COVER", ([subject]) => waits("unit", "In cover", subject)),
  reader("IF (SELF|PRONOUN) (?:STEALTH|INSV|FNP)", ([subject]) => waits("unit", null, subject)),
  reader("ATTACK (INCOMING )?D 1(?! :)", ([incoming]) => ({ leaves: `${incoming}BLOCKED D` })),
];
