const MB = 1024 * 1024;

export const FORMAT_VERSION = 1;
export const MAX_FILE_BYTES = 10 * MB;
export const MAX_ZIP_FILES = 5_000;
/** Enough for a .rosz in a ZIP that a mail program has zipped again. */
export const MAX_ZIP_DEPTH = 3;
/** Version 1.0 of the app exported 5,000 profiles to a file, however large they were. */
export const MAX_ENTRY_BYTES = 100 * MB;
export const MAX_UNPACKED_BYTES = 500 * MB;

// In one file; see crowding.ts.
export const MAX_BRACKETS = 2_000_000;
export const MAX_COMMAS = 6_000_000;
/** The characters of records in each file of an export: too few to pass any limit here. */
export const PART_LENGTH = 1_900_000;

export const MAX_ROSTERS = 100;
export const MAX_PROFILES = 250_000;
/** Junk records can be two bytes each; listing millions of them would help nobody. */
export const MAX_INVALID = 50_000;

/** A file is turned down; the message says why. */
export class ImportRefused extends Error {}

/** Past a limit, which ends the whole import, even where the cause is one file in a ZIP. */
export class TooLarge extends ImportRefused {}

export function megabytes(bytes: number): string {
  return `${bytes / MB} MB`;
}

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_BYTES) {
    const limit = megabytes(MAX_FILE_BYTES);
    throw new TooLarge(`The file is larger than ${limit}. Split its contents into smaller files.`);
  }
}

/** A roster is parsed whole, so zipping it wins it no more room. */
export function checkRosterSize(bytes: number): void {
  if (bytes > MAX_FILE_BYTES) {
    throw new TooLarge(`A roster unpacks to more than ${megabytes(MAX_FILE_BYTES)}.`);
  }
}

export function unreadable(why: string): ImportRefused {
  return new ImportRefused(`File could not be read: ${why}`);
}
