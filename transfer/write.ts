import JSZip from "jszip";
import { type Library, type Profile, isAttacker } from "../models/profile";
import { createPacer } from "../utils/pacing";
import { type FiledRule, filedRules, placeCheck } from "./armyRules";
import { FORMAT_VERSION, MAX_FILE_BYTES, MAX_PROFILES, PART_LENGTH } from "./limits";
import { withoutIds } from "./records";
import { drain } from "./stream";

interface ExtraFile {
  name: string;
  text: string;
}

// How much of an export's time goes on making its JSON; the rest is compression.
const JSON_SHARE = 0.2;
// Twice as quick as the default in an interpreter, for a ZIP that is 40% larger.
const COMPRESSION_LEVEL = 3;

/** The library as JSON documents, each of which is small enough to be imported by itself. */
async function writeParts(
  items: (Profile | FiledRule)[],
  onPart: (text: string) => void,
  onProgress: (share: number) => void,
): Promise<void> {
  const pace = createPacer();
  const attackers: string[] = [];
  const defenders: string[] = [];
  const rules: string[] = [];
  const list = (records: string[]): string => `[${records.splice(0).join()}]`;
  const closePart = (): void => {
    const profiles = `"attackers":${list(attackers)},"defenders":${list(defenders)}`;
    const more = rules.length > 0 ? `,"armyRules":${list(rules)}` : "";
    onPart(`{"version":${FORMAT_VERSION},${profiles}${more}}`);
  };
  let length = 0;
  for (const [index, item] of items.entries()) {
    const isRule = "bearer" in item;
    const record = JSON.stringify(isRule ? item : withoutIds(item));
    if (length + record.length > PART_LENGTH) {
      closePart();
      length = 0;
    }
    (isRule ? rules : isAttacker(item) ? attackers : defenders).push(record);
    length += record.length + 1;
    const pause = pace();
    if (pause) {
      onProgress(index / items.length);
      await pause;
    }
  }
  closePart();
}

/** A ZIP of the profiles, and of the rules that they hold or give. `extraFiles` go in as they are. */
export async function writeExport(
  library: Library,
  onProgress?: (share: number) => void,
  extraFiles: readonly ExtraFile[] = [],
): Promise<Uint8Array> {
  const profiles = [...library.attackers, ...library.defenders];
  const rules = filedRules(library);
  const whyNot = placeCheck(rules.length > 0 ? profiles : []);
  const zip = new JSZip();
  // JSZip encodes a string in chunks, and breaks an emoji that lies across two.
  const add = (name: string, text: string): void =>
    void zip.file(name, new TextEncoder().encode(text));
  let parts = 0;
  await writeParts(
    [...profiles, ...rules.filter((rule) => !whyNot(rule))],
    (text) => add(++parts === 1 ? "profiles.json" : `profiles-${parts}.json`, text),
    (share) => onProgress?.(share * JSON_SHARE),
  );
  for (const { name, text } of extraFiles) add(name, text);

  // Without streamFiles, JSZip gives no chance to pause until a whole file is compressed.
  return drain(
    zip.generateInternalStream({
      type: "uint8array",
      compression: "DEFLATE",
      compressionOptions: { level: COMPRESSION_LEVEL },
      streamFiles: true,
    }),
    { onProgress: (share) => onProgress?.(JSON_SHARE + share * (1 - JSON_SHARE)) },
  );
}

/** One ZIP, or as many as it takes for import to accept each of them. */
export async function writeExports(
  library: Library,
  onProgress?: (share: number) => void,
  extraFiles?: readonly ExtraFile[],
): Promise<Uint8Array[]> {
  const { attackers, defenders } = library;
  const count = attackers.length + defenders.length;
  if (count <= MAX_PROFILES) {
    const bytes = await writeExport(library, onProgress, extraFiles);
    if (bytes.length <= MAX_FILE_BYTES || count < 2) return [bytes];
  }
  const between = (from: number, to: number): Library => ({
    ...library,
    attackers: attackers.slice(from, to),
    defenders: defenders.slice(...[from, to].map((at) => Math.max(0, at - attackers.length))),
  });
  const half = Math.floor(count / 2);
  return [
    ...(await writeExports(between(0, half), onProgress, extraFiles)),
    ...(await writeExports(between(half, count), onProgress)),
  ];
}
