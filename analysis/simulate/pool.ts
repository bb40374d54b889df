// Who shares a target's wounds. A copy is no part of the list, so it always meets a fresh unit.
import { type SimResult, type Task, mulberry32, simulateInSteps } from "../../engine";
import type { Attack, Attacking } from "../../models/attack";
import { asPlayed } from "../attack";
import { listAmong } from "./picks";
import type { Column, Row, Run } from "./run";

export function* scaled<T>(task: Task<T>, share: number): Task<T> {
  for (let step = task.next(); ; step = task.next()) {
    if (step.done) return step.value;
    yield step.value * share;
  }
}

/** One for each row, then the list's combined one if there are several rows. */
export function* resultsOf(
  { inputs: { config }, rows }: Run,
  { situation, attackers, defender }: Attack,
  rng: () => number,
): Task<SimResult[]> {
  const play = (team: Attacking[], dice: () => number): Task<SimResult[]> => {
    const ids = { attackerIds: team.map(({ id }) => id), defenderIds: [defender.id] };
    const task = simulateInSteps({ ...config, ...situation, ...ids }, team, [defender], dice);
    return scaled(task, team.length / rows.length);
  };
  const list = new Set(listAmong(rows));
  const pooled = yield* play(
    attackers.filter((_, place) => list.has(rows[place])),
    rng,
  );
  if (list.size === rows.length) return pooled;

  const results: SimResult[] = [];
  let next = 0;
  for (const [place, row] of rows.entries()) {
    // A copy rolls its own dice, so that the list's figures stay as they were.
    results.push(
      list.has(row)
        ? pooled[next++]
        : (yield* play([attackers[place]], mulberry32(config.seed)))[0],
    );
  }
  const [only] = pooled;
  return [...results, pooled[next] ?? { ...only, attackerId: null, shares: [only.meanDamage] }];
}

interface Team {
  rows: readonly Row[];
  attackers: Attacking[];
  /** Those that drew on the pool first. */
  before: Attacking[];
}

/** Who attacks in the cell at `place` of the column's results, as the engine played them. */
export function teamAt({ rows, inputs }: Run, { attack, results }: Column, place: number): Team {
  const list = listAmong(rows);
  const listed = new Set(list);
  const places = [...rows.keys()].filter((at) => listed.has(rows[at]));
  if (place === rows.length) {
    const { played } = results[place];
    const attackers = places.map((at, turn) => asPlayed(attack.attackers[at], played[turn]));
    return { rows: list, attackers, before: [] };
  }
  const played = (at: number): Attacking => asPlayed(attack.attackers[at], results[at].played[0]);
  const isPooled = inputs.config.sharedPool && listed.has(rows[place]);
  const before = isPooled ? places.filter((at) => at < place).map(played) : [];
  return { rows: [rows[place]], attackers: [played(place)], before };
}
