import { useState } from "react";

/** The last value that was not undefined, so that a page keeps its shape while work is redone. */
export function useLatest<T>(value: T | undefined): T | undefined {
  const [latest, setLatest] = useState({ value });
  if (value === undefined) return latest.value;
  if (value !== latest.value) setLatest({ value });
  return value;
}
