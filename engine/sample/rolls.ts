// The rolls that come before any save, drawn by the handful.
import type { AttackReroll } from "../../models/simulation";
import { drawBinomial, drawTotal } from "../maths/random";
import { fixedAttacks } from "../rules/attacks";
import { type Amount, amountOf } from "../rules/dice";
import type { Mortals } from "../rules/mortals";
import { type RollOdds, secondRoll } from "../rules/roll";
import type { Opening, Volley } from "../setup/volley";
import type { Rng, StageMeans } from "../types";

interface Successes {
  plain: number;
  critical: number;
}

function drawSuccesses(dice: number, odds: RollOdds, commandPoint: boolean, rng: Rng): Successes {
  const critical = drawBinomial(dice, odds.critical, rng);
  const plain = drawBinomial(dice - critical, odds.plain / (1 - odds.critical), rng);
  const failures = dice - critical - plain;
  if (
    !commandPoint ||
    drawBinomial(failures, odds.spare / (1 - odds.plain - odds.critical), rng) === 0
  ) {
    return { plain, critical };
  }
  const again = drawSuccesses(1, secondRoll(odds), false, rng);
  return { plain: plain + again.plain, critical: critical + again.critical };
}

/** The total of `count` amounts, less the least that it can be. */
function drawAboveLeast({ parts }: Amount, count: number, rng: Rng): number {
  let total = 0;
  for (const part of parts) total += drawTotal(part.chances, part.count * count, rng);
  return total;
}

export function drawMortals({ dice, on, each, most }: Mortals, rng: Rng): number {
  const amount = amountOf(each);
  const successes = drawBinomial(dice, (7 - on) / 6, rng);
  return Math.min(most, successes * amount.least + drawAboveLeast(amount, successes, rng));
}

/** Adds the dice to `stages`. */
export function drawWounds(
  { attacks, hit, extraHits, rules }: Volley,
  { blastGroups, wound, lethal }: Opening,
  reroll: AttackReroll["roll"] | null,
  stages: StageMeans,
  rng: Rng,
): { saveable: number; devastating: number } {
  let made = fixedAttacks(attacks, blastGroups);
  for (const { copies, each } of attacks.rolled) made += drawAboveLeast(each, copies, rng);
  const { plain, critical } = drawSuccesses(made, hit, reroll === "hit", rng);
  const hits = plain + critical + (extraHits ? drawTotal(extraHits, critical, rng) : 0);
  const automatic = lethal ? critical : 0;
  const rolled = drawSuccesses(hits - automatic, wound, reroll === "wound", rng);
  const wounds = automatic + rolled.plain + rolled.critical;
  const devastating = rules.devastatingWounds ? rolled.critical : 0;
  stages.attacks += made;
  stages.hits += hits;
  stages.wounds += wounds;
  return { saveable: wounds - devastating, devastating };
}
