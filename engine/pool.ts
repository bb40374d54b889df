// Who gets the stratagems when several attackers share one target.
import { type Armament, type Matchup, type Spending, matchupOf, volleyOf } from "./matchup";

/** The place of the attacker that meets the one save re-roll; -1 for none. */
function saveRerollPlace(team: Armament[], spendings: Spending[]): number {
  const holder = spendings.findIndex(
    ({ cpSaveReroll, rerollWeaponId }, place) =>
      cpSaveReroll && volleyOf(team[place], rerollWeaponId) !== null,
  );
  return holder >= 0 ? holder : spendings.findIndex(({ cpSaveReroll }) => cpSaveReroll);
}

/** `spendings` are what each attacker would use by itself. */
export function sharePool(
  team: Armament[],
  spendings: Spending[] = team.map(({ scene }) => scene.situation),
): Matchup[] {
  if (team.length === 1 || !team[0].scene.ruleset.stratagemsOnce)
    return team.map((armament, place) => matchupOf(armament, spendings[place]));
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
