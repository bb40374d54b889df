// Makes a list's abilities comparable with stored ones, which may have been taught or read otherwise.
import { type Ability, isCounted } from "../../models/ability";
import type { ArmyRule } from "../../models/army/armyRule";
import { type Passage, hasEffects } from "../../models/lessons/lesson";
import { type Holder, passagesOf, revised } from "../../models/lessons/passages";
import type { Teacher } from "../../models/lessons/teach";
import { nameKey, splitNumber } from "../../models/names";
import type { Draft, Kind } from "../../models/profile";
import type { Match } from "./match";

/** Earlier versions named the further parts of an ability "Name (2)". */
export const stemKey = ({ name }: { name: string }): string => nameKey(splitNumber(name).stem);

export const keptRemark = (name: string): string =>
  `${name}: its new text is not understood, so it keeps its effects. Check them.`;

/** A passage that is not understood takes the effects that it had in `olds`. */
export function keepingEffects<P extends Passage>(passage: P, olds: readonly Passage[]): P {
  const had = olds.filter((old) => stemKey(old) === stemKey(passage) && hasEffects(old));
  if (hasEffects(passage) || had.length === 0) return passage;
  const partsIn = (kind: Kind): Ability[] =>
    had.flatMap((old) => old[kind] ?? []).map((part) => ({ ...part, text: passage.text }));
  const { units } = had[0];
  const roles = { attacker: partsIn("attacker"), defender: partsIn("defender") };
  return { ...passage, ...roles, ...(units && { units }) };
}

/** With lessons in what the list says and said, so that a lesson is not taken for an edit. */
export function reread(match: Match, teach: Teacher): Match & { remarks: string[] } {
  const { stored, listed } = match;
  const last = match.last && {
    ...match.last,
    said: revised(match.last.said, teach),
    gives: match.last.gives?.map(teach),
  };
  const remarks: string[] = [];
  if (!listed) return { ...match, last, remarks };
  const before: Holder = last?.said ?? stored ?? {};
  const olds = passagesOf(before);
  const unit = revised(revised(listed.unit, teach), (passage) => {
    const isReworded = !olds.some(({ text }) => text === passage.text);
    // Without a record, the same text is read afresh.
    const kept = last || isReworded ? keepingEffects(passage, olds) : passage;
    if (kept !== passage && isReworded) remarks.push(keptRemark(passage.name));
    return kept;
  });
  return { last, stored, listed: { ...listed, unit }, remarks };
}

/** Earlier versions put a copy of each of the army's rules on every unit. */
export function withoutCopies(role: Draft, listed: Draft, rules: readonly ArmyRule[]): Draft {
  const isCopy = (ability: Ability): boolean => {
    const isIt = (other: { name: string }): boolean => stemKey(other) === stemKey(ability);
    const rule = rules.find((each) => each.bearer === null && isIt(each));
    return !!rule && !listed.abilities.some(isIt) && (hasEffects(rule) || !isCounted(ability));
  };
  return { ...role, abilities: role.abilities.filter((ability) => !isCopy(ability)) };
}
