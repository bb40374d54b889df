// Short enough for a tap to be heard, though each pause costs a frame.
const SLICE_MS = 40;

/** Gives a check to call in a long loop; it returns a pause to await once a slice is used up. */
export function createPacer(): () => Promise<void> | null {
  let sliceStart = Date.now();
  return () => {
    if (Date.now() - sliceStart < SLICE_MS) return null;
    // On phones setImmediate is a microtask; only a timer lets the UI draw.
    return new Promise((resume) =>
      setTimeout(() => {
        sliceStart = Date.now();
        resume();
      }, 0),
    );
  };
}
