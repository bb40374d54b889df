// How fast weapons wear a target down in the long run. Overkill on a model is lost, but none on the
// unit, so paces add up over weapons and halve exactly when the target doubles.
import { memoized } from "../../models/memo";
import type { Situation } from "../../models/simulation";
import { addRolls, noStages } from "../results/tally";
import type { Damage } from "../rules/damage";
import { amountOf } from "../rules/dice";
import { mortalsIn, mortalsPast } from "../rules/mortals";
import { chanceToFail } from "../rules/save";
import { allFor } from "../setup/arm";
import { areAlternatives } from "../setup/choices";
import { matchupOf } from "../setup/matchup";
import { type Scene, setScene } from "../setup/scene";
import { type Volley, openingOf } from "../setup/volley";
import { describeTarget } from "../target/target";
import type { AttackerInput, DefenderInput } from "../types";

/** Weapons, by id. */
export type Groups = readonly (readonly string[])[];

/** By the wounds left, as far as they have been asked for. */
const neededOf = memoized<Damage, number[]>(() => [0]);

/** The mean number of unsaved wounds that slay one fresh model. */
function woundsToSlay(damage: Damage, perModel: number): number {
  const { chances, highest } = damage;
  const needed = neededOf(damage);
  for (let left = needed.length; left <= perModel; left++) {
    let total = 1;
    for (let dealt = 1; dealt < left && dealt <= highest; dealt++)
      total += chances[dealt] * needed[left - dealt];
    needed[left] = total / (1 - chances[0]);
  }
  return needed[perModel];
}

/** From the wounds that one attack removes of each line, as long as that line stands. */
function shareOf({ target }: Scene, removed: (line: number) => number): number {
  return (
    1 / target.lines.reduce((attacks, { wounds }, line) => attacks + wounds / removed(line), 0)
  );
}

function weaponPace(volley: Volley): number {
  const { scene } = volley;
  const matchup = matchupOf({ scene, phase: "all", volleys: [volley] }, {}, []);
  return shareOf(scene, (line) => {
    const { end, wounds, perModel } = scene.target.lines[line];
    const { saveOn, damage, devastating } = volley.defences[line];
    const stages = noStages();
    const criticals = addRolls(
      stages,
      matchup,
      volley,
      openingOf(volley, end - wounds, end - wounds),
      1,
    );
    const unsaveable = volley.rules.devastatingWounds ? criticals : 0;
    const worth = (each: Damage): number => perModel / woundsToSlay(each, perModel);
    const mortal = scene.ruleset.devastatingCarriesOver ? devastating.mean : worth(devastating);
    return (
      (stages.wounds - unsaveable) * chanceToFail(saveOn) * worth(damage) + unsaveable * mortal
    );
  });
}

/** `paceOf` in a scene whose target is not split. */
export function paceIn(scene: Scene, groups: Groups): number[] {
  const { phase = "all", overwatch, indirect } = scene.situation;
  const either = overwatch || indirect ? (["shooting"] as const) : (["shooting", "melee"] as const);
  const phases = phase === "stronger" ? either : [phase];
  const totals = phases.map((played) => {
    const paces = allFor(played, scene)
      .volleys.map((volley) => ({ weapon: volley.weapon, pace: weaponPace(volley) }))
      .sort((a, b) => b.pace - a.pace)
      .filter(
        ({ weapon }, at, all) =>
          !all.slice(0, at).some((better) => areAlternatives(better.weapon, weapon)),
      );
    const mortals = mortalsIn(scene, played, {}).reduce(
      (total, { dice, on, each }) => total + ((dice * (7 - on)) / 6) * amountOf(each).mean,
      0,
    );
    const past = mortals > 0 ? mortalsPast(scene) : null;
    const byAbilities = past ? shareOf(scene, (line) => mortals * past[line]) : 0;
    return groups.map((ids, group) =>
      paces.reduce(
        (total, { weapon, pace }) => (ids.includes(weapon.id) ? total + pace : total),
        group === 0 ? byAbilities : 0,
      ),
    );
  });
  return groups.map((_, group) => Math.max(...totals.map((each) => each[group])));
}

/**
 * For each group of the attacker's weapons, by id: the share of the target that one attack removes,
 * without command points. Each group finds its own stronger phase, and the first has the abilities' mortal wounds.
 */
export function paceOf(
  situation: Situation,
  attacker: AttackerInput,
  defender: DefenderInput,
  groups: Groups,
): number[] {
  const target = describeTarget(defender, situation, () => false);
  return paceIn(setScene(situation, attacker, target), groups);
}
