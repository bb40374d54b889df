// Leaves out of a clause what the list builder has already printed on those whom it reaches.
import { type Ability, plainAbility } from "../../models/ability";
import { keywordsIn, isNegated } from "../../models/keywordTest";
import { nameKey } from "../../models/names";
import type { Effects } from "../../models/rules";
import type { WeaponDraft } from "../../models/weapon";
import type { Clause } from "./abilities/reading";
import { type Line, type Printing, defencePrintings, weaponPrintings } from "./printings";

export interface Printed {
  weapons: WeaponDraft[];
  lines: Line[];
  /** Those that stand for a printed keyword or save with a condition. */
  abilities: Ability[];
  /** Whether its stats hold a better characteristic, which can't be seen in them. */
  hasBonus: boolean;
}

/** Equal for tests that say the same. */
export const testKey = (test: string | null): string =>
  test === null ? "" : [isNegated(test), ...keywordsIn(test).map(nameKey).sort()].join();

export function isBonus(key: string): boolean {
  return /^(?:attacks|strength|ap|damage|skill|toughness|save)Mod$/.test(key);
}

/** Whether `printed` says nothing that `rule` does not. */
export function isPrintOf(
  rule: Pick<Ability, "effects" | "kind" | "against">,
  printed: Ability,
): boolean {
  const entries = Object.entries(printed.effects);
  return (
    entries.length > 0 &&
    entries.every(([key, value]) => rule.effects[key as keyof Effects] === value) &&
    (rule.kind === null || rule.kind === printed.kind) &&
    testKey(rule.against) === testKey(printed.against)
  );
}

function isOnAll<T>(items: T[], printings: Printing<T>[]): boolean {
  return items.length > 0 && printings.some(({ shows }) => items.every(shows));
}

function isPrinted(clause: Clause, effects: Effects, printed: Printed): boolean {
  const { role, kind, against, when, grants } = clause;
  const [key] = Object.keys(effects);
  if (isBonus(key) && (!printed.hasBonus || !clause.enabled || when !== null)) return false;
  const ability = { ...plainAbility("", effects), kind, against, when };
  const prints = printed.abilities.filter((each) => when === null && isPrintOf(ability, each));
  if (role === "defender")
    return (
      prints.some((each) => each.kind === kind) || isOnAll(printed.lines, defencePrintings(ability))
    );
  const weapons = printed.weapons.filter(
    (each) =>
      (!kind || each.kind === kind) &&
      (clause.weapons.length === 0 || clause.weapons.includes(each.name)),
  );
  const shows = ({ name, rules }: WeaponDraft): boolean =>
    prints.some((each) => each.weapons.includes(name)) ||
    (grants === "anti" &&
      rules.anti.some(
        ({ keyword, threshold }) =>
          testKey(keyword) === testKey(against) && threshold <= (effects.criticalWoundOn ?? 0),
      ));
  return isOnAll(weapons, [...weaponPrintings(ability), { shows, without: () => ({}) }]);
}

/** Nothing, if the stats say it all. */
export function beyondStats(clause: Clause, printed: Printed): Clause[] {
  if (Object.keys(clause.effects).length === 0) return [clause];
  const left = Object.entries(clause.effects).filter(
    ([key, value]) => !isPrinted(clause, { [key]: value }, printed),
  );
  return left.length > 0 ? [{ ...clause, effects: Object.fromEntries(left) }] : [];
}
