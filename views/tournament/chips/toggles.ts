// What a chip stands for, what a tap on it does, and what that is worth.
import { RULESETS, type Solution, type Task, allowsStratagem } from "../../../engine";
import { type UnitAbility, abilitiesOf } from "../../../models/army";
import { situationFor } from "../../../models/attack";
import { type Fielded, type Holder, modifiersOf } from "../../../models/game";
import { type Modifier, type Owner, modifiersIn } from "../../../models/modifiers";
import { nameKey } from "../../../models/names";
import { type Move, after } from "../../../state/game";
import { setModifier, setSideAbility, setSideWide } from "../../../state/game/modifiers";
import { type LiveTable, tableOf, weaponsMeetingASave } from "../../../state/game/table";
import { keepingPhases, setSwitch } from "../../../state/game/units";
import { changesAnything, describeWorth } from "../../../utils/cardWording";
import { labelOf } from "../../../utils/toggles";
import { outcomeOf } from "../outcome";

export type Role = Exclude<Owner, "pair">;

/** `owner` holds it, which need not be the modifier's usual owner. */
export interface ModifierChip {
  owner: Owner;
  modifier: Modifier;
  wholeSide?: boolean;
}

export type Subject = ModifierChip | { owner: Role; abilityKey: string; wholeSide?: boolean };

export interface Toggle {
  label: string;
  on: boolean;
  tap: Move;
}

export const usual = (modifier: Modifier): ModifierChip => ({ owner: modifier.owner, modifier });

export const MAIN_FOUR = modifiersIn(["inCover", "cpSaveReroll", "grenade", "tankShock"]).map(
  usual,
);

export function keyOf(subject: Subject): string {
  return `${subject.owner} ${"modifier" in subject ? subject.modifier.id : subject.abilityKey}`;
}

function unitFor({ fight }: LiveTable, owner: Owner): Fielded {
  return owner === "target" ? fight.target : fight.inHand;
}

function holderOf(table: LiveTable, owner: Owner): Holder {
  const { side, id } = unitFor(table, owner);
  return owner === "pair"
    ? { side, id, owner, targetId: table.fight.target.id }
    : { side, id, owner };
}

const abilities = new WeakMap<Fielded, UnitAbility[]>();

export function abilitiesFor(table: LiveTable, owner: Role): UnitAbility[] {
  const fielded = unitFor(table, owner);
  const kind = owner === "target" ? "defender" : "attacker";
  const all = abilities.get(fielded) ?? abilitiesOf(fielded.unit, kind, fielded.overlay);
  abilities.set(fielded, all);
  return all;
}

export function abilityChips(table: LiveTable, owner: Role): Subject[] {
  return abilitiesFor(table, owner).flatMap(({ key, counted }) =>
    counted ? { owner, abilityKey: key } : [],
  );
}

/** For the attacker in hand, its pair and the target. */
export function modifiersThatAreOn(table: LiveTable): ModifierChip[] {
  return (["pair", "attacker", "target"] as const).flatMap((owner) =>
    modifiersOf(table.game, holderOf(table, owner)).map((modifier) => ({ owner, modifier })),
  );
}

function labelled(name: string, ...notes: (string | false)[]): string {
  return notes.some(Boolean) ? `${name} (${notes.filter(Boolean).join(", ")})` : name;
}

export function modifierToggle(table: LiveTable, chip: ModifierChip): Toggle {
  const { owner, modifier, wholeSide } = chip;
  const holder = holderOf(table, owner);
  const onSide = table.game.players[holder.side].sideWide[owner].includes(modifier.id);
  const on = wholeSide ? onSide : modifiersOf(table.game, holder).includes(modifier);
  const name = labelOf(modifier, RULESETS[table.ruleset].names);
  return {
    label: labelled(name, owner !== modifier.owner && owner, onSide && !wholeSide && "side"),
    on,
    tap: keepingPhases(table, (wholeSide ? setSideWide : setModifier)(holder, modifier, !on)),
  };
}

/** Undefined for an ability that has died with its bearer. */
export function toggleOf(table: LiveTable, subject: Subject): Toggle | undefined {
  if ("modifier" in subject) return modifierToggle(table, subject);
  const { owner, abilityKey, wholeSide } = subject;
  const held = abilitiesFor(table, owner).find(({ key }) => key === abilityKey);
  if (!held) return undefined;
  const { name } = held.ability;
  const unit = unitFor(table, owner);
  const onSide = table.game.players[unit.side].sideAbilities.includes(nameKey(name));
  const on = wholeSide ? onSide : held.on;
  const hasNamesake =
    owner === "target" &&
    abilitiesFor(table, "attacker").some(({ ability }) => ability.name === name);
  const tap = wholeSide ? setSideAbility(unit, name, !on) : setSwitch(unit.side, abilityKey, !on);
  return {
    label: labelled(name, hasNamesake && owner, onSide && !wholeSide && "side"),
    on,
    tap: keepingPhases(table, tap),
  };
}

const RANGED_ONLY = ["halfRange", "overwatch", "indirect"];

/** Why the rules rule a modifier out for the attacker in hand; null if they don't. */
export function whyForbidden({ fight, ruleset }: LiveTable, { flag }: Modifier): string | null {
  const { attack, fighters, inHand } = fight;
  const shooters = fighters.filter(({ phase }) => phase !== "melee");
  if (flag === "inCover") return shooters.length > 0 ? null : "not in melee";
  if (flag && RANGED_ONLY.includes(flag)) return shooters.includes(inHand) ? null : "not in melee";
  if (flag !== "grenade" && flag !== "tankShock") return null;
  if (!allowsStratagem(flag, attack.situation, inHand.phase)) return `not in ${inHand.phase}`;
  const isSpent = fighters
    .slice(0, fighters.indexOf(inHand))
    .map(({ attacker }) => situationFor(attack.situation, attacker))
    .some((earlier) => earlier[flag] && allowsStratagem(flag, earlier));
  return isSpent && RULESETS[ruleset].stratagemsOnce ? "already spent" : null;
}

function whyIdle(table: LiveTable, modifier: Modifier): string | null {
  if (modifier.flag !== "cpSaveReroll") return whyForbidden(table, modifier);
  const { fighters, inHand } = table.fight;
  const elsewhere = fighters.some(
    (each) => each !== inHand && each.attacker.situation?.cpSaveReroll,
  );
  if (elsewhere && RULESETS[table.ruleset].stratagemsOnce) return "already spent";
  return weaponsMeetingASave(table.fight.attack, inHand.attacker).length === 0
    ? "no save to roll"
    : null;
}

export function* solutionAfter(table: LiveTable, move: Move): Task<Solution> {
  const { fight } = tableOf({ ...table, game: after(table.game, move) });
  return (yield* outcomeOf((fight ?? table.fight).attack)).solution;
}

/** What one tap would do to the big figure, or why it would do nothing. */
export function* worthOf(table: LiveTable, subject: Subject): Task<string> {
  const toggle = toggleOf(table, subject);
  if (!toggle) return "";
  const { solution, scale } = yield* outcomeOf(table.fight.attack);
  const next = yield* solutionAfter(table, toggle.tap);
  const idle = "modifier" in subject && !changesAnything(solution, next);
  return (
    (idle && whyIdle(table, subject.modifier)) || describeWorth(scale, solution, next, toggle.on)
  );
}
