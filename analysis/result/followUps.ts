// Answers that come after a result's first draw.
import { type Copies, type Solution, type Task, copiesToWipe, fightBack } from "../../engine";
import type { Attack } from "../../models/attack";
import type { Detail } from "./detail";
import {
  describeCopyChances,
  describeCopies,
  describeTrade,
  describeFightBack,
} from "./resultWording";

export interface Verdict {
  sentence: string;
  small: string;
}

/** Each is undefined until it is worked out, and null where there is none. */
export interface FollowUps {
  copies?: Copies | null;
  fightBack?: Solution | null;
}

export function* copiesOf({ situation, attackers, defender }: Attack): Task<Copies | null> {
  return attackers.length > 1 ? null : yield* copiesToWipe(situation, attackers[0], defender);
}

export function* fightBackOf(detail: Detail): Task<Solution | null> {
  const { situation, attackers, defender, before = [], outcome, reply } = detail;
  const fightsInMelee = attackers.some(({ weapons }, at) =>
    weapons.some(({ id, kind }) => kind === "melee" && outcome.played[at].weaponIds.includes(id)),
  );
  if (!reply || !fightsInMelee) return null;
  return yield* fightBack(situation, [...before, ...attackers], defender, reply);
}

/** Of those that are worked out. */
export function verdictsOf(detail: Detail, { copies, fightBack: struck }: FollowUps): Verdict[] {
  const { attackers, before = [], outcome, reply } = detail;
  const verdicts: Verdict[] = [];
  if (copies) {
    const chances = describeCopyChances(copies, attackers[0].points);
    verdicts.push({
      sentence: describeCopies(copies),
      small: before.length > 0 ? `${chances}, without the earlier attackers` : chances,
    });
  }
  if (struck && reply) {
    const trade = attackers.length === 1 && describeTrade(outcome, struck);
    verdicts.push({
      sentence: describeFightBack(struck),
      small: `In melee, against ${reply.victim.name}${trade ? ` · ${trade}` : ""}`,
    });
  }
  return verdicts;
}
