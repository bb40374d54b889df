// The order in which several attackers do most to one target.
import type { Situation } from "../../models/simulation";
import { type Aftermath, aftermathsFrom } from "../results/aftermath";
import { armTeam } from "../setup/arm";
import { sharePool } from "../setup/stratagems";
import type { AttackerInput, DefenderInput, Solution, Task } from "../types";
import { type Measure, figureIn, measureFor, noiseBetween } from "./advice";
import { lastOf } from "./solve";

const MOST_TO_TRY_ALL = 5;

function everyOrder<T>(items: readonly T[]): T[][] {
  if (items.length < 2) return [[...items]];
  return items.flatMap((first, at) =>
    everyOrder(items.filter((_, other) => other !== at)).map((rest) => [first, ...rest]),
  );
}

function ordersOneMoveAway<T>(items: readonly T[]): T[][] {
  return items.flatMap((moved, from) => {
    const rest = items.filter((_, at) => at !== from);
    const places = [...items.keys()].filter((to) => to !== from && to !== from - 1);
    return places.map((to) => [...rest.slice(0, to), moved, ...rest.slice(to)]);
  });
}

function beats(challenger: Solution, held: Solution, measure: Measure): boolean {
  for (const each of [measure, "wounds"] as const) {
    const lead = figureIn(each, challenger) - figureIn(each, held);
    if (Math.abs(lead) > noiseBetween(each, challenger, held)) return lead > 0;
  }
  return false;
}

/**
 * Nobody shoots after a melee attack, and the given order wins a tie. Up to five attackers every
 * order is tried; beyond, one attacker is moved at a time for as long as that helps.
 */
export function* bestOrder<A extends AttackerInput>(
  situation: Situation,
  attackers: readonly A[],
  defender: DefenderInput,
): Task<readonly A[]> {
  const team = yield* armTeam(situation, attackers, defender);
  const inMelee = (place: number): boolean => team[place].scene.situation.phase === "melee";
  const isPlayable = (order: number[]): boolean =>
    order.every((each, at) => at === 0 || inMelee(each) || !inMelee(order[at - 1]));

  // An order mostly starts as the one before it did, and that part is not solved again.
  let last = { order: [] as number[], aftermaths: [] as Aftermath[] };
  function* outcomeOf(order: number[]): Task<Solution> {
    const shared = order.findIndex((place, at) => place !== last.order[at]);
    const known = last.aftermaths.slice(0, shared).filter(({ exact }) => exact);
    const aftermaths = yield* aftermathsFrom(sharePool(order.map((place) => team[place])), known);
    last = { order, aftermaths };
    return lastOf(aftermaths, attackers);
  }

  const triesAll = attackers.length <= MOST_TO_TRY_ALL;
  const given = [...attackers.keys()];
  let best = given;
  let held = yield* outcomeOf(best);
  const measure = measureFor(held);
  let start: number[];
  do {
    start = best;
    for (const order of (triesAll ? everyOrder : ordersOneMoveAway)(start).filter(isPlayable)) {
      const outcome = yield* outcomeOf(order);
      if (beats(outcome, held, measure)) [best, held] = [order, outcome];
    }
  } while (!triesAll && held.exact && best !== start);
  return best === given ? attackers : best.map((place) => attackers[place]);
}
