import type { SustainedHits } from "../../models/ruleValues";
import type { Rules } from "../../models/rules";
import type { Scene } from "../setup/scene";
import type { Chances, WeaponInput } from "../types";
import { type RollOdds, capModifier, lowestKept, lowestSuccess, rollOdds } from "./roll";

const AUTOMATIC: RollOdds = { needs: 1, criticalOn: 7, plain: 1, critical: 0, spare: 0 };

const EXTRA_HITS: Record<SustainedHits, Chances | null> = {
  0: null,
  1: [0, 1],
  2: [0, 0, 1],
  3: [0, 0, 0, 1],
  D3: [0, 1 / 3, 1 / 3, 1 / 3],
};

/** The chances of each number of extra hits from one critical; null when there are none. */
export function extraHits(rules: Rules): Chances | null {
  return rules.autoHits ? null : EXTRA_HITS[rules.sustainedHits];
}

/** The lowest natural roll that Overwatch or indirect fire lets hit; 0 for an ordinary shot. */
function lowestBlindHit({ situation, ruleset: { indirect } }: Scene): number {
  if (situation.overwatch) return 6;
  if (!situation.indirect) return 0;
  return situation.stationary ? indirect.lowestStationaryHit : indirect.lowestHit;
}

export function hitOdds(
  weapon: WeaponInput,
  rules: Rules,
  inCover: boolean,
  scene: Scene,
): RollOdds {
  if (rules.autoHits) return AUTOMATIC;
  if (weapon.skill === null) throw new Error(`${weapon.name} needs a skill or Auto Hits`);
  const { situation, ruleset } = scene;
  const ranged = weapon.kind !== "melee";

  let skill = weapon.skill - rules.skillMod;
  if (inCover && ruleset.coverAffects === "skill" && !rules.ignoresHitPenalties) skill++;
  skill = skill < 2 ? 2 : skill > 6 ? 6 : skill;

  let modifier = rules.hitMod;
  if (rules.heavy && situation.stationary) modifier++;
  if (rules.minusOneToHit) modifier--;
  if (ranged && !rules.ignoresHitPenalties) {
    if (rules.stealth && !ruleset.stealthIsCover) modifier--;
    if (situation.indirect) modifier += ruleset.indirect.hitMod;
  }

  const floor = ranged ? lowestBlindHit(scene) : 0;
  let criticalOn = rules.criticalHitOn > floor ? rules.criticalHitOn : floor;
  let needs = lowestSuccess(skill - capModifier(modifier), criticalOn);
  if (needs < floor) needs = floor;
  if (rules.hitsAreCritical) criticalOn = needs;
  if (floor > 0 && !ruleset.blindShotsReroll)
    return { ...rollOdds(needs, criticalOn, 1), spare: 0 };

  const unmodified = skill > floor ? skill : floor;
  const failsBelow = ruleset.rerollsHitsAfterModifiers || needs < unmodified ? needs : unmodified;
  return rollOdds(needs, criticalOn, lowestKept(rules.rerollHits, failsBelow, criticalOn));
}
