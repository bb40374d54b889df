import type { Solution } from "../../../engine";
import { linesStanding } from "../../../models/attack";
import type { Fight } from "../../../state/game/table";
import { describeFate } from "../../../utils/cardWording";

/** For a led unit: what becomes of the squad, then of each character. Otherwise nothing. */
export function fatesOf({ attack, target }: Fight, { groups }: Solution): string[] {
  if (!groups) return [];
  const living = linesStanding(attack).flatMap(({ line, models }, at) => {
    const character = attack.defender.groups[at - 1]?.character ?? false;
    return models > 0 ? { name: line.name, models, character, losses: groups[at] } : [];
  });
  const characters = living.filter(({ character }) => character);
  const [first, ...others] = living.filter(({ character }) => !character);
  if (characters.length === 0 || living.length === 1) return [];
  const squad = others.reduce(
    (all, { models, losses }) => ({
      ...all,
      models: all.models + models,
      losses: { ...losses, meanSlain: all.losses.meanSlain + losses.meanSlain },
    }),
    first,
  );
  const bodyguard = squad ? [{ ...squad, name: target.unit.parts[0].name }] : [];
  return [...bodyguard, ...characters].map(({ name, models, losses }) =>
    describeFate(name, models, losses),
  );
}
