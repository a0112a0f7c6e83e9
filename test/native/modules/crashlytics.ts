import { turboModule } from "./registry";
import { build } from "./system";

export const crashlytics = {
  isCrashlyticsCollectionEnabled: true,
  isErrorGenerationOnJSCrashEnabled: true,
  isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
  setAttribute: async () => null,
  setCrashlyticsCollectionEnabled: jest.fn(async (_enabled) => null),
  deleteUnsentReports: jest.fn(async () => null),
  recordErrorPromise: jest.fn(async (_report) => null),
};

/** Until then the build is one without Firebase. */
export function linkFirebase() {
  build.crashReports = true;
  turboModule("NativeRNFBTurboApp", { NATIVE_FIREBASE_APPS: [{ appConfig: { name: "[DEFAULT]" }, options: {} }] });
  turboModule("NativeRNFBTurboCrashlytics", crashlytics);
}
