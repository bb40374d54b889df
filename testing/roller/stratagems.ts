// Who spends each stratagem when attackers share a target.
import type { Weapon } from "../../models/weapon";
import { attackingWeapons, isPlayed } from "./attack";
import { isSinceTenth } from "./editions";
import type { ArmedFight, Fight } from "./effects";
import { prepareGun } from "./gun";
import { asItStands } from "./standing";
import type { Unit } from "./unit";

const weaponsAtStart = (fight: ArmedFight, unit: Unit): Weapon[] =>
  attackingWeapons(asItStands(fight, unit), fight.weapons);

/** Whether the weapon can make a model that stands as the attack starts roll a save. */
function meetsSave(fight: Fight, weapon: Weapon, unit: Unit): boolean {
  const { lethal, devastating, wound, saveOn } = prepareGun(asItStands(fight, unit), weapon);
  const living = unit.lines.filter((line) => line.isAlive || line === unit.current);
  const results = living.flatMap((line) => wound[unit.toughnessAt(line)].results);
  const isSaveable = lethal || !devastating || results.includes("passes");
  return isSaveable && living.some(({ index }) => saveOn[index] <= 6);
}

function withUsableHold(fight: ArmedFight, unit: Unit): ArmedFight {
  const held = weaponsAtStart(fight, unit).find(({ id }) => id === fight.situation.rerollWeaponId);
  if (held && meetsSave(fight, held, unit)) return fight;
  return { ...fight, situation: { ...fight.situation, rerollWeaponId: null } };
}

/** Since the 10th edition, leaves each stratagem to the first attacker that has it on and may use it. */
export function shareStratagems(planned: ArmedFight[], unit: Unit): ArmedFight[] {
  unit.reset();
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
        weaponsAtStart(fight, unit).some((weapon) => meetsSave(fight, weapon, unit)),
    );
  const commander = fights.find((fight) =>
    weaponsAtStart(fight, unit).some(({ id }) => id === fight.situation.cpAttackReroll?.weaponId),
  );
  return fights.map((fight) => {
    if (!isSinceTenth(fight.situation)) return fight;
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
