import { useCallback, useState } from "react";
import type { Draft } from "../../models/profile";

interface TypedUnit {
  /** The last one that made sense. */
  unit: Draft;
  /** False while what is typed makes no unit. */
  isClear: boolean;
  onChange: (unit: Draft | null) => void;
}

export function useTypedUnit(start: () => Draft): TypedUnit {
  const [unit, setUnit] = useState(start);
  const [isClear, setIsClear] = useState(true);
  const onChange = useCallback((next: Draft | null): void => {
    setIsClear(next !== null);
    if (next) setUnit(next);
  }, []);
  return { unit, isClear, onChange };
}
