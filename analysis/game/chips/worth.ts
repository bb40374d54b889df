// What a tap on a chip would be worth, found by trying it.
import { type Solution, type Task, allowsStratagem } from "../../../engine";
import { type Modifier, SAVE_REROLL } from "../../../models/modifiers";
import { cardOf } from "../card";
import { changesAnything, describeWorth } from "../cardWording";
import { type Move, after } from "../moves";
import { type LiveTable, tableOf } from "../table";
import { toggleOf } from "./rules";
import { type GameChip, keyOf } from "./toggles";

const NO_SAVE_TO_ROLL = "no save to roll";
const RANGED_ONLY = ["halfRange", "overwatch", "indirect"];

/** Why a modifier does nothing for the attacker in hand, from a result in which it is on. */
export function whyIdle(
  { fight }: LiveTable,
  { flag }: Modifier,
  { played }: Solution,
): string | null {
  const { attack, fighters, inHand } = fight;
  const shooters = fighters.filter(({ phase }) => phase !== "melee");
  if (flag === "inCover") return shooters.length > 0 ? null : "not in melee";
  if (flag && RANGED_ONLY.includes(flag)) return shooters.includes(inHand) ? null : "not in melee";
  if (flag !== "grenade" && flag !== "tankShock" && flag !== "cpSaveReroll") return null;
  if (played[fighters.indexOf(inHand)].spent[flag]) return null;
  if (flag !== "cpSaveReroll" && !allowsStratagem(flag, attack.situation, inHand.phase)) {
    return `not in ${inHand.phase}`;
  }
  return played.some(({ spent }) => spent[flag]) ? "already spent" : NO_SAVE_TO_ROLL;
}

export function* solutionAfter(table: LiveTable, move: Move): Task<Solution> {
  const { fight } = tableOf({ ...table, game: after(table.game, move) });
  return (yield* cardOf((fight ?? table.fight).attack)).solution;
}

/** What one tap would do to the big figure, or why it would do nothing. */
export function* worthOf(table: LiveTable, chip: GameChip): Task<string> {
  const toggle = toggleOf(table, chip);
  if (!toggle) return "";
  const { solution, scale } = yield* cardOf(table.fight.attack);
  const next = yield* solutionAfter(table, toggle.tap);
  const worth = describeWorth(scale, solution, next, toggle.on);
  if (!("modifier" in chip) || changesAnything(solution, next)) return worth;
  const why = whyIdle(table, chip.modifier, toggle.on ? solution : next);
  return why ?? (chip.modifier === SAVE_REROLL ? NO_SAVE_TO_ROLL : worth);
}

export function* worthsOf(
  table: LiveTable,
  row: readonly GameChip[],
): Task<Record<string, string>> {
  const worths: Record<string, string> = {};
  for (const chip of row) worths[keyOf(chip)] = yield* worthOf(table, chip);
  return worths;
}
