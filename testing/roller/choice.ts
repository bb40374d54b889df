// Settles either/or weapons by trying each.
import type { Ability } from "../../models/ability";
import type { Weapon } from "../../models/weapon";
import { type ArmedFight, attackingWeapons } from "./attack";
import type { Rng } from "./dice";
import type { Fight } from "./effects";
import { play } from "./tally";
import type { Unit } from "./unit";

const TRIALS = 2_000;

function withoutMortals<T extends { abilities: Ability[] }>(profile: T): T {
  const abilities = profile.abilities.map((ability) => ({
    ...ability,
    effects: { ...ability.effects, mortalWounds: null },
  }));
  return { ...profile, abilities };
}

/** The best of `rivals` first, then those that the trials can't tell from it. */
function contenders(fight: Fight, rivals: Weapon[], unit: Unit, rng: Rng): Weapon[] {
  if (rivals.length === 1) return rivals;
  const noStratagems = {
    grenade: false,
    tankShock: false,
    cpSaveReroll: false,
    cpAttackReroll: null,
  };
  const bare = {
    situation: { ...fight.situation, ...noStratagems },
    attacker: withoutMortals(fight.attacker),
    defender: withoutMortals(fight.defender),
  };
  const trials = rivals.map((weapon) => {
    const { mean, spread } = play([{ ...bare, weapons: [weapon] }], unit, TRIALS, rng).combined
      .damage;
    return { weapon, mean, noise: (3 * spread) / Math.sqrt(TRIALS) + 10 / TRIALS };
  });
  const [best] = trials.sort((a, b) => b.mean - a.mean);
  return trials
    .filter(({ mean, noise }) => mean + noise >= best.mean - best.noise)
    .map(({ weapon }) => weapon);
}

/** Every way to take one item from each list. */
export function combinations<T>(lists: T[][]): T[][] {
  return lists.reduce<T[][]>(
    (taken, list) => taken.flatMap((items) => list.map((item) => [...items, item])),
    [[]],
  );
}

/** Each set of weapons that the attacker may rightly end up with, the likeliest first. */
export function armings(fight: Fight, unit: Unit, rng: Rng): ArmedFight[] {
  const attacking = attackingWeapons(fight);
  const labels = new Set(attacking.flatMap(({ choice }) => choice ?? []));
  const winners = [...labels].map((label) =>
    contenders(
      fight,
      attacking.filter(({ choice }) => choice === label),
      unit,
      rng,
    ),
  );
  return combinations(winners).map((chosen) => ({
    ...fight,
    weapons: attacking.filter((weapon) => weapon.choice === null || chosen.includes(weapon)),
  }));
}
