// Who shares a target's wounds. A copy is no part of the list, so it always meets a fresh unit.
import { type Entrant, type Survey, type Task, mulberry32, survey } from "../../engine";
import type { Attack, Attacking } from "../../models/attack";
import { memoized } from "../../models/memo";
import { asPlayed } from "../attack";
import { alikeAmong } from "./alike";
import { listAmong } from "./picks";
import type { Column, Row, Run } from "./run";

export function* scaled<T>(task: Task<T>, share: number): Task<T> {
  for (let step = task.next(); ; step = task.next()) {
    if (step.done) return step.value;
    yield step.value * share;
  }
}

const weaponsByPart = memoized(({ unit }: Row): string[][] =>
  unit.parts.map(({ attacker }) => attacker?.weapons.map(({ id }) => id) ?? []),
);

function entrantsOf(rows: Row[], attackers: Attacking[]): Entrant[] {
  const entrants = rows.map((row, at): Entrant => ({
    attacker: attackers[at],
    groups: weaponsByPart(row),
  }));
  for (const { places } of alikeAmong(rows)) {
    // Rules that wait for this target could set identical units apart.
    const [first, ...rest] = places.filter(
      (at) => attackers[at].abilities === rows[at].profile.abilities,
    );
    for (const at of rest) entrants[at].twin = entrants[first];
  }
  return entrants;
}

/** By row. The results end with the list's combined one if there are several rows. */
export function* surveyOf(
  { inputs: { config }, rows }: Run,
  { situation, attackers, defender }: Attack,
  rng: () => number,
): Task<Survey> {
  const play = (places: number[], dice: () => number): Task<Survey> => {
    const team = entrantsOf(
      places.map((at) => rows[at]),
      places.map((at) => attackers[at]),
    );
    const task = survey({ ...config, ...situation }, team, defender, dice);
    return scaled(task, team.length / rows.length);
  };
  const list = new Set(listAmong(rows));
  const pooled = yield* play(
    [...rows.keys()].filter((at) => list.has(rows[at])),
    rng,
  );
  if (list.size === rows.length) return pooled;

  const all: Survey = { results: [], alone: [], paces: [] };
  let next = 0;
  for (const [place, row] of rows.entries()) {
    // A copy rolls its own dice, so that the list's figures stay as they were.
    const { results, alone, paces } = list.has(row)
      ? pooled
      : yield* play([place], mulberry32(config.seed));
    const at = list.has(row) ? next++ : 0;
    all.results.push(results[at]);
    all.alone.push(alone[at]);
    all.paces.push(paces[at]);
  }
  const [only] = pooled.results;
  all.results.push(
    pooled.results[next] ?? { ...only, attackerId: null, shares: [only.meanDamage] },
  );
  return all;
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
