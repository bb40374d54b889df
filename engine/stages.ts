// The mean at each stage of an attack. Means add up, so they need no solving or sampling.
import { meanOf } from "./chances";
import type { Matchup, Volley } from "./matchup";
import { fixedAttacks } from "./rules/attacks";
import type { StageMeans } from "./types";

export function noStages(): StageMeans {
  return { attacks: 0, hits: 0, wounds: 0, unsaved: 0, damage: 0 };
}

export function addStages(total: StageMeans, part: StageMeans, weight: number): void {
  total.attacks += part.attacks * weight;
  total.hits += part.hits * weight;
  total.wounds += part.wounds * weight;
  total.unsaved += part.unsaved * weight;
  total.damage += part.damage * weight;
}

/** The mean of `base` raised to the roll of one die. */
function meanPower(base: number, sides: number): number {
  let sum = 0;
  for (let face = 1; face <= sides; face++) sum += base ** face;
  return sum / sides;
}

function chanceOfNoFailedSave({ attacks, hit, wound, save }: Volley, groups: number): number {
  const perHit = 1 - wound.saveable * save.fails;
  const perExtras = hit.extraHits?.reduce((sum, chance, hits) => sum + chance * perHit ** hits, 0);
  const perCritical = (hit.lethal ? 1 - save.fails : perHit) * (perExtras ?? 1);
  const perAttack = 1 - hit.plain * (1 - perHit) - hit.critical * (1 - perCritical);
  return (
    perAttack ** fixedAttacks(attacks, groups) *
    meanPower(perAttack, 3) ** attacks.d3s *
    meanPower(perAttack, 6) ** attacks.d6s
  );
}

export function weaponStages({ volleys }: Matchup, groups: number): StageMeans[] {
  const stages: StageMeans[] = [];
  let rerollUnspent = 1;
  for (let index = 0; index < volleys.length; index++) {
    const volley = volleys[index];
    const { attacks: odds, hit, wound, save } = volley;
    const attacks = fixedAttacks(odds, groups) + 2 * odds.d3s + 3.5 * odds.d6s;
    const criticals = attacks * hit.critical;
    const hits = attacks * hit.plain + criticals * (hit.extraHits ? 1 + meanOf(hit.extraHits) : 1);
    const lethal = hit.lethal ? criticals : 0;
    const saveable = lethal + (hits - lethal) * wound.saveable;
    const devastating = (hits - lethal) * wound.devastating;
    let unsaved = saveable * save.fails + devastating;
    if (save.rerollable) {
      const unspent = rerollUnspent * chanceOfNoFailedSave(volley, groups);
      unsaved -= (rerollUnspent - unspent) * (1 - save.fails);
      rerollUnspent = unspent;
    }
    const damage = unsaved * volley.damage.mean;
    stages.push({ attacks, hits, wounds: saveable + devastating, unsaved, damage });
  }
  return stages;
}

export function totalStages({ stratagems }: Matchup, perWeapon: StageMeans[]): StageMeans {
  const total = noStages();
  for (let index = 0; index < perWeapon.length; index++) addStages(total, perWeapon[index], 1);
  if (stratagems) total.damage += meanOf(stratagems);
  return total;
}
