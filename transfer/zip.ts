import { buf as crc32 } from "crc-32";
import JSZip from "jszip";
import { formatCount, messageOf } from "../utils/format";
import { createCrowdingCheck } from "./crowding";
import {
  MAX_ENTRY_BYTES,
  MAX_FILE_BYTES,
  MAX_UNPACKED_BYTES,
  MAX_ZIP_FILES,
  TooLarge,
  megabytes,
  unreadable,
} from "./limits";
import { drain } from "./stream";

/** A file to import. One in a ZIP is unpacked when it is read, so that only one is in memory. */
export interface Entry {
  name: string;
  /** What its name promises. Its content decides, but only a broken promise counts as invalid. */
  expected: "json" | "roster" | null;
  read: () => Promise<Uint8Array>;
}

/** What is left of the limits, which a ZIP shares with the ZIPs inside it. */
export interface Allowance {
  files: number;
  bytes: number;
}

// JSZip documents internalStream but leaves it out of its types.
type Packed = JSZip.JSZipObject & {
  internalStream(type: "uint8array"): JSZip.JSZipStreamHelper<Uint8Array>;
  /** JSZip's own checksum option would unpack everything at once, past any limit. */
  _data: { crc32?: number; uncompressedSize?: number };
};

const MAC_METADATA = /(^|\/)(__MACOSX\/|\._)/;

export function isZip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b;
}

export function fullAllowance(): Allowance {
  return { files: MAX_ZIP_FILES, bytes: MAX_UNPACKED_BYTES };
}

function expectedOf({ name }: Packed): Entry["expected"] {
  if (/\.json$/i.test(name)) return "json";
  return /\.rosz?$/i.test(name) ? "roster" : null;
}

function statedSize(file: Packed): number {
  // JSZip reads the size as a signed number.
  return (file._data.uncompressedSize ?? 0) >>> 0;
}

/** A stated size can lie, so unpacking stops where a file passes its own. */
async function inflate(file: Packed): Promise<Uint8Array> {
  const damaged = unreadable("it is damaged.");
  const checkCrowding = createCrowdingCheck(statedSize(file));
  let room = statedSize(file);
  let checksum = 0;
  const onChunk = (chunk: Uint8Array): void => {
    room -= chunk.length;
    if (room < 0) throw damaged;
    checkCrowding(chunk);
    checksum = crc32(chunk, checksum);
  };
  const bytes = await drain(file.internalStream("uint8array"), { onChunk }).catch(
    (error: unknown) => {
      throw error instanceof TooLarge ? error : damaged;
    },
  );
  if (checksum !== (file._data.crc32 ?? 0)) throw damaged;
  return bytes;
}

function checkSizes(files: Packed[], allowance: Allowance): void {
  const large = files.find((file) => statedSize(file) > MAX_ENTRY_BYTES);
  if (large) {
    throw new TooLarge(`${large.name} unpacks to more than ${megabytes(MAX_ENTRY_BYTES)}.`);
  }
  allowance.bytes -= files.reduce((total, file) => total + statedSize(file), 0);
  if (allowance.bytes < 0) {
    throw new TooLarge(`The ZIP unpacks to more than ${megabytes(MAX_UNPACKED_BYTES)}.`);
  }
}

function causeOf(message: string): string {
  if (/encrypted/i.test(message)) return "the ZIP has a password.";
  return /compression/i.test(message)
    ? "the ZIP uses a compression that the app can’t unpack. Zip it again with Deflate, the usual one."
    : "the ZIP is damaged or cut short.";
}

/** The files of a ZIP, but for the metadata that macOS adds. */
export async function listEntries(bytes: Uint8Array, allowance: Allowance): Promise<Entry[]> {
  const zip = await JSZip.loadAsync(bytes).catch((error: unknown) => {
    throw unreadable(causeOf(messageOf(error)));
  });
  const files = zip.filter((_, file) => !file.dir) as Packed[];
  allowance.files -= files.length;
  if (allowance.files < 0) {
    throw new TooLarge(`The ZIP holds more than ${formatCount(MAX_ZIP_FILES)} files.`);
  }
  const members = files.filter((file) => !MAC_METADATA.test(file.name));
  // A film beside a roster must not end the import.
  const isOpened = (file: Packed): boolean =>
    !!expectedOf(file) || statedSize(file) <= MAX_FILE_BYTES;
  checkSizes(members.filter(isOpened), allowance);
  const unopened = `It is over ${megabytes(MAX_FILE_BYTES)}. If it holds profiles, name it .json.`;
  return members.map((file) => ({
    name: file.name,
    expected: expectedOf(file),
    read: () => (isOpened(file) ? inflate(file) : Promise.reject(new Error(unopened))),
  }));
}
