import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["**/*.test.ts"],
    exclude: ["**/node_modules/**", ...(process.env.REAL_DATA_DIR ? [] : ["**/*.real.test.ts"])],
    globalSetup: "support/setup.ts",
    maxWorkers: Math.min(availableParallelism(), 4),
    retry: process.env.CI ? 1 : 0,
    testTimeout: 90_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000, interval: 20 }, requireAssertions: true },
  },
});
