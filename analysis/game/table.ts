// Reads a game as the attack that is on the table.
import { finish, strongerPhase } from "../../engine";
import { mainProfile, resolveAttacker, resolveDefender, whatIsLeft } from "../../models/army";
import type { Against, Attack, Attacking } from "../../models/attack";
import {
  type Fielded,
  type Game,
  type GamePhase,
  type QuickUnit,
  fieldUnit,
  ledgerOf,
  modifiersOf,
  otherSide,
  pairOf,
} from "../../models/game";
import { situationFrom } from "../../models/modifiers";
import type { Attacker, Kind, Library } from "../../models/profile";
import type { Ruleset, Situation } from "../../models/simulation";
import { withSpentRerolls, withUsableRerolls } from "../../state/rerolls";

interface Setting {
  game: Game;
  library: Library;
  ruleset: Ruleset;
}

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

// A picker pairs one attacker with every target.
const resolved = new WeakMap<Fielded, Attacker | null>();

function attackerOf(fielded: Fielded): Attacker | null {
  if (!resolved.has(fielded)) resolved.set(fielded, resolveAttacker(fielded.unit, fielded.overlay));
  return resolved.get(fielded) ?? null;
}

function fighterOf(game: Game, fielded: Fielded, targetId: string, against: Against): Fighter[] {
  const profile = attackerOf(fielded);
  if (!profile) return [];
  const { side, id } = fielded;
  const pair = pairOf(game, fielded, targetId);
  const situation: Situation = situationFrom([
    ...modifiersOf(game, { side, id, owner: "attacker" }),
    ...modifiersOf(game, { side, id, owner: "pair", targetId }),
  ]);
  const attacker = { ...profile, situation };
  const phase =
    ledgerOf(game, side).turn.phases[id] ??
    strongerPhase(against.situation, attacker, against.defender);
  situation.phase = phase;
  situation.cpAttackReroll = pair?.cpAttackReroll ?? null;
  situation.rerollWeaponId = pair?.rerollWeaponId ?? null;
  return [{ ...fielded, attacker, phase }];
}

/** Shooting comes before melee, as in a turn; otherwise the order is the one given. */
export function fightOf(
  { game, ruleset }: Setting,
  team: readonly Fielded[],
  target: Fielded,
): Fight | null {
  const { side, id, unit, overlay } = target;
  const standing = resolveDefender(unit, overlay);
  if (!standing || isDestroyed(target)) return null;
  const { defender, woundsLost } = standing;
  const situation: Situation = {
    ...situationFrom(modifiersOf(game, { side, id, owner: "target" })),
    ruleset,
    woundsLost: { [defender.id]: woundsLost },
  };
  const planned = team
    .flatMap((fielded) => fighterOf(game, fielded, id, { situation, defender }))
    .sort((a, b) => Number(a.phase === "melee") - Number(b.phase === "melee"));
  if (planned.length === 0) return null;
  const attack = { situation, defender, attackers: planned.map(({ attacker }) => attacker) };
  const attackers = withSpentRerolls({ ...attack, attackers: finish(withUsableRerolls(attack)) });
  const fighters = planned.map((fighter, at) => ({ ...fighter, attacker: attackers[at] }));
  return { attack: { situation, attackers, defender }, fighters, target };
}

export function tableOf({ game, library, ruleset }: Setting): Table {
  const setting = { game, library, ruleset };
  const side = game.attacking;
  const { picks } = game.players[side];
  const target = fieldUnit(game, library, otherSide(side), picks.target);
  const picked = picks.attackers.map((id) => fieldUnit(game, library, side, id));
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
