// The board after each number of dice that would fail the worst save in play.
import { NO_SAVE } from "../../models/limits";
import type { Harm } from "../rules/damage";
import { chanceToFail } from "../rules/save";
import type { Track } from "../target";
import type { Chances } from "../types";
import type { Defence } from "../volley";
import { type Blow, type Outcome, blowOf } from "./blow";
import { type Board, addBoard, branchOf, isBlank } from "./board";
import { FAINT, type Mixture, mixIn } from "./mixture";
import type { Die } from "./rolls";
import { chancy, strike } from "./strike";
import { isWaiting, strikeWaiting } from "./strikeWaiting";

export interface Saves {
  track: Track;
  defences: Defence[];
  /** The different rolls needed by the lines in play, lowest first. */
  needs: number[];
  /** The roll needed by the line that is current as the weapon starts. */
  current: number;
  /** The chance of at least each count, and the dice that one count stands for. */
  reached: Chances;
  dice: Die[];
  /** The damage of a Devastating wound, if it must wait. */
  deferred: Harm | null;
}

/** Where the boards go. */
export interface AfterSaves {
  spent: Mixture;
  /** The part that still has the save re-roll. */
  ready: Mixture;
}

/** `odds` are those of a die that is saved against. With `whole`, it covers the rest of the die. */
export function blowAgainst(
  { track, defences, deferred }: Saves,
  { saveable, devastating }: Die,
  odds: (saveOn: number) => [lands: number, misses: number],
  whole = true,
): Blow {
  const unsaveable = whole ? devastating : 0;
  const stopped = whole && saveable + devastating < 1 - FAINT ? 1 - saveable - devastating : 0;
  const waiting = deferred && unsaveable > 0 ? chancy(deferred, unsaveable, 0) : null;
  const outcomes = defences.map(({ damage, saveOn }): Outcome => {
    const [lands, misses] = odds(saveOn);
    return [damage, lands * saveable + (waiting ? 0 : unsaveable), misses * saveable + stopped];
  });
  return blowOf(outcomes, (board, harms) =>
    isWaiting(track) ? strikeWaiting(board, track, harms, waiting) : strike(board, track, harms),
  );
}

/** One die on both parts of a board. */
function rollFor(saves: Saves, die: Die, spent: Board, ready: Board | null): () => void {
  const worst = chanceToFail(saves.needs[saves.needs.length - 1]);
  const failing = (saveOn: number): number => Math.min(1, chanceToFail(saveOn) / worst);
  const plain = blowAgainst(saves, die, (saveOn) => [failing(saveOn), 1 - failing(saveOn)]);
  if (!ready) return () => plain(spent);

  const rerolled = (saveOn: number): [number, number] => {
    const chance = saveOn < NO_SAVE ? failing(saveOn) : 0;
    return [chance * chanceToFail(saveOn), chance * (1 - chanceToFail(saveOn))];
  };
  const spend = blowAgainst(saves, die, rerolled, false);
  const keep = blowAgainst(saves, die, (saveOn) => [saveOn < NO_SAVE ? 0 : 1, 1 - failing(saveOn)]);
  return () => {
    plain(spent);
    if (isBlank(ready)) return;
    const spending = branchOf(ready);
    spend(spending);
    addBoard(spent, spending, 1);
    keep(ready);
  };
}

/** Each die is rolled against the line then current. `ready` can re-roll its first failed save. */
export function oneAtATime(
  saves: Saves,
  spent: Board,
  ready: Board | null,
  after: AfterSaves,
): void {
  const { reached } = saves;
  const rolls = saves.dice.map((die) => rollFor(saves, die, spent, ready));
  for (let count = 0; ; count++) {
    mixIn(after.spent, count, spent);
    if (ready) mixIn(after.ready, count, ready);
    if (count === reached.length - 1) return;
    spent.floor = FAINT / reached[count + 1];
    if (ready) ready.floor = spent.floor;
    for (let at = 0; at < rolls.length; at++) rolls[at]();
  }
}
