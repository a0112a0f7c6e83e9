import { defineConfig } from "@playwright/test";
import browserTests from "../playwright.config";

/** Tests of what `expo export` made for the phones. */
export default defineConfig({
  ...browserTests,
  testDir: ".",
  globalSetup: undefined,
  use: {
    ...browserTests.use,
    launchOptions: {
      ...browserTests.use.launchOptions,
      args: ["--use-angle=swiftshader", "--enable-unsafe-swiftshader"],
    },
  },
});
