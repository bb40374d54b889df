const MB = 1024 * 1024;

export const FORMAT_VERSION = 1;
const MAX_FILE_BYTES = 10 * MB;
export const MAX_UNPACKED_BYTES = 50 * MB;
export const MAX_ZIP_FILES = 5_000;
/** The characters of records in each file of an export. */
export const PART_LENGTH = 1_900_000;

/** The whole file is turned down; the message says why. */
export class ImportRefused extends Error {}

export function megabytes(bytes: number): string {
  return `${bytes / MB} MB`;
}

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_BYTES) {
    const limit = megabytes(MAX_FILE_BYTES);
    throw new ImportRefused(`The file is larger than ${limit}. Split it, or pack it as a ZIP.`);
  }
}

export function unreadable(why: string): ImportRefused {
  return new ImportRefused(`File could not be read: ${why}`);
}
