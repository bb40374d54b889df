// A unit at another size or cost.
import { RANGES } from "../limits";
import { type Attacker, type Defender, modelCount } from "../profile";
import { countsLeft } from "./carried";
import { sum } from "./unit";

/** New models take the weapons that most have. Where no such weapon leaves them short, all grow alike. */
function grownCounts({ weapons, models: before }: Attacker, models: number): number[] {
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

/** Its weapon counts follow. A smaller unit keeps its rarer weapons, as it does with casualties. */
export function withModels(attacker: Attacker, models: number): Attacker {
  if (models === attacker.models) return attacker;
  const counts =
    models < attacker.models ? countsLeft(attacker, models, {}) : grownCounts(attacker, models);
  const { min, max } = RANGES.weaponCount;
  const weapons = attacker.weapons.map((weapon, at) =>
    weapon.count === null ? weapon : { ...weapon, count: Math.min(max, Math.max(min, counts[at])) },
  );
  return { ...attacker, models, weapons };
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
