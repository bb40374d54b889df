// How many of a weapon's dice get through: failed saves, and apart from them Devastating wounds.
import type { AttackReroll } from "../../models/simulation";
import { atLeast, thin, zeros } from "../maths/chances";
import { fixedAttacks } from "../rules/attacks";
import { amountOf } from "../rules/dice";
import type { Mortals } from "../rules/mortals";
import { type RollOdds, secondRoll } from "../rules/roll";
import { chanceToFail } from "../rules/save";
import { devastatingChance, saveableChance, unsavedChance } from "../rules/wound";
import type { Opening, Volley } from "../setup/volley";
import type { Chances } from "../types";
import {
  type Counts,
  addCounts,
  binomial,
  divided,
  repeated,
  repeatedAtRandom,
  together,
} from "./counts";
import { spend } from "./work";

// `left out` parts of a die's chances make the counts cover only the rolls without such a die.

function perHit(
  { rules }: Volley,
  wound: RollOdds,
  fails: number,
  apart: boolean,
  leftOut: number,
): Counts {
  const failed = saveableChance(wound, rules) * fails;
  const devastating = devastatingChance(wound, rules);
  const nothing = Math.max(0, 1 - failed - devastating - leftOut);
  return apart ? [[nothing, failed], [devastating]] : [[nothing, failed + devastating]];
}

function perAttack(
  { extraHits }: Volley,
  hit: RollOdds,
  onHit: Counts,
  onCritical: Counts,
  leftOut: number,
): Counts {
  const critical = extraHits
    ? together(onCritical, repeatedAtRandom(onHit, extraHits))
    : onCritical;
  const miss = [[1 - hit.plain - hit.critical - leftOut]];
  return addCounts(addCounts(miss, onHit, hit.plain), critical, hit.critical);
}

function overAttacks({ attacks }: Volley, groups: number, one: Counts): Counts {
  let total = repeated(one, fixedAttacks(attacks, groups));
  for (let at = 0; at < attacks.rolled.length; at++) {
    const { copies, each } = attacks.rolled[at];
    total = together(total, repeated(repeatedAtRandom(one, each.chances), copies));
  }
  return total;
}

/** As `overAttacks`, where each attack counts once with this chance. */
export function successesOf({ attacks }: Volley, groups: number, chance: number): Chances {
  let total = binomial(fixedAttacks(attacks, groups), chance);
  for (let at = 0; at < attacks.rolled.length; at++) {
    const { copies, each } = attacks.rolled[at];
    spend(each.chances.length ** 2);
    total = together([total], repeated([thin(each.chances, chance)], copies))[0];
  }
  return total;
}

/** The share of the wound rolls that get through which are Devastating. */
export function devastatingShare({ rules }: Volley, { wound }: Opening, fails: number): number {
  return devastatingChance(wound, rules) / unsavedChance(wound, rules, fails);
}

/**
 * Against a save that fails with chance `fails`. Devastating wounds are the second count if they
 * are kept `apart`, and otherwise count as failed saves.
 */
export function countUnsaved(
  volley: Volley,
  opening: Opening,
  fails: number,
  apart: boolean,
  reroll: AttackReroll["roll"] | null,
): Counts {
  const { hit } = volley;
  const { wound, lethal, blastGroups } = opening;
  if (apart && !lethal) {
    // Every die that gets through is then Devastating with one chance, which is far less work.
    return divided(
      countUnsaved(volley, opening, fails, false, reroll)[0],
      devastatingShare(volley, opening, fails),
    );
  }

  const automatic = lethal ? [[1 - fails, fails]] : null;
  const onHit = perHit(volley, wound, fails, apart, 0);
  const all = overAttacks(
    volley,
    blastGroups,
    perAttack(volley, hit, onHit, automatic ?? onHit, 0),
  );
  if (reroll !== "hit" && reroll !== "wound") return all;

  // The command point adds one die to the rolls that hold a spare failure.
  const cleanHit = reroll === "hit" ? onHit : perHit(volley, wound, fails, apart, wound.spare);
  const cleanAttack = perAttack(
    volley,
    hit,
    cleanHit,
    automatic ?? cleanHit,
    reroll === "hit" ? hit.spare : 0,
  );
  const clean = overAttacks(volley, blastGroups, cleanAttack);
  const added =
    reroll === "hit"
      ? perAttack(volley, secondRoll(hit), onHit, automatic ?? onHit, 0)
      : perHit(volley, secondRoll(wound), fails, apart, 0);
  return addCounts(together(addCounts(all, clean, -1), added), clean, 1);
}

/** The chance that at least each number of dice get past a save of `saveOn`. */
export function runLength(
  volley: Volley,
  opening: Opening,
  saveOn: number,
  reroll: AttackReroll["roll"] | null,
): Chances {
  const fails = chanceToFail(saveOn);
  if (reroll) return atLeast(countUnsaved(volley, opening, fails, false, reroll)[0]);
  const { counted, hit } = volley;
  const { blastGroups, wound, lethal } = opening;
  const key = 128 * blastGroups + 16 * saveOn + 2 * wound.needs + (lethal ? 1 : 0);
  for (let known = counted; known; known = known.earlier)
    if (known.key === key) return known.length;

  let chances: Chances;
  if (volley.extraHits) chances = countUnsaved(volley, opening, fails, false, null)[0];
  else {
    // Most attacks get one die through or none.
    const rolled = unsavedChance(wound, volley.rules, fails);
    const through = hit.plain * rolled + hit.critical * (lethal ? fails : rolled);
    chances = successesOf(volley, blastGroups, through);
  }
  const length = atLeast(chances);
  volley.counted = { key, length, earlier: counted };
  return length;
}

export function countMortals({ dice, on, each, most }: Mortals): Chances {
  const { least, chances } = amountOf(each);
  const success = (7 - on) / 6;
  const perDie = [1 - success, ...zeros(least - 1), ...chances.map((chance) => chance * success)];
  const [total] = repeated([perDie], dice);
  while (total.length > most + 1) total[most] += total.pop() ?? 0;
  return total;
}
