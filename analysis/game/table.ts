// Reads a game as the attack that is on the table.
import { strongerPhase } from "../../engine";
import { mainProfile, whatIsLeft } from "../../models/army";
import type { Attack, Attacking } from "../../models/attack";
import {
  type Fielded,
  type Game,
  type GamePhase,
  type QuickUnit,
  type Setting,
  fieldUnit,
  ledgerOf,
  modifiersOf,
  newPair,
  otherSide,
  pairOf,
} from "../../models/game";
import type { Kind } from "../../models/profile";
import { type Orders, attackOf, attackerOf, facing } from "../attack";

/** One of the attackers, with what the engine gets for it. */
export interface Fighter extends Fielded {
  attacker: Attacking;
  phase: GamePhase;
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

export function isDestroyed({ unit, overlay }: Fielded): boolean {
  return whatIsLeft(unit, overlay).destroyed;
}

function ordersFor(game: Game, fielded: Fielded, targetId: string): Orders {
  const { side, id } = fielded;
  const pair = pairOf(game, fielded, targetId) ?? newPair();
  const modifiers = modifiersOf(game, { side, id, owner: "pair", targetId });
  return { ...pair, modifiers };
}

/** Shooting comes before melee, as in a turn; otherwise the order is the one given. */
export function fightOf(
  { game, ruleset }: Setting,
  team: readonly Fielded[],
  target: Fielded,
): Fight | null {
  const able = team.filter(attackerOf);
  const orders = able.map((each) => [each, ordersFor(game, each, target.id)] as const);
  const attack = attackOf({ ruleset }, orders, target);
  if (!attack) return null;
  const fighters = attack.attackers
    .map((attacker, at): Fighter => {
      const { side, id } = able[at];
      const phase =
        ledgerOf(game, side).turn.phases[id] ??
        strongerPhase(attack.situation, attacker, attack.defender);
      const situation = { ...attacker.situation, phase };
      return {
        ...facing(able[at], target, orders[at][1].facts),
        attacker: { ...attacker, situation },
        phase,
      };
    })
    .sort((a, b) => Number(a.phase === "melee") - Number(b.phase === "melee"));
  return {
    attack: { ...attack, attackers: fighters.map(({ attacker }) => attacker) },
    fighters,
    target,
  };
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
  const fight = target ? fightOf(setting, team, target) : null;
  const inHand = fight?.fighters.find(({ id }) => id === inHandId);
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

/** A unit whose weapons are all of the kind in play has nothing to switch to. */
export function hasOtherPhase({ attacker, phase }: Fighter): boolean {
  const kindInPlay = { shooting: "ranged", melee: "melee", all: null }[phase];
  return attacker.weapons.some(({ kind }) => kind !== kindInPlay);
}
