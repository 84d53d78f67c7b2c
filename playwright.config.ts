import { defineConfig } from "@playwright/test";
import { findChromiumPath } from "./scripts/chromium.ts";

/** Set PREVIEW_URL to test a preview that is already running instead of a fresh export. */
const runningPreviewUrl = process.env.PREVIEW_URL;
const EXPORTED_PREVIEW_URL = "http://127.0.0.1:4173";

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: runningPreviewUrl ?? EXPORTED_PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: "e2e", testDir: "e2e", testIgnore: "screenshots.spec.ts" },
    { name: "screenshots", testDir: "e2e", testMatch: "screenshots.spec.ts" },
    { name: "benchmark", testDir: "benchmarks", timeout: 900_000 },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command:
          "npm run export --workspace @halfmoon/dev && sirv dev/dist --single --quiet --host 127.0.0.1 --port 4173",
        url: EXPORTED_PREVIEW_URL,
        timeout: 900_000,
      },
});
