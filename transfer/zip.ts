import { buf as crc32 } from "crc-32";
import JSZip from "jszip";
import { formatCount, messageOf } from "../utils/format";
import { createPacer } from "../utils/pacing";
import { ImportRefused, MAX_UNPACKED_BYTES, MAX_ZIP_FILES, megabytes, unreadable } from "./limits";

export interface Entry {
  name: string;
  /** An error where the entry is damaged. */
  content: Uint8Array | Error;
}

// JSZip documents internalStream but leaves it out of its types.
type Streamable = JSZip.JSZipObject & {
  internalStream(type: "uint8array"): JSZip.JSZipStreamHelper<Uint8Array>;
  /** JSZip's own checksum option would unpack everything at once, past any limit. */
  _data: { crc32?: number };
};

const MAC_METADATA = /(^|\/)(__MACOSX\/|\._)/;

export function isZip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b;
}

function join(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  chunks.reduce((offset, chunk) => (bytes.set(chunk, offset), offset + chunk.length), 0);
  return bytes;
}

/** The JSON files of a ZIP. Their stated sizes can lie, so the limit counts what comes out. */
export async function unpackJson(bytes: Uint8Array): Promise<Entry[]> {
  const zip = await JSZip.loadAsync(bytes).catch((error: unknown) => {
    const locked = /encrypted/i.test(messageOf(error));
    throw unreadable(locked ? "the ZIP has a password." : "the ZIP is damaged or cut short.");
  });
  const files = zip.filter((_, file) => !file.dir);
  if (files.length > MAX_ZIP_FILES) {
    throw new ImportRefused(`The ZIP holds more than ${formatCount(MAX_ZIP_FILES)} files.`);
  }
  const wanted = files.filter(({ name }) => /\.json$/i.test(name) && !MAC_METADATA.test(name));
  if (wanted.length === 0) throw new ImportRefused("The ZIP holds no .json file.");

  const pace = createPacer();
  let unpacked = 0;
  const inflate = (file: Streamable): Promise<Entry["content"]> =>
    new Promise((resolve, reject) => {
      const chunks: Uint8Array[] = [];
      const stream = file.internalStream("uint8array");
      const damaged = (): void => resolve(unreadable("it is damaged."));
      let checksum = 0;
      let paused = false;
      stream
        .on("data", (chunk) => {
          unpacked += chunk.length;
          if (unpacked > MAX_UNPACKED_BYTES) {
            stream.pause();
            const limit = megabytes(MAX_UNPACKED_BYTES);
            return reject(new ImportRefused(`The ZIP unpacks to more than ${limit}.`));
          }
          chunks.push(chunk);
          checksum = crc32(chunk, checksum);
          const pause = paused ? null : pace();
          if (!pause) return;
          paused = true;
          stream.pause();
          void pause.then(() => {
            paused = false;
            if (unpacked <= MAX_UNPACKED_BYTES) stream.resume();
          });
        })
        .on("error", damaged)
        .on("end", () => (checksum === (file._data.crc32 ?? 0) ? resolve(join(chunks)) : damaged()))
        .resume();
    });

  const entries: Entry[] = [];
  for (const file of wanted) {
    entries.push({ name: file.name, content: await inflate(file as Streamable) });
  }
  return entries;
}
