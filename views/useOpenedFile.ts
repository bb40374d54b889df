import { useEffect, useState } from "react";
import { watchOpenedFiles } from "../state/data";

export interface OpenedFile {
  uri: string;
  onShown: () => void;
}

/** The file that another app has handed over, kept until a screen can show it. */
export function useOpenedFile(): OpenedFile | null {
  const [opened, setOpened] = useState<OpenedFile | null>(null);
  useEffect(
    () =>
      watchOpenedFiles((uri) => {
        const file: OpenedFile = {
          uri,
          onShown: () => setOpened((latest) => (latest === file ? null : latest)),
        };
        setOpened(file);
      }),
    [],
  );
  return opened;
}
