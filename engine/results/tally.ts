// Totals of the dice at each stage.
import { meanOf, meanPower, zeros } from "../maths/chances";
import { fixedAttacks } from "../rules/attacks";
import { secondRoll } from "../rules/roll";
import { type Matchup, rerolledRoll } from "../setup/matchup";
import type { Opening, Volley } from "../setup/volley";
import type { StageMeans } from "../types";

/** In the order of the matchup's volleys and mortal wounds. */
export interface Tally {
  weapons: StageMeans[];
  mortals: number[];
}

export function noStages(): StageMeans {
  return { attacks: 0, hits: 0, wounds: 0, unsaved: 0, damage: 0 };
}

export function noTally({ volleys, mortals }: Matchup): Tally {
  return {
    weapons: volleys.map(noStages),
    mortals: mortals.length > 0 ? zeros(mortals.length) : [],
  };
}

export function addStages(total: StageMeans, part: StageMeans, weight: number): void {
  total.attacks += part.attacks * weight;
  total.hits += part.hits * weight;
  total.wounds += part.wounds * weight;
  total.unsaved += part.unsaved * weight;
  total.damage += part.damage * weight;
}

export function addTally(total: Tally, part: Tally, weight: number): void {
  for (let at = 0; at < part.weapons.length; at++)
    addStages(total.weapons[at], part.weapons[at], weight);
  for (let at = 0; at < part.mortals.length; at++) total.mortals[at] += part.mortals[at] * weight;
}

/** The chance of at least one spare failure, when one attack has none with chance `clean`. */
function chanceToSpend({ attacks }: Volley, groups: number, clean: number): number {
  return (
    1 -
    attacks.rolled.reduce(
      (none, { copies, each }) => none * meanPower(each.chances, clean) ** copies,
      clean ** fixedAttacks(attacks, groups),
    )
  );
}

/** Adds the mean attacks, hits and wounds, which need no solving. Gives the critical wounds. */
export function addRolls(
  stages: StageMeans,
  matchup: Matchup,
  volley: Volley,
  opening: Opening,
  weight: number,
): number {
  const { attacks: odds, hit, extraHits } = volley;
  const { blastGroups, wound, lethal } = opening;
  const reroll = matchup.attackReroll && rerolledRoll(matchup, volley);
  const attacks = odds.mean + odds.perBlastGroup * blastGroups;
  let plain = attacks * hit.plain;
  let criticals = attacks * hit.critical;
  if (reroll === "hit") {
    const spent = chanceToSpend(volley, blastGroups, 1 - hit.spare);
    plain += spent * secondRoll(hit).plain;
    criticals += spent * secondRoll(hit).critical;
  }
  const hits = plain + criticals * (extraHits ? 1 + meanOf(extraHits) : 1);
  const automatic = lethal ? criticals : 0;
  let plainWounds = (hits - automatic) * wound.plain;
  let criticalWounds = (hits - automatic) * wound.critical;
  if (reroll === "wound") {
    const clean = 1 - wound.spare;
    const cleanCritical = (lethal ? 1 : clean) * (extraHits ? meanPower(extraHits, clean) : 1);
    const spent = chanceToSpend(
      volley,
      blastGroups,
      1 - hit.plain * wound.spare - hit.critical * (1 - cleanCritical),
    );
    plainWounds += spent * secondRoll(wound).plain;
    criticalWounds += spent * secondRoll(wound).critical;
  }
  stages.attacks += attacks * weight;
  stages.hits += hits * weight;
  stages.wounds += (automatic + plainWounds + criticalWounds) * weight;
  return criticalWounds * weight;
}
