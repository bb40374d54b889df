import { useEffect, useState } from "react";
import type { Task } from "../engine";
import { runInSlices } from "./scheduler";

const STALE_FOR_MS = 300;

interface Done<T> {
  start: () => Task<T>;
  value: T;
}

/** Work starts once the frame is drawn, and is cancelled when `start` changes or the component goes. */
function useDone<T>(start: () => Task<T>): Done<T> | undefined {
  const [done, setDone] = useState<Done<T>>();
  useEffect(() => {
    const staleAt = Date.now() + STALE_FOR_MS;
    let cancel = (): void => cancelAnimationFrame(frame);
    const frame = requestAnimationFrame(() => {
      cancel = runInSlices(start(), {
        onDone: (value) => setDone({ start, value }),
        onProgress: () => Date.now() > staleAt && setDone(undefined),
        // Throwing from an updater hands the error to the error boundary.
        onError: (error) =>
          setDone(() => {
            throw error;
          }),
      });
    });
    return () => cancel();
  }, [start]);
  return done;
}

/** As `useTask`, but it never delays the draw that follows a change. */
export function useLater<T>(start: () => Task<T>): T | undefined {
  const done = useDone(start);
  return done?.start === start ? done.value : undefined;
}

/** As `useLater`, but the last value stands for a moment, so that quick work causes no flicker. */
export function useSteady<T>(start: () => Task<T>): { value?: T; fresh: boolean } {
  const done = useDone(start);
  return { value: done?.value, fresh: done?.start === start };
}
