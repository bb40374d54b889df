// One target, and the exact worth of any attacks on it. Nothing is set up or solved twice.
import { withoutExtras } from "../../models/attack";
import type { Situation } from "../../models/simulation";
import { activate, activateAtOnce } from "../exact/activation";
import { type Board, boardAt, emptyBoard } from "../exact/board";
import { WORK_LIMIT, workDone } from "../exact/work";
import { stepByVariant } from "../results/step";
import { arm, targetFor } from "../setup/arm";
import { type Matchup, aloneWith } from "../setup/matchup";
import { setScene } from "../setup/scene";
import { sharePool } from "../setup/stratagems";
import type { Target } from "../target/target";
import type { AttackerInput, DefenderInput, Task } from "../types";
import { type Prices, pricesOf, worthOn } from "./worth";

/** A search can't spend on one attack what a single answer can. */
const STEP_LIMIT = WORK_LIMIT / 4;
/** The work of setting up or solving a weapon that the solver does not count. */
const UNCOUNTED = 200;

export interface Attack {
  /** The attacker's place in the turn. */
  place: number;
  matchup: Matchup;
  /** Tells it from the front's other attacks. */
  serial: number;
}

/** The target after some attacks, and after each further one that has been tried. */
interface Outcome {
  /** Null if it was too large to solve. */
  board: Board | null;
  worth: number;
  next: Map<number, Outcome> | null;
}

export interface Front {
  situation: Situation;
  target: Target;
  weight: number;
  prices: Prices;
  /** By place, for those that can reach it. */
  attackers: (AttackerInput | undefined)[];
  /** By place: its attack with all weapons. Parts of split fire are kept by a key. */
  whole: (Attack | undefined)[];
  parts: Map<string, Attack>;
  untouched: Outcome;
  /** The solver's work on it so far. Budgets count this, so that no plan depends on the clock. */
  work: number;
}

export function frontOf(
  situation: Situation,
  attackers: Front["attackers"],
  defender: DefenderInput,
  weight: number,
): Front {
  const target = targetFor(
    situation,
    attackers.flatMap((each) => each ?? []),
    defender,
  );
  const prices = pricesOf(target, weight);
  const untouched = { board: boardAt(0, target), worth: 0, next: null };
  return {
    situation,
    target,
    weight,
    prices,
    attackers,
    whole: [],
    parts: new Map(),
    untouched,
    work: 0,
  };
}

export function workOn(fronts: Front[]): number {
  let sum = 0;
  for (let at = 0; at < fronts.length; at++) sum += fronts[at].work;
  return sum;
}

export function* attackOn(
  front: Front,
  place: number,
  weaponIds: string[] | null = null,
  isFirst = true,
): Task<Attack> {
  const key = weaponIds && JSON.stringify([place, isFirst, weaponIds]);
  const known = key ? front.parts.get(key) : front.whole[place];
  if (known) return known;
  let attacker = front.attackers[place] as AttackerInput;
  if (weaponIds)
    attacker = {
      ...attacker,
      weapons: attacker.weapons.filter(({ id }) => weaponIds.includes(id)),
    };
  if (!isFirst) attacker = withoutExtras(attacker);
  const matchup = aloneWith(yield* arm(setScene(front.situation, attacker, front.target)));
  const attack = {
    place,
    matchup,
    serial: key ? front.attackers.length + front.parts.size : place,
  };
  if (key) front.parts.set(key, attack);
  else front.whole[place] = attack;
  front.work += UNCOUNTED * (1 + matchup.volleys.length);
  return attack;
}

/** The board that one more attack leaves. Null if it is too large to solve. */
export function* boardAfter(front: Front, matchup: Matchup, before: Board): Task<Board | null> {
  const { target } = front;
  const { low, high, chances } = before;
  let solved: { board: Board; work?: number } | null;
  if (high > 0 && matchup.scene.varies) {
    const states = [...chances.keys()].filter((state) => chances[state] > 0);
    const start = {
      target,
      states,
      chances: states.map((state) => chances[state]),
      furthest: high,
    };
    solved = yield* stepByVariant(matchup, start, STEP_LIMIT);
    front.work += UNCOUNTED * 4 * matchup.volleys.length;
  } else {
    const start = emptyBoard(target.size);
    start.chances = chances.slice();
    start.low = low;
    start.high = high;
    solved =
      (high === 0 && activateAtOnce(matchup, 0)) || (yield* activate(matchup, start, STEP_LIMIT));
  }
  front.work +=
    UNCOUNTED * (1 + matchup.volleys.length) + (solved ? (solved.work ?? workDone()) : STEP_LIMIT);
  yield 0;
  return solved && solved.board;
}

/** The stratagems that it spends, as a number below 16. */
function spentIn({ saveReroll, attackReroll, mortals }: Matchup): number {
  let spent = (saveReroll ? 1 : 0) + (attackReroll ? 2 : 0);
  for (let at = 0; at < mortals.length; at++) {
    const { source } = mortals[at];
    if (source !== "ability") spent += source === "grenade" ? 4 : 8;
  }
  return spent;
}

/** The attacks are in order of place. */
export function* outcomeOf(front: Front, attacks: Attack[]): Task<Outcome> {
  const alone = attacks.map(({ matchup }) => matchup);
  const spends = alone.some(spentIn);
  const matchups = spends ? sharePool(alone) : alone;
  let outcome = front.untouched;
  for (let at = 0; at < attacks.length && outcome.board; at++) {
    const key = 16 * attacks[at].serial + (spends ? spentIn(matchups[at]) : 0);
    let next = outcome.next?.get(key);
    if (!next) {
      const board = yield* boardAfter(front, matchups[at], outcome.board);
      const worth = board ? worthOn(board, front.target, front.prices) : 0;
      (outcome.next ??= new Map()).set(key, (next = { board, worth, next: null }));
    }
    outcome = next;
  }
  return outcome;
}
