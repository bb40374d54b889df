import type * as Native from "./share";

export const handOverText: typeof Native.handOverText = async (text) => {
  if (!navigator.clipboard) throw new Error("the browser allows copying only on secure pages");
  await navigator.clipboard.writeText(text);
  return "copied";
};
