import { handOverText } from "../storage/share";
import { failed, recovered, succeeded } from "./notice";
import type { Thunk } from "./store";

const FAILURE = "It could not be shared";

/** Opens the system's share sheet; in a browser it copies, and says so. */
export function shareText(text: string): Thunk<Promise<void>> {
  return async (dispatch) => {
    try {
      const how = await handOverText(text);
      dispatch(how === "copied" ? succeeded("Copied to the clipboard") : recovered(FAILURE));
    } catch (error) {
      dispatch(failed(FAILURE, error));
    }
  };
}
