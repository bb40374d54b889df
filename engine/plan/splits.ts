// Options in which an attacker fires at several targets.
import { attacksIn } from "../setup/arm";
import { areAlternatives } from "../setup/choices";
import type { Task, WeaponInput } from "../types";
import { type Choice, type Share, SPLIT_COST, consider, gainOf } from "./choice";
import { workOn } from "./front";

/** The weapon ids that must fire at one target: each row, or either/or set, that can attack. */
function batteriesOf({ fronts, place }: Choice): string[][] {
  const batteries: WeaponInput[][] = [];
  const seen = new Set<string>();
  for (const { whole } of fronts) {
    const matchup = whole[place]?.matchup;
    if (!matchup) continue;
    const { scene, phase } = matchup;
    // Each part would pick its own phase, and the unit would then attack in both.
    if (scene.situation.phase === "stronger") return [];
    for (const weapon of scene.attacker.weapons) {
      if (seen.has(weapon.id) || !attacksIn(weapon, phase, scene)) continue;
      seen.add(weapon.id);
      const rivals = batteries.find(([first]) => areAlternatives(first, weapon));
      if (rivals) rivals.push(weapon);
      else batteries.push([weapon]);
    }
  }
  return batteries.map((weapons) => weapons.map(({ id }) => id));
}

/** Moves batteries from the first share to another front: each alone, then the best few together. */
function* splitOnce(
  choice: Choice,
  batteries: string[][],
  wholeGains: Map<number, number>,
  workLimit: number,
): Task<void> {
  const [first, ...others] = choice.shares;
  const own = batteries.filter(([id]) => first.weaponIds?.includes(id) ?? true);
  if (own.length < 2) return;
  const keeping = (moved: string[][]): Share => ({
    at: first.at,
    weaponIds: own.filter((each) => !moved.includes(each)).flat(),
  });
  const now = yield* gainOf(choice, first, true);
  const losses: number[] = [];
  for (const [at, wholeGain] of wholeGains) {
    const there = others.find((share) => share.at === at);
    // A part adds no more than the whole attacker would.
    const most = wholeGain - (there ? 0 : SPLIT_COST);
    if (at === first.at || most < 0) continue;
    const moving = (moved: string[][]): Share[] => [
      keeping(moved),
      ...others.filter((share) => share !== there),
      { at, weaponIds: [...(there?.weaponIds ?? []), ...moved.flat()] },
    ];
    const tried: { battery: string[]; gain: number }[] = [];
    for (const [index, battery] of own.entries()) {
      if (workOn(choice.fronts) > workLimit) return;
      losses[index] ??= now - (yield* gainOf(choice, keeping([battery]), true));
      if (losses[index] <= most)
        tried.push({ battery, gain: yield* consider(choice, moving([battery])) });
    }
    const ranked = tried.sort((a, b) => b.gain - a.gain).map(({ battery }) => battery);
    for (let count = 2; count <= ranked.length && count < own.length; count++) {
      if (workOn(choice.fronts) > workLimit) return;
      yield* consider(choice, moving(ranked.slice(0, count)));
    }
    yield 0;
  }
}

/** `wholeGains` are by front: what all of its weapons would add there. */
export function* considerSplits(
  choice: Choice,
  wholeGains: Map<number, number>,
  workLimit: number,
): Task<void> {
  if (choice.shares.length === 0 || workOn(choice.fronts) > workLimit) return;
  const batteries = batteriesOf(choice);
  for (let before: Share[] = []; before !== choice.shares;) {
    before = choice.shares;
    yield* splitOnce(choice, batteries, wholeGains, workLimit);
  }
  // Stratagems and mortal wounds go with the first share, so each is tried there.
  const { shares } = choice;
  for (const share of shares.slice(1))
    yield* consider(choice, [share, ...shares.filter((other) => other !== share)]);
}

/** Others' moves can leave one share of a wide split not worth its cost. */
export function* considerJoins(choice: Choice, held: Share[]): Task<void> {
  for (const gone of held.length > 2 ? held : []) {
    const kept = held.filter((share) => share !== gone);
    for (const { at, weaponIds } of kept) {
      const joined = { at, weaponIds: [...(weaponIds ?? []), ...(gone.weaponIds ?? [])] };
      yield* consider(
        choice,
        kept.map((share) => (share.at === at ? joined : share)),
      );
    }
  }
}
