import type { LaunchOptions } from "@playwright/test";
import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

/** Uses CHROMIUM_PATH, else a Chromium on PATH, else Playwright's own download. */
export function chromiumOptions(): LaunchOptions {
  const path: string = process.env.PATH ?? "";
  const onPath = path
    .split(delimiter)
    .flatMap((folder) => [join(folder, "chromium"), join(folder, "chromium-browser")])
    .find((file) => existsSync(file));
  return { executablePath: process.env.CHROMIUM_PATH ?? onPath, args: ["--disable-quic"] };
}
