import { useEffect, useState } from "react";
import type { Task } from "../engine";
import { runInSlices } from "./scheduler";

/**
 * As `useTask`, but no work is done before the first draw. It is cancelled when `start` changes
 * or the component goes.
 */
export function useLater<T>(start: () => Task<T>): T | undefined {
  const [done, setDone] = useState<{ start: typeof start; value: T }>();
  useEffect(
    () =>
      runInSlices(start(), {
        onDone: (value) => setDone({ start, value }),
        // Throwing from an updater hands the error to the error boundary.
        onError: (error) =>
          setDone(() => {
            throw error;
          }),
      }),
    [start],
  );
  return done?.start === start ? done.value : undefined;
}
