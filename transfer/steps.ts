/** Work that may pause at each `yield`. It has the shape of the engine's tasks, so their scheduler runs it. */
export type Steps<T> = Generator<number, T, void>;

/** Takes steps to their end. The app's own lets the UI draw between them. */
export type Runner = <T>(steps: Steps<T>) => T | Promise<T>;

export function atOnce<T>(steps: Steps<T>): T {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
