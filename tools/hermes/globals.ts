// What a phone has and the command-line Hermes lacks.
import { TextDecoder } from "expo/src/winter/TextDecoder";

class TextEncoder {
  encode(text: string): Uint8Array {
    return Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
  }
}

Object.assign(globalThis, { TextDecoder, TextEncoder });
// eslint-disable-next-line no-extend-native -- Phones have it built in.
Object.defineProperty(Array.prototype, "at", {
  value(this: unknown[], index: number): unknown {
    return this[index < 0 ? this.length + index : index];
  },
});
