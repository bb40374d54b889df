// A round over all the attacker's variants, and several rounds as one.
import { addLoss, joinLosses, noLosses } from "../results/figures";
import { furthestFrom } from "../results/furthest";
import { type Rolled, addUp, rolledOver } from "../results/rolled";
import type { Matchup } from "../setup/matchup";
import { variantsOf } from "../setup/variants";
import { woundsLostAt } from "../target/states";
import type { Rng, Task } from "../types";
import { type Iterations, type Round, joinAll, playAlike } from "./round";

/** The iterations in which the attacker meets other rules are played apart. */
function* playByVariant(
  matchup: Matchup,
  before: Iterations,
  rng: Rng,
  share: number,
  samples: boolean,
): Task<Round> {
  const variantAt = variantsOf(matchup);
  const starts = new Map<Matchup, Iterations>();
  for (const state of before.states) {
    const variant = variantAt(state);
    const start = starts.get(variant) ?? { ...before, iterations: 0, states: [] };
    start.iterations += before.counts[state];
    start.states.push((start.furthest = state));
    starts.set(variant, start);
  }
  const furthest = furthestFrom(variantAt(before.furthest), before.furthest);
  const after: Iterations = { iterations: before.iterations, states: [], counts: [], furthest };
  const losses = noLosses(matchup.scene.target, 0);
  const parts: { rolled: Rolled; chance: number }[] = [];
  let removed = 0;
  for (const [variant, start] of starts) {
    const chance = start.iterations / before.iterations;
    const part = yield* playAlike(variant, start, rng, share * chance, samples);
    for (const state of part.after.states) joinAll(after, state, [part.after.counts[state]]);
    after.furthest = Math.max(after.furthest, part.after.furthest);
    joinLosses(losses, part.losses);
    parts.push({ rolled: part.rolled, chance });
    removed += part.removed * chance;
    yield part.unreported;
  }
  after.states.sort((a, b) => a - b);
  return { after, losses, rolled: rolledOver(matchup, parts), removed, unreported: 0 };
}

/** `share` is this round's part of the whole task, for progress. With `samples`, it never solves. */
export function playRound(
  matchup: Matchup,
  before: Iterations,
  rng: Rng,
  share: number,
  samples = false,
): Task<Round> {
  const play = matchup.scene.varies && before.furthest > 0 ? playByVariant : playAlike;
  return play(matchup, before, rng, share, samples);
}

/** Rounds that were played one after another, as one. */
export function joinRounds(rounds: Round[]): Round {
  const last = rounds[rounds.length - 1];
  const { after } = last;
  const { target } = last.losses;
  const losses = noLosses(target, woundsLostAt(target, after.furthest));
  for (const state of after.states) addLoss(losses, 0, state, after.counts[state]);
  const removed = rounds.reduce((sum, round) => sum + round.removed, 0);
  const rolled = addUp(rounds.map((round) => round.rolled));
  return { after, losses, rolled, removed, unreported: 0 };
}
