// The state that the luckiest dice leave. It tells an unlikely wipe from an impossible one.
import { blastGroups } from "../rules/attacks";
import { amountOf } from "../rules/dice";
import type { Matchup } from "../setup/matchup";
import { type Volley, mostHits } from "../setup/volley";
import { pickAt, positionAt, strideOf } from "../target/states";
import { type Target, NO_PICK } from "../target/target";

function afterWounds(
  target: Target,
  start: number,
  pick: number,
  count: number,
  damage: number,
): number {
  const { split, size, order } = target;
  const { lineAt, roomAt } = order;
  // Nothing is wasted on a last model until it dies.
  if (target.aliveAt[0] === 1) return Math.min(size - 1, start + count * damage);
  let state = start;
  for (let left = count; left > 0 && state < size - 1; left--) {
    const position = split ? positionAt(target, state, pick) : state;
    const dealt = damage < roomAt[position] ? damage : roomAt[position];
    state += split ? dealt * strideOf(target, lineAt[position]) : dealt;
  }
  return state;
}

/** Of the most hits, those that are Lethal, and so can't be Devastating. */
function lethalHits({ rules, hit, extraHits }: Volley, hits: number): number {
  if (!rules.lethalHits) return 0;
  return extraHits ? hits / extraHits.length : hit.plain === 0 ? hits : 0;
}

export function furthestFrom(
  { scene: { target }, waves, defersMortals }: Matchup,
  start: number,
): number {
  const groups = blastGroups(target.aliveAt[0]);
  let state = start;
  for (let wave = 0; wave < waves.length; wave++) {
    const { mortals, volleys } = waves[wave];
    for (let at = 0; at < mortals.length; at++) {
      const { least, chances } = amountOf(mortals[at].each);
      const most = Math.min(mortals[at].most, mortals[at].dice * (least + chances.length - 1));
      state = afterWounds(target, state, NO_PICK, most, 1);
    }
    let waiting = 0;
    for (let at = 0; at < volleys.length && state < target.size - 1; at++) {
      const volley = volleys[at];
      const { highest } = volley.defences[0].damage;
      const hits = mostHits(volley, groups);
      const normal =
        defersMortals && volley.rules.devastatingWounds ? lethalHits(volley, hits) : hits;
      const pick = volley.precision ? pickAt(target, state) : NO_PICK;
      state = afterWounds(target, state, pick, normal, highest);
      waiting += (hits - normal) * highest;
    }
    if (waiting > 0) state = afterWounds(target, state, NO_PICK, waiting, 1);
  }
  return state;
}
