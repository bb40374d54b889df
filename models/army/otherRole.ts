// What saving one role of a unit does to the other.
import { RANGES } from "../limits";
import { type Profile, isAttacker, kindOf, modelCount } from "../profile";
import { abilitiesWith, sortByRole } from "./effectRoles";
import { afterDefence, defenderWithModels, defenderWithPoints, withModels } from "./resize";

function following(other: Profile, saved: Profile, stored?: Profile): Profile {
  // In a new role, one model and no points are what the form starts with, and say nothing.
  const resized = modelCount(saved) !== (stored ? modelCount(stored) : 1);
  const models = resized ? Math.min(modelCount(saved), RANGES.models.max) : modelCount(other);
  const { points } = saved.points === (stored?.points ?? null) ? other : saved;
  const { toughness } = stored?.toughness === other.toughness ? saved : other;
  const isSame = points === other.points && toughness === other.toughness;
  if (isAttacker(other)) {
    const armed =
      stored && !isAttacker(stored) && !isAttacker(saved)
        ? afterDefence(other, models, stored, saved)
        : withModels(other, models);
    return isSame ? armed : { ...armed, points, toughness };
  }
  if (isSame && models === modelCount(other)) return other;
  return { ...defenderWithPoints(defenderWithModels(other, models), points), toughness };
}

/**
 * Both roles after `saved` takes the place of `stored`: the other follows a change of models, points,
 * toughness or stat lines, and takes the new effects that act there. It is the same object if nothing does.
 */
export function inStep(saved: Profile, other: Profile, stored?: Profile): [Profile, Profile] {
  const followed = following(other, saved, stored);
  const sorted = sortByRole(saved.abilities, kindOf(saved), stored?.abilities);
  if (sorted.other.length === 0) return [saved, followed];
  return [
    { ...saved, abilities: sorted.own },
    { ...followed, abilities: abilitiesWith(followed, sorted.other) },
  ];
}
