import type { Task } from "../../engine";

/** Keeps what `ask` finds for as long as its key lives. All who wait for it work on one task. */
export function kept<K extends object, T>(ask: (key: K) => Task<T>): (key: K) => Task<T> {
  const known = new WeakMap<K, T>();
  const begun = new WeakMap<K, Task<T>>();
  return function* (key) {
    while (!known.has(key)) {
      const task = begun.get(key) ?? ask(key);
      // One that throws is not put back, so the next to ask meets the error too.
      begun.delete(key);
      const step = task.next();
      if (step.done) known.set(key, step.value);
      else {
        begun.set(key, task);
        yield step.value;
      }
    }
    return known.get(key) as T;
  };
}
