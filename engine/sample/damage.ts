// Unsaved and mortal wounds in one play-through, in a time that grows with the models they slay.
import { zeros } from "../maths/chances";
import { drawAmount, drawBinomial, drawTrialsUntil } from "../maths/random";
import type { DamageOdds } from "../rules/damage";
import { isDead, lineAt, positionAt, strideOf } from "../target/states";
import { type Target, NO_PICK } from "../target/target";
import type { Chances, Rng, StageMeans } from "../types";

export interface Play {
  target: Target;
  rng: Rng;
  state: number;
  pick: number;
  saveReroll: boolean;
  damageReroll: boolean;
}

/** One damage roll while the command point is still held for it. */
export function drawHeld(play: Play, damage: DamageOdds): number {
  if (play.rng() >= damage.lowRoll)
    return drawAmount(damage.kept.chances, play.rng, 1 - damage.lowRoll);
  play.damageReroll = false;
  return drawAmount(damage.chances, play.rng);
}

/** The chances of the number of harmful wounds that it takes to slay an unhurt model. */
function woundsToSlay({ chances, atLeast, highest }: DamageOdds, perModel: number): Chances {
  const taken = [0];
  for (let byRoom = [...zeros(perModel), 1]; byRoom.some((chance) => chance > 0);) {
    const next = zeros(perModel + 1);
    let slain = 0;
    byRoom.forEach((chance, room) => {
      if (chance === 0) return;
      if (room <= highest) slain += (chance * atLeast[room]) / atLeast[1];
      for (let amount = 1; amount < room && amount <= highest; amount++)
        next[room - amount] += (chance * chances[amount]) / atLeast[1];
    });
    taken.push(slain);
    byRoom = next;
  }
  return taken;
}

/** By wounds per model. */
const TO_SLAY = new WeakMap<DamageOdds, Chances[]>();

function toSlay(damage: DamageOdds, perModel: number): Chances {
  let known = TO_SLAY.get(damage);
  if (!known) TO_SLAY.set(damage, (known = []));
  return (known[perModel] ??= woundsToSlay(damage, perModel));
}

/** Deals up to `count` wounds that each do some harm, until the line is dead. Gives how many. */
function harmModels(
  play: Play,
  count: number,
  line: number,
  damage: DamageOdds,
  stages: StageMeans,
): number {
  const { target, rng } = play;
  const { end, perModel } = target.lines[line];
  const { atLeast, lowest, highest } = damage;
  const { roomAt } = target.order;
  const start = positionAt(target, play.state, play.pick);
  let position = start;
  let left = count;
  let total = 0;
  if (highest === 1) {
    position += total = Math.min(count, end - start);
    left -= total;
  }
  for (let slaying: Chances | undefined; left > 0 && position < end;) {
    if (left >= perModel && roomAt[position] === perModel) {
      // This many are sure to slay the model.
      const taken = drawAmount((slaying ??= toSlay(damage, perModel)), rng);
      total += (taken * damage.mean) / atLeast[1];
      position += perModel;
      left -= taken;
      continue;
    }
    const drawn = rng() * atLeast[1];
    let amount = lowest;
    while (amount < highest && drawn < atLeast[amount + 1]) amount++;
    total += amount;
    position += amount < roomAt[position] ? amount : roomAt[position];
    left--;
  }
  stages.damage += total;
  play.state += (position - start) * strideOf(target, line);
  return count - left;
}

/** Deals up to `count` unsaved wounds while one line stays current. Gives how many it dealt. */
export function hurtLine(
  play: Play,
  count: number,
  line: number,
  damage: DamageOdds,
  stages: StageMeans,
): number {
  const { target, pick, rng } = play;
  const isCurrent = (): boolean => lineAt(target, play.state, pick) === line;
  let left = count;
  for (; left > 0 && play.damageReroll && isCurrent(); left--) {
    const amount = drawHeld(play, damage);
    const room = target.order.roomAt[positionAt(target, play.state, pick)];
    stages.damage += amount;
    play.state += Math.min(amount, room) * strideOf(target, line);
  }
  if (left > 0 && isCurrent() && !isDead(target, play.state)) {
    const harmful = drawBinomial(left, 1 - damage.chances[0], rng);
    const taken = harmModels(play, harmful, line, damage, stages);
    const survives = isCurrent() && !isDead(target, play.state);
    left -= survives ? left : drawTrialsUntil(taken, harmful, left, rng);
  }
  if (left > 0 && isCurrent()) {
    // They meet a dead unit, and are only counted.
    stages.damage += left * damage.mean;
    left = 0;
  }
  stages.unsaved += count - left;
  return count - left;
}

/** Mortal wounds carry over. Gives how many got past Feel No Pain. */
export function dealMortals(play: Play, count: number, past: number[]): number {
  const { target, rng } = play;
  let dealt = 0;
  for (let left = count; left > 0;) {
    const position = positionAt(target, play.state, NO_PICK);
    const line = target.order.lineAt[position];
    const through = drawBinomial(left, past[line], rng);
    if (isDead(target, play.state)) return dealt + through;
    const room = target.lines[line].end - position;
    play.state += Math.min(through, room) * strideOf(target, line);
    if (through < room) return dealt + through;
    dealt += room;
    left -= drawTrialsUntil(room, through, left, rng);
  }
  return dealt;
}
