import { useCallback } from "react";
import type { Task } from "../../../engine";
import { useSteady } from "../../../state/useLater";

/** One draws the card, one the chips' figures, and one is spare for a slow phone. */
const FRAMES_AHEAD = 3;

/** Starts late, so that its slices of work don't hold up the drawing of the chips' figures. */
export function useAfterChips<I, T>(
  ask: (input: I) => Task<T>,
  input: I,
): { value?: T; fresh: boolean } {
  return useSteady(
    useCallback(() => ask(input), [ask, input]),
    FRAMES_AHEAD,
  );
}
