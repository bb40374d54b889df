import { RANGES } from "../../models/limits";
import type { SimConfig } from "../../models/simulation";
import { meanOf } from "../maths/chances";
import { figuresOf, pointsOf } from "../results/figures";
import { type Round, freshIterations } from "../sample/round";
import { joinRounds, playRound } from "../sample/rounds";
import { armTeam } from "../setup/arm";
import { type Wargear, aloneWith } from "../setup/matchup";
import { sharePool } from "../setup/stratagems";
import { isDead } from "../target/states";
import { finish } from "../task";
import type { AttackerInput, DefenderInput, Rng, SimResult, Task } from "../types";

function pick<T extends { id: string }>(ids: string[], profiles: readonly T[]): T[] {
  let byId: Map<string, T> | undefined;
  return ids.map((id, at) => {
    // Callers mostly pass the profiles in this order already.
    if (profiles[at]?.id === id) return profiles[at];
    byId ??= new Map(profiles.map((profile) => [profile.id, profile]));
    const profile = byId.get(id);
    if (!profile) throw new Error(`No profile has the id "${id}"`);
    return profile;
  });
}

function resultOf(
  { after, losses, rolled, removed }: Round,
  attackers: AttackerInput[],
  attackerId: string | null,
): SimResult {
  const { target } = losses;
  const reachesEnd = isDead(target, after.furthest) && rolled.stageMeans.damage > 0;
  const points = pointsOf(attackers);
  const context = { whole: after.iterations, rolled, points, reachesEnd, removed };
  const result = figuresOf(losses, context) as SimResult;
  result.attackerId = attackerId;
  result.defenderId = target.defender.id;
  result.damageHistogram = losses.damage;
  result.slainHistogram = losses.slain;
  return result;
}

export function checkIterations({ iterations }: Pick<SimConfig, "iterations">): void {
  const { min, max } = RANGES.iterations;
  if (!Number.isInteger(iterations) || iterations < min || iterations > max) {
    throw new RangeError(`Iterations must be a whole number from ${min} to ${max}`);
  }
}

/** The results against one target. `whole` is their part of the task, for progress. */
export function* playTeam(
  { iterations, sharedPool = true }: Pick<SimConfig, "iterations" | "sharedPool">,
  team: Wargear[],
  rng: Rng,
  whole: number,
): Task<SimResult[]> {
  const share = whole / (sharedPool || team.length === 1 ? team.length : 2 * team.length);
  const fresh = freshIterations(iterations);
  const matchups = sharePool(team);
  const results: SimResult[] = [];
  const rounds: Round[] = [];
  let byState = fresh;
  for (let place = 0; place < team.length; place++) {
    const matchup = matchups[place];
    const { attacker } = matchup.scene;
    const shared = yield* playRound(matchup, byState, rng, share);
    yield shared.unreported;
    let shown = shared;
    if (!sharedPool && team.length > 1) {
      const alone = aloneWith(matchup);
      // The first attacker meets a fresh unit anyway, unless the save re-roll is held for another.
      if (byState !== fresh || alone.saveReroll !== matchup.saveReroll)
        shown = yield* playRound(alone, fresh, rng, share);
      yield shown === shared ? share : shown.unreported;
    }
    byState = shared.after;
    rounds.push(shared);
    results.push(resultOf(shown, [attacker], attacker.id));
  }
  if (team.length > 1) {
    const shares = rounds.map(({ losses }) => meanOf(losses.damage) / iterations);
    const attackers = team.map(({ scene }) => scene.attacker);
    results.push(Object.assign(resultOf(joinRounds(rounds), attackers, null), { shares }));
  }
  return results;
}

/** `simulate` as a task. Pausing draws no numbers, so it can't change the results. */
export function* simulateInSteps(
  config: SimConfig,
  attackers: readonly AttackerInput[],
  defenders: readonly DefenderInput[],
  rng: Rng,
): Task<SimResult[]> {
  checkIterations(config);
  const team = pick(config.attackerIds, attackers);
  const targets = pick(config.defenderIds, defenders);
  const results: SimResult[] = [];
  if (team.length === 0) return results;
  for (let column = 0; column < targets.length; column++) {
    const armed = yield* armTeam(config, team, targets[column]);
    const played = yield* playTeam(config, armed, rng, 1 / targets.length);
    for (let at = 0; at < played.length; at++) results.push(played[at]);
  }
  return results;
}

/** For each defender in turn: one result per attacker, then the combined one if there are several. */
export function simulate(
  config: SimConfig,
  attackers: readonly AttackerInput[],
  defenders: readonly DefenderInput[],
  rng: Rng,
): SimResult[] {
  return finish(simulateInSteps(config, attackers, defenders, rng));
}
