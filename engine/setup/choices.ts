// Which of several options removes most wounds: either/or weapons, or phases.
import { nameKey } from "../../models/names";
import { solveFrom } from "../exact/solves";
import { ROUNDING, meanOf } from "../maths/chances";
import { addRolls, noStages } from "../results/tally";
import { chanceToFail } from "../rules/save";
import { meanWoundsLost } from "../target/states";
import type { AttackerInput, Task, WeaponInput } from "../types";
import { type Matchup, type Wargear, matchupOf } from "./matchup";
import type { Scene } from "./scene";
import { type Volley, openingOf } from "./volley";

/** Mean damage as if every wound met a fresh model of the current line. */
function roughlyRemoved(matchup: Matchup): number {
  const { lines, pool } = matchup.scene.target;
  let total = 0;
  for (const volley of matchup.volleys) {
    const opening = openingOf(volley, 0, 0);
    const { saveOn, damage } = volley.defences[opening.line];
    const stages = noStages();
    const criticals = addRolls(stages, matchup, volley, opening, 1);
    const devastating = volley.rules.devastatingWounds ? criticals : 0;
    const unsaved = devastating + (stages.wounds - devastating) * chanceToFail(saveOn);
    total += unsaved * meanOf(damage.chances, lines[opening.line].perModel);
  }
  return Math.min(pool, total);
}

/** The place of the first that removes most wounds. An attacker's trials share a limit of work. */
export function* strongest(scene: Scene, options: Matchup[]): Task<number> {
  if (options.length === 1) return 0;
  const { target } = scene;
  const means: number[] = [];
  for (const matchup of options) {
    yield 0;
    const solved = yield* solveFrom(matchup, 0, scene.trialWork);
    scene.trialWork = solved ? scene.trialWork - solved.work : -1;
    means.push(solved ? meanWoundsLost(target, solved.board.chances, 0) : roughlyRemoved(matchup));
  }
  const most = Math.max(...means);
  return means.findIndex((mean) => mean >= most - ROUNDING);
}

export function areAlternatives(first: WeaponInput, second: WeaponInput): boolean {
  return !!first.choice && !!second.choice && nameKey(first.choice) === nameKey(second.choice);
}

export function hasChoice({ weapons }: AttackerInput): boolean {
  for (let at = 0; at < weapons.length; at++) if (weapons[at].choice) return true;
  return false;
}

/** Of each set of either/or weapons, only the best is kept. */
export function* chosenFrom({ scene, phase, volleys: all }: Wargear): Task<Volley[]> {
  let volleys = all;
  for (const volley of all) {
    if (!volley.weapon.choice || !volleys.includes(volley)) continue;
    const rivals = volleys.filter(({ weapon }) => areAlternatives(volley.weapon, weapon));
    const alone = rivals.map((rival) => matchupOf({ scene, phase, volleys: [rival] }, {}, []));
    const best = rivals[yield* strongest(scene, alone)];
    volleys = volleys.filter((other) => other === best || !rivals.includes(other));
  }
  return volleys;
}
