import { type Army, unitsOf } from "../../models/army";
import { useAppSelector } from "../../state/store";

/** What a list needs to group by army. A search or a tag shows its matches whatever is folded. */
export function useArmies(
  query: string,
  tag: string | null,
): { armies: readonly Army[]; folds?: readonly string[] } {
  const armies = useAppSelector((state) => unitsOf(state.library).armies);
  const folds = useAppSelector((state) => state.settings.foldedArmies);
  return { armies, folds: tag === null && query.trim() === "" ? folds : undefined };
}
