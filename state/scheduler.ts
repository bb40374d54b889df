// Runs engine tasks in slices. Tasks share a budget per turn of the event loop, so that twenty of
// them block the UI no longer than one.
import type { Task } from "../engine";

const SLICE_MS = 20;

type Advance<T> = { done: true; value: T } | { done: false; progress: number };

/** Gives a function that works on a task for what is left of the budget. */
function createBudget(): <T>(task: Task<T>) => Advance<T> {
  let spentMs: number | null = null;
  return (task) => {
    if (spentMs === null) {
      spentMs = 0;
      setTimeout(() => (spentMs = null), 0);
    }
    const start = performance.now() - spentMs;
    let progress = 0;
    while (spentMs < SLICE_MS) {
      const step = task.next();
      spentMs = performance.now() - start;
      if (step.done) return { done: true, value: step.value };
      progress += step.value;
    }
    return { done: false, progress };
  };
}

/** For a render. It has a budget of its own, so that background work never blanks the card. */
export const advance = createBudget();
const advanceInBackground = createBudget();

interface Callbacks<T> {
  onDone: (value: T) => void;
  onError: (error: unknown) => void;
  onProgress?: (share: number) => void;
}

/** Returns a function that cancels the task. */
export function runInSlices<T>(task: Task<T>, callbacks: Callbacks<T>): () => void {
  let share = 0;
  // On phones setImmediate is a microtask; only a timer lets the UI draw.
  let timer = setTimeout(slice, 0);

  function slice(): void {
    let step: Advance<T>;
    try {
      step = advanceInBackground(task);
    } catch (error) {
      return callbacks.onError(error);
    }
    if (step.done) return callbacks.onDone(step.value);
    timer = setTimeout(slice, 0);
    callbacks.onProgress?.((share += step.progress));
  }
  return () => clearTimeout(timer);
}
