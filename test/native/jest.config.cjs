const { getAndroidPreset, getIOSPreset } = require("jest-expo/config/getPlatformPreset");

function project({ displayName, haste, moduleFileExtensions, moduleNameMapper, setupFiles, transform }) {
  return {
    displayName,
    haste,
    moduleFileExtensions,
    moduleNameMapper,
    // Jest names its cache folder by this, and the platforms share one.
    id: "twotrack-native",
    rootDir: __dirname,
    testMatch: ["**/*.jest.ts?(x)"],
    testEnvironment: "./runner/environment.cjs",
    resolver: "./runner/resolver.cjs",
    transform: {
      "\\.([cm]?js|jsx|tsx?|ttf|wav)$": ["./runner/transformer.cjs", { platform: haste.defaultPlatform }],
      ...transform,
    },
    transformIgnorePatterns: ["/runner/"],
    setupFiles,
    setupFilesAfterEnv: ["./modules/index.ts"],
  };
}

module.exports = {
  projects: [getIOSPreset(), getAndroidPreset()].map(project),
  globalSetup: "./runner/startServer.cjs",
  globalTeardown: "./runner/stopServer.cjs",
  maxWorkers: 2,
  // An app on a phone has no way to quit, so the one under test keeps its socket open.
  forceExit: true,
  testTimeout: 120_000,
};
