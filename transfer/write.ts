import JSZip from "jszip";
import { type Library, isAttacker } from "../models/profile";
import { FORMAT_VERSION } from "./limits";
import { withoutIds } from "./records";

// A library too large for one import can then still be unzipped and imported part by part.
const PROFILES_PER_FILE = 5_000;

export function writeExport({ attackers, defenders }: Library): Promise<Uint8Array> {
  const profiles = [...attackers, ...defenders].map(withoutIds);
  const zip = new JSZip();
  for (let part = 0; part === 0 || part * PROFILES_PER_FILE < profiles.length; part++) {
    const records = profiles.slice(part * PROFILES_PER_FILE, (part + 1) * PROFILES_PER_FILE);
    const document = {
      version: FORMAT_VERSION,
      attackers: records.filter(isAttacker),
      defenders: records.filter((record) => !isAttacker(record)),
    };
    // JSZip encodes a string in chunks, and breaks an emoji that lies across two.
    const bytes = new TextEncoder().encode(JSON.stringify(document));
    zip.file(part === 0 ? "profiles.json" : `profiles-${part + 1}.json`, bytes);
  }
  return zip.generateAsync({ type: "uint8array", compression: "DEFLATE" });
}
