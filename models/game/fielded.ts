// A unit as it stands in a game, ready for the resolver.
import { type Combatant, type Unit, type Units, loneUnit, unitsOf, whatIsLeft } from "../army";
import { memoized } from "../memo";
import { type Modifier, type Owner, modifiersFor, modifiersIn } from "../modifiers";
import type { Library } from "../profile";
import type { Ruleset } from "../rulesets";
import { type Game, type Held, type Ledger, type Pair, type Side, ledgerOf } from "./game";
import { keeper, serialOf } from "./kept";
import { quickProfile } from "./quick";

export interface Setting {
  game: Game;
  library: Library;
  ruleset: Ruleset;
}

export interface UnitRef {
  side: Side;
  id: string;
}

export type Fielded = UnitRef & Combatant;

/** Who has a modifier: a unit in one role, or an attacker against one target. */
export type Recipient = UnitRef &
  ({ owner: Exclude<Owner, "pair"> } | { owner: "pair"; targetId: string });

export function pairOf(game: Game, { side, id }: UnitRef, targetId: string): Pair | undefined {
  return ledgerOf(game, side).turn.pairs[id]?.[targetId];
}

function heldBy(game: Game, recipient: Recipient): Held | undefined {
  return recipient.owner === "pair"
    ? pairOf(game, recipient, recipient.targetId)?.modifiers
    : ledgerOf(game, recipient.side).turn[recipient.owner][recipient.id];
}

export function modifiersOf(game: Game, recipient: Recipient): Modifier[] {
  const own = heldBy(game, recipient) ?? {};
  const [on, off] = [true, false].map((state) =>
    Object.keys(own).filter((id) => own[id] === state),
  );
  const sideWide = game.players[recipient.side].sideWide[recipient.owner];
  return modifiersIn(modifiersFor(sideWide, { on, off }));
}

/** The library with this side's attachments. */
export function unitsIn(game: Game, library: Library, side: Side): Units {
  const { attachments } = ledgerOf(game, side);
  return Object.keys(attachments).length > 0 ? unitsOf(library, attachments) : unitsOf(library);
}

const unitOfQuick = memoized(loneUnit);
const keptUnit = keeper<Fielded>(500);

/** Its parts' and its rules' bearers', so that the others' losses leave it as it was. */
function casualtiesOf({ parts, rules }: Unit, all: Ledger["casualties"]): Ledger["casualties"] {
  const matters = (id: string): boolean =>
    parts.some((part) => part.id === id) || rules.some(({ bearer }) => bearer?.id === id);
  return Object.fromEntries(Object.entries(all).filter(([id]) => matters(id)));
}

/**
 * Takes the id of a quick unit, or of any part's profile. A unit that stands as it did is the same
 * object, so it is not resolved again.
 */
export function fieldUnit(
  { game, library, ruleset }: Setting,
  side: Side,
  anyId: string | null,
): Fielded | undefined {
  if (anyId === null) return undefined;
  const { quick, casualties, corrections, keywords, allocations, turn } = ledgerOf(game, side);
  const quickUnit = quick.find((each) => each.id === anyId);
  const unit = quickUnit
    ? unitOfQuick(quickProfile(quickUnit))
    : unitsIn(game, library, side).unitOf(anyId);
  if (!unit) return undefined;
  const { id } = unit.parts[0];
  const modifiers = {
    attacker: modifiersOf(game, { side, id, owner: "attacker" }),
    defender: modifiersOf(game, { side, id, owner: "target" }),
  };
  const switches = unit.parts.reduce((all, part) => ({ ...all, ...turn.facts[part.id] }), {
    ...Object.fromEntries(game.players[side].sideAbilities.map((fact) => [fact, true])),
    ...turn.switches,
  });
  const added = [...new Set(unit.parts.flatMap((part) => keywords[part.id] ?? []))];
  const allocation = allocations[id];
  const overlay = {
    casualties: casualtiesOf(unit, casualties),
    corrections,
    switches,
    keywords: added,
    modifiers,
    allocation,
    ruleset,
  };
  return keptUnit([side, serialOf(unit), overlay], () => ({ side, id, unit, overlay }));
}

export function isDestroyed({ unit, overlay }: Fielded): boolean {
  return whatIsLeft(unit, overlay).destroyed;
}
