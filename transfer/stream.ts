import type JSZip from "jszip";
import { createPacer } from "../utils/pacing";

interface Watchers {
  onProgress?: (share: number) => void;
  /** Can throw to stop the stream. */
  onChunk?: (chunk: Uint8Array) => void;
}

function join(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  chunks.reduce((offset, chunk) => (bytes.set(chunk, offset), offset + chunk.length), 0);
  return bytes;
}

/** The bytes of a JSZip stream, with pauses for the UI, which JSZip never lets draw on a phone. */
export function drain(
  stream: JSZip.JSZipStreamHelper<Uint8Array>,
  { onProgress, onChunk }: Watchers,
): Promise<Uint8Array> {
  const pace = createPacer();
  const chunks: Uint8Array[] = [];
  let paused = false;
  let stopped = false;
  return new Promise((resolve, reject) => {
    stream
      .on("data", (chunk, { percent }) => {
        if (stopped) return;
        try {
          onChunk?.(chunk);
        } catch (error) {
          stopped = true;
          stream.pause();
          return reject(error instanceof Error ? error : new Error(String(error)));
        }
        chunks.push(chunk);
        const pause = paused ? null : pace();
        if (!pause) return;
        paused = true;
        stream.pause();
        onProgress?.(percent / 100);
        void pause.then(() => {
          paused = false;
          if (!stopped) stream.resume();
        });
      })
      .on("error", reject)
      .on("end", () => resolve(join(chunks.splice(0))))
      .resume();
  });
}
