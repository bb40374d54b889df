// Who gets the stratagems when several attackers share one target.
import {
  type Armament,
  type Matchup,
  type Spending,
  aloneWith,
  matchupOf,
  volleyOf,
} from "./matchup";

/** The place of the attacker that meets the one save re-roll; -1 for none. */
function saveRerollPlace(team: Armament[], spendings: Spending[]): number {
  const holder = spendings.findIndex(
    ({ cpSaveReroll, rerollWeaponId }, place) =>
      cpSaveReroll && volleyOf(team[place], rerollWeaponId) !== null,
  );
  return holder >= 0 ? holder : spendings.findIndex(({ cpSaveReroll }) => cpSaveReroll);
}

/** `changed` replaces what each attacker's situation would have it spend by itself. */
export function sharePool(team: Armament[], changed?: Spending[]): Matchup[] {
  if (team.length === 1 || !team[0].scene.ruleset.stratagemsOnce)
    return team.map(changed ? (each, place) => matchupOf(each, changed[place]) : aloneWith);
  const spendings = changed ?? team.map(({ scene }) => scene.situation);
  const rerollPlace = saveRerollPlace(team, spendings);
  const spent: Spending = {};
  return team.map((armament, place) => {
    const cpSaveReroll = place === rerollPlace;
    const matchup = matchupOf(armament, { ...spendings[place], ...spent, cpSaveReroll });
    for (const { source } of matchup.mortals) if (source !== "ability") spent[source] = false;
    if (matchup.attackReroll) spent.cpAttackReroll = null;
    return matchup;
  });
}
