// What a chip stands for, and what a tap on it does.
import { RULESETS } from "../../../engine";
import { type UnitAbility, abilitiesOf } from "../../../models/army";
import { type Fielded, type Holder, modifiersOf } from "../../../models/game";
import { MAIN_MODIFIERS, type Modifier, type Owner } from "../../../models/modifiers";
import { nameKey } from "../../../models/names";
import type { Move } from "../../../state/game";
import { setModifier, setSideAbility, setSideWide } from "../moves/modifiers";
import type { LiveTable } from "../table";
import { keepingPhases, setSwitch } from "../moves/units";
import { labelOf } from "../../modifierWording";

export type Role = Exclude<Owner, "pair">;

/** `owner` holds it, which need not be the modifier's usual owner. */
export interface ModifierChip {
  owner: Owner;
  modifier: Modifier;
  wholeSide?: boolean;
}

interface AbilityChip {
  owner: Role;
  abilityKey: string;
  wholeSide?: boolean;
}

export type Subject = ModifierChip | AbilityChip;

interface Toggle {
  label: string;
  on: boolean;
  tap: Move;
}

export const usual = (modifier: Modifier): ModifierChip => ({ owner: modifier.owner, modifier });

export const MAIN_CHIPS = MAIN_MODIFIERS.map(usual);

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

export function abilityOf(table: LiveTable, chip: AbilityChip): UnitAbility | undefined {
  return abilitiesFor(table, chip.owner).find(({ key }) => key === chip.abilityKey);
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
  const held = abilityOf(table, subject);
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
