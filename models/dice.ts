export interface Dice {
  count: number;
  sides: number;
  flat: number;
}

const GRAMMAR = /^(?:(\d*)D([36])(?:\+(\d+))?|\+?(\d+))$/;

/** Reads a stored expression such as `3`, `D6` or `2D3+1`; null if it is not one. */
export function parseDice(text: string): Dice | null {
  const parts = GRAMMAR.exec(text);
  if (!parts) return null;
  if (parts[4] !== undefined) return { count: 0, sides: 0, flat: +parts[4] };
  return { count: parts[1] ? +parts[1] : 1, sides: +parts[2], flat: parts[3] ? +parts[3] : 0 };
}

/** Turns `d6 + 1` into `D6+1`. A space between digits stays, so that `1 2` is not read as 12. */
export function tidyDice(typed: string): string {
  return typed
    .trim()
    .toUpperCase()
    .replace(/\s+/g, " ")
    .replace(/ ?([D+]) ?/g, "$1");
}
