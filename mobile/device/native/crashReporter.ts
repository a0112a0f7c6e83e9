import type { CrashReporter } from "../types/crashReports";

declare const ErrorUtils: import("react-native").ErrorUtils;

/** Loaded late, because the library throws on import in a build without its native part. */
export function createCrashReporter(): CrashReporter {
  const loaded = import("@react-native-firebase/crashlytics").then((library) => ({
    library,
    crashlytics: library.getCrashlytics(),
  }));
  return {
    async start(scrub) {
      await loaded;
      const crashlyticsHandler = ErrorUtils.getGlobalHandler();
      ErrorUtils.setGlobalHandler((error: unknown, fatal) => crashlyticsHandler(scrub(error), fatal));
    },
    async setEnabled(enabled) {
      const { library, crashlytics } = await loaded;
      await library.setCrashlyticsCollectionEnabled(crashlytics, enabled);
      if (!enabled) await library.deleteUnsentReports(crashlytics);
    },
    async record(error) {
      const { library, crashlytics } = await loaded;
      library.recordError(crashlytics, error);
    },
  };
}
