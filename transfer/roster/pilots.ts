// A roster lists a pilot among the models, though it is not on the table with them.
import type { Selection } from "./tree";
import { type Remark, lower } from "./wording";

interface Listed {
  selection: Selection;
}

/** Its own rule sets it up once another of the unit's models is destroyed. */
function appearsLater({ selection }: Listed, all: Listed[]): boolean {
  const others = all.map((each) => each.selection.name).filter((name) => name !== selection.name);
  return selection.profiles.some(({ text }) => {
    const said = lower(text);
    return (
      /destroyed|destruction|\bdies\b/.test(said) &&
      /disembark|\bset up\b/.test(said) &&
      !/this model is destroyed/.test(said) &&
      others.some((name) => said.includes(lower(name)))
    );
  });
}

export function presentAtStart<T extends Listed>(found: T[], remark: Remark): T[] {
  const later = found.filter((each) => appearsLater(each, found));
  if (later.length === found.length) return found;
  for (const { selection } of later)
    remark(`${selection.name} is left out, as it appears only once another model is destroyed.`);
  return found.filter((each) => !later.includes(each));
}
