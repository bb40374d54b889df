// Which chips take a place in the row for this pair, and where. Nothing is solved to choose them.
import type { LiveTable } from "../table";
import { buffsFor, factsFor, rulesFor } from "./relevance";
import { rulesThatAreOn } from "./rules";
import { type GameChip, MAIN_CHIPS, keyOf, modifiersThatAreOn } from "./toggles";

const [COVER] = MAIN_CHIPS;

function without(chips: readonly GameChip[], others: readonly GameChip[]): GameChip[] {
  const keys = others.map(keyOf);
  return chips.filter((chip) => !keys.includes(keyOf(chip)));
}

/** An army's switches lead, since they outlast the turn and are the easiest to forget. */
function allThatIsOn(table: LiveTable): GameChip[] {
  const rules = rulesThatAreOn(table);
  const armies = rules.filter(({ wholeSide }) => wholeSide);
  return [...armies, ...without(rules, armies), ...modifiersThatAreOn(table)];
}

/** What is on, and has no chip in the row. */
export function onElsewhere(table: LiveTable, row: readonly GameChip[]): GameChip[] {
  return without(allThatIsOn(table), row);
}

/** Cover, what is on, facts, rules, then buffs. A chip of the `last` row keeps its place. */
export function chooseRow(
  table: LiveTable,
  places: number,
  last: readonly GameChip[] = [],
): GameChip[] {
  const wanted = [
    COVER,
    ...allThatIsOn(table),
    ...factsFor(table),
    ...rulesFor(table),
    ...buffsFor(table),
  ];
  const chosen = [...new Map(wanted.map((chip) => [keyOf(chip), chip])).values()].slice(0, places);
  const staying = chosen.map((_, at) =>
    chosen.find((chip) => last[at] && keyOf(chip) === keyOf(last[at])),
  );
  const joining = chosen.filter((chip) => !staying.includes(chip));
  return staying.flatMap((chip) => chip ?? joining.splice(0, 1));
}

/** All that the row is chosen for. No tap on one of its chips changes this. */
export function occasionOf(table: LiveTable, row: readonly GameChip[]): string {
  const { inHand, target, attack } = table.fight;
  const units = [inHand, target].map(({ side, id, unit }) => [side, id, unit.name]);
  const { keywords } = attack.defender;
  const sizes = [inHand.attacker.models, attack.situation.woundsLost];
  return JSON.stringify([
    table.ruleset,
    units,
    inHand.phase,
    keywords,
    sizes,
    inHand.batteries.map(({ firing }) => firing),
    onElsewhere(table, row).map(keyOf),
  ]);
}
