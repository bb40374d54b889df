// One attacker's whole attack: its weapons, stratagems and abilities, in the rule set's order.
import type { Situation } from "../../models/simulation";
import type { Weapon, WeaponKind } from "../../models/weapon";
import { type Rng, readDice, roll, successes } from "./dice";
import { type Fight, Sources, abilitiesInPlay, targets } from "./effects";
import { prepareGun } from "./gun";
import type { Unit } from "./unit";
import { type Stages, type Turn, fire } from "./volley";

/** A fight with its either/or weapons settled. */
export interface ArmedFight extends Fight {
  weapons: Weapon[];
}

export type Attack = (unit: Unit, stages: Stages, rng: Rng) => void;

function isPlayed(kind: WeaponKind | null, { phase }: Situation): boolean {
  return !(kind === "ranged" && phase === "melee") && !(kind === "melee" && phase === "shooting");
}

export function attackingWeapons({ situation, attacker, defender }: Fight): Weapon[] {
  return attacker.weapons.filter(
    ({ enabled, kind, against, rules }) =>
      enabled &&
      isPlayed(kind, situation) &&
      targets(against, defender) &&
      !(situation.indirect && kind === "ranged" && !rules.indirectFire),
  );
}

const has = ({ weapons }: ArmedFight, id?: string | null): boolean =>
  weapons.some((weapon) => weapon.id === id);

/** Whether the weapon can make a model that stands as the attack starts roll a save. */
function meetsSave(fight: Fight, weapon: Weapon, unit: Unit): boolean {
  const { lethal, devastating, wound, saveOn } = prepareGun(fight, weapon);
  unit.reset();
  const living = unit.lines.filter((line) => line.isAlive || line === unit.current);
  const results = living.flatMap((line) => wound[unit.toughnessAt(line)].results);
  const isSaveable = lethal || !devastating || results.includes("passes");
  return isSaveable && living.some(({ index }) => saveOn[index] <= 6);
}

function withUsableHold(fight: ArmedFight, unit: Unit): ArmedFight {
  const held = fight.weapons.find(({ id }) => id === fight.situation.rerollWeaponId);
  if (held && meetsSave(fight, held, unit)) return fight;
  return { ...fight, situation: { ...fight.situation, rerollWeaponId: null } };
}

/** Under `eleventh`, leaves each stratagem to the first attacker that has it on and may use it. */
export function shareStratagems(planned: ArmedFight[], unit: Unit): ArmedFight[] {
  const fights = planned.map((fight) => withUsableHold(fight, unit));
  const grenadier = fights.find(
    ({ situation }) => situation.grenade && isPlayed("ranged", situation),
  );
  const rammer = fights.find(
    ({ situation }) => situation.tankShock && isPlayed("melee", situation),
  );
  const saving = fights.filter(({ situation }) => situation.cpSaveReroll);
  const savedAgainst =
    saving.find(({ situation }) => situation.rerollWeaponId) ??
    saving.find(
      (fight) =>
        !fight.situation.saveRerollWaits ||
        fight.weapons.some((weapon) => meetsSave(fight, weapon, unit)),
    );
  const commander = fights.find((fight) => has(fight, fight.situation.cpAttackReroll?.weaponId));
  return fights.map((fight) => {
    if (fight.situation.ruleset !== "eleventh") return fight;
    const situation = {
      ...fight.situation,
      grenade: fight === grenadier,
      tankShock: fight === rammer,
      cpSaveReroll: fight === savedAgainst,
      cpAttackReroll: fight === commander ? fight.situation.cpAttackReroll : null,
    };
    return { ...fight, situation };
  });
}

/** Rolls the mortal wounds that come from no weapon, by the half of the turn that they fall in. */
function mortalWoundsOf(fight: Fight): (half: WeaponKind, rng: Rng) => number {
  const { situation, attacker } = fight;
  const shockDice = Math.min(attacker.toughness, situation.ruleset === "eleventh" ? Infinity : 6);
  const rolls = abilitiesInPlay(fight).flatMap(({ kind, effects: { mortalWounds } }) =>
    mortalWounds && isPlayed(kind, situation)
      ? { ...mortalWounds, each: readDice(mortalWounds.each), half: kind ?? "ranged" }
      : [],
  );
  return (half, rng) => {
    let total = 0;
    if (half === "ranged" && situation.grenade) total += successes(6, 4, rng);
    if (half === "melee" && situation.tankShock) total += Math.min(6, successes(shockDice, 5, rng));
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

export function prepareAttack(fight: ArmedFight): Attack {
  const { ruleset, cpSaveReroll, rerollWeaponId = null, cpAttackReroll = null } = fight.situation;
  const eleventh = ruleset === "eleventh";
  const guns = fight.weapons.map((weapon) => prepareGun(fight, weapon));
  const rollMortals = mortalWoundsOf(fight);
  const mortalFnp = new Sources(fight, null).lowest("fnp", "mortalFnp");

  return (unit, stages, rng) => {
    const turn: Turn = {
      rng,
      unit,
      stages,
      eleventh,
      toughness: unit.toughness,
      blastModels: unit.modelsAlive,
      saveReroll: cpSaveReroll ? { heldFor: rerollWeaponId } : null,
      attackReroll: cpAttackReroll,
    };
    if (!eleventh) {
      const waiting = guns.map((gun) => fire(turn, gun));
      guns.forEach((gun, index) => {
        stages.damage += unit.sufferMortals(waiting[index], gun.mortalFnp, rng);
      });
    }
    for (const half of HALVES) {
      stages.damage += unit.sufferMortals(rollMortals(half, rng), mortalFnp, rng);
      if (!eleventh) continue;
      turn.blastModels = unit.modelsAlive;
      for (const gun of guns) if (gun.kind === half) fire(turn, gun);
    }
  };
}
