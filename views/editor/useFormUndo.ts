import { useEffect, useRef } from "react";
import { noticeDismissed, undoable } from "../../state/notice";
import { useAppDispatch } from "../../state/store";

/** Offers Undo for a change to a form. The offer leaves with the form, as it could do nothing after. */
export function useFormUndo(): (text: string, undo: () => void) => void {
  const dispatch = useAppDispatch();
  const offered = useRef<() => void>(undefined);
  useEffect(
    () => () =>
      dispatch((_, getState) => {
        const { notice } = getState();
        if (notice?.tone === "undo" && notice.undo === offered.current) dispatch(noticeDismissed());
      }),
    [dispatch],
  );
  return (text, undo) => {
    offered.current = undo;
    dispatch(undoable(text, undo));
  };
}
