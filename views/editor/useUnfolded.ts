import { useState } from "react";
import { get, useFormState } from "react-hook-form";

/** Whether a fold is open. An error in one of the named fields opens it, and it then stays open. */
export function useUnfolded(names: string[], initially: boolean): [boolean, () => void] {
  const { errors } = useFormState();
  const [open, setOpen] = useState(initially);
  if (!open && names.some((name) => get(errors, name))) setOpen(true);
  return [open, () => setOpen(!open)];
}
