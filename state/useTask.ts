import { useEffect, useMemo, useState } from "react";
import type { Task } from "../engine";
import { advance, runInSlices } from "./scheduler";

/**
 * The result of the task that `start` makes: in the same render when it is quick, and otherwise
 * undefined until it is done. `start` must keep its identity while its inputs stay the same.
 */
export function useTask<T>(start: () => Task<T>): T | undefined {
  const job = useMemo(() => {
    const task = start();
    return { task, first: advance(task) };
  }, [start]);
  const [late, setLate] = useState<{ job: typeof job; value: T }>();

  useEffect(() => {
    if (job.first.done) return undefined;
    return runInSlices(job.task, {
      onDone: (value) => setLate({ job, value }),
      // Throwing from an updater hands the error to the error boundary.
      onError: (error) =>
        setLate(() => {
          throw error;
        }),
    });
  }, [job]);

  if (job.first.done) return job.first.value;
  return late?.job === job ? late.value : undefined;
}
