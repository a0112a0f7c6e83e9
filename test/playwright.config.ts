import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { chromiumPath } from "../dev/chromium";

export default defineConfig({
  testDir: "e2e",
  testIgnore: process.env.ANDORRA_DIR ? [] : "**/andorra*",
  outputDir: "test-results",
  globalSetup: "./e2e/support/setup.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: availableParallelism() > 3 ? 3 : 2,
  retries: process.env.CI ? 1 : 0,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: chromiumPath() },
  },
});
