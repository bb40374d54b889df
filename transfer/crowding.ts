// The memory that parsing takes goes by a file's brackets and commas, not by its length: 48 MB of
// `{}` would need about a gigabyte.
import { MAX_BRACKETS, MAX_COMMAS, TooLarge } from "./limits";

function countIn(bytes: Uint8Array, mark: string): number {
  const byte = mark.charCodeAt(0);
  let count = 0;
  for (let at = bytes.indexOf(byte); at >= 0; at = bytes.indexOf(byte, at + 1)) count++;
  return count;
}

/** Gives a check to call with each piece of a file of `size` bytes. It throws past a limit. */
export function createCrowdingCheck(size: number): (piece: Uint8Array) => void {
  let brackets = 0;
  let commas = 0;
  return (piece) => {
    if (size > MAX_BRACKETS) brackets += countIn(piece, "{") + countIn(piece, "[");
    if (size > MAX_COMMAS) commas += countIn(piece, ",");
    if (brackets > MAX_BRACKETS || commas > MAX_COMMAS) {
      throw new TooLarge("A file holds too many records to read. Split it into smaller files.");
    }
  };
}
