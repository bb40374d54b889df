// A unit's name in the parts that the grid shortens one by one, so that its end stays in view.
export interface NameParts {
  stem: string;
  /** Its leaders or army. */
  joined: string;
  /** Its number, copy mark and count, which are never cut. */
  marks: string;
}

const MARKS = /(?: \((?:\d+|copy(?: \d+)?)\))*(?: ×\d+)?$/;
const JOINED = / [+(]/;
/** What fits one line of the narrowest heading. */
const SHORT = 11;

export function nameParts(name: string): NameParts {
  if (name.length <= SHORT) return { stem: name, joined: "", marks: "" };
  const rest = name.replace(MARKS, "");
  const [stem] = rest.split(JOINED, 1);
  return { stem, joined: rest.slice(stem.length).trim(), marks: name.slice(rest.length).trim() };
}
