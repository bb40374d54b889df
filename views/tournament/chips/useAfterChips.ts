import { useCallback, useDeferredValue } from "react";
import type { Task } from "../../../engine";
import { useSteady } from "../../../state/useLater";

/** Tasks are served in the order in which they start, so one that starts late lets the chips go first. */
export function useAfterChips<I, T>(
  ask: (input: I) => Task<T>,
  input: I,
): { value?: T; fresh: boolean } {
  const deferred = useDeferredValue(input);
  const { value, fresh } = useSteady(useCallback(() => ask(deferred), [ask, deferred]));
  return { value, fresh: fresh && deferred === input };
}
