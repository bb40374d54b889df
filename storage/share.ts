import { Share } from "react-native";

/** "offered" also covers a sheet that was dismissed, which Android does not tell. */
export async function handOverText(text: string): Promise<"offered" | "copied"> {
  await Share.share({ message: text });
  return "offered";
}
