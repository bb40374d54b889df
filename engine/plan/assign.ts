// The best plan that splits no fire.
import { mulberry32 } from "../maths/random";
import type { Rng, Task } from "../types";
import { type Front, attackOn, workOn } from "./front";
import { type Teams, regroup } from "./regroup";
import { sketchOf } from "./sketch";

/** Regrouping n attackers takes 3ⁿ sums for each target. */
const MOST_AT_ONCE = 8;
const GROUP_SIZE = 7;
/** The solver's work for the search, as a multiple of that for each pair alone. */
const BUDGET = 10;
// Fixed, so that the same question always gets the same plan.
const SEED = 1;

function shuffled<T>(items: T[], rng: Rng): T[] {
  const ranked = items.map((item) => ({ item, rank: rng() }));
  return ranked.sort((a, b) => a.rank - b.rank).map(({ item }) => item);
}

/** Mostly whole teams, since a target that one leaves is seldom worth the others' while. */
function groupToMove(teams: Teams, places: number[], rng: Rng, byTeam: boolean): number[] {
  const placed = teams.map((team) => team.map(({ place }) => place));
  const idle = places.filter((place) => !placed.some((team) => team.includes(place)));
  const order = byTeam
    ? shuffled([...placed, idle], rng).flatMap((team) => shuffled(team, rng))
    : shuffled(places, rng);
  return order.slice(0, GROUP_SIZE).sort((a, b) => a - b);
}

export function* assign(
  fronts: Front[],
  places: number[],
): Task<{ teams: Teams; pairsWork: number }> {
  for (const front of fronts) {
    for (const place of places) {
      if (front.attackers[place]) yield* sketchOf(front, yield* attackOn(front, place));
    }
  }
  const pairsWork = workOn(fronts);
  const teams: Teams = fronts.map(() => []);
  if (places.length <= MOST_AT_ONCE) {
    yield* regroup(fronts, teams, places, BUDGET * pairsWork);
    return { teams, pairsWork };
  }

  for (let from = 0; from < places.length; from += GROUP_SIZE)
    yield* regroup(fronts, teams, places.slice(from, from + GROUP_SIZE), pairsWork / 2);
  const rng = mulberry32(SEED);
  for (let round = 0; round < places.length; round++) {
    const left = BUDGET * pairsWork - workOn(fronts);
    if (left <= 0) break;
    const group = groupToMove(teams, places, rng, round % 4 < 3);
    yield* regroup(fronts, teams, group, left / 4);
  }
  return { teams, pairsWork };
}
