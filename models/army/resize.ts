// A unit at another size or cost.
import { RANGES } from "../limits";
import { type Attacker, type Defender, modelCount } from "../profile";
import type { Weapon } from "../weapon";
import { countsLeft } from "./carried";
import { lineNumbers, linesIn, renumbered } from "./carriers";
import { sum } from "./unit";

/** New models take the weapons that most have. Where no such weapon leaves them short, all grow alike. */
function grownCounts(weapons: Weapon[], before: number, models: number): number[] {
  const isStandard = (count: number): boolean => count > before / 2 && count < before;
  return weapons.map(({ count: stated, kind }) => {
    const count = stated ?? before;
    if (isStandard(count)) return count + models - before;
    const hasStandard = weapons.some(
      (each) => each.kind === kind && isStandard(each.count ?? before),
    );
    const isSpecial = count < before && (count === 1 || hasStandard);
    return isSpecial ? count : Math.floor((count * models) / before);
  });
}

type Sizes = [before: number, after: number];

function countsAt(weapons: Weapon[], [before, after]: Sizes): number[] {
  return after < before
    ? countsLeft(weapons, [before, after], {})
    : grownCounts(weapons, before, after);
}

/** A weapon's count follows its stat line, or else the unit. Fewer models keep the rarer weapons. */
function resized(attacker: Attacker, models: number, lines: Sizes[]): Attacker {
  const { min, max } = RANGES.weaponCount;
  const whole: Sizes = [attacker.models, models];
  const sizesOf = ({ line }: Weapon): Sizes => lines[line ?? -1] ?? whole;
  const weapons = attacker.weapons.map((weapon) => {
    const sizes = sizesOf(weapon);
    if (weapon.count === null || sizes[0] === sizes[1]) return weapon;
    const fellows = attacker.weapons.filter((each) => sizesOf(each) === sizes);
    const count = countsAt(fellows, sizes)[fellows.indexOf(weapon)];
    return { ...weapon, count: Math.min(max, Math.max(min, count)) };
  });
  const isSame =
    models === attacker.models && weapons.every((each, at) => each === attacker.weapons[at]);
  return isSame ? attacker : { ...attacker, models, weapons };
}

/** Its weapon counts follow, each within its stat line of `defender`. */
export function withModels(attacker: Attacker, models: number, defender?: Defender): Attacker {
  if (models === attacker.models) return attacker;
  if (!defender?.groups.length || models <= defender.groups.length)
    return resized(attacker, models, []);
  return afterDefence(attacker, models, defender, defenderWithModels(defender, models));
}

/** Once its defender has changed. A removed stat line's weapons go off, unless the unit is no smaller. */
export function afterDefence(
  attacker: Attacker,
  models: number,
  before: Defender,
  after: Defender,
): Attacker {
  const numbers = lineNumbers(before, after);
  const lines = linesIn(before).map((line, at): Sizes => [
    line.models,
    (linesIn(after)[numbers[at] ?? -1] ?? line).models,
  ]);
  const next = resized(attacker, models, lines);
  const isLost = ({ line }: Weapon): boolean =>
    models < attacker.models && numbers[line ?? -1] === null;
  const weapons = next.weapons.map((each) => (isLost(each) ? { ...each, enabled: false } : each));
  return renumbered(next.weapons.some(isLost) ? { ...next, weapons } : next, before, after);
}

/** Models come and go in its largest stat line. Throws if a line would be left with none. */
export function defenderWithModels(defender: Defender, models: number): Defender {
  const counts = [defender, ...defender.groups].map((line) => line.models);
  if (models < counts.length) {
    throw new Error(`its defence has ${counts.length} stat lines, so remove one there first`);
  }
  const step = Math.sign(models - modelCount(defender));
  while (sum(counts) !== models) counts[counts.indexOf(Math.max(...counts))] += step;
  const groups = defender.groups.map((group, at) => ({
    ...group,
    models: counts[at + 1],
    points:
      group.points &&
      Math.min(RANGES.points.max, Math.floor((group.points * counts[at + 1]) / group.models)),
  }));
  return { ...defender, models: counts[0], groups };
}

/** Its further stat lines' points are cut to fit within the unit's. */
export function defenderWithPoints(defender: Defender, points: number | null): Defender {
  const parts = sum(defender.groups.map((group) => group.points ?? 0));
  if (points === null || parts <= points) return { ...defender, points };
  const share = points / Math.max(parts, defender.points ?? 0);
  const groups = defender.groups.map((group) => ({
    ...group,
    points: group.points && Math.floor(group.points * share),
  }));
  return { ...defender, points, groups };
}
