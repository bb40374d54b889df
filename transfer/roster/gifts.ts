// An export prints a leader's gifts on its whole unit. Here they go back to the leader's abilities,
// so that each counts once and ends with the leader.
import type { Ability } from "../../models/ability";
import { nameKey } from "../../models/names";
import type { WeaponDraft } from "../../models/weapon";
import { type Line, type Printing, defencePrintings, weaponPrintings } from "./printings";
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

const WHOLE_UNIT = /\b(?:this|that|\S+['’]s) unit\b/i;
const AT_TIMES = /\b(?:once|twice|until|if|when|each time|select|within|instead|phase|can)\b/i;

/** The reader leaves a lasting gift off if the stats may hold it already. */
function isLasting({ enabled, text, weapons }: Ability): boolean {
  return weapons.length === 0 && (enabled || (WHOLE_UNIT.test(text) && !AT_TIMES.test(text)));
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
    for (const gift of leader[role]?.abilities.filter(isLasting) ?? []) {
      const hasIt = (each: Member): boolean =>
        !!each[role]?.abilities.some(({ name }) => name === gift.name);
      if (hasIt(squad)) continue;
      const others = army.filter((other) => !other.some(hasIt)).flat();
      if (!returned.has(gift.name) && !takeOut(bearers, gift, unit, others)) continue;
      returned.add(gift.name);
      gift.enabled = true;
      squad.remark(`What ${gift.name} gives is counted as its leader’s, and not in its own stats.`);
    }
  }
}

/** Each of `units` is a squad, then its leaders. Their drafts are changed in place. */
export function returnGifts(units: Member[][]): void {
  for (const unit of units) {
    returnTo(WEAPONS, unit, units);
    returnTo(LINES, unit, units);
  }
}
