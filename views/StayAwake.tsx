import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { AppState, Platform } from "react-native";
import { failed } from "../state/notice";
import { useAppDispatch } from "../state/store";

const TAG = "tournament";

function release(): void {
  // It fails only where there is no lock or no window left to hold one.
  deactivateKeepAwake(TAG).catch(() => undefined);
}

/** Keeps the screen on while it is mounted. */
export function StayAwake(): null {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const hold = (): void => {
      // Android flags the window only when no tag is held, and a recreated window has no flag.
      release();
      activateKeepAwakeAsync(TAG).catch((error: unknown) => {
        // Browsers refuse as a matter of course, such as on any page served without HTTPS.
        if (Platform.OS !== "web") dispatch(failed("The screen could not be kept awake", error));
      });
    };
    hold();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") hold();
    });
    return () => {
      subscription.remove();
      release();
    };
  }, [dispatch]);
  return null;
}
