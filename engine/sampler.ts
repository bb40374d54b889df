// One random play-through of an attacker, for matchups too large to solve.
import type { Matchup, Volley } from "./matchup";
import { drawAmount, drawBinomial, drawCounts, drawDiceTotal } from "./random";
import { blastGroups, fixedAttacks } from "./rules/attacks";
import type { Rng } from "./types";

interface Unsaved {
  failed: number;
  devastating: number;
}

function drawUnsaved({ attacks, hit, wound, save }: Volley, groups: number, rng: Rng): Unsaved {
  const made =
    fixedAttacks(attacks, groups) +
    drawDiceTotal(attacks.d3s, 3, rng) +
    drawDiceTotal(attacks.d6s, 6, rng);
  const criticals = drawBinomial(made, hit.critical, rng);
  const lethal = hit.lethal ? criticals : 0;
  let rolling = criticals - lethal;
  rolling += drawBinomial(made - criticals, hit.plain / (1 - hit.critical), rng);
  if (hit.extraHits) {
    const counts = drawCounts(hit.extraHits, criticals, Infinity, rng);
    for (let extra = 1; extra < counts.length; extra++) rolling += extra * counts[extra];
  }
  const devastating = drawBinomial(rolling, wound.devastating, rng);
  const saveable =
    lethal + drawBinomial(rolling - devastating, wound.saveable / (1 - wound.devastating), rng);
  return { failed: drawBinomial(saveable, save.fails, rng), devastating };
}

/** The wounds removed from a unit that has lost `woundsLost`. */
export function sampleDamage(matchup: Matchup, woundsLost: number, rng: Rng): number {
  const { volleys, stratagems, pool, defersMortals } = matchup;
  const perModel = matchup.defender.woundsPerModel;
  const groups = blastGroups(matchup.defender, woundsLost);
  let lost = woundsLost;
  let mortals = stratagems ? drawAmount(stratagems, rng) : 0;
  let rerollUnspent = true;

  for (let index = 0; index < volleys.length && lost + mortals < pool; index++) {
    const { save, damage } = volleys[index];
    const { failed, devastating } = drawUnsaved(volleys[index], groups, rng);
    let normal = defersMortals ? failed : failed + devastating;
    if (rerollUnspent && save.rerollable && failed > 0) {
      rerollUnspent = false;
      if (rng() >= save.fails) normal--;
    }
    for (; normal > 0 && lost + mortals < pool; normal--) {
      lost += Math.min(drawAmount(damage.chances, rng), perModel - (lost % perModel));
    }
    for (let left = defersMortals ? devastating : 0; left > 0 && lost + mortals < pool; left--) {
      mortals += drawAmount(damage.chances, rng);
    }
  }
  return Math.min(pool, lost + mortals) - woundsLost;
}
