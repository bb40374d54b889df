import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";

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
  // Expo Go on Android may not read the folder that the picker copies to, so it reads in place.
  const { assets } = await getDocumentAsync({
    type: TYPES,
    base64: false,
    copyToCacheDirectory: Platform.OS !== "android",
  });
  return assets?.[0] ?? null;
}
