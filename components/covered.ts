import { createContext, useContext, useState } from "react";

/** True while a screen lies over the one that the player was using, as an opened file's does. */
export const Covered = createContext(false);

/** Whether a sheet or dialog belongs to the screen underneath, and so waits out of sight. */
export function useIsCovered(): boolean {
  const covered = useContext(Covered);
  const [belongsToCover] = useState(covered);
  return covered && !belongsToCover;
}
