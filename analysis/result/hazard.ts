// What Hazardous weapons do to the unit that uses them.
import type { Figures, Played } from "../../engine";
import {
  type Combatant,
  type LineLeft,
  type Part,
  carrierOf,
  linesLeft,
  weaponsLeft,
} from "../../models/army";
import { sum } from "../../models/army/unit";
import type { Attacking } from "../../models/attack";
import { passesTest } from "../../models/keywordTest";
import { nameKey } from "../../models/names";
import { RULESETS } from "../../models/rulesets";
import { formatChance, formatMean } from "../../utils/format";

export interface Hazard {
  attackerId: string;
  name: string;
  /** That it hurts itself, and the mean wounds that it loses, before Feel No Pain. */
  chance: number;
  meanWounds: number;
  /** The Hazardous profiles that have a safe one, and whether they are all switched off. */
  avoidable: string[];
  isAvoided: boolean;
}

/** The mean wounds that `dice` tests take from one stat line. Without one, nothing caps them. */
function meanLoss(
  dice: number,
  risk: number,
  each: number,
  spills: boolean,
  line?: LineLeft,
): number {
  const { woundsLeft = Infinity, woundsPerModel = Infinity } = line ?? {};
  let [mean, lost, chance] = [0, 0, (1 - risk) ** dice];
  for (let failed = 1; failed <= dice; failed++) {
    chance *= ((dice - failed + 1) / failed) * (risk / (1 - risk));
    const onModel = (woundsLeft - lost) % woundsPerModel || woundsPerModel;
    lost = Math.min(woundsLeft, lost + (spills ? each : Math.min(each, onModel)));
    mean += chance * lost;
  }
  return mean;
}

/** Null unless a Hazardous weapon attacked, or the player has put one away for its safe profile. */
export function hazardOf(
  { unit, overlay, alias }: Combatant,
  played: Played,
  attacker: Attacking,
): Hazard | null {
  const isHazardous = ({ attacker }: Part): boolean =>
    !!attacker?.weapons.some(({ rules }) => rules.hazardous);
  if (!unit.parts.some(isHazardous)) return null;
  const carried = weaponsLeft(unit, overlay).filter(({ weapon }) => weapon.count > 0);
  const used = carried.filter(({ weapon }) => played.weaponIds.includes(weapon.id));
  const inUse = used.map(({ weapon }) => weapon.choice);
  const avoidable = carried
    .map(({ weapon }) => weapon)
    .filter(({ rules, choice }) => rules.hazardous && choice !== null && inUse.includes(choice))
    .filter(({ choice }) =>
      carried.some(
        ({ weapon }) => weapon.choice === choice && weapon.enabled && !weapon.rules.hazardous,
      ),
    );
  const isAvoided =
    avoidable.length > 0 && avoidable.every(({ id }) => overlay.switches?.[id] === false);

  const { failsUpTo, wounds, toLargeModels, spills } =
    RULESETS[overlay.ruleset ?? "classic"].hazardous;
  const risk = failsUpTo / 6;
  const tests = new Map<string, { dice: number; part: Part; line?: LineLeft }>();
  for (const { part, weapon } of used.filter((each) => each.weapon.rules.hazardous)) {
    const line =
      carrierOf(part, weapon, overlay) ??
      (part.defender && linesLeft(part, overlay).find(({ modelsLeft }) => modelsLeft > 0));
    const key = line?.key ?? part.id;
    tests.set(key, {
      dice:
        (tests.get(key)?.dice ?? 0) +
        (attacker.weapons.find(({ id }) => id === weapon.id)?.count ?? weapon.count),
      part,
      line,
    });
  }
  if (tests.size === 0 && !isAvoided) return null;
  const all = [...tests.values()];
  const isLarge = ({ defender }: Part): boolean =>
    passesTest("MONSTER/VEHICLE", defender?.keywords.map(nameKey) ?? []);
  return {
    attackerId: played.attackerId,
    name: alias?.name ?? unit.name,
    chance: 1 - (1 - risk) ** sum(all.map(({ dice }) => dice)),
    meanWounds: sum(
      all.map(({ dice, part, line }) =>
        meanLoss(dice, risk, isLarge(part) ? toLargeModels : wounds, spills, line),
      ),
    ),
    avoidable: avoidable.map(({ id }) => id),
    isAvoided,
  };
}

export function hazardsOf(
  team: readonly Combatant[],
  attackers: readonly Attacking[],
  { played }: Figures,
): Hazard[] {
  return team.flatMap((combatant, at) => hazardOf(combatant, played[at], attackers[at]) ?? []);
}

/** `named` says whose it is, where several attack. */
export function describeHazard({ name, chance, meanWounds }: Hazard, named: boolean): string {
  const lead = named ? `${name}, Hazardous` : "Hazardous";
  if (chance === 0) return `${lead}: no risk`;
  return `${lead}: ${formatChance(chance)} to hurt itself, ${formatMean(meanWounds)} wounds`;
}
