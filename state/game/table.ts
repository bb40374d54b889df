// Reads a game as the attack that is on the table.
import { RULESETS, explain, strongerPhase } from "../../engine";
import { mainProfile, resolveAttacker, resolveDefender, whatIsLeft } from "../../models/army";
import type { Attack, Attacking } from "../../models/attack";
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

type Against = Omit<Attack, "attackers">;

/** The ids of its attacking weapons against which a save could be re-rolled. */
export function weaponsMeetingASave(
  { situation, defender }: Against,
  attacker: Attacking,
): string[] {
  const asked = { ...attacker.situation, cpSaveReroll: true, rerollWeaponId: null };
  return explain(situation, { ...attacker, situation: asked }, defender)
    .weapons.filter(({ notes }) =>
      notes.some((note) => note.rule === "saveReroll" && !note.skipped),
    )
    .map(({ weapon }) => weapon.id);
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
  // A hold for a weapon that meets no save would waste the re-roll.
  const hold = pair?.rerollWeaponId;
  if (hold && weaponsMeetingASave(against, attacker).includes(hold))
    situation.rerollWeaponId = hold;
  return [{ ...fielded, attacker, phase }];
}

function usesItsReroll({ situation, defender }: Against, attacker: Attacking): boolean {
  const weaponId = attacker.situation?.cpAttackReroll?.weaponId;
  if (!weaponId) return false;
  return explain(situation, attacker, defender).weapons.some(
    ({ weapon }) => weapon.id === weaponId,
  );
}

/** Pairs that were planned apart can hold more re-rolls than one attack has. The first keeps its. */
function dropSpareRerolls(attackers: Attacking[], against: Against, ruleset: Ruleset): void {
  const spender = attackers.find((attacker) => usesItsReroll(against, attacker));
  const saving = attackers.filter(({ situation }) => situation?.cpSaveReroll);
  const savedAgainst = saving.find(({ situation }) => situation?.rerollWeaponId) ?? saving[0];
  for (const attacker of attackers) {
    const { situation = {} } = attacker;
    if (attacker !== spender) situation.cpAttackReroll = null;
    if (attacker !== savedAgainst && RULESETS[ruleset].stratagemsOnce) {
      Object.assign(situation, { cpSaveReroll: false, rerollWeaponId: null });
    }
  }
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
  const fighters = team
    .flatMap((fielded) => fighterOf(game, fielded, id, { situation, defender }))
    .sort((a, b) => Number(a.phase === "melee") - Number(b.phase === "melee"));
  if (fighters.length === 0) return null;
  const attackers = fighters.map(({ attacker }) => attacker);
  dropSpareRerolls(attackers, { situation, defender }, ruleset);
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
