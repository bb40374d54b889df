// Which of a unit's weapons are still free to attack this turn, and which go at one target.
import { setsOf } from "../../models/army/carried";
import { sum } from "../../models/army/unit";
import {
  type Fielded,
  type Game,
  type GamePhase,
  type Setting,
  fieldUnit,
  isDestroyed,
  ledgerOf,
  modifiersOf,
  newPair,
  otherSide,
  pairOf,
} from "../../models/game";
import type { Phase } from "../../models/simulation";
import type { Weapon } from "../../models/weapon";
import { type Orders, attackerOf } from "../attack";

/** A weapon row, or an either/or set, which goes as one. */
export interface Battery {
  weapons: Weapon[];
  /** Of its most numerous weapon: how many there are, have attacked, and are kept for other targets. */
  count: number;
  used: number;
  reserved: number;
  /** How many attack this target. */
  firing: number;
}

export const KIND_IN = { shooting: "ranged", melee: "melee" } as const;

function inPhase(fielded: Fielded, phase: Phase): Weapon[] {
  const weapons = attackerOf(fielded)?.weapons.filter(({ enabled }) => enabled) ?? [];
  return phase === "shooting" || phase === "melee"
    ? weapons.filter(({ kind }) => kind === KIND_IN[phase])
    : weapons;
}

export function isArmedFor(fielded: Fielded, phase: GamePhase): boolean {
  return inPhase(fielded, phase).length > 0;
}

/** Without `targetId`, nothing is reserved and all that has not attacked is firing. */
export function batteriesOf(
  setting: Setting,
  fielded: Fielded,
  phase: Phase,
  targetId?: string,
): Battery[] {
  const { used, pairs } = ledgerOf(setting.game, fielded.side).turn;
  const own = targetId === undefined ? null : pairs[fielded.id]?.[targetId]?.firing;
  const stands = (id: string): boolean => {
    const other = fieldUnit(setting, otherSide(fielded.side), id);
    return !!other && !isDestroyed(other);
  };
  const elsewhere = Object.entries(targetId === undefined ? {} : (pairs[fielded.id] ?? {})).flatMap(
    ([id, { firing }]) => (firing && id !== targetId && stands(id) ? [firing] : []),
  );
  const weapons = inPhase(fielded, phase);
  const { models = 0 } = attackerOf(fielded) ?? {};
  return setsOf(weapons).map((places) => {
    const set = places.map((at) => weapons[at]);
    const most = (byId: Record<string, number>): number =>
      Math.max(...set.map(({ id }) => byId[id] ?? 0));
    const count = Math.max(...set.map((weapon) => weapon.count ?? models));
    const spent = Math.min(count, most(used));
    const reserved = Math.min(count - spent, sum(elsewhere.map(most)));
    const free = count - spent - reserved;
    const firing = own && set.some(({ id }) => id in own) ? Math.min(free, most(own)) : free;
    return { weapons: set, count, used: spent, reserved, firing };
  });
}

/** By weapon id, as `amount` gives it for each battery. */
export function byWeapon(
  batteries: readonly Battery[],
  amount: (battery: Battery) => number,
): Record<string, number> {
  return Object.fromEntries(
    batteries.flatMap((battery) =>
      battery.weapons.map(({ id, count }) => [id, Math.min(count ?? Infinity, amount(battery))]),
    ),
  );
}

/** Whether it has weapons for the phase, and all have attacked. */
export function isSpent(batteries: readonly Battery[]): boolean {
  return batteries.length > 0 && batteries.every(({ count, used }) => used === count);
}

export function hasAttacked(setting: Setting, fielded: Fielded): boolean {
  return isSpent(batteriesOf(setting, fielded, phaseFor(setting.game, fielded)));
}

/** The game's phase, unless it has no weapon for it. */
export function phaseFor({ phase }: Game, fielded: Fielded): GamePhase {
  const other = phase === "shooting" ? "melee" : "shooting";
  return isArmedFor(fielded, phase) || !isArmedFor(fielded, other) ? phase : other;
}

/** What it is told against one target. One that has attacked is shown as if it had not. */
export function ordersFor(
  setting: Setting,
  fielded: Fielded,
  targetId: string,
  phase: Phase,
  batteries: readonly Battery[],
): Orders {
  const { side, id } = fielded;
  const { facts, rerollWeaponId, cpAttackReroll } =
    pairOf(setting.game, fielded, targetId) ?? newPair();
  const modifiers = modifiersOf(setting.game, { side, id, owner: "pair", targetId });
  const orders = { phase, modifiers, facts, rerollWeaponId, cpAttackReroll };
  if (isSpent(batteries) || batteries.every(({ count, firing }) => firing === count)) return orders;
  const firstAt = ledgerOf(setting.game, side).turn.firstAt[id];
  const isRepeat = batteries.some(
    ({ used, reserved }) => used > 0 || (reserved > 0 && firstAt !== targetId),
  );
  return { ...orders, counts: byWeapon(batteries, ({ firing }) => firing), isRepeat };
}

export function freeIn({ count, used, reserved }: Battery): number {
  return count - used - reserved;
}
