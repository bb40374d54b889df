// The best plan that splits no fire.
import { mulberry32 } from "../maths/random";
import type { Rng, Task } from "../types";
import { type Estimate, anneal, estimateOn } from "./anneal";
import { type Front, attackOn, outcomeOf, workOn } from "./front";
import { type Teams, regroup } from "./regroup";
import { worthOfAttacks } from "./sketch";

/** Regrouping n attackers takes 3ⁿ sums for each target. */
const MOST_AT_ONCE = 8;
const GROUP_SIZE = 7;
const MOST_REGROUPS = 6;
const ANNEALINGS = 4;
/** The solver's work for the search, as a multiple of that for each pair alone. */
const BUDGET = 12;
/** In a large army, more groups bring more than making sure of each. */
const GROUP_CAUTION = 0.1;
// Fixed, so that the same question always gets the same plan.
const SEED = 1;

function shuffled<T>(items: T[], rng: Rng): T[] {
  const ranked = items.map((item) => ({ item, rank: rng() }));
  return ranked.sort((a, b) => a.rank - b.rank).map(({ item }) => item);
}

/** Whole teams, since a target that one leaves is seldom worth the others' while. */
function groupToMove(teams: Teams, places: number[], rng: Rng): number[] {
  const placed = teams.map((team) => team.map(({ place }) => place));
  const idle = places.filter((place) => !placed.some((team) => team.includes(place)));
  const order = shuffled([...placed, idle], rng).flatMap((team) => shuffled(team, rng));
  return order.slice(0, GROUP_SIZE).sort((a, b) => a - b);
}

function* bestAnnealed(fronts: Front[], places: number[], rng: Rng): Task<Teams> {
  const estimates: Estimate[] = [];
  for (const front of fronts) estimates.push(yield* estimateOn(front));
  let best = { worth: -1, teams: [] as Teams };
  for (let run = 0; run < ANNEALINGS; run++) {
    const teams = yield* anneal(fronts, estimates, places, rng);
    let worth = 0;
    for (const [at, team] of teams.entries()) worth += yield* worthOfAttacks(fronts[at], team);
    if (worth > best.worth) best = { worth, teams };
  }
  return best.teams;
}

export function* assign(
  fronts: Front[],
  places: number[],
): Task<{ teams: Teams; pairsWork: number }> {
  for (const front of fronts) {
    for (const place of places) {
      if (front.attackers[place]) yield* outcomeOf(front, [yield* attackOn(front, place)]);
    }
  }
  const pairsWork = workOn(fronts);
  if (places.length <= MOST_AT_ONCE) {
    const teams: Teams = fronts.map(() => []);
    // Mixed units are sketched loosely and slow to solve, so the budget goes first to what is likely.
    const isMixed = fronts.some(({ target }) => target.lines.length > 1);
    for (const caution of isMixed ? [0, 1] : [1])
      yield* regroup(fronts, teams, places, BUDGET * pairsWork - workOn(fronts), caution);
    return { teams, pairsWork };
  }

  const rng = mulberry32(SEED);
  const teams = yield* bestAnnealed(fronts, places, rng);
  const rounds = Math.min(MOST_REGROUPS, fronts.length - 1);
  for (let round = 0; round < rounds; round++) {
    const left = BUDGET * pairsWork - workOn(fronts);
    if (left <= 0) break;
    const group = groupToMove(teams, places, rng);
    yield* regroup(fronts, teams, group, left / 4, GROUP_CAUTION);
  }
  return { teams, pairsWork };
}
