/** Notes something guessed or left out in one unit. */
export type Remark = (text: string) => void;

/** A unit can't be read; the message says why. */
export class FaultyUnit extends Error {}

export function clipped(text: string, length: number): string {
  if (text.length <= length) return text;
  return `${text
    .slice(0, length - 1)
    .replace(/[\uD800-\uDBFF]$/, "")
    .trimEnd()}…`;
}

/** Without the list builder's marks for bold and small capitals. */
export function unmarked(text: string): string {
  return text.replace(/\*\*|\^\^/g, "");
}

/** Unmarked, and on one line. */
export function plain(text: string): string {
  return unmarked(text)
    .replace(/[’‘]/g, "'")
    .replace(/[‐‑–−]/g, "-")
    .replace(/\s+/g, " ")
    .trim();
}

export function lower(text: string): string {
  return plain(text).toLowerCase();
}

/** In lower case and the singular, for comparing names. */
export function wordsOf(name: string): string[] {
  return plain(name)
    .toLowerCase()
    .split(/[\s()[\]:,./-]+/)
    .map((word) => word.replace(/[sz]$/, ""))
    .filter(Boolean);
}
