export const MISSING = "—";

export function formatCount(count: number): string {
  return `${count}`.replace(/\B(?=(\d{3})+$)/g, ",");
}

export function counted(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? "" : "s"}`;
}

/** A mean, which reads as 0 only when it is 0. */
export function formatMean(mean: number, digits = 1): string {
  const smallest = 10 ** -digits;
  if (mean > 0 && mean < smallest / 2) return `<${smallest.toFixed(digits)}`;
  return mean >= 1_000 ? formatCount(Math.round(mean)) : mean.toFixed(digits);
}

/** No outcome of an attack is certain, so this never gives 100%; and 0% only for the impossible. */
export function formatChance(chance: number, possible = true): string {
  if (!possible) return "0%";
  if (chance < 0.01) return "<1%";
  return chance > 0.99 ? ">99%" : `${Math.round(chance * 100)}%`;
}

export function formatWipe(figures: { wipeChance: number; canWipe: boolean }): string {
  return formatChance(figures.wipeChance, figures.canWipe);
}

export function formatRoi(roi: number | null): string {
  if (roi === null) return MISSING;
  return roi > 0 && roi < 1 ? "<1%" : `${formatCount(Math.round(roi))}%`;
}

/** A change in a mean, such as "+0.8"; null when it is only rounding error. */
export function formatChange(change: number): string | null {
  const size = Math.abs(change);
  if (size < 1e-9) return null;
  if (size < 0.005) return "≈0";
  return `${change > 0 ? "+" : "−"}${size.toFixed(size < 0.095 ? 2 : size < 99.95 ? 1 : 0)}`;
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** A longer list ends in a line that counts the rest. */
export function firstLines(lines: readonly string[], most: number, all = lines.length): string[] {
  const rest = all > most ? [`and ${formatCount(all - most)} more`] : [];
  return [...lines.slice(0, most), ...rest];
}
