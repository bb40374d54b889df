import type { DocumentPickerAsset } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

/** Can throw to refuse a file before it is read. */
type CheckSize = (bytes: number) => void;

export interface ReadFile {
  name: string;
  bytes: Uint8Array;
}

async function readOnce(file: File, isCopy: boolean, checkSize: CheckSize): Promise<Uint8Array> {
  if (!file.exists)
    throw new Error("The file can’t be reached. Save it on this phone, and choose it here.");
  try {
    checkSize(file.size);
    return await file.bytes();
  } finally {
    if (isCopy) file.delete();
  }
}

export async function readPicked(
  asset: DocumentPickerAsset,
  checkSize: CheckSize,
): Promise<ReadFile> {
  // On iOS this is the picker's copy. On Android it is the user's own file.
  const bytes = await readOnce(new File(asset.uri), Platform.OS === "ios", checkSize);
  return { name: asset.name, bytes };
}

/** Whether iOS copied it into an inbox of this app. Any other file is the user's own. */
function isInInbox({ uri }: File): boolean {
  const plain = (address: string): string => address.replace("file:///private/", "file:///");
  const home = plain(Paths.document.parentDirectory.uri);
  const path = plain(uri);
  return (
    path.startsWith(home) && /^(Documents\/|tmp\/[^/]+-)Inbox\/[^/]+$/.test(path.slice(home.length))
  );
}

export async function readOpened(uri: string, checkSize: CheckSize): Promise<ReadFile> {
  const file = new File(uri);
  // Android's addresses often end in a number instead.
  const name = /\.[a-z]+$/i.test(file.name) ? file.name : "Opened file";
  return { name, bytes: await readOnce(file, Platform.OS === "ios" && isInInbox(file), checkSize) };
}

/** Ends when the sheet closes. Neither system tells whether it was cancelled. */
export async function shareZip(name: string, bytes: Uint8Array): Promise<void> {
  // The file stays, as Android's receiving app may read it after the sheet has closed.
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: "application/zip", UTI: "public.zip-archive" });
}

/** Exports, and opened files that were never read. */
export function deleteOwnCopies(): void {
  const inbox = new Directory(Paths.document, "Inbox");
  const exported = Paths.cache.list().filter(({ name }) => name.endsWith(".zip"));
  for (const copy of [...exported, ...(inbox.exists ? inbox.list() : [])]) copy.delete();
}
