// Settles the stronger phase and either/or weapons, by trying each before any attacker has struck.
import type { Ability } from "../../models/ability";
import type { Weapon } from "../../models/weapon";
import { attackingWeapons } from "./attack";
import type { Rng } from "./dice";
import { isSinceTenth } from "./editions";
import type { ArmedFight, Fight } from "./effects";
import { asItStands } from "./standing";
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

const NO_REROLLS = { cpSaveReroll: false, cpAttackReroll: null };
const NO_STRATAGEMS = { ...NO_REROLLS, grenade: false, tankShock: false };

/** The best of `rivals` first, then those that the trials can't tell from it. */
function contenders<T>(rivals: T[], trialOf: (rival: T) => ArmedFight, unit: Unit, rng: Rng): T[] {
  if (rivals.length === 1) return rivals;
  const trials = rivals.map((rival) => {
    const { mean, spread } = play([trialOf(rival)], unit, TRIALS, rng).combined.damage;
    return { rival, mean, noise: (3 * spread) / Math.sqrt(TRIALS) + 10 / TRIALS };
  });
  const [best] = trials.sort((a, b) => b.mean - a.mean);
  return trials
    .filter(({ mean, noise }) => mean + noise >= best.mean - best.noise)
    .map(({ rival }) => rival);
}

/** Every way to take one item from each list. */
export function combinations<T>(lists: T[][]): T[][] {
  return lists.reduce<T[][]>(
    (taken, list) => taken.flatMap((items) => list.map((item) => [...items, item])),
    [[]],
  );
}

function weaponChoices(fight: Fight, unit: Unit, rng: Rng): ArmedFight[] {
  unit.reset();
  const { weapons } = fight.attacker;
  const attacking = attackingWeapons(asItStands(fight, unit), weapons);
  const alone = (weapon: Weapon): ArmedFight => ({
    situation: { ...fight.situation, ...NO_STRATAGEMS },
    attacker: withoutMortals(fight.attacker),
    defender: withoutMortals(fight.defender),
    weapons: [weapon],
  });
  const labels = new Set(attacking.flatMap(({ choice }) => choice ?? []));
  const winners = [...labels].map((label) => {
    const rivals = attacking.filter(({ choice }) => choice === label);
    return contenders(rivals, alone, unit, rng);
  });
  return combinations(winners).map((chosen) => ({
    ...fight,
    weapons: weapons.filter((weapon) => weapon.choice === null || chosen.includes(weapon)),
  }));
}

/** Each phase and set of weapons that the attacker may rightly end up with, the likeliest first. */
export function armings(fight: Fight, unit: Unit, rng: Rng): ArmedFight[] {
  const { situation } = fight;
  if (situation.phase !== "stronger") return weaponChoices(fight, unit, rng);
  const inPhase = (phase: "shooting" | "melee"): ArmedFight[] =>
    weaponChoices({ ...fight, situation: { ...situation, phase } }, unit, rng);
  if (situation.overwatch || situation.indirect) return inPhase("shooting");
  const without = isSinceTenth(situation) ? NO_REROLLS : NO_STRATAGEMS;
  const trialOf = ([likeliest]: ArmedFight[]): ArmedFight => ({
    ...likeliest,
    situation: { ...likeliest.situation, ...without },
  });
  return contenders([inPhase("shooting"), inPhase("melee")], trialOf, unit, rng).flat();
}
