// Files that other apps open in this one, or share with it.
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { Linking } from "react-native";

const FILE = /^(content|file):\/\//;
/** How expo-sharing announces a share on Android. */
const SHARE = /:\/\/expo-sharing$/;

function takeShared(): string | undefined {
  // The resolved payloads would be copies, made before any check of their size.
  const [payload] = getSharedPayloads();
  clearSharedPayloads();
  return payload?.value;
}

/** Tells of the file that started the app and of each later one, until the result is called. */
export function watchOpenedFiles(onFile: (uri: string) => void): () => void {
  const receive = (url: string | null): void => {
    const uri = url && SHARE.test(url) ? takeShared() : url;
    if (uri && FILE.test(uri)) onFile(uri);
  };
  void Linking.getInitialURL().then(receive);
  const subscription = Linking.addEventListener("url", ({ url }) => receive(url));
  return () => subscription.remove();
}
