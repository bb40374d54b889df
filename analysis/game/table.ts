// Reads a game as the attack that is on the table.
import { strongerPhase } from "../../engine";
import { mainProfile } from "../../models/army";
import type { Attack, Attacking } from "../../models/attack";
import {
  type Fielded,
  type Player,
  type QuickUnit,
  type Setting,
  fieldUnit,
  ledgerOf,
  otherSide,
} from "../../models/game";
import { keeper, serialOf } from "../../models/game/kept";
import { memoized } from "../../models/memo";
import type { Kind } from "../../models/profile";
import type { Phase } from "../../models/simulation";
import { type Orders, attackOf, attackerOf, facing } from "../attack";
import { type Battery, batteriesOf, isSpent, ordersFor, phaseFor } from "./firing";

/** One of the attackers, with what the engine gets for it. */
export interface Fighter extends Fielded {
  attacker: Attacking;
  /** "all" is both at once. */
  phase: Phase;
  batteries: Battery[];
  hasAttacked: boolean;
}

export interface Fight {
  attack: Attack;
  /** In the order of `attack.attackers`. */
  fighters: Fighter[];
  target: Fielded;
}

export interface Table extends Setting {
  /** As picked. After a swap a unit can lack its role. */
  attacker?: Fielded;
  target?: Fielded;
  /** All who attack the target, `attacker` among them. */
  team: Fielded[];
  /** Null until a living attacker faces a living target. */
  fight: (Fight & { inHand: Fighter }) | null;
}

/** A table with a card. */
export type LiveTable = Table & { fight: NonNullable<Table["fight"]> };

export function isLive(table: Table): table is LiveTable {
  return table.fight !== null;
}

const keptAttack = keeper<Attack | null>(500);

/** The same object for the same attack, so that what is known about it can be kept with it. */
export function attackIn(
  { ruleset }: Setting,
  team: readonly (readonly [Fielded, Orders])[],
  target: Fielded,
): Attack | null {
  const key = [ruleset, serialOf(target), team.map(([each, orders]) => [serialOf(each), orders])];
  return keptAttack(key, () => attackOf({ ruleset }, team, target));
}

const strongerPhaseIn = memoized(({ situation, attackers, defender }: Attack) =>
  strongerPhase(situation, attackers[0], defender),
);

/** `phases` are of those that are not in the game's. Shooting comes before melee, as in a turn. */
export function fightOf(
  setting: Setting,
  team: readonly Fielded[],
  target: Fielded,
  phases: Player["picks"]["phases"] = {},
): Fight | null {
  const { game } = setting;
  const settled = (fielded: Fielded): Phase => {
    const phase = phases[fielded.id] ?? phaseFor(game, fielded);
    const alone =
      phase === "stronger" &&
      attackIn(setting, [[fielded, ordersFor(setting, fielded, target.id, phase, [])]], target);
    return alone ? strongerPhaseIn(alone) : phase;
  };
  const lineUp = team
    .filter(attackerOf)
    .map((fielded) => {
      const phase = settled(fielded);
      const batteries = batteriesOf(setting, fielded, phase, target.id);
      return {
        fielded,
        phase,
        batteries,
        orders: ordersFor(setting, fielded, target.id, phase, batteries),
      };
    })
    .sort((a, b) => Number(a.phase === "melee") - Number(b.phase === "melee"));
  const attack = attackIn(
    setting,
    lineUp.map(({ fielded, orders }) => [fielded, orders]),
    target,
  );
  if (!attack) return null;
  const fighters = lineUp.map(({ fielded, phase, batteries, orders }, at) => ({
    ...facing(fielded, target, orders.facts),
    attacker: attack.attackers[at],
    phase,
    batteries,
    hasAttacked: isSpent(batteries),
  }));
  return { attack, fighters, target };
}

export function tableOf({ game, library, ruleset }: Setting): Table {
  const setting = { game, library, ruleset };
  const side = game.attacking;
  const { picks } = game.players[side];
  const target = fieldUnit(setting, otherSide(side), picks.target);
  const picked = picks.attackers.map((id) => fieldUnit(setting, side, id));
  // Attaching a leader can make one unit of two picks.
  const team = [...new Map(picked.flatMap((each) => (each ? [[each.id, each]] : []))).values()];
  const inHandId = picked[picks.attackers.findIndex((id) => id === picks.inHand)]?.id;
  const fight = target ? fightOf(setting, team, target, picks.phases) : null;
  // A destroyed unit in hand must not hide the others.
  const inHand = fight?.fighters.find(({ id }) => id === inHandId) ?? fight?.fighters[0];
  if (!fight || !inHand) {
    const attacker = team.find(({ id }) => id === inHandId);
    return { ...setting, attacker, target, team, fight: null };
  }
  return { ...setting, attacker: inHand, target, team, fight: { ...fight, inHand } };
}

/** Whether turning the pair round leaves anything to play with. */
export function canSwap({ game, attacker, target }: Table): boolean {
  if (game.twoSided || game.attacking === "theirs") return true;
  return Boolean(
    (attacker && mainProfile(attacker.unit, "defender")) ||
    (target && mainProfile(target.unit, "attacker")),
  );
}

export function pickedAs({ attacker, target }: Table, kind: Kind): Fielded | undefined {
  return kind === "attacker" ? attacker : target;
}

export function quickUnitOf({ game }: Setting, { side, id }: Fielded): QuickUnit | undefined {
  return ledgerOf(game, side).quick.find((unit) => unit.id === id);
}
