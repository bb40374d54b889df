// Who gets the stratagems when several attackers share one target.
import type { Situation } from "../models/simulation";
import { arm } from "./arm";
import { rulesetOf, situationOf } from "./effects";
import { type Armament, type Matchup, type Spending, matchupOf, volleyOf } from "./matchup";
import type { Target } from "./target";
import type { AttackerInput } from "./types";

/** The place of the attacker that meets the one save re-roll; -1 for none. */
function saveRerollPlace(
  shared: Situation,
  attackers: readonly AttackerInput[],
  target: Target,
): number {
  const holder = attackers.findIndex((attacker) => {
    const { cpSaveReroll, rerollWeaponId } = situationOf(shared, attacker);
    if (!cpSaveReroll || !attacker.weapons.some(({ id }) => id === rerollWeaponId)) return false;
    return volleyOf(arm(shared, attacker, target), rerollWeaponId) !== null;
  });
  return holder >= 0
    ? holder
    : attackers.findIndex((attacker) => situationOf(shared, attacker).cpSaveReroll);
}

/** Gives a function to call with each attacker's armament in turn. */
export function sharePool(
  shared: Situation,
  attackers: readonly AttackerInput[],
  target: Target,
): (armament: Armament) => Matchup {
  if (attackers.length === 1 || !rulesetOf(shared).stratagemsOnce) {
    return (armament) => matchupOf(armament, armament.scene.situation);
  }
  const rerollPlace = saveRerollPlace(shared, attackers, target);
  const spent: Spending = {};
  let place = 0;
  return (armament) => {
    const cpSaveReroll = place++ === rerollPlace;
    const matchup = matchupOf(armament, { ...armament.scene.situation, ...spent, cpSaveReroll });
    for (const { source } of matchup.mortals) if (source !== "ability") spent[source] = false;
    if (matchup.attackReroll) spent.cpAttackReroll = null;
    return matchup;
  };
}
