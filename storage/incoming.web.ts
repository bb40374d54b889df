import type * as Native from "./incoming";

/** No other app can hand a file to a page. */
export const watchOpenedFiles: typeof Native.watchOpenedFiles = () => () => undefined;
