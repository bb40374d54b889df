// What is said of a list that can't be read: what it is, then how to export one that works.
import { ImportRefused } from "../limits";

export const HOW_TO_EXPORT =
  "Build the list for 10th or 11th edition in New Recruit, choose Export, then JSON, .ros or .rosz, and import that file.";

export function refused(cause: string): ImportRefused {
  return new ImportRefused(`${cause} ${HOW_TO_EXPORT}`);
}
