import { useEffect, useState } from "react";

export interface Unfolded {
  open: boolean;
  onOpen: (open: boolean) => void;
}

export function useUnfolded(): Unfolded {
  const [open, onOpen] = useState(false);
  return { open, onOpen };
}

/** An error opens the fold that holds it, which then stays open. */
export function useOpenOnError(hasError: boolean, { open, onOpen }: Unfolded): void {
  useEffect(() => {
    if (hasError && !open) onOpen(true);
  }, [hasError, open, onOpen]);
}
