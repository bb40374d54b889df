import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";

// Android's file providers label JSON and ZIP files in all of these ways.
const TYPES = [
  "application/json",
  "application/zip",
  "application/x-zip-compressed",
  "application/octet-stream",
  "text/plain",
];

/** Null when the user cancels. */
export async function pickDocument(): Promise<DocumentPickerAsset | null> {
  const { assets } = await getDocumentAsync({ type: TYPES, base64: false });
  return assets?.[0] ?? null;
}
