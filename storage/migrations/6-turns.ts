// Each unit had a phase of its own for the turn, or else played its stronger one. Now the game has one.
import type { SQLiteDatabase } from "expo-sqlite";
import { reshapePreference } from "./reshape";

type Side = "mine" | "theirs";

interface OldGame {
  attacking: Side;
  twoSided: boolean;
  players: Record<Side, { picks: { attackers: string[]; inHand: string | null } }>;
  ledgers: Record<
    Side,
    { turn: { phases?: Record<string, string>; pairs: Record<string, Record<string, object>> } }
  >;
}

const SIDES = ["mine", "theirs"] as const;

/** The attackers on the card keep their phases, so that it opens as it was left. */
export function giveTheGameAPhase(connection: SQLiteDatabase): Promise<void> {
  return reshapePreference<OldGame>(connection, "game", (game) => {
    const phaseOf = (side: Side, id: string | null): string =>
      game.ledgers[game.twoSided ? side : "mine"].turn.phases?.[id ?? ""] ?? "stronger";
    const phase =
      phaseOf(game.attacking, game.players[game.attacking].picks.inHand) === "melee"
        ? "melee"
        : "shooting";
    for (const side of SIDES) {
      const player = game.players[side];
      const phases = Object.fromEntries(
        player.picks.attackers.map((id) => [id, phaseOf(side, id)]),
      );
      Object.assign(player.picks, { phases, planned: false });
      Object.assign(player, { marks: { inSight: [], starred: [], leftOut: [], outOfReach: {} } });
    }
    for (const { turn } of Object.values(game.ledgers)) {
      delete turn.phases;
      Object.assign(turn, { used: {}, firstAt: {} });
      for (const pair of Object.values(turn.pairs).flatMap((byTarget) => Object.values(byTarget))) {
        Object.assign(pair, {
          firing: null,
          otherPhase: { rerollWeaponId: null, cpAttackReroll: null },
        });
      }
    }
    return { ...game, phase };
  });
}
