// The dice as a result gives them: by weapon row, for one attacker or several.
import { type Matchup, playedIn } from "../setup/matchup";
import type { Volley } from "../setup/volley";
import type { Figures, MortalDamage, StageMeans } from "../types";
import { type Tally, addStages, noStages, noTally } from "./tally";

/** The dice of one or more attackers, as means. */
export type Rolled = Pick<
  Figures,
  "phase" | "played" | "stageMeans" | "weaponStages" | "mortalDamage"
>;

/** A batch's dice are shared among its rows by their attacks. */
function stagesByRow({ attacks, rows }: Volley, stages: StageMeans): StageMeans[] {
  if (!rows) return [stages];
  const { mean, perBlastGroup } = attacks;
  const groups = perBlastGroup > 0 ? Math.max(0, stages.attacks - mean) / perBlastGroup : 0;
  return rows.map(({ attacks: own }) => {
    const part = noStages();
    addStages(
      part,
      stages,
      (own.mean + own.perBlastGroup * groups) / (mean + perBlastGroup * groups),
    );
    return part;
  });
}

export function rolledIn(matchup: Matchup, { weapons, mortals: means }: Tally): Rolled {
  const { phase, volleys, mortals } = matchup;
  const stageMeans = weapons.length > 0 ? { ...weapons[0] } : noStages();
  for (let at = 1; at < weapons.length; at++) addStages(stageMeans, weapons[at], 1);
  const mortalDamage: MortalDamage[] = [];
  for (let at = 0; at < mortals.length; at++) {
    const { source, name } = mortals[at];
    mortalDamage.push({ source, name, mean: means[at] });
    stageMeans.damage += means[at];
  }
  const played = playedIn(matchup);
  const weaponStages =
    played.weaponIds.length > volleys.length
      ? volleys.flatMap((volley, at) => stagesByRow(volley, weapons[at]))
      : weapons;
  return { phase, played: [played], stageMeans, weaponStages, mortalDamage };
}

function addMortals(total: MortalDamage[], part: MortalDamage[], weight: number): void {
  for (const { source, name, mean } of part) {
    const known = total.find((each) => each.source === source && each.name === name);
    if (known) known.mean += mean * weight;
    else total.push({ source, name, mean: mean * weight });
  }
}

/** One attacker's dice over its variants. A weapon that attacks only after casualties comes last. */
export function rolledOver(matchup: Matchup, parts: { rolled: Rolled; chance: number }[]): Rolled {
  const total = rolledIn(matchup, noTally(matchup));
  const { weaponIds } = total.played[0];
  for (const { rolled, chance } of parts) {
    addStages(total.stageMeans, rolled.stageMeans, chance);
    addMortals(total.mortalDamage, rolled.mortalDamage, chance);
    rolled.played[0].weaponIds.forEach((id, at) => {
      if (!weaponIds.includes(id)) weaponIds.push(id);
      const stages = (total.weaponStages[weaponIds.indexOf(id)] ??= noStages());
      addStages(stages, rolled.weaponStages[at], chance);
    });
  }
  return total;
}

/** The dice of several attackers together. */
export function addUp(parts: Rolled[]): Rolled {
  if (parts.length === 1) return parts[0];
  const stageMeans = noStages();
  const mortalDamage: MortalDamage[] = [];
  for (const part of parts) {
    addStages(stageMeans, part.stageMeans, 1);
    addMortals(mortalDamage, part.mortalDamage, 1);
  }
  const played = parts.flatMap((part) => part.played);
  return { phase: null, played, stageMeans, weaponStages: [], mortalDamage };
}
