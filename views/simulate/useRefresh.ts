import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { selectIsRefreshDue, startRun } from "../../state/run";
import { selectInputs } from "../../state/simulationSelectors";
import { useAppDispatch, useAppSelector } from "../../state/store";

/** While the screen shows, each change that is quick to run refreshes the results. */
export function useRefresh(): void {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const due = useAppSelector(
    (state) => focused && selectIsRefreshDue(state) && selectInputs(state),
  );
  useEffect(() => {
    if (due) dispatch(startRun("refresh"));
  }, [due, dispatch]);
}
