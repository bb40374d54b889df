// What conditions can ask about the target's state: which lines live, and how much of it is left.
import { nameKey } from "../../models/names";
import type { AbilityInput, TargetCondition } from "../types";
import { modelsAliveAt, woundsLeftIn, woundsLostAt } from "./states";
import type { Target } from "./target";

/** The share of its starting strength: in models, or in wounds for a unit of one. */
function strengthAt(target: Target, state: number): number {
  const { models, woundsPerModel, groups } = target.defender;
  let started = models;
  for (let at = 0; groups && at < groups.length; at++) started += groups[at].models;
  return started > 1
    ? modelsAliveAt(target, state) / started
    : (target.pool - woundsLostAt(target, state)) / woundsPerModel;
}

const BELOW: Record<TargetCondition, number> = { targetBelowStarting: 1, targetBelowHalf: 0.5 };

export function isTargetCondition(when: string): when is TargetCondition {
  return when in BELOW;
}

export function meetsCondition(when: TargetCondition, target: Target, state: number): boolean {
  return strengthAt(target, state) < BELOW[when];
}

function anyLives(listed: number[], target: Target, state: number): boolean {
  return target.lines.some(
    (line) => listed.includes(line.listed) && woundsLeftIn(target, state, line) > 0,
  );
}

/** Whether the lines that the ability needs alive are so, and those that it needs dead. */
export function meetsLines(
  { whileAlive = [], onceDead = [] }: AbilityInput,
  target: Target,
  state: number,
): boolean {
  return (
    whileAlive.every((listed) => anyLives(listed, target, state)) &&
    !anyLives(onceDead, target, state)
  );
}

/** The `nameKey`s of the keywords that it still has. */
export function keywordsAt(target: Target, state: number): string[] {
  const { keywords, keywordLines } = target.defender;
  const all = (target.keywordKeys ??= keywords?.map(nameKey) ?? []);
  if (!keywordLines) return all;
  const lost = Object.keys(keywordLines)
    .filter((keyword) => !anyLives(keywordLines[keyword], target, state))
    .map(nameKey);
  return all.filter((key) => !lost.includes(key));
}

/** Equal for states that every condition above judges alike. */
export function standingAt(target: Target, state: number): number {
  const { lines } = target;
  const strength = strengthAt(target, state);
  let standing = +(strength < BELOW.targetBelowStarting) + +(strength < BELOW.targetBelowHalf);
  for (let at = 0; at < lines.length; at++)
    standing = 2 * standing + +(woundsLeftIn(target, state, lines[at]) > 0);
  return standing;
}
