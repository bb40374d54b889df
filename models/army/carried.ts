// Weapons fall with their carriers.
import { nameKey } from "../names";
import { type Weapon, WEAPON_KINDS } from "../weapon";
import { type Overlay, sum } from "./unit";

/** With `count` dealt evenly among `models`, the most that `left` of them hold. */
function couldCarry(count: number, models: number, left: number): number {
  return Math.floor(count / models) * left + Math.min(count % models, left);
}

/** The weapons' positions, with those of one either/or set together. */
export function setsOf(weapons: readonly Weapon[]): number[][] {
  const sets = new Map<string | number, number[]>();
  weapons.forEach(({ choice, kind }, at) => {
    const key = choice === null ? at : `${kind} ${nameKey(choice)}`;
    sets.set(key, [...(sets.get(key) ?? []), at]);
  });
  return [...sets.values()];
}

function cut(weapons: readonly Weapon[], counts: number[], models: number, left: number): number[] {
  if (left === models) return counts;
  const kept = counts.map((count) => couldCarry(count, models, left));
  const sets = setsOf(weapons).map((members) => {
    const count = Math.max(...members.map((at) => counts[at]));
    const { kind } = weapons[members[0]];
    return { members, kind, count, kept: couldCarry(count, models, left) };
  });
  for (const kind of WEAPON_KINDS) {
    const others = sets.filter((set) => set.kind === kind && set.count < models);
    const room = couldCarry(sum(others.map((set) => set.count)), models, left);
    for (let excess = sum(others.map((set) => set.kept)) - room; excess > 0; excess--) {
      // On a tie the rarer weapon stays, as a player would keep it.
      const commonest = others.reduce((most, set) =>
        (set.kept - most.kept || set.count - most.count) >= 0 ? set : most,
      );
      commonest.kept--;
    }
  }
  for (const set of sets) for (const at of set.members) kept[at] = Math.min(kept[at], set.kept);
  return kept;
}

/** How many of each weapon `left` of the `all` models that share them carry. */
export function countsLeft(
  weapons: readonly Weapon[],
  [all, left]: [number, number],
  { corrections }: Overlay,
): number[] {
  const full = weapons.map(({ count }) => count ?? all);
  if (left === 0) return full.map(() => 0);
  const made = weapons.map(({ id }) => corrections?.[id]);
  // Later casualties are taken from the counts as corrected.
  const stages = made
    .flatMap((correction) => correction?.models ?? [])
    .filter((stage) => stage >= left && stage <= all)
    .sort((a, b) => b - a);
  let counts = full;
  let models = all;
  for (const stage of stages) {
    counts = cut(weapons, counts, models, stage).map((count, at) =>
      made[at]?.models === stage ? made[at].count : count,
    );
    models = stage;
  }
  return cut(weapons, counts, models, left);
}
