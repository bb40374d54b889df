import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./tools/chromium";

const port = Number(process.env.E2E_PORT ?? 8137);

// All projects drive the web export in dist/, which `npm run bundle` makes.
export default defineConfig({
  forbidOnly: true,
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: chromiumOptions(),
  },
  webServer: {
    command: `npx expo serve --port ${port}`,
    port,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  },
  projects: [
    { name: "e2e", testDir: "e2e" },
    { name: "screenshots", testDir: "tools", testMatch: "screenshots.ts" },
    { name: "bench", testDir: "tools/bench/app", testMatch: "*.bench.ts", timeout: 900_000 },
  ],
});
