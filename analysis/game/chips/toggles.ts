// What a chip stands for, and what a tap on it does.
import { type UnitAbility, abilitiesOf } from "../../../models/army";
import { type Fielded, type Recipient, modifiersOf } from "../../../models/game";
import { type Modifier, type Owner, MAIN_MODIFIERS } from "../../../models/modifiers";
import { labelOf } from "../../modifierWording";
import type { Move } from "../moves";
import { setModifier, setSideWide } from "../moves/modifiers";
import type { LiveTable } from "../table";

export type Role = Exclude<Owner, "pair">;

/** `owner` holds it, which need not be the modifier's usual owner. */
export interface ModifierChip {
  owner: Owner;
  modifier: Modifier;
  wholeSide?: boolean;
}

/** `owner` is where its switch lies, which for a mark is not with the unit that has the rule. */
export interface RuleChip {
  owner: Owner;
  fact: string;
  wholeSide?: boolean;
}

export type GameChip = ModifierChip | RuleChip;

export interface Toggle {
  label: string;
  on: boolean;
  tap: Move;
}

export const usual = (modifier: Modifier): ModifierChip => ({ owner: modifier.owner, modifier });

export const MAIN_CHIPS = MAIN_MODIFIERS.map(usual);

export function keyOf(chip: GameChip): string {
  return `${chip.owner} ${"modifier" in chip ? chip.modifier.id : `rule ${chip.fact}`}`;
}

export function unitFor({ fight }: LiveTable, owner: Owner): Fielded {
  return owner === "target" ? fight.target : fight.inHand;
}

function recipientOf(table: LiveTable, owner: Owner): Recipient {
  const { side, id } = unitFor(table, owner);
  return owner === "pair"
    ? { side, id, owner, targetId: table.fight.target.id }
    : { side, id, owner };
}

export function abilitiesFor(table: LiveTable, owner: Role): UnitAbility[] {
  const { unit, overlay } = unitFor(table, owner);
  return abilitiesOf(unit, owner === "target" ? "defender" : "attacker", overlay);
}

/** For the attacker in hand, its pair and the target. */
export function modifiersThatAreOn(table: LiveTable): ModifierChip[] {
  return (["pair", "attacker", "target"] as const).flatMap((owner) =>
    modifiersOf(table.game, recipientOf(table, owner)).map((modifier) => ({ owner, modifier })),
  );
}

export function labelled(name: string, ...notes: (string | false)[]): string {
  return notes.some(Boolean) ? `${name} (${notes.filter(Boolean).join(", ")})` : name;
}

export function modifierToggle(table: LiveTable, chip: ModifierChip): Toggle {
  const { owner, modifier, wholeSide } = chip;
  const recipient = recipientOf(table, owner);
  const onSide = table.game.players[recipient.side].sideWide[owner].includes(modifier.id);
  const on = wholeSide ? onSide : modifiersOf(table.game, recipient).includes(modifier);
  const name = labelOf(modifier, table.ruleset);
  return {
    label: labelled(name, owner !== modifier.owner && owner, onSide && !wholeSide && "army"),
    on,
    tap: setChip(table, chip, !on),
  };
}

export function setChip(table: LiveTable, chip: ModifierChip, on: boolean): Move {
  const set = chip.wholeSide ? setSideWide : setModifier;
  return set(recipientOf(table, chip.owner), chip.modifier, on);
}

const LONGEST_IN_ROW = 16;

/** Of a long "Stance: Lethal Hits", the part that tells it from its rivals. */
export function shortLabel(label: string): string {
  return label.length > LONGEST_IN_ROW ? label.replace(/^.*: /, "") : label;
}
