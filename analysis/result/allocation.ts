// Which of a mixed target's stat lines takes the wounds: the player's say, and what came of it.
import { explain } from "../../engine";
import {
  type Allocation,
  type Combatant,
  type LineLeft,
  type Unit,
  resolveDefender,
  whatIsLeft,
} from "../../models/army";
import { type Attack, linesStanding } from "../../models/attack";

export interface AllocationChoice {
  key: keyof Allocation;
  title: string;
  /** The first is chosen unless the player says otherwise. */
  lines: LineLeft[];
}

const TITLES = { hitFirst: "Hit first", precisionAt: "Precision aims at" } as const;

/** Those with at least two living stat lines to choose from. */
export function allocationChoices({ unit, overlay }: Combatant): AllocationChoice[] {
  const groups = resolveDefender(unit, overlay)?.defender.groups ?? [];
  const lines = whatIsLeft(unit, overlay).lines.filter(({ part }) => part.defender);
  return (["hitFirst", "precisionAt"] as const)
    .map((key) => ({
      key,
      title: TITLES[key],
      lines: lines.filter(
        ({ modelsLeft }, at) =>
          modelsLeft > 0 && !!groups[at - 1]?.character === (key === "precisionAt"),
      ),
    }))
    .filter((choice) => choice.lines.length > 1);
}

/** Choosing the first line leaves nothing to remember. */
export function withChoice(
  allocation: Allocation | undefined,
  { key, lines }: AllocationChoice,
  line: LineLeft,
): Allocation {
  const { [key]: _, ...others } = allocation ?? {};
  return line === lines[0] ? others : { ...others, [key]: line.key };
}

/** What the player has set: "Hit first: Shields". */
export function describeAllocation(unit: Unit, allocation?: Allocation): string[] {
  if (!allocation) return [];
  const { lines } = whatIsLeft(unit);
  return (["hitFirst", "precisionAt"] as const).flatMap((key) => {
    const line = lines.find((each) => each.key === allocation[key]);
    return line ? `${TITLES[key]}: ${line.name}` : [];
  });
}

/** For a mixed unit, as the first attacker starts: whose Toughness counts, and who is hit first. */
export function describeOrder(attack: Attack): string | null {
  const lines = linesStanding(attack);
  if (lines.filter(({ models }) => models > 0).length < 2) return null;
  const { toughnessOf, hitFirst, precisionAt } = explain(
    attack.situation,
    attack.attackers[0],
    attack.defender,
  ).target;
  return [
    `Toughness ${lines[toughnessOf].line.toughness}, from ${lines[toughnessOf].name}`,
    `${TITLES.hitFirst}: ${lines[hitFirst].name}`,
    ...(precisionAt === null ? [] : [`${TITLES.precisionAt}: ${lines[precisionAt].name}`]),
  ].join(" · ");
}
