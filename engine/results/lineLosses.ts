// What each stat line of a mixed unit lost.
import { zeros } from "../maths/chances";
import { characterPosition, squadPosition } from "../target/states";
import type { Target } from "../target/target";
import type { GroupLosses } from "../types";

/** By position: the weight that ended there, less the weight that started there. */
export interface Moves {
  squad: number[];
  characters: number[];
}

export function noMoves({ pool }: Target): Moves {
  return { squad: zeros(pool + 1), characters: zeros(pool + 1) };
}

export function addMove(
  { squad, characters }: Moves,
  target: Target,
  from: number,
  to: number,
  weight: number,
): void {
  squad[squadPosition(target, to)] += weight;
  characters[characterPosition(target, to)] += weight;
  // The first state has lost nothing.
  if (from === 0) return;
  squad[squadPosition(target, from)] -= weight;
  characters[characterPosition(target, from)] -= weight;
}

interface LossesByLine {
  groups: GroupLosses[];
  slainPoints: number;
  woundPoints: number;
}

/** `whole` is what the weights add up to. */
export function lossesByLine(moves: Moves, target: Target, whole: number): LossesByLine {
  const groups = target.woundsLost.map(() => ({ meanSlain: 0, wipeChance: 0 }));
  const result = { groups, slainPoints: 0, woundPoints: 0 };
  for (const { listed, character, end, wounds: left, perModel, pointsEach } of target.lines) {
    const weights = character ? moves.characters : moves.squad;
    const group = groups[listed];
    let wounds = 0;
    // `lost` is the weight that lost the wound at this position.
    for (let position = target.pool - 1, lost = 0; position >= end - left; position--) {
      lost += weights[position + 1];
      if (position >= end) continue;
      if (position === end - 1) group.wipeChance = Math.min(1, lost / whole);
      if (target.order.roomAt[position] === 1) group.meanSlain += lost / whole;
      wounds += lost / whole;
    }
    result.slainPoints += (pointsEach ?? 0) * group.meanSlain;
    result.woundPoints += ((pointsEach ?? 0) * wounds) / perModel;
  }
  return result;
}
