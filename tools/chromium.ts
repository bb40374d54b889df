import type { LaunchOptions } from "@playwright/test";
import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

/** Uses CHROMIUM_PATH, else a Chromium on PATH, else Playwright's own download. */
export function chromiumOptions(): LaunchOptions {
  const { PATH = "", CHROMIUM_PATH } = process.env as Record<string, string | undefined>;
  const onPath = PATH.split(delimiter)
    .flatMap((folder) => [join(folder, "chromium"), join(folder, "chromium-browser")])
    .find((file) => existsSync(file));
  return { executablePath: CHROMIUM_PATH ?? onPath, args: ["--disable-quic"] };
}
