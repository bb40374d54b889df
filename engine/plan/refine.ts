// Improves a plan one attacker at a time, by exact worths.
import type { Task } from "../types";
import { type Choice, type Share, consider, teamWith } from "./choice";
import { type Attack, type Front, workOn } from "./front";
import type { Teams } from "./regroup";
import { worthOfAttacks } from "./sketch";
import { considerJoins, considerSplits } from "./splits";
import { NO_GAIN } from "./worth";

const MOST_SPLIT_PASSES = 2;

/** This needs no more solving, unlike the team's worth without the attacker. */
function* addsAsItFires(front: Front, team: Attack[], place: number): Task<boolean> {
  const after = yield* worthOfAttacks(
    front,
    team.filter((attack) => attack.place <= place),
  );
  const before = yield* worthOfAttacks(
    front,
    team.filter((attack) => attack.place < place),
  );
  return after > before + NO_GAIN;
}

/**
 * It changes `teams` until no attacker can do better, and gives each one's shares by place. Past
 * `budget` of work, it only drops what adds too little and places the idle.
 */
export function* refine(
  fronts: Front[],
  teams: Teams,
  places: number[],
  budget: number,
): Task<Share[][]> {
  const shares = places.map((place) =>
    teams.flatMap((team, at): Share[] =>
      team.some((attack) => attack.place === place) ? [{ at, weaponIds: null }] : [],
    ),
  );
  const workLimit = workOn(fronts) + budget;
  for (let turn = 0, settled = 0; settled < places.length; turn++) {
    const place = turn % places.length;
    const held = shares[place];
    const isSpent = workOn(fronts) > workLimit;
    if (
      isSpent &&
      held.length === 1 &&
      (yield* addsAsItFires(fronts[held[0].at], teams[held[0].at], place))
    ) {
      settled++;
      continue;
    }
    for (const { at } of held) teams[at] = teams[at].filter((attack) => attack.place !== place);
    const choice: Choice = { fronts, teams, place, shares: [], gain: 0 };
    if (held.length > 0) yield* consider(choice, held);
    const wholeGains = new Map<number, number>();
    for (const [at, { whole }] of fronts.entries()) {
      const isOwed = choice.shares.length === 0 || held.some((share) => share.at === at);
      if (whole[place] && (isOwed || workOn(fronts) <= workLimit))
        wholeGains.set(at, yield* consider(choice, [{ at, weaponIds: null }]));
    }
    yield* considerJoins(choice, held);
    if (turn < MOST_SPLIT_PASSES * places.length)
      yield* considerSplits(choice, wholeGains, workLimit);

    const best = (shares[place] = choice.shares);
    for (const share of best) teams[share.at] = yield* teamWith(choice, share, share === best[0]);
    settled = best === held || best.length + held.length === 0 ? settled + 1 : 1;
    yield 0;
  }
  return shares;
}
