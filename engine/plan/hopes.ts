// The most that each set of attackers is likely to be worth on one target. A set is a bit mask.
import type { Task } from "../types";
import type { Attack, Front } from "./front";
import { MOST_CELLS, chancesAfter, dot, sketchOf, worthsBefore, worthsByCell } from "./sketch";

/** The share by which sketches can fall short. */
function doubtOf({ target }: Front, attacks: Attack[]): number {
  const shifts = attacks.some(({ matchup }) => matchup.scene.varies || matchup.saveReroll);
  if (shifts || target.lines.length > 1 || target.pool > MOST_CELLS) return 0.15;
  return target.aliveAt[0] > 1 && target.lines[0].perModel > 1 ? 0.02 : 0;
}

/**
 * By set of `free`, in which those that can't reach are missing; `fixed` attack too. The sets of
 * the first half give chances and those of the second give worths, so each set costs one product.
 * `caution` is from 0 to 1: how much to allow for sketches that fall short.
 */
export function* hopesOn(
  front: Front,
  fixed: Attack[],
  free: (Attack | undefined)[],
  caution: number,
): Task<number[]> {
  const worths = worthsByCell(front);
  const most = worths[worths.length - 1];
  const early = [{ set: 0, extra: 0, cells: [1] }];
  const late = [{ set: 0, extra: 0, cells: worths }];
  for (const attack of fixed) {
    const sketch = yield* sketchOf(front, attack);
    early[0].cells = chancesAfter(early[0].cells, sketch);
    early[0].extra += sketch.extra;
  }
  const reaching = free.flatMap((attack) => attack ?? []);
  const half = (reaching.length + 1) >> 1;
  for (let at = 0; at < reaching.length; at++) {
    const attack = reaching[at < half ? at : reaching.length - 1 - (at - half)];
    const sketch = yield* sketchOf(front, attack);
    const bit = 1 << free.indexOf(attack);
    const [sets, add] = at < half ? [early, chancesAfter] : [late, worthsBefore];
    for (const { set, extra, cells } of sets.slice())
      sets.push({ set: set | bit, extra: extra + sketch.extra, cells: add(cells, sketch) });
  }

  const doubt = caution * doubtOf(front, [...fixed, ...reaching]);
  const hopes = new Array<number>(1 << free.length).fill(0);
  for (let at = 0; at < early.length && most > 0; at++) {
    const first = early[at];
    for (let other = 0; other < late.length; other++) {
      const second = late[other];
      const set = first.set | second.set;
      const likely = dot(first.cells, second.cells);
      const isLone = fixed.length === 0 && (set & (set - 1)) === 0;
      const hope =
        likely +
        first.extra +
        second.extra +
        (isLone ? 0 : 2 * doubt * likely * (1 - likely / most));
      hopes[set] = hope < most ? hope : most;
    }
  }
  return hopes;
}
