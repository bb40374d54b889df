// Runs engine tasks in slices. Tasks share a budget per turn of the event loop, so that twenty of
// them block the UI no longer than one.
import type { Task } from "../engine";

const SLICE_MS = 20;

type Advance<T> = { done: true; value: T } | { done: false; progress: number };

function workUntil<T>(task: Task<T>, deadline: number): Advance<T> {
  let progress = 0;
  while (performance.now() < deadline) {
    const step = task.next();
    if (step.done) return { done: true, value: step.value };
    progress += step.value;
  }
  return { done: false, progress };
}

let spentInRender: number | null = null;

/** For a render. It has a budget of its own, so that background work never blanks the card. */
export function advance<T>(task: Task<T>): Advance<T> {
  if (spentInRender === null) setTimeout(() => (spentInRender = null), 0);
  const start = performance.now() - (spentInRender ??= 0);
  const step = workUntil(task, start + SLICE_MS);
  spentInRender = performance.now() - start;
  return step;
}

/** The longest wait first, so that a long task starves no other. */
const waiting = new Set<(deadline: number) => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

// On phones setImmediate is a microtask; only a timer lets the UI draw.
function scheduleSlice(): void {
  clearTimeout(timer);
  if (waiting.size > 0) timer = setTimeout(slice, 0);
}

function slice(): void {
  const deadline = performance.now() + SLICE_MS;
  try {
    for (const job of [...waiting]) {
      if (performance.now() < deadline && waiting.delete(job)) job(deadline);
    }
  } finally {
    scheduleSlice();
  }
}

interface Callbacks<T> {
  onDone: (value: T) => void;
  onError: (error: unknown) => void;
  onProgress?: (share: number) => void;
}

/** Returns a function that cancels the task. */
export function runInSlices<T>(task: Task<T>, callbacks: Callbacks<T>): () => void {
  let share = 0;
  const job = (deadline: number): void => {
    let step: Advance<T>;
    try {
      step = workUntil(task, deadline);
    } catch (error) {
      return callbacks.onError(error);
    }
    if (step.done) return callbacks.onDone(step.value);
    waiting.add(job);
    callbacks.onProgress?.((share += step.progress));
  };
  waiting.add(job);
  scheduleSlice();
  return () => void waiting.delete(job);
}
