// Which stat lines a weapon can get to, and how they differ against it.
import { type Opening, type Volley, mostHits } from "../setup/volley";
import { linesAhead } from "../target/states";
import type { Subset } from "./lanes";

function linesInPlay(lanes: Subset, volley: Volley, opening: Opening): number[] {
  const { state } = lanes;
  const { target } = volley.scene;
  if (target.lines.length === 1) return [0];
  // On a split target a later state can have more of the squad left.
  if (target.split)
    return linesAhead(target, state - (state % (target.squadEnd + 1)), opening.pick);
  const ahead = linesAhead(target, state, opening.pick);
  const top = Math.max(lanes.spent.high, lanes.ready?.high ?? 0);
  const most = top + mostHits(volley, opening.blastGroups) * volley.defences[0].damage.highest;
  return ahead.filter((line) => target.lines[line].end - target.lines[line].wounds <= most);
}

export interface Spread {
  /** In the order that wounds go to them. */
  lines: number[];
  /** The lowest and highest roll that their saves need. */
  best: number;
  worst: number;
  /** Whether a line has a worse save than one before it. */
  worsens: boolean;
  /** Whether a Devastating wound does other damage than a failed save. */
  differs: boolean;
}

export function spreadOf(lanes: Subset, volley: Volley, opening: Opening): Spread {
  const { defences } = volley;
  const lines = linesInPlay(lanes, volley, opening);
  const first = defences[lines[0]].saveOn;
  const spread = { lines, best: first, worst: first, worsens: false, differs: false };
  for (let at = 0; at < lines.length; at++) {
    const { saveOn, damage, devastating } = defences[lines[at]];
    if (saveOn > spread.best) spread.worsens = true;
    if (saveOn < spread.best) spread.best = saveOn;
    if (saveOn > spread.worst) spread.worst = saveOn;
    if (devastating !== damage) spread.differs = true;
  }
  return spread;
}
