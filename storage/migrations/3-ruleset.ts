import type { SQLiteDatabase } from "expo-sqlite";
import { run } from "../sql";
import { reshapePreference } from "./reshape";

interface Ruled {
  ruleset?: unknown;
}

interface OldGame {
  picked: { attacker: string | null; defender: string | null };
  situation: Ruled;
}

const FIRST_SETTINGS = { defaultIterations: 10_000, ruleset: "classic", tournamentMode: false };

/**
 * The settings, the simulation and the game each had a rule set. Keeps one, in the settings: that of
 * a game with a card, else that of the screen in use.
 */
export async function keepOneRuleset(connection: SQLiteDatabase): Promise<void> {
  let ofSimulation: unknown;
  let ofGame: unknown;
  let hasCard = false;
  await reshapePreference<Ruled>(connection, "simulation", ({ ruleset, ...simulation }) => {
    ofSimulation = ruleset;
    return simulation;
  });
  await reshapePreference<OldGame>(connection, "game", (game) => {
    const { ruleset, ...situation } = game.situation;
    ofGame = ruleset;
    hasCard = Boolean(game.picked.attacker && game.picked.defender);
    return { ...game, situation };
  });
  if (ofSimulation === undefined && ofGame === undefined) return;
  await run(connection, "INSERT OR IGNORE INTO preferences VALUES ('settings', ?)", [
    JSON.stringify(FIRST_SETTINGS),
  ]);
  await reshapePreference<typeof FIRST_SETTINGS>(connection, "settings", (settings) => {
    const inUse = hasCard || settings.tournamentMode ? ofGame : ofSimulation;
    return inUse === "classic" || inUse === "eleventh" ? { ...settings, ruleset: inUse } : settings;
  });
}
