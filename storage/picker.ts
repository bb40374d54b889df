import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";

/** Null when the user cancels. */
export async function pickDocument(): Promise<DocumentPickerAsset | null> {
  const { assets } = await getDocumentAsync({
    // The picker filters by MIME type, and rosters (.ros, .rosz) have none that systems agree on.
    type: "*/*",
    base64: false,
    // iOS hands over a copy already, and Expo Go on Android may not read the cache's folder.
    copyToCacheDirectory: false,
  });
  return assets?.[0] ?? null;
}
