// A weapon's dice, counted in the cheapest way that still tells its Devastating wounds apart.
import type { AttackReroll } from "../../models/simulation";
import { devastatingChance, saveableChance } from "../rules/wound";
import type { Opening, Volley } from "../setup/volley";
import type { Counts } from "./counts";
import { countUnsaved, devastatingShare, successesOf } from "./rolls";

/** The chances that a die comes to a save that it fails, and that it is a Devastating wound. */
export interface Die {
  saveable: number;
  devastating: number;
  /** Where a count need not have all its dice: the chance that this one is its last. */
  last?: number;
}

/** Each of the first count stands for `dice`. The second is Devastating wounds that come last. */
interface Throughput {
  counts: Counts;
  dice: Die[];
}

const FAILED_SAVE: Die = { saveable: 1, devastating: 0 };

/** Lethal Hits are never Devastating, so with them the hits are counted, each with its own dice. */
function countLethalHits(volley: Volley, opening: Opening, fails: number): Throughput {
  const { hit, extraHits, rules } = volley;
  const hits = hit.plain + hit.critical;
  const counts = [successesOf(volley, opening.blastGroups, hits)];
  const [plain, critical] = [hit.plain / hits, hit.critical / hits];
  const die = (rolled: number, automatic: number, last?: number): Die => ({
    saveable: (rolled * saveableChance(opening.wound, rules) + automatic) * fails,
    devastating: rolled * devastatingChance(opening.wound, rules),
    last,
  });
  if (!extraHits) return { counts, dice: [die(plain, critical)] };
  // Every hit gives one wound roll, as a critical's first extra hit stands in for its own.
  if (extraHits[1] === 1) return { counts, dice: [die(1, 0), die(0, critical)] };
  const [, first, ...more] = extraHits.map((chance) => critical * chance);
  return {
    counts,
    dice: [die(1, 0, plain), die(0, 1, first), ...more.map((last) => die(1, 0, last))],
  };
}

/** One count is far less work than two, and serves unless Devastating wounds must be kept `apart`. */
export function countThrough(
  volley: Volley,
  opening: Opening,
  fails: number,
  apart: boolean,
  reroll: AttackReroll["roll"] | null,
): Throughput {
  const { devastatingWounds } = volley.rules;
  if (!devastatingWounds || !(apart || opening.lethal)) {
    const devastating = devastatingShare(volley, opening, fails);
    const dice = [{ saveable: 1 - devastating, devastating }];
    return { counts: countUnsaved(volley, opening, fails, false, reroll), dice };
  }
  if (!apart && !reroll) return countLethalHits(volley, opening, fails);
  return { counts: countUnsaved(volley, opening, fails, true, reroll), dice: [FAILED_SAVE] };
}
