// One attacker's whole attack: its weapons, stratagems and abilities, in the rule set's order.
import type { Situation } from "../../models/simulation";
import type { Weapon, WeaponKind } from "../../models/weapon";
import { batchesOf } from "./batch";
import { type Rng, readDice, roll, successes } from "./dice";
import { isEleventh, isSinceTenth } from "./editions";
import { type ArmedFight, type Fight, Sources, abilitiesInPlay, targets } from "./effects";
import { asItStands, standingKey } from "./standing";
import type { Unit } from "./unit";
import { type Stages, type Turn, fire } from "./volley";

export type Attack = (unit: Unit, stages: Stages, rng: Rng) => void;

export function isPlayed(kind: WeaponKind | null, { phase }: Situation): boolean {
  return !(kind === "ranged" && phase === "melee") && !(kind === "melee" && phase === "shooting");
}

export function attackingWeapons({ situation, defender }: Fight, weapons: Weapon[]): Weapon[] {
  return weapons.filter(
    ({ enabled, kind, against, rules }) =>
      enabled &&
      isPlayed(kind, situation) &&
      targets(against, defender) &&
      !(situation.indirect && kind === "ranged" && !rules.indirectFire),
  );
}

/** Rolls the mortal wounds that come from no weapon, by the half of the turn that they fall in. */
function mortalWoundsOf(fight: Fight): (half: WeaponKind, rng: Rng) => number {
  const { situation, attacker } = fight;
  const shockDice = Math.min(attacker.toughness, isSinceTenth(situation) ? Infinity : 6);
  const rolls = abilitiesInPlay(fight).flatMap(({ kind, effects: { mortalWounds } }) =>
    mortalWounds && isPlayed(kind, situation)
      ? { ...mortalWounds, each: readDice(mortalWounds.each), half: kind ?? "ranged" }
      : [],
  );
  return (half, rng) => {
    let total = 0;
    const allowsStratagem = !isSinceTenth(situation) || isPlayed(half, situation);
    if (allowsStratagem && half === "ranged" && situation.grenade) total += successes(6, 4, rng);
    if (allowsStratagem && half === "melee" && situation.tankShock) {
      total += Math.min(6, successes(shockDice, 5, rng));
    }
    for (const source of rolls) {
      if (source.half !== half) continue;
      for (let left = successes(source.dice, source.on, rng); left > 0; left--) {
        total += roll(source.each, rng);
      }
    }
    return total;
  };
}

const HALVES = ["ranged", "melee"] as const;

function prepareSettled(fight: ArmedFight): Attack {
  const { cpSaveReroll, rerollWeaponId = null, cpAttackReroll = null } = fight.situation;
  const eleventh = isEleventh(fight.situation);
  const sinceTenth = isSinceTenth(fight.situation);
  const batches = batchesOf(fight);
  const rollMortals = mortalWoundsOf(fight);
  const mortalFnp = new Sources(fight, null).lowest("fnp", "mortalFnp");

  return (unit, stages, rng) => {
    const turn: Turn = {
      rng,
      unit,
      stages,
      eleventh,
      sinceTenth,
      toughness: unit.toughness,
      blastModels: unit.modelsAlive,
      saveReroll: cpSaveReroll ? { heldFor: rerollWeaponId } : null,
      attackReroll: cpAttackReroll,
    };
    if (!sinceTenth) {
      const waiting = batches.map((batch) => fire(turn, batch));
      batches.forEach(([gun], index) => {
        stages.damage += unit.sufferMortals(waiting[index], gun.mortalFnp, rng);
      });
    }
    for (const half of HALVES) {
      stages.damage += unit.sufferMortals(rollMortals(half, rng), mortalFnp, rng);
      if (!sinceTenth) continue;
      turn.blastModels = unit.modelsAlive;
      for (const batch of batches) if (batch[0].kind === half) fire(turn, batch);
    }
  };
}

/** Each play meets the keywords and abilities that the unit has as this attacker starts. */
export function prepareAttack(planned: ArmedFight): Attack {
  const prepared: Attack[] = [];
  const prepare = (unit: Unit): Attack => {
    const fight = asItStands(planned, unit);
    return prepareSettled({ ...fight, weapons: attackingWeapons(fight, fight.weapons) });
  };
  return (unit, stages, rng) => (prepared[standingKey(unit)] ??= prepare(unit))(unit, stages, rng);
}
