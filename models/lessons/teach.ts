// Gives lessons to the passages that they are for.
import type { Ability } from "../ability";
import type { Kind } from "../profile";
import {
  type Lesson,
  type Lessons,
  type Passage,
  follows,
  hasEffects,
  hashOfName,
  lessonKey,
} from "./lesson";

export type Teacher = <P extends Passage>(passage: P) => P;

interface Armed {
  weapons: readonly { name: string }[];
}

/** A rule needs no ability to keep its text, but a unit does. */
function unlearned<P extends Passage>(passage: P): P {
  const kind = passage.attacker?.length ? "attacker" : "defender";
  const blank = passage.units ? [] : [{ ...passage[kind]?.[0], effects: {} }];
  return { ...passage, attacker: [], defender: [], [kind]: blank };
}

/**
 * Serves passages without effects, and those that followed an `earlier` lesson which has changed.
 * A lesson's weapons are found among those of `attackers`.
 */
export function teacherOf(
  lessons: Lessons,
  attackers: readonly Armed[],
  earlier = lessons,
): Teacher {
  let weaponNames: Map<string, string> | undefined;
  function weaponNamed(hash: string): string | [] {
    if (!weaponNames) {
      const names = new Set(attackers.flatMap(({ weapons }) => weapons.map(({ name }) => name)));
      weaponNames = new Map([...names].map((name) => [hashOfName(name), name]));
    }
    return weaponNames.get(hash) ?? [];
  }

  function given<P extends Passage>(passage: P, lesson: Lesson): P {
    const { name, text, units } = passage;
    const partsIn = (kind: Kind): Ability[] | undefined =>
      passage[kind] &&
      lesson[kind].flatMap((part) => {
        const weapons = part.weapons.flatMap(weaponNamed);
        // An empty list would mean every weapon.
        return weapons.length === 0 && part.weapons.length > 0
          ? []
          : { name, ...part, weapons, text };
      });
    const roles = { attacker: partsIn("attacker"), defender: partsIn("defender") };
    return { ...passage, ...roles, ...(units && { units: lesson.units ?? units }) };
  }

  return (passage) => {
    if (passage.text === "") return passage;
    const key = lessonKey(passage);
    const [lesson, old]: (Lesson | undefined)[] = [lessons[key], earlier[key]];
    const isCounted = hasEffects(passage);
    if (isCounted && (!old || old === lesson || !follows(passage, old))) return passage;
    const taught = lesson && given(passage, lesson);
    if (taught && hasEffects(taught)) return taught;
    return isCounted ? unlearned(passage) : passage;
  };
}
