// An export prints a leader's gifts on its whole unit. Here they go back to the leader's abilities,
// so that each counts once and ends with the leader.
import type { Ability } from "../../models/ability";
import { nameKey } from "../../models/names";
import type { Kind } from "../../models/profile";
import type { WeaponDraft } from "../../models/weapon";
import { isBonus, isPrintOf } from "./inStats";
import { type Line, type Printing, defencePrintings, weaponPrintings } from "./printings";
import { STEALTH } from "./readings";
import type { Edition } from "./types";
import type { ReadUnit } from "./unit";
import type { Remark } from "./wording";

type Member = ReadUnit & { datasheet: string; remark: Remark };

/** The weapons or the stat lines of a unit, on which a gift may be printed. */
interface Bearers<T> {
  role: "attacker" | "defender";
  printings: (ability: Ability) => Printing<T>[];
  of: (unit: ReadUnit, ability: Ability) => T[];
  /** Equal for the same thing in another unit of the same datasheet. */
  keyOf: (item: T) => string;
}

const WEAPONS: Bearers<WeaponDraft> = {
  role: "attacker",
  printings: weaponPrintings,
  of: ({ attacker }, { kind }) =>
    attacker?.weapons.filter((each) => !kind || each.kind === kind) ?? [],
  keyOf: ({ name, kind }) => `${kind} ${nameKey(name)}`,
};

const LINES: Bearers<Line> = {
  role: "defender",
  printings: defencePrintings,
  of: ({ defender }) => (defender ? [defender, ...defender.groups] : []),
  keyOf: (line) => ("groups" in line ? "" : nameKey(line.name)),
};

/** An aura is printed on nobody, and a core rule or a keyword is the leader's own. */
function lastingGifts({ gifts, ...leader }: Member, role: Kind): Ability[] {
  const isGift = ({ name, text, effects, enabled, weapons, when }: Ability): boolean =>
    enabled &&
    !!text &&
    weapons.length === 0 &&
    (!effects.stealth || when === "leading" || Object.keys(effects).length > 1) &&
    !gifts.some((rule) => rule.name === name);
  return leader[role]?.abilities.filter(isGift) ?? [];
}

/** Takes out what the file prints as a rule: Stealth, or a keyword or save with a condition. */
function takeOutRules(role: Kind, gift: Ability, [squad]: Member[], others: Member[]): boolean {
  const profile = squad[role];
  const twins = others.filter(({ datasheet }) => datasheet === squad.datasheet);
  const isPrint = (each: Ability): boolean =>
    (!each.text || STEALTH.test(each.name)) && isPrintOf(gift, each);
  if (
    !profile?.abilities.some(isPrint) ||
    twins.some((twin) => twin[role]?.abilities.some(isPrint))
  )
    return false;
  profile.abilities = profile.abilities.filter((each) => !isPrint(each));
  return true;
}

/** `unit` starts with the squad. `others` lack the gift, so they show what a datasheet has by itself. */
function takeOut<T extends object>(
  bearers: Bearers<T>,
  gift: Ability,
  unit: Member[],
  others: Member[],
): boolean {
  const squads = bearers.of(unit[0], gift);
  // An export prints a gift on all that it reaches, so what only some have is their own.
  const printed = bearers
    .printings(gift)
    .filter(({ shows }) => squads.length > 0 && squads.every(shows));
  for (const member of unit) {
    const twins = others
      .filter(({ datasheet }) => datasheet === member.datasheet)
      .flatMap((other) => bearers.of(other, gift));
    for (const item of bearers.of(member, gift)) {
      const twin = twins.find((other) => bearers.keyOf(other) === bearers.keyOf(item));
      for (const { shows, without } of printed)
        if (shows(item)) Object.assign(item, without(item, twin));
    }
  }
  return printed.length > 0;
}

function returnTo<T extends object>(bearers: Bearers<T>, unit: Member[], army: Member[][]): void {
  const { role } = bearers;
  const [squad, ...leaders] = unit;
  const returned = new Set<string>();
  for (const leader of leaders) {
    for (const gift of lastingGifts(leader, role)) {
      const hasIt = (each: Member): boolean =>
        !!each[role]?.abilities.some(({ name }) => name === gift.name);
      if (hasIt(squad)) continue;
      const others = army.filter((other) => !other.some(hasIt)).flat();
      // Two leaders with one gift print it once.
      const key = JSON.stringify([gift.name, gift.effects, gift.kind, gift.against]);
      if (returned.has(key)) continue;
      returned.add(key);
      const printed = [
        takeOut(bearers, gift, unit, others),
        takeOutRules(role, gift, unit, others),
      ];
      if (!printed.includes(true)) continue;
      squad.remark(`What ${gift.name} gives is counted as its leader’s, and not in its own stats.`);
    }
  }
}

/** A leader without a squad has the bonuses that it gives "this unit" printed on itself. */
function returnToItself<T extends object>(bearers: Bearers<T>, leader: Member): void {
  for (const gift of lastingGifts(leader, bearers.role).filter(({ when }) => when === null)) {
    const bonuses = Object.entries(gift.effects).filter(([key]) => isBonus(key));
    takeOut(bearers, { ...gift, effects: Object.fromEntries(bonuses) }, [leader], []);
  }
}

/** Each of `units` is a squad, then its leaders. Their drafts are changed in place. */
export function returnGifts(units: Member[][], edition: Edition): void {
  for (const unit of units) {
    returnTo(WEAPONS, unit, units);
    returnTo(LINES, unit, units);
  }
  for (const [first] of units.filter(
    (unit) => edition === 11 && unit.length === 1 && unit[0].canLead,
  )) {
    returnToItself(WEAPONS, first);
    returnToItself(LINES, first);
  }
}
