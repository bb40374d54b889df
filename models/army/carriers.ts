// Keeps weapons on their stat lines when a defender's lines change.
import { nameKey } from "../names";
import type { AttackerDraft, DefenderDraft, Group } from "../profile";

type Line = DefenderDraft | Group;

export const linesIn = (defender: DefenderDraft): Line[] => [defender, ...defender.groups];

const hasSameStats = (a: Line, b: Line): boolean =>
  (["toughness", "save", "invuln", "woundsPerModel", "fnp"] as const).every(
    (key) => a[key] === b[key],
  );

/** The number that each stat line of `before` has in `after`, or null if it is gone. */
export function lineNumbers(before: DefenderDraft, after: DefenderDraft): (number | null)[] {
  const [olds, nexts] = [before, after].map(linesIn);
  const isAsLong = olds.length === nexts.length;
  const isNamesake = (old: number, next: number): boolean =>
    old > 0 && next > 0 && nameKey(olds[old].name) === nameKey(nexts[next].name);
  const isAlike = (old: number, next: number): boolean => hasSameStats(olds[old], nexts[next]);
  // Lines have no ids, so the surest signs come first.
  const signs: (typeof isAlike)[] = [
    (old, next) => isNamesake(old, next) && isAlike(old, next),
    isNamesake,
    (old, next) => isAsLong && isAlike(old, next),
    (old, next) => old === 0 && next === 0,
    isAlike,
    (old, next) => isAsLong && old === next,
  ];
  const numbers = olds.map((): number | null => null);
  for (const sign of signs) {
    olds.forEach((_, old) => {
      const found = nexts.findIndex((_, next) => !numbers.includes(next) && sign(old, next));
      if (found >= 0) numbers[old] ??= found;
    });
  }
  return numbers;
}

/** With its weapons' lines as `after` numbers them. It is the same object if none differs. */
export function renumbered<A extends AttackerDraft>(
  attacker: A,
  before: DefenderDraft,
  after: DefenderDraft,
): A {
  const numbers = lineNumbers(before, after);
  const weapons = attacker.weapons.map((weapon) => {
    if (weapon.line === null) return weapon;
    const number = numbers[weapon.line] ?? null;
    const line = after.groups.length > 0 ? number : null;
    // Without a count, the weapon of a line that is gone would pass to every model.
    const count =
      weapon.count ?? (number === null ? (linesIn(before)[weapon.line]?.models ?? null) : null);
    return line === weapon.line ? weapon : { ...weapon, line, count };
  });
  return weapons.every((each, at) => each === attacker.weapons[at])
    ? attacker
    : { ...attacker, weapons };
}

/** The names of the stat lines that a weapon can be given to. With one line there are none. */
export function carriersIn(defender?: DefenderDraft): string[] {
  return defender?.groups.length ? linesIn(defender).map(({ name }) => name) : [];
}
