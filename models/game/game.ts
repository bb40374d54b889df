// Tournament Mode's state. It lies over the saved profiles and never changes them.
// A unit goes by the id of its first part.
import { z } from "zod";
import { allocationSchema } from "../army/unit";
import type { Kind } from "../profile";
import { attackReroll } from "../simulation";
import { quickUnitSchema } from "./quick";

const id = z.string();
const ids = z.array(id);
const count = z.int().min(0);
const byId = <T extends z.ZodType>(each: T) => z.record(id, each);
const bySide = <T extends z.ZodType>(each: T) => z.object({ mine: each, theirs: each });

/** By modifier id. False excepts the holder from a modifier of its whole side. */
const held = byId(z.boolean());

/** Rules, by `factKey`. False excepts a unit from what always holds, or holds for its side. */
const facts = byId(z.boolean());

const aims = { rerollWeaponId: id.nullable(), cpAttackReroll: attackReroll.nullable() };

const pair = z.object({
  modifiers: held,
  facts,
  /** By weapon id: how many attack this target. Null for all that are free. */
  firing: byId(count).nullable(),
  ...aims,
  /** The command points of the phase that is not being played. */
  otherPhase: z.object({ cpSaveReroll: z.boolean().optional(), ...aims }),
});

/** What Next turn clears. */
const turn = z.object({
  /** By weapon id: how many of it have attacked. */
  used: byId(count),
  /** By attacker that splits its fire: the target that gets its stratagems and mortal wounds. */
  firstAt: byId(id),
  attacker: byId(held),
  target: byId(held),
  /** By attacker, then by target. */
  pairs: byId(byId(pair)),
  /** By part, whichever role it is in. */
  facts: byId(facts),
  /** By weapon id. */
  switches: byId(z.boolean()),
});

/** What has happened to units. */
const ledger = z.object({
  quick: z.array(quickUnitSchema),
  attachments: byId(id.nullable()),
  casualties: byId(z.array(count)),
  corrections: byId(z.object({ count, models: count })),
  keywords: byId(z.array(z.string())),
  allocations: byId(allocationSchema),
  turn,
});

const force = z.object({ by: z.enum(["army", "tag"]), name: z.string() });

const player = z.object({
  force: force.nullable(),
  /** The pickers' filter, for a side without a force. */
  tag: z.string().nullable(),
  recent: ids,
  sideWide: z.object({ attacker: ids, target: ids, pair: ids }),
  /** The `factKey`s of the rules that are on for the whole side. */
  sideAbilities: ids,
  /** Its last attack. The chips act on the attacker `inHand`. */
  picks: z.object({
    attackers: ids,
    inHand: id.nullable(),
    target: id.nullable(),
    /** Of the attackers that are not in the game's phase, as when focus fire ends with a charge. */
    phases: byId(z.enum(["all", "shooting", "melee", "stronger"])),
    /** Whether the attack is a line of the plan, so that the next follows it. */
    planned: z.boolean(),
  }),
  /** What the player has told the plan this turn. */
  marks: z.object({ inSight: ids, starred: ids, leftOut: ids, outOfReach: byId(ids) }),
});

export const gameSchema = z.object({
  attacking: z.enum(["mine", "theirs"]),
  phase: z.enum(["shooting", "melee"]),
  players: bySide(player),
  /** When false, a unit is itself on either side, and `ledgers.mine` has all. */
  twoSided: z.boolean(),
  ledgers: bySide(ledger),
  ranking: z.enum(["points", "wipe"]).nullable(),
});

export type Game = z.output<typeof gameSchema>;
export type Side = Game["attacking"];
export type Ranking = NonNullable<Game["ranking"]>;
export type Force = z.output<typeof force>;
export type Player = z.output<typeof player>;
export type Ledger = z.output<typeof ledger>;
export type Turn = z.output<typeof turn>;
export type Pair = z.output<typeof pair>;
export type Held = z.output<typeof held>;
export type GamePhase = Game["phase"];
export type Marks = Player["marks"];

/** That a player can add by hand. */
export const MOST_ATTACKERS = 8;

export function otherSide(side: Side): Side {
  return side === "mine" ? "theirs" : "mine";
}

/** The side that has this role now. */
export function sideOf({ attacking }: Game, kind: Kind): Side {
  return kind === "attacker" ? attacking : otherSide(attacking);
}

export function ledgerOf(game: Game, side: Side): Ledger {
  return game.ledgers[game.twoSided ? side : "mine"];
}

export function newPair(): Pair {
  const unaimed = { rerollWeaponId: null, cpAttackReroll: null };
  return { modifiers: {}, facts: {}, firing: null, ...unaimed, otherPhase: unaimed };
}

export function newTurn(): Turn {
  return { used: {}, firstAt: {}, attacker: {}, target: {}, pairs: {}, facts: {}, switches: {} };
}

export function newMarks(): Marks {
  return { inSight: [], starred: [], leftOut: [], outOfReach: {} };
}

function newLedger(): Ledger {
  const records = { attachments: {}, casualties: {}, corrections: {}, keywords: {} };
  return { quick: [], ...records, allocations: {}, turn: newTurn() };
}

function newPlayer(chosen: Force | null): Player {
  return {
    force: chosen,
    tag: null,
    recent: [],
    sideWide: { attacker: [], target: [], pair: [] },
    sideAbilities: [],
    picks: { attackers: [], inHand: null, target: null, phases: {}, planned: false },
    marks: newMarks(),
  };
}

export function newGame(mine: Force | null = null, theirs: Force | null = null): Game {
  return {
    attacking: "mine",
    phase: "shooting",
    players: { mine: newPlayer(mine), theirs: newPlayer(theirs) },
    twoSided: false,
    ledgers: { mine: newLedger(), theirs: newLedger() },
    ranking: null,
  };
}
