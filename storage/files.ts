import type { DocumentPickerAsset } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

/** `checkSize` can throw to refuse the file before it is read. */
export async function readPicked(
  asset: DocumentPickerAsset,
  checkSize: (bytes: number) => void,
): Promise<Uint8Array> {
  const file = new File(asset.uri);
  try {
    checkSize(asset.size ?? file.size);
    return await file.bytes();
  } finally {
    // On iOS this is the picker's copy. On Android it is the user's own file.
    if (Platform.OS === "ios" && file.exists) file.delete();
  }
}

export async function shareZip(name: string, bytes: Uint8Array): Promise<void> {
  // The file stays, as Android's receiving app may read it after the sheet has closed.
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: "application/zip", UTI: "public.zip-archive" });
}

/** False if there was none. */
export function deleteSharedZip(name: string): boolean {
  const file = new File(Paths.cache, name);
  const { exists } = file;
  if (exists) file.delete();
  return exists;
}
