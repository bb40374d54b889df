// One attacker's turn in every iteration at once. Iterations in the same state are alike, so the
// unit is held as a crowd: the number of iterations at each count of wounds lost.
import { meanOf, zeros } from "./chances";
import { addSlain, returnOn, wasted } from "./figures";
import type { Matchup } from "./matchup";
import { drawCounts } from "./random";
import { blastGroups } from "./rules/attacks";
import { sampleDamage } from "./sampler";
import { isSolvable, solveDamage, startKey } from "./solver";
import { addStages, noStages, totalStages, weaponStages } from "./stages";
import type { AttackerInput, Chances, Rng, SimResult, StageMeans, Task } from "./types";

export interface Crowd {
  iterations: number;
  counts: number[];
  /** No iteration could have lost more wounds than this. */
  reach: number;
}

export interface Round {
  result: SimResult;
  after: Crowd;
}

export function freshCrowd({ pool, woundsLost }: Matchup, iterations: number): Crowd {
  const counts = zeros(pool + 1);
  counts[woundsLost] = iterations;
  return { iterations, counts, reach: woundsLost };
}

function crowdStages(matchup: Matchup, { counts, iterations }: Crowd): StageMeans[] {
  if (!matchup.hasBlast) return weaponStages(matchup, 0);
  const byGroups = zeros(blastGroups(matchup.defender, 0) + 1);
  counts.forEach((count, lost) => (byGroups[blastGroups(matchup.defender, lost)] += count));
  const totals = matchup.volleys.map(noStages);
  byGroups.forEach((count, groups) => {
    if (count === 0) return;
    weaponStages(matchup, groups).forEach((stages, index) =>
      addStages(totals[index], stages, count / iterations),
    );
  });
  return totals;
}

/** `share` is this round's part of the whole task, for progress. */
export function* playRound(
  matchup: Matchup,
  attacker: AttackerInput,
  before: Crowd,
  rng: Rng,
  share: number,
): Task<Round> {
  const { defender, pool, woundsLost } = matchup;
  const { iterations } = before;
  const perModel = defender.woundsPerModel;
  const limit = Math.min(matchup.reach, pool - woundsLost);
  const solvable = isSolvable(matchup);
  const solved = new Map<number, Chances>();
  const counts = zeros(pool + 1);
  const damageHistogram = zeros(limit + 1);
  const slainHistogram = zeros(Math.ceil(limit / perModel) + 1);
  let expectedRemoved = 0;

  // Upwards, so that chances solved for one state have room enough for later ones with its key.
  for (let lost = woundsLost; lost <= before.reach; lost++) {
    const count = before.counts[lost];
    if (count === 0) continue;
    let dealt: number[];
    if (lost === pool) {
      dealt = [count];
      yield (share * count) / iterations;
    } else if (solvable) {
      const key = startKey(matchup, lost);
      const chances = solved.get(key) ?? solveDamage(matchup, lost);
      solved.set(key, chances);
      dealt = drawCounts(chances, count, pool - lost, rng);
      expectedRemoved += count * meanOf(chances, pool - lost);
      yield (share * count) / iterations;
    } else {
      dealt = zeros(Math.min(limit, pool - lost) + 1);
      for (let left = count; left > 0; left--) {
        dealt[sampleDamage(matchup, lost, rng)]++;
        yield share / iterations;
      }
      expectedRemoved += meanOf(dealt);
    }
    for (let amount = 0; amount < dealt.length; amount++) {
      damageHistogram[amount] += dealt[amount];
      counts[lost + amount] += dealt[amount];
    }
    addSlain(slainHistogram, dealt, lost, perModel);
  }

  const reach = before.reach + matchup.reach;
  const perWeapon = crowdStages(matchup, before);
  const stageMeans = totalStages(matchup, perWeapon);
  const meanDamage = meanOf(damageHistogram) / iterations;
  const meanSlain = meanOf(slainHistogram) / iterations;
  const canWaste =
    solvable || reach > pool || matchup.volleys.some(({ damage }) => damage.highest > 1);
  return {
    after: { iterations, counts, reach: Math.min(pool, reach) },
    result: {
      attackerId: attacker.id,
      defenderId: defender.id,
      meanDamage,
      meanSlain,
      wipeChance: (counts[pool] - before.counts[pool]) / iterations,
      canWipe: limit > 0 && reach >= pool,
      roi: returnOn(attacker.points, meanSlain, defender),
      woundRoi: returnOn(attacker.points, meanDamage / perModel, defender),
      damageHistogram,
      slainHistogram,
      stageMeans,
      weaponStages: perWeapon,
      wastedDamage: canWaste ? wasted(stageMeans.damage, expectedRemoved / iterations) : 0,
    },
  };
}
