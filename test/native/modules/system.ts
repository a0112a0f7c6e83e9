import { createHash, randomUUID } from "node:crypto";
import { emit, expoModule, ON_IOS, turboModule } from "./registry";

jest.unmock("react-native/Libraries/AppState/AppState");

export const server = JSON.parse(process.env.TEST_SERVER!);

/** What the app config tells the app. Change it before the app is loaded. */
export const build = { serverUrl: server.url, crashReports: false, carScreen: false };
expoModule("ExponentConstants", { manifest: { version: "1.0.0", scheme: "twotrack", extra: build } });

turboModule("SourceCode", { getConstants: () => ({ scriptURL: "file:///Twotrack.app/main.jsbundle" }) });

let appState = "active";
turboModule("AppState", {
  getConstants: () => ({ initialAppState: appState }),
  getCurrentAppState: (answer) => answer({ app_state: appState }),
});

export function setAppState(state: "active" | "inactive" | "background") {
  emit("appStateDidChange", { app_state: (appState = state) });
}

function networkOf(type: string, isConnectionExpensive = type === "cellular") {
  const isConnected = type !== "none";
  const details = isConnected ? { isConnectionExpensive } : null;
  return { type, isConnected, details, ...(!ON_IOS && { isInternetReachable: isConnected }) };
}

let network = networkOf("wifi");
turboModule("RNCNetInfo", { configure() {}, getCurrentState: async () => network });

export function setNetwork(type: "wifi" | "cellular" | "none", expensive?: boolean) {
  emit("netInfo.networkStatusDidChange", (network = networkOf(type, expensive)));
}

expoModule("ExpoCrypto", {
  randomUUID,
  digest: (algorithm, output, bytes) => output.set(createHash(algorithm).update(bytes).digest()),
});

expoModule("ExpoLocalization", { getLocales: () => [{ languageCode: null }, { languageCode: "en" }] });

export const haptics = expoModule("ExpoHaptics", { impactAsync: jest.fn(), notificationAsync: jest.fn() });

export const wakeLocks = new Set<string>();
expoModule("ExpoKeepAwake", {
  activate: async (tag) => wakeLocks.add(tag),
  deactivate: async (tag) => wakeLocks.delete(tag),
});

expoModule("ExpoLightSensor", {});
export const deviceMotion = expoModule("ExponentDeviceMotion", {
  isAvailableAsync: jest.fn(async () => true),
  setUpdateInterval: jest.fn(),
});
