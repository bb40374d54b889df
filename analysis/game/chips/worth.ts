// What a tap on a chip would be worth, found by trying it.
import { RULESETS, type Solution, type Task, allowsStratagem } from "../../../engine";
import { situationFor } from "../../../models/attack";
import type { Modifier } from "../../../models/modifiers";
import { type Move, after } from "../../../state/game";
import { type LiveTable, tableOf } from "../table";
import { weaponsMeetingASave } from "../../../state/rerolls";
import { changesAnything, describeWorth } from "../cardWording";
import { outcomeOf } from "../outcome";
import { type Subject, toggleOf } from "./toggles";

const RANGED_ONLY = ["halfRange", "overwatch", "indirect"];

/** Why the rules rule a modifier out for the attacker in hand; null if they don't. */
export function whyForbidden({ fight, ruleset }: LiveTable, { flag }: Modifier): string | null {
  const { attack, fighters, inHand } = fight;
  const shooters = fighters.filter(({ phase }) => phase !== "melee");
  if (flag === "inCover") return shooters.length > 0 ? null : "not in melee";
  if (flag && RANGED_ONLY.includes(flag)) return shooters.includes(inHand) ? null : "not in melee";
  const { stratagemsOnce } = RULESETS[ruleset];
  if (flag === "cpSaveReroll" && stratagemsOnce) {
    const holder = fighters.find(({ attacker }) => attacker.situation?.cpSaveReroll);
    return holder && holder !== inHand ? "already spent" : null;
  }
  if (flag !== "grenade" && flag !== "tankShock") return null;
  if (!allowsStratagem(flag, attack.situation, inHand.phase)) return `not in ${inHand.phase}`;
  const isSpent = fighters
    .slice(0, fighters.indexOf(inHand))
    .map(({ attacker }) => situationFor(attack.situation, attacker))
    .some((earlier) => earlier[flag] && allowsStratagem(flag, earlier));
  return isSpent && stratagemsOnce ? "already spent" : null;
}

function whyIdle(table: LiveTable, modifier: Modifier): string | null {
  const { attack, inHand } = table.fight;
  const meetsNoSave =
    modifier.flag === "cpSaveReroll" && weaponsMeetingASave(attack, inHand.attacker).length === 0;
  return whyForbidden(table, modifier) ?? (meetsNoSave ? "no save to roll" : null);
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
