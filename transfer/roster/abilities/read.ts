// Reads what a rule's text does to attacks, in the printed wording, a paraphrase or a player's words.
import { LIMITS } from "../../../models/limits";
import type { Kind } from "../../../models/profile";
import { type Found, combined, isValid } from "./combine";
import { textToRead } from "./coreRules";
import { mortalWoundsIn } from "./mortalWounds";
import { outlineOf } from "./outline";
import { passagesOf } from "./passages";
import type { Clause, RuleReading } from "./reading";
import { roleOf, settle } from "./settle";

/** An army rule can run to pages. Past these, a text is read in part and nothing in it starts on. */
const MOST_CHARACTERS = 3 * LIMITS.abilityTextLength;
const MOST_GIFTS = 40;
/** 11th edition prints this limit in the title, and not in the text. */
const LIMITED_USE = /\b(?:once|twice) per\b/i;
const PICKS_ABILITIES =
  /\b(?:select|choose|pick)\W{1,4}(?:up to )?(?:one|two|[12])\b(?:(?!this|unit|model)[^.\n]){0,50}\babilit/i;
/** A text that only mentions these still bears on attacks. */
const ROLLS = / (?:HIT|WOUND|CRITHIT|CRITWOUND|AP|BS|WS) /;
const NAME_TAGS = / ?[([][^()[\]]{1,60}[)\]]/g;

export function readRule({ name, text }: { name: string; text: string }): RuleReading {
  const statements = outlineOf(textToRead(name, text.slice(0, MOST_CHARACTERS)));
  const gifts = passagesOf(statements).flatMap((passage) =>
    passage.gifts.map((gift) => ({ gift, passage })),
  );
  const found: Found[] = [];
  const uncounted = new Set<Kind>();
  let toughness: number | undefined;
  gifts.forEach(({ gift, passage }, at) => {
    const { scope } = passage;
    const clause = at < MOST_GIFTS ? settle(gift, scope) : null;
    if (clause && isValid(clause)) found.push({ clause, passage });
    else if (gift.toughness && scope.notes.includes("INCOMING")) toughness = gift.toughness;
    else uncounted.add(roleOf(gift, scope));
  });

  const clauses = combined(name.replace(NAME_TAGS, "").trim(), found);
  const mortals = mortalWoundsIn(statements);
  if (mortals === "uncounted") uncounted.add("attacker");
  else if (mortals) clauses.push(mortals);

  if (gifts.length === 0 && statements.some(({ terms }) => ROLLS.test(terms)))
    uncounted.add("attacker");

  const isWhole = text.length <= MOST_CHARACTERS && gifts.length <= MOST_GIFTS;
  const mayStartOn = isWhole && !LIMITED_USE.test(name);
  const picksAbilities =
    gifts.length === 0 &&
    PICKS_ABILITIES.test(text) &&
    !statements.some(({ isListed }) => isListed);
  return {
    clauses: mayStartOn
      ? clauses
      : clauses.map((clause): Clause => ({ ...clause, enabled: false })),
    uncounted: [...uncounted],
    ...(toughness && { toughness }),
    ...(picksAbilities && { picksAbilities }),
  };
}
