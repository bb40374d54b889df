// The More sheet's sections, cut into the lines that it draws.
import type { Move } from "../moves";
import type { LiveTable } from "../table";
import type { ChipSection } from "./sections";
import { type GameChip, type ModifierChip, modifierToggle, setChip } from "./toggles";

/** Chips side by side, or the modifiers of one slot as a stepper. A section's first has its title. */
export type Line = { title: string } & ({ chips: GameChip[] } | { run: ModifierChip[] });

function runOf({ owner, modifier }: ModifierChip, chips: readonly GameChip[]): ModifierChip[] {
  return chips.filter(
    (chip): chip is ModifierChip =>
      "modifier" in chip && chip.owner === owner && chip.modifier.slot === modifier.slot,
  );
}

/** A rule has a line to itself, for it says what it does. */
export function linesOf({ title, chips }: ChipSection, perLine: number): Line[] {
  const rules = chips.filter((chip) => "fact" in chip);
  const runs = chips.flatMap((chip) => {
    const run = "modifier" in chip ? runOf(chip, chips) : [];
    return run[0] === chip ? [run] : [];
  });
  const singles = runs.filter((run) => run.length === 1).flat();
  return [
    ...rules.map((chip) => ({ chips: [chip] })),
    ...Array.from({ length: Math.ceil(singles.length / perLine) }, (_, line) => ({
      chips: singles.slice(line * perLine, (line + 1) * perLine),
    })),
    ...runs.filter((run) => run.length > 1).map((run) => ({ run })),
  ].map((line, at) => ({ ...line, title: at === 0 ? title : "" }));
}

/** From 1, and 0 when none is on. */
export function stepOf(table: LiveTable, run: readonly ModifierChip[]): number {
  return run.findIndex((chip) => modifierToggle(table, chip).on) + 1;
}

export function stepTo(table: LiveTable, run: readonly ModifierChip[], step: number): Move {
  if (step > 0) return setChip(table, run[step - 1], true);
  // Each of them, or the army's step would come back as the unit's own goes.
  return (game) => run.forEach((chip) => setChip(table, chip, false)(game));
}
