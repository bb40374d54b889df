// What the phase switch needs to know.
import type { Task } from "../../../engine";
import type { Game, GamePhase } from "../../../models/game";
import { quickProfile } from "../../../models/game/quick";
import { hasMeleeWeapon } from "../../../models/profile";
import { MISSING } from "../../../utils/format";
import { cardOf, phaseFigures } from "../card";
import type { LiveTable } from "../table";

/** Whether a quick unit of either side has a melee weapon. */
export function hasQuickMelee({ ledgers }: Game): boolean {
  return Object.values(ledgers).some(({ quick }) => quick.map(quickProfile).some(hasMeleeWeapon));
}

/** Such as "52% wipe" or "2.1 slain". Null without a card. */
export function* phaseCaptions(table: LiveTable | null): Task<Record<GamePhase, string> | null> {
  if (!table) return null;
  const { scale } = yield* cardOf(table.fight.attack);
  const { shooting, melee } = yield* phaseFigures(table);
  const caption = (figure: string): string => (figure === MISSING ? figure : `${figure} ${scale}`);
  return { shooting: caption(shooting), melee: caption(melee) };
}
