// The effects that a player gave to a text. Its name, text and weapons are kept only as hashes.
import { z } from "zod";
import { type Ability, abilitySchema, isCounted } from "../ability";
import type { ArmyRule } from "../army/armyRule";
import { hashOf } from "../hash";
import { nameKey } from "../names";
import type { Kind } from "../profile";

const parts = z.array(abilitySchema.omit({ name: true, text: true }));
const lessonSchema = z.object({
  attacker: parts,
  defender: parts,
  /** Who gets it, if it was taught as an army's rule. */
  units: z.array(z.string()).optional(),
});
export const lessonsSchema = z.record(z.string(), lessonSchema);

export type Lesson = z.output<typeof lessonSchema>;
/** By `lessonKey`. */
export type Lessons = z.output<typeof lessonsSchema>;

/** One name and text, with what it does in each role that its holder has. A rule is one. */
export type Passage = Pick<ArmyRule, "name" | "text"> &
  Partial<Record<Kind, Ability[]> & Pick<ArmyRule, "units">>;

export const hashOfName = (name: string): string => hashOf(nameKey(name));

export function lessonKey({ name, text }: Passage): string {
  return `${hashOfName(name)} ${hashOf(text)}`;
}

export function hasEffects({ attacker = [], defender = [] }: Passage): boolean {
  return attacker.some(isCounted) || defender.some(isCounted);
}

/** A role that the holder lacks stays as `known` has it. */
export function lessonOf(passage: Passage, known?: Lesson): Lesson {
  const partsIn = (kind: Kind): Lesson[Kind] =>
    passage[kind]
      ?.filter(isCounted)
      .map(({ name, text, ...part }) => ({ ...part, weapons: part.weapons.map(hashOfName) })) ??
    known?.[kind] ??
    [];
  const units = passage.units ?? known?.units;
  return { attacker: partsIn("attacker"), defender: partsIn("defender"), ...(units && { units }) };
}

/** Whether it does what the lesson says. Which units start with it on is their own matter. */
export function follows(passage: Passage, lesson: Lesson): boolean {
  const print = ({ attacker, defender, units = passage.units }: Lesson): string =>
    JSON.stringify([
      units,
      ...[attacker, defender].map((list) =>
        list.map(({ enabled, effects, ...limits }) =>
          [effects, limits].map((fields) => Object.entries(fields).sort()),
        ),
      ),
    ]);
  return print(lessonOf(passage, lesson)) === print(lesson);
}
