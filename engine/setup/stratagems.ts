// Who gets the stratagems when several attackers share one target.
import {
  type Matchup,
  type Spending,
  type Wargear,
  aloneWith,
  matchupOf,
  saveRerollHeldFor,
} from "./matchup";
import { canRerollSave } from "./rerolls";

/** Who meets the one save re-roll: the first that it is held for, else the first to ask for it. */
function saveRerollPlace(team: Wargear[], spendings: Spending[]): number {
  const holder = spendings.findIndex(
    (spending, place) => spending.cpSaveReroll && saveRerollHeldFor(team[place], spending),
  );
  if (holder >= 0) return holder;
  const { saveRerollWaits } = team[0].scene.situation;
  return spendings.findIndex(
    ({ cpSaveReroll }, place) =>
      cpSaveReroll && (!saveRerollWaits || team[place].volleys.some(canRerollSave)),
  );
}

/** `changed` replaces what each attacker's situation would have it spend by itself. */
export function sharePool(team: Wargear[], changed?: Spending[]): Matchup[] {
  if (team.length === 1 || !team[0].scene.ruleset.stratagemsOnce)
    return team.map(changed ? (each, place) => matchupOf(each, changed[place]) : aloneWith);
  const spendings = changed ?? team.map(({ scene }) => scene.situation);
  const rerollPlace = saveRerollPlace(team, spendings);
  const spent: Spending = {};
  return team.map((wargear, place) => {
    const cpSaveReroll = place === rerollPlace;
    const matchup = matchupOf(wargear, { ...spendings[place], ...spent, cpSaveReroll });
    for (const { source } of matchup.mortals) if (source !== "ability") spent[source] = false;
    if (matchup.attackReroll) spent.cpAttackReroll = null;
    return matchup;
  });
}
