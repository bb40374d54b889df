// Keeps a game true to the table when the profiles under it change.
import type { Move } from ".";
import { type Part, armyKey, linesLeft, rolesOf, unitsOf } from "../../../models/army";
import { sum } from "../../../models/army/unit";
import type { Game, Ledger } from "../../../models/game";
import type { Library } from "../../../models/profile";

/** Every record that is keyed by a unit's or a weapon's id. */
function recordsOf(ledger: Ledger): Record<string, unknown>[] {
  const { attachments, casualties, corrections, keywords, allocations, turn } = ledger;
  const lasting = [attachments, casualties, corrections, keywords, allocations];
  return [...lasting, ...Object.values(turn), ...Object.values(turn.pairs)];
}

function rekey(record: Record<string, unknown>, from: string, to: string | null): void {
  if (!(from in record)) return;
  if (to !== null) record[to] ??= record[from];
  delete record[from];
}

/** What `to` has already stays. Null forgets the id. */
export function replaceId(game: Game, from: string, to: string | null): void {
  const replaced = (ids: string[]): string[] =>
    ids.includes(from) ? [...new Set(ids.flatMap((id) => (id === from ? (to ?? []) : id)))] : ids;
  for (const player of Object.values(game.players)) {
    const { picks } = player;
    player.recent = replaced(player.recent);
    picks.attackers = replaced(picks.attackers);
    if (picks.inHand === from) picks.inHand = to ?? picks.attackers[0] ?? null;
    if (picks.target === from) picks.target = to;
    const { marks } = player;
    for (const key of ["inSight", "starred", "leftOut"] as const) marks[key] = replaced(marks[key]);
    for (const id in marks.outOfReach) marks.outOfReach[id] = replaced(marks.outOfReach[id]);
    for (const record of [picks.phases, marks.outOfReach]) rekey(record, from, to);
  }
  for (const ledger of Object.values(game.ledgers)) {
    for (const record of recordsOf(ledger)) rekey(record, from, to);
    const { attachments } = ledger;
    for (const leader in attachments) if (attachments[leader] === from) attachments[leader] = to;
  }
}

/** The same models are dead, whatever wounds and stat lines the part has now. */
function recounted(old: Part, now: Part, woundsLost: number[]): number[] {
  const before = linesLeft(old, { casualties: { [old.id]: woundsLost } });
  const lines = linesLeft(now, {});
  const dead = before.map(({ models, modelsLeft }) => models - modelsLeft);
  let unplaced = sum(dead);
  return lines.map(({ models, woundsPerModel }, at) => {
    const slain = Math.min(models, lines.length === before.length ? dead[at] : unplaced);
    const hurt = at < before.length ? before[at].woundsLost % before[at].woundsPerModel : 0;
    unplaced -= slain;
    return slain * woundsPerModel + Math.min(hurt, woundsPerModel - 1);
  });
}

/** All that has happened to `old` has happened to `now`. */
export function carryOver(game: Game, old: Part, now: Part): void {
  for (const { casualties } of Object.values(game.ledgers)) {
    if (old.id in casualties) casualties[old.id] = recounted(old, now, casualties[old.id]);
  }
  if (old.id !== now.id) replaceId(game, old.id, now.id);
}

function idsIn(game: Game): Set<string | null> {
  const ledgers = Object.values(game.ledgers);
  return new Set([
    ...Object.values(game.players).flatMap(({ recent, picks }) => [
      ...recent,
      ...picks.attackers,
      picks.target,
    ]),
    ...ledgers.flatMap(recordsOf).flatMap((record) => Object.keys(record)),
    ...ledgers.flatMap(({ attachments }) => Object.values(attachments)),
  ]);
}

export function followLibrary(before: Library, after: Library): Move {
  const successorOf = (part: Part): Part | undefined =>
    rolesOf(part)
      .flatMap(({ id }) => unitsOf(after).partOf(id) ?? [])
      .pop();
  const armyIn = (library: Library, name: string) =>
    unitsOf(library).armies.find((army) => armyKey(army.name) === armyKey(name));

  return (game) => {
    for (const id of idsIn(game)) {
      const old = id === null ? undefined : unitsOf(before).partOf(id);
      if (!old) continue;
      const now = successorOf(old);
      if (!now) replaceId(game, old.id, null);
      else if (now.defender !== old.defender) carryOver(game, old, now);
    }
    for (const { force } of Object.values(game.players)) {
      if (force?.by !== "army" || armyIn(after, force.name)) continue;
      const [part] = armyIn(before, force.name)?.parts ?? [];
      force.name = (part && successorOf(part)?.army) ?? force.name;
    }
  };
}
